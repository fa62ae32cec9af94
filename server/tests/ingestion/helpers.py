from datetime import UTC, datetime

from sqlalchemy import select

from refolo.extensions import db
from refolo.ingestion.context import ImportContext
from refolo.ingestion.options import ImportOptions
from refolo.wind.models import Spot, SpotKind

NOW = datetime(2027, 1, 10, 12, tzinfo=UTC)


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def build_port(**attributes):
    defaults = {"id": "harbour", "name": "Old Harbour", "lat": 38.25, "lon": 15.5}
    return Spot(kind=SpotKind.PORT, warning_area_codes=["IT018"], **(defaults | attributes))


def build_context(spots=None, **option_values):
    """A context with spots that are not in the database, for calling a parser directly."""
    return ImportContext(ImportOptions(**option_values), spots or [build_port()], NOW)


def list_values(column):
    """Return the stored values of `column` in the order of its table's primary key."""
    return db.session.scalars(select(column).order_by(*column.table.primary_key)).all()
