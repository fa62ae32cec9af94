"""Builds forecast points and station readings from rows."""

from collections.abc import Sequence
from datetime import datetime

from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.records import ForecastRecord, ReadingRecord
from refolo.ingestion.tables.headers import Column
from refolo.ingestion.tables.hours import add_missing_hours
from refolo.ingestion.tables.rows import Row
from refolo.ingestion.tables.series import group_into_series
from refolo.ingestion.tables.times import resolve_times
from refolo.ingestion.tables.units import PRESSURE, TEMPERATURE, WAVE_HEIGHT, WIND_SPEED
from refolo.wind.readings import MAX_CLOCK_SKEW


def build_forecasts(rows: Sequence[Row]) -> list[ForecastRecord]:
    row_by_issue_text = {row.find_text(Column.ISSUED_AT): row for row in rows}
    issue_time_by_text = {text: parse_issue_time(row) for text, row in row_by_issue_text.items()}
    records = []
    for series in group_into_series(rows, Row.get_spot):
        spot_records = []
        for time, row in series.row_by_time.items():
            with locate_refusal(row.location):
                speed_kn = row.get_value(Column.SPEED, WIND_SPEED)
                direction = row.find_direction()
                if direction is None and speed_kn > 0:
                    raise RefusedFileError("the direction is missing.")
                record = ForecastRecord(
                    spot_id=series.spot_id,
                    time=time,
                    issued_at=issue_time_by_text[row.find_text(Column.ISSUED_AT)],
                    speed_kn=speed_kn,
                    gust_kn=row.find_value(Column.GUST, WIND_SPEED),
                    dir_deg=direction or 0,
                    air_temp_c=row.find_value(Column.TEMPERATURE, TEMPERATURE),
                    pressure_hpa=row.find_value(Column.PRESSURE, PRESSURE),
                    wave_height_m=row.find_value(Column.WAVE_HEIGHT, WAVE_HEIGHT),
                )
            spot_records.append(record)
        records += add_missing_hours(spot_records)
    return records


def parse_issue_time(row: Row) -> datetime | None:
    if row.find_text(Column.ISSUED_AT) is None:
        return None
    issue_row = Row(row.location, {Column.TIME: row.cells[Column.ISSUED_AT]}, row.context)
    return resolve_times([issue_row])[0]


def build_readings(rows: Sequence[Row]) -> list[ReadingRecord]:
    records = []
    for series in group_into_series(rows, Row.get_spot):
        for time, row in series.row_by_time.items():
            with locate_refusal(row.location):
                if time > row.context.now + MAX_CLOCK_SKEW:
                    raise RefusedFileError(
                        f"the reading's time {row.get_timestamp_text()!r} is in the future. "
                        "For a forecast, set the kind option to forecasts."
                    )
                speed_kn = row.get_value(Column.SPEED, WIND_SPEED)
                gust_kn = row.find_value(Column.GUST, WIND_SPEED)
                direction = row.find_direction()
            records.append(ReadingRecord(series.spot_id, time, speed_kn, gust_kn, direction))
    return records
