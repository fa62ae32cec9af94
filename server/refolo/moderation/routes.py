"""HTTP routes of the moderation package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
