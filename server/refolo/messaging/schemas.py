from marshmallow import fields, validate

from refolo.accounts.schemas import AuthorSchema
from refolo.api.pagination import PageQuerySchema, create_page_schema
from refolo.api.schemas import BaseSchema, Text, UtcDateTime, create_idempotency_key_field
from refolo.messaging.models import SubjectType

MAX_TEXT_LENGTH = 1000
ID_LENGTH = validate.Length(min=1, max=100)
SEQUENCE_RANGE = validate.Range(0, 2**31 - 1)


class ThreadInputSchema(BaseSchema):
    subject_type = fields.Enum(SubjectType, by_value=True, required=True)
    subject_id = Text(required=True, validate=ID_LENGTH)


class ReadMarkerInputSchema(BaseSchema):
    sequence = fields.Integer(required=True, strict=True, validate=SEQUENCE_RANGE)


class SocketAuthInputSchema(BaseSchema):
    token = Text(required=True)


class ThreadJoinInputSchema(BaseSchema):
    thread_id = Text(required=True, validate=ID_LENGTH)


class MessageInputSchema(BaseSchema):
    text = Text(required=True, validate=validate.Length(min=1, max=MAX_TEXT_LENGTH))
    idempotency_key = create_idempotency_key_field()


class MessageSendInputSchema(ThreadJoinInputSchema, MessageInputSchema):
    """The payload of `message:send`."""


class MessageQuerySchema(PageQuerySchema):
    after = fields.Integer(validate=SEQUENCE_RANGE)


class MessageSchema(BaseSchema):
    id = fields.String(required=True)
    thread_id = fields.String(required=True)
    sender_id = fields.String(attribute="user_id", required=True)
    sequence = fields.Integer(required=True)
    text = fields.String(required=True)
    sent_at = UtcDateTime(attribute="created_at", required=True)
    idempotency_key = fields.String(required=True, allow_none=True)


class MessagePageSchema(BaseSchema):
    items = fields.List(fields.Nested(MessageSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    last_sequence = fields.Integer(required=True)


class ThreadSubjectSchema(BaseSchema):
    title = fields.String(required=True)
    is_available = fields.Boolean(required=True)
    is_sold = fields.Boolean(required=True)
    thumbnail_url = fields.String(required=True, allow_none=True)
    price_cents = fields.Integer(required=True, allow_none=True)
    from_date = fields.Date(required=True, allow_none=True)
    to_date = fields.Date(required=True, allow_none=True)


class ThreadSchema(BaseSchema):
    id = fields.String(attribute="thread.id", required=True)
    subject_type = fields.Enum(
        SubjectType, by_value=True, attribute="thread.subject_type", required=True
    )
    subject_id = fields.String(attribute="thread.subject_id", required=True)
    member_ids = fields.List(fields.String(), attribute="thread.member_ids", required=True)
    last_sequence = fields.Integer(attribute="thread.last_sequence", required=True)
    peer = fields.Nested(AuthorSchema, required=True)
    subject = fields.Nested(ThreadSubjectSchema, required=True, allow_none=True)
    last_message = fields.Nested(MessageSchema, required=True, allow_none=True)
    last_read_sequence = fields.Integer(required=True)
    unread_count = fields.Integer(required=True)
    can_send = fields.Boolean(required=True)


ThreadPageSchema = create_page_schema(ThreadSchema)


class UnreadCountSchema(BaseSchema):
    count = fields.Integer(required=True)
