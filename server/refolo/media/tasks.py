"""Periodic jobs of the media package."""
