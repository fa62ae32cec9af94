"""HTML error pages. Blueprint handlers take precedence over the API's JSON handlers."""

import logging
from http import HTTPStatus

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from refolo.admin.formatting import format_megabytes
from refolo.errors import ServiceError
from refolo.media.errors import to_storage_full_error

logger = logging.getLogger(__name__)

DISK_FULL_MESSAGE = "The server’s disk is full. Tell the person who runs the server."
TEXT_BY_STATUS = {
    400: ("That didn’t work", "The request wasn’t understood. Go back and try again."),
    401: ("You’re signed out", "Sign in again in a new tab, then come back here and try again."),
    404: ("Page not found", "The page doesn’t exist, or its item has been deleted."),
    409: ("That’s no longer possible", "Someone changed this item. Reload it and try again."),
    429: ("Too many attempts", "Wait a few minutes, then try again."),
    500: ("Something went wrong", "The server couldn’t finish the request. Try again."),
    503: ("Refolo is unavailable", "The server can’t do this right now. Try again in a minute."),
    507: ("Nothing was saved", DISK_FULL_MESSAGE),
}


def render_error_page(status: int, title: str, message: str) -> ResponseReturnValue:
    page = render_template("back_office/error.html", status=status, title=title, message=message)
    return page, status


def render_status_page(status: int) -> ResponseReturnValue:
    return render_error_page(status, *TEXT_BY_STATUS.get(status, TEXT_BY_STATUS[400]))


def handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    return render_status_page(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)


def handle_service_error(error: ServiceError) -> ResponseReturnValue:
    return render_status_page(error.status)


def handle_csrf_error(_error: Exception) -> ResponseReturnValue:
    message = "This page was open for too long, so nothing was changed. Try again."
    return render_error_page(HTTPStatus.BAD_REQUEST, "The page has expired", message)


def handle_oversized_request(_error: Exception) -> ResponseReturnValue:
    limit = format_megabytes(request.max_content_length or 0)
    message = f"This form accepts up to {limit} in all. Choose a smaller file or shorten the text."
    return render_error_page(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "That’s too large", message)


def handle_database_outage(error: Exception) -> ResponseReturnValue:
    logger.error("Database unavailable", exc_info=error)
    return render_status_page(HTTPStatus.SERVICE_UNAVAILABLE)


def handle_full_disk(error: OSError) -> ResponseReturnValue:
    return handle_service_error(to_storage_full_error(error))


def register_error_pages(blueprint: Blueprint) -> None:
    # Flask logs an unhandled exception and passes it here as InternalServerError.
    blueprint.register_error_handler(HTTPException, handle_http_exception)
    blueprint.register_error_handler(CSRFError, handle_csrf_error)
    blueprint.register_error_handler(RequestEntityTooLarge, handle_oversized_request)
    blueprint.register_error_handler(ServiceError, handle_service_error)
    blueprint.register_error_handler(OperationalError, handle_database_outage)
    blueprint.register_error_handler(PoolTimeoutError, handle_database_outage)
    blueprint.register_error_handler(OSError, handle_full_disk)
