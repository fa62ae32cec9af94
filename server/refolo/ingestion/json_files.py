"""Parses JSON: records of the data model, and the MeteoAlarm, Venice and SHOM layouts."""

import json
import re
from collections import defaultdict
from typing import Any

from refolo.ingestion.cap.json_alerts import parse_json_alert
from refolo.ingestion.cap.messages import build_messages
from refolo.ingestion.context import ImportContext
from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.json_warnings import parse_warning
from refolo.ingestion.options import DataKind
from refolo.ingestion.records import ParsedFile
from refolo.ingestion.tables.headers import Column, parse_header
from refolo.ingestion.tables.kinds import add_records, check_record_count, detect_kind
from refolo.ingestion.tables.rows import Cell, Row

KIND_BY_LIST_KEY: dict[str, DataKind | None] = {"items": None, **{kind: kind for kind in DataKind}}
# Keys beside the lists that apply to every record in them.
SHARED_KEYS = ("spotId", "portId", "issuedAt")
WARNING_KEYS = {"alert", "validFrom", "validTo"}
FORECAST_COLUMNS = {Column.ISSUED_AT, Column.TEMPERATURE, Column.PRESSURE, Column.WAVE_HEIGHT}
DATE_KEY_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
SHOM_PLACEHOLDER_TIME = "--:--"

JsonObject = dict[str, Any]


def parse_json(content: bytes, context: ImportContext) -> ParsedFile:
    try:
        document = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise RefusedFileError(f"The file is not valid JSON: {error}.") from error

    parsed_file = ParsedFile()
    for key, records in find_record_lists(document).items():
        if not isinstance(records, list):
            raise RefusedFileError(f"{key!r} is not a list.")
        check_record_count(len(records))
        shared_values = get_shared_values(document)
        record_by_location = {}
        for number, record in enumerate(records, start=1):
            location = f"Record {number}" if key == "items" else f"Record {number} of {key}"
            if not isinstance(record, dict):
                raise RefusedFileError(f"{location}: it is not an object.")
            record_by_location[location] = shared_values | record
        kind = KIND_BY_LIST_KEY[key] or context.kind
        add_json_records(parsed_file, record_by_location, kind, context)

    if parsed_file == ParsedFile():
        raise RefusedFileError("The file has no records.")
    return parsed_file


def find_record_lists(document: Any) -> JsonObject:
    if not isinstance(document, dict):
        return {"items": document}
    if document and all(DATE_KEY_PATTERN.fullmatch(key) for key in document):
        return {DataKind.TIDES.value: flatten_shom_days(document)}
    lists = {key: value for key, value in document.items() if key in KIND_BY_LIST_KEY}
    return lists or {"items": [document]}


def get_shared_values(document: Any) -> JsonObject:
    if not isinstance(document, dict):
        return {}
    return {key: document[key] for key in SHARED_KEYS if key in document}


def flatten_shom_days(entries_by_date: JsonObject) -> list[JsonObject]:
    """Convert `{date: [[type, time, height, coefficient]]}` to records."""
    records = []
    for date, entries in entries_by_date.items():
        for entry in entries if isinstance(entries, list) else [entries]:
            if not isinstance(entry, list) or len(entry) < 3:
                raise RefusedFileError(f"{date}: an entry is not [type, time, height].")
            tide_type, time, height = entry[:3]
            if time != SHOM_PLACEHOLDER_TIME:
                records.append({"date": date, "time": time, "type": tide_type, "height": height})
    return records


def add_json_records(
    parsed_file: ParsedFile,
    record_by_location: dict[str, JsonObject],
    stated_kind: DataKind | None,
    context: ImportContext,
) -> None:
    if stated_kind is DataKind.WARNINGS:
        parsed_file.warnings_issued_at = context.now

    rows_by_kind = defaultdict(list)
    for location, record in record_by_location.items():
        if stated_kind is DataKind.WARNINGS or (not stated_kind and WARNING_KEYS & record.keys()):
            with locate_refusal(location):
                add_warning(parsed_file, record, context)
        else:
            row = build_row(location, record, context)
            rows_by_kind[stated_kind or detect_record_kind(row)].append(row)

    for kind, rows in rows_by_kind.items():
        add_records(parsed_file, kind, rows)


def detect_record_kind(row: Row) -> DataKind:
    """In the data model, only a temperature distinguishes a ForecastPoint from a WindReading."""
    kind = detect_kind(row)
    is_reading = kind is DataKind.FORECASTS and not FORECAST_COLUMNS & row.cells.keys()
    return DataKind.READINGS if is_reading else kind


def add_warning(parsed_file: ParsedFile, record: JsonObject, context: ImportContext) -> None:
    parsed_file.warnings_issued_at = context.now
    if "alert" in record:
        parsed_file.cap_messages += build_messages([parse_json_alert(record["alert"])], context)
    else:
        warning_id, warning = parse_warning(record, context)
        parsed_file.warning_by_id[warning_id] = warning


def build_row(location: str, record: JsonObject, context: ImportContext) -> Row:
    cells = {}
    for key, value in record.items():
        if header := parse_header(key):
            cells[header.column] = Cell(header, "" if value is None else str(value).strip())
    if not cells.keys() & {Column.HEIGHT, Column.SPEED}:
        raise RefusedFileError(f"{location}: it has none of heightM, speedKn and validFrom.")
    return Row(location, cells, context)
