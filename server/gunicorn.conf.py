"""gunicorn settings. WEB_CONCURRENCY sets the worker count and PORT the listening port."""

import os
import resource

from gunicorn.arbiter import Arbiter

worker_class = "gevent"
worker_connections = 10_000
keepalive = 75
# Access logs would record station keys, which travel in URLs. refolo.logs logs each request.
accesslog = None

OPEN_FILE_LIMIT = worker_connections + 240


def on_starting(server: Arbiter) -> None:
    if server.cfg.workers > 1 and not os.environ.get("REDIS_URL"):
        raise RuntimeError("REDIS_URL must be set to run more than one worker.")
    # Each socket is an open file, and the usual soft limit is 1024.
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    raised_limit = max(soft_limit, min(OPEN_FILE_LIMIT, hard_limit))
    resource.setrlimit(resource.RLIMIT_NOFILE, (raised_limit, hard_limit))
