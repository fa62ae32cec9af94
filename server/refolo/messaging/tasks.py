"""Periodic jobs of the messaging package."""
