"""Periodic jobs of the alerts package."""
