"""Matches CAP areas to ports."""

import math
from collections.abc import Iterable, Sequence
from itertools import pairwise
from typing import Any

from refolo.ingestion.errors import RefusedFileError
from refolo.wind.models import Spot

KILOMETRES_PER_DEGREE = 111.2
# A port lies on the coastline, so a polygon of the land or of the sea can miss it narrowly.
COAST_TOLERANCE_KM = 2

Point = tuple[float, float]


def find_covered_ports(area: dict[str, Any], ports: Sequence[Spot]) -> list[Spot]:
    codes = [geocode["value"] for geocode in area["geocode"]]
    polygons = [parse_polygon(text) for text in area["polygon"]]
    circles = [parse_circle(text) for text in area["circle"]]
    return [
        port
        for port in ports
        if has_area_code(port, codes)
        or any(is_in_polygon(port, polygon) for polygon in polygons)
        or any(math.hypot(*project_point(port, centre)) <= radius for centre, radius in circles)
    ]


def has_area_code(port: Spot, codes: Iterable[str]) -> bool:
    port_codes = {code.casefold() for code in port.warning_area_codes}
    return any(code.casefold() in port_codes for code in codes)


def parse_point(text: str) -> Point:
    try:
        lat, lon = map(float, text.split(","))
    except ValueError as error:
        raise RefusedFileError(f"the point {text!r} is not 'latitude,longitude'.") from error
    if not (abs(lat) <= 90 and abs(lon) <= 180):
        raise RefusedFileError(f"the point {text!r} is outside the range of coordinates.")
    return lat, lon


def parse_polygon(text: str) -> list[Point]:
    points = [parse_point(point_text) for point_text in text.split()]
    if len(points) < 3:
        raise RefusedFileError(f"the polygon {text!r} has fewer than 3 points.")
    return points


def parse_circle(text: str) -> tuple[Point, float]:
    """Return the centre and the radius in kilometres."""
    try:
        centre_text, radius_text = text.split()
        return parse_point(centre_text), float(radius_text)
    except ValueError as error:
        raise RefusedFileError(f"the circle {text!r} is not 'lat,lon radius'.") from error


def project_point(origin: Spot, point: Point) -> Point:
    """Return the kilometres east and north from `origin` to `point`."""
    lat, lon = point
    east_km = (lon - origin.lon) * math.cos(math.radians(origin.lat)) * KILOMETRES_PER_DEGREE
    return east_km, (lat - origin.lat) * KILOMETRES_PER_DEGREE


def is_in_polygon(port: Spot, polygon: Sequence[Point]) -> bool:
    """Cast a ray east from the port: it crosses the boundary an odd number of times if inside."""
    vertices = [project_point(port, point) for point in [*polygon, polygon[0]]]
    crossing_count = 0
    for (x1, y1), (x2, y2) in pairwise(vertices):
        if get_distance_to_segment((x1, y1), (x2, y2)) <= COAST_TOLERANCE_KM:
            return True
        if (y1 > 0) != (y2 > 0) and x1 - y1 * (x2 - x1) / (y2 - y1) > 0:
            crossing_count += 1
    return crossing_count % 2 == 1


def get_distance_to_segment(start: Point, end: Point) -> float:
    """Return the distance from the origin to the segment."""
    dx, dy = end[0] - start[0], end[1] - start[1]
    squared_length = dx * dx + dy * dy
    fraction = -(start[0] * dx + start[1] * dy) / squared_length if squared_length else 0
    fraction = min(max(fraction, 0), 1)
    return math.hypot(start[0] + fraction * dx, start[1] + fraction * dy)
