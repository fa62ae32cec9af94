"""The application factory."""

from pathlib import Path

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

import refolo.models  # noqa: F401
from refolo.admin.setup import register_back_office
from refolo.api.blueprint import Api
from refolo.api.error_handlers import register_error_handlers
from refolo.api.public_cache import PublicResponseCache
from refolo.api.response_headers import add_default_headers, evaluate_conditional_request
from refolo.blueprints import register_blueprints
from refolo.celery_app import create_celery
from refolo.config import Config
from refolo.context import CONFIG_KEY, SERVICES_KEY
from refolo.extensions import compress, db, jwt, limiter, mail, migrate, socketio
from refolo.flask_settings import build_flask_settings
from refolo.logs import register_request_logging
from refolo.messaging.client_manager import create_client_manager
from refolo.messaging.sockets import register_socket_handlers
from refolo.services import Services

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_SOCKET_PACKET_BYTES = 64 * 1024


def create_app(config: Config, services: Services) -> Flask:
    app = Flask("refolo")
    app.config.update(build_flask_settings(config))
    app.extensions[CONFIG_KEY] = config
    app.extensions[SERVICES_KEY] = services

    configure_request_pipeline(app, config)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    mail.init_app(app)
    limiter.init_app(app)
    socketio.init_app(
        app,
        async_mode="gevent",
        transports=["websocket"],
        client_manager=create_client_manager(config.redis_url),
        # One socket's events are handled in order, so its messages are stored in the order sent.
        async_handlers=False,
        max_http_buffer_size=MAX_SOCKET_PACKET_BYTES,
        # Sockets authenticate with a bearer token, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    app.extensions["celery"] = create_celery(app, config)

    register_blueprints(app, Api(app))
    register_socket_handlers(socketio)
    register_back_office(app)
    register_error_handlers(app)
    return app


def configure_request_pipeline(app: Flask, config: Config) -> None:
    # Flask runs after_request functions in reverse order: from the last line to the first.
    register_request_logging(app)
    app.after_request(evaluate_conditional_request)
    public_cache = PublicResponseCache(app, config.public_cache_seconds)
    compress.init_app(app)
    app.after_request(add_default_headers)

    proxy_count = config.trusted_proxy_count
    app.wsgi_app = ProxyFix(public_cache, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
