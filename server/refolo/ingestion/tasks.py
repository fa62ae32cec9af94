"""Periodic jobs of the ingestion package."""
