"""HTTP routes of the sea package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
