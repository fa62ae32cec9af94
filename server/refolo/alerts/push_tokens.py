"""Assigns each phone's push token to the member who is signed in on it."""

from sqlalchemy import func, select, update

from refolo.accounts.models import User
from refolo.extensions import db


def assign_push_token(user: User, token: str) -> None:
    """Give `token` to `user`, and take it from the member who had it before."""
    # Serialises concurrent claims of one token, which would violate its unique constraint.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(token))))
    db.session.execute(
        update(User).where(User.push_token == token, User.id != user.id).values(push_token=None)
    )
    db.session.execute(update(User).where(User.id == user.id).values(push_token=token))
