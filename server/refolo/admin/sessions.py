"""Staff sessions. The cookie names an `AuthSession` row, and deleting the row ends the session."""

from datetime import timedelta
from typing import cast

from flask import g, session
from sqlalchemy import delete, select

from refolo.accounts.models import AuthSession, User
from refolo.admin.staff import is_active_staff
from refolo.clock import get_current_time
from refolo.extensions import db

SESSION_LIFETIME = timedelta(days=14)
SESSION_ID_KEY = "staff_session_id"


def start_staff_session(user: User) -> None:
    auth_session = AuthSession(user_id=user.id)
    db.session.add(auth_session)
    db.session.flush()
    session[SESSION_ID_KEY] = auth_session.id
    session.permanent = True


def end_staff_session() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session[SESSION_ID_KEY]))
    session.clear()


def load_session_staff() -> User | None:
    """Return the user of the cookie, unless the session, the account or the role has ended."""
    if SESSION_ID_KEY not in session:
        return None
    user = db.session.scalar(
        select(User)
        .join(AuthSession, AuthSession.user_id == User.id)
        .where(
            AuthSession.id == session[SESSION_ID_KEY],
            AuthSession.created_at > get_current_time() - SESSION_LIFETIME,
        )
    )
    return user if user and is_active_staff(user) else None


def get_current_staff() -> User:
    """Return the user that `guards.require_staff` authenticated."""
    return cast(User, g.staff)
