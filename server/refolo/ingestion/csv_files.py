"""Parses a tide, current or forecast table as a spreadsheet saves it."""

import csv
import io
import re
from collections.abc import Iterator, Sequence
from itertools import chain, islice, repeat

from refolo.ingestion.context import ImportContext
from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.records import ParsedFile
from refolo.ingestion.tables.headers import Column, Header, find_unit, parse_header
from refolo.ingestion.tables.kinds import add_records, check_record_count, detect_kind
from refolo.ingestion.tables.rows import Cell, Row

DELIMITERS = ",;\t|"
MAX_TITLE_ROW_COUNT = 100
MERGEABLE_COLUMNS = {Column.SPOT, Column.DATE}
DAY_HEADER_NAMES = {"day", "giorno"}
# A note has words in its first cell only, and is not a row that starts with a date or a time.
NOTE_PATTERN = re.compile(r"(?!.*\d:\d\d\s*$)\D.*", re.DOTALL)

NumberedLine = tuple[int, list[str]]


def parse_csv(content: bytes, context: ImportContext) -> ParsedFile:
    # Values are ASCII, so an undecodable letter in a title or a header is harmless.
    text = content.decode("utf-8-sig", errors="replace")
    if "\x00" in text:
        raise RefusedFileError(
            "The file is not GRIB, CAP, JSON or UTF-8 text. Save a table as 'CSV UTF-8'."
        )

    header_texts, lines = find_table(text)
    rows = list(build_rows(header_texts, lines, context))
    if not rows:
        raise RefusedFileError("The table has a header but no rows.")
    column_count = len(list(filter(None, header_texts)))
    parsed_file = ParsedFile(ignored_column_count=column_count - len(rows[0].cells))
    add_records(parsed_file, context.kind or detect_kind(rows[0]), rows)
    return parsed_file


def read_lines(text: str, delimiter: str) -> Iterator[NumberedLine]:
    """Yield the row number and the trimmed cells of each row that is not empty."""
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        for row_number, cells in enumerate(reader, start=1):
            texts = [cell.strip() for cell in cells]
            if any(texts):
                yield row_number, texts
    except csv.Error as error:
        raise RefusedFileError(f"Row {reader.line_num}: invalid CSV ({error}).") from error


def find_table(text: str) -> tuple[list[str], Iterator[NumberedLine]]:
    """Return the header row and the rows below it, with the delimiter that splits the header."""
    for delimiter in DELIMITERS:
        lines = read_lines(text, delimiter)
        for row_number, texts in islice(lines, MAX_TITLE_ROW_COUNT):
            headers = list(filter(None, parse_header_row(texts)))
            columns = {header.column for header in headers}
            if columns & {Column.DATE, Column.TIME} and columns & {Column.HEIGHT, Column.SPEED}:
                check_unique_columns(row_number, headers)
                return texts, lines
    raise RefusedFileError(
        "No header row names a date or time column and a height or speed column, such as "
        "'Date,Time,Type,Height (m)'."
    )


def parse_header_row(texts: Sequence[str]) -> list[Header | None]:
    """A "Day" column holds the date, unless another column does: then it holds the weekday."""
    headers = [parse_header(text) for text in texts]
    if any(header and header.column is Column.DATE for header in headers):
        return headers
    return [
        Header(text, Column.DATE, None, None) if text.lower() in DAY_HEADER_NAMES else header
        for text, header in zip(texts, headers, strict=True)
    ]


def check_unique_columns(row_number: int, headers: Sequence[Header]) -> None:
    header_by_column: dict[Column, Header] = {}
    for header in headers:
        if header.column in header_by_column:
            raise RefusedFileError(
                f"Row {row_number}: {header_by_column[header.column].text!r} and {header.text!r} "
                f"both name the {header.column}. Keep one column, with one row for each time."
            )
        header_by_column[header.column] = header


def build_rows(
    header_texts: list[str], lines: Iterator[NumberedLine], context: ImportContext
) -> Iterator[Row]:
    headers = parse_header_row(header_texts)
    previous_cells: dict[Column, Cell] = {}
    for row_count, (row_number, texts) in enumerate(lines, start=1):
        check_record_count(row_count)
        if texts == header_texts or is_note(texts):
            continue
        if row_count == 1 and is_unit_row(texts):
            headers = add_units(headers, texts)
            continue
        if any(texts[len(headers) :]):
            raise RefusedFileError(
                f"Row {row_number}: it has {len(texts)} cells and the header {len(headers)}. "
                "A number with a decimal comma needs quotes, or semicolons between the cells."
            )

        cells = {
            header.column: Cell(header, text)
            for header, text in zip(headers, chain(texts, repeat("")), strict=False)
            if header
        }
        # A merged cell has its value in its first row only.
        for column in MERGEABLE_COLUMNS & previous_cells.keys():
            if Column.TIME in cells and not cells[column].text:
                cells[column] = previous_cells[column]
        previous_cells = cells
        yield Row(f"Row {row_number}", cells, context)


def is_unit_row(texts: Sequence[str]) -> bool:
    has_units = any(find_unit(text) or text == "-" for text in texts)
    return has_units and not any(map(str.isdigit, "".join(texts)))


def add_units(headers: Sequence[Header | None], unit_texts: Sequence[str]) -> list[Header | None]:
    return [
        header and header._replace(unit=header.unit or find_unit(unit_text))
        for header, unit_text in zip(headers, chain(unit_texts, repeat("")), strict=False)
    ]


def is_note(texts: Sequence[str]) -> bool:
    is_single_cell = not any(texts[1:])
    return texts[0].startswith("#") or (is_single_cell and bool(NOTE_PATTERN.fullmatch(texts[0])))
