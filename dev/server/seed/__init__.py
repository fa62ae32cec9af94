"""Sample data. All of it is fictional or simulated, and relative to the current time."""

from sqlalchemy import select

from dev.server.seed.alerts import seed_alerts
from dev.server.seed.conditions import seed_conditions
from dev.server.seed.crew import seed_crew
from dev.server.seed.events import seed_events
from dev.server.seed.magazine import seed_magazine
from dev.server.seed.market import seed_market
from dev.server.seed.messaging import seed_messaging
from dev.server.seed.moderation import seed_moderation
from dev.server.seed.sea import seed_sea
from dev.server.seed.spots import seed_spots
from dev.server.seed.users import seed_users
from dev.server.seed.wind import seed_wind
from refolo.accounts.models import User
from refolo.extensions import db


def seed_database() -> None:
    """Create the content once, and bring the weather data up to date on every call."""
    if db.session.scalar(select(User.id).limit(1)) is None:
        seed_content()
    seed_wind()
    seed_sea()
    db.session.commit()


def seed_content() -> None:
    seed_spots()
    seed_users()
    seed_magazine()
    seed_events()
    seed_alerts()
    seed_conditions()
    seed_market()
    seed_crew()
    seed_messaging()
    seed_moderation()
