from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from refolo.accounts.models import UserStatus
from refolo.alerts.delivery import BATCH_SIZE
from refolo.alerts.models import AlertNotification
from refolo.alerts.tasks import check_alerts, prune_notifications, retry_notifications
from refolo.clock import get_current_time
from refolo.context import SERVICES_KEY, get_services
from refolo.extensions import db
from refolo.services import PushPayload
from tests.alerts.factories import AlertNotificationFactory, PushUserFactory, create_matching_alert
from tests.support.client import run_concurrently
from tests.support.factories import SpotFactory


@pytest.fixture
def undelivered_alert(push_sender):
    """An alert that fired while the push transport was failing. The transport has recovered."""
    alert = create_matching_alert()
    push_sender.error = ConnectionError()
    check_alerts()
    push_sender.error = None
    return alert


def test_push_describes_the_reading_and_links_to_the_spot(push_sender):
    alert = create_matching_alert(spot=SpotFactory(id="pellaro", name="Pellaro"))

    check_alerts()

    expected_payload = PushPayload(
        title="Wind at Pellaro",
        body="18 kn from W, gusts 24 kn. Measured at 12:00.",
        url="refolo://spots/pellaro",
    )
    assert push_sender.sent == [(alert.user.push_token, expected_payload)]


def test_delivered_push_is_not_sent_again(push_sender):
    create_matching_alert()
    check_alerts()

    retry_notifications()

    assert len(push_sender.sent) == 1


@pytest.mark.usefixtures("undelivered_alert")
def test_failed_push_is_retried(push_sender):
    retry_notifications()

    assert len(push_sender.sent) == 1


@pytest.mark.usefixtures("undelivered_alert")
def test_failed_push_is_dropped_once_the_reading_is_outdated(push_sender, time_machine):
    time_machine.shift(timedelta(minutes=61))

    retry_notifications()

    assert push_sender.sent == []
    assert db.session.scalar(select(AlertNotification.is_push_pending)) is False


def test_retry_does_not_reach_the_next_member_on_the_phone(
    undelivered_alert, push_sender, client, member_headers
):
    token = undelivered_alert.user.push_token
    client.put("/me/push-token", json={"token": token}, headers=member_headers)

    retry_notifications()

    assert push_sender.sent == []


def test_concurrent_retries_send_each_push_once(app, push_sender):
    notifications = AlertNotificationFactory.create_batch(BATCH_SIZE + 5, is_push_pending=True)

    def run_job(_index):
        with app.app_context():
            retry_notifications()

    run_concurrently(run_job, 4)

    assert len(push_sender.sent) == len(notifications)


def test_failing_batch_does_not_block_later_notifications(push_sender, monkeypatch):
    *_, last = AlertNotificationFactory.create_batch(BATCH_SIZE + 1, is_push_pending=True)

    def reject_other_tokens(token, _payload):
        if token != last.user.push_token:
            raise ConnectionError
        push_sender.sent.append(token)

    monkeypatch.setattr(push_sender, "send", reject_other_tokens)

    retry_notifications()

    assert push_sender.sent == [last.user.push_token]


def test_failure_log_omits_the_token(push_sender, caplog):
    token = create_matching_alert().user.push_token
    push_sender.error = ValueError(f"Unknown token {token}")

    check_alerts()

    [record] = caplog.records
    assert record.error_type == "ValueError"
    assert token not in str(vars(record))


def test_member_with_notifications_off_gets_no_push(push_sender):
    create_matching_alert(user=PushUserFactory(notifications_enabled=False))

    check_alerts()

    assert push_sender.sent == []


def test_notification_is_recorded_and_not_retried_without_a_transport(app):
    app.extensions[SERVICES_KEY] = replace(get_services(), push_sender=None)
    create_matching_alert()

    check_alerts()

    assert db.session.scalars(select(AlertNotification.is_push_pending)).all() == [False]


def test_no_email_is_sent_by_default(mailer):
    create_matching_alert()

    check_alerts()

    assert mailer.sent == []


def test_member_who_opted_in_gets_an_email(mailer):
    alert = create_matching_alert(user=PushUserFactory(email_alerts_enabled=True, push_token=None))

    check_alerts()

    [message] = mailer.sent
    assert message.recipients == [alert.user.email]
    assert "18 kn from W" in message.body
    assert f"http://localhost/share/spots/{alert.spot_id}" in message.body


def test_email_retry_does_not_repeat_the_push(mailer, push_sender):
    create_matching_alert(user=PushUserFactory(email_alerts_enabled=True))
    mailer.error = ConnectionError()
    check_alerts()
    mailer.error = None

    retry_notifications()

    assert (len(mailer.sent), len(push_sender.sent)) == (1, 1)


@pytest.mark.parametrize(
    "user_values",
    [{"email_alerts_enabled": False}, {"email_alerts_enabled": True, "status": UserStatus.DELETED}],
)
def test_pending_email_is_not_sent_after_opt_out_or_deletion(mailer, user_values):
    AlertNotificationFactory(user=PushUserFactory(**user_values), is_email_pending=True)

    retry_notifications()

    assert mailer.sent == []


def test_notifications_are_deleted_after_30_days():
    AlertNotificationFactory(fired_at=get_current_time() - timedelta(days=31))
    recent_notification = AlertNotificationFactory(fired_at=get_current_time() - timedelta(days=29))

    prune_notifications()

    assert db.session.scalars(select(AlertNotification.id)).all() == [recent_notification.id]
