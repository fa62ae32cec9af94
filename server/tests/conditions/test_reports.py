from datetime import timedelta

import pytest
import time_machine

from refolo.clock import get_current_time
from refolo.conditions.tasks import detach_old_report_photos
from refolo.extensions import db
from refolo.media.service import get_media_url
from refolo.moderation.models import Block, HiddenReason
from tests.media.factories import create_photo
from tests.support.client import run_concurrently
from tests.support.factories import ConditionReportFactory, SpotFactory, UserFactory

VALID_REPORT_BODY = {"speedKn": 18, "dir": "NNE", "seaState": "choppy"}


@pytest.fixture
def spot():
    return SpotFactory()


@pytest.fixture
def post_report(client, spot, member_headers):
    path = f"/spots/{spot.id}/reports"
    return lambda **body: client.post(path, json=VALID_REPORT_BODY | body, headers=member_headers)


@pytest.fixture
def list_report_ids(client, spot, member_headers):
    def list_ids():
        response = client.get(f"/spots/{spot.id}/reports", headers=member_headers)
        return [report["id"] for report in response.json["items"]]

    return list_ids


def create_report_aged(age, **attributes):
    return ConditionReportFactory(created_at=get_current_time() - age, **attributes)


def test_visitor_sees_submitted_report(client, spot, member, post_report):
    fields = {"comment": "Gusty.", "photoUrl": get_media_url(create_photo(member))}
    post_report(**fields)

    [report] = client.get(f"/spots/{spot.id}/reports").json["items"]

    assert report.items() >= (VALID_REPORT_BODY | fields | {"status": "visible"}).items()


@pytest.mark.parametrize(
    "fields", [{"speedKn": 0}, {"speedKn": 80}, {"comment": "🌊" * 280}], ids=["0", "80", "emoji"]
)
def test_value_at_its_limit_is_accepted(post_report, fields):
    assert post_report(**fields).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("speedKn", -1),
        ("speedKn", 81),
        ("speedKn", 12.5),
        ("dir", "NORTH"),
        ("seaState", "rough"),
        pytest.param("comment", "x" * 281, id="comment"),
    ],
)
def test_invalid_field_is_named(post_report, field_name, value):
    response = post_report(**{field_name: value})

    assert (response.status_code, list(response.json["details"])) == (422, [field_name])


def test_photo_of_another_member_is_refused(post_report):
    response = post_report(photoUrl=get_media_url(create_photo(UserFactory())))

    assert response.json["code"] == "photo_not_found"


def test_unknown_spot_answers_404(client, member_headers):
    response = client.post("/spots/unknown/reports", json=VALID_REPORT_BODY, headers=member_headers)

    assert response.status_code == 404


def test_list_shows_last_24_hours_of_the_spot_newest_first(spot, list_report_ids):
    older_report = create_report_aged(timedelta(hours=23, minutes=59), spot_id=spot.id)
    newer_report = create_report_aged(timedelta(hours=1), spot_id=spot.id)
    create_report_aged(timedelta(hours=24), spot_id=spot.id)
    ConditionReportFactory()

    assert list_report_ids() == [newer_report.id, older_report.id]


def test_list_omits_moderated_report(spot, list_report_ids):
    ConditionReportFactory(spot_id=spot.id, moderation_reason=HiddenReason.REPORTED)

    assert list_report_ids() == []


def test_list_omits_report_of_blocked_member(spot, member, list_report_ids):
    report = ConditionReportFactory(spot_id=spot.id)
    db.session.add(Block(blocker_id=member.id, blocked_id=report.user_id))
    db.session.commit()

    assert list_report_ids() == []


def test_second_report_answers_the_remaining_time(spot, member, post_report):
    first_report = ConditionReportFactory(spot_id=spot.id, user=member)

    with time_machine.travel(first_report.created_at + timedelta(seconds=630), tick=False):
        response = post_report()

    assert (response.status_code, response.json["code"]) == (429, "condition_report_too_soon")
    assert response.json["details"] == {"remainingSeconds": 1170, "remainingMinutes": 20}


def test_cooldown_is_known_before_submitting(client, spot, member, member_headers):
    report = ConditionReportFactory(spot_id=spot.id, user=member)

    with time_machine.travel(report.created_at + timedelta(minutes=10), tick=False):
        response = client.get(f"/spots/{spot.id}/report-cooldown", headers=member_headers)

    assert response.json == {"remainingSeconds": 1200}


def test_report_is_accepted_after_30_minutes(spot, member, post_report):
    create_report_aged(timedelta(minutes=30), spot_id=spot.id, user=member)

    assert post_report().status_code == 201


def test_limit_ignores_other_spots_and_members(spot, member, post_report):
    ConditionReportFactory(user=member)
    ConditionReportFactory(spot_id=spot.id)

    assert post_report().status_code == 201


def test_five_parallel_reports_create_one(post_report):
    responses = run_concurrently(lambda _: post_report(), 5)

    assert sorted(response.status_code for response in responses) == [201, 429, 429, 429, 429]


def test_retry_returns_the_first_report(post_report):
    first_report = post_report(idempotencyKey="key").json

    assert post_report(idempotencyKey="key").json == first_report


def test_author_deletes_own_report(client, member_headers, post_report, list_report_ids):
    client.delete(f"/condition-reports/{post_report().json['id']}", headers=member_headers)

    assert list_report_ids() == []


def test_deleted_report_counts_towards_the_limit(client, member_headers, post_report):
    client.delete(f"/condition-reports/{post_report().json['id']}", headers=member_headers)

    assert post_report().status_code == 429


def test_report_of_another_member_cannot_be_deleted(client, member_headers):
    path = f"/condition-reports/{ConditionReportFactory().id}"

    assert client.delete(path, headers=member_headers).status_code == 404


@pytest.mark.parametrize(("age_days", "is_photo_expected"), [(29, True), (31, False)])
def test_report_loses_its_photo_after_30_days(age_days, is_photo_expected):
    report = create_report_aged(timedelta(days=age_days), photo=create_photo())

    detach_old_report_photos()

    db.session.refresh(report)
    assert (report.photo_id is not None) == is_photo_expected
