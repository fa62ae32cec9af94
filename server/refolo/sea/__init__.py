"""Tides, currents, port weather and warnings."""
