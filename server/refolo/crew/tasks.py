from datetime import timedelta

from refolo.crew import service
from refolo.jobs import schedule_job


@schedule_job("crew.close_ended_posts", timedelta(hours=1))
def close_ended_posts() -> None:
    service.close_ended_posts()
