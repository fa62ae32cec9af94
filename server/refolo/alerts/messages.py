"""The text of a notification, in the member's language and unit."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_decimal
from flask_mail import Message

from refolo.accounts.models import Language, SpeedUnit, User
from refolo.alerts.models import AlertNotification
from refolo.context import get_config
from refolo.services import PushPayload
from refolo.wind.compass import get_compass_point
from refolo.wind.units import convert_from_knots

LABEL_BY_UNIT = {
    SpeedUnit.KNOTS: "kn",
    SpeedUnit.KILOMETRES_PER_HOUR: "km/h",
    SpeedUnit.METRES_PER_SECOND: "m/s",
}


@dataclass(frozen=True)
class Templates:
    title: str
    direction: str
    gust: str
    reading_time: str
    west_letter: str
    email_body: str


TEMPLATES_BY_LANGUAGE = {
    Language.ENGLISH: Templates(
        title="Wind at {spot_name}",
        direction=" from {point}",
        gust=", gusts {speed}",
        reading_time=". Measured at {time:%H:%M}.",
        west_letter="W",
        email_body=(
            "Your wind alert for {spot_name} has just matched.\n\n"
            "{summary}\n\n"
            "See the live wind: {url}\n\n"
            "To stop these e-mails, open Refolo and go to My Space > Wind alerts.\n"
        ),
    ),
    Language.ITALIAN: Templates(
        title="Vento a {spot_name}",
        direction=" da {point}",
        gust=", raffiche {speed}",
        reading_time=". Rilevato alle {time:%H:%M}.",
        west_letter="O",
        email_body=(
            "Il tuo avviso vento per {spot_name} è appena scattato.\n\n"
            "{summary}\n\n"
            "Guarda il vento in diretta: {url}\n\n"
            "Per non ricevere più queste e-mail, disattivale in Refolo alla voce Avvisi vento.\n"
        ),
    ),
}


def format_speed(speed_kn: float, user: User) -> str:
    speed = Decimal(str(convert_from_knots(speed_kn, user.units)))
    rounded_speed = speed.quantize(Decimal("0.1"), ROUND_HALF_UP)
    return f"{format_decimal(rounded_speed, locale=user.language)} {LABEL_BY_UNIT[user.units]}"


def format_reading(notification: AlertNotification) -> str:
    """Format, for example, "18 kn from W, gusts 24 kn. Measured at 14:05."."""
    user = notification.user
    templates = TEMPLATES_BY_LANGUAGE[user.language]
    text = format_speed(notification.speed_kn, user)
    if notification.dir_deg is not None:
        point = get_compass_point(notification.dir_deg).replace("W", templates.west_letter)
        text += templates.direction.format(point=point)
    if notification.gust_kn is not None:
        text += templates.gust.format(speed=format_speed(notification.gust_kn, user))
    region_time = notification.reading_time.astimezone(get_config().region.time_zone)
    return text + templates.reading_time.format(time=region_time)


def build_push_payload(notification: AlertNotification) -> PushPayload:
    templates = TEMPLATES_BY_LANGUAGE[notification.user.language]
    return PushPayload(
        title=templates.title.format(spot_name=notification.spot.name),
        body=format_reading(notification),
        url=f"refolo://spots/{notification.spot_id}",
    )


def build_email(notification: AlertNotification, address: str) -> Message:
    templates = TEMPLATES_BY_LANGUAGE[notification.user.language]
    return Message(
        subject=templates.title.format(spot_name=notification.spot.name),
        recipients=[address],
        body=templates.email_body.format(
            spot_name=notification.spot.name,
            summary=format_reading(notification),
            url=f"{get_config().public_url}/share/spots/{notification.spot_id}",
        ),
    )
