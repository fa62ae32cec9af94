"""Sample data of the conditions package."""


def seed_conditions() -> None:
    """Create the sample rows."""
