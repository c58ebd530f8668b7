"""`flask content ...`: commands that fill the database from files."""

import click
from apiflask import APIBlueprint

from cranny.content_files import CONTENT_DIRECTORY, ContentError
from cranny.database import db
from cranny.pests.loader import load_pests

blueprint = APIBlueprint("content", __name__, enable_openapi=False)


def load_content() -> None:
    """Loads everything under `content/` in one transaction. Raises ContentError."""
    load_pests(CONTENT_DIRECTORY)
    db.session.commit()


@blueprint.cli.command("load")
def run_load_command() -> None:
    """Validate the content files and load them. Editors' changes are kept."""
    try:
        load_content()
    except ContentError as error:
        raise click.ClickException(str(error)) from error
    click.echo("Content loaded.")
