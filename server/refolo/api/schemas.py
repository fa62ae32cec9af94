"""The base schema and the field types shared by all features."""

import re
from datetime import UTC, datetime
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

# PostgreSQL text columns accept neither NUL nor unpaired surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class BaseSchema(Schema):
    """Maps snake_case attributes to camelCase JSON keys."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)


class Text(fields.String):
    """The type of every input string: trimmed, and storable in PostgreSQL."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            message = "Contains a NUL character or an unpaired surrogate."
            raise ValidationError(message)
        return text.strip()


class UtcDateTime(fields.AwareDateTime):
    """ISO 8601. Input needs an offset; output is UTC with a Z suffix."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else value.astimezone(UTC).isoformat().replace("+00:00", "Z")


def create_idempotency_key_field() -> Text:
    return Text(load_default=None, validate=validate.Length(min=1, max=64))


class ErrorSchema(BaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)
