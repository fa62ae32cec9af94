import pytest

from refolo.extensions import db
from tests.magazine.factories import ArticleFactory, VideoFactory
from tests.media.factories import create_photo
from tests.support.client import create_auth_headers, run_concurrently
from tests.support.factories import UserFactory


@pytest.fixture
def add_favourite(client, member_headers):
    def send_request(item):
        item_type = type(item).__name__.lower()
        return client.put(f"/me/favourites/{item_type}/{item.id}", headers=member_headers)

    return send_request


@pytest.fixture
def list_items(client, member_headers):
    return lambda path="/me/favourites": client.get(path, headers=member_headers).json["items"]


def test_favourites_list_their_items_latest_first(add_favourite, list_items):
    add_favourite(ArticleFactory(title="Story"))
    add_favourite(VideoFactory(title="Film"))

    video_item, article_item = list_items()

    assert (video_item["video"]["title"], video_item["article"]) == ("Film", None)
    assert (article_item["article"]["title"], article_item["video"]) == ("Story", None)


def test_favourites_filter_by_item_type(add_favourite, list_items):
    add_favourite(ArticleFactory())
    add_favourite(VideoFactory())

    assert [item["itemType"] for item in list_items("/me/favourites?itemType=video")] == ["video"]


def test_concurrent_additions_store_one_favourite(app, member_headers, list_items):
    article_id = ArticleFactory().id
    path = f"/me/favourites/article/{article_id}"

    responses = run_concurrently(lambda _: app.test_client().put(path, headers=member_headers), 5)

    assert {response.status_code for response in responses} == {204}
    assert list_items("/me/favourite-keys") == [{"itemType": "article", "itemId": article_id}]


def test_removal_deletes_favourite(client, member_headers, add_favourite, list_items):
    article = ArticleFactory()
    add_favourite(article)

    client.delete(f"/me/favourites/article/{article.id}", headers=member_headers)

    assert list_items() == []


def test_removal_keeps_favourite_of_another_member(client, add_favourite, list_items):
    article = ArticleFactory()
    add_favourite(article)

    other_headers = create_auth_headers(UserFactory())
    client.delete(f"/me/favourites/article/{article.id}", headers=other_headers)

    assert len(list_items()) == 1


def test_favourites_are_private(client, add_favourite):
    add_favourite(ArticleFactory())

    response = client.get("/me/favourites", headers=create_auth_headers(UserFactory()))

    assert response.json["items"] == []


def test_visitor_cannot_add_favourite(client):
    assert client.put(f"/me/favourites/article/{ArticleFactory().id}").status_code == 401


def test_draft_cannot_become_favourite(add_favourite):
    assert add_favourite(ArticleFactory(published_at=None)).status_code == 404


def test_withdrawn_article_leaves_favourites(add_favourite, list_items):
    article = ArticleFactory()
    add_favourite(article)

    article.published_at = None
    db.session.commit()

    assert list_items() == []
    assert list_items("/me/favourite-keys") == []


def test_query_count_is_independent_of_favourite_count(
    add_favourite, list_items, executed_statements
):
    def count_list_statements():
        executed_statements.clear()
        list_items()
        return len(executed_statements)

    expected_count = count_list_statements()
    for _ in range(2):
        add_favourite(ArticleFactory(cover=create_photo()))
        add_favourite(VideoFactory())

    assert count_list_statements() == expected_count
