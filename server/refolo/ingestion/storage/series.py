"""Stores time series. A file replaces the stored rows in the periods that it covers."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from psycopg.sql import SQL, Identifier
from sqlalchemy import and_, delete, func, or_, select

from refolo.extensions import db
from refolo.ingestion.records import CurrentRecord, ForecastRecord, ReadingRecord, TideRecord
from refolo.sea.models import CurrentInfo, PortSeriesModel, TideEvent
from refolo.wind.models import ForecastPoint
from refolo.wind.readings import Sample, store_readings

# A longer gap between two rows of a file is a period that the file does not cover.
MAX_GAP_WITHIN_PERIOD = timedelta(hours=26)
# A corrected table can move its first or last extreme by some minutes.
TIDE_PERIOD_MARGIN = timedelta(minutes=45)


class Period(NamedTuple):
    spot_id: str
    start: datetime
    end: datetime


def find_covered_periods(records: Iterable[Sequence[Any]]) -> list[Period]:
    """Each record starts with a spot id and a time."""
    periods: list[Period] = []
    for spot_id, time in sorted((record[0], record[1]) for record in records):
        last = periods[-1] if periods else None
        if last and last.spot_id == spot_id and time - last.end <= MAX_GAP_WITHIN_PERIOD:
            periods[-1] = Period(spot_id, last.start, time)
        else:
            periods.append(Period(spot_id, time, time))
    return periods


def copy_rows(table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[Any]]) -> None:
    """Insert with COPY, which is several times faster than INSERT for thousands of rows."""
    statement = SQL("COPY {} ({}) FROM STDIN").format(
        Identifier(table_name), SQL(", ").join(map(Identifier, column_names))
    )
    connection: Any = db.session.connection().connection
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)


def replace_port_series(
    model: type[PortSeriesModel],
    records: Sequence[TideRecord] | Sequence[CurrentRecord],
    margin: timedelta,
    imported_at: datetime,
) -> int:
    unique_records = {(record.port_id, record.time): record for record in records}.values()
    for port_id, start, end in find_covered_periods(unique_records):
        is_in_period = model.time.between(start - margin, end + margin)
        db.session.execute(delete(model).where(model.port_id == port_id, is_in_period))
    rows = ((*record, imported_at) for record in unique_records)
    copy_rows(model.__tablename__, [*records[0]._fields, "imported_at"], rows)
    return len(unique_records)


def store_tides(records: Sequence[TideRecord], imported_at: datetime) -> int:
    return replace_port_series(TideEvent, records, TIDE_PERIOD_MARGIN, imported_at)


def store_currents(records: Sequence[CurrentRecord], imported_at: datetime) -> int:
    return replace_port_series(CurrentInfo, records, timedelta(), imported_at)


def store_reading_records(records: Sequence[ReadingRecord]) -> int:
    samples_by_spot_id = defaultdict(list)
    for spot_id, time, speed_kn, gust_kn, dir_deg in records:
        samples_by_spot_id[spot_id].append(Sample(time, speed_kn, gust_kn, dir_deg))
    return sum(store_readings(spot_id, samples) for spot_id, samples in samples_by_spot_id.items())


def store_forecasts(records: Sequence[ForecastRecord], default_issued_at: datetime) -> int:
    """Return the number of points written. Points that a newer run covers are left out."""
    runs: dict[datetime, dict[tuple[str, datetime], ForecastRecord]] = defaultdict(dict)
    for record in records:
        issued_at = record.issued_at or default_issued_at
        runs[issued_at][record.spot_id, record.time] = record._replace(issued_at=issued_at)
    return sum(store_forecast_run(issued_at, runs[issued_at].values()) for issued_at in runs)


def store_forecast_run(issued_at: datetime, records: Iterable[ForecastRecord]) -> int:
    newer_periods_by_spot_id = defaultdict(list)
    for period in find_periods_of_newer_runs(issued_at):
        newer_periods_by_spot_id[period.spot_id].append(period)
    new_records = [
        record
        for record in records
        if not any(
            period.start <= record.time <= period.end
            for period in newer_periods_by_spot_id[record.spot_id]
        )
    ]
    if not new_records:
        return 0

    spot_ids_by_interval = defaultdict(list)
    for spot_id, start, end in find_covered_periods(new_records):
        spot_ids_by_interval[start, end].append(spot_id)
    period_conditions = [
        and_(ForecastPoint.spot_id.in_(spot_ids), ForecastPoint.time.between(start, end))
        for (start, end), spot_ids in spot_ids_by_interval.items()
    ]
    db.session.execute(
        delete(ForecastPoint).where(ForecastPoint.issued_at <= issued_at, or_(*period_conditions)),
        execution_options={"synchronize_session": False},
    )
    copy_rows(ForecastPoint.__tablename__, ForecastRecord._fields, new_records)
    return len(new_records)


def find_periods_of_newer_runs(issued_at: datetime) -> list[Period]:
    statement = (
        select(ForecastPoint.spot_id, func.min(ForecastPoint.time), func.max(ForecastPoint.time))
        .where(ForecastPoint.issued_at > issued_at)
        .group_by(ForecastPoint.spot_id, ForecastPoint.issued_at)
    )
    return [Period(*row) for row in db.session.execute(statement)]
