"""Interpolates a forecast table's steps to whole hours, which the app reads."""

import cmath
import math
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from itertools import pairwise

from refolo.ingestion.records import ForecastRecord
from refolo.ingestion.tables.units import PRESSURE, TEMPERATURE, WAVE_HEIGHT, WIND_SPEED, Quantity
from refolo.wind.compass import normalize_direction
from refolo.wind.forecasts import HOUR

MAX_STEP = timedelta(hours=6)


def add_missing_hours(records: Sequence[ForecastRecord]) -> list[ForecastRecord]:
    """`records` belong to one spot and are in time order. A gap between two runs stays empty."""
    hourly_records = list(records[:1])
    for start, end in pairwise(records):
        if end.time - start.time <= MAX_STEP and start.issued_at == end.issued_at:
            hours = generate_hours_between(start.time, end.time)
            hourly_records += [interpolate_forecast(start, end, hour) for hour in hours]
        hourly_records.append(end)
    return hourly_records


def generate_hours_between(start_time: datetime, end_time: datetime) -> Iterator[datetime]:
    hour = start_time.replace(minute=0, second=0) + HOUR
    while hour < end_time:
        yield hour
        hour += HOUR


def get_wind_vector(record: ForecastRecord) -> complex:
    return cmath.rect(record.speed_kn, math.radians(record.dir_deg))


def interpolate_forecast(
    start: ForecastRecord, end: ForecastRecord, time: datetime
) -> ForecastRecord:
    fraction = (time - start.time) / (end.time - start.time)

    def interpolate_value(
        start_value: float | None, end_value: float | None, quantity: Quantity
    ) -> float | None:
        if start_value is None or end_value is None:
            return None
        return round(start_value + (end_value - start_value) * fraction, quantity.decimal_count)

    wind = get_wind_vector(start) * (1 - fraction) + get_wind_vector(end) * fraction
    return start._replace(
        time=time,
        speed_kn=round(abs(wind), WIND_SPEED.decimal_count),
        gust_kn=interpolate_value(start.gust_kn, end.gust_kn, WIND_SPEED),
        dir_deg=normalize_direction(math.degrees(cmath.phase(wind))),
        air_temp_c=interpolate_value(start.air_temp_c, end.air_temp_c, TEMPERATURE),
        pressure_hpa=interpolate_value(start.pressure_hpa, end.pressure_hpa, PRESSURE),
        wave_height_m=interpolate_value(start.wave_height_m, end.wave_height_m, WAVE_HEIGHT),
    )
