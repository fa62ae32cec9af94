"""The Flask CLI commands that manage the staff role."""

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError

from refolo.accounts.schemas import create_email_field
from refolo.admin.staff import grant_staff_role, revoke_staff_role
from refolo.context import get_config
from refolo.errors import ServiceError
from refolo.extensions import db


def parse_email(text: str) -> str:
    try:
        return create_email_field().deserialize(text)
    except ValidationError as error:
        message = f"{text!r} is not an e-mail address."
        raise ValueError(message) from error


@click.command("grant-staff")
@click.argument("email", type=parse_email)
@with_appcontext
def grant_staff(email: str) -> None:
    """Let EMAIL sign in to the back office."""
    try:
        grant_staff_role(email)
    except ServiceError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
    click.echo(f"{email} can now sign in at {get_config().public_url}/admin/")


@click.command("revoke-staff")
@click.argument("email", type=parse_email)
@with_appcontext
def revoke_staff(email: str) -> None:
    """Remove the back-office access of EMAIL and end its sessions."""
    try:
        revoke_staff_role(email)
    except ServiceError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
    click.echo(f"{email} no longer has access to the back office.")
