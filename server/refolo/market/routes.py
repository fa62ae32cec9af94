"""HTTP routes of the market package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
