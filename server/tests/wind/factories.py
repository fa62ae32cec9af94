from datetime import UTC, datetime, timedelta

from factory import LazyFunction
from sqlalchemy import select

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.wind.models import ForecastPoint, WindReading
from tests.support.factories import BaseFactory, SpotFactory

NOW = datetime(2026, 6, 1, 10, 30, 45, tzinfo=UTC)
CURRENT_HOUR = datetime(2026, 6, 1, 10, tzinfo=UTC)


class ForecastPointFactory(BaseFactory):
    class Meta:
        model = ForecastPoint

    spot_id = LazyFunction(lambda: SpotFactory().id)
    time = CURRENT_HOUR
    issued_at = LazyFunction(lambda: get_current_time() - timedelta(hours=2))
    speed_kn = 15
    gust_kn = 21
    dir_deg = 20
    air_temp_c = 22


def list_stored_readings():
    """Return `(time, speed_kn, gust_kn, dir_deg)` of every stored reading, oldest first."""
    columns = (WindReading.time, WindReading.speed_kn, WindReading.gust_kn, WindReading.dir_deg)
    return [tuple(row) for row in db.session.execute(select(*columns).order_by(WindReading.time))]
