"""Groups rows into one time series per spot."""

from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from datetime import datetime
from typing import NamedTuple

from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.tables.headers import Column
from refolo.ingestion.tables.rows import Row
from refolo.ingestion.tables.times import resolve_times
from refolo.wind.models import Spot

KEY_COLUMNS = (Column.SPOT, Column.DATE, Column.TIME)


class Series(NamedTuple):
    spot_id: str
    # In ascending order of time.
    row_by_time: dict[datetime, Row]


def group_into_series(rows: Sequence[Row], get_spot: Callable[[Row], Spot]) -> Iterator[Series]:
    """Drops a repeated row, and refuses two different rows for the same spot and time."""
    rows_by_spot_id = defaultdict(list)
    for row in rows:
        with locate_refusal(row.location):
            rows_by_spot_id[get_spot(row).id].append(row)

    for spot_id, spot_rows in rows_by_spot_id.items():
        row_by_time: dict[datetime, Row] = {}
        for time, row in zip(resolve_times(spot_rows), spot_rows, strict=True):
            first_row = row_by_time.setdefault(time, row)
            if first_row is not row and get_value_texts(first_row) != get_value_texts(row):
                raise RefusedFileError(
                    f"{row.location}: {row.get_timestamp_text()!r} already has other values in "
                    f"{first_row.location.lower()}."
                )
        yield Series(spot_id, {time: row_by_time[time] for time in sorted(row_by_time)})


def get_value_texts(row: Row) -> list[str | None]:
    return [row.find_text(column) for column in Column if column not in KEY_COLUMNS]
