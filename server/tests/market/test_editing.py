import pytest

from tests.market.factories import create_photo_urls
from tests.support.client import run_concurrently
from tests.support.factories import AdFactory, UserFactory


def test_posted_ad_is_active_in_market_and_my_ads(post_ad, list_ad_ids, member_headers):
    ad = post_ad().json

    assert ad["status"] == "active"
    assert list_ad_ids() == list_ad_ids("/me/ads", member_headers) == [ad["id"]]


def test_photos_keep_their_order(post_ad, member):
    photo_urls = create_photo_urls(member, 6)[::-1]

    assert post_ad(photoUrls=photo_urls).json["photoUrls"] == photo_urls


def test_thumbnail_url_serves_an_image(client, post_ad, member):
    ad = post_ad(photoUrls=create_photo_urls(member, 1)).json

    assert client.get(ad["thumbnailUrls"][0]).mimetype == "image/jpeg"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "Kite"),
        ("title", "  Kite  "),
        ("title", "x" * 81),
        ("description", "x" * 2001),
        ("category", "cars"),
        ("condition", "broken"),
        ("priceCents", -1),
        ("priceCents", 19.99),
        ("priceCents", 2**31),
        ("town", " "),
        ("photoUrls", [f"/media/{index}.jpg" for index in range(7)]),
        ("photoUrls", ["/media/1.jpg", "/media/1.jpg"]),
        ("status", "sold"),
    ],
    ids=lambda value: str(value)[:12],
)
def test_invalid_field_is_named(post_ad, field_name, value):
    response = post_ad(**{field_name: value})

    assert (response.status_code, list(response.json["details"])) == (422, [field_name])


def test_title_length_counts_code_points(post_ad):
    assert post_ad(title="⛵🌊" * 40).status_code == 201


def test_photo_of_another_member_is_refused(post_ad):
    response = post_ad(photoUrls=create_photo_urls(UserFactory(), 1))

    assert (response.status_code, response.json["code"]) == (422, "photo_not_found")


def test_retry_returns_the_first_ad(post_ad):
    first_ad = post_ad(idempotencyKey="key").json

    assert post_ad(idempotencyKey="key", title="Changed title").json == first_ad


def test_concurrent_retries_create_one_ad(post_ad, list_ad_ids):
    responses = run_concurrently(lambda _: post_ad(idempotencyKey="key"), 5)

    assert [response.json["id"] for response in responses] == list_ad_ids() * 5


def test_key_of_deleted_ad_creates_a_new_ad(client, post_ad, member_headers):
    deleted_ad_id = post_ad(idempotencyKey="key").json["id"]
    client.delete(f"/ads/{deleted_ad_id}", headers=member_headers)

    assert post_ad(idempotencyKey="key").json["status"] == "active"


def test_edit_changes_only_the_given_fields(post_ad, patch_ad, member):
    ad = post_ad(photoUrls=create_photo_urls(member, 1)).json

    assert patch_ad(ad["id"], priceCents=2525).json == ad | {"priceCents": 2525}


def test_edit_reorders_and_removes_photos(client, post_ad, patch_ad, member):
    first_url, second_url, third_url = create_photo_urls(member, 3)
    ad_id = post_ad(photoUrls=[first_url, second_url, third_url]).json["id"]

    patch_ad(ad_id, photoUrls=[third_url, first_url])

    assert client.get(f"/ads/{ad_id}").json["photoUrls"] == [third_url, first_url]


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/renew")])
def test_ad_of_another_member_cannot_be_changed(client, member_headers, method, suffix):
    path = f"/ads/{AdFactory().id}{suffix}"

    assert client.open(path, method=method, json={}, headers=member_headers).status_code == 404


def test_61st_ad_within_an_hour_is_rate_limited(post_ad):
    statuses = [post_ad().status_code for _ in range(61)]

    assert statuses == [201] * 60 + [429]
