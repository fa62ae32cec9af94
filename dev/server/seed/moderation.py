"""Sample data of the moderation package."""


def seed_moderation() -> None:
    """Create the sample rows."""
