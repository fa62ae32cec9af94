"""HTTP routes of the wind package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
