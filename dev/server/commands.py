"""Flask CLI commands that exist only in development."""

import shutil
import sys
from datetime import datetime

import click
import psycopg
import time_machine
from flask import Flask, current_app
from flask.cli import with_appcontext
from flask_migrate import upgrade
from psycopg.conninfo import conninfo_to_dict
from psycopg.sql import SQL, Identifier

from dev.server.environment import DATA_DIRECTORY
from dev.server.seed import seed_database
from dev.server.simulator import run_simulator
from refolo.clock import get_current_time
from refolo.context import get_config


def create_database(database_url: str, drop_existing: bool) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = Identifier(database_name)
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        if drop_existing:
            connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        lookup = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if lookup.fetchone() is None:
            connection.execute(SQL("CREATE DATABASE {}").format(identifier))


@click.command("prepare-database")
@click.option("--reset", is_flag=True, help="Delete the database and the data directory first.")
@with_appcontext
def prepare_database(reset: bool) -> None:
    """Create the database if it is absent, migrate it and seed it."""
    try:
        create_database(get_config().database_url, drop_existing=reset)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a reachable server ({cause}).")
    if reset:
        shutil.rmtree(DATA_DIRECTORY, ignore_errors=True)
    DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
    upgrade()
    seed_database()


@click.command("run-job")
@click.argument("job_name")
@click.option("--at", "run_time", type=datetime.fromisoformat, help="The job's clock (ISO 8601).")
@with_appcontext
def run_job(job_name: str, run_time: datetime | None) -> None:
    """Run the periodic job JOB_NAME once, in this process."""
    with time_machine.travel(run_time or get_current_time()):
        current_app.extensions["celery"].tasks[job_name]()


def register_commands(app: Flask) -> None:
    app.cli.add_command(prepare_database)
    app.cli.add_command(run_job)
    app.cli.add_command(run_simulator)
