"""Formats values for editors. Times are in the region's zone."""

from datetime import date, datetime, timedelta

from babel import dates, numbers

from refolo.accounts.models import User, UserStatus
from refolo.clock import get_current_time
from refolo.context import get_config

LOCALE = "en_GB"
MEGABYTE = 1024 * 1024


def format_time(time: datetime) -> str:
    time_zone = get_config().region.time_zone
    return dates.format_datetime(time, "d MMM y, HH:mm", tzinfo=time_zone, locale=LOCALE)


def format_date(day: date) -> str:
    return dates.format_date(day, "d MMM y", locale=LOCALE)


def format_date_range(first_day: date, last_day: date) -> str:
    if first_day == last_day:
        return format_date(first_day)
    return dates.format_interval(first_day, last_day, "yMMMd", locale=LOCALE)


def format_age(time: datetime) -> str:
    age = get_current_time() - time
    if age < timedelta(minutes=2):
        return "just now"
    return dates.format_timedelta(-age, threshold=1.5, add_direction=True, locale=LOCALE)


def format_duration(second_count: int) -> str:
    minutes, seconds = divmod(second_count, 60)
    return f"{minutes}:{seconds:02d}"


def format_price(price_cents: int) -> str:
    return numbers.format_currency(price_cents / 100, "EUR", locale=LOCALE)


def format_megabytes(byte_count: int) -> str:
    megabyte_count = max(byte_count / MEGABYTE, 0.1)
    return f"{numbers.format_decimal(megabyte_count, '#,##0.#', locale=LOCALE)} MB"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    """`plural` defaults to `singular` with an "s"."""
    return f"{count:,} {singular if count == 1 else plural or singular + 's'}"


def format_member_name(user: User) -> str:
    if user.status == UserStatus.DELETED:
        return "Deleted member"
    return user.display_name or user.email or ""
