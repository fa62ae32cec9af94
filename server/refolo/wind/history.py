"""A spot's recent readings, thinned for the chart."""

from datetime import UTC, datetime, timedelta
from itertools import groupby
from statistics import fmean

from sqlalchemy import select

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.wind.compass import average_directions
from refolo.wind.models import Spot, WindReading
from refolo.wind.readings import Sample, find_highest_gust

HISTORY_DURATION = timedelta(hours=6)
BUCKET_DURATION = timedelta(minutes=10)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_bucket_start(time: datetime) -> datetime:
    return time - (time - EPOCH) % BUCKET_DURATION


def summarize_bucket(readings: list[WindReading]) -> Sample:
    return Sample(
        time=readings[-1].time,
        speed_kn=round(fmean(reading.speed_kn for reading in readings), 1),
        gust_kn=find_highest_gust(reading.gust_kn for reading in readings),
        dir_deg=average_directions(
            [reading.dir_deg for reading in readings if reading.dir_deg is not None]
        ),
    )


def list_history(spot: Spot) -> list[Sample]:
    """Return one sample per BUCKET_DURATION that has readings, oldest first."""
    # The window starts on a bucket boundary, so the response changes only when its data does.
    start_time = get_bucket_start(get_current_time() - HISTORY_DURATION) + BUCKET_DURATION
    readings = db.session.scalars(
        select(WindReading)
        .where(
            WindReading.spot_id == (spot.source_spot_id or spot.id),
            WindReading.minute >= start_time,
        )
        .order_by(WindReading.minute)
    )
    buckets = groupby(readings, key=lambda reading: get_bucket_start(reading.minute))
    return [summarize_bucket(list(bucket_readings)) for _, bucket_readings in buckets]
