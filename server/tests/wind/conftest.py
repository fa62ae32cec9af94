import pytest
import time_machine

from refolo.extensions import db
from refolo.wind.stations import create_station
from tests.support.factories import SpotFactory
from tests.wind.factories import NOW


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def spot():
    return SpotFactory()


@pytest.fixture
def station_with_key(spot):
    station, key = create_station(spot)
    db.session.commit()
    return station, key


@pytest.fixture
def station(station_with_key):
    return station_with_key[0]


@pytest.fixture
def key(station_with_key):
    return station_with_key[1]
