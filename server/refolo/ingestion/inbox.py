"""Imports the files that the operator copies into the inbox directory."""

import fcntl
import logging
import tomllib
from datetime import timedelta
from pathlib import Path
from stat import S_ISREG

from marshmallow import Schema, fields

from refolo.clock import get_current_time
from refolo.context import get_config
from refolo.ingestion import service
from refolo.ingestion.errors import RefusedFileError, locate_refusal
from refolo.ingestion.models import ImportSource
from refolo.ingestion.options import ImportOptions
from refolo.ingestion.validation import load_document

OPTIONS_FILE_NAME = "options.toml"
# A file that changed more recently may still be being copied.
MIN_UNCHANGED_DURATION = timedelta(seconds=30)
PARTIAL_FILE_SUFFIXES = {".part", ".partial", ".filepart", ".tmp", ".crdownload"}

logger = logging.getLogger(__name__)


class OptionsFileSchema(Schema):
    """The keys are the option names of `flask import-file`."""

    port_id = fields.String(data_key="port")
    time_zone = fields.String(data_key="zone")
    unit = fields.String()
    kind = fields.String()
    flood_direction = fields.Float(data_key="flood-direction")
    date_order = fields.String(data_key="date-order")


def import_inbox_files() -> None:
    """Import and remove each complete file. Returns at once while another scan is running."""
    import_directory = get_config().import_directory
    inbox_directory = import_directory / "inbox"
    inbox_directory.mkdir(parents=True, exist_ok=True)
    with (import_directory / "inbox.lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError:
            return
        for path in sorted(inbox_directory.rglob("*")):
            relative_path = path.relative_to(inbox_directory)
            if is_data_file_name(relative_path) and is_complete_file(path):
                import_inbox_file(path, str(relative_path))


def is_data_file_name(relative_path: Path) -> bool:
    is_hidden = any(part.startswith((".", "~$")) for part in relative_path.parts)
    is_partial = relative_path.suffix.lower() in PARTIAL_FILE_SUFFIXES
    return not is_hidden and not is_partial and relative_path.name != OPTIONS_FILE_NAME


def is_complete_file(path: Path) -> bool:
    """Uses the inode change time, which a copy tool cannot set back as it does the mtime."""
    try:
        status = path.lstat()
    except FileNotFoundError:
        return False
    unchanged_seconds = get_current_time().timestamp() - status.st_ctime
    return S_ISREG(status.st_mode) and unchanged_seconds >= MIN_UNCHANGED_DURATION.total_seconds()


def import_inbox_file(path: Path, file_name: str) -> None:
    try:
        try:
            options = read_options(path.with_name(OPTIONS_FILE_NAME))
        except RefusedFileError as error:
            service.refuse_file(path, file_name, ImportSource.INBOX, str(error))
        else:
            service.import_file(path, file_name, ImportSource.INBOX, options)
        path.unlink()
    except OSError:
        # Typically a permission error. The file stays, and the scan goes on to the next one.
        logger.exception("Inbox file %r could not be read, kept or removed.", file_name)


def read_options(path: Path) -> ImportOptions:
    if not path.exists():
        return ImportOptions()
    with locate_refusal(OPTIONS_FILE_NAME):
        try:
            document = tomllib.loads(path.read_text("utf-8-sig"))
        except ValueError as error:
            raise RefusedFileError(f"{error}.") from error
        return ImportOptions(**load_document(OptionsFileSchema(), document))
