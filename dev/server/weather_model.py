"""A deterministic model of the wind in the Strait of Messina.

A northerly channel wind peaks in the afternoon, and a scirocco replaces it every few days.
"""

import math
import zlib
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from refolo.wind.compass import normalize_direction

TIME_ZONE = ZoneInfo("Europe/Rome")
THERMAL_PEAK_HOUR = 14
NIGHT_THERMAL_FRACTION = 0.55
SCIROCCO_PERIOD_HOURS = 101
SCIROCCO_DIRECTION_DEG = 160
NOISE_PERIODS_HOURS = (0.23, 0.9, 3.7, 17.0)


@dataclass(frozen=True)
class SiteClimate:
    thermal_peak_kn: float
    thermal_direction_deg: float
    scirocco_peak_kn: float


DEFAULT_CLIMATE = SiteClimate(14, 0, 24)
CLIMATE_BY_SPOT_ID = {
    "bagnara-calabra": SiteClimate(8, 320, 12),
    "capo-dell-armi": SiteClimate(24, 325, 31),
    "capo-peloro": SiteClimate(18, 20, 38),
    "gallico": SiteClimate(18, 350, 22),
    "ganzirri": SiteClimate(15, 35, 32),
    "grotte": SiteClimate(14, 30, 29),
    "messina": SiteClimate(12, 22, 24),
    "punta-pellaro": SiteClimate(22, 350, 20),
    "punta-pezzo": SiteClimate(20, 15, 33),
    "reggio-calabria": SiteClimate(15, 340, 18),
    "scaletta-zanclea": SiteClimate(14, 25, 25),
    "scilla": SiteClimate(10, 40, 14),
    "tremestieri": SiteClimate(17, 20, 27),
    "villa-san-giovanni": SiteClimate(19, 10, 30),
}


def compute_noise(seed: str, epoch_hours: float) -> float:
    """Return a value from -1 to 1 that varies smoothly with `epoch_hours`."""
    phase = zlib.crc32(seed.encode())
    waves = [math.sin(math.tau * epoch_hours / period + phase) for period in NOISE_PERIODS_HOURS]
    return sum(waves) / len(waves)


def compute_pulse(cycle_fraction: float, sharpness: int) -> float:
    """Return 1 at each integer `cycle_fraction`, falling to 0 halfway between."""
    return ((1 + math.cos(math.tau * cycle_fraction)) / 2) ** sharpness


def simulate_wind(spot_id: str, time: datetime) -> tuple[float, float, int]:
    """Return `(speed_kn, gust_kn, dir_deg)` at `spot_id` for the aware datetime `time`."""
    climate = CLIMATE_BY_SPOT_ID.get(spot_id, DEFAULT_CLIMATE)
    epoch_hours = time.timestamp() / 3600
    local_time = time.astimezone(TIME_ZONE)
    local_hour = local_time.hour + local_time.minute / 60

    daylight_weight = compute_pulse((local_hour - THERMAL_PEAK_HOUR) / 24, sharpness=2)
    thermal_fraction = NIGHT_THERMAL_FRACTION + (1 - NIGHT_THERMAL_FRACTION) * daylight_weight
    scirocco_weight = compute_pulse(epoch_hours / SCIROCCO_PERIOD_HOURS, sharpness=6)
    components = [
        (
            climate.thermal_peak_kn * thermal_fraction * (1 - scirocco_weight),
            math.radians(climate.thermal_direction_deg),
        ),
        (climate.scirocco_peak_kn * scirocco_weight, math.radians(SCIROCCO_DIRECTION_DEG)),
    ]
    east_kn = sum(speed * math.sin(angle) for speed, angle in components)
    north_kn = sum(speed * math.cos(angle) for speed, angle in components)

    speed_factor = 1 + 0.13 * compute_noise(f"{spot_id}:speed", epoch_hours)
    gust_factor = 1.3 + 0.1 * compute_noise(f"{spot_id}:gust", epoch_hours)
    veer_deg = 12 * compute_noise(f"{spot_id}:direction", epoch_hours)
    speed_kn = math.hypot(east_kn, north_kn) * speed_factor
    dir_deg = normalize_direction(math.degrees(math.atan2(east_kn, north_kn)) + veer_deg)
    return round(speed_kn, 1), round(speed_kn * gust_factor, 1), dir_deg
