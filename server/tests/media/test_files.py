from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from sqlalchemy import select

from refolo.clock import get_current_time
from refolo.errors import InvalidInputError
from refolo.extensions import db
from refolo.market.models import AdPhoto
from refolo.media import service
from refolo.media.models import MediaFile, MediaKind
from refolo.media.tasks import purge_unattached_uploads
from tests.media.factories import create_photo
from tests.support.factories import AdFactory, ConditionReportFactory, UserFactory


def run_purge_after(elapsed_time):
    with time_machine.travel(get_current_time() + elapsed_time):
        purge_unattached_uploads()


def list_media_ids():
    return set(db.session.scalars(select(MediaFile.id)))


def test_file_is_served_in_byte_ranges(client):
    video = service.store_file(BytesIO(b"0123456789"), MediaKind.VIDEO)

    response = client.get(service.get_media_url(video), headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.mimetype, response.data) == (206, "video/mp4", b"234")


def test_file_is_cached_as_immutable(client):
    response = client.get(service.get_media_url(create_photo()))

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("file_name", ["0" * 32 + ".jpg", "..", "a" * 300])
def test_unknown_file_answers_404(client, file_name):
    assert client.get(f"/media/{file_name}").status_code == 404


def test_rollback_deletes_written_file():
    path = service.get_media_path(service.store_file(BytesIO(b"%PDF"), MediaKind.PDF))

    db.session.rollback()

    assert not path.exists()


def test_rollback_keeps_file_of_deleted_row():
    photo = create_photo()
    service.delete_media(photo)

    db.session.rollback()
    db.session.commit()

    assert service.get_media_path(photo).exists()


def test_savepoint_does_not_delete_file_before_commit():
    photo = create_photo()

    with db.session.begin_nested():
        service.delete_media(photo)

    assert service.get_media_path(photo).exists()


def test_own_photos_resolve_in_order_of_urls(member):
    photos = [create_photo(member) for _ in range(3)][::-1]

    assert service.resolve_own_photos(member, [*map(service.get_media_url, photos)]) == photos


def test_photo_of_another_member_does_not_resolve(member):
    url = service.get_media_url(create_photo(UserFactory()))

    with pytest.raises(InvalidInputError) as raised:
        service.resolve_own_photos(member, [url])

    assert (raised.value.code, raised.value.details) == ("photo_not_found", {"urls": [url]})


def test_purge_deletes_old_unattached_upload_with_its_files(config, member):
    create_photo(member)

    run_purge_after(timedelta(days=8))

    assert list_media_ids() == set()
    assert list(config.media_directory.rglob("*.jpg")) == []


def test_purge_keeps_recent_upload(member):
    photo = create_photo(member)

    run_purge_after(timedelta(days=6))

    assert list_media_ids() == {photo.id}


def test_purge_keeps_attached_uploads_and_magazine_files(member):
    ad_photo, report_photo = create_photo(member), create_photo(member)
    magazine_photo = create_photo()
    AdFactory(photos=[AdPhoto(position=0, media=ad_photo)])
    ConditionReportFactory(photo=report_photo)

    run_purge_after(timedelta(days=8))

    assert list_media_ids() == {ad_photo.id, report_photo.id, magazine_photo.id}
