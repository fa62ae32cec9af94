"""Deletes old log entries, refused files and CAP state."""

from datetime import timedelta

from sqlalchemy import delete

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.ingestion.models import CapMessageState, ImportLog
from refolo.ingestion.service import get_refused_file_path
from refolo.sea.models import WeatherWarning

RETENTION = timedelta(days=90)


def delete_old_imports() -> None:
    cutoff_time = get_current_time() - RETENTION
    old_logs = delete(ImportLog).where(ImportLog.created_at < cutoff_time).returning(ImportLog)
    for log in db.session.scalars(old_logs):
        get_refused_file_path(log).unlink(missing_ok=True)
    db.session.execute(delete(CapMessageState).where(CapMessageState.sent_at < cutoff_time))
    db.session.execute(delete(WeatherWarning).where(WeatherWarning.valid_to < cutoff_time))
