"""Sample data of the sea package."""


def seed_sea() -> None:
    """Create the sample rows."""
