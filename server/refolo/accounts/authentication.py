"""Identifies the caller of an HTTP request."""

from functools import wraps
from typing import Any, cast

from flask import request

from refolo.accounts.models import User
from refolo.accounts.tokens import authenticate_token
from refolo.api.blueprint import ApiBlueprint, View
from refolo.errors import ForbiddenError, UnauthorizedError

REQUEST_USER_KEY = "refolo.user"


def get_bearer_token() -> str:
    return request.headers.get("Authorization", "").removeprefix("Bearer ")


def get_optional_user() -> User | None:
    """Return the caller, or None for a visitor. An invalid token raises UnauthorizedError."""
    if "Authorization" not in request.headers:
        return None
    if REQUEST_USER_KEY not in request.environ:
        request.environ[REQUEST_USER_KEY] = authenticate_token(get_bearer_token())
    return cast(User, request.environ[REQUEST_USER_KEY])


def get_current_user() -> User:
    user = get_optional_user()
    if user is None:
        raise UnauthorizedError("unauthorized", "The Authorization header is missing.")
    return user


def get_current_user_id() -> str:
    """The rate-limit key for limits per member."""
    return get_current_user().id


def check_profile_complete(user: User) -> None:
    if not user.is_profile_complete:
        message = "Set displayName and accept the community terms first."
        raise ForbiddenError("profile_incomplete", message)


def require_user(view: View) -> View:
    """Require a valid token. Apply it directly below the route decorator."""

    @wraps(view)
    def wrapper(*args: Any, **kwargs: Any) -> Any:
        get_current_user()
        return view(*args, **kwargs)

    return cast(View, ApiBlueprint.doc(security=[{"bearer": []}])(wrapper))


def require_member(view: View) -> View:
    """Require a valid token, a display name and accepted terms."""

    @wraps(view)
    def wrapper(*args: Any, **kwargs: Any) -> Any:
        check_profile_complete(get_current_user())
        return view(*args, **kwargs)

    return require_user(cast(View, wrapper))
