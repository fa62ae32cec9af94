"""What the operator states about a file where the file does not."""

import re
from dataclasses import dataclass
from datetime import timedelta, timezone, tzinfo
from enum import StrEnum
from typing import TypeVar
from zoneinfo import ZoneInfo, available_timezones

from refolo.ingestion.errors import RefusedFileError

UTC_OFFSET_PATTERN = re.compile(r"(?:UTC|GMT)?([+-])(1[0-4]|0?\d)(?::?([0-5]\d))?", re.IGNORECASE)

Choice = TypeVar("Choice", bound=StrEnum)


class DataKind(StrEnum):
    TIDES = "tides"
    CURRENTS = "currents"
    FORECASTS = "forecasts"
    READINGS = "readings"
    WARNINGS = "warnings"


class Unit(StrEnum):
    """The unit of a tide height or of a speed."""

    METRES = "m"
    CENTIMETRES = "cm"
    FEET = "ft"
    KNOTS = "kn"
    METRES_PER_SECOND = "m/s"
    CENTIMETRES_PER_SECOND = "cm/s"
    KILOMETRES_PER_HOUR = "km/h"
    MILES_PER_HOUR = "mph"


class DateOrder(StrEnum):
    DAY_FIRST = "day-first"
    MONTH_FIRST = "month-first"


@dataclass(frozen=True)
class ImportOptions:
    """Values as the operator typed them. An invalid value refuses the file."""

    # The id or name of the port (of any spot, for a forecast) of rows that name none.
    port_id: str | None = None
    # An IANA name or a fixed offset such as "UTC-8", for times without an offset.
    time_zone: str | None = None
    # A Unit value.
    unit: str | None = None
    # A DataKind value, for a file whose columns fit several kinds.
    kind: str | None = None
    # The direction in degrees that a positive or flood current flows to.
    flood_direction: float | None = None
    # A DateOrder value, for dates that are valid in both orders.
    date_order: str | None = None


def parse_choice(choices: type[Choice], option_name: str, value: str | None) -> Choice | None:
    if not value:
        return None
    try:
        return choices(value.strip().lower())
    except ValueError as error:
        message = f"The {option_name} option {value!r} is not one of {', '.join(choices)}."
        raise RefusedFileError(message) from error


def parse_utc_offset(text: str) -> tzinfo | None:
    """Read "Z", "UTC", "+01:00" or "UTC-8". Return None for any other text."""
    if text.upper() in ("Z", "UTC", "GMT"):
        return timezone(timedelta())
    match = UTC_OFFSET_PATTERN.fullmatch(text)
    if match is None:
        return None
    sign, hours, minutes = match.groups()
    offset = timedelta(hours=int(hours), minutes=int(minutes or 0))
    return timezone(-offset if sign == "-" else offset)


def parse_time_zone(name: str | None) -> tzinfo | None:
    if not name:
        return None
    if fixed_zone := parse_utc_offset(name.strip()):
        return fixed_zone
    if name.strip() not in available_timezones():
        raise RefusedFileError(
            f"The zone option {name!r} is neither an IANA name (Europe/Rome) nor an offset (UTC+1)."
        )
    return ZoneInfo(name.strip())
