"""Matches every alert against the latest readings, in one statement."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    DateTime,
    Double,
    Integer,
    Select,
    Text,
    and_,
    case,
    cast,
    column,
    func,
    insert,
    literal,
    or_,
    select,
    update,
    values,
)

from refolo.accounts.models import User, UserStatus
from refolo.alerts.models import AlertNotification, WindAlert
from refolo.clock import get_current_time
from refolo.context import get_config
from refolo.extensions import db
from refolo.wind.compass import COMPASS_POINTS, get_point_degrees
from refolo.wind.readings import MAX_READING_AGE, build_latest_readings_query

MIN_FIRING_INTERVAL = timedelta(hours=6)
DIRECTION_TOLERANCE_DEG = 22.5


def fire_matching_alerts() -> None:
    """Set `last_fired_at` on each matching alert and insert its notification, atomically.

    PostgreSQL re-evaluates the conditions of a row that a concurrent run has updated, so an alert
    fires once however many runs overlap.
    """
    now = get_current_time()
    readings = load_current_readings(now)
    if readings is None:
        return
    fired_alerts = (
        update(WindAlert)
        .where(
            WindAlert.user_id == User.id,
            User.status == UserStatus.ACTIVE,
            build_wind_condition(readings),
            build_schedule_condition(now),
        )
        .values(last_fired_at=now)
        .returning(
            WindAlert.user_id,
            WindAlert.spot_id,
            User.push_token.is_not(None).label("is_push_pending"),
            User.email_alerts_enabled.label("is_email_pending"),
        )
        .cte("fired_alerts")
    )
    notifications = build_notifications_query(fired_alerts, readings, now)
    db.session.execute(
        insert(AlertNotification).from_select(notifications.selected_columns.keys(), notifications)
    )


def find_matching_points(dir_deg: int | None) -> list[str]:
    """Return the compass points within DIRECTION_TOLERANCE_DEG of `dir_deg`."""
    if dir_deg is None:
        return []
    return [
        point.value
        for point in COMPASS_POINTS
        if abs((get_point_degrees(point) - dir_deg + 180) % 360 - 180) <= DIRECTION_TOLERANCE_DEG
    ]


def load_current_readings(now: datetime) -> CTE | None:
    """Return each spot's latest reading as a VALUES table, or None if all are outdated."""
    rows = [
        (
            reading.spot_id,
            reading.time,
            reading.speed_kn,
            cast(reading.gust_kn, Double),
            cast(reading.dir_deg, Integer),
            find_matching_points(reading.dir_deg),
        )
        for reading in db.session.execute(build_latest_readings_query())
        if now - reading.time <= MAX_READING_AGE
    ]
    table = values(
        column("spot_id", Text),
        column("time", DateTime(timezone=True)),
        column("speed_kn", Double),
        column("gust_kn", Double),
        column("dir_deg", Integer),
        column("matching_points", ARRAY(Text)),
    )
    return table.data(rows).cte("readings") if rows else None


def build_wind_condition(readings: CTE) -> ColumnElement[bool]:
    return and_(
        WindAlert.spot_id == readings.c.spot_id,
        WindAlert.min_kn <= readings.c.speed_kn,
        or_(WindAlert.max_kn.is_(None), WindAlert.max_kn >= readings.c.speed_kn),
        or_(
            func.cardinality(WindAlert.directions) == 0,
            WindAlert.directions.overlap(readings.c.matching_points),
        ),
    )


def build_schedule_condition(now: datetime) -> ColumnElement[bool]:
    region_time = now.astimezone(get_config().region.time_zone)
    has_started = WindAlert.from_hour <= region_time.hour
    has_not_ended = WindAlert.to_hour > region_time.hour
    is_active_hour = case(
        (WindAlert.from_hour.is_(None), True),
        (WindAlert.from_hour < WindAlert.to_hour, and_(has_started, has_not_ended)),
        else_=or_(has_started, has_not_ended),
    )
    return and_(
        WindAlert.enabled,
        WindAlert.active_days.contains([region_time.isoweekday() % 7]),
        is_active_hour,
        or_(
            WindAlert.last_fired_at.is_(None),
            WindAlert.last_fired_at <= now - MIN_FIRING_INTERVAL,
        ),
    )


def build_notifications_query(fired_alerts: CTE, readings: CTE, now: datetime) -> Select[Any]:
    """Select one notification per member and spot, even if several of their alerts fired."""
    recipients = select(fired_alerts).distinct().subquery()
    return select(
        recipients,
        literal(now).label("fired_at"),
        readings.c.time.label("reading_time"),
        readings.c.speed_kn,
        readings.c.gust_kn,
        readings.c.dir_deg,
    ).join(readings, readings.c.spot_id == recipients.c.spot_id)
