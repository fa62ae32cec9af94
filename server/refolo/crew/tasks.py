"""Periodic jobs of the crew package."""
