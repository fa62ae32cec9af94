from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from refolo.system.utc_offsets import UtcOffset, list_utc_offsets


@pytest.mark.parametrize(
    ("zone_name", "expected"),
    [
        ("Europe/Rome", UtcOffset(datetime(2025, 3, 30, 1, tzinfo=UTC), 120)),
        ("Europe/Rome", UtcOffset(datetime(2025, 10, 26, 1, tzinfo=UTC), 60)),
        ("America/St_Johns", UtcOffset(datetime(2025, 3, 9, 5, 30, tzinfo=UTC), -150)),
    ],
)
def test_table_contains_transition(zone_name, expected):
    assert expected in list_utc_offsets(ZoneInfo(zone_name), 2025)


def test_zone_without_transitions_has_one_offset():
    assert [offset.minutes for offset in list_utc_offsets(ZoneInfo("Asia/Tokyo"), 2025)] == [540]
