from datetime import timedelta

import pytest

from refolo.extensions import db
from refolo.wind.readings import Sample, store_readings
from tests.support.factories import SpotFactory, WindReadingFactory
from tests.wind.factories import CURRENT_HOUR, NOW


def get_spot_by_id(client):
    return {spot["id"]: spot for spot in client.get("/spots").json["items"]}


def store_samples(spot, samples):
    store_readings(spot.id, samples)
    db.session.commit()


def test_spots_are_listed_by_name(client):
    for name in ("Scoglio", "Baia"):
        SpotFactory(name=name)

    page = client.get("/spots").json

    assert [spot["name"] for spot in page["items"]] == ["Baia", "Scoglio"]
    assert page["nextCursor"] is None


def test_late_upload_does_not_become_the_latest_reading(client, spot):
    WindReadingFactory(spot_id=spot.id, time=NOW, speed_kn=18)
    WindReadingFactory(spot_id=spot.id, time=NOW - timedelta(minutes=5), speed_kn=9)

    assert get_spot_by_id(client)[spot.id]["latestReading"]["speedKn"] == 18


def test_spot_without_station_has_no_wind(client, spot):
    assert get_spot_by_id(client)[spot.id]["latestReading"] is None
    assert client.get(f"/spots/{spot.id}/wind").json == {"latest": None, "history": []}


def test_spot_shows_and_names_its_nearby_station(client, spot):
    WindReadingFactory(spot_id=spot.id, speed_kn=21)
    beach = SpotFactory(source_spot_id=spot.id)

    listed_beach = get_spot_by_id(client)[beach.id]

    assert listed_beach["sourceSpot"] == {"id": spot.id, "name": spot.name}
    assert listed_beach["latestReading"]["speedKn"] == 21


def test_history_comes_from_the_nearby_station(client, spot):
    WindReadingFactory(spot_id=spot.id, speed_kn=21)
    beach = SpotFactory(source_spot_id=spot.id)

    assert client.get(f"/spots/{beach.id}/wind").json["history"][0]["speedKn"] == 21


def test_spot_list_runs_a_fixed_number_of_queries(client, spot, executed_statements):
    for _ in range(10):
        WindReadingFactory(spot_id=SpotFactory(source_spot_id=spot.id).id)
    executed_statements.clear()

    client.get("/spots")

    assert len(executed_statements) == 2


def test_old_reading_is_latest_but_not_history(client, spot):
    WindReadingFactory(spot_id=spot.id, time=NOW - timedelta(hours=7), speed_kn=9)

    wind = client.get(f"/spots/{spot.id}/wind").json

    assert (wind["latest"]["speedKn"], wind["history"]) == (9, [])


def test_history_is_thinned_to_ten_minute_steps(client, spot):
    store_samples(spot, [Sample(NOW - timedelta(minutes=index), 10) for index in range(600)])

    assert len(client.get(f"/spots/{spot.id}/wind").json["history"]) == 36


def test_history_step_has_mean_speed_highest_gust_and_vector_direction(client, spot):
    values = [(10, 14, 355), (12, 22, 5), (17, None, 15)]
    store_samples(
        spot,
        [Sample(CURRENT_HOUR + timedelta(minutes=index), *row) for index, row in enumerate(values)],
    )

    assert client.get(f"/spots/{spot.id}/wind").json["history"] == [
        {"time": "2026-06-01T10:02:00Z", "speedKn": 13, "gustKn": 22, "dirDeg": 5}
    ]


@pytest.mark.parametrize(
    "path", ["/spots", "/spots/{spot_id}/wind", "/spots/{spot_id}/forecast", "/forecast"]
)
def test_unchanged_poll_answers_not_modified(client, clock, spot, path):
    store_samples(spot, [Sample(NOW - timedelta(minutes=index), index % 7) for index in range(400)])
    url = path.format(spot_id=spot.id)
    etag = client.get(url).headers["ETag"]

    clock.shift(timedelta(minutes=2))

    assert client.get(url, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("path", ["/spots/unknown/wind", "/spots/unknown/forecast"])
def test_unknown_spot_answers_not_found(client, path):
    assert client.get(path).status_code == 404
