from datetime import timedelta

import pytest

from refolo.wind.upload_schemas import MAX_BATCH_SIZE
from tests.support.client import run_concurrently
from tests.wind.factories import NOW, list_stored_readings

READING = {"time": NOW.isoformat(), "speedKn": 18, "gustKn": 24, "dirDeg": 270}


@pytest.fixture
def upload(app, key):
    headers = {"Authorization": f"Bearer {key}"}
    return lambda readings: app.test_client().post(
        "/stations/readings", json={"readings": readings}, headers=headers
    )


def build_minutely_readings(count):
    times = [NOW - timedelta(minutes=index) for index in range(count)]
    return [{**READING, "time": time.isoformat()} for time in times]


def test_uploaded_reading_is_the_latest_of_its_spot(client, upload, spot):
    reading = {**READING, "spotId": spot.id, "time": "2026-06-01T10:00:00Z"}

    upload([reading])

    assert client.get("/spots").json["items"][0]["latestReading"] == reading


def test_full_batch_is_stored(upload):
    response = upload(build_minutely_readings(MAX_BATCH_SIZE))

    assert response.json == {"minuteCount": MAX_BATCH_SIZE}
    assert len(list_stored_readings()) == MAX_BATCH_SIZE


@pytest.mark.parametrize("count", [0, MAX_BATCH_SIZE + 1])
def test_batch_size_is_bounded(upload, count):
    assert upload(build_minutely_readings(count)).status_code == 422


def test_time_offset_is_converted_to_utc(upload):
    upload([{**READING, "time": "2026-06-01T12:30:45+02:00"}])

    assert list_stored_readings()[0][0] == NOW


def test_null_gust_and_direction_stay_null(upload):
    upload([{**READING, "gustKn": None, "dirDeg": None}])

    assert list_stored_readings() == [(NOW, 18, None, None)]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("speedKn", None),
        ("speedKn", -0.1),
        ("gustKn", 151),
        ("dirDeg", 361),
        ("time", "2026-06-01T10:00:00"),
        ("time", "2026-06-01T10:36:00Z"),
        ("time", "0001-01-01T00:00:00+14:00"),
    ],
)
def test_one_invalid_reading_refuses_the_batch(upload, name, value):
    response = upload([READING, {**READING, name: value}])

    assert (response.status_code, list_stored_readings()) == (422, [])
    assert name in response.json["details"]["readings"]["1"]


def test_reading_for_another_spot_is_refused(upload):
    response = upload([{**READING, "spotId": "another-spot"}])

    assert (response.status_code, list_stored_readings()) == (403, [])


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong-key"}])
def test_key_is_checked_before_the_body(client, station, headers):
    assert client.post("/stations/readings", json={}, headers=headers).status_code == 401


def test_concurrent_batches_in_opposite_orders_do_not_deadlock(upload):
    readings = build_minutely_readings(100)

    statuses = run_concurrently(
        lambda index: upload(readings if index % 2 else readings[::-1]).status_code, 6
    )

    assert (set(statuses), len(list_stored_readings())) == ({200}, 100)
