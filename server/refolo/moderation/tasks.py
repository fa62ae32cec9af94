"""Periodic jobs of the moderation package."""
