"""Translates `Config` into the settings of Flask and its extensions."""

from typing import Any
from urllib.parse import unquote, urlsplit

from refolo.config import Config

# Routes that accept files raise this limit through `request.max_content_length`.
MAX_REQUEST_BYTES = 1024 * 1024
DEFAULT_PORT_BY_SMTP_SCHEME = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


def build_mail_settings(config: Config) -> dict[str, Any]:
    smtp_url = urlsplit(config.smtp_url)
    return {
        "MAIL_SERVER": smtp_url.hostname,
        "MAIL_PORT": smtp_url.port or DEFAULT_PORT_BY_SMTP_SCHEME[smtp_url.scheme],
        "MAIL_USE_TLS": smtp_url.scheme == "smtp+starttls",
        "MAIL_USE_SSL": smtp_url.scheme == "smtps",
        "MAIL_USERNAME": unquote(smtp_url.username or ""),
        "MAIL_PASSWORD": unquote(smtp_url.password or ""),
        "MAIL_DEFAULT_SENDER": config.mail_sender,
    }


def build_flask_settings(config: Config) -> dict[str, Any]:
    return {
        "SECRET_KEY": config.secret_key,
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "SESSION_COOKIE_SECURE": config.public_url.startswith("https://"),
        "SESSION_COOKIE_SAMESITE": "Lax",
        "SQLALCHEMY_DATABASE_URI": config.sqlalchemy_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_size": 10,
            "max_overflow": 10,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
        },
        "RATELIMIT_STORAGE_URI": config.redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "COMPRESS_ALGORITHM": ["gzip"],
        "COMPRESS_EVALUATE_CONDITIONAL_REQUEST": False,
        "API_TITLE": "Refolo API",
        "API_VERSION": "1.0.0",
        "OPENAPI_VERSION": "3.0.3",
        "OPENAPI_URL_PREFIX": "/",
        "API_SPEC_OPTIONS": {
            "components": {"securitySchemes": {"bearer": {"type": "http", "scheme": "bearer"}}}
        },
        **build_mail_settings(config),
    }
