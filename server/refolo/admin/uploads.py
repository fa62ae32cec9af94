"""Upload limits, and the words for a file that a service refuses."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from wtforms import Field

from refolo.admin.error_pages import DISK_FULL_MESSAGE
from refolo.admin.fields import UploadField
from refolo.admin.formatting import MEGABYTE
from refolo.errors import ServiceError
from refolo.extensions import db
from refolo.flask_settings import MAX_REQUEST_BYTES
from refolo.media.models import MediaFile
from refolo.media.service import delete_media

# With its other fields, each request stays under the proxy limit in docs/deployment.md.
MAX_IMAGE_BYTES = 25 * MEGABYTE
MAX_PDF_BYTES = 200 * MEGABYTE
MAX_VIDEO_BYTES = 900 * MEGABYTE
MAX_DATA_FILE_BYTES = 900 * MEGABYTE

MESSAGE_BY_ERROR_CODE = {
    "invalid_image": "That isn’t a readable JPEG, PNG or WebP image.",
    "image_too_large": "That image has too many pixels. Export it at a smaller size.",
    "invalid_video": "Phones can’t play that file. Export the video as MP4 with H.264.",
    "invalid_pdf": "That isn’t a readable PDF, or it needs a password.",
    "storage_full": DISK_FULL_MESSAGE,
}


class ImageUploadField(UploadField):
    def __init__(self, label: str, description: str = "", **kwargs: Any) -> None:
        super().__init__(
            label,
            MAX_IMAGE_BYTES,
            accept="image/jpeg,image/png,image/webp",
            description=f"{description} JPEG, PNG or WebP.",
            **kwargs,
        )


def compute_request_limit(*file_limits: int) -> int:
    """Return the size of a request with one file per limit and the usual allowance for text."""
    return sum(file_limits) + MAX_REQUEST_BYTES


@contextmanager
def report_refusal(field: Field, image_field: Field | None = None) -> Iterator[None]:
    """Turn the refusal of a file into an error of `field`, or of `image_field` for an image."""
    try:
        yield
    except ServiceError as error:
        if error.code not in MESSAGE_BY_ERROR_CODE:
            raise
        is_image_error = error.code in ("invalid_image", "image_too_large")
        refused_field = image_field if image_field and is_image_error else field
        refused_field.errors = [MESSAGE_BY_ERROR_CODE[error.code]]


def delete_replaced_media(media: MediaFile | None) -> None:
    """Call it after assigning the replacement, which the flush writes before the deletion."""
    if media is not None:
        db.session.flush()
        delete_media(media)
