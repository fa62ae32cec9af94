from datetime import timedelta

from refolo.jobs import schedule_job
from refolo.messaging import service


@schedule_job("messaging.delete_empty_threads", timedelta(hours=24))
def delete_empty_threads() -> None:
    service.delete_empty_threads()
