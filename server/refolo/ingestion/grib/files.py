"""Turns a GRIB1 or GRIB2 file into hourly forecast points, or into current points on request."""

from collections.abc import Sequence
from datetime import datetime
from pathlib import Path
from typing import Any

import numpy as np

from refolo.ingestion.context import ImportContext
from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.grib.grids import Values
from refolo.ingestion.grib.hours import combine_components, interpolate_steps, list_whole_hours
from refolo.ingestion.grib.messages import GribReader, Run
from refolo.ingestion.grib.parameters import Parameter
from refolo.ingestion.options import DataKind, Unit
from refolo.ingestion.records import CurrentRecord, ForecastRecord, ParsedFile
from refolo.ingestion.tables import units
from refolo.wind.models import Spot

CURRENT_PARAMETERS = {Parameter.CURRENT_U, Parameter.CURRENT_V}
FORECAST_PARAMETERS = set(Parameter) - CURRENT_PARAMETERS


def parse_grib(path: Path, context: ImportContext) -> ParsedFile:
    """Model currents are imported only on request, since they would replace the ports' tables."""
    if context.kind is DataKind.CURRENTS:
        return parse_currents(path, context.ports)
    if context.kind not in (None, DataKind.FORECASTS):
        raise RefusedFileError(f"A GRIB file holds forecasts or currents, not {context.kind}.")
    return parse_forecasts(path, context.spots)


def parse_forecasts(path: Path, spots: Sequence[Spot]) -> ParsedFile:
    runs = GribReader(spots, FORECAST_PARAMETERS).read_runs(path)
    wind_runs = {
        issued_at: run
        for issued_at, run in runs.items()
        if run[Parameter.WIND_U].keys() & run[Parameter.WIND_V].keys()
    }
    if not wind_runs:
        raise RefusedFileError(
            "The file has no 10 m wind (10u and 10v at the same time). Concatenate the files of "
            "one run, or set the kind option to currents."
        )
    records = [
        record
        for issued_at, run in wind_runs.items()
        for record in build_forecasts(issued_at, run, spots)
    ]
    covered_spot_ids = {record.spot_id for record in records}
    return ParsedFile(forecasts=records, uncovered_spot_count=len(spots) - len(covered_spot_ids))


def parse_currents(path: Path, ports: Sequence[Spot]) -> ParsedFile:
    runs = GribReader(ports, CURRENT_PARAMETERS).read_runs(path)
    steps = {}
    for _, run in sorted(runs.items()):
        steps.update(combine_components(run[Parameter.CURRENT_U], run[Parameter.CURRENT_V]))
    if not steps:
        raise RefusedFileError("The file has no current (both components at the same time).")

    hours = list_whole_hours(steps)
    vectors = interpolate_steps(steps, hours, len(ports))
    speeds = convert_values(np.abs(vectors), units.CURRENT_SPEED, Unit.METRES_PER_SECOND)
    records = [
        CurrentRecord(port.id, hour, speed_kn, direction if speed_kn else None)
        for hour, *hour_values in zip(hours, speeds, compute_directions(vectors), strict=True)
        for port, speed_kn, direction in zip(ports, *hour_values, strict=True)
        if speed_kn is not None
    ]
    covered_port_ids = {record.port_id for record in records}
    return ParsedFile(currents=records, uncovered_spot_count=len(ports) - len(covered_port_ids))


def build_forecasts(issued_at: datetime, run: Run, spots: Sequence[Spot]) -> list[ForecastRecord]:
    wind_steps = combine_components(run[Parameter.WIND_U], run[Parameter.WIND_V])
    hours = list_whole_hours(wind_steps)
    winds = interpolate_steps(wind_steps, hours, len(spots))

    def interpolate_parameter(parameter: Parameter) -> Values:
        return interpolate_steps(run[parameter], hours, len(spots))

    # Models derive the gust separately, and it can come out below the mean.
    gusts = np.maximum(interpolate_parameter(Parameter.GUST), np.abs(winds))
    columns = [
        convert_values(np.abs(winds), units.WIND_SPEED, Unit.METRES_PER_SECOND),
        convert_values(gusts, units.WIND_SPEED, Unit.METRES_PER_SECOND),
        compute_directions(-winds),
        convert_values(interpolate_parameter(Parameter.TEMPERATURE), units.TEMPERATURE, "K"),
        convert_values(interpolate_parameter(Parameter.PRESSURE), units.PRESSURE, "Pa"),
        convert_values(interpolate_parameter(Parameter.WAVE_HEIGHT), units.WAVE_HEIGHT, "m"),
    ]
    spot_ids = [spot.id for spot in spots]
    return [
        ForecastRecord(spot_id, hour, issued_at, speed_kn, *other_values)
        for hour, *hour_values in zip(hours, *columns, strict=True)
        for spot_id, speed_kn, *other_values in zip(spot_ids, *hour_values, strict=True)
        if speed_kn is not None
    ]


def compute_directions(vectors: Values) -> Any:
    """Return the whole degrees that each vector points to, as nested lists."""
    degrees = np.degrees(np.arctan2(vectors.real, vectors.imag))
    return (np.rint(np.nan_to_num(degrees)).astype(int) % 360).tolist()


def convert_values(values: Values, quantity: units.Quantity, unit: str) -> Any:
    """Return nested lists in the stored unit, with None for NaN. Refuses implausible values."""
    converted = np.round(quantity.convert_unit(values, unit), quantity.decimal_count)
    implausible_values = values[(converted < quantity.minimum) | (converted > quantity.maximum)]
    if len(implausible_values):
        raise RefusedFileError(quantity.describe_range_error(implausible_values[0], unit))
    objects = converted.astype(object)
    objects[np.isnan(converted)] = None
    return objects.tolist()
