"""The 16 compass points, and arithmetic on directions."""

import math
from collections.abc import Sequence
from enum import StrEnum

DEGREES_PER_POINT = 22.5
MIN_RESULTANT_LENGTH = 1e-9


class CompassPoint(StrEnum):
    N = "N"
    NNE = "NNE"
    NE = "NE"
    ENE = "ENE"
    E = "E"
    ESE = "ESE"
    SE = "SE"
    SSE = "SSE"
    S = "S"
    SSW = "SSW"
    SW = "SW"
    WSW = "WSW"
    W = "W"
    WNW = "WNW"
    NW = "NW"
    NNW = "NNW"


COMPASS_POINTS = list(CompassPoint)


def get_compass_point(degrees: float) -> CompassPoint:
    return COMPASS_POINTS[int(degrees / DEGREES_PER_POINT + 0.5) % len(COMPASS_POINTS)]


def get_point_degrees(point: CompassPoint) -> float:
    return COMPASS_POINTS.index(point) * DEGREES_PER_POINT


def normalize_direction(degrees: float) -> int:
    """Round `degrees` to an integer from 0 to 359."""
    return round(degrees) % 360


def average_directions(directions_deg: Sequence[float]) -> int | None:
    """Return the vector mean of `directions_deg`, or None if they are absent or cancel out."""
    east = sum(math.sin(math.radians(degrees)) for degrees in directions_deg)
    north = sum(math.cos(math.radians(degrees)) for degrees in directions_deg)
    if math.hypot(east, north) < MIN_RESULTANT_LENGTH:
        return None
    return normalize_direction(math.degrees(math.atan2(east, north)))
