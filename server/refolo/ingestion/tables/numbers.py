"""Numbers and directions as spreadsheets write them."""

import re

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.tables.units import DIRECTION, UNIT_BY_SPELLING
from refolo.wind.compass import CompassPoint, get_point_degrees, normalize_direction

NUMBER_PATTERN = re.compile(
    r"""
    (?P<sign>[+\-−]?)\s?
    (?:
        (?P<grouped>[1-9]\d{0,2}(?P<group_separator>[.,'\s])\d{3})
        (?:(?!(?P=group_separator))[.,](?P<fraction>\d+)|(?<=['\s]\d{3}))
      | (?P<plain>(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d{1,2})?)
    )
    \s*°?\s*(?P<unit>[a-z/]*)
    """,
    re.VERBOSE | re.IGNORECASE,
)


def parse_number(text: str) -> tuple[float, str | None]:
    """Return the value and the unit, if any, of "1,5", "1.015,2" or "0.21 m".

    A single comma or point is the decimal separator. No imported quantity has a plausible value
    in both readings of "1.015", so the range check refuses a thousands separator.
    """
    match = NUMBER_PATTERN.fullmatch(text)
    unit_spelling = match["unit"].lower().replace("/", "") if match else ""
    if match is None or (unit_spelling and unit_spelling not in UNIT_BY_SPELLING):
        raise RefusedFileError(f"{text!r} is not a number.")

    if match["plain"]:
        value = float(match["plain"].replace(",", "."))
    else:
        integer_digits = match["grouped"].replace(match["group_separator"], "")
        value = float(f"{integer_digits}.{match['fraction'] or 0}")
    return -value if match["sign"] in ("-", "−") else value, UNIT_BY_SPELLING.get(unit_spelling)


def parse_direction(text: str) -> int:
    """Read degrees or a compass point. Italian writes O (ovest) for W."""
    point_name = text.upper().replace("O", "W")
    if point_name in CompassPoint.__members__:
        return normalize_direction(get_point_degrees(CompassPoint(point_name)))
    degrees, unit = parse_number(text)
    return normalize_direction(DIRECTION.convert_value(degrees, unit or DIRECTION.stored_unit))
