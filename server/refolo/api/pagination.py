"""Keyset pagination for `{items, nextCursor}` responses."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields, validate
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from refolo.api.schemas import BaseSchema, Text
from refolo.context import get_config
from refolo.errors import InvalidInputError
from refolo.extensions import db

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None = None


class PageQuerySchema(BaseSchema):
    cursor = Text(validate=validate.Length(max=500))
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


def create_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the `{items, nextCursor}` schema for `item_schema`. Call it once per item schema."""
    return BaseSchema.from_dict(
        {
            "items": fields.List(fields.Nested(item_schema), required=True),
            "next_cursor": fields.String(required=True, allow_none=True),
        },
        name=item_schema.__name__.removesuffix("Schema") + "PageSchema",
    )


def paginate(
    statement: Select[Item],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    *,
    cursor: str | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
    descending: bool = True,
) -> Page[Item]:
    """Run `statement` for one page. `sort_columns` must be non-null and unique as a tuple."""
    serializer = URLSafeSerializer(get_config().secret_key, salt=",".join(map(str, sort_columns)))
    if cursor:
        sort_key = tuple_(*sort_columns)
        last_key = decode_cursor(serializer, cursor, sort_columns)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)

    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(limit + 1)).all()
    if len(rows) <= limit:
        return Page(rows)

    last_values = [getattr(rows[limit - 1], column.key) for column in sort_columns]
    json_values = [value.isoformat() if isinstance(value, date) else value for value in last_values]
    return Page(rows[:limit], serializer.dumps(json_values))


def decode_cursor(
    serializer: URLSafeSerializer, cursor: str, sort_columns: Sequence[InstrumentedAttribute[Any]]
) -> tuple[Any, ...]:
    try:
        json_values = serializer.loads(cursor)
    except BadData as error:
        raise InvalidInputError("invalid_cursor", "cursor was not issued by this list.") from error

    value_types = [column.type.python_type for column in sort_columns]
    return tuple(
        value_type.fromisoformat(value) if value_type in (date, datetime) else value
        for value_type, value in zip(value_types, json_values, strict=True)
    )
