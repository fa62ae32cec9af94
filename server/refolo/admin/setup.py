"""Registers the back office on an application."""

from flask import Flask


def register_back_office(app: Flask) -> None:
    """Mount the back office at /admin/."""
