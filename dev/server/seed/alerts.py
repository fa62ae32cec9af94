"""Three alerts of member1, and the readings that fired them."""

from datetime import timedelta

from refolo.alerts.models import AlertNotification, WindAlert
from refolo.clock import get_current_time
from refolo.extensions import db

USER_ID = "member1"
EVERY_DAY = list(range(7))

ALERTS = [
    {
        "spot_id": "punta-pellaro",
        "min_kn": 15,
        "max_kn": 28,
        "directions": ["N", "NNE", "NNW"],
        "active_days": EVERY_DAY,
    },
    {
        "spot_id": "capo-peloro",
        "min_kn": 20,
        "directions": ["SE", "SSE", "S", "SSW"],
        "active_days": [0, 5, 6],
        "from_hour": 7,
        "to_hour": 21,
    },
    {
        "spot_id": "messina",
        "min_kn": 30,
        "directions": [],
        "active_days": EVERY_DAY,
        "enabled": False,
    },
]
# (age in hours, spot_id, speed_kn, gust_kn, dir_deg), oldest first.
NOTIFICATIONS = [
    (203, "messina", 31.5, 42.0, 160),
    (130, "punta-pellaro", 16.2, 20.8, 340),
    (57, "capo-peloro", 23.0, 29.4, 165),
    (34, "punta-pellaro", 21.7, 27.1, 5),
    (9, "punta-pellaro", 18.4, 23.9, 20),
]


def seed_alerts() -> None:
    now = get_current_time()
    last_firing_time_by_spot_id = {}
    for age_hours, spot_id, speed_kn, gust_kn, dir_deg in NOTIFICATIONS:
        fired_at = (now - timedelta(hours=age_hours)).replace(minute=15 * (age_hours % 4))
        last_firing_time_by_spot_id[spot_id] = fired_at
        notification = AlertNotification(
            user_id=USER_ID,
            spot_id=spot_id,
            fired_at=fired_at,
            reading_time=fired_at,
            speed_kn=speed_kn,
            gust_kn=gust_kn,
            dir_deg=dir_deg,
        )
        db.session.add(notification)

    for values in ALERTS:
        last_fired_at = last_firing_time_by_spot_id[values["spot_id"]]
        db.session.add(WindAlert(user_id=USER_ID, last_fired_at=last_fired_at, **values))
        db.session.flush()
