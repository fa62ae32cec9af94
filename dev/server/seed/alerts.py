"""Sample data of the alerts package."""


def seed_alerts() -> None:
    """Create the sample rows."""
