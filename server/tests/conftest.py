import os
import shutil
from unittest.mock import patch

import pytest
from flask_migrate import upgrade
from hypothesis import settings
from sqlalchemy import event, text

from refolo.app import create_app
from refolo.config import load_config
from refolo.context import SERVICES_KEY
from refolo.database import Base
from refolo.extensions import db, limiter
from refolo.services import Services
from tests.support.client import IsolatedClient, create_auth_headers
from tests.support.databases import create_temporary_database
from tests.support.environment import build_environment
from tests.support.factories import UserFactory
from tests.support.fakes import RecordingMailer, RecordingPushSender

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def config(tmp_path_factory):
    with create_temporary_database() as database_url:
        environment = build_environment(database_url, tmp_path_factory.mktemp("data"))
        with patch.dict(os.environ, environment):
            loaded_config = load_config()
        yield loaded_config


@pytest.fixture(scope="session")
def app(config):
    app = create_app(config, Services())
    app.test_client_class = IsolatedClient
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture(autouse=True)
def app_context(app, config, push_sender, mailer):
    """Run each test in an application context, with empty tables, directories and rate limits."""
    app.extensions[SERVICES_KEY] = Services(send_mail=mailer.send, push_sender=push_sender)
    with app.app_context():
        yield
        db.session.rollback()
        deletions = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
        db.session.execute(text("; ".join(deletions)))
        db.session.commit()
    limiter.reset()
    shutil.rmtree(config.media_directory, ignore_errors=True)
    shutil.rmtree(config.import_directory, ignore_errors=True)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def member():
    return UserFactory()


@pytest.fixture
def member_headers(member):
    return create_auth_headers(member)


@pytest.fixture
def executed_statements():
    """The SQL statements run since the list was last cleared."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_other_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(db.engine, "before_cursor_execute", record_statement)
