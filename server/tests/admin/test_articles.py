from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest

from refolo.admin.uploads import MAX_IMAGE_BYTES
from refolo.clock import get_current_time
from refolo.magazine.models import Article, Favourite, FavouriteType
from refolo.media.models import MediaFile
from refolo.media.service import get_media_path
from tests.admin.factories import (
    add_rows,
    create_image_upload,
    create_text_upload,
    list_rows,
)
from tests.admin.staff_client import get_text
from tests.magazine.factories import ArticleFactory
from tests.media.factories import create_photo, fail_upload_buffering

FIELDS = {
    "title": "Winter series",
    "body_md": "Forty boats started.",
    "category": "regattas",
    "publication": "published",
}


def create_article(staff_client, **fields):
    return staff_client.post("/admin/articles/new/", {**FIELDS, **fields})


def edit_article(staff_client, article, **fields):
    return staff_client.edit(f"/admin/articles/edit/?id={article.id}", {**FIELDS, **fields})


def list_public_titles(client):
    return [article["title"] for article in client.get("/articles").json["items"]]


def test_published_article_reaches_the_api(staff_client, client):
    create_article(staff_client)

    assert list_public_titles(client) == ["Winter series"]


def test_draft_needs_no_text_and_stays_private(staff_client, client):
    create_article(staff_client, publication="draft", body_md="")

    assert len(list_rows(Article)) == 1
    assert list_public_titles(client) == []


def test_published_article_needs_text(staff_client):
    assert "Write the text" in get_text(create_article(staff_client, body_md=" "))


@pytest.mark.parametrize(
    ("local_time", "expected_time"),
    [
        ("2090-01-15T09:00", datetime(2090, 1, 15, 8, tzinfo=UTC)),
        ("2090-07-15T09:00", datetime(2090, 7, 15, 7, tzinfo=UTC)),
    ],
)
def test_schedule_is_read_in_the_region_zone(staff_client, local_time, expected_time):
    create_article(staff_client, publication="scheduled", scheduled_at=local_time)

    assert list_rows(Article)[0].published_at == expected_time


@pytest.mark.parametrize(
    ("local_time", "expected_message"),
    [
        ("2090-03-26T02:30", "02:30 doesn’t exist on that day"),
        ("2020-01-01T09:00", "in the future"),
        ("", "in the future"),
        ("0001-01-01T00:00", "Enter a year between"),
        ("tomorrow", "Choose a date and a time."),
    ],
)
def test_unusable_schedule_is_explained(staff_client, local_time, expected_message):
    response = create_article(staff_client, publication="scheduled", scheduled_at=local_time)

    assert expected_message in get_text(response)
    assert list_rows(Article) == []


def test_hidden_schedule_does_not_block_a_draft(staff_client):
    response = create_article(staff_client, publication="draft", scheduled_at="2090-03-26T02:30")

    assert response.status_code == 302


def test_schedule_is_shown_in_the_region_zone(staff_client):
    article = ArticleFactory(published_at=datetime(2090, 7, 15, 22, 30, tzinfo=UTC))

    response = staff_client.get(f"/admin/articles/edit/?id={article.id}")

    assert 'value="2090-07-16T00:30"' in response.text


def test_unchanged_time_keeps_its_offset_in_the_repeated_hour(staff_client):
    second_occurrence = datetime(2090, 10, 29, 1, 30, tzinfo=UTC)
    article = ArticleFactory(published_at=second_occurrence)

    edit_article(staff_client, article, publication="scheduled", scheduled_at="2090-10-29T02:30")

    [article] = list_rows(Article)
    assert (article.title, article.published_at) == ("Winter series", second_occurrence)


def test_correction_keeps_the_publication_date(staff_client):
    published_at = get_current_time() - timedelta(days=3)

    edit_article(staff_client, ArticleFactory(published_at=published_at))

    [article] = list_rows(Article)
    assert (article.title, article.published_at) == ("Winter series", published_at)


def test_new_cover_replaces_the_file_of_the_old_one(staff_client):
    article = ArticleFactory(cover=create_photo())
    old_cover_path = get_media_path(article.cover)

    edit_article(staff_client, article, cover_file=create_image_upload())

    assert get_media_path(list_rows(Article)[0].cover).exists()
    assert not old_cover_path.exists()


def test_cover_survives_an_edit_without_a_file(staff_client):
    cover = create_photo()

    edit_article(staff_client, ArticleFactory(cover=cover), cover_file=(BytesIO(), ""))

    assert list_rows(Article)[0].cover == cover


def test_cover_can_be_removed(staff_client):
    edit_article(staff_client, ArticleFactory(cover=create_photo()), remove_cover="y")

    assert list_rows(MediaFile) == []


def test_refused_cover_saves_nothing_and_keeps_the_typed_text(staff_client):
    response = create_article(staff_client, cover_file=create_text_upload())

    assert response.status_code == 422
    assert "isn’t a readable JPEG" in response.text
    assert "Forty boats started." in response.text
    assert list_rows(Article) == []


def test_oversized_cover_is_told_the_limit(staff_client):
    upload = (BytesIO(bytes(MAX_IMAGE_BYTES + 1)), "large.jpg")

    assert "Choose a file of up to 25 MB." in get_text(
        create_article(staff_client, cover_file=upload)
    )


def test_scripted_save_gets_the_location_without_a_redirect(staff_client):
    headers = {"X-Requested-With": "XMLHttpRequest"}

    response = staff_client.post("/admin/articles/new/", FIELDS, headers=headers)

    assert (response.status_code, response.location) == (204, "/admin/articles/")


def test_inline_image_gets_a_public_url(staff_client, client):
    response = staff_client.post("/admin/articles/images/", {"image": create_image_upload()})

    assert client.get(response.json["url"]).mimetype == "image/jpeg"


def test_unreadable_inline_image_is_explained(staff_client):
    response = staff_client.post("/admin/articles/images/", {"image": create_text_upload()})

    assert response.status_code == 422
    assert "isn’t a readable JPEG" in response.text


def test_preview_renders_markdown_and_escapes_html(staff_client):
    response = staff_client.post("/admin/articles/preview/", {"body_md": "**Gale** <b>now</b>"})

    assert response.text == "<p><strong>Gale</strong> &lt;b&gt;now&lt;/b&gt;</p>\n"


@pytest.mark.parametrize("query", ["show=draft", "search=unfinished"])
def test_list_is_filtered(staff_client, query):
    ArticleFactory(title="Unfinished story", published_at=None)
    ArticleFactory(title="Race report")

    page = staff_client.read_page(f"/admin/articles/?{query}")

    assert "Unfinished story" in page
    assert "Race report" not in page


def test_list_is_paged(staff_client):
    ArticleFactory(title="Oldest story")
    ArticleFactory.create_batch(25)

    page = staff_client.read_page("/admin/articles/?page=1")

    assert "Oldest story" in page
    assert "Page 2 of 2" in page


def test_deletion_page_counts_favourites(staff_client, member):
    article = ArticleFactory()
    add_rows(Favourite(user_id=member.id, item_type=FavouriteType.ARTICLE, item_id=article.id))

    page = staff_client.read_page(f"/admin/articles/delete/?id={article.id}")

    assert "favourites of 1 member." in page
    assert list_rows(Article) == [article]


def test_deletion_removes_the_article_and_its_cover(staff_client):
    article = ArticleFactory(cover=create_photo())

    staff_client.post(f"/admin/articles/delete/?id={article.id}")

    assert (list_rows(Article), list_rows(MediaFile)) == ([], [])


def test_full_temporary_directory_is_explained(staff_client):
    with fail_upload_buffering():
        response = create_article(staff_client, cover_file=(BytesIO(bytes(1_000_000)), "cover.jpg"))

    assert response.status_code == 507
    assert "The server’s disk is full." in get_text(response)


def test_small_cover_needs_no_temporary_file(staff_client):
    with fail_upload_buffering():
        create_article(staff_client, cover_file=create_image_upload())

    assert list_rows(Article)[0].cover is not None
