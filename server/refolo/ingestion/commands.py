"""The `flask import-file` command."""

from pathlib import Path
from typing import Any

import click
from flask import Blueprint

from refolo.ingestion import service
from refolo.ingestion.models import ImportSource, ImportStatus
from refolo.ingestion.options import DataKind, DateOrder, ImportOptions, Unit

blueprint = Blueprint("ingestion", __name__, cli_group=None)


@blueprint.cli.command("import-file")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--port", "port_id", help="Id or name of the port or spot of rows that name none.")
@click.option("--zone", "time_zone", help="Zone of times without an offset: Europe/Rome, UTC+1.")
@click.option("--unit", help=f"Unit of heights or speeds without one: {', '.join(Unit)}.")
@click.option("--kind", help=f"Kind of data, where several fit: {', '.join(DataKind)}.")
@click.option("--flood-direction", type=float, help="Degrees that a positive current flows to.")
@click.option("--date-order", help=f"For dates such as 01/02/2027: {', '.join(DateOrder)}.")
def import_file(path: Path, **option_values: Any) -> None:
    """Import the GRIB, CAP, CSV or JSON file at PATH."""
    log = service.import_file(path, path.name, ImportSource.CLI, ImportOptions(**option_values))
    if log.status is ImportStatus.REFUSED:
        raise click.ClickException(f"Refused {log.file_name}. {log.message}")
    counts = [f"{name.replace('_', ' ')}: {count}" for name, count in log.counts.items()]
    click.echo(f"Imported {log.file_name} ({', '.join(counts) or 'no records'}).")
