"""Runs the production processes on loopback ports, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import redis
import requests

SERVER_DIRECTORY = Path(__file__).parents[2]
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


def wait_until(get_result, timeout=90):
    """Poll `get_result` and return its first truthy result. Connection errors count as falsy."""
    deadline = time.monotonic() + timeout
    while time.monotonic() < deadline:
        with suppress(requests.RequestException, redis.ConnectionError):
            if result := get_result():
                return result
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"{get_result.__qualname__} returned no result within {timeout} s.")


class ManagedProcess:
    """A command in its own process group, which can be killed and started again."""

    def __init__(self, command, environment=None, is_ready=None, port=None, is_quiet=False):
        self.command = [str(argument) for argument in command]
        self.environment = {**os.environ, **(environment or {})}
        self.is_ready = is_ready
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self.output = subprocess.DEVNULL if is_quiet else None
        self.process = None

    def start(self):
        self.process = subprocess.Popen(
            self.command,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            stdout=self.output,
            stderr=self.output,
            start_new_session=True,
        )
        if self.is_ready:
            wait_until(self.is_ready)

    def kill(self):
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


@contextmanager
def run_process(process):
    try:
        process.start()
        yield process
    finally:
        process.kill()


def run_api_server(
    environment, worker_count=1, port=None, entry_point="refolo.wsgi:app", is_quiet=False
):
    port = port or find_free_port()
    command = [sys.executable, "-m", "gunicorn", "--bind", f"127.0.0.1:{port}"]
    command += ["--workers", worker_count, "--log-level", "warning", entry_point]

    def is_healthy():
        return requests.get(f"http://127.0.0.1:{port}/health", timeout=30).ok

    return run_process(ManagedProcess(command, environment, is_healthy, port, is_quiet))


def run_celery_worker(environment):
    command = [sys.executable, "-m", "celery", "--quiet", "--app", "refolo.wsgi:celery"]
    return run_process(ManagedProcess([*command, "worker", "--pool", "solo"], environment))


def run_redis_server():
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port]
    command += ["--save", "", "--loglevel", "warning"]
    process = ManagedProcess(
        command, is_ready=redis.Redis("127.0.0.1", port).ping, port=port, is_quiet=True
    )
    process.url = f"redis://127.0.0.1:{port}"
    return run_process(process)


def run_flask_command(environment, *arguments):
    return subprocess.run(
        [sys.executable, "-m", "flask", "--app", "refolo.wsgi", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        capture_output=True,
        text=True,
        check=False,
    )
