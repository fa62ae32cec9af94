from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from refolo.magazine.models import ArticleCategory
from refolo.media.service import get_media_url, get_small_image_url, get_thumbnail_url
from tests.magazine.factories import ArticleFactory, get_time_in
from tests.media.factories import create_photo


def list_titles(client, **query):
    return [item["title"] for item in client.get("/articles", query_string=query).json["items"]]


def test_feed_lists_newest_first(client):
    ArticleFactory(title="Older", published_at=get_time_in(days=-2))
    ArticleFactory(title="Newer", published_at=get_time_in(days=-1))

    assert list_titles(client) == ["Newer", "Older"]


def test_feed_item_carries_text_and_thumbnail(client):
    article = ArticleFactory(cover=create_photo(), body_md="The **whole** text.")

    [item] = client.get("/articles").json["items"]

    assert item["bodyMd"] == "The **whole** text."
    assert item["thumbUrl"] == get_thumbnail_url(article.cover)
    assert item["smallImageUrl"] == get_small_image_url(article.cover)


def test_feed_filters_by_category(client):
    ArticleFactory(title="Race", category=ArticleCategory.REGATTAS)
    ArticleFactory(title="Club", category=ArticleCategory.CLUBS)

    assert list_titles(client, category="clubs") == ["Club"]


def test_feed_rejects_unknown_category(client):
    assert client.get("/articles?category=golf").status_code == 422


def test_pages_return_articles_with_equal_times_once(client):
    articles = ArticleFactory.create_batch(3, published_at=get_time_in(days=-1))

    first_page = client.get("/articles?limit=2").json
    second_page = client.get(f"/articles?limit=2&cursor={first_page['nextCursor']}").json

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(article.id for article in articles)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("is_scheduled", [False, True], ids=["draft", "scheduled"])
def test_unpublished_article_never_leaves_server(client, is_scheduled):
    article = ArticleFactory(
        title="Embargo", published_at=get_time_in(hours=1) if is_scheduled else None
    )

    assert list_titles(client) == []
    assert list_titles(client, q="embargo") == []
    assert client.get(f"/articles/{article.id}").status_code == 404


def test_scheduled_article_appears_at_its_time_without_job(client):
    publication_time = datetime(2025, 6, 1, 10, tzinfo=UTC)
    ArticleFactory(title="Preview", published_at=publication_time)

    with time_machine.travel(publication_time - timedelta(seconds=1), tick=False) as clock:
        assert list_titles(client) == []
        clock.shift(1)
        assert list_titles(client) == ["Preview"]


@pytest.mark.parametrize("search_query", ["citta", "CITTÀ", "rega", "montante regata", "sidoti"])
def test_search_matches_prefixes_in_title_body_and_author(client, search_query):
    ArticleFactory(title="Regata in città", body_md="The *montante*.", author_name="Marta Sidoti")
    ArticleFactory(title="Diving", author_name=None)

    assert list_titles(client, q=search_query) == ["Regata in città"]


@pytest.mark.parametrize("search_query", ["%", "_", "' | !", "jpg"])
def test_search_ignores_operators_and_link_targets(client, search_query):
    ArticleFactory(body_md="![Fleet](/media/fleet.jpg)")

    assert list_titles(client, q=search_query) == []


def test_image_urls_list_cover_then_body_images(client, config):
    article = ArticleFactory(cover=create_photo(), body_md="![Fleet](/media/fleet.jpg)")

    image_urls = client.get(f"/articles/{article.id}").json["imageUrls"]

    assert image_urls == [get_media_url(article.cover), f"{config.public_url}/media/fleet.jpg"]


def test_article_without_cover_has_null_urls(client):
    item = client.get(f"/articles/{ArticleFactory().id}").json

    assert (item["coverUrl"], item["thumbUrl"], item["imageUrls"]) == (None, None, [])


def test_feed_runs_one_query(client, executed_statements):
    for _ in range(3):
        ArticleFactory(cover=create_photo())
    executed_statements.clear()

    assert len(list_titles(client)) == 3
    assert len(executed_statements) == 1


def test_unchanged_feed_answers_not_modified(client):
    ArticleFactory()
    etag = client.get("/articles").headers["ETag"]

    assert client.get("/articles", headers={"If-None-Match": etag}).status_code == 304
