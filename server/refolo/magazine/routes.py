"""HTTP routes of the magazine package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
