"""The import service behind the inbox, the CLI and the back office."""

import hashlib
import logging
import shutil
from collections import Counter
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from werkzeug.utils import secure_filename

from refolo.api.schemas import UNSTORABLE_CHARACTERS
from refolo.clock import get_current_time
from refolo.context import get_config
from refolo.database import generate_id
from refolo.extensions import db
from refolo.ingestion.context import ImportContext
from refolo.ingestion.errors import RefusedFileError
from refolo.ingestion.formats import parse_file
from refolo.ingestion.models import ImportLog, ImportSource, ImportStatus
from refolo.ingestion.options import DataKind, ImportOptions
from refolo.ingestion.records import ParsedFile
from refolo.ingestion.storage.series import (
    store_currents,
    store_forecasts,
    store_reading_records,
    store_tides,
)
from refolo.ingestion.storage.warnings import store_cap_messages, store_warnings
from refolo.wind.models import Spot

__all__ = ["ImportOptions", "get_refused_file_path", "import_file", "refuse_file"]

MAX_MESSAGE_LENGTH = 500
MAX_KEPT_NAME_LENGTH = 150
MAX_ISSUE_TIME_SKEW = timedelta(hours=1)

logger = logging.getLogger(__name__)


def import_file(
    path: Path, file_name: str, source: ImportSource, options: ImportOptions | None = None
) -> ImportLog:
    """Import all of the file or none of it, and commit the log entry. `path` stays in place.

    A refusal is returned as the log entry's status. Only a database outage raises.
    """
    log = create_log(file_name, source, ImportStatus.IMPORTED)
    try:
        with db.session.begin_nested():
            spots = db.session.scalars(select(Spot)).all()
            context = ImportContext(options or ImportOptions(), spots, log.created_at)
            store_file(parse_file(path, context), path, log)
    except RefusedFileError as error:
        return refuse_file(path, file_name, source, str(error))
    except OperationalError:
        raise
    except Exception as error:
        # One file that hits a defect must not block the inbox.
        logger.exception("Import of %r failed.", log.file_name)
        message = f"The import failed with {type(error).__name__}. The server log has the cause."
        return refuse_file(path, file_name, source, message)

    db.session.add(log)
    db.session.commit()
    logger.info("Imported %r: %s", log.file_name, log.counts)
    return log


def refuse_file(path: Path, file_name: str, source: ImportSource, cause: str) -> ImportLog:
    """Keep a copy of the file and commit a log entry with `cause`."""
    log = create_log(file_name, source, ImportStatus.REFUSED)
    log.message = shorten_message(UNSTORABLE_CHARACTERS.sub("?", cause))
    kept_path = get_refused_file_path(log)
    kept_path.parent.mkdir(parents=True, exist_ok=True)
    shutil.copyfile(path, kept_path)
    db.session.add(log)
    db.session.commit()
    logger.warning("Refused %r: %s", log.file_name, log.message)
    return log


def get_refused_file_path(log: ImportLog) -> Path:
    file_name = secure_filename(log.file_name)[-MAX_KEPT_NAME_LENGTH:]
    return get_config().import_directory / "refused" / f"{log.id}-{file_name}"


def create_log(file_name: str, source: ImportSource, status: ImportStatus) -> ImportLog:
    return ImportLog(
        id=generate_id(),
        file_name=UNSTORABLE_CHARACTERS.sub("?", file_name),
        source=source,
        status=status,
        counts={},
        created_at=get_current_time(),
    )


def shorten_message(message: str) -> str:
    """Cut the middle, where a quoted value is, and keep the location and the cause."""
    half_length = MAX_MESSAGE_LENGTH // 2
    if len(message) <= MAX_MESSAGE_LENGTH:
        return message
    return f"{message[:half_length]}…{message[-half_length:]}"


def store_file(parsed_file: ParsedFile, path: Path, log: ImportLog) -> None:
    """Write the records and fill in `log`. Concurrent imports take turns."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(ImportLog.__tablename__))))
    counts = store_cap_messages(parsed_file.cap_messages)
    counts[DataKind.WARNINGS] += store_warnings(parsed_file.warning_by_id)
    counts[DataKind.READINGS] = store_reading_records(parsed_file.readings)
    counts["spots_outside_grid"] = parsed_file.uncovered_spot_count
    counts["ignored_columns"] = parsed_file.ignored_column_count
    if parsed_file.tides:
        counts[DataKind.TIDES] = store_tides(parsed_file.tides, log.created_at)
    if parsed_file.currents:
        counts[DataKind.CURRENTS] = store_currents(parsed_file.currents, log.created_at)
    if parsed_file.forecasts:
        counts += store_file_forecasts(parsed_file, path, log)

    log.warnings_issued_at = parsed_file.warnings_issued_at
    log.counts = {str(name): count for name, count in counts.items() if count}


def store_file_forecasts(parsed_file: ParsedFile, path: Path, log: ImportLog) -> Counter[str]:
    issue_times = {record.issued_at for record in parsed_file.forecasts}
    for issued_at in filter(None, issue_times):
        # Such a run would outrank every real run until that time.
        if issued_at > log.created_at + MAX_ISSUE_TIME_SKEW:
            raise RefusedFileError(f"The forecast's issue time {issued_at} is in the future.")

    default_issued_at = log.created_at
    if None in issue_times:
        with path.open("rb") as stream:
            log.content_hash = hashlib.file_digest(stream, "sha256").hexdigest()
        default_issued_at = find_first_import_time(log.content_hash) or log.created_at

    written_count = store_forecasts(parsed_file.forecasts, default_issued_at)
    superseded_count = len(parsed_file.forecasts) - written_count
    return Counter({DataKind.FORECASTS: written_count, "superseded_forecasts": superseded_count})


def find_first_import_time(content_hash: str) -> datetime | None:
    """A forecast without `issuedAt` dates from its first import, however often it is repeated."""
    return db.session.scalar(
        select(func.min(ImportLog.created_at)).where(ImportLog.content_hash == content_hash)
    )
