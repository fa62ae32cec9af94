"""A spot's recent readings, thinned for the chart."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import extract, func, select

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.wind.compass import average_directions
from refolo.wind.models import Spot, WindReading
from refolo.wind.readings import Sample

HISTORY_DURATION = timedelta(hours=6)
BUCKET_DURATION = timedelta(minutes=10)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_bucket_start(time: datetime) -> datetime:
    return time - (time - EPOCH) % BUCKET_DURATION


def list_history(spot: Spot) -> list[Sample]:
    """Return one sample per BUCKET_DURATION that has readings, oldest first."""
    # The window starts on a bucket boundary, so the response changes only when its data does.
    start_time = get_bucket_start(get_current_time() - HISTORY_DURATION) + BUCKET_DURATION
    bucket_number = func.floor(extract("epoch", WindReading.minute) / BUCKET_DURATION.seconds)
    buckets = db.session.execute(
        select(
            func.max(WindReading.time),
            func.avg(WindReading.speed_kn),
            func.max(WindReading.gust_kn),
            func.array_remove(func.array_agg(WindReading.dir_deg), None),
        )
        .where(
            WindReading.spot_id == (spot.source_spot_id or spot.id),
            WindReading.minute >= start_time,
        )
        .group_by(bucket_number)
        .order_by(func.max(WindReading.time))
    )
    return [
        Sample(time, speed_kn, gust_kn, average_directions(directions_deg))
        for time, speed_kn, gust_kn, directions_deg in buckets
    ]
