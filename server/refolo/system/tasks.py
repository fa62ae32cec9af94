from datetime import timedelta

from refolo.jobs import schedule_job
from refolo.system import service


@schedule_job("system.prune_broker_messages", timedelta(hours=1))
def prune_broker_messages() -> None:
    service.delete_consumed_broker_messages()
