import gzip
import subprocess
import sys
from datetime import timedelta

import pytest
import time_machine

from refolo.clock import get_current_time
from refolo.ingestion.limits import MAX_TEXT_BYTES
from refolo.ingestion.models import ImportLog, ImportSource
from refolo.ingestion.service import get_refused_file_path, import_file
from refolo.ingestion.tasks import prune_imports
from refolo.sea.models import TideEvent, WeatherWarning
from refolo.wind.models import ForecastPoint, WindReading
from tests.ingestion.helpers import list_values
from tests.support.client import run_concurrently

pytestmark = pytest.mark.usefixtures("port")

TIDE_TABLE = "portId,time,type,heightM\nharbour,2025-06-01T04:00Z,high,0.2"


def build_tide(time, height_m):
    return {"portId": "harbour", "time": f"2025-06-{time}Z", "type": "high", "heightM": height_m}


def build_run(issue_hour, speed_kn, hours=(12, 13)):
    points = [
        {"spotId": "harbour", "time": f"2025-06-01T{hour}:00Z", "speedKn": speed_kn, "dirDeg": 0}
        for hour in hours
    ]
    return {"issuedAt": issue_hour and f"2025-06-01T{issue_hour}:00Z", "forecasts": points}


def test_import_is_logged_with_counts(import_content):
    import_content(TIDE_TABLE)

    assert list_values(ImportLog.counts) == [{"tides": 1}]


def test_unrecognised_column_is_counted(import_content):
    log = import_content("portId,time,type,heightM,moon,\nharbour,2025-06-01T04:00Z,high,0.2,full,")

    assert log.counts == {"tides": 1, "ignored_columns": 1}


def test_repeated_import_changes_nothing(import_content):
    import_content(TIDE_TABLE)
    import_content(TIDE_TABLE)

    assert list_values(TideEvent.height_m) == [0.2]


def test_concurrent_imports_all_succeed(app, tmp_path):
    path = tmp_path / "tides.csv"
    path.write_text(TIDE_TABLE)

    def import_in_own_session(_index):
        with app.app_context():
            return import_file(path, path.name, ImportSource.CLI).status

    assert run_concurrently(import_in_own_session, 6) == ["imported"] * 6


def test_corrected_table_replaces_shifted_extremes(import_content):
    import_content(
        [build_tide("01T04:00", 1), build_tide("01T16:00", 2), build_tide("02T05:00", 3)]
    )

    import_content([build_tide("01T04:10", 4), build_tide("01T15:50", 5)])

    assert list_values(TideEvent.height_m) == [4, 5, 3]


def test_days_between_two_periods_of_a_file_are_kept(import_content):
    import_content([build_tide("05T04:00", 1)])

    import_content([build_tide("01T04:00", 2), build_tide("09T04:00", 3)])

    assert list_values(TideEvent.height_m) == [2, 1, 3]


def test_newer_run_replaces_every_older_point_in_its_period(import_content):
    import_content(build_run("00", 10, hours=(11, 12, 13, 14)))

    import_content(build_run("06", 20, hours=(12, 20)))

    assert list_values(ForecastPoint.speed_kn) == [10, 20, 20]


def test_older_run_does_not_replace_newer_run(import_content):
    import_content(build_run("06", 20, hours=(12, 20)))

    import_content(build_run("00", 10, hours=(11, 12, 13, 14)))

    assert list_values(ForecastPoint.speed_kn) == [10, 20, 20]


def test_repeated_forecast_without_issue_time_keeps_its_age(import_content):
    first_log = import_content(build_run(None, 10))

    import_content(build_run(None, 10))

    assert set(list_values(ForecastPoint.issued_at)) == {first_log.created_at}


def test_reading_is_stored(import_content):
    import_content(
        {"spotId": "harbour", "time": "2025-06-01T10:00:00Z", "speedKn": 18, "dirDeg": 0}
    )

    assert list_values(WindReading.speed_kn) == [18]


def test_warning_with_known_id_is_replaced(import_content):
    period = {"validFrom": "2025-06-01T10:00:00Z", "validTo": "2025-06-01T18:00:00Z"}
    warning = {"id": 1, "area": "IT018", "level": "yellow", "text": "Gale."} | period
    import_content(warning)

    import_content(warning | {"level": "red"})

    assert list_values(WeatherWarning.level) == ["red"]


def test_refusal_after_first_write_changes_nothing(import_content):
    future_run = build_run("00", 10) | {"issuedAt": "2150-01-01T00:00Z"}

    log = import_content(future_run | {"tides": [build_tide("01T04:00", 1)]})

    assert "in the future" in log.message
    assert list_values(TideEvent.height_m) == []


def test_refused_file_is_kept(import_content):
    assert get_refused_file_path(import_content("no table")).read_text() == "no table"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "empty"),
        (gzip.compress(TIDE_TABLE.encode()), "Decompress"),
        (TIDE_TABLE.encode("utf-16"), "CSV UTF-8"),
        (b"a" * (MAX_TEXT_BYTES + 1), "limit of 32 MiB"),
        (TIDE_TABLE + "x" * 5000, "is not a number"),
    ],
    ids=["empty", "gzip", "utf_16", "oversized", "long_value"],
)
def test_unusable_file_is_logged_with_cause(import_content, content, expected_message):
    log = import_content(content)

    assert log.status == "refused"
    assert expected_message in log.message


def test_prune_deletes_old_log_and_kept_file(import_content):
    with time_machine.travel(get_current_time() - timedelta(days=91)):
        kept_path = get_refused_file_path(import_content("no table"))
    import_content(TIDE_TABLE)

    prune_imports()

    assert (list_values(ImportLog.status), kept_path.exists()) == (["imported"], False)


def test_command_applies_options_and_prints_counts(app, tmp_path):
    path = tmp_path / "tides.csv"
    path.write_text("Date Time, Prediction, Type\n2025-06-01 01:05,21,H")
    options = ["--port", "Old Harbour", "--zone", "UTC-8", "--unit", "cm"]

    result = app.test_cli_runner().invoke(args=["import-file", str(path), *options])

    assert (result.exit_code, result.stdout) == (0, "Imported tides.csv (tides: 1).\n")


def test_command_exits_with_cause_of_refusal(app, tmp_path):
    path = tmp_path / "tides.csv"
    path.write_text(TIDE_TABLE + "\nharbour,soon,low,0")

    result = app.test_cli_runner().invoke(args=["import-file", str(path)])

    assert result.exit_code == 1
    assert "Row 3: 'soon' is not a date" in result.stderr


def test_server_starts_without_loading_eccodes():
    script = "import sys, refolo.app, refolo.ingestion.tasks; print('eccodes' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "False\n"
