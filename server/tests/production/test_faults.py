"""Kills one part of a deployment under write load. Each test starts every process itself."""

import os
import signal
import subprocess

import pytest
import redis
import requests
import socketio
from celery import Celery
from sqlalchemy import func, select, text

from refolo.accounts.tokens import create_session_token
from refolo.alerts.models import AlertNotification
from refolo.extensions import db
from refolo.system.models import JobRun
from tests.alerts.factories import create_matching_alert
from tests.messaging.factories import create_thread_between
from tests.production.write_load import WriteLoad
from tests.support.client import create_auth_headers
from tests.support.environment import build_environment
from tests.support.factories import UserFactory
from tests.support.processes import run_api_server, run_celery_worker, run_redis_server, wait_until

ALERT_JOB = "alerts.check_alerts"


@pytest.fixture
def redis_server():
    with run_redis_server() as server:
        yield server


@pytest.fixture
def environment(config, tmp_path, redis_server):
    return build_environment(config.database_url, tmp_path) | {"REDIS_URL": redis_server.url}


@pytest.fixture
def api_server(environment):
    with run_api_server(environment) as server:
        yield server


@pytest.fixture
def worker(environment):
    with run_celery_worker(environment) as process:
        yield process


@pytest.fixture
def write_load(api_server):
    with WriteLoad(api_server.url) as load:
        load.wait_for_more_writes()
        yield load


def enqueue_alert_job(redis_server):
    """Publish the task as beat does on its next tick."""
    with Celery(broker=redis_server.url, set_as_current=False) as celery:
        celery.send_task(ALERT_JOB)


def query_scalar(statement):
    with db.engine.connect() as connection:
        return connection.scalar(statement)


def wait_for_alert_job():
    return wait_until(lambda: query_scalar(select(JobRun.name).filter_by(name=ALERT_JOB)))


def test_killed_api_worker_loses_no_write(api_server, write_load):
    worker_pid = int(subprocess.check_output(["pgrep", "-P", str(api_server.process.pid)]))

    os.kill(worker_pid, signal.SIGKILL)
    write_load.wait_for_more_writes()

    assert write_load.find_lost_ids() == set()


def test_terminated_database_connections_lose_no_write(write_load):
    db.session.close()
    db.engine.dispose()

    for _ in range(5):
        query_scalar(
            text(
                "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity "
                "WHERE datname = current_database() AND usename = current_user "
                "AND pid <> pg_backend_pid()"
            )
        )
        write_load.wait_for_more_writes()

    assert write_load.find_lost_ids() == set()
    assert write_load.statuses <= {200, 201, 429, 503}


def test_writes_continue_while_redis_is_down(redis_server, write_load):
    redis_server.kill()
    write_load.wait_for_more_writes()

    assert write_load.find_lost_ids() == set()
    assert write_load.statuses <= {200, 201, 429}


def test_sockets_receive_messages_after_redis_restarts(
    environment, redis_server, api_server, member
):
    sender = UserFactory()
    thread = create_thread_between(sender, member)
    token = create_session_token(member)
    headers = create_auth_headers(sender)
    with run_api_server(environment) as other_server, socketio.SimpleClient() as socket:
        socket.connect(api_server.url, auth={"token": token}, transports=["websocket"])

        redis_server.kill()
        redis_server.start()
        wait_until(lambda: redis.Redis.from_url(redis_server.url).pubsub_channels())
        url = f"{other_server.url}/threads/{thread.id}/messages"
        requests.post(url, json={"text": "Hello"}, headers=headers, timeout=30)

        assert socket.receive(timeout=30)[1]["text"] == "Hello"


@pytest.mark.usefixtures("worker")
def test_worker_runs_jobs_after_redis_restarts(redis_server):
    wait_until(lambda: redis.Redis.from_url(redis_server.url).keys("_kombu.binding.celery"))

    redis_server.kill()
    redis_server.start()
    enqueue_alert_job(redis_server)

    assert wait_for_alert_job()


def test_alert_fires_once_when_worker_is_killed_during_job(redis_server, worker, write_load):
    create_matching_alert()
    with db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE alert_notifications"))
        enqueue_alert_job(redis_server)
        waiting_lock = (
            "SELECT 1 FROM pg_locks "
            "WHERE relation = 'alert_notifications'::regclass AND NOT granted"
        )
        wait_until(lambda: query_scalar(text(waiting_lock)))
        worker.kill()

    worker.start()
    enqueue_alert_job(redis_server)
    wait_for_alert_job()

    assert query_scalar(select(func.count(AlertNotification.id))) == 1
    assert write_load.find_lost_ids() == set()
