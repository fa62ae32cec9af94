"""Typed access to the values that `create_app` received."""

from typing import cast

from flask import current_app

from refolo.config import Config
from refolo.services import Services

CONFIG_KEY = "refolo.config"
SERVICES_KEY = "refolo.services"


def get_config() -> Config:
    return cast(Config, current_app.extensions[CONFIG_KEY])


def get_services() -> Services:
    return cast(Services, current_app.extensions[SERVICES_KEY])
