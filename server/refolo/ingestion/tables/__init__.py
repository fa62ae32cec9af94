"""Reads tide, current and wind records from CSV rows and JSON objects."""
