"""Periodic jobs of the market package."""
