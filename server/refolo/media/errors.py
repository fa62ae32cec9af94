import errno
import logging
from http import HTTPStatus

from refolo.errors import ServiceError

logger = logging.getLogger(__name__)

DISK_FULL_ERROR_NUMBERS = (errno.ENOSPC, errno.EDQUOT)


class FileTooLargeError(ServiceError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class StorageFullError(ServiceError):
    status = HTTPStatus.INSUFFICIENT_STORAGE


def to_storage_full_error(error: OSError) -> StorageFullError:
    """Convert the error of a full disk. Any other `error` is raised again."""
    if error.errno not in DISK_FULL_ERROR_NUMBERS:
        raise error
    logger.error("MEDIA_DIRECTORY or TMPDIR has no free space")
    return StorageFullError("storage_full", "The server has no free disk space.")
