"""Quantities, their units and their plausible ranges."""

from dataclasses import dataclass
from typing import Any

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.options import Unit
from refolo.wind.units import KNOTS_PER_METRE_PER_SECOND, KNOTS_PER_MPH

# Spellings are lower case and have no punctuation.
SPELLINGS_BY_UNIT: dict[str, str] = {
    Unit.METRES: "m metres meters metri",
    Unit.CENTIMETRES: "cm centimetres centimeters centimetri",
    Unit.FEET: "ft feet piedi",
    Unit.KNOTS: "kn kt kts knots nodi",
    Unit.METRES_PER_SECOND: "ms mps",
    Unit.CENTIMETRES_PER_SECOND: "cms",
    Unit.KILOMETRES_PER_HOUR: "kmh kph",
    Unit.MILES_PER_HOUR: "mph",
    "°C": "c degc celsius",
    "°F": "f degf fahrenheit",
    "K": "k kelvin",
    "hPa": "hpa mb mbar",
    "Pa": "pa",
    "°": "deg degrees gradi",
    "UTC": "utc gmt",
}
UNIT_BY_SPELLING = {
    spelling: unit
    for unit, spellings in SPELLINGS_BY_UNIT.items()
    for spelling in spellings.split()
}

METRES_PER_UNIT: dict[str, float] = {Unit.METRES: 1, Unit.CENTIMETRES: 0.01, Unit.FEET: 0.3048}
KNOTS_PER_UNIT: dict[str, float] = {
    Unit.KNOTS: 1,
    Unit.METRES_PER_SECOND: KNOTS_PER_METRE_PER_SECOND,
    Unit.CENTIMETRES_PER_SECOND: KNOTS_PER_METRE_PER_SECOND / 100,
    Unit.KILOMETRES_PER_HOUR: 1 / 1.852,
    Unit.MILES_PER_HOUR: KNOTS_PER_MPH,
}
FREEZING_POINT_BY_UNIT = {"°F": 32, "K": 273.15}


@dataclass(frozen=True)
class Quantity:
    stored_unit: str
    factor_by_unit: dict[str, float]
    minimum: float
    maximum: float
    decimal_count: int
    # False when a value without a unit is in `stored_unit`.
    needs_unit: bool = False

    def convert_unit(self, value: Any, unit: str) -> Any:
        """Convert a number or an array to the stored unit."""
        if unit not in self.factor_by_unit:
            unit_names = ", ".join(self.factor_by_unit)
            raise RefusedFileError(f"the unit {unit} is not one of {unit_names}.")
        return (value - FREEZING_POINT_BY_UNIT.get(unit, 0)) * self.factor_by_unit[unit]

    def convert_value(self, value: float, unit: str) -> float:
        """Return `value` rounded in the stored unit. Refuses a value that is not plausible."""
        converted: float = round(self.convert_unit(value, unit), self.decimal_count)
        if not self.minimum <= converted <= self.maximum:
            raise RefusedFileError(self.describe_range_error(value, unit))
        return converted

    def describe_range_error(self, value: float, unit: str) -> str:
        valid_range = f"{self.minimum:g} to {self.maximum:g} {self.stored_unit}"
        return f"{value:g} {unit} is outside the range {valid_range}."


TIDE_HEIGHT = Quantity(Unit.METRES, METRES_PER_UNIT, -10, 20, 3, needs_unit=True)
CURRENT_SPEED = Quantity(Unit.KNOTS, KNOTS_PER_UNIT, -20, 20, 2, needs_unit=True)
WIND_SPEED = Quantity(Unit.KNOTS, KNOTS_PER_UNIT, 0, 200, 1, needs_unit=True)
WAVE_HEIGHT = Quantity(Unit.METRES, METRES_PER_UNIT, 0, 30, 2)
TEMPERATURE = Quantity("°C", {"°C": 1, "°F": 5 / 9, "K": 1}, -70, 60, 1)
PRESSURE = Quantity("hPa", {"hPa": 1, "Pa": 0.01}, 850, 1100, 1)
DIRECTION = Quantity("°", {"°": 1}, 0, 360, 1)
