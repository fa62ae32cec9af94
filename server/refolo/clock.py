"""The current time. Queries take it as a parameter instead of calling SQL now()."""

from datetime import UTC, date, datetime

from refolo.context import get_config


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_region_date() -> date:
    """Return today's calendar date in the region's time zone."""
    return datetime.now(get_config().region.time_zone).date()
