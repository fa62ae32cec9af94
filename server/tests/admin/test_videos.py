import pytest

from refolo.magazine.models import Video
from refolo.media.models import MediaFile
from tests.admin.factories import (
    create_image_upload,
    create_text_upload,
    create_video_upload,
    list_rows,
)
from tests.admin.staff_client import get_text

FIELDS = {"title": "Crossing the strait", "publication": "published"}


def create_video(staff_client, **fields):
    return staff_client.post("/admin/videos/new/", {**FIELDS, **fields})


@pytest.fixture
def video(staff_client):
    create_video(staff_client, video_file=create_video_upload(duration_sec=3))
    return list_rows(Video)[0]


def test_upload_provides_the_duration_and_a_thumbnail(video):
    assert (video.duration_sec, video.thumbnail.width) == (3, 64)


@pytest.mark.parametrize("path", ["/admin/videos/", "/admin/videos/edit/?id={}"])
def test_page_shows_the_duration(staff_client, video, path):
    assert "0:03" in staff_client.read_page(path.format(video.id))


def test_new_video_needs_a_file(staff_client):
    assert "Choose a file." in get_text(create_video(staff_client))


def test_unplayable_file_is_explained(staff_client):
    response = create_video(staff_client, video_file=create_text_upload())

    assert "Export the video as MP4" in get_text(response)
    assert list_rows(MediaFile) == []


def test_unreadable_thumbnail_is_reported_at_its_own_field(staff_client):
    response = create_video(
        staff_client, video_file=create_video_upload(), thumbnail_file=create_text_upload()
    )

    assert 'id="thumbnail_file-error">That isn’t a readable JPEG' in response.text


def test_thumbnail_can_be_replaced(staff_client, video):
    fields = {**FIELDS, "thumbnail_file": create_image_upload()}

    staff_client.edit(f"/admin/videos/edit/?id={video.id}", fields)

    assert len(list_rows(MediaFile)) == 2
    assert video.thumbnail.width == 800


def test_video_can_return_to_draft(staff_client, video):
    staff_client.edit(f"/admin/videos/edit/?id={video.id}", {**FIELDS, "publication": "draft"})

    assert list_rows(Video)[0].published_at is None


def test_deletion_erases_the_files(staff_client, video):
    staff_client.post(f"/admin/videos/delete/?id={video.id}")

    assert list_rows(MediaFile) == []
