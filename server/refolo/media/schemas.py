from typing import Any

from flask_smorest.fields import Upload
from marshmallow import fields, validate

from refolo.api.schemas import BaseSchema, Text
from refolo.media.images import Rendition
from refolo.media.service import get_media_url


class MediaUrl(fields.String):
    """Serialises a MediaFile as the URL of `rendition`."""

    rendition = Rendition.FULL

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else get_media_url(value, self.rendition)


class ThumbnailUrl(MediaUrl):
    rendition = Rendition.THUMBNAIL


class SmallImageUrl(MediaUrl):
    rendition = Rendition.SMALL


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
