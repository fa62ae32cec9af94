"""HTTP routes of the events package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
