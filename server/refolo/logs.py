"""JSON logs. They contain no URL, header, client address or SQL parameter."""

import logging.config
import time

from flask import Flask, Response, g, request

logger = logging.getLogger("refolo.requests")


def configure_logging(level: str = "INFO") -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "json": {
                    "()": "pythonjsonlogger.json.JsonFormatter",
                    "fmt": "%(levelname)s %(name)s %(message)s",
                    "timestamp": True,
                }
            },
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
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
