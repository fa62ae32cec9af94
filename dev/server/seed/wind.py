"""Sample stations and their recent readings."""

from datetime import datetime, timedelta

from dev.server.weather_model import CLIMATE_BY_SPOT_ID, simulate_wind
from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.wind.models import Spot, Station
from refolo.wind.readings import Sample, store_readings
from refolo.wind.stations import hash_station_key

HISTORY_DURATION = timedelta(hours=6)
HISTORY_STEP = timedelta(minutes=5)
OUTDATED_READING_AGE = timedelta(hours=2)

# The simulator never uploads for this spot, so it is outdated until a developer does.
MANUAL_SPOT_ID = "scaletta-zanclea"
MANUAL_STATION_ID = "dev-station"
# Grotte and Villa San Giovanni show a neighbour's readings; Bagnara Calabra has only a forecast.
SPOT_IDS_WITHOUT_STATION = {"grotte", "villa-san-giovanni", "bagnara-calabra"}
SIMULATED_SPOT_IDS = sorted(set(CLIMATE_BY_SPOT_ID) - SPOT_IDS_WITHOUT_STATION - {MANUAL_SPOT_ID})


def get_station_id(spot_id: str) -> str:
    return MANUAL_STATION_ID if spot_id == MANUAL_SPOT_ID else f"{spot_id}-station"


def get_station_key(spot_id: str) -> str:
    return f"{get_station_id(spot_id)}-key"


def seed_station(spot_id: str, end_time: datetime) -> None:
    if db.session.get(Spot, spot_id) is None:
        return
    key_hash = hash_station_key(get_station_key(spot_id))
    db.session.merge(Station(id=get_station_id(spot_id), spot_id=spot_id, key_hash=key_hash))
    times = [end_time - index * HISTORY_STEP for index in range(HISTORY_DURATION // HISTORY_STEP)]
    store_readings(spot_id, [Sample(time, *simulate_wind(spot_id, time)) for time in times])


def seed_wind() -> None:
    """Create the stations and fill their last hours. Spots that staff deleted are skipped."""
    now = get_current_time()
    for spot_id in SIMULATED_SPOT_IDS:
        seed_station(spot_id, now)
    seed_station(MANUAL_SPOT_ID, now - OUTDATED_READING_AGE)
