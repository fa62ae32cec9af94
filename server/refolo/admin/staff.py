"""The staff role."""

from refolo.accounts.models import User, UserStatus
from refolo.accounts.sign_in import find_user_by_email, normalize_email
from refolo.accounts.tokens import revoke_user_tokens
from refolo.errors import ConflictError
from refolo.extensions import db


def is_active_staff(user: User) -> bool:
    return user.is_staff and user.status == UserStatus.ACTIVE


def find_active_staff(email: str) -> User | None:
    user = find_user_by_email(email)
    return user if user and is_active_staff(user) else None


def grant_staff_role(email: str) -> User:
    """Grant the role to the account of `email`, creating the account if it does not exist."""
    user = find_user_by_email(email)
    if user is None:
        user = User(email=normalize_email(email))
        db.session.add(user)
    elif user.status != UserStatus.ACTIVE:
        raise ConflictError("account_inactive", f"The account of {email} is {user.status}.")
    user.is_staff = True
    return user


def revoke_staff_role(email: str) -> None:
    """Remove the role and every session, so that a later grant revives no old cookie."""
    user = find_user_by_email(email)
    if user is None or not user.is_staff:
        raise ConflictError("not_staff", f"{email} does not have the staff role.")
    user.is_staff = False
    revoke_user_tokens(user)
