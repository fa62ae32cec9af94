"""The Celery application and its beat schedule."""

from datetime import timedelta
from importlib import import_module
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from refolo.config import Config
from refolo.jobs import INTERVAL_BY_JOB_NAME

PACKAGES_WITH_TASKS = [
    "accounts",
    "alerts",
    "conditions",
    "crew",
    "ingestion",
    "market",
    "media",
    "messaging",
    "moderation",
    "system",
    "wind",
]


def create_beat_schedule(interval: timedelta) -> Any:
    """Align long intervals to the clock, so that restarting beat does not postpone a job."""
    minute_count = interval // timedelta(minutes=1)
    if minute_count >= 60:
        return crontab(minute=0, hour=f"*/{min(minute_count // 60, 24)}")
    return crontab(minute=f"*/{minute_count}") if minute_count else interval


def create_celery(app: Flask, config: Config) -> Celery:
    class AppContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    for package_name in PACKAGES_WITH_TASKS:
        import_module(f"refolo.{package_name}.tasks")

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=config.redis_url or f"sqla+{config.sqlalchemy_url}",
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        beat_schedule={
            name: {
                "task": name,
                "schedule": create_beat_schedule(interval),
                # Runs queued while no worker was alive are discarded instead of replayed.
                "options": {"expires": interval.total_seconds()},
            }
            for name, interval in INTERVAL_BY_JOB_NAME.items()
        },
    )
    celery.set_default()
    return celery
