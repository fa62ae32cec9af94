from marshmallow import fields, validate

from refolo.accounts.schemas import AuthorSchema
from refolo.api.pagination import create_page_schema
from refolo.api.schemas import BaseSchema, Text, UtcDateTime
from refolo.moderation.models import ReportReason, ReportStatus, ReportTargetType


class ReportInputSchema(BaseSchema):
    target_type = fields.Enum(ReportTargetType, by_value=True, required=True)
    target_id = Text(required=True, validate=validate.Length(1, 64))
    reason = fields.Enum(ReportReason, by_value=True, required=True)
    note = Text(allow_none=True, validate=validate.Length(max=500))


class ReportSchema(BaseSchema):
    id = fields.String(required=True)
    reporter_id = fields.String(required=True)
    target_type = fields.Enum(ReportTargetType, by_value=True, required=True)
    target_id = fields.String(required=True)
    reason = fields.Enum(ReportReason, by_value=True, required=True)
    note = fields.String(required=True, allow_none=True)
    status = fields.Enum(ReportStatus, by_value=True, required=True)
    created_at = UtcDateTime(required=True)


class BlockInputSchema(BaseSchema):
    blocked_id = Text(required=True, validate=validate.Length(1, 64))


class BlockSchema(BaseSchema):
    blocker_id = fields.String(required=True)
    blocked_id = fields.String(required=True)
    blocked_user = fields.Nested(AuthorSchema, required=True)
    created_at = UtcDateTime(required=True)


BlockPageSchema = create_page_schema(BlockSchema)
