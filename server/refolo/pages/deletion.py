"""Account deletion on the web, for people who no longer have the app."""

from http import HTTPStatus

from flask import Blueprint, Response, request
from flask_wtf.csrf import generate_csrf, validate_csrf
from marshmallow import ValidationError
from werkzeug.exceptions import TooManyRequests
from wtforms import ValidationError as CsrfValidationError

from refolo.accounts import sign_in
from refolo.accounts.code_mail import CodePurpose
from refolo.accounts.schemas import create_email_field
from refolo.accounts.service import delete_user
from refolo.errors import ForbiddenError, InvalidInputError, RateLimitError, ServiceError
from refolo.extensions import db
from refolo.pages.rendering import get_page_language, render_page
from refolo.pages.texts import ERROR_TEXTS_BY_LANGUAGE

blueprint = Blueprint("account_deletion", __name__)


def render_form(step: str, error: ServiceError | None = None) -> Response:
    """`step` is "email" or "code"."""
    error_texts = ERROR_TEXTS_BY_LANGUAGE[get_page_language()]
    return render_page(
        "delete_account",
        error.status if error else HTTPStatus.OK,
        step=step,
        email=request.form.get("email", ""),
        error_text=error_texts[error.code].format(**error.details) if error else None,
        csrf_value=generate_csrf(),
    )


def check_csrf_token() -> None:
    try:
        validate_csrf(request.form.get("csrf_token"))
    except CsrfValidationError as error:
        raise ForbiddenError("form_expired", "csrf_token is missing or invalid.") from error


def parse_email() -> str:
    try:
        return create_email_field().deserialize(request.form.get("email", ""))
    except ValidationError as error:
        raise InvalidInputError("invalid_email", "email is not a valid address.") from error


@blueprint.errorhandler(TooManyRequests)
def handle_client_limit(error: TooManyRequests) -> Response:
    return render_form("email", RateLimitError("rate_limited", str(error)))


@blueprint.get("/delete-account")
def show_form() -> Response:
    return render_form("email")


@blueprint.post("/delete-account")
@sign_in.limit_code_requests
def send_code() -> Response:
    try:
        check_csrf_token()
        sign_in.request_code(parse_email(), get_page_language(), CodePurpose.DELETE_ACCOUNT)
    except ServiceError as error:
        return render_form("email", error)
    return render_form("code")


@blueprint.post("/delete-account/confirm")
def confirm_deletion() -> Response:
    try:
        check_csrf_token()
        email = parse_email()
        sign_in.consume_code(email, request.form.get("code", ""))
    except ServiceError as error:
        return render_form("code", error)

    user = sign_in.find_user_by_email(email)
    if user is not None:
        delete_user(user)
    db.session.commit()
    return render_page("deletion_result", is_deleted=user is not None)
