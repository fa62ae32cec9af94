"""HTTP routes of the conditions package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
