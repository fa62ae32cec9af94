import html
import re
from datetime import UTC, date, datetime

import pytest

from refolo.accounts.models import UserStatus
from refolo.market.models import AdPhoto, AdStatus
from refolo.media.service import get_media_url
from refolo.moderation.models import HiddenReason
from tests.events.factories import EventFactory
from tests.magazine.factories import ArticleFactory, get_time_in
from tests.media.factories import create_photo
from tests.support.factories import AdFactory, SpotFactory, UserFactory, WindReadingFactory


def get_preview_tags(response):
    tags = re.findall(r'property="og:(\w+)"\s+content="([^"]*)"', response.text)
    return {name: html.unescape(content) for name, content in tags}


@pytest.mark.parametrize(
    ("collection", "factory"),
    [
        ("articles", ArticleFactory),
        ("spots", SpotFactory),
        ("events", EventFactory),
        ("ads", AdFactory),
    ],
)
def test_page_links_to_item_in_app(client, collection, factory):
    item = factory()

    response = client.get(f"/share/{collection}/{item.id}")

    assert f'href="refolo://{collection}/{item.id}"' in response.text


@pytest.mark.parametrize("collection", ["articles", "spots", "events", "ads"])
def test_unknown_item_gets_html_not_found_page(client, collection):
    response = client.get(f"/share/{collection}/unknown")

    assert (response.status_code, response.mimetype) == (404, "text/html")
    assert "No longer available" in response.text


def test_article_page_has_preview_tags(client, config):
    article = ArticleFactory(title='The "long" way', body_md="Forty *boats*.", cover=create_photo())

    tags = get_preview_tags(client.get(f"/share/articles/{article.id}"))

    assert tags["title"] == 'The "long" way'
    assert tags["description"] == "Forty boats."
    assert tags["image"] == get_media_url(article.cover)
    assert tags["url"] == f"{config.public_url}/share/articles/{article.id}"


def test_article_page_renders_markdown(client):
    article = ArticleFactory(body_md="Forty **boats**.")

    assert "<strong>boats</strong>" in client.get(f"/share/articles/{article.id}").text


def test_article_date_uses_region_zone_and_browser_language(client):
    article = ArticleFactory(published_at=datetime(2025, 6, 1, 22, 30, tzinfo=UTC))

    response = client.get(f"/share/articles/{article.id}", headers={"Accept-Language": "it-IT"})

    assert "2 giugno 2025" in response.text


@pytest.mark.parametrize("is_scheduled", [False, True], ids=["draft", "scheduled"])
def test_unpublished_article_has_no_page(client, is_scheduled):
    article = ArticleFactory(published_at=get_time_in(hours=1) if is_scheduled else None)

    assert client.get(f"/share/articles/{article.id}").status_code == 404


def test_item_without_image_uses_default_preview_image(client):
    image_url = get_preview_tags(client.get(f"/share/spots/{SpotFactory().id}"))["image"]

    with client.get(image_url) as response:
        assert (response.status_code, response.mimetype) == (200, "image/png")


@pytest.mark.parametrize(("age_minutes", "is_shown"), [(5, True), (61, False)])
def test_spot_page_shows_reading_unless_outdated(client, age_minutes, is_shown):
    reading = WindReadingFactory(speed_kn=18.5, time=get_time_in(minutes=-age_minutes))

    response = client.get(f"/share/spots/{reading.spot_id}")

    assert ("18.5 kn" in response.text) is is_shown


def test_event_preview_gives_dates_and_venue(client):
    event = EventFactory(start_date=date(2027, 1, 16), end_date=date(2027, 1, 17), venue="Scilla")

    description = get_preview_tags(client.get(f"/share/events/{event.id}"))["description"]

    assert re.fullmatch(r"16\s?–\s?17 Jan 2027 · Scilla", description)


def test_ad_preview_gives_price_and_first_photo(client):
    photo = create_photo()
    ad = AdFactory(price_cents=1999, photos=[AdPhoto(position=0, media=photo)])

    tags = get_preview_tags(client.get(f"/share/ads/{ad.id}"))

    assert tags["description"] == "€19.99 · Used · Harbourtown"
    assert tags["image"] == get_media_url(photo)


def test_sold_ad_is_labelled(client):
    ad = AdFactory(owner_status=AdStatus.SOLD)

    assert get_preview_tags(client.get(f"/share/ads/{ad.id}"))["description"].startswith("Sold")


def test_ad_page_omits_seller_and_is_not_indexed(client):
    ad = AdFactory()

    response = client.get(f"/share/ads/{ad.id}")

    assert ad.user.display_name not in response.text
    assert '<meta name="robots" content="noindex" />' in response.text


def test_member_text_is_escaped(client):
    ad = AdFactory(title='"><b>Kite</b>', description="<b>Bar</b>", town="<b>Town</b>")

    response = client.get(f"/share/ads/{ad.id}")

    assert "&lt;b&gt;Bar&lt;/b&gt;" in response.text
    assert "<b>" not in response.text


@pytest.mark.parametrize(
    "create_ad",
    [
        pytest.param(lambda: AdFactory(owner_status=AdStatus.DRAFT), id="draft"),
        pytest.param(lambda: AdFactory(owner_status=AdStatus.DELETED), id="deleted"),
        pytest.param(lambda: AdFactory(expires_at=get_time_in(days=-1)), id="expired"),
        pytest.param(lambda: AdFactory(moderation_reason=HiddenReason.REMOVED), id="removed"),
        pytest.param(
            lambda: AdFactory(user=UserFactory(status=UserStatus.SUSPENDED)), id="suspended seller"
        ),
    ],
)
def test_ad_hidden_from_visitors_has_no_page(client, create_ad):
    assert client.get(f"/share/ads/{create_ad().id}").status_code == 404
