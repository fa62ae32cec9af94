"""Sample data of the crew package."""


def seed_crew() -> None:
    """Create the sample rows."""
