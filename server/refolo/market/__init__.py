"""Classified ads."""
