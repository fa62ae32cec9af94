"""Writes parsed records to the database."""
