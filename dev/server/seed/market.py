"""Sample data of the market package."""


def seed_market() -> None:
    """Create the sample rows."""
