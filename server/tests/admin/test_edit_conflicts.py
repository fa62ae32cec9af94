"""Two editors save the same item."""

import pytest

from refolo.magazine.models import Article
from tests.admin.factories import WarningFactory, list_rows
from tests.admin.staff_client import BackOfficeClient, get_text, read_revision
from tests.magazine.factories import ArticleFactory
from tests.support.client import run_concurrently
from tests.support.factories import PortFactory

CONFLICT_TEXT = "Someone else saved this"
ARTICLE_FIELDS = {"body_md": "Forty boats started.", "category": "regattas", "publication": "draft"}
WARNING_FIELDS = {
    "area": "North coast",
    "level": "orange",
    "valid_from": "2090-07-01T08:00",
    "valid_to": "2090-07-01T18:00",
    "text_en": "Southerly gale.",
}


@pytest.fixture
def article_path():
    return f"/admin/articles/edit/?id={ArticleFactory().id}"


@pytest.fixture
def stale_response(staff_client, article_path):
    """The response to saving "Second title" from a form opened before "First title" was saved."""
    revision = read_revision(staff_client.get(article_path))
    save_article(staff_client, article_path, "First title", revision)
    return save_article(staff_client, article_path, "Second title", revision)


def save_article(client, path, title, revision):
    return client.post(path, {**ARTICLE_FIELDS, "title": title, "revision": revision})


def list_titles():
    return [article.title for article in list_rows(Article)]


def test_stale_save_is_refused(stale_response):
    assert CONFLICT_TEXT in get_text(stale_response)
    assert list_titles() == ["First title"]


def test_stale_save_keeps_the_typed_text(stale_response):
    assert 'value="Second title"' in stale_response.text


def test_save_after_the_refusal_replaces_the_item(staff_client, article_path, stale_response):
    save_article(staff_client, article_path, "Second title", read_revision(stale_response))

    assert list_titles() == ["Second title"]


def test_one_of_several_parallel_saves_succeeds(app, staff_client, article_path):
    revision = read_revision(staff_client.get(article_path))
    session_cookie = staff_client.http.get_cookie("session").value

    def save_in_new_client(index):
        client = BackOfficeClient(app)
        client.http.set_cookie("session", session_cookie)
        return save_article(client, article_path, f"Title {index}", revision).status_code

    assert sorted(run_concurrently(save_in_new_client, 5)) == [302, 422, 422, 422, 422]


def test_change_of_only_the_ports_makes_a_warning_form_stale(staff_client):
    path = f"/admin/warnings/edit/?id={WarningFactory().id}"
    staff_client.edit(path, WARNING_FIELDS)
    revision = read_revision(staff_client.get(path))
    staff_client.edit(path, {**WARNING_FIELDS, "port_ids": [PortFactory().id]})

    response = staff_client.post(path, {**WARNING_FIELDS, "revision": revision})

    assert CONFLICT_TEXT in get_text(response)
