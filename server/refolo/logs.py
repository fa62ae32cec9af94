"""JSON logs. They contain no URL, header, client address or SQL parameter."""

import logging.config
import re
import time
from typing import Any

from flask import Flask, Response, g, request
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger("refolo.requests")

# Libraries quote these in their own messages and in exceptions.
SENSITIVE_TEXT = re.compile(
    r"""
    (?<![\w.%+-]) [\w.%+-]+ @ [\w-]+ (\.[\w-]+)+   # an e-mail address
    | (?<=/data/report/) [\w-]+                    # an Ecowitt station key
    | (?<=PASSWORD=) [\w%-]+                       # a Weather Underground station key
    | (?<=ip=) [\da-f.:]+                          # a client address in gunicorn's warnings
    """,
    re.VERBOSE,
)


class RedactingFormatter(JsonFormatter):
    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        return {
            key: SENSITIVE_TEXT.sub("[redacted]", value) if isinstance(value, str) else value
            for key, value in log_data.items()
        }


def configure_logging(level: str = "INFO") -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "json": {
                    "()": RedactingFormatter,
                    "fmt": "%(levelname)s %(name)s %(message)s",
                    "timestamp": True,
                }
            },
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "loggers": {
                "gunicorn.error": {"handlers": [], "propagate": True},
                # At INFO it logs the key of each exceeded limit, which is an address.
                "flask-limiter": {"level": "WARNING"},
            },
            "root": {"level": level, "handlers": ["stderr"]},
        }
    )


def record_start_time() -> None:
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    # The URL rule is logged instead of the URL: station keys travel in paths and query strings.
    logger.info(
        "Request completed",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        },
    )
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(record_start_time)
    app.after_request(log_request)
