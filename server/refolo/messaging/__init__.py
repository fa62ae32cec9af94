"""Threads and messages between two members."""
