"""Query helpers shared by the views."""

from typing import TypeVar

from sqlalchemy import ColumnElement, func, select

from refolo.database import Base
from refolo.errors import NotFoundError
from refolo.extensions import db

Model = TypeVar("Model", bound=Base)


def count_rows(model: type[Base], *conditions: ColumnElement[bool]) -> int:
    query = select(func.count()).select_from(model).where(*conditions)
    return db.session.execute(query).scalar_one()


def get_row(model: type[Model], row_id: str, *, for_update: bool = False) -> Model:
    """`for_update` locks the row against other writers until the transaction ends."""
    row = db.session.get(model, row_id, with_for_update={"key_share": True} if for_update else None)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row
