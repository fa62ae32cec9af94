"""Selects the record builder for a table."""

from collections.abc import Sequence

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.limits import MAX_RECORD_COUNT
from refolo.ingestion.options import DataKind
from refolo.ingestion.records import ParsedFile
from refolo.ingestion.tables.currents import build_currents
from refolo.ingestion.tables.headers import Column
from refolo.ingestion.tables.rows import Row
from refolo.ingestion.tables.tides import build_tides
from refolo.ingestion.tables.wind import build_forecasts, build_readings


def check_record_count(record_count: int) -> None:
    if record_count > MAX_RECORD_COUNT:
        raise RefusedFileError(f"The file has more than {MAX_RECORD_COUNT} records. Split it.")


def detect_kind(row: Row) -> DataKind:
    """Return the kind that the columns of `row` imply."""
    implied_kinds = {cell.header.implied_kind for cell in row.cells.values()}
    if Column.SPEED not in row.cells:
        return DataKind.TIDES
    if DataKind.FORECASTS in implied_kinds:
        return DataKind.FORECASTS
    if DataKind.CURRENTS in implied_kinds or row.context.flood_direction is not None:
        return DataKind.CURRENTS
    raise RefusedFileError(
        f"{row.location}: the speed can be a current or a wind. Set the kind option to currents "
        "or forecasts."
    )


def add_records(parsed_file: ParsedFile, kind: DataKind, rows: Sequence[Row]) -> None:
    match kind:
        case DataKind.TIDES:
            parsed_file.tides += build_tides(rows)
        case DataKind.CURRENTS:
            parsed_file.currents += build_currents(rows)
        case DataKind.FORECASTS:
            parsed_file.forecasts += build_forecasts(rows)
        case DataKind.READINGS:
            parsed_file.readings += build_readings(rows)
        case DataKind.WARNINGS:
            raise RefusedFileError("Warnings are imported from CAP or JSON, not from a table.")
