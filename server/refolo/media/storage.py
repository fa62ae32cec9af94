"""Files in the media directory. Writes and deletions follow the database transaction."""

import os
import shutil
from pathlib import Path
from typing import IO

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from refolo.context import get_config
from refolo.extensions import db
from refolo.media.errors import to_storage_full_error

DELETE_ON_COMMIT_KEY = "refolo.media.delete_on_commit"
DELETE_ON_ROLLBACK_KEY = "refolo.media.delete_on_rollback"


def get_file_path(file_name: str) -> Path:
    """Spread files over subdirectories named after their first two characters."""
    return get_config().media_directory / file_name[:2] / file_name


def write_file(file_name: str, stream: IO[bytes]) -> int:
    """Write `stream` atomically and return its byte count. A rollback deletes the file."""
    path = get_file_path(file_name)
    partial_path = path.with_suffix(".partial")
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        with partial_path.open("wb") as output:
            shutil.copyfileobj(stream, output)
            output.flush()
            os.fsync(output.fileno())
        partial_path.replace(path)
    except OSError as error:
        raise to_storage_full_error(error) from error
    finally:
        partial_path.unlink(missing_ok=True)

    db.session.info.setdefault(DELETE_ON_ROLLBACK_KEY, []).append(path)
    return path.stat().st_size


def delete_file_after_commit(file_name: str) -> None:
    db.session.info.setdefault(DELETE_ON_COMMIT_KEY, []).append(get_file_path(file_name))


@event.listens_for(db.session, "after_commit")
def delete_files_of_deleted_rows(session: Session) -> None:
    if session.in_nested_transaction():
        return
    session.info.pop(DELETE_ON_ROLLBACK_KEY, None)
    for path in session.info.pop(DELETE_ON_COMMIT_KEY, []):
        path.unlink(missing_ok=True)


@event.listens_for(db.session, "after_transaction_end")
def delete_files_of_uncommitted_rows(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is not None:
        return
    session.info.pop(DELETE_ON_COMMIT_KEY, None)
    for path in session.info.pop(DELETE_ON_ROLLBACK_KEY, []):
        path.unlink(missing_ok=True)
