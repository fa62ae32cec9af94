"""HTTP routes of the pages package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
