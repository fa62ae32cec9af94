from factory import LazyFunction, Sequence, SubFactory

from refolo.alerts.models import AlertNotification, WindAlert
from refolo.clock import get_current_time
from tests.support.factories import BaseFactory, SpotFactory, UserFactory, WindReadingFactory


class PushUserFactory(UserFactory):
    push_token = Sequence(lambda index: f"token-{index}")


class WindAlertFactory(BaseFactory):
    class Meta:
        model = WindAlert

    user = SubFactory(PushUserFactory)
    spot = SubFactory(SpotFactory)
    min_kn = 15
    directions = LazyFunction(list)
    active_days = LazyFunction(lambda: list(range(7)))


class AlertNotificationFactory(BaseFactory):
    class Meta:
        model = AlertNotification

    user = SubFactory(PushUserFactory)
    spot = SubFactory(SpotFactory)
    fired_at = LazyFunction(get_current_time)
    reading_time = LazyFunction(get_current_time)
    speed_kn = 18
    gust_kn = 24
    dir_deg = 270


def create_matching_alert(**alert_values):
    """Create an alert, and a current reading of 18 kn from 270 degrees at its spot."""
    alert = WindAlertFactory(**alert_values)
    WindReadingFactory(spot_id=alert.spot_id)
    return alert
