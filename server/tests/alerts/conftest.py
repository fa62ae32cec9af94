from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    """Start every test on a Wednesday at 12:00 in the region."""
    time_machine.move_to(datetime(2025, 6, 4, 10, 0, tzinfo=UTC), tick=False)
