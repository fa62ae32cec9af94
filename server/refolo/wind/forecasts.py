"""Reads the hourly forecast points that the ingestion package stores."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, delete, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.wind.models import ForecastPoint, Spot

HOUR = timedelta(hours=1)
# The current hour and the 72 that follow it.
FORECAST_HOUR_COUNT = 73
FORECAST_DURATION = (FORECAST_HOUR_COUNT - 1) * HOUR
PAST_POINT_RETENTION = timedelta(days=2)


@dataclass(frozen=True)
class SpotForecast:
    issued_at: datetime | None
    items: list[ForecastPoint]


@dataclass(frozen=True)
class RegionForecast:
    start_time: datetime
    # One row per spot. Its arrays have one value per hour from `start_time`, or None.
    items: Sequence[Any]


def get_current_hour() -> datetime:
    return get_current_time().replace(minute=0, second=0, microsecond=0)


def get_spot_forecast(spot: Spot) -> SpotForecast:
    start_time = get_current_hour()
    points = db.session.scalars(
        select(ForecastPoint)
        .where(ForecastPoint.spot_id == spot.id)
        .where(ForecastPoint.time.between(start_time, start_time + FORECAST_DURATION))
        .order_by(ForecastPoint.time)
    ).all()
    return SpotForecast(max((point.issued_at for point in points), default=None), list(points))


def get_region_forecast() -> RegionForecast:
    """Return every spot's forecast as parallel arrays, which keep the response small."""
    start_time = get_current_hour()
    hours = func.generate_series(start_time, start_time + FORECAST_DURATION, HOUR)
    slots = select(Spot.id.label("spot_id"), hours.label("time")).subquery()

    def aggregate_hours(value: SQLColumnExpression[Any]) -> ColumnElement[Any]:
        return func.array_agg(aggregate_order_by(value, slots.c.time))

    statement = (
        select(
            slots.c.spot_id,
            func.max(ForecastPoint.issued_at).label("issued_at"),
            aggregate_hours(round_knots(ForecastPoint.speed_kn)).label("speed_kn"),
            aggregate_hours(round_knots(ForecastPoint.gust_kn)).label("gust_kn"),
            aggregate_hours(ForecastPoint.dir_deg).label("dir_deg"),
        )
        .outerjoin_from(
            slots,
            ForecastPoint,
            and_(ForecastPoint.spot_id == slots.c.spot_id, ForecastPoint.time == slots.c.time),
        )
        .group_by(slots.c.spot_id)
        .having(func.count(ForecastPoint.time) > 0)
        .order_by(slots.c.spot_id)
    )
    return RegionForecast(start_time, db.session.execute(statement).all())


def round_knots(speed_kn: SQLColumnExpression[Any]) -> ColumnElement[float]:
    """PostgreSQL rounds a double to whole numbers only."""
    return func.round(speed_kn * 10, type_=Double) / 10


def delete_past_forecast_points() -> None:
    cutoff_time = get_current_time() - PAST_POINT_RETENTION
    db.session.execute(delete(ForecastPoint).where(ForecastPoint.time < cutoff_time))
