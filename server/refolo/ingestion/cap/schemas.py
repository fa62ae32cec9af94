"""The CAP 1.2 elements that the import uses. XML and JSON alerts share this structure."""

from marshmallow import fields, validate

from refolo.api.schemas import BaseSchema, Text
from refolo.ingestion.limits import MAX_IDENTIFIER_LENGTH
from refolo.ingestion.validation import BoundedDateTime

IDENTIFIER_LENGTH = validate.Length(1, MAX_IDENTIFIER_LENGTH)


class NamedValueSchema(BaseSchema):
    value_name = Text(load_default="")
    value = Text(load_default="")


class AreaSchema(BaseSchema):
    area_desc = Text(load_default="")
    polygon = fields.List(Text(), load_default=list)
    circle = fields.List(Text(), load_default=list)
    geocode = fields.List(fields.Nested(NamedValueSchema), load_default=list)


class InfoSchema(BaseSchema):
    language = Text(load_default=None)
    event = Text(load_default="")
    severity = Text(load_default="Unknown")
    effective = BoundedDateTime(load_default=None)
    onset = BoundedDateTime(load_default=None)
    expires = BoundedDateTime(load_default=None)
    headline = Text(load_default="")
    description = Text(load_default="")
    instruction = Text(load_default="")
    parameter = fields.List(fields.Nested(NamedValueSchema), load_default=list)
    area = fields.List(fields.Nested(AreaSchema), load_default=list)


class AlertSchema(BaseSchema):
    identifier = Text(required=True, validate=IDENTIFIER_LENGTH)
    sender = Text(required=True, validate=IDENTIFIER_LENGTH)
    sent = BoundedDateTime(required=True)
    status = Text(
        required=True, validate=validate.OneOf(["Actual", "Exercise", "System", "Test", "Draft"])
    )
    msg_type = Text(
        required=True, validate=validate.OneOf(["Alert", "Update", "Cancel", "Ack", "Error"])
    )
    scope = Text(load_default="Public")
    references = Text(load_default="")
    info = fields.List(fields.Nested(InfoSchema), load_default=list)


ALERT_SCHEMA = AlertSchema()
