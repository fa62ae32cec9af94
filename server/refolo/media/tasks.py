from datetime import timedelta

from refolo.jobs import schedule_job
from refolo.media import service


@schedule_job("media.purge_unattached_uploads", timedelta(hours=6))
def purge_unattached_uploads() -> None:
    service.delete_unattached_uploads()
