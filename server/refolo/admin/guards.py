"""The checks and headers that apply to every back-office request."""

from http import HTTPStatus

from flask import Blueprint, Response, abort, g, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError, validate_csrf
from wtforms import ValidationError

from refolo.admin.error_pages import register_error_pages
from refolo.admin.sessions import SESSION_LIFETIME, load_session_staff
from refolo.context import get_config

SAFE_METHODS = {"GET", "HEAD", "OPTIONS"}


def require_staff() -> ResponseReturnValue | None:
    staff = load_session_staff()
    if staff is not None:
        g.staff = staff
        return None
    if request.method not in SAFE_METHODS:
        abort(HTTPStatus.UNAUTHORIZED)
    return redirect(url_for("admin_sign_in.enter_email", url=request.full_path.rstrip("?")))


def check_csrf_token() -> None:
    if request.method in SAFE_METHODS:
        return
    try:
        validate_csrf(request.form.get("csrf_token"), time_limit=SESSION_LIFETIME.total_seconds())
    except ValidationError as error:
        raise CSRFError from error


def reject_null_character() -> None:
    """PostgreSQL accepts NUL neither in a column nor in a query parameter."""
    if any("\x00" in value for values in request.values.listvalues() for value in values):
        abort(HTTPStatus.BAD_REQUEST)


def reject_reserved_parameter() -> None:
    """Flask-Admin passes unknown query parameters on as keyword arguments of `url_for`."""
    if any(name.startswith("_") or name in ("endpoint", "self") for name in request.args):
        abort(HTTPStatus.BAD_REQUEST)


def add_security_headers(response: Response) -> Response:
    media_sources = f"'self' {get_config().public_url}"
    response.headers["Content-Security-Policy"] = (
        f"default-src 'self'; img-src {media_sources} blob:; media-src {media_sources}; "
        "object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    )
    response.headers["Referrer-Policy"] = "same-origin"
    response.headers["X-Robots-Tag"] = "noindex"
    return response


def expose_redirect_to_script(response: Response) -> Response:
    """Answer a scripted submission with 204 and Location.

    XMLHttpRequest would follow a 302 itself, and that request would consume the flashed message.
    """
    is_scripted = request.headers.get("X-Requested-With") == "XMLHttpRequest"
    if is_scripted and response.status_code == HTTPStatus.FOUND:
        response.status_code = HTTPStatus.NO_CONTENT
    return response


def register_guards(blueprint: Blueprint) -> None:
    """Register the guards that need no session. They read the request body."""
    blueprint.before_request(check_csrf_token)
    blueprint.before_request(reject_null_character)
    blueprint.before_request(reject_reserved_parameter)
    blueprint.after_request(add_security_headers)
    blueprint.after_request(expose_redirect_to_script)
    register_error_pages(blueprint)
