from datetime import datetime, timedelta

import pytest
import time_machine

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.market.models import AdPhoto, AdStatus
from refolo.market.tasks import detach_deleted_ad_photos
from refolo.moderation.models import HiddenReason
from tests.market.factories import create_ad_aged, create_draft
from tests.media.factories import create_photo
from tests.support.factories import AdFactory


@pytest.fixture
def renew_ad(client, member_headers):
    return lambda ad: client.post(f"/ads/{ad.id}/renew", headers=member_headers)


def get_remaining_days(ad_json):
    remaining_time = datetime.fromisoformat(ad_json["expiresAt"]) - get_current_time()
    return round(remaining_time / timedelta(days=1))


def test_draft_is_listed_only_in_my_ads(post_ad, list_ad_ids, member_headers):
    ad = post_ad(status="draft").json

    assert (ad["status"], ad["expiresAt"]) == ("draft", None)
    assert (list_ad_ids(), list_ad_ids("/me/ads", member_headers)) == ([], [ad["id"]])


def test_published_draft_expires_60_days_after_publication(patch_ad, member):
    draft = create_draft(user=member, created_at=get_current_time() - timedelta(days=20))

    ad = patch_ad(draft.id, status="active").json

    assert (ad["status"], get_remaining_days(ad)) == ("active", 60)


def test_sold_ad_stays_visible_as_sold(client, patch_ad, member):
    ad = AdFactory(user=member)

    patch_ad(ad.id, status="sold")

    assert client.get(f"/ads/{ad.id}").json["status"] == "sold"


@pytest.mark.parametrize(("age_days", "expected_days"), [(10, 50), (70, 60)])
def test_relisting_restarts_only_an_expired_period(patch_ad, member, age_days, expected_days):
    sold_ad = create_ad_aged(age_days, user=member, owner_status=AdStatus.SOLD)

    ad = patch_ad(sold_ad.id, status="active").json

    assert (ad["status"], get_remaining_days(ad)) == ("active", expected_days)


def test_draft_cannot_be_marked_sold(patch_ad, member):
    response = patch_ad(create_draft(user=member).id, status="sold")

    assert (response.status_code, response.json["code"]) == (409, "ad_status_conflict")


def test_published_ad_cannot_return_to_draft(patch_ad, member):
    assert patch_ad(AdFactory(user=member).id, status="draft").status_code == 409


def test_ad_expires_without_a_job(list_ad_ids):
    ad = AdFactory()

    with time_machine.travel(ad.expires_at - timedelta(minutes=1)):
        assert list_ad_ids() == [ad.id]
    with time_machine.travel(ad.expires_at):
        assert list_ad_ids() == []


@pytest.mark.parametrize(
    ("moderation_reason", "expected_reason"),
    [(None, "expired"), (HiddenReason.REPORTED, "reported"), (HiddenReason.REMOVED, "removed")],
)
def test_owner_sees_why_ad_is_hidden(
    client, member, member_headers, moderation_reason, expected_reason
):
    ad_id = create_ad_aged(61, user=member, moderation_reason=moderation_reason).id

    ad = client.get(f"/ads/{ad_id}", headers=member_headers).json

    assert (ad["status"], ad["hiddenReason"]) == ("hidden", expected_reason)


@pytest.mark.parametrize("age_days", [54, 61])
def test_renewal_lists_ad_first_for_60_days(renew_ad, list_ad_ids, member, age_days):
    old_ad, other_ad = create_ad_aged(age_days, user=member), create_ad_aged(1)

    ad = renew_ad(old_ad).json

    assert get_remaining_days(ad) == 60
    assert list_ad_ids() == [old_ad.id, other_ad.id]


def test_recent_ad_cannot_be_renewed(renew_ad, member):
    response = renew_ad(create_ad_aged(52, user=member))

    assert (response.status_code, response.json["code"]) == (409, "ad_not_renewable")


def test_renewal_does_not_restore_moderated_ad(renew_ad, list_ad_ids, member):
    renew_ad(create_ad_aged(61, user=member, moderation_reason=HiddenReason.REMOVED))

    assert list_ad_ids() == []


def test_edit_does_not_restore_moderated_ad(patch_ad, list_ad_ids, member):
    ad_id = AdFactory(user=member, moderation_reason=HiddenReason.REPORTED).id

    ad = patch_ad(ad_id, title="A new title", status="active").json

    assert (ad["status"], list_ad_ids()) == ("hidden", [])


def test_deleted_ad_keeps_its_row_and_leaves_lists(client, list_ad_ids, member, member_headers):
    ad = AdFactory(user=member)

    client.delete(f"/ads/{ad.id}", headers=member_headers)

    db.session.refresh(ad)
    assert ad.status == AdStatus.DELETED
    assert list_ad_ids() == list_ad_ids("/me/ads", member_headers) == []


def test_deleted_ad_cannot_be_republished(patch_ad, member):
    ad = AdFactory(user=member, owner_status=AdStatus.DELETED)

    assert patch_ad(ad.id, status="active").status_code == 404


@pytest.mark.parametrize(("elapsed_days", "expected_photo_count"), [(29, 1), (31, 0)])
def test_deleted_ad_loses_photos_after_30_days(
    client, member, member_headers, elapsed_days, expected_photo_count
):
    ad = AdFactory(user=member, photos=[AdPhoto(position=0, media=create_photo(member))])
    client.delete(f"/ads/{ad.id}", headers=member_headers)

    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        detach_deleted_ad_photos()

    db.session.expire_all()
    assert len(ad.photos) == expected_photo_count
