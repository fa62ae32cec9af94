"""Parses a Warning record of the data model."""

import hashlib
from typing import Any

from marshmallow import fields, validate

from refolo.api.schemas import BaseSchema, Text
from refolo.ingestion.cap.areas import has_area_code
from refolo.ingestion.context import ImportContext
from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.limits import MAX_IDENTIFIER_LENGTH
from refolo.ingestion.records import WarningRecord
from refolo.ingestion.validation import BoundedDateTime, load_document
from refolo.sea.models import WarningLevel


class WarningRecordSchema(BaseSchema):
    id = fields.Raw(load_default=None)
    area = Text(required=True, validate=validate.Length(min=1))
    level = fields.Enum(WarningLevel, by_value=True, required=True)
    text = Text(required=True, validate=validate.Length(min=1))
    text_it = Text(load_default=None)
    headline = Text(load_default=None)
    headline_it = Text(load_default=None)
    valid_from = BoundedDateTime(required=True)
    valid_to = BoundedDateTime(required=True)
    port_ids = fields.List(Text(), load_default=None)


WARNING_RECORD_SCHEMA = WarningRecordSchema()


def parse_warning(record: dict[str, Any], context: ImportContext) -> tuple[str, WarningRecord]:
    """Return the id and the warning. A record with a known id replaces that warning."""
    values = load_document(WARNING_RECORD_SCHEMA, record)
    if values["valid_to"] <= values["valid_from"]:
        raise RefusedFileError("validTo is not after validFrom.")

    warning = WarningRecord(
        area=values["area"],
        level=values["level"],
        headline_en=values["headline"],
        headline_it=values["headline_it"],
        text_en=values["text"],
        text_it=values["text_it"],
        valid_from=values["valid_from"],
        valid_to=values["valid_to"],
        port_ids=find_port_ids(values, context),
    )
    return get_warning_id(values), warning


def get_warning_id(values: dict[str, Any]) -> str:
    if values["id"] is None:
        identity = f"{values['area']}\n{values['valid_from'].timestamp()}\n{values['text']}"
        return hashlib.sha256(identity.encode()).hexdigest()[:32]
    warning_id = str(values["id"])
    if not warning_id.isprintable() or not 0 < len(warning_id) <= MAX_IDENTIFIER_LENGTH:
        raise RefusedFileError(f"id is not 1 to {MAX_IDENTIFIER_LENGTH} printable characters.")
    return warning_id


def find_port_ids(values: dict[str, Any], context: ImportContext) -> list[str]:
    """Use `portIds`, or else the ports whose name or area code is `area`. None means all."""
    if values["port_ids"] is not None:
        return sorted({context.get_spot(port_id).id for port_id in values["port_ids"]})
    named_spot = context.find_spot(values["area"])
    return [
        port.id
        for port in context.ports
        if port is named_spot or has_area_code(port, [values["area"]])
    ]
