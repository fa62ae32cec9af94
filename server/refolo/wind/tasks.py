"""Periodic jobs of the wind package."""
