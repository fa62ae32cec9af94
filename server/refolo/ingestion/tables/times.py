"""Resolves the times of a table to UTC. The date order and repeated hours depend on all rows."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta, tzinfo
from itertools import pairwise

from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.options import DateOrder, parse_utc_offset
from refolo.ingestion.tables.headers import Column
from refolo.ingestion.tables.rows import Row
from refolo.ingestion.tables.timestamps import parse_timestamp

# Read in the wrong order, consecutive days become consecutive months.
MAX_GAP_IN_CORRECT_ORDER = timedelta(days=20)
ITALIAN_DATE_HEADER_PATTERN = re.compile(r"(data|giorno|emissione)\b", re.IGNORECASE)


def resolve_times(rows: Sequence[Row]) -> list[datetime]:
    """Return the UTC time of each row. The rows belong to one spot and are in file order."""
    date_order = rows[0].context.date_order
    times = parse_times(rows, date_order) if date_order else parse_times_in_evident_order(rows)
    if times[0].date() > times[-1].date():
        return localize_times(rows[::-1], times[::-1])[::-1]
    return localize_times(rows, times)


def localize_times(rows: Sequence[Row], times: Sequence[datetime]) -> list[datetime]:
    utc_times = []
    for index, row in enumerate(rows):
        with locate_refusal(row.location):
            time = times[index]
            if time.tzinfo is None:
                time = localize_time(times, index, get_time_zone(row))
            utc_times.append(time.astimezone(UTC))
    return utc_times


def parse_times(rows: Sequence[Row], date_order: DateOrder) -> list[datetime]:
    times = []
    for row in rows:
        with locate_refusal(row.location):
            times.append(parse_timestamp(row.get_timestamp_text(), date_order))
    return times


def find_time(row: Row, date_order: DateOrder) -> datetime | None:
    try:
        return parse_timestamp(row.get_timestamp_text(), date_order)
    except RefusedFileError:
        return None


def parse_times_in_evident_order(rows: Sequence[Row]) -> list[datetime]:
    """Use the one date order in which the dates are valid, or else consecutive, or Italian."""
    for row in rows:
        valid_orders = [order for order in DateOrder if find_time(row, order)]
        if len(valid_orders) == 1:
            return parse_times(rows, valid_orders[0])

    readings = [parse_times(rows, order) for order in DateOrder]
    if readings[0] == readings[1]:
        return readings[0]
    consecutive_readings = [times for times in readings if are_consecutive(times)]
    if len(consecutive_readings) == 1:
        return consecutive_readings[0]
    if has_italian_date_header(rows[0]):
        return parse_times(rows, DateOrder.DAY_FIRST)
    raise RefusedFileError(
        f"{rows[0].location}: {rows[0].get_timestamp_text()!r} and the other dates are valid with "
        f"the day or the month first. Set the date-order option ({', '.join(DateOrder)})."
    )


def has_italian_date_header(row: Row) -> bool:
    return any(ITALIAN_DATE_HEADER_PATTERN.match(cell.header.text) for cell in row.cells.values())


def are_consecutive(times: Sequence[datetime]) -> bool:
    dates = sorted({time.date() for time in times})
    return all(later - earlier <= MAX_GAP_IN_CORRECT_ORDER for earlier, later in pairwise(dates))


def get_time_zone(row: Row) -> tzinfo:
    for column in (Column.TIME, Column.DATE):
        cell = row.cells.get(column)
        if cell and (header_zone := parse_utc_offset(cell.header.unit or "")):
            return header_zone
    if row.context.time_zone is None:
        raise RefusedFileError(
            f"{row.get_timestamp_text()!r} has no UTC offset. Set the zone option, for example "
            "Europe/Rome or UTC+1."
        )
    return row.context.time_zone


def localize_time(times: Sequence[datetime], index: int, zone: tzinfo) -> datetime:
    """Attach `zone` to `times[index]`. In a repeated hour, the row order selects the occurrence."""
    time = times[index]
    first, second = time.replace(tzinfo=zone), time.replace(tzinfo=zone, fold=1)
    repeated_duration = second.astimezone(UTC) - first.astimezone(UTC)
    if not repeated_duration:
        return first
    if repeated_duration < timedelta():
        raise RefusedFileError(
            f"{time} does not exist in {zone}, whose clocks go forward then. If the table uses "
            "standard time all year, set the zone option to a fixed offset such as UTC+1."
        )

    nearby_indexes = [
        other_index
        for other_index, other_time in enumerate(times)
        if other_time.tzinfo is None and abs(other_time - time) < repeated_duration
    ]
    restart_indexes = [
        later for earlier, later in pairwise(nearby_indexes) if times[later] <= times[earlier]
    ]
    if len(restart_indexes) != 1:
        raise RefusedFileError(
            f"{time} occurs twice in {zone}, whose clocks go back then. Append its UTC offset: "
            f"{first:%z} or {second:%z}."
        )
    return first if index < restart_indexes[0] else second
