from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from refolo.extensions import db
from refolo.wind.compass import average_directions, get_compass_point
from refolo.wind.readings import Sample, store_readings
from tests.wind.factories import NOW, list_stored_readings

EARLIER = NOW - timedelta(seconds=30)

samples_strategy = st.lists(
    st.builds(
        Sample,
        time=st.integers(0, 150).map(lambda seconds: NOW - timedelta(seconds=seconds)),
        speed_kn=st.floats(0, 60),
        gust_kn=st.none() | st.floats(0, 80),
        dir_deg=st.none() | st.floats(0, 360),
    ),
    unique_by=lambda sample: sample.time,
    max_size=8,
)


def test_speed_is_rounded_to_a_tenth_of_a_knot(spot):
    store_readings(spot.id, [Sample(NOW, 11.96, 15.04, 10)])

    assert list_stored_readings() == [(NOW, 12.0, 15.0, 10)]


def test_newer_sample_replaces_speed_and_keeps_higher_gust(spot):
    store_readings(spot.id, [Sample(EARLIER, 15, 30, 10)])
    store_readings(spot.id, [Sample(NOW, 12, 14, 20)])

    assert list_stored_readings() == [(NOW, 12, 30, 20)]


def test_late_sample_raises_only_the_gust(spot):
    store_readings(spot.id, [Sample(NOW, 12, 14, 20)])
    store_readings(spot.id, [Sample(EARLIER, 15, 30, 10)])

    assert list_stored_readings() == [(NOW, 12, 30, 20)]


def test_missing_gust_keeps_the_stored_gust(spot):
    store_readings(spot.id, [Sample(EARLIER, 15, 30, 10)])
    store_readings(spot.id, [Sample(NOW, 12, None, 20)])

    assert list_stored_readings()[0][2] == 30


def test_next_minute_starts_a_new_gust(spot):
    store_readings(spot.id, [Sample(NOW - timedelta(minutes=1), 15, 30), Sample(NOW, 12, 14)])

    assert [reading[2] for reading in list_stored_readings()] == [30, 14]


@settings(max_examples=30, suppress_health_check=list(HealthCheck))
@given(samples=samples_strategy, random=st.randoms())
def test_order_batching_and_repeats_do_not_change_the_result(spot, samples, random):
    store_readings(spot.id, samples)
    expected_readings = list_stored_readings()
    db.session.rollback()

    for sample in random.sample(samples * 2, len(samples) * 2):
        store_readings(spot.id, [sample])
    stored_readings = list_stored_readings()
    db.session.rollback()

    assert stored_readings == expected_readings


@pytest.mark.parametrize(
    ("directions_deg", "expected_deg"),
    [([355, 5, 15], 5), ([350, 10], 0), ([0], 0), ([90, 270], None), ([], None)],
)
def test_directions_are_averaged_as_vectors(directions_deg, expected_deg):
    assert average_directions(directions_deg) == expected_deg


@pytest.mark.parametrize(("degrees", "expected_point"), [(0, "N"), (351, "N"), (270, "W")])
def test_compass_points_wrap(degrees, expected_point):
    assert get_compass_point(degrees) == expected_point
