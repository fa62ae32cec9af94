from marshmallow import fields, validate

from refolo.accounts.schemas import AuthorSchema
from refolo.api.pagination import create_page_schema
from refolo.api.schemas import BaseSchema, Text, UtcDateTime, create_idempotency_key_field
from refolo.conditions.models import ConditionReportStatus, SeaState
from refolo.media.schemas import MediaUrl, ThumbnailUrl, create_photo_url_field
from refolo.wind.compass import CompassPoint


class ConditionReportInputSchema(BaseSchema):
    speed_kn = fields.Integer(required=True, strict=True, validate=validate.Range(0, 80))
    dir = fields.Enum(CompassPoint, by_value=True, required=True)
    sea_state = fields.Enum(SeaState, by_value=True, required=True)
    comment = Text(load_default="", validate=validate.Length(max=280))
    photo_url = create_photo_url_field(load_default=None)
    idempotency_key = create_idempotency_key_field()


class ConditionReportSchema(BaseSchema):
    id = fields.String(required=True)
    spot_id = fields.String(required=True)
    user_id = fields.String(required=True)
    author = fields.Nested(AuthorSchema, attribute="user", required=True)
    speed_kn = fields.Integer(required=True)
    dir = fields.Enum(CompassPoint, by_value=True, required=True)
    sea_state = fields.Enum(SeaState, by_value=True, required=True)
    comment = fields.String(required=True)
    photo_url = MediaUrl(attribute="photo", required=True, allow_none=True)
    thumbnail_url = ThumbnailUrl(attribute="photo", dump_only=True, required=True, allow_none=True)
    status = fields.Enum(ConditionReportStatus, by_value=True, required=True)
    created_at = UtcDateTime(required=True)


class ReportCooldownSchema(BaseSchema):
    remaining_seconds = fields.Integer(required=True)


ConditionReportPageSchema = create_page_schema(ConditionReportSchema)
