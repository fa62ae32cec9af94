"""HTTP routes of the messaging package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
