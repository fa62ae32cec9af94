"""Development entry point for gunicorn, Celery and the Flask CLI."""

from flask import Response

from dev.server.commands import register_commands
from dev.server.environment import load_development_config
from dev.server.fakes import LoggingPushSender, get_fixed_code, log_mail
from refolo.app import create_app
from refolo.logs import configure_logging
from refolo.services import Services

configure_logging("WARNING")
app = create_app(
    load_development_config(),
    Services(
        generate_sign_in_code=get_fixed_code, send_mail=log_mail, push_sender=LoggingPushSender()
    ),
)
celery = app.extensions["celery"]
register_commands(app)


@app.after_request
def allow_preview_origin(response: Response) -> Response:
    """Add the CORS headers that the browser preview needs. Phones need none."""
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["Access-Control-Allow-Headers"] = "Authorization, Content-Type, Range"
    response.headers["Access-Control-Allow-Methods"] = "*"
    return response
