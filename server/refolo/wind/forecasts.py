"""Reads the hourly forecast points that the ingestion package stores."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import groupby
from typing import Any

from sqlalchemy import ColumnElement, delete, select

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.wind.models import ForecastPoint, Spot

HOUR = timedelta(hours=1)
# The current hour and the 72 that follow it.
FORECAST_HOUR_COUNT = 73
PAST_POINT_RETENTION = timedelta(days=2)


@dataclass(frozen=True)
class SpotForecast:
    issued_at: datetime | None
    items: list[ForecastPoint]


@dataclass(frozen=True)
class ForecastSeries:
    """One value per hour from the region forecast's `start_time`. None is a missing value."""

    spot_id: str
    issued_at: datetime
    speed_kn: list[float | None]
    gust_kn: list[float | None]
    dir_deg: list[int | None]


@dataclass(frozen=True)
class RegionForecast:
    start_time: datetime
    items: list[ForecastSeries]


def get_current_hour() -> datetime:
    return get_current_time().replace(minute=0, second=0, microsecond=0)


def build_window_filter(start_time: datetime) -> ColumnElement[bool]:
    return ForecastPoint.time.between(start_time, start_time + (FORECAST_HOUR_COUNT - 1) * HOUR)


def get_spot_forecast(spot: Spot) -> SpotForecast:
    points = db.session.scalars(
        select(ForecastPoint)
        .where(ForecastPoint.spot_id == spot.id, build_window_filter(get_current_hour()))
        .order_by(ForecastPoint.time)
    ).all()
    return SpotForecast(max((point.issued_at for point in points), default=None), list(points))


def build_series(spot_id: str, points: list[Any], hours: list[datetime]) -> ForecastSeries:
    point_by_time = {point.time: point for point in points}
    hourly_points = [point_by_time.get(hour) for hour in hours]
    return ForecastSeries(
        spot_id=spot_id,
        issued_at=max(point.issued_at for point in points),
        speed_kn=[point.speed_kn if point else None for point in hourly_points],
        gust_kn=[point.gust_kn if point else None for point in hourly_points],
        dir_deg=[point.dir_deg if point else None for point in hourly_points],
    )


def get_region_forecast() -> RegionForecast:
    """Return every spot's forecast as parallel arrays, which keep the response small."""
    start_time = get_current_hour()
    hours = [start_time + index * HOUR for index in range(FORECAST_HOUR_COUNT)]
    points = db.session.execute(
        select(
            ForecastPoint.spot_id,
            ForecastPoint.time,
            ForecastPoint.issued_at,
            ForecastPoint.speed_kn,
            ForecastPoint.gust_kn,
            ForecastPoint.dir_deg,
        )
        .where(build_window_filter(start_time))
        .order_by(ForecastPoint.spot_id)
    )
    series = [
        build_series(spot_id, list(spot_points), hours)
        for spot_id, spot_points in groupby(points, key=lambda point: point.spot_id)
    ]
    return RegionForecast(start_time, series)


def delete_past_forecast_points() -> None:
    cutoff_time = get_current_time() - PAST_POINT_RETENTION
    db.session.execute(delete(ForecastPoint).where(ForecastPoint.time < cutoff_time))
