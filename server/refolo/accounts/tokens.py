"""Issues and verifies session tokens."""

from datetime import timedelta

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select

from refolo.accounts.models import AuthSession, User, UserStatus
from refolo.clock import get_current_time
from refolo.errors import UnauthorizedError
from refolo.extensions import db

TOKEN_LIFETIME = timedelta(days=365)


def create_session_token(user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    db.session.add(auth_session)
    db.session.flush()
    return str(create_access_token(auth_session.id, expires_delta=TOKEN_LIFETIME))


def decode_session_id(token: str) -> str:
    try:
        return str(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError("unauthorized", "The token is malformed or expired.") from error


def authenticate_token(token: str) -> User:
    """Return the active user of `token`, or raise UnauthorizedError."""
    user = db.session.scalar(
        select(User)
        .join(AuthSession, AuthSession.user_id == User.id)
        .where(AuthSession.id == decode_session_id(token), User.status == UserStatus.ACTIVE)
    )
    if user is None:
        raise UnauthorizedError("unauthorized", "The token has been revoked.")
    return user


def revoke_token(token: str) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == decode_session_id(token)))


def revoke_user_tokens(user: User) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))


def delete_expired_sessions() -> None:
    oldest_valid_time = get_current_time() - TOKEN_LIFETIME
    db.session.execute(delete(AuthSession).where(AuthSession.created_at < oldest_valid_time))
