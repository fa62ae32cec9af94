from typing import Any

from marshmallow import ValidationError, fields, validate

from refolo.accounts.schemas import AuthorSchema
from refolo.api.pagination import PageQuerySchema, create_page_schema
from refolo.api.schemas import BaseSchema, Text, UtcDateTime, create_idempotency_key_field
from refolo.market.models import AdCategory, AdCondition, AdStatus
from refolo.media.schemas import MediaUrl, ThumbnailUrl, create_photo_url_field
from refolo.moderation.models import HiddenReason

MAX_PHOTO_COUNT = 6
MAX_PRICE_CENTS = 1_000_000_000


def validate_unique_urls(urls: list[str]) -> None:
    if len(set(urls)) != len(urls):
        message = "Contains a URL more than once."
        raise ValidationError(message)


def create_content_fields(*, required: bool) -> dict[str, Any]:
    """Return the fields that the owner writes. An update requires none of them."""
    return {
        "title": Text(required=required, validate=validate.Length(5, 80)),
        "description": Text(validate=validate.Length(max=2000)),
        "category": fields.Enum(AdCategory, by_value=True, required=required),
        "condition": fields.Enum(AdCondition, by_value=True, required=required),
        "price_cents": fields.Integer(
            required=required, strict=True, validate=validate.Range(0, MAX_PRICE_CENTS)
        ),
        "town": Text(required=required, validate=validate.Length(2, 60)),
        "photo_urls": fields.List(
            create_photo_url_field(),
            validate=[validate.Length(max=MAX_PHOTO_COUNT), validate_unique_urls],
        ),
    }


AdInputSchema = BaseSchema.from_dict(
    {
        **create_content_fields(required=True),
        "status": Text(load_default="active", validate=validate.OneOf(["draft", "active"])),
        "idempotency_key": create_idempotency_key_field(),
    },
    name="AdInputSchema",
)

AdUpdateInputSchema = BaseSchema.from_dict(
    {
        **create_content_fields(required=False),
        "status": Text(validate=validate.OneOf(["draft", "active", "sold"])),
    },
    name="AdUpdateInputSchema",
)


class AdQuerySchema(PageQuerySchema):
    search_text = Text(data_key="q", validate=validate.Length(max=100))
    category = fields.Enum(AdCategory, by_value=True)


class SellerSchema(AuthorSchema):
    created_at = UtcDateTime(required=True)


class AdSchema(BaseSchema):
    id = fields.String(required=True)
    user_id = fields.String(required=True)
    seller = fields.Nested(SellerSchema, attribute="user", required=True)
    title = fields.String(required=True)
    description = fields.String(required=True)
    category = fields.Enum(AdCategory, by_value=True, required=True)
    condition = fields.Enum(AdCondition, by_value=True, required=True)
    price_cents = fields.Integer(required=True)
    town = fields.String(required=True)
    photo_urls = fields.List(MediaUrl(), attribute="media_files", required=True)
    thumbnail_urls = fields.List(
        ThumbnailUrl(), attribute="media_files", dump_only=True, required=True
    )
    status = fields.Enum(AdStatus, by_value=True, required=True)
    hidden_reason = fields.Enum(HiddenReason, by_value=True, required=True, allow_none=True)
    is_renewable = fields.Boolean(required=True)
    created_at = UtcDateTime(required=True)
    published_at = UtcDateTime(required=True, allow_none=True)
    expires_at = UtcDateTime(required=True, allow_none=True)


class AdCountSchema(BaseSchema):
    count = fields.Integer(required=True)


AdPageSchema = create_page_schema(AdSchema)
