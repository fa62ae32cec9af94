"""Sample condition reports that agree with the simulated wind at their time."""

from datetime import timedelta

from dev.server.seed.market import store_sample_photo
from dev.server.weather_model import simulate_wind
from refolo.accounts.models import User
from refolo.clock import get_current_time
from refolo.conditions.models import ConditionReport, SeaState
from refolo.extensions import db
from refolo.wind.compass import get_compass_point

# Spot, author, age in minutes, comment, photo.
SAMPLE_REPORTS = [
    ("punta-pellaro", "member2", 35, "Steadier than it looks from the beach.", "session-kitesurf"),
    ("punta-pellaro", "member1", 140, "Plenty of room to rig by the car park.", None),
    ("punta-pellaro", "member4", 310, "", None),
    ("capo-peloro", "member5", 50, "Strong current off the point.", "session-windsurf"),
    ("capo-peloro", "member3", 220, "Some weed in the shore break, clean further out.", None),
    ("gallico", "member4", 95, "Patchy near the beach, better 200 m out.", None),
]


def estimate_sea_state(speed_kn: float) -> SeaState:
    if speed_kn < 12:
        return SeaState.FLAT
    return SeaState.CHOPPY if speed_kn < 22 else SeaState.WAVES


def seed_conditions() -> None:
    for spot_id, user_id, age_minutes, comment, photo_name in SAMPLE_REPORTS:
        author = db.session.get_one(User, user_id)
        report_time = get_current_time() - timedelta(minutes=age_minutes)
        speed_kn, _gust_kn, dir_deg = simulate_wind(spot_id, report_time)
        report = ConditionReport(
            id=f"report-{spot_id}-{user_id}",
            spot_id=spot_id,
            user=author,
            speed_kn=round(speed_kn),
            dir=get_compass_point(dir_deg),
            sea_state=estimate_sea_state(speed_kn),
            comment=comment,
            photo=store_sample_photo(photo_name, author) if photo_name else None,
            created_at=report_time,
        )
        db.session.add(report)
    db.session.flush()
