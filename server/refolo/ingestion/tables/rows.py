"""A CSV row or a JSON object, with its values addressed by column."""

import re
from dataclasses import dataclass
from typing import NamedTuple

from refolo.ingestion.context import ImportContext
from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.tables.headers import Column, Header
from refolo.ingestion.tables.numbers import parse_direction, parse_number
from refolo.ingestion.tables.units import Quantity
from refolo.wind.models import Spot, SpotKind

MISSING_VALUE_TEXTS = {"", "-", "--", "---", "–", "—", "na", "n/a", "nd", "n.d.", "null", "nan"}
HOUR_PATTERN = re.compile(r"\d{1,2}")


class Cell(NamedTuple):
    header: Header
    text: str


@dataclass(frozen=True)
class Row:
    # "Row 12" or "Record 3", for messages.
    location: str
    cells: dict[Column, Cell]
    context: ImportContext

    def find_text(self, column: Column) -> str | None:
        cell = self.cells.get(column)
        return None if cell is None or cell.text.lower() in MISSING_VALUE_TEXTS else cell.text

    def get_timestamp_text(self) -> str:
        date_text, time_text = self.find_text(Column.DATE), self.find_text(Column.TIME)
        if date_text and time_text and HOUR_PATTERN.fullmatch(time_text):
            time_text += ":00"
        return " ".join(filter(None, [date_text, time_text]))

    def find_value(self, column: Column, quantity: Quantity) -> float | None:
        """Return the number in `column`, converted to the stored unit of `quantity`."""
        text = self.find_text(column)
        if text is None:
            return None
        header = self.cells[column].header
        with locate_refusal(f"column {header.text!r}"):
            value, cell_unit = parse_number(text, is_large=quantity.maximum >= 1000)
            unit = self.resolve_unit(cell_unit or header.unit, quantity)
            return quantity.convert_value(value, unit)

    def get_value(self, column: Column, quantity: Quantity) -> float:
        value = self.find_value(column, quantity)
        if value is None:
            raise RefusedFileError(f"the {column} is missing.")
        return value

    def resolve_unit(self, file_unit: str | None, quantity: Quantity) -> str:
        if not quantity.needs_unit:
            return file_unit or quantity.stored_unit

        option_unit = self.context.unit
        if file_unit and option_unit in quantity.factor_by_unit and option_unit != file_unit:
            raise RefusedFileError(f"the file says {file_unit}, the unit option {option_unit}.")
        unit = file_unit or option_unit
        if unit is None:
            unit_names = ", ".join(quantity.factor_by_unit)
            raise RefusedFileError(f"the file states no unit. Set the unit option ({unit_names}).")
        return unit

    def find_direction(self) -> int | None:
        text = self.find_text(Column.DIRECTION)
        if text is None:
            return None
        with locate_refusal(f"column {self.cells[Column.DIRECTION].header.text!r}"):
            return parse_direction(text)

    def get_spot(self) -> Spot:
        default_spot = self.context.default_spot
        text = self.find_text(Column.SPOT)
        if text is None:
            if default_spot is None:
                raise RefusedFileError("the file names no port or spot. Set the port option.")
            return default_spot

        if default_spot is None:
            return self.context.get_spot(text)
        # A provider's own station name is no spot, so the option maps it to one.
        if self.context.find_spot(text) not in (None, default_spot):
            raise RefusedFileError(f"the file says {text!r}, the port option {default_spot.id!r}.")
        return default_spot

    def get_port(self) -> Spot:
        spot = self.get_spot()
        if spot.kind is not SpotKind.PORT:
            raise RefusedFileError(f"{spot.name!r} is a {spot.kind}, not a port.")
        return spot
