"""Sample data of the events package."""


def seed_events() -> None:
    """Create the sample rows."""
