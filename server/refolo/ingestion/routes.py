"""HTTP routes of the ingestion package."""

from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
