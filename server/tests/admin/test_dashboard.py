from datetime import timedelta

import pytest

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.ingestion.models import ImportStatus
from refolo.jobs import INTERVAL_BY_JOB_NAME
from refolo.moderation.models import ReportTargetType
from refolo.sea.models import TideEvent, TideType
from refolo.system.models import JobRun
from refolo.wind.stations import revoke_station
from tests.admin.factories import RefusedImportFactory, add_reports, add_rows, add_station
from tests.support.factories import AdFactory, PortFactory, SpotFactory, WindReadingFactory
from tests.wind.factories import ForecastPointFactory

ALERT_JOB_NAME = "alerts.check_alerts"


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)


def add_job_runs(alert_job_time):
    other_names = INTERVAL_BY_JOB_NAME.keys() - {ALERT_JOB_NAME}
    add_rows(*(JobRun(name=name, succeeded_at=get_current_time()) for name in other_names))
    add_rows(JobRun(name=ALERT_JOB_NAME, succeeded_at=alert_job_time))


def test_healthy_server_needs_no_attention(staff_client):
    ForecastPointFactory(issued_at=get_past_time(hours=5))
    add_job_runs(get_past_time(minutes=30))

    assert "Nothing needs attention" in staff_client.read_page("/admin/")


def test_reports_are_counted_by_item(staff_client):
    add_reports(ReportTargetType.AD, AdFactory(), count=2)

    assert "1 item waiting for a decision" in staff_client.read_page("/admin/")


@pytest.mark.parametrize(
    ("age_minutes", "expected_text"),
    [(59, "No silent stations"), (61, "Lighthouse: last reading 61 minutes ago")],
)
def test_station_is_silent_after_an_hour(staff_client, age_minutes, expected_text):
    station = add_station(SpotFactory(name="Lighthouse"))
    WindReadingFactory(spot_id=station.spot_id, time=get_past_time(minutes=age_minutes))

    assert expected_text in staff_client.read_page("/admin/")


def test_station_that_never_sent_is_silent(staff_client):
    add_station(SpotFactory(name="Lighthouse"))

    assert "Lighthouse: no reading yet" in staff_client.read_page("/admin/")


def test_revoked_station_is_not_silent(staff_client):
    revoke_station(add_station(SpotFactory()))
    db.session.commit()

    assert "No silent stations" in staff_client.read_page("/admin/")


def test_forecast_is_old_after_six_hours(staff_client):
    ForecastPointFactory(issued_at=get_past_time(hours=7))

    assert "The newest forecast was issued 7 hours ago" in staff_client.read_page("/admin/")


def test_missing_forecast_is_reported(staff_client):
    assert "No forecast has been imported" in staff_client.read_page("/admin/")


@pytest.mark.parametrize(
    ("remaining_days", "expected_text"),
    [
        (15, "Tide tables cover the next two weeks"),
        (13, "Tides end on"),
        (-1, "Tides ended on"),
    ],
)
def test_tide_table_runs_out_within_two_weeks(staff_client, remaining_days, expected_text):
    port = PortFactory()
    end_time = get_current_time() + timedelta(days=remaining_days)
    add_rows(TideEvent(port_id=port.id, time=end_time, type=TideType.HIGH, height_m=0.2))

    assert expected_text in staff_client.read_page("/admin/")


def test_ports_without_tides_are_reported_together(staff_client):
    PortFactory(name="Harbourtown")
    PortFactory(name="Northport")

    assert "No tide table: Harbourtown, Northport" in staff_client.read_page("/admin/")


def test_refused_import_is_reported(staff_client):
    RefusedImportFactory(created_at=get_past_time(days=2))

    assert "tides.csv, 2 days ago" in staff_client.read_page("/admin/")


def test_refusal_is_cleared_by_a_later_import_of_the_file(staff_client):
    RefusedImportFactory(created_at=get_past_time(days=2))
    RefusedImportFactory(status=ImportStatus.IMPORTED)

    assert "tides.csv" not in staff_client.read_page("/admin/")


def test_job_has_stopped_after_two_missed_runs(staff_client):
    add_job_runs(get_past_time(minutes=40))

    assert "Check alerts: last ran 40 minutes ago" in staff_client.read_page("/admin/")


def test_job_that_is_not_due_yet_is_not_reported_on_a_new_server(staff_client):
    add_rows(JobRun(name=ALERT_JOB_NAME, succeeded_at=get_current_time()))

    assert "Background jobs are running" in staff_client.read_page("/admin/")


def test_server_without_any_job_run_is_reported(staff_client):
    assert "No background job has ever run" in staff_client.read_page("/admin/")
