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


# WMO code table 4.5 (GRIB2) and table 3 (GRIB1).
GRIB2_SURFACE, GRIB2_SEA_LEVEL, GRIB2_HEIGHT = 1, 101, 103
GRIB1_HEIGHT = 105
FIRST_LOCAL_GRIB1_TABLE = 128

Level = tuple[int, int]

# Wave models put their 10 m wind at the surface.
GRIB2_WIND_LEVELS = [(GRIB2_HEIGHT, 10), (GRIB2_SURFACE, 0), (GRIB2_SURFACE, 1)]
# Each parameter has the levels, as (type, value), at which it is imported. None is any level.
DEFINITION_BY_GRIB2_NUMBERS: dict[tuple[int, ...], tuple[Parameter, list[Level] | None]] = {
    (0, 2, 2): (Parameter.WIND_U, GRIB2_WIND_LEVELS),
    (0, 2, 3): (Parameter.WIND_V, GRIB2_WIND_LEVELS),
    (0, 2, 22): (Parameter.GUST, GRIB2_WIND_LEVELS),
    (0, 0, 0): (Parameter.TEMPERATURE, [(GRIB2_HEIGHT, 2)]),
    (0, 3, 0): (Parameter.PRESSURE, [(GRIB2_SEA_LEVEL, 0)]),
    (0, 3, 1): (Parameter.PRESSURE, None),
    (10, 0, 3): (Parameter.WAVE_HEIGHT, None),
    (10, 1, 2): (Parameter.CURRENT_U, None),
    (10, 1, 3): (Parameter.CURRENT_V, None),
}
DEFINITION_BY_GRIB1_NUMBER: dict[int, tuple[Parameter, list[Level] | None]] = {
    33: (Parameter.WIND_U, [(GRIB1_HEIGHT, 10)]),
    34: (Parameter.WIND_V, [(GRIB1_HEIGHT, 10)]),
    180: (Parameter.GUST, None),
    11: (Parameter.TEMPERATURE, [(GRIB1_HEIGHT, 2)]),
    2: (Parameter.PRESSURE, None),
    100: (Parameter.WAVE_HEIGHT, None),
    49: (Parameter.CURRENT_U, None),
    50: (Parameter.CURRENT_V, None),
}
PARAMETER_BY_SHORT_NAME = {
    "10u": Parameter.WIND_U,
    "10v": Parameter.WIND_V,
    **dict.fromkeys(["gust", "i10fg", "10fg", "10fg3", "max_i10fg"], Parameter.GUST),
    "2t": Parameter.TEMPERATURE,
    **dict.fromkeys(["msl", "prmsl"], Parameter.PRESSURE),
    "swh": Parameter.WAVE_HEIGHT,
}
INSTANT_GUST_SHORT_NAMES = ("gust", "i10fg")


def find_parameter(message: int) -> Parameter | None:
    """Return None for a message that is not imported.

    The WMO numbers come first: resolving `shortName` costs as much as decoding a small grid.
    """
    if eccodes.codes_get_long(message, "edition") == 2:
        parameter = find_grib2_parameter(message)
        is_statistic = eccodes.codes_is_defined(message, "typeOfStatisticalProcessing")
    elif eccodes.codes_get_long(message, "table2Version") < FIRST_LOCAL_GRIB1_TABLE:
        return find_grib1_parameter(message)
    else:
        short_name = eccodes.codes_get_string(message, "shortName")
        parameter = PARAMETER_BY_SHORT_NAME.get(short_name)
        is_statistic = parameter is Parameter.GUST and short_name not in INSTANT_GUST_SHORT_NAMES

    if not is_statistic:
        return parameter
    # Of the statistics over an interval, only the maximum gust is used. At step 0 it is empty.
    is_usable = parameter is Parameter.GUST and eccodes.codes_get_long(message, "endStep") > 0
    return parameter if is_usable else None


def read_integers(message: int, *keys: str) -> tuple[int, ...]:
    return tuple(eccodes.codes_get_long(message, key) for key in keys)


def find_grib2_parameter(message: int) -> Parameter | None:
    numbers = read_integers(message, "discipline", "parameterCategory", "parameterNumber")
    parameter, levels = DEFINITION_BY_GRIB2_NUMBERS.get(numbers, (None, None))
    if levels and read_integers(message, "typeOfFirstFixedSurface", "level") not in levels:
        return None
    return parameter


def find_grib1_parameter(message: int) -> Parameter | None:
    number = eccodes.codes_get_long(message, "indicatorOfParameter")
    parameter, levels = DEFINITION_BY_GRIB1_NUMBER.get(number, (None, None))
    if levels and read_integers(message, "indicatorOfTypeOfLevel", "level") not in levels:
        return None
    return parameter
