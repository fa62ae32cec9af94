"""A port's tides, current and weather, and the warnings of the region."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from typing import TypeVar

from sqlalchemy import func, or_, select
from sqlalchemy.orm import selectinload

from refolo.clock import get_current_time, get_region_date
from refolo.context import get_config
from refolo.errors import NotFoundError
from refolo.extensions import db
from refolo.ingestion.models import ImportLog
from refolo.sea.models import CurrentInfo, PortSeriesModel, TideEvent, WeatherWarning
from refolo.sea.thinning import thin_current_points
from refolo.wind.forecasts import SpotForecast, get_spot_forecast
from refolo.wind.models import Spot, SpotKind

# Today and the seven days that the app keeps for offline use.
TABLE_DAY_COUNT = 8
# The curve of the first and the last day needs the neighbouring extreme.
TABLE_MARGIN = timedelta(hours=13)
WEATHER_HOUR_COUNT = 25

Point = TypeVar("Point", bound=PortSeriesModel)


@dataclass(frozen=True)
class PortTable:
    port_id: str
    datum: str | None
    updated_at: datetime | None
    items: Sequence[PortSeriesModel]


@dataclass(frozen=True)
class WarningList:
    updated_at: datetime | None
    items: Sequence[WeatherWarning]


def get_port(port_id: str) -> Spot:
    port = db.session.get(Spot, port_id)
    if port is None or port.kind is not SpotKind.PORT:
        raise NotFoundError("port", port_id)
    return port


def list_table_points(model: type[Point], port: Spot) -> Sequence[Point]:
    start_time = datetime.combine(get_region_date(), time.min, get_config().region.time_zone)
    end_time = start_time + timedelta(days=TABLE_DAY_COUNT)
    is_in_table = model.time.between(start_time - TABLE_MARGIN, end_time + TABLE_MARGIN)
    statement = select(model).where(model.port_id == port.id, is_in_table).order_by(model.time)
    return db.session.scalars(statement).all()


def build_table(port: Spot, points: Sequence[PortSeriesModel]) -> PortTable:
    updated_at = max((point.imported_at for point in points), default=None)
    return PortTable(port.id, port.tide_datum, updated_at, points)


def get_tide_table(port: Spot) -> PortTable:
    return build_table(port, list_table_points(TideEvent, port))


def get_current_table(port: Spot) -> PortTable:
    return build_table(port, thin_current_points(list_table_points(CurrentInfo, port)))


def get_port_weather(port: Spot) -> SpotForecast:
    forecast = get_spot_forecast(port)
    return SpotForecast(forecast.issued_at, forecast.items[:WEATHER_HOUR_COUNT])


def list_warnings() -> WarningList:
    """Return the region's active and upcoming warnings, and when its warnings were last current."""
    is_not_from_cap = WeatherWarning.sender.is_(None)
    warnings = db.session.scalars(
        select(WeatherWarning)
        .where(WeatherWarning.valid_to > get_current_time())
        .where(or_(WeatherWarning.ports.any(), is_not_from_cap))
        .options(selectinload(WeatherWarning.ports))
        .order_by(WeatherWarning.valid_from, WeatherWarning.id)
    ).all()
    last_import_time = select(func.max(ImportLog.warnings_issued_at)).scalar_subquery()
    last_entry_time = select(func.max(WeatherWarning.created_at)).where(is_not_from_cap)
    updated_at = db.session.scalar(
        select(func.greatest(last_import_time, last_entry_time.scalar_subquery()))
    )
    return WarningList(updated_at, warnings)
