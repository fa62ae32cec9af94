"""Condition reports that members submit for a spot."""
