"""Builds high and low waters from rows."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import pairwise
from statistics import median_low

from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.records import TideRecord
from refolo.ingestion.tables.headers import Column, normalize_name
from refolo.ingestion.tables.rows import Row
from refolo.ingestion.tables.series import Series, group_into_series
from refolo.ingestion.tables.units import TIDE_HEIGHT
from refolo.sea.models import TideType

TIDE_TYPE_BY_NAME = {
    **dict.fromkeys(["h", "hw", "high", "hightide", "highwater", "tidehigh"], TideType.HIGH),
    **dict.fromkeys(["a", "am", "alta", "altamarea", "max"], TideType.HIGH),
    **dict.fromkeys(["l", "lw", "low", "lowtide", "lowwater", "tidelow"], TideType.LOW),
    **dict.fromkeys(["b", "bm", "bassa", "bassamarea", "min"], TideType.LOW),
}
MAX_OBSERVATION_INTERVAL = timedelta(hours=1)


def build_tides(rows: Sequence[Row]) -> list[TideRecord]:
    records = []
    for series in group_into_series(rows, Row.get_port):
        heights = []
        for row in series.row_by_time.values():
            with locate_refusal(row.location):
                heights.append(row.get_value(Column.HEIGHT, TIDE_HEIGHT))

        has_types = any(row.find_text(Column.EVENT) for row in series.row_by_time.values())
        types = parse_tide_types(series) if has_types else infer_tide_types(series, heights)
        for time, tide_type, height_m in zip(series.row_by_time, types, heights, strict=True):
            records.append(TideRecord(series.spot_id, time, tide_type, height_m))
    return records


def parse_tide_types(series: Series) -> list[TideType]:
    types = []
    for row in series.row_by_time.values():
        text = row.find_text(Column.EVENT) or ""
        tide_type = TIDE_TYPE_BY_NAME.get(normalize_name(text))
        if tide_type is None:
            raise RefusedFileError(f"{row.location}: the type {text!r} is neither high nor low.")
        types.append(tide_type)
    return types


def infer_tide_types(series: Series, heights: Sequence[float]) -> list[TideType]:
    """Derive the types from alternating heights. Rounding can make two neighbours equal."""
    rows = list(series.row_by_time.values())
    intervals = [later - earlier for earlier, later in pairwise(series.row_by_time)]
    if intervals and median_low(intervals) <= MAX_OBSERVATION_INTERVAL:
        raise RefusedFileError(
            f"{rows[0].location}: the rows are {median_low(intervals)} apart, so they are water "
            "levels. Deliver a table of predicted high and low waters."
        )

    # The parity of the indexes of the high waters, which each rise or fall implies.
    high_parity = None
    for index, (previous_height, height) in enumerate(pairwise(heights), start=1):
        if height == previous_height:
            continue
        implied_parity = (index if height > previous_height else index - 1) % 2
        if high_parity not in (None, implied_parity):
            raise RefusedFileError(
                f"{rows[index].location}: the heights stop alternating between high and low. "
                "Add the missing row, or a type column."
            )
        high_parity = implied_parity

    if high_parity is None:
        raise RefusedFileError(f"{rows[0].location}: the type (high or low) is missing.")
    return [
        TideType.HIGH if index % 2 == high_parity else TideType.LOW for index in range(len(rows))
    ]
