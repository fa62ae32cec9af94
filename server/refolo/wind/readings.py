"""Stores station readings, one a minute for each spot, and finds the latest."""

from collections.abc import Iterable
from dataclasses import asdict, dataclass, replace
from datetime import UTC, datetime, timedelta
from typing import Any

from sqlalchemy import Select, case, func, select, true
from sqlalchemy.dialects.postgresql import insert

from refolo.extensions import db
from refolo.wind.compass import normalize_direction
from refolo.wind.models import Spot, WindReading

# An older reading is outdated: it fires no alert and is not shown as the current wind.
MAX_READING_AGE = timedelta(minutes=60)
# How far a station's clock may run ahead.
MAX_CLOCK_SKEW = timedelta(minutes=5)


@dataclass(frozen=True)
class Sample:
    """One measurement as a station sent it, in knots. None is a missing value."""

    time: datetime
    speed_kn: float
    gust_kn: float | None = None
    dir_deg: float | None = None


def round_sample(sample: Sample) -> Sample:
    return Sample(
        time=sample.time.astimezone(UTC).replace(microsecond=0),
        speed_kn=round(sample.speed_kn, 1),
        gust_kn=None if sample.gust_kn is None else round(sample.gust_kn, 1),
        dir_deg=None if sample.dir_deg is None else normalize_direction(sample.dir_deg),
    )


def find_highest_gust(gusts_kn: Iterable[float | None]) -> float | None:
    return max((gust_kn for gust_kn in gusts_kn if gust_kn is not None), default=None)


def merge_by_minute(samples: Iterable[Sample]) -> dict[datetime, Sample]:
    """Return each minute's newest sample with that minute's highest gust, oldest minute first."""
    sample_by_minute: dict[datetime, Sample] = {}
    for sample in sorted(map(round_sample, samples), key=lambda sample: sample.time):
        minute = sample.time.replace(second=0)
        previous_sample = sample_by_minute.get(minute, sample)
        gust_kn = find_highest_gust([previous_sample.gust_kn, sample.gust_kn])
        sample_by_minute[minute] = replace(sample, gust_kn=gust_kn)
    return sample_by_minute


def store_readings(spot_id: str, samples: Iterable[Sample]) -> int:
    """Merge `samples` into the readings of `spot_id`. Return the number of minutes written.

    The upsert applies the rule of `merge_by_minute` to the stored row, so repeated, late and
    concurrent uploads give the same result. Rows are locked in time order, which avoids deadlocks.
    """
    rows = [
        {"spot_id": spot_id, "minute": minute, **asdict(sample)}
        for minute, sample in merge_by_minute(samples).items()
    ]
    if not rows:
        return 0

    statement = insert(WindReading)
    uploaded = statement.excluded
    is_newer = uploaded.time >= WindReading.time
    upsert = statement.on_conflict_do_update(
        index_elements=[WindReading.spot_id, WindReading.minute],
        set_={
            "time": func.greatest(uploaded.time, WindReading.time),
            "speed_kn": case((is_newer, uploaded.speed_kn), else_=WindReading.speed_kn),
            "dir_deg": case((is_newer, uploaded.dir_deg), else_=WindReading.dir_deg),
            # GREATEST ignores NULL.
            "gust_kn": func.greatest(uploaded.gust_kn, WindReading.gust_kn),
        },
    )
    db.session.connection().execute(upsert, rows)
    return len(rows)


def build_latest_readings_query() -> Select[Any]:
    """Select `spot_id, time, speed_kn, gust_kn, dir_deg` for each spot that has a reading.

    A spot with a `source_spot_id` gets the reading of that spot. The lateral join reads one index
    entry per spot, whatever the size of the table.
    """
    latest = (
        select(WindReading.time, WindReading.speed_kn, WindReading.gust_kn, WindReading.dir_deg)
        .where(WindReading.spot_id == func.coalesce(Spot.source_spot_id, Spot.id))
        .order_by(WindReading.minute.desc())
        .limit(1)
        .lateral("latest")
    )
    return select(Spot.id.label("spot_id"), *latest.c).join_from(Spot, latest, true())
