"""Locates spots on a latitude-longitude grid, regular or rotated, and interpolates to them."""

from dataclasses import dataclass
from typing import Any

import eccodes
import numpy as np
from numpy.typing import NDArray

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.limits import MAX_GRIB_GRID_POINTS

# In grid cells. It keeps a spot on the edge inside despite rounding.
EDGE_TOLERANCE = 1e-6

Values = NDArray[Any]


@dataclass(frozen=True)
class GridSampler:
    """The four nodes around each spot and their bilinear weights, in arrays of shape (4, spots)."""

    point_count: int
    node_indexes: Values
    # All zero for a spot outside the grid.
    weights: Values
    # Multiplying the vector u + iv by it turns grid axes into true east and north.
    vector_rotations: Values

    def sample_values(self, grid_values: Values, missing_value: float) -> Values:
        """Leave out masked nodes, such as land in a wave field. NaN is a spot with no value."""
        node_values = grid_values[self.node_indexes]
        weights = self.weights * (node_values != missing_value)
        with np.errstate(invalid="ignore"):
            return np.asarray((node_values * weights).sum(axis=0) / weights.sum(axis=0))


def create_sampler(message: int, lats: Values, lons: Values) -> GridSampler:
    def get_key(name: str) -> Any:
        return eccodes.codes_get(message, name)

    grid_type = get_key("gridType")
    if grid_type not in ("regular_ll", "rotated_ll") or get_key("alternativeRowScanning"):
        raise RefusedFileError(
            f"the grid type {grid_type} is not supported. Regrid it to latitude and longitude."
        )
    column_count, row_count = get_key("Ni"), get_key("Nj")
    if min(column_count, row_count) < 2 or column_count * row_count > MAX_GRIB_GRID_POINTS:
        raise RefusedFileError(
            f"the grid of {column_count} x {row_count} points is smaller than 2 x 2 or has more "
            f"than {MAX_GRIB_GRID_POINTS} points."
        )

    north_bearings = np.zeros(len(lats))
    if grid_type == "rotated_ll":
        if get_key("angleOfRotationInDegrees"):
            raise RefusedFileError("a grid with an angle of rotation is not supported.")
        pole_lat = get_key("latitudeOfSouthernPoleInDegrees")
        pole_lon = get_key("longitudeOfSouthernPoleInDegrees")
        if get_key("uvRelativeToGrid"):
            north_bearings = compute_bearings(lats, lons, -pole_lat, pole_lon + 180)
        lats, lons = rotate_coordinates(lats, lons, pole_lat, pole_lon)

    # The stated increments are ignored: some GRIB1 files carry invalid ones.
    first_lat = get_key("latitudeOfFirstGridPointInDegrees")
    lat_span = get_key("latitudeOfLastGridPointInDegrees") - first_lat
    if lat_span == 0:
        raise RefusedFileError("the grid's first and last latitudes are equal.")
    row_positions = (lats - first_lat) / lat_span * (row_count - 1)

    lon_sign = -1 if get_key("iScansNegatively") else 1
    first_lon = get_key("longitudeOfFirstGridPointInDegrees")
    lon_span = (lon_sign * (get_key("longitudeOfLastGridPointInDegrees") - first_lon)) % 360 or 360
    lon_step = lon_span / (column_count - 1)
    lon_offsets = (lon_sign * (lons - first_lon) + EDGE_TOLERANCE * lon_step / 2) % 360
    is_global = abs(lon_span + lon_step - 360) < lon_step / 2

    rows, row_weights = find_axis_nodes(row_positions, row_count)
    # On a global grid, one more cell joins the last column to the first.
    columns, column_weights = find_axis_nodes(lon_offsets / lon_step, column_count + is_global)
    columns %= column_count
    row_stride, column_stride = (
        (1, row_count) if get_key("jPointsAreConsecutive") else (column_count, 1)
    )
    return GridSampler(
        point_count=column_count * row_count,
        node_indexes=(rows[:, None] * row_stride + columns * column_stride).reshape(4, -1),
        weights=(row_weights[:, None] * column_weights).reshape(4, -1),
        vector_rotations=np.exp(-1j * north_bearings),
    )


def find_axis_nodes(positions: Values, node_count: int) -> tuple[Values, Values]:
    """Return the two nodes around each fractional position and their weights: (2, spots) each."""
    clipped_positions = np.clip(positions, 0, node_count - 1)
    is_inside = np.abs(positions - clipped_positions) <= EDGE_TOLERANCE
    lower_nodes = np.minimum(clipped_positions.astype(int), node_count - 2)
    fractions = clipped_positions - lower_nodes
    nodes = np.stack([lower_nodes, lower_nodes + 1])
    return nodes, np.stack([1 - fractions, fractions]) * is_inside


def rotate_coordinates(
    lats: Values, lons: Values, pole_lat: float, pole_lon: float
) -> tuple[Values, Values]:
    """Convert to the coordinates of a grid whose south pole is at `pole_lat`, `pole_lon`."""
    lat, lon, tilt = np.radians(lats), np.radians(lons - pole_lon), np.radians(90 + pole_lat)
    x, y, z = np.cos(lat) * np.cos(lon), np.cos(lat) * np.sin(lon), np.sin(lat)
    rotated_x = np.cos(tilt) * x + np.sin(tilt) * z
    rotated_z = np.cos(tilt) * z - np.sin(tilt) * x
    rotated_lats = np.arctan2(rotated_z, np.hypot(rotated_x, y))
    return np.degrees(rotated_lats), np.degrees(np.arctan2(y, rotated_x))


def compute_bearings(lats: Values, lons: Values, target_lat: float, target_lon: float) -> Values:
    """Return the great-circle bearing in radians from each position to the target."""
    lat, target = np.radians(lats), np.radians(target_lat)
    lon_difference = np.radians(target_lon - lons)
    east = np.sin(lon_difference) * np.cos(target)
    north = np.cos(lat) * np.sin(target) - np.sin(lat) * np.cos(target) * np.cos(lon_difference)
    return np.asarray(np.arctan2(east, north))
