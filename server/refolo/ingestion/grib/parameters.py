"""Identifies the parameter of a GRIB message."""

from enum import Enum, auto

import eccodes


class Parameter(Enum):
    WIND_U = auto()
    WIND_V = auto()
    GUST = auto()
    TEMPERATURE = auto()
    PRESSURE = auto()
    WAVE_HEIGHT = auto()
    CURRENT_U = auto()
    CURRENT_V = auto()


PARAMETER_BY_SHORT_NAME = {
    "10u": Parameter.WIND_U,
    "10v": Parameter.WIND_V,
    "gust": Parameter.GUST,
    "i10fg": Parameter.GUST,
    "2t": Parameter.TEMPERATURE,
    "msl": Parameter.PRESSURE,
    "prmsl": Parameter.PRESSURE,
    "swh": Parameter.WAVE_HEIGHT,
}
# Maxima over the preceding interval. At the start of a run they are zero, not a forecast.
MAX_GUST_SHORT_NAMES = {"10fg", "10fg3", "10fg6", "max_i10fg"}

# ecCodes names these differently from centre to centre, or not at all.
FIRST_LOCAL_GRIB1_TABLE = 128
PARAMETER_BY_GRIB1_NUMBER = {
    2: Parameter.PRESSURE,
    49: Parameter.CURRENT_U,
    50: Parameter.CURRENT_V,
    100: Parameter.WAVE_HEIGHT,
    180: Parameter.GUST,
}
GRIB2_NUMBER_KEYS = ("discipline", "parameterCategory", "parameterNumber")
PARAMETER_BY_GRIB2_NUMBERS: dict[tuple[int, ...], Parameter] = {
    (0, 2, 22): Parameter.GUST,
    (10, 0, 3): Parameter.WAVE_HEIGHT,
    (10, 1, 2): Parameter.CURRENT_U,
    (10, 1, 3): Parameter.CURRENT_V,
}


def find_parameter(message: int) -> Parameter | None:
    """Return None for a message that is not imported."""
    short_name = eccodes.codes_get_string(message, "shortName")
    if short_name in PARAMETER_BY_SHORT_NAME:
        return PARAMETER_BY_SHORT_NAME[short_name]
    if short_name in MAX_GUST_SHORT_NAMES:
        return Parameter.GUST if eccodes.codes_get_long(message, "endStep") else None

    if eccodes.codes_get_long(message, "edition") == 2:
        numbers = tuple(eccodes.codes_get_long(message, key) for key in GRIB2_NUMBER_KEYS)
        return PARAMETER_BY_GRIB2_NUMBERS.get(numbers)
    if eccodes.codes_get_long(message, "table2Version") >= FIRST_LOCAL_GRIB1_TABLE:
        return None
    return PARAMETER_BY_GRIB1_NUMBER.get(eccodes.codes_get_long(message, "indicatorOfParameter"))
