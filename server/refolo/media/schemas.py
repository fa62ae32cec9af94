from typing import Any

from flask_smorest.fields import Upload
from marshmallow import fields, validate

from refolo.api.schemas import BaseSchema, Text
from refolo.media.models import MediaFile
from refolo.media.service import get_media_url, get_small_image_url, get_thumbnail_url


class MediaUrl(fields.String):
    """Serialises a MediaFile as its URL."""

    def _serialize(self, value: MediaFile | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else get_media_url(value)


class ThumbnailUrl(fields.String):
    """Serialises a MediaFile as the URL of its thumbnail."""

    def _serialize(self, value: MediaFile | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else get_thumbnail_url(value)


class SmallImageUrl(fields.String):
    """Serialises a MediaFile as the URL of its smallest rendition."""

    def _serialize(self, value: MediaFile | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else get_small_image_url(value)


def create_photo_url_field(**options: Any) -> Text:
    """Return the input field for a `url` that POST /media answered."""
    return Text(validate=validate.Length(1, 500), **options)


class PhotoUploadSchema(BaseSchema):
    file = Upload(required=True)


class PhotoSchema(BaseSchema):
    url = fields.String(required=True)
    thumbnail_url = fields.String(required=True)
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)
