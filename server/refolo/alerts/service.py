"""A member's wind alerts and their history."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import delete, func, select
from sqlalchemy.orm import joinedload

from refolo.accounts.models import User
from refolo.accounts.ownership import find_by_idempotency_key, lock_user
from refolo.alerts.models import AlertNotification, WindAlert
from refolo.api.pagination import Page, paginate
from refolo.clock import get_current_time
from refolo.errors import ConflictError, InvalidInputError, NotFoundError
from refolo.extensions import db
from refolo.wind.compass import COMPASS_POINTS
from refolo.wind.service import get_spot

MAX_ALERT_COUNT = 10
NOTIFICATION_RETENTION = timedelta(days=30)


def list_alerts(user: User) -> Sequence[WindAlert]:
    return db.session.scalars(
        select(WindAlert)
        .where(WindAlert.user_id == user.id)
        .options(joinedload(WindAlert.spot))
        .order_by(WindAlert.created_at, WindAlert.id)
    ).all()


def lock_own_alert(user: User, alert_id: str) -> WindAlert:
    """Return the alert, locked so that concurrent updates are validated one after the other."""
    alert = db.session.scalar(
        select(WindAlert)
        .where(WindAlert.id == alert_id, WindAlert.user_id == user.id)
        .with_for_update()
    )
    if alert is None:
        raise NotFoundError("alert", alert_id)
    return alert


def create_alert(user: User, values: dict[str, Any], idempotency_key: str | None) -> WindAlert:
    lock_user(user)
    if existing_alert := find_by_idempotency_key(WindAlert, user, idempotency_key):
        return existing_alert
    check_alert_limit(user)

    alert = WindAlert(
        user_id=user.id, idempotency_key=idempotency_key, directions=[], active_days=list(range(7))
    )
    apply_values(alert, values)
    db.session.add(alert)
    return alert


def update_alert(user: User, alert_id: str, values: dict[str, Any]) -> WindAlert:
    alert = lock_own_alert(user, alert_id)
    apply_values(alert, values)
    return alert


def delete_alert(user: User, alert_id: str) -> None:
    db.session.delete(lock_own_alert(user, alert_id))


def check_alert_limit(user: User) -> None:
    alert_count = db.session.execute(
        select(func.count()).where(WindAlert.user_id == user.id)
    ).scalar_one()
    if alert_count >= MAX_ALERT_COUNT:
        message = f"A member can have at most {MAX_ALERT_COUNT} alerts."
        raise ConflictError("alert_limit_reached", message, {"limit": MAX_ALERT_COUNT})


def apply_values(alert: WindAlert, values: dict[str, Any]) -> None:
    """Set `values` on `alert`, and check the rules that involve more than one field."""
    if "spot_id" in values:
        alert.spot = get_spot(values["spot_id"])
    for name, value in values.items():
        setattr(alert, name, value)
    alert.directions = [point.value for point in COMPASS_POINTS if point in alert.directions]
    alert.active_days = sorted(set(alert.active_days))
    check_speed_range(alert)
    check_hour_range(alert)


def check_speed_range(alert: WindAlert) -> None:
    if alert.max_kn is not None and alert.max_kn <= alert.min_kn:
        message = f"maxKn ({alert.max_kn}) must exceed minKn ({alert.min_kn})."
        raise InvalidInputError("validation_failed", message, {"maxKn": [message]})


def check_hour_range(alert: WindAlert) -> None:
    if alert.from_hour is None and alert.to_hour is None:
        return
    if alert.from_hour is None or alert.to_hour is None or alert.from_hour == alert.to_hour:
        message = "fromHour and toHour must be two different hours, or both null."
        raise InvalidInputError("validation_failed", message, {"toHour": [message]})


def list_notifications(
    user: User, limit: int, cursor: str | None = None
) -> Page[AlertNotification]:
    statement = (
        select(AlertNotification)
        .where(AlertNotification.user_id == user.id)
        .options(joinedload(AlertNotification.spot))
    )
    return paginate(statement, [AlertNotification.id], cursor=cursor, limit=limit)


def delete_old_notifications() -> None:
    oldest_retained_time = get_current_time() - NOTIFICATION_RETENTION
    db.session.execute(
        delete(AlertNotification).where(AlertNotification.fired_at < oldest_retained_time)
    )
