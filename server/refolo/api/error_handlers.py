"""Converts exceptions to `{code, message, details}` responses."""

import logging
from contextlib import suppress
from http import HTTPStatus

from flask import Flask, request
from flask.typing import ResponseReturnValue
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from refolo.errors import InvalidInputError, ServiceError, UnavailableError
from refolo.extensions import db

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS = {
    400: "bad_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    429: "rate_limited",
    500: "internal_error",
}


def handle_service_error(error: ServiceError) -> ResponseReturnValue:
    return error.to_dict(), error.status


def handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    # webargs attaches {location: {field: [message]}} to the exception that it raises.
    messages_by_location = getattr(error, "data", {}).get("messages")
    if messages_by_location and error.code == HTTPStatus.UNPROCESSABLE_ENTITY:
        field_errors = next(iter(messages_by_location.values()))
        message = f"Invalid fields: {', '.join(map(str, field_errors))}."
        return handle_service_error(InvalidInputError("validation_failed", message, field_errors))

    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = ERROR_CODE_BY_STATUS.get(status, "bad_request")
    headers = [(name, value) for name, value in error.get_headers() if name != "Content-Type"]
    return {"code": code, "message": error.description, "details": {}}, status, headers


def handle_database_outage(error: Exception) -> ResponseReturnValue:
    logger.error("Database unavailable", exc_info=error)
    return handle_service_error(
        UnavailableError("service_unavailable", "The database is unavailable. Retry the request.")
    )


def close_database_session(_error: BaseException | None) -> None:
    """Roll back before Flask-SQLAlchemy does, which turns a lost connection into a 500."""
    with suppress(OperationalError):
        db.session.close()


def reject_null_character_in_path() -> None:
    if "\x00" in request.path:
        raise InvalidInputError("bad_request", "The request path contains a NUL character.")


def register_error_handlers(app: Flask) -> None:
    app.before_request(reject_null_character_in_path)
    app.teardown_request(close_database_session)
    app.register_error_handler(ServiceError, handle_service_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
