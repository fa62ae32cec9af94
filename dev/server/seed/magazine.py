"""Sample data of the magazine package."""


def seed_magazine() -> None:
    """Create the sample rows."""
