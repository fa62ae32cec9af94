"""Test logins: member1@refolo.test to member5@refolo.test, and editor@refolo.test."""

from datetime import timedelta

from refolo.accounts.models import User
from refolo.clock import get_current_time
from refolo.extensions import db

DISPLAY_NAME_BY_USER_ID = {
    "member1": "Giulia R.",
    "member2": "Marco T.",
    "member3": "Elena S.",
    "member4": "Davide P.",
    "member5": "Sara L.",
    "editor": "Redazione",
}


def seed_users() -> None:
    registration_time = get_current_time() - timedelta(days=240)
    db.session.add_all(
        User(
            id=user_id,
            email=f"{user_id}@refolo.test",
            display_name=display_name,
            is_staff=user_id == "editor",
            terms_accepted_at=registration_time,
            created_at=registration_time,
        )
        for user_id, display_name in DISPLAY_NAME_BY_USER_ID.items()
    )
    db.session.flush()
