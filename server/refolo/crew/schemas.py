from marshmallow import fields, validate

from refolo.accounts.schemas import AuthorSchema
from refolo.api.pagination import PageQuerySchema, create_page_schema
from refolo.api.schemas import BaseSchema, Text, UtcDateTime, create_idempotency_key_field
from refolo.crew.models import CrewPostStatus, CrewPostType
from refolo.moderation.models import HiddenReason


class CrewPostQuerySchema(PageQuerySchema):
    type = fields.Enum(CrewPostType, by_value=True)


class CrewPostInputSchema(BaseSchema):
    type = fields.Enum(CrewPostType, by_value=True, required=True)
    title = Text(required=True, validate=validate.Length(min=5, max=80))
    description = Text(load_default="", validate=validate.Length(max=2000))
    from_date = fields.Date(required=True)
    to_date = fields.Date(required=True)
    port = Text(required=True, validate=validate.Length(min=2, max=60))
    places = fields.Integer(required=True, strict=True, validate=validate.Range(1, 20))


class NewCrewPostInputSchema(CrewPostInputSchema):
    idempotency_key = create_idempotency_key_field()


class CrewPostSchema(BaseSchema):
    id = fields.String(required=True)
    user_id = fields.String(required=True)
    author = fields.Nested(AuthorSchema, attribute="user", required=True)
    type = fields.Enum(CrewPostType, by_value=True, required=True)
    title = fields.String(required=True)
    description = fields.String(required=True)
    from_date = fields.Date(required=True)
    to_date = fields.Date(required=True)
    port = fields.String(required=True)
    places = fields.Integer(required=True)
    status = fields.Enum(CrewPostStatus, by_value=True, required=True)
    hidden_reason = fields.Enum(
        HiddenReason, by_value=True, attribute="moderation_reason", required=True, allow_none=True
    )
    has_ended = fields.Boolean(required=True)
    created_at = UtcDateTime(required=True)


CrewPostPageSchema = create_page_schema(CrewPostSchema)


class CrewPostCountSchema(BaseSchema):
    count = fields.Integer(required=True)
