import pytest

from refolo.accounts.models import UserStatus
from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.market.models import AdCategory, AdPhoto, AdStatus
from refolo.moderation.models import Block, HiddenReason
from tests.market.factories import create_ad_aged, create_draft
from tests.media.factories import create_photo
from tests.support.factories import AdFactory


def create_ad_of_blocked_seller(viewer):
    ad = AdFactory()
    db.session.add(Block(blocker_id=viewer.id, blocked_id=ad.user_id))
    db.session.commit()
    return ad


INVISIBLE_AD_FACTORIES = {
    "draft": lambda _viewer: create_draft(),
    "expired": lambda _viewer: create_ad_aged(61),
    "deleted": lambda _viewer: AdFactory(owner_status=AdStatus.DELETED),
    "moderated": lambda _viewer: AdFactory(moderation_reason=HiddenReason.REPORTED),
    "suspended_seller": lambda _viewer: AdFactory(user__status=UserStatus.SUSPENDED),
    "blocked_seller": create_ad_of_blocked_seller,
}


@pytest.mark.parametrize("cause", INVISIBLE_AD_FACTORIES)
def test_invisible_ad_is_not_listed_found_or_opened(
    client, list_ad_ids, member, member_headers, cause
):
    ad = INVISIBLE_AD_FACTORIES[cause](member)

    assert list_ad_ids(headers=member_headers) == []
    assert list_ad_ids(headers=member_headers, q="kite") == []
    assert client.get(f"/ads/{ad.id}", headers=member_headers).status_code == 404


@pytest.mark.parametrize(
    "search_text", ["citta", "CITTÀ", "cit", "muta citta", "4/3", "neoprene", "scil", "muta & !"]
)
def test_search_finds_ad(list_ad_ids, search_text):
    ad = AdFactory(title="Muta 4/3 da Città", description="Neoprene.", town="Scilla")
    AdFactory()

    assert list_ad_ids(q=search_text) == [ad.id]


@pytest.mark.parametrize("search_text", ["%", "_", "k_te", "%ite", "kite wetsuit", "':*|"])
def test_search_has_no_wildcards_or_operators(list_ad_ids, search_text):
    AdFactory(title="Freeride kite")

    assert list_ad_ids(q=search_text) == []


def test_search_follows_an_edit(list_ad_ids, patch_ad, member):
    ad = AdFactory(user=member)

    patch_ad(ad.id, title="Carbon hydrofoil")

    assert list_ad_ids(q="hydro") == [ad.id]


def test_category_narrows_a_search(list_ad_ids):
    ad = AdFactory(title="Carbon mast", category=AdCategory.WINDSURF)
    AdFactory(title="Carbon mast", category=AdCategory.BOATS)

    assert list_ad_ids(q="mast", category="windsurf") == [ad.id]


def test_pages_have_no_gap_or_duplicate_at_equal_times(client, list_ad_ids):
    ads = AdFactory.create_batch(5, published_at=get_current_time())

    first_page = client.get("/ads?limit=3").json
    second_page_ids = list_ad_ids(cursor=first_page["nextCursor"])

    listed_ids = [ad["id"] for ad in first_page["items"]] + second_page_ids
    assert sorted(listed_ids) == sorted(ad.id for ad in ads)


def test_list_runs_three_queries(client, executed_statements):
    for _ in range(5):
        AdFactory(photos=[AdPhoto(position=0, media=create_photo())])
    executed_statements.clear()

    client.get("/ads")

    assert len(executed_statements) == 3


def test_seller_has_no_email_address(client):
    seller = client.get(f"/ads/{AdFactory().id}").json["seller"]

    assert set(seller) == {"id", "displayName", "createdAt"}


def test_count_covers_own_ads_that_are_not_deleted(client, member, member_headers):
    create_draft(user=member)
    AdFactory(user=member)
    AdFactory(user=member, owner_status=AdStatus.DELETED)
    AdFactory()

    assert client.get("/me/ads/count", headers=member_headers).json == {"count": 2}
