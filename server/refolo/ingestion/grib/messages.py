"""Reads a GRIB file one message at a time and keeps only the values at the spots."""

import time
from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime
from itertools import count
from pathlib import Path
from typing import BinaryIO

import eccodes
import numpy as np

from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.grib.grids import GridSampler, Values, create_sampler
from refolo.ingestion.grib.parameters import Parameter, find_parameter
from refolo.wind.models import Spot

# A vector is the complex number east + i * north, and the sum of its two components.
UNIT_VECTOR_BY_PARAMETER = {
    Parameter.WIND_U: 1,
    Parameter.WIND_V: 1j,
    Parameter.CURRENT_U: 1,
    Parameter.CURRENT_V: 1j,
}

# A back-office upload is read inside a gevent worker, which serves other requests during a sleep.
YIELD_SECONDS = 0.000_001

# One value per spot, by validity time.
Steps = dict[datetime, Values]
Run = dict[Parameter, Steps]


@contextmanager
def open_grib_file(path: Path) -> Iterator[BinaryIO]:
    """Open `path` so that ecCodes returns each field of a GRIB2 message, not only the first."""
    eccodes.codes_grib_multi_support_on()
    with path.open("rb") as stream:
        try:
            yield stream
        finally:
            # Otherwise the unread fields of a refused file would be returned for the next file.
            eccodes.codes_grib_multi_support_reset_file(stream)


class GribReader:
    def __init__(self, spots: Sequence[Spot], parameters: Collection[Parameter]) -> None:
        self.parameters = parameters
        self.lats = np.array([spot.lat for spot in spots], dtype=float)
        self.lons = np.array([spot.lon for spot in spots], dtype=float)
        self.sampler_by_grid_hash: dict[str, GridSampler] = {}
        self.run_by_issue_time: dict[datetime, Run] = defaultdict(lambda: defaultdict(dict))

    def read_runs(self, path: Path) -> dict[datetime, Run]:
        with open_grib_file(path) as stream:
            for message_number in count(1):
                time.sleep(YIELD_SECONDS)
                with locate_refusal(f"Message {message_number}"):
                    try:
                        message = eccodes.codes_grib_new_from_file(stream)
                        if message is None:
                            break
                        try:
                            self.read_message(message)
                        finally:
                            eccodes.codes_release(message)
                    except eccodes.CodesInternalError as error:
                        raise RefusedFileError(f"it is truncated or damaged ({error}).") from error
        return self.run_by_issue_time

    def read_message(self, message: int) -> None:
        parameter = find_parameter(message)
        if parameter is None or parameter not in self.parameters:
            return

        sampler = self.get_sampler(message)
        # A damaged count would make the decoder allocate gigabytes.
        value_count = eccodes.codes_get_size(message, "values")
        if value_count != sampler.point_count:
            raise RefusedFileError(f"it has {value_count} values for {sampler.point_count} points.")
        missing_value = eccodes.codes_get_double(message, "missingValue")
        values = sampler.sample_values(eccodes.codes_get_values(message), missing_value)
        if parameter in UNIT_VECTOR_BY_PARAMETER:
            values = values * UNIT_VECTOR_BY_PARAMETER[parameter] * sampler.vector_rotations

        steps = self.run_by_issue_time[read_time(message, "dataDate", "dataTime")][parameter]
        validity_time = read_time(message, "validityDate", "validityTime")
        # Where several grids hold the same field, the first that covers a spot wins.
        if validity_time in steps:
            values = np.where(np.isnan(steps[validity_time]), values, steps[validity_time])
        steps[validity_time] = values

    def get_sampler(self, message: int) -> GridSampler:
        grid_hash = eccodes.codes_get_string(message, "md5GridSection")
        if grid_hash not in self.sampler_by_grid_hash:
            self.sampler_by_grid_hash[grid_hash] = create_sampler(message, self.lats, self.lons)
        return self.sampler_by_grid_hash[grid_hash]


def read_time(message: int, date_key: str, time_key: str) -> datetime:
    date = eccodes.codes_get_long(message, date_key)
    time = eccodes.codes_get_long(message, time_key)
    try:
        year, month, day = date // 10000, date // 100 % 100, date % 100
        return datetime(year, month, day, time // 100, time % 100, tzinfo=UTC)
    except (ValueError, OverflowError) as error:
        raise RefusedFileError(f"{date_key} {date} {time:04} is not a valid time.") from error
