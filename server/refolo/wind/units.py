"""Speed conversions. Speeds are stored in knots."""

from refolo.accounts.models import SpeedUnit

KNOTS_PER_MPH = 0.868976
KNOTS_PER_METRE_PER_SECOND = 1.943844
FACTOR_BY_UNIT = {
    SpeedUnit.KNOTS: 1.0,
    SpeedUnit.KILOMETRES_PER_HOUR: 1.852,
    SpeedUnit.METRES_PER_SECOND: 0.5144,
}


def convert_from_knots(speed_kn: float, unit: SpeedUnit) -> float:
    return speed_kn * FACTOR_BY_UNIT[unit]
