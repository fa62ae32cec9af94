from datetime import timedelta

from refolo.ingestion import inbox, retention
from refolo.jobs import schedule_job


@schedule_job("ingestion.scan_inbox", timedelta(seconds=30))
def scan_inbox() -> None:
    inbox.import_inbox_files()


@schedule_job("ingestion.prune_imports", timedelta(hours=24))
def prune_imports() -> None:
    retention.delete_old_imports()
