import logging
from datetime import UTC, datetime

import pytest

from refolo.extensions import db
from refolo.wind.stations import create_station, revoke_station
from tests.support.client import run_concurrently
from tests.support.factories import SpotFactory
from tests.wind.factories import NOW, list_stored_readings

WUNDERGROUND_PATH = "/weatherstation/updateweatherstation.php"
WIND_PARAMETERS = "dateutc=now&windspeedmph=20.7&windgustmph=27.6&winddir=270"
EXPECTED_READING = (NOW, 18.0, 24.0, 270)


@pytest.fixture
def credentials(station, key):
    return f"action=updateraw&ID={station.id}&PASSWORD={key}"


@pytest.fixture
def upload(app, credentials):
    return lambda query: app.test_client().get(f"{WUNDERGROUND_PATH}?{credentials}&{query}")


def test_wunderground_upload_is_stored_in_knots(upload):
    upload(WIND_PARAMETERS)

    assert list_stored_readings() == [EXPECTED_READING]


def test_wunderground_upload_answers_success(upload):
    response = upload(WIND_PARAMETERS)

    assert (response.status_code, response.text.strip()) == (200, "success")


@pytest.mark.parametrize("path_end", ["asp?", "php&", "php", "php%3F", "php/"])
def test_wunderground_path_variants_are_accepted(client, credentials, path_end):
    client.get(f"/weatherstation/updateweatherstation.{path_end}{credentials}&{WIND_PARAMETERS}")

    assert list_stored_readings() == [EXPECTED_READING]


@pytest.mark.parametrize("path_end", ["", "/"])
def test_ecowitt_form_is_stored_in_knots(client, key, path_end):
    response = client.post(
        f"/data/report/{key}{path_end}",
        data=f"PASSKEY=00FF&maxdailygust=60&{WIND_PARAMETERS}",
        content_type="application/x-www-form-urlencoded",
    )

    assert (response.status_code, list_stored_readings()) == (200, [EXPECTED_READING])


@pytest.mark.parametrize("separator", ["?", "/?", "/", "&", "/&"])
def test_ambient_parameters_are_read_from_path_or_query(client, key, separator):
    client.get(f"/data/report/{key}{separator}{WIND_PARAMETERS}&stationtype=AMBWeather")

    assert list_stored_readings() == [EXPECTED_READING]


def test_daily_maximum_is_not_taken_for_the_gust(client, key):
    client.post(f"/data/report/{key}/", data={"windspeedmph": "10", "maxdailygust": "60"})

    assert list_stored_readings() == [(NOW, 8.7, None, None)]


@pytest.mark.parametrize("path", ["/data/report", "/data/report/", "/data/report/wrong-key/"])
def test_passkey_does_not_authenticate(client, key, path):
    response = client.post(path, data={"PASSKEY": key, "windspeedmph": "10"})

    assert (response.status_code, list_stored_readings()) == (401, [])


@pytest.mark.parametrize(
    "dateutc",
    [
        "2026-05-04+09:02:05",
        "2026-05-04%2009%3A02%3A05",
        "2026-05-04%2B09%3A02%3A05",
        "2026-5-4%209:2:5",
    ],
)
def test_time_formats_are_read_as_utc(upload, dateutc):
    upload(f"dateutc={dateutc}&windspeedmph=10")

    assert list_stored_readings()[0][0] == datetime(2026, 5, 4, 9, 2, 5, tzinfo=UTC)


def test_time_slightly_in_the_future_is_accepted(upload):
    assert upload("dateutc=2026-06-01+10:31:00&windspeedmph=10").status_code == 200


@pytest.mark.parametrize("winddir", ["360", "359.6", "0"])
def test_north_is_stored_as_zero(upload, winddir):
    upload(f"windspeedmph=10&winddir={winddir}")

    assert list_stored_readings()[0][3] == 0


def test_calm_is_stored_as_zero(upload):
    upload("windspeedmph=0.0&windgustmph=0.0")

    assert list_stored_readings() == [(NOW, 0, 0, None)]


@pytest.mark.parametrize("marker", ["-9999", "-9999.0", ""])
def test_missing_gust_and_direction_are_stored_as_null(upload, marker):
    upload(f"windspeedmph=10&windgustmph={marker}&winddir={marker}")

    assert list_stored_readings() == [(NOW, 8.7, None, None)]


@pytest.mark.parametrize("query", ["windspeedmph=-9999&winddir=90", "tempf=70.1"])
def test_upload_without_speed_is_acknowledged_and_stores_nothing(upload, query):
    assert (upload(query).status_code, list_stored_readings()) == (200, [])


def test_speed_without_unit_is_refused(upload):
    response = upload("windspeed=12&outtemp=20")

    assert (response.status_code, list_stored_readings()) == (400, [])
    assert "windspeedmph" in response.json["message"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("windspeedmph", "-1"),
        ("windspeedmph", "400"),
        ("windspeedmph", "nan"),
        ("windspeedmph", "fast"),
        ("windgustmph", "inf"),
        ("winddir", "361"),
        ("winddir", "-5"),
        ("dateutc", "2026-06-01 12:30:45"),
        ("dateutc", "2000-01-01 00:00:10"),
        ("dateutc", "2026-02-30 10:00:00"),
        ("dateutc", "\x00"),
    ],
)
def test_impossible_value_is_refused_by_name(client, key, name, value):
    response = client.post(f"/data/report/{key}", data={"windspeedmph": "10", name: value})

    assert (response.status_code, list_stored_readings()) == (422, [])
    assert response.json["message"].startswith(f"{name}: ")


@pytest.mark.parametrize("query", ["ID=a", "PASSWORD=b", "ID=&PASSWORD="])
def test_missing_credentials_answer_bad_request(client, query):
    assert client.get(f"{WUNDERGROUND_PATH}?{query}&{WIND_PARAMETERS}").status_code == 400


def test_wrong_key_answers_unauthorized(client, station):
    response = client.get(f"{WUNDERGROUND_PATH}?ID={station.id}&PASSWORD=x&{WIND_PARAMETERS}")

    assert (response.status_code, list_stored_readings()) == (401, [])


def test_key_of_another_station_answers_unauthorized(client, station):
    _, other_key = create_station(SpotFactory())
    db.session.commit()

    response = client.get(f"{WUNDERGROUND_PATH}?ID={station.id}&PASSWORD={other_key}")

    assert response.status_code == 401


def test_revoked_key_answers_unauthorized(upload, station):
    revoke_station(station)
    db.session.commit()

    assert upload(WIND_PARAMETERS).status_code == 401


def test_key_is_not_stored(station, key):
    assert key not in str(vars(station))


def test_key_is_not_logged(client, upload, key, caplog):
    with caplog.at_level(logging.INFO):
        upload(WIND_PARAMETERS)
        client.post(f"/data/report/{key}/", data={"windspeedmph": "-1"})

    assert caplog.records
    assert key not in str([vars(record) for record in caplog.records])


def test_concurrent_rapid_fire_leaves_newest_speed_and_highest_gust(upload):
    def upload_sample(index):
        gust_mph = 46 if index == 7 else 30
        query = f"dateutc=2026-06-01+10:29:{index * 2}&windspeedmph={index}&windgustmph={gust_mph}"
        return upload(f"{query}&winddir={index}").status_code

    statuses = run_concurrently(upload_sample, 24)

    assert set(statuses) == {200}
    assert list_stored_readings() == [(NOW.replace(minute=29, second=46), 20.0, 40.0, 23)]
