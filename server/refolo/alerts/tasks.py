from datetime import timedelta

from refolo.alerts import delivery, firing, service
from refolo.extensions import db
from refolo.jobs import schedule_job


@schedule_job("alerts.check_alerts", timedelta(minutes=15))
def check_alerts() -> None:
    firing.fire_matching_alerts()
    # The notifications are durable before the first message leaves.
    db.session.commit()
    deliver_pending_notifications()


@schedule_job("alerts.retry_notifications", timedelta(minutes=2))
def retry_notifications() -> None:
    deliver_pending_notifications()


@schedule_job("alerts.prune_notifications", timedelta(days=1))
def prune_notifications() -> None:
    service.delete_old_notifications()


def deliver_pending_notifications() -> None:
    for channel in delivery.CHANNELS:
        last_id: int | None = 0
        while last_id is not None:
            last_id = delivery.deliver_batch(channel, after_id=last_id)
            db.session.commit()
