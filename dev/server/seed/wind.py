"""Sample data of the wind package."""


def seed_wind() -> None:
    """Create the sample rows."""
