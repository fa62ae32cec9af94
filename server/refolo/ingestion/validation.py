"""Loads documents with marshmallow and turns its errors into refusals."""

from datetime import datetime
from typing import Any

from marshmallow import Schema, ValidationError

from refolo.api.schemas import UtcDateTime
from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.tables.timestamps import MAX_YEAR, MIN_YEAR


class BoundedDateTime(UtcDateTime):
    def _deserialize(self, *args: Any, **kwargs: Any) -> datetime:
        time = super()._deserialize(*args, **kwargs)
        if not MIN_YEAR <= time.year <= MAX_YEAR:
            raise ValidationError(f"The year is outside the range {MIN_YEAR} to {MAX_YEAR}.")
        return time


def load_document(schema: Schema, document: Any) -> Any:
    try:
        return schema.load(document)
    except ValidationError as error:
        raise RefusedFileError(describe_first_error(error.messages)) from error


def describe_first_error(messages: Any) -> str:
    """Return "info 2: onset: Not a valid datetime." for marshmallow's nested messages."""
    path = ""
    while isinstance(messages, dict):
        key, messages = next(iter(messages.items()))
        path += f" {key + 1}" if isinstance(key, int) else f": {key}"
    return f"{path.removeprefix(': ')}: {messages[0]}".replace("_schema: ", "")
