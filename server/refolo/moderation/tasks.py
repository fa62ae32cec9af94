from datetime import timedelta

from refolo.jobs import schedule_job
from refolo.moderation import staff_mail


@schedule_job("moderation.notify_staff", timedelta(minutes=1))
def notify_staff() -> None:
    staff_mail.notify_staff()
