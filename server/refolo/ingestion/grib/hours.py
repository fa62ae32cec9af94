"""Interpolates a model's time steps to whole hours."""

import math
from collections.abc import Sequence
from datetime import UTC, datetime

import numpy as np

from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.grib.grids import Values
from refolo.ingestion.grib.messages import Steps
from refolo.ingestion.limits import MAX_GRIB_HOURS

HOUR_SECONDS = 3600
MAX_STEP_SECONDS = 24 * HOUR_SECONDS


def combine_components(u_steps: Steps, v_steps: Steps) -> Steps:
    """Return the vectors of the times that have both components."""
    return {time: u_steps[time] + v_steps[time] for time in u_steps.keys() & v_steps.keys()}


def list_whole_hours(steps: Steps) -> list[datetime]:
    first_hour = math.ceil(min(steps).timestamp() / HOUR_SECONDS)
    last_hour = math.floor(max(steps).timestamp() / HOUR_SECONDS)
    if last_hour - first_hour > MAX_GRIB_HOURS:
        raise RefusedFileError(f"A run spans more than {MAX_GRIB_HOURS} hours.")
    hour_numbers = range(first_hour, last_hour + 1)
    return [datetime.fromtimestamp(number * HOUR_SECONDS, UTC) for number in hour_numbers]


def interpolate_steps(steps: Steps, hours: Sequence[datetime], spot_count: int) -> Values:
    """Return an array of shape (hours, spots). It is NaN outside the steps and in long gaps."""
    if not steps:
        return np.full((len(hours), spot_count), np.nan)

    step_times = sorted(steps)
    step_values = np.array([steps[time] for time in step_times])
    step_seconds = np.array([time.timestamp() for time in step_times])
    hour_seconds = np.array([hour.timestamp() for hour in hours])

    # Both indexes are equal for an hour that is itself a step.
    previous_indexes = np.searchsorted(step_seconds, hour_seconds, side="right") - 1
    next_indexes = np.searchsorted(step_seconds, hour_seconds, side="left")
    is_covered = (previous_indexes >= 0) & (next_indexes < len(step_times))
    next_indexes = np.minimum(next_indexes, len(step_times) - 1)

    durations = step_seconds[next_indexes] - step_seconds[previous_indexes]
    fractions = (hour_seconds - step_seconds[previous_indexes]) / np.maximum(durations, 1)
    previous_values, next_values = step_values[previous_indexes], step_values[next_indexes]
    values = previous_values + (next_values - previous_values) * fractions[:, None]
    return np.where((is_covered & (durations <= MAX_STEP_SECONDS))[:, None], values, np.nan)
