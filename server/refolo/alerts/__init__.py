"""Wind alerts and their notifications."""
