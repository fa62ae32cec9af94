"""Production entry point for gunicorn, Celery and the Flask CLI."""

from refolo.app import create_app
from refolo.config import load_config
from refolo.logs import configure_logging
from refolo.services import Services

configure_logging()
app = create_app(load_config(), Services())
celery = app.extensions["celery"]
