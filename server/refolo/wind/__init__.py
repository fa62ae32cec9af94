"""Spots, weather stations, readings and forecasts."""
