"""Default values of the server settings in development."""

import os
from pathlib import Path

from refolo.config import Config, load_config

PROJECT_DIRECTORY = Path(__file__).parents[2]
DATA_DIRECTORY = PROJECT_DIRECTORY / os.environ.get("DEV_DATA_DIRECTORY", ".data/dev")
API_PORT = os.environ.get("API_PORT", "8000")

DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "development-only-secret-key-never-deployed",
    "DATABASE_URL": "postgresql://localhost/refolo_dev",
    "PUBLIC_URL": f"http://localhost:{API_PORT}",
    "SMTP_URL": "smtp://localhost",
    "MAIL_SENDER": "Refolo <noreply@refolo.test>",
    "MEDIA_DIRECTORY": str(DATA_DIRECTORY / "media"),
    "IMPORT_DIRECTORY": str(DATA_DIRECTORY / "imports"),
    "REGION_NAME": "Stretto di Messina",
    "REGION_TIME_ZONE": "Europe/Rome",
    "REGION_BOUNDS": "37.92,15.42,38.33,15.85",
    "PUBLISHER_NAME": "Refolo Edizioni",
    "PUBLISHER_EMAIL": "redazione@refolo.test",
    "PUBLISHER_ADDRESS": "Via del Molo 1, Messina",
}


def load_development_config() -> Config:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    return load_config()
