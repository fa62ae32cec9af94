from datetime import timedelta

from refolo.jobs import schedule_job
from refolo.market import service


@schedule_job("market.detach_deleted_ad_photos", timedelta(hours=6))
def detach_deleted_ad_photos() -> None:
    service.detach_photos_of_deleted_ads()
