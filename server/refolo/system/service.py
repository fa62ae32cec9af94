from sqlalchemy import inspect, select, text
from sqlalchemy.dialects.postgresql import insert

from refolo.clock import get_current_time
from refolo.extensions import db
from refolo.system.models import JobRun


def check_database_connection() -> None:
    db.session.execute(select(1))


def record_job_success(job_name: str) -> None:
    now = get_current_time()
    db.session.execute(
        insert(JobRun)
        .values(name=job_name, succeeded_at=now)
        .on_conflict_do_update(index_elements=[JobRun.name], set_={"succeeded_at": now})
    )


def delete_consumed_broker_messages() -> None:
    """Kombu's PostgreSQL transport marks a consumed message invisible and never deletes it."""
    if inspect(db.engine).has_table("kombu_message"):
        db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
