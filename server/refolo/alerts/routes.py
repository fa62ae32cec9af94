"""HTTP routes of the alerts package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
