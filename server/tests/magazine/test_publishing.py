from datetime import date
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import func, select

from refolo.errors import InvalidInputError
from refolo.extensions import db
from refolo.magazine import publishing
from refolo.magazine.favourites import add_favourite
from refolo.magazine.models import Favourite, FavouriteType
from refolo.media.service import get_media_path
from tests.magazine.factories import (
    ArticleFactory,
    EditionFactory,
    VideoFactory,
    create_pdf_stream,
    create_video_stream,
)
from tests.media.factories import create_image_bytes, create_photo

ISSUE_DATE = date(2026, 6, 1)
BLUE = pytest.approx((0, 0, 255), abs=10)


def read_first_pixel(media):
    with Image.open(get_media_path(media)) as image:
        return image.getpixel((0, 0))


def list_stored_files(config):
    return [path for path in config.media_directory.rglob("*") if path.is_file()]


def test_video_duration_comes_from_file():
    assert publishing.create_video("Race", create_video_stream(), None).duration_sec == 4


def test_video_is_stored_unchanged():
    stream = create_video_stream()

    video = publishing.create_video("Race", stream, None)

    assert get_media_path(video.file).read_bytes() == stream.getvalue()


def test_video_thumbnail_skips_opening_frames():
    stream = create_video_stream(["black", "black", "blue", "blue"])

    assert read_first_pixel(publishing.create_video("Race", stream, None).thumbnail) == BLUE


def test_uploaded_thumbnail_replaces_frame():
    thumbnail = BytesIO(create_image_bytes(color="blue"))

    video = publishing.create_video("Race", create_video_stream(["red"]), None, thumbnail)

    assert read_first_pixel(video.thumbnail) == BLUE


@pytest.mark.parametrize(
    "create_stream",
    [
        pytest.param(BytesIO, id="empty"),
        pytest.param(create_pdf_stream, id="pdf"),
        pytest.param(lambda: BytesIO(create_video_stream().read(500)), id="truncated"),
        pytest.param(lambda: create_video_stream(codec="mpeg4"), id="other codec"),
        pytest.param(lambda: create_video_stream(pix_fmt="yuv444p"), id="other pixel format"),
    ],
)
def test_unplayable_video_is_refused(config, create_stream):
    with pytest.raises(InvalidInputError) as raised:
        publishing.create_video("Race", create_stream(), None)

    assert raised.value.code == "invalid_video"
    assert list_stored_files(config) == []


def test_edition_cover_is_first_page():
    edition = publishing.create_edition("June", ISSUE_DATE, create_pdf_stream(["blue", "red"]))

    assert read_first_pixel(edition.cover) == BLUE


def test_edition_records_page_count_and_size():
    stream = create_pdf_stream(["red"] * 5)

    edition = publishing.create_edition("June", ISSUE_DATE, stream)

    assert (edition.page_count, edition.pdf.byte_count) == (5, len(stream.getvalue()))


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7 damaged"])
def test_unreadable_pdf_is_refused(content):
    with pytest.raises(InvalidInputError) as raised:
        publishing.create_edition("June", ISSUE_DATE, BytesIO(content))

    assert raised.value.code == "invalid_pdf"


@pytest.mark.parametrize(
    ("create_item", "delete_item"),
    [
        (lambda: ArticleFactory(cover=create_photo()), publishing.delete_article),
        (VideoFactory, publishing.delete_video),
        (EditionFactory, publishing.delete_edition),
    ],
    ids=["article", "video", "edition"],
)
def test_deletion_removes_files(config, create_item, delete_item):
    delete_item(create_item())
    db.session.commit()

    assert list_stored_files(config) == []


@pytest.mark.parametrize(
    ("item_type", "create_item", "delete_item"),
    [
        (FavouriteType.ARTICLE, ArticleFactory, publishing.delete_article),
        (FavouriteType.VIDEO, VideoFactory, publishing.delete_video),
    ],
)
def test_deletion_removes_favourites(member, item_type, create_item, delete_item):
    item = create_item()
    add_favourite(member, item_type, item.id)

    delete_item(item)

    assert db.session.scalar(select(func.count()).select_from(Favourite)) == 0
