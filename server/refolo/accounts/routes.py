from typing import Any

from refolo.accounts import service, sign_in
from refolo.accounts.authentication import get_bearer_token, get_current_user, require_user
from refolo.accounts.models import Language, User
from refolo.accounts.schemas import (
    CodeRequestInputSchema,
    CodeRequestSchema,
    ProfileInputSchema,
    SessionSchema,
    UserSchema,
    VerificationInputSchema,
)
from refolo.accounts.tokens import create_session_token
from refolo.api.blueprint import ApiBlueprint
from refolo.extensions import db

auth_blueprint = ApiBlueprint("auth", __name__, template_folder="templates")
account_blueprint = ApiBlueprint("account", __name__)
BLUEPRINTS = [auth_blueprint, account_blueprint]


@auth_blueprint.post("/auth/code")
@sign_in.limit_code_requests
@auth_blueprint.arguments(CodeRequestInputSchema)
@auth_blueprint.response(200, CodeRequestSchema)
def request_code(values: dict[str, Any]) -> dict[str, float]:
    """E-mail a one-time code. The answer is the same for known and unknown addresses."""
    sign_in.request_code(values["email"], values.get("language", Language.ENGLISH))
    return {"expires_in_seconds": sign_in.CODE_LIFETIME.total_seconds()}


@auth_blueprint.post("/auth/verify")
@auth_blueprint.arguments(VerificationInputSchema)
@auth_blueprint.response(200, SessionSchema)
def verify_code(values: dict[str, Any]) -> dict[str, Any]:
    """Exchange a code for a session token. The first sign-in creates the account."""
    user = sign_in.verify_code(values["email"], values["code"])
    token = create_session_token(user)
    db.session.commit()
    return {"token": token, "user": user}


@auth_blueprint.delete("/auth/session")
@require_user
@auth_blueprint.response(204)
def delete_session() -> None:
    """Sign out: revoke the caller's token and remove their push token."""
    service.end_session(get_current_user(), get_bearer_token())
    db.session.commit()


@account_blueprint.get("/me")
@require_user
@account_blueprint.response(200, UserSchema)
def get_me() -> User:
    """Return the caller's profile and preferences."""
    return get_current_user()


@account_blueprint.patch("/me")
@require_user
@account_blueprint.arguments(ProfileInputSchema)
@account_blueprint.response(200, UserSchema)
def update_me(changes: dict[str, Any]) -> User:
    """Change the given fields of the caller's profile and preferences."""
    user = get_current_user()
    service.update_profile(user, **changes)
    db.session.commit()
    return user


@auth_blueprint.delete("/me")
@require_user
@auth_blueprint.response(204)
def delete_me() -> None:
    """Delete the caller's account. Their content is hidden at once and erased by a job."""
    service.delete_user(get_current_user())
    db.session.commit()
