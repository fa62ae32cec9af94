"""Profile changes, sign-out, suspension and the immediate part of account deletion."""

from typing import Any

from sqlalchemy import event

from refolo.accounts.models import User, UserStatus
from refolo.accounts.tokens import revoke_token, revoke_user_tokens
from refolo.clock import get_current_time
from refolo.errors import ConflictError, InvalidInputError
from refolo.extensions import db
from refolo.messaging.service import delete_user_threads
from refolo.messaging.sockets import disconnect_user_sockets
from refolo.wind.models import Spot


def update_profile(user: User, *, accept_terms: bool = False, **changes: Any) -> None:
    """Set the `User` attributes in `changes`. Acceptance of the terms keeps its first time."""
    home_spot_id = changes.get("home_spot_id")
    if home_spot_id is not None and db.session.get(Spot, home_spot_id) is None:
        raise InvalidInputError("unknown_spot", f"No spot has the id {home_spot_id!r}.")
    for attribute_name, value in changes.items():
        setattr(user, attribute_name, value)
    if accept_terms and user.terms_accepted_at is None:
        user.terms_accepted_at = get_current_time()


def end_session(user: User, token: str) -> None:
    revoke_token(token)
    user.push_token = None


def end_all_sessions(user: User) -> None:
    """Revoke every token of `user`, and close their sockets once a reconnection would fail."""
    revoke_user_tokens(user)
    user.push_token = None
    user_id = user.id
    event.listen(
        db.session(), "after_commit", lambda _: disconnect_user_sockets(user_id), once=True
    )


def check_not_deleted(user: User) -> None:
    db.session.refresh(user, ["status"], with_for_update={"key_share": True})
    if user.status == UserStatus.DELETED:
        raise ConflictError("account_deleted", f"The user {user.id!r} has been deleted.")


def suspend_user(user: User) -> None:
    check_not_deleted(user)
    user.status = UserStatus.SUSPENDED
    end_all_sessions(user)


def reinstate_user(user: User) -> None:
    check_not_deleted(user)
    user.status = UserStatus.ACTIVE


def delete_user(user: User) -> None:
    """Hide the content of `user` and free their address. `erasure` removes the rest later."""
    if user.status == UserStatus.SUSPENDED:
        # Peers see a deleted member's messages, so the new status would undo the suspension.
        delete_user_threads(user)
    user.status = UserStatus.DELETED
    user.email = None
    user.display_name = None
    user.is_staff = False
    end_all_sessions(user)
