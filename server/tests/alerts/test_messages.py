import pytest

from refolo.accounts.models import Language, SpeedUnit
from refolo.alerts.messages import build_email, build_push_payload
from tests.alerts.factories import AlertNotificationFactory


@pytest.mark.parametrize(
    ("language", "units", "expected_body"),
    [
        ("en", "kmh", "33.3 km/h from W, gusts 44.4 km/h. Measured at 12:00."),
        ("en", "ms", "9.3 m/s from W, gusts 12.3 m/s. Measured at 12:00."),
        ("it", "kn", "18 kn da O, raffiche 24 kn. Rilevato alle 12:00."),
        ("it", "kmh", "33,3 km/h da O, raffiche 44,4 km/h. Rilevato alle 12:00."),
    ],
)
def test_push_uses_the_language_and_unit_of_the_member(language, units, expected_body):
    notification = AlertNotificationFactory(
        user__language=Language(language), user__units=SpeedUnit(units)
    )

    assert build_push_payload(notification).body == expected_body


def test_push_omits_a_missing_direction_and_gust():
    notification = AlertNotificationFactory(dir_deg=None, gust_kn=None)

    assert build_push_payload(notification).body == "18 kn. Measured at 12:00."


def test_direction_zero_is_north():
    notification = AlertNotificationFactory(dir_deg=0)

    assert build_push_payload(notification).body.startswith("18 kn from N,")


def test_email_uses_the_language_of_the_member():
    notification = AlertNotificationFactory(user__language=Language.ITALIAN, spot__name="Scilla")

    assert build_email(notification, "sara@example.org").subject == "Vento a Scilla"
