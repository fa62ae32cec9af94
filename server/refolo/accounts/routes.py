"""HTTP routes of the accounts package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
