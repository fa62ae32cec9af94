"""Declares periodic Celery tasks."""

from collections.abc import Callable
from datetime import timedelta
from functools import wraps

from celery import shared_task

from refolo.extensions import db
from refolo.system.service import record_job_success

Job = Callable[[], None]

# Filled by `schedule_job` when the tasks modules are imported.
INTERVAL_BY_JOB_NAME: dict[str, timedelta] = {}


def schedule_job(name: str, interval: timedelta) -> Callable[[Job], Job]:
    """Run the decorated function from Celery beat every `interval`, then commit.

    A run can be lost or repeated, so the function must be idempotent and driven by table state.
    """

    def decorate_job(job: Job) -> Job:
        @wraps(job)
        def run_job() -> None:
            job()
            record_job_success(name)
            db.session.commit()

        shared_task(name=name)(run_job)
        INTERVAL_BY_JOB_NAME[name] = interval
        return run_job

    return decorate_job
