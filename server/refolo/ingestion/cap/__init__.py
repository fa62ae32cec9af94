"""Reads Common Alerting Protocol messages."""
