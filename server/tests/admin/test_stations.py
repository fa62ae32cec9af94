import re
from urllib.parse import urlencode

import pytest

from refolo.wind.models import Station, WindReading
from tests.admin.factories import add_station, list_rows
from tests.support.factories import SpotFactory, WindReadingFactory

SETTING_PATTERN = re.compile(r'data-copy="([^"]+)" aria-label="Copy ([^"]+)"')
READING = {"dateutc": "now", "windspeedmph": "20", "winddir": "270"}


def read_settings(html):
    return {label: value for value, label in SETTING_PATTERN.findall(html)}


@pytest.fixture
def key_page(staff_client):
    fields = {"spot_id": SpotFactory().id}
    return staff_client.post("/admin/stations/new/", fields, follow_redirects=True)


@pytest.fixture
def wunderground_settings(key_page):
    return read_settings(key_page.text.partition("Ecowitt protocol")[0])


@pytest.fixture
def ecowitt_settings(key_page):
    return read_settings(key_page.text.partition("Ecowitt protocol")[2])


def test_wunderground_settings_upload_a_reading(client, wunderground_settings):
    settings = wunderground_settings
    query = urlencode(
        {"ID": settings["Station ID"], "PASSWORD": settings["Station key"], **READING}
    )

    client.get(settings["Path"] + query)

    assert len(list_rows(WindReading)) == 1


def test_ecowitt_settings_upload_a_reading(client, ecowitt_settings):
    client.post(ecowitt_settings["Path"], data=READING)

    assert len(list_rows(WindReading)) == 1


def test_settings_name_the_public_host_and_the_plain_http_port(ecowitt_settings):
    assert (ecowitt_settings["Server"], ecowitt_settings["Port"]) == ("localhost", "80")


def test_key_is_shown_once(staff_client, key_page, wunderground_settings):
    reloaded_page = staff_client.read_page(key_page.request.full_path)

    assert wunderground_settings["Station ID"] in reloaded_page
    assert wunderground_settings["Station key"] not in reloaded_page


def test_revoked_key_is_refused(staff_client, client, ecowitt_settings):
    staff_client.post(f"/admin/stations/revoke/?id={list_rows(Station)[0].id}")

    assert client.post(ecowitt_settings["Path"], data=READING).status_code == 401


def test_revocation_asks_first(staff_client):
    station = add_station(SpotFactory())

    page = staff_client.read_page(f"/admin/stations/revoke/?id={station.id}")

    assert "wind alerts for it stop" in page
    assert list_rows(Station)[0].revoked_at is None


def test_spot_with_a_source_gets_no_key(staff_client):
    spot = SpotFactory(source_spot_id=SpotFactory().id)

    assert staff_client.post("/admin/stations/new/", {"spot_id": spot.id}).status_code == 422


def test_list_shows_that_a_station_is_sending(staff_client):
    station = add_station(SpotFactory())
    WindReadingFactory(spot_id=station.spot_id)

    assert "Last reading just now Sending" in staff_client.read_page("/admin/stations/")
