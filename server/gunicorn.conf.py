"""gunicorn settings. WEB_CONCURRENCY sets the worker count and PORT the listening port."""

worker_class = "gevent"
worker_connections = 10_000
keepalive = 75
# Access logs would record station keys, which travel in URLs. refolo.logs logs each request.
accesslog = None
