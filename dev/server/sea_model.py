"""A deterministic model of the tide and the tidal current in the Strait of Messina."""

import math
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

TIDAL_PERIOD = timedelta(hours=12, minutes=25)
SPRING_PERIOD = timedelta(days=14.765)
# A high water at Reggio Calabria at springs.
REFERENCE_TIME = datetime(2027, 1, 8, 3, 10, tzinfo=UTC)
# The northward current (montante) starts this long before high water at Reggio Calabria.
FLOOD_LEAD = timedelta(hours=2.5)
NEAP_RATIO = 0.55
SPRING_CURRENT_KN = 5
FLOOD_DIRECTION_DEG = 30


class PortModel(NamedTuple):
    spring_range_m: float
    high_water_delay: timedelta
    # The fraction of the speed in the narrows.
    current_ratio: float


MODEL_BY_PORT_ID = {
    "messina": PortModel(0.14, timedelta(hours=-2.5), 0.4),
    "reggio-calabria": PortModel(0.19, timedelta(), 0.2),
    "villa-san-giovanni": PortModel(0.15, timedelta(minutes=-40), 1),
    "scilla": PortModel(0.19, timedelta(hours=5.5), 0.5),
    "bagnara-calabra": PortModel(0.19, timedelta(hours=5.7), 0.15),
}


def get_spring_ratio(time: datetime) -> float:
    """Return 1 at springs and NEAP_RATIO at neaps."""
    cycle = math.cos(math.tau * ((time - REFERENCE_TIME) / SPRING_PERIOD))
    return NEAP_RATIO + (1 - NEAP_RATIO) * (1 + cycle) / 2


def simulate_tides(
    port_id: str, start: datetime, end: datetime
) -> Iterator[tuple[datetime, bool, float]]:
    """Yield the time, whether it is a high water, and the height in metres of each extreme."""
    model = MODEL_BY_PORT_ID[port_id]
    high_water_time = REFERENCE_TIME + model.high_water_delay
    half_period = TIDAL_PERIOD / 2
    first_index = math.ceil((start - high_water_time) / half_period)
    for index in range(first_index, math.ceil((end - high_water_time) / half_period)):
        time = (high_water_time + index * half_period).replace(second=0)
        is_high = index % 2 == 0
        amplitude_m = model.spring_range_m / 2 * get_spring_ratio(time)
        diurnal_inequality_m = 0.01 if index % 4 < 2 else -0.01
        mean_level_m = model.spring_range_m / 2 + 0.03 + diurnal_inequality_m
        yield time, is_high, round(mean_level_m + (amplitude_m if is_high else -amplitude_m), 2)


def simulate_current(port_id: str, time: datetime) -> tuple[float, int]:
    """Return the speed in knots and the direction that the water flows to."""
    phase = math.tau * ((time - REFERENCE_TIME + FLOOD_LEAD) / TIDAL_PERIOD)
    peak_kn = SPRING_CURRENT_KN * MODEL_BY_PORT_ID[port_id].current_ratio * get_spring_ratio(time)
    speed_kn = peak_kn * math.sin(phase)
    return round(abs(speed_kn), 2), FLOOD_DIRECTION_DEG + (0 if speed_kn >= 0 else 180)
