"""HTTP routes of the media package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
