"""Station credentials. Only the hash of a key is stored."""

import hashlib
import secrets

from sqlalchemy import select

from refolo.clock import get_current_time
from refolo.errors import UnauthorizedError
from refolo.extensions import db
from refolo.wind.models import Spot, Station

# Both values are typed into a station's console, so they are short and hexadecimal.
STATION_ID_BYTES = 5
KEY_BYTES = 12


def hash_station_key(key: str) -> str:
    """Keys are random, so an unsalted fast hash is enough and allows a lookup by key."""
    return hashlib.sha256(key.encode()).hexdigest()


def create_station(spot: Spot) -> tuple[Station, str]:
    """Return a new station for `spot` and its key, which cannot be read again."""
    key = secrets.token_hex(KEY_BYTES)
    station_id = secrets.token_hex(STATION_ID_BYTES)
    station = Station(id=station_id, spot=spot, key_hash=hash_station_key(key))
    db.session.add(station)
    db.session.flush()
    return station, key


def revoke_station(station: Station) -> None:
    station.revoked_at = station.revoked_at or get_current_time()


def authenticate_station(key: str, station_id: str | None = None) -> Station:
    """Return the active station of `key`. `station_id`, if given, must be that station's id."""
    station = db.session.scalar(
        select(Station).where(
            Station.key_hash == hash_station_key(key), Station.revoked_at.is_(None)
        )
    )
    if station is None or station_id not in (None, station.id):
        raise UnauthorizedError("unauthorized", "The station id or key is wrong or revoked.")
    return station
