"""Sample data of the messaging package."""


def seed_messaging() -> None:
    """Create the sample rows."""
