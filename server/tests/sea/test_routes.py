import math
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from refolo.extensions import db
from refolo.ingestion.models import ImportSource
from refolo.ingestion.service import import_file
from refolo.wind.models import ForecastPoint
from tests.ingestion.cap_files import build_alert, build_bulletin, build_info
from tests.sea.factories import CurrentInfoFactory, TideEventFactory, WarningFactory
from tests.support.factories import PortFactory, SpotFactory

# 11 January, 00:30 in the region.
NOW = datetime(2027, 1, 10, 23, 30, tzinfo=UTC)
HOUR = timedelta(hours=1)


@pytest.fixture(autouse=True)
def frozen_clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def port():
    return PortFactory(id="harbour", tide_datum="LAT", warning_area_codes=["IT018"])


@pytest.fixture
def import_xml(tmp_path):
    def write_and_import(xml):
        (tmp_path / "alert.xml").write_text(xml)
        import_file(tmp_path / "alert.xml", "alert.xml", ImportSource.CLI)

    return write_and_import


def test_tides_list_events_with_datum_and_age(client, port):
    TideEventFactory(port_id=port.id)
    TideEventFactory(port_id=PortFactory().id)

    assert client.get("/ports/harbour/tides").json == {
        "portId": "harbour",
        "datum": "LAT",
        "updatedAt": "2027-01-10T23:30:00Z",
        "items": [{"time": "2027-01-10T23:30:00Z", "type": "high", "heightM": 0.21}],
        "nextCursor": None,
    }


def test_tides_cover_eight_regional_days_with_margins(client, port):
    region_midnight = NOW - HOUR / 2
    for hour_count in (-14, -13, 8 * 24 + 13, 8 * 24 + 14):
        TideEventFactory(port_id=port.id, time=region_midnight + hour_count * HOUR)

    times = [item["time"] for item in client.get("/ports/harbour/tides").json["items"]]

    assert times == ["2027-01-10T10:00:00Z", "2027-01-19T12:00:00Z"]


def test_unchanged_table_answers_not_modified_later(client, port, frozen_clock):
    TideEventFactory(port_id=port.id)
    etag = client.get("/ports/harbour/tides").headers["ETag"]

    frozen_clock.shift(HOUR)

    assert client.get("/ports/harbour/tides", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.usefixtures("port")
@pytest.mark.parametrize("resource", ["tides", "current", "weather"])
def test_port_without_data_answers_empty_list(client, resource):
    assert client.get(f"/ports/harbour/{resource}").json["items"] == []


@pytest.mark.parametrize("resource", ["tides", "current", "weather"])
def test_spot_that_is_no_port_answers_not_found(client, resource):
    assert client.get(f"/ports/{SpotFactory().id}/{resource}").status_code == 404


def test_hourly_current_is_returned_in_full(client, port):
    for hour_count in range(4):
        CurrentInfoFactory(port_id=port.id, time=NOW + hour_count * HOUR, speed_kn=hour_count + 1)

    items = client.get("/ports/harbour/current").json["items"]

    assert [item["speedKn"] for item in items] == [1, 2, 3, 4]


def test_dense_current_is_thinned_around_its_maximum_and_slack(client, port):
    for index in range(61):
        speed_kn = round(4 * math.sin(math.pi * index / 38), 2)
        time, dir_deg = NOW + index * HOUR / 6, 30 if speed_kn > 0 else 210
        CurrentInfoFactory(port_id=port.id, time=time, speed_kn=abs(speed_kn), dir_deg=dir_deg)

    speeds = [item["speedKn"] for item in client.get("/ports/harbour/current").json["items"]]

    assert len(speeds) <= 16
    assert (speeds.count(4), speeds.count(0)) == (2, 2)


def test_weather_starts_at_running_hour(client, port):
    for hour_count, wave_height_m in [(-1.5, 0.4), (-0.5, 0.6)]:
        values = {"speed_kn": 11, "dir_deg": 0, "wave_height_m": wave_height_m}
        time = NOW + hour_count * HOUR
        db.session.add(ForecastPoint(spot_id=port.id, time=time, issued_at=NOW, **values))
    db.session.commit()

    weather = client.get("/ports/harbour/weather").json

    assert weather["issuedAt"] == "2027-01-10T23:30:00Z"
    assert [item["waveHeightM"] for item in weather["items"]] == [0.6]


def test_warnings_include_upcoming_and_exclude_expired(client):
    WarningFactory(id="expired", valid_from=NOW - HOUR, valid_to=NOW)
    WarningFactory(id="active")
    WarningFactory(id="upcoming", valid_from=NOW + HOUR)

    assert [item["id"] for item in client.get("/warnings").json["items"]] == ["active", "upcoming"]


def test_cap_warning_without_port_is_not_listed(client):
    WarningFactory(sender="met@example.org")

    assert client.get("/warnings").json["items"] == []


def test_imported_warning_names_its_ports(client, port, import_xml):
    import_xml(build_alert(build_info(expires="2027-01-11T20:00:00+01:00")))

    assert client.get("/warnings").json["items"][0]["portIds"] == [port.id]


def test_warning_without_english_falls_back_to_italian(client):
    WarningFactory(text_en=None, text_it="Burrasca.")

    assert client.get("/warnings").json["items"][0]["text"] == "Burrasca."


def test_warnings_have_no_age_before_first_delivery(client):
    assert client.get("/warnings").json["updatedAt"] is None


def test_warnings_age_is_that_of_bulletin_not_of_import(client, import_xml):
    import_xml(build_bulletin(15))

    assert client.get("/warnings").json["updatedAt"] == "2027-01-10T14:00:00Z"


def test_test_message_does_not_refresh_warnings_age(client, import_xml):
    import_xml(build_alert(build_info(), status="Test"))

    assert client.get("/warnings").json["updatedAt"] is None


def test_warnings_run_fixed_number_of_queries(client, port, executed_statements):
    WarningFactory.create_batch(5, ports=[port])
    executed_statements.clear()

    client.get("/warnings")

    assert len(executed_statements) == 3
