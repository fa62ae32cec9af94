"""Errors that services raise. `code` is stable and translated by the app."""

from http import HTTPStatus
from typing import Any


class ServiceError(Exception):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}

    def to_dict(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "details": self.details}


class InvalidInputError(ServiceError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class UnauthorizedError(ServiceError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ServiceError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ServiceError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str, resource_id: str) -> None:
        super().__init__("not_found", f"No {resource_name} has the id {resource_id!r}.")


class ConflictError(ServiceError):
    status = HTTPStatus.CONFLICT


class RateLimitError(ServiceError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ServiceError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
