"""Parses the text of one date and time."""

import re
from datetime import datetime, timedelta

from babel.dates import get_day_names, get_month_names

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.options import DateOrder, parse_utc_offset
from refolo.ingestion.tables.headers import normalize_name

MIN_YEAR, MAX_YEAR = 1970, 2199
NAME_STYLES = [(width, locale) for width in ("wide", "abbreviated") for locale in ("en", "it")]
MONTH_BY_NAME = {
    normalize_name(name): month
    for width, locale in NAME_STYLES
    for month, name in get_month_names(width, locale=locale).items()  # type: ignore[arg-type]
} | {"sept": 9}
WEEKDAY_NAMES = {
    normalize_name(name)
    for width, locale in NAME_STYLES
    for name in get_day_names(width, locale=locale).values()  # type: ignore[arg-type]
}

TIMESTAMP_PATTERN = re.compile(
    r"""
    (?P<date>.{6,40}?)(?:T|,?\s+)
    (?P<hour>\d{1,2})[:.](?P<minute>[0-5]\d)(?:[:.](?P<second>[0-5]\d)(?:[.,]\d+)?)?
    \s*(?:(?P<meridiem>[ap])\.?m\.?)?
    \s*(?P<offset>\S*)
    """,
    re.VERBOSE | re.IGNORECASE,
)
DATE_SEPARATOR_PATTERN = re.compile(r"[\s/.,-]+")


def parse_timestamp(text: str, date_order: DateOrder) -> datetime:
    """Return an aware datetime if `text` has a UTC offset, and a naive one otherwise."""
    if not text:
        raise RefusedFileError("the date and time are missing.")
    match = TIMESTAMP_PATTERN.fullmatch(text)
    if match is None:
        raise RefusedFileError(f"{text!r} is not a date and time such as 2027-01-31 14:20.")

    zone = parse_utc_offset(match["offset"])
    if match["offset"] and zone is None:
        raise RefusedFileError(
            f"{match['offset']!r} in {text!r} is not a UTC offset. Write one such as +01:00."
        )
    try:
        year, month, day = parse_date_fields(match["date"], date_order)
        return datetime(year, month, day, tzinfo=zone) + parse_time_of_day(match)
    except (ValueError, OverflowError) as error:
        raise RefusedFileError(f"{text!r} is not a valid date and time.") from error


def parse_date_fields(text: str, date_order: DateOrder) -> tuple[int, int, int]:
    """Return the year, month and day. `date_order` applies to dates such as 01/02/2027."""
    fields = DATE_SEPARATOR_PATTERN.split(text.lower().strip(" ,."))
    if len(fields) == 4 and normalize_name(fields[0]) in WEEKDAY_NAMES:
        fields = fields[1:]
    first, second, third = fields

    if len(first) == 4 and first.isdigit():
        year_text, month_text, day_text = first, second, third
    elif first in MONTH_BY_NAME or (date_order is DateOrder.MONTH_FIRST and second.isdigit()):
        month_text, day_text, year_text = first, second, third
    else:
        day_text, month_text, year_text = first, second, third

    year = int(year_text) + (2000 if len(year_text) == 2 else 0)
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise ValueError(f"year {year} is outside the range {MIN_YEAR} to {MAX_YEAR}")
    return year, MONTH_BY_NAME.get(month_text) or int(month_text), int(day_text)


def parse_time_of_day(match: re.Match[str]) -> timedelta:
    hour = int(match["hour"])
    if match["meridiem"]:
        if not 1 <= hour <= 12:
            raise ValueError(f"hour {hour} is outside the range 1 to 12")
        hour = hour % 12 + (12 if match["meridiem"].lower() == "p" else 0)

    time_of_day = timedelta(
        hours=hour, minutes=int(match["minute"]), seconds=int(match["second"] or 0)
    )
    if time_of_day > timedelta(days=1):
        raise ValueError(f"time of day {time_of_day} is after 24:00")
    return time_of_day
