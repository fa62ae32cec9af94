"""Numbers and directions as spreadsheets write them."""

import re

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.tables.units import DIRECTION, UNIT_BY_SPELLING
from refolo.wind.compass import CompassPoint, get_point_degrees, normalize_direction

NUMBER_PATTERN = re.compile(
    r"(?P<sign>[+\-−]?)\s?(?P<digits>[\d.,]+(?:['\s]\d[\d.,]*)?(?:e[+-]?\d{1,2})?)"
    r"\s?°?\s?(?P<unit>[a-z/]*)",
    re.IGNORECASE,
)
GROUPED_DIGITS_PATTERN = re.compile(r"([1-9]\d{0,2})([.,'\s])(\d{3})(?:(?!\2)[.,](\d+))?")


def parse_number(text: str, is_large: bool = False) -> tuple[float, str | None]:
    """Return the value and the unit, if any, of "1,5", "1.015,2" or "0.21 m".

    The separator in "1.015" groups thousands if `is_large`, and starts the decimals otherwise.
    """
    message = f"{text!r} is not a number."
    match = NUMBER_PATTERN.fullmatch(text)
    unit_spelling = match["unit"].lower().replace("/", "") if match else ""
    if match is None or (unit_spelling and unit_spelling not in UNIT_BY_SPELLING):
        raise RefusedFileError(message)

    digits = match["digits"]
    if is_large and (grouped_match := GROUPED_DIGITS_PATTERN.fullmatch(digits)):
        thousands, _, hundreds, fraction = grouped_match.groups()
        digits = f"{thousands}{hundreds}.{fraction or 0}"
    try:
        value = float(digits.replace(",", "."))
    except ValueError as error:
        raise RefusedFileError(message) from error
    return -value if match["sign"] in ("-", "−") else value, UNIT_BY_SPELLING.get(unit_spelling)


def parse_direction(text: str) -> int:
    """Read degrees or a compass point. Italian writes O (ovest) for W."""
    point_name = text.upper().replace("O", "W")
    if point_name in CompassPoint.__members__:
        return normalize_direction(get_point_degrees(CompassPoint(point_name)))
    degrees, unit = parse_number(text)
    return normalize_direction(DIRECTION.convert_value(degrees, unit or DIRECTION.stored_unit))
