"""Stored photos, videos and PDF files."""
