import errno
import os
from io import BytesIO

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image
from sqlalchemy import func, select
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from refolo.extensions import db
from refolo.media.models import MediaFile
from refolo.media.service import (
    MAX_UPLOAD_BYTES,
    MEMBER_QUOTA_BYTES,
    get_small_image_url,
    store_image,
)
from tests.media.factories import create_image_bytes, create_photo, fail_upload_buffering
from tests.support.client import run_concurrently


@pytest.fixture
def upload_photo(client, member_headers):
    return lambda content: client.post(
        "/media", data={"file": (BytesIO(content), "photo.jpg")}, headers=member_headers
    )


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


def create_geotagged_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38.0, 11.0, 0.0)}
    return exif


def set_free_quota(user, free_byte_count):
    create_photo(user).byte_count = MEMBER_QUOTA_BYTES - free_byte_count
    db.session.commit()


def test_rotated_photo_is_stored_upright_at_1600_pixels(client, upload_photo):
    response = upload_photo(create_image_bytes((4000, 3000), exif=create_geotagged_exif(6)))

    assert response.status_code == 201
    assert download_image(client, response.json["url"]).size == (1200, 1600)


@pytest.mark.parametrize("url_key", ["url", "thumbnailUrl"])
def test_stored_photo_has_no_metadata(client, upload_photo, url_key):
    content = create_image_bytes(exif=create_geotagged_exif(1), comment="Home", xmp=b"<x/>")

    image = download_image(client, upload_photo(content).json[url_key])

    assert not {"exif", "comment", "xmp", "icc_profile"} & set(image.info)


def test_thumbnail_is_640_pixels_long(client, upload_photo):
    response = upload_photo(create_image_bytes((1600, 1200)))

    assert download_image(client, response.json["thumbnailUrl"]).size == (640, 480)


def test_small_rendition_is_320_pixels_long(client):
    photo = store_image(BytesIO(create_image_bytes((1600, 1200))))

    assert download_image(client, get_small_image_url(photo)).size == (320, 240)


def test_small_photo_is_not_enlarged(client, upload_photo):
    response = upload_photo(create_image_bytes((300, 200)))

    assert download_image(client, response.json["url"]).size == (300, 200)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "P"), ("PNG", "L"), ("WEBP", "RGB"), ("JPEG", "CMYK")]
)
def test_accepted_format_is_stored_as_jpeg(client, upload_photo, image_format, mode):
    response = upload_photo(create_image_bytes(image_format=image_format, mode=mode, color=0))

    assert download_image(client, response.json["url"]).format == "JPEG"


def test_transparent_pixels_become_white(client, upload_photo):
    response = upload_photo(create_image_bytes(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert download_image(client, response.json["url"]).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", create_image_bytes()[:2000], create_image_bytes(image_format="GIF")],
    ids=["empty", "text", "truncated", "gif"],
)
def test_unreadable_file_is_refused(upload_photo, content):
    response = upload_photo(content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    index=st.integers(0, 140),
    value=st.integers(0, 255),
)
def test_corrupted_byte_causes_no_server_error(upload_photo, image_format, index, value):
    content = bytearray(create_image_bytes((40, 30), image_format, exif=create_geotagged_exif(6)))
    content[index] = value

    assert upload_photo(content).status_code in (201, 422)


@pytest.mark.parametrize("size", [(8000, 7000), (15_000, 15_000)])
def test_image_above_pixel_limit_is_refused(upload_photo, size):
    response = upload_photo(create_image_bytes(size, "PNG", mode="1", color=0))

    assert (response.status_code, response.json["code"]) == (422, "image_too_large")


def test_file_of_exactly_8_megabytes_is_accepted(upload_photo):
    assert upload_photo(create_image_bytes().ljust(MAX_UPLOAD_BYTES, b"\0")).status_code == 201


@pytest.mark.parametrize("excess_byte_count", [1, 1_000_000])
def test_file_above_8_megabytes_is_refused(upload_photo, excess_byte_count):
    response = upload_photo(create_image_bytes().ljust(MAX_UPLOAD_BYTES + excess_byte_count, b"\0"))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_request_without_file_is_refused(client, member_headers):
    response = client.post("/media", headers=member_headers)

    assert (response.status_code, list(response.json["details"])) == (422, ["file"])


def test_reading_the_request_body_holds_no_database_connection(client, member_headers):
    connection_counts = set()

    class ObservedStream(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(db.engine.pool.checkedout())
            return super().readinto(buffer)

    photo_file = FileStorage(BytesIO(create_image_bytes()), "photo.jpg")
    boundary, body = encode_multipart({"file": photo_file})

    response = client.post(
        "/media",
        input_stream=ObservedStream(body),
        content_type=f'multipart/form-data; boundary="{boundary}"',
        headers=member_headers,
    )

    assert (response.status_code, connection_counts) == (201, {0})


def test_upload_above_quota_is_refused(member, upload_photo):
    set_free_quota(member, 100)

    response = upload_photo(create_image_bytes())

    assert (response.status_code, response.json["code"]) == (409, "photo_quota_exceeded")


def test_quota_holds_under_concurrency(member, upload_photo):
    set_free_quota(member, create_photo().byte_count)

    responses = run_concurrently(lambda _: upload_photo(create_image_bytes((80, 60))), 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.fixture
def full_disk(monkeypatch):
    """The disk has space for a photo, and none for its thumbnail."""
    synced_descriptors = []

    def sync_file(descriptor):
        if synced_descriptors:
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
        synced_descriptors.append(descriptor)

    monkeypatch.setattr(os, "fsync", sync_file)


@pytest.mark.usefixtures("full_disk")
def test_full_disk_answers_507(upload_photo):
    response = upload_photo(create_image_bytes())

    assert (response.status_code, response.json["code"]) == (507, "storage_full")


@pytest.mark.usefixtures("full_disk")
def test_full_disk_leaves_no_file_or_row(config, upload_photo):
    upload_photo(create_image_bytes())

    assert list(config.media_directory.rglob("*.*")) == []
    assert db.session.scalar(select(func.count(MediaFile.id))) == 0


@pytest.mark.parametrize(
    ("error_number", "expected_status"), [(errno.ENOSPC, 507), (errno.EIO, 500)]
)
def test_only_a_full_temporary_directory_answers_507(upload_photo, error_number, expected_status):
    with fail_upload_buffering(error_number):
        response = upload_photo(bytes(1_000_000))

    assert response.status_code == expected_status
