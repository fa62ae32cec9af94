"""Stores, addresses and deletes media files."""

from collections.abc import Sequence
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from typing import IO

from sqlalchemy import ColumnElement, exists, func, or_, select

from refolo.accounts.models import User
from refolo.accounts.ownership import lock_user
from refolo.clock import get_current_time
from refolo.context import get_config
from refolo.database import Base, generate_id
from refolo.errors import ConflictError, InvalidInputError
from refolo.extensions import db
from refolo.media import storage
from refolo.media.errors import FileTooLargeError
from refolo.media.images import Rendition, encode_image
from refolo.media.models import MediaFile, MediaKind

MAX_UPLOAD_BYTES = 8 * 1024 * 1024
MEMBER_QUOTA_BYTES = 250 * 1024 * 1024
# An unsent draft on a phone refers to its uploads for this long.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)
EXTENSION_BY_KIND = {MediaKind.IMAGE: "jpg", MediaKind.VIDEO: "mp4", MediaKind.PDF: "pdf"}


def get_file_name(media: MediaFile, rendition: Rendition = Rendition.FULL) -> str:
    return f"{media.id}{rendition}.{EXTENSION_BY_KIND[media.kind]}"


def get_media_path(media: MediaFile) -> Path:
    return storage.get_file_path(get_file_name(media))


def get_media_url(media: MediaFile, rendition: Rendition = Rendition.FULL) -> str:
    return f"{get_config().public_url}/media/{get_file_name(media, rendition)}"


def get_thumbnail_url(media: MediaFile) -> str:
    """Return the URL of the 640-pixel version of an image."""
    return get_media_url(media, Rendition.THUMBNAIL)


def get_small_image_url(media: MediaFile) -> str:
    """Return the URL of the 320-pixel version of an image."""
    return get_media_url(media, Rendition.SMALL)


def store_upload(stream: IO[bytes], user: User) -> MediaFile:
    """Store a member's photo of at most MAX_UPLOAD_BYTES."""
    content = stream.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        message = f"file is larger than {MAX_UPLOAD_BYTES} bytes."
        raise FileTooLargeError("payload_too_large", message, {"maxBytes": MAX_UPLOAD_BYTES})
    return store_image(BytesIO(content), user)


def store_image(stream: IO[bytes], user: User | None = None) -> MediaFile:
    """Re-encode an image and store its renditions. `user` is None for the magazine."""
    image = encode_image(stream)
    byte_count = sum(map(len, image.content_by_rendition.values()))
    if user is not None:
        check_quota(user, byte_count)

    media = MediaFile(
        kind=MediaKind.IMAGE,
        user_id=user.id if user else None,
        byte_count=byte_count,
        width=image.width,
        height=image.height,
    )
    db.session.add(media)
    db.session.flush()
    for rendition, content in image.content_by_rendition.items():
        storage.write_file(get_file_name(media, rendition), BytesIO(content))
    return media


def store_file(stream: IO[bytes], kind: MediaKind) -> MediaFile:
    """Copy a video or PDF of the magazine to disk in chunks. The caller validates the content."""
    media = MediaFile(id=generate_id(), kind=kind)
    media.byte_count = storage.write_file(get_file_name(media), stream)
    db.session.add(media)
    db.session.flush()
    return media


def check_quota(user: User, added_byte_count: int) -> None:
    lock_user(user)
    stored_byte_count = db.session.scalar(
        select(func.sum(MediaFile.byte_count)).where(MediaFile.user_id == user.id)
    )
    if (stored_byte_count or 0) + added_byte_count > MEMBER_QUOTA_BYTES:
        message = f"The member's photos would exceed {MEMBER_QUOTA_BYTES} bytes."
        raise ConflictError("photo_quota_exceeded", message, {"maxBytes": MEMBER_QUOTA_BYTES})


def resolve_own_photos(user: User, urls: Sequence[str]) -> list[MediaFile]:
    """Return the uploads of `user` that `urls` name, in order, locked against the purge job."""
    media_ids = [url.rpartition("/media/")[2].removesuffix(".jpg") for url in urls]
    photos = db.session.scalars(
        select(MediaFile)
        .where(MediaFile.id.in_(media_ids), MediaFile.user_id == user.id)
        .with_for_update(read=True, key_share=True)
    )
    photo_by_id = {photo.id: photo for photo in photos}
    unknown_urls = [
        url for url, media_id in zip(urls, media_ids, strict=True) if media_id not in photo_by_id
    ]
    if unknown_urls:
        message = "details.urls lists URLs that are not uploads of the caller."
        raise InvalidInputError("photo_not_found", message, {"urls": unknown_urls})
    return [photo_by_id[media_id] for media_id in media_ids]


def delete_media(media: MediaFile) -> None:
    """Delete the row now, and its files once the transaction commits."""
    db.session.delete(media)
    renditions = list(Rendition) if media.kind == MediaKind.IMAGE else [Rendition.FULL]
    for rendition in renditions:
        storage.delete_file_after_commit(get_file_name(media, rendition))


def build_attachment_filter() -> ColumnElement[bool]:
    """Match the media rows that any foreign key of the schema references."""
    return or_(
        *(
            exists().where(foreign_key.parent == MediaFile.id)
            for table in Base.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is MediaFile.__table__
        )
    )


def delete_unattached_uploads() -> None:
    uploads = db.session.scalars(
        select(MediaFile)
        .where(
            MediaFile.user_id.is_not(None),
            MediaFile.created_at < get_current_time() - UNATTACHED_UPLOAD_LIFETIME,
            ~build_attachment_filter(),
        )
        .with_for_update(skip_locked=True)
    )
    for upload in uploads.all():
        delete_media(upload)
