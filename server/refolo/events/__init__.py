"""The event schedule and each member's season."""
