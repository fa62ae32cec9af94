"""Alembic environment. Flask-Migrate runs it inside an application context."""

from alembic import context

from refolo.database import Base
from refolo.extensions import db


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery creates when PostgreSQL is its broker."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
