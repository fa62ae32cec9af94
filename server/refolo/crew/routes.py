"""HTTP routes of the crew package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
