from datetime import datetime, timedelta

import pytest
from sqlalchemy import func, select

from refolo.accounts.models import UserStatus
from refolo.alerts.firing import fire_matching_alerts
from refolo.alerts.models import AlertNotification
from refolo.alerts.tasks import check_alerts
from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.jobs import INTERVAL_BY_JOB_NAME
from tests.alerts.factories import PushUserFactory, WindAlertFactory, create_matching_alert
from tests.support.client import run_concurrently
from tests.support.factories import SpotFactory, WindReadingFactory


def count_notifications():
    return db.session.scalar(select(func.count(AlertNotification.id)))


def test_alerts_are_checked_every_15_minutes():
    assert INTERVAL_BY_JOB_NAME["alerts.check_alerts"] == timedelta(minutes=15)


def test_firing_records_the_time_on_the_alert():
    alert = create_matching_alert()

    check_alerts()

    db.session.refresh(alert)
    assert alert.last_fired_at == get_current_time()


def test_firing_records_the_reading_in_a_notification():
    alert = create_matching_alert()

    check_alerts()

    notification = db.session.scalars(select(AlertNotification)).one()
    assert (notification.user_id, notification.spot_id) == (alert.user_id, alert.spot_id)
    assert (notification.speed_kn, notification.gust_kn, notification.dir_deg) == (18, 24, 270)


@pytest.mark.parametrize(("speed_kn", "expected_count"), [(14.9, 0), (15, 1), (28, 1), (28.1, 0)])
def test_speed_range_is_inclusive(speed_kn, expected_count):
    alert = WindAlertFactory(min_kn=15, max_kn=28)
    WindReadingFactory(spot_id=alert.spot_id, speed_kn=speed_kn)

    check_alerts()

    assert count_notifications() == expected_count


def test_gust_does_not_fire_an_alert():
    alert = WindAlertFactory(min_kn=15)
    WindReadingFactory(spot_id=alert.spot_id, speed_kn=8, gust_kn=25)

    check_alerts()

    assert count_notifications() == 0


@pytest.mark.parametrize(
    ("directions", "dir_deg", "expected_count"),
    [
        (["N"], 338, 1),
        (["N"], 0, 1),
        (["N"], 22, 1),
        (["N"], 337, 0),
        (["N"], 23, 0),
        (["NNE"], 0, 1),
        (["NNE"], 45, 1),
        (["NNE"], 46, 0),
        (["N", "S"], 190, 1),
        (["N"], None, 0),
        ([], 123, 1),
        ([], None, 1),
    ],
)
def test_direction_matches_within_one_compass_point(directions, dir_deg, expected_count):
    alert = WindAlertFactory(directions=directions)
    WindReadingFactory(spot_id=alert.spot_id, dir_deg=dir_deg)

    check_alerts()

    assert count_notifications() == expected_count


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(60, 1), (61, 0)])
def test_alert_ignores_outdated_reading(age_minutes, expected_count):
    alert = WindAlertFactory()
    reading_time = get_current_time() - timedelta(minutes=age_minutes)
    WindReadingFactory(spot_id=alert.spot_id, time=reading_time)

    check_alerts()

    assert count_notifications() == expected_count


def test_only_the_latest_reading_counts():
    alert = WindAlertFactory()
    WindReadingFactory(spot_id=alert.spot_id, time=get_current_time() - timedelta(minutes=5))
    WindReadingFactory(spot_id=alert.spot_id, speed_kn=6)

    check_alerts()

    assert count_notifications() == 0


def test_alert_ignores_the_reading_of_another_spot():
    WindAlertFactory()
    WindReadingFactory()

    check_alerts()

    assert count_notifications() == 0


def test_alert_uses_the_reading_of_the_source_spot():
    reading = WindReadingFactory()
    WindAlertFactory(spot=SpotFactory(source_spot_id=reading.spot_id))

    check_alerts()

    assert count_notifications() == 1


@pytest.mark.parametrize(
    ("time", "active_day", "expected_count"),
    [
        ("2025-06-01T12:00Z", 0, 1),
        ("2025-06-01T12:00Z", 6, 0),
        ("2025-06-01T22:30Z", 0, 0),
        ("2025-06-01T22:30Z", 1, 1),
    ],
)
def test_days_count_from_sunday_in_the_region_zone(time_machine, time, active_day, expected_count):
    time_machine.move_to(datetime.fromisoformat(time))
    create_matching_alert(active_days=[active_day])

    check_alerts()

    assert count_notifications() == expected_count


@pytest.mark.parametrize(
    ("from_hour", "to_hour", "region_time", "expected_count"),
    [
        (7, 21, "06:59", 0),
        (7, 21, "07:00", 1),
        (7, 21, "20:59", 1),
        (7, 21, "21:00", 0),
        (22, 4, "21:59", 0),
        (22, 4, "22:00", 1),
        (22, 4, "03:59", 1),
        (22, 4, "04:00", 0),
        (18, 0, "23:59", 1),
        (18, 0, "00:00", 0),
    ],
)
def test_alert_fires_within_its_hours(
    time_machine, from_hour, to_hour, region_time, expected_count
):
    time_machine.move_to(datetime.fromisoformat(f"2025-06-04T{region_time}+02:00").timestamp())
    create_matching_alert(from_hour=from_hour, to_hour=to_hour)

    check_alerts()

    assert count_notifications() == expected_count


def test_match_outside_the_hours_leaves_last_fired_at_unchanged(time_machine):
    time_machine.move_to(datetime.fromisoformat("2025-06-04T01:00Z"))
    alert = create_matching_alert(from_hour=7, to_hour=21)

    check_alerts()

    db.session.refresh(alert)
    assert alert.last_fired_at is None


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(30, 0), (359, 0), (360, 1)])
def test_alert_fires_at_most_once_in_six_hours(elapsed_minutes, expected_count):
    create_matching_alert(last_fired_at=get_current_time() - timedelta(minutes=elapsed_minutes))

    check_alerts()

    assert count_notifications() == expected_count


def test_disabled_alert_does_not_fire():
    create_matching_alert(enabled=False)

    check_alerts()

    assert count_notifications() == 0


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.DELETED])
def test_alert_of_an_inactive_user_does_not_fire(status):
    create_matching_alert(user=PushUserFactory(status=status))

    check_alerts()

    assert count_notifications() == 0


def test_overlapping_alerts_of_one_member_make_one_notification():
    alert = create_matching_alert()
    WindAlertFactory(user=alert.user, spot=alert.spot, min_kn=10)

    check_alerts()

    assert count_notifications() == 1


def test_concurrent_jobs_send_each_member_one_push(app, push_sender):
    tokens = [create_matching_alert().user.push_token for _ in range(25)]

    def run_job(_index):
        with app.app_context():
            check_alerts()

    run_concurrently(run_job, 4)

    assert sorted(token for token, _payload in push_sender.sent) == sorted(tokens)


def test_firing_runs_one_read_and_one_write(executed_statements):
    for _ in range(3):
        create_matching_alert()
    executed_statements.clear()

    fire_matching_alerts()

    assert len(executed_statements) == 2
