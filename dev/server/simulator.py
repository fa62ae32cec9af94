"""Keeps the development data current."""

import click


@click.command("simulate")
def run_simulator() -> None:
    """Upload simulated station readings until interrupted."""
