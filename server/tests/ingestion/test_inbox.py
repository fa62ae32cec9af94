import fcntl
import os
from datetime import timedelta

import pytest
import time_machine

from refolo.clock import get_current_time
from refolo.ingestion.models import ImportLog
from refolo.ingestion.tasks import scan_inbox
from refolo.sea.models import TideEvent
from tests.ingestion.helpers import list_values, parse_utc

pytestmark = pytest.mark.usefixtures("port")

TIDE_TABLE = "portId,time,type,heightM\nharbour,2025-06-01T04:00Z,high,0.2"


@pytest.fixture
def deliver_file(config):
    def write_file(relative_path, text):
        path = config.import_directory / "inbox" / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(text)
        return path

    return write_file


def scan_one_minute_later():
    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        scan_inbox()


def test_complete_file_is_imported_and_removed(deliver_file):
    path = deliver_file("tides.csv", TIDE_TABLE)

    scan_one_minute_later()

    assert (list_values(TideEvent.height_m), path.exists()) == ([0.2], False)


def test_file_being_copied_is_left_even_with_old_modification_time(deliver_file):
    path = deliver_file("tides.csv", TIDE_TABLE)
    os.utime(path, (0, 0))

    scan_inbox()

    assert (list_values(ImportLog.id), path.exists()) == ([], True)


@pytest.mark.parametrize("relative_path", ["tides.csv.part", ".tides.csv.Xy12", ".staging/a.csv"])
def test_partial_or_hidden_file_is_left(deliver_file, relative_path):
    path = deliver_file(relative_path, TIDE_TABLE)

    scan_one_minute_later()

    assert (list_values(ImportLog.id), path.exists()) == ([], True)


def test_options_file_applies_to_its_directory_and_stays(deliver_file):
    options_path = deliver_file(
        "tides/options.toml", 'port = "harbour"\nzone = "UTC+1"\nunit = "cm"'
    )
    deliver_file("tides/june.csv", "Time,Type,Height\n2025-06-01 05:00,H,20")

    scan_one_minute_later()

    assert list_values(TideEvent.time) == [parse_utc("2025-06-01 04:00")]
    assert options_path.exists()


def test_misspelt_option_refuses_file(deliver_file):
    deliver_file("options.toml", 'timezone = "UTC"')
    deliver_file("tides.csv", TIDE_TABLE)

    scan_one_minute_later()

    assert list_values(ImportLog.message) == ["options.toml: timezone: Unknown field."]


def test_refused_file_does_not_block_next_file(deliver_file):
    deliver_file("a.csv", "no table")
    deliver_file("b.csv", TIDE_TABLE)

    scan_one_minute_later()

    assert sorted(list_values(ImportLog.status)) == ["imported", "refused"]


def test_scan_skips_inbox_while_another_scan_runs(config, deliver_file):
    path = deliver_file("tides.csv", TIDE_TABLE)

    with (config.import_directory / "inbox.lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        scan_one_minute_later()

    assert path.exists()
