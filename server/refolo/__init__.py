"""Refolo server: HTTP API, Socket.IO, background jobs and back office."""
