"""The region's UTC offsets as a table, so that the app needs no time zone database."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo

PAST_YEAR_COUNT = 2
FUTURE_YEAR_COUNT = 3
DAY = timedelta(days=1)
# Every transition in the IANA database for these years falls on a quarter of an hour.
TRANSITION_RESOLUTION = timedelta(minutes=15)


@dataclass(frozen=True)
class UtcOffset:
    valid_from: datetime
    minutes: int


def get_offset_minutes(time_zone: ZoneInfo, time: datetime) -> int:
    return (time.astimezone(time_zone).replace(tzinfo=UTC) - time) // timedelta(minutes=1)


@cache
def list_utc_offsets(time_zone: ZoneInfo, current_year: int) -> list[UtcOffset]:
    time = datetime(current_year - PAST_YEAR_COUNT, 1, 1, tzinfo=UTC)
    offsets = [UtcOffset(time, get_offset_minutes(time_zone, time))]
    while time.year <= current_year + FUTURE_YEAR_COUNT:
        is_transition_near = get_offset_minutes(time_zone, time + DAY) != offsets[-1].minutes
        time += TRANSITION_RESOLUTION if is_transition_near else DAY
        minutes = get_offset_minutes(time_zone, time)
        if minutes != offsets[-1].minutes:
            offsets.append(UtcOffset(time, minutes))
    return offsets
