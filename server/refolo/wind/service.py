"""Spots and their latest readings."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from refolo.errors import NotFoundError
from refolo.extensions import db
from refolo.wind.models import Spot
from refolo.wind.readings import build_latest_readings_query


def get_spot(spot_id: str) -> Spot:
    spot = db.session.get(Spot, spot_id)
    if spot is None:
        raise NotFoundError("spot", spot_id)
    return spot


def find_latest_reading(spot: Spot) -> Any:
    """Return the row of `build_latest_readings_query` for `spot`, or None."""
    return db.session.execute(build_latest_readings_query().where(Spot.id == spot.id)).first()


def list_spots_with_readings() -> list[dict[str, Any]]:
    spots = db.session.scalars(
        select(Spot).options(joinedload(Spot.source_spot)).order_by(Spot.name, Spot.id)
    )
    readings = db.session.execute(build_latest_readings_query())
    reading_by_spot_id = {reading.spot_id: reading for reading in readings}
    return [
        {
            "id": spot.id,
            "name": spot.name,
            "lat": spot.lat,
            "lon": spot.lon,
            "kind": spot.kind,
            "sports": spot.sports,
            "source_spot": spot.source_spot,
            "latest_reading": reading_by_spot_id.get(spot.id),
        }
        for spot in spots
    ]
