from http import HTTPStatus

from refolo.errors import ServiceError


class FileTooLargeError(ServiceError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class StorageFullError(ServiceError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
