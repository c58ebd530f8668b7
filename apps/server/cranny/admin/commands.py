"""`flask editors ...`."""

import click
from apiflask import APIBlueprint
from pydantic import ValidationError

from cranny.accounts.schemas import CodeRequestIn
from cranny.admin.editors import add_editor

blueprint = APIBlueprint("editors", __name__, cli_group="editors", enable_openapi=False)


@blueprint.cli.command("add")
@click.argument("email")
def run_add_command(email: str) -> None:
    """Let EMAIL sign in to the back office."""
    try:
        address = CodeRequestIn(email=email).email
    except ValidationError as error:
        raise click.BadParameter(f"{email!r} is not an e-mail address") from error
    add_editor(address)
    click.echo(f"{address} can sign in at /admin.")
