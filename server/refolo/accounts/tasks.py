"""Periodic jobs of the accounts package."""
