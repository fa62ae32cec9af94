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


def get_row(model: type[Model], row_id: str) -> Model:
    row = db.session.get(model, row_id)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row
