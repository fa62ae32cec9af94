from datetime import timedelta

from refolo.conditions import service
from refolo.jobs import schedule_job


@schedule_job("conditions.detach_old_report_photos", timedelta(hours=6))
def detach_old_report_photos() -> None:
    service.detach_photos_of_old_reports()
