"""Sends pending notifications. Each channel is retried until the reading is outdated."""

import logging
from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from refolo.accounts.models import UserStatus
from refolo.accounts.push import send_push
from refolo.alerts.messages import build_email, build_push_payload
from refolo.alerts.models import AlertNotification
from refolo.clock import get_current_time
from refolo.context import get_services
from refolo.extensions import db
from refolo.wind.readings import MAX_READING_AGE

logger = logging.getLogger(__name__)

# Also the most messages that are sent twice if a worker is killed before it commits.
BATCH_SIZE = 20


@dataclass(frozen=True)
class Channel:
    name: str
    pending_column: InstrumentedAttribute[bool]
    send: Callable[[AlertNotification], None]


def send_by_push(notification: AlertNotification) -> None:
    send_push(notification.user, build_push_payload(notification))


def send_by_email(notification: AlertNotification) -> None:
    user = notification.user
    if user.status == UserStatus.ACTIVE and user.email_alerts_enabled and user.email:
        get_services().send_mail(build_email(notification, user.email))


CHANNELS = [
    Channel("push", AlertNotification.is_push_pending, send_by_push),
    Channel("email", AlertNotification.is_email_pending, send_by_email),
]


def deliver_batch(channel: Channel, after_id: int) -> int | None:
    """Attempt the next pending notifications. Return the last id, or None if there were none.

    The rows stay locked until commit, and a concurrent run skips them.
    """
    notifications = db.session.scalars(
        select(AlertNotification)
        .where(channel.pending_column, AlertNotification.id > after_id)
        .options(
            joinedload(AlertNotification.user, innerjoin=True),
            joinedload(AlertNotification.spot, innerjoin=True),
        )
        .order_by(AlertNotification.id)
        .limit(BATCH_SIZE)
        .with_for_update(of=AlertNotification, skip_locked=True)
        # The token is read at each attempt: it may have moved to another member since the last.
        .execution_options(populate_existing=True)
    ).all()
    for notification in notifications:
        is_outdated = get_current_time() - notification.reading_time > MAX_READING_AGE
        if is_outdated or attempt_delivery(channel, notification):
            setattr(notification, channel.pending_column.key, False)
    return notifications[-1].id if notifications else None


def attempt_delivery(channel: Channel, notification: AlertNotification) -> bool:
    """Return False if the transport raised."""
    try:
        channel.send(notification)
    except Exception as error:
        # The error's message is not logged, because it can contain the token or the address.
        logger.warning(
            "Alert delivery failed",
            extra={
                "channel": channel.name,
                "notification_id": notification.id,
                "error_type": type(error).__name__,
            },
        )
        return False
    return True
