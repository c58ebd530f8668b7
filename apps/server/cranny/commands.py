"""`flask content ...`: commands that fill the database from files."""

from pathlib import Path

import click
from apiflask import APIBlueprint

from cranny.assets.service import render_pending_pictures
from cranny.content_files import CONTENT_DIRECTORY, ContentError
from cranny.database import db
from cranny.guides.ebooks import typeset_pending_ebooks
from cranny.guides.loader import load_guides
from cranny.pests.loader import load_pests
from cranny.pests.photo_import import import_photos

blueprint = APIBlueprint("content", __name__, cli_group="content", enable_openapi=False)


def load_content() -> None:
    """Loads everything under `content/` in one transaction. Raises ContentError."""
    load_pests(CONTENT_DIRECTORY)
    load_guides(CONTENT_DIRECTORY)
    db.session.commit()


@blueprint.cli.command("load")
def run_load_command() -> None:
    """Validate the content files and load them. Editors' changes are kept."""
    try:
        load_content()
    except ContentError as error:
        raise click.ClickException(str(error)) from error
    click.echo("Content loaded.")


def render_content() -> None:
    typeset_pending_ebooks()
    render_pending_pictures()


@blueprint.cli.command("render")
def run_render_command() -> None:
    """Render the e-books and picture sizes that would otherwise be rendered on first use."""
    render_content()
    click.echo("Content rendered.")


@blueprint.cli.command("import-photos")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--encoding", default="utf-8-sig", show_default=True, help="Of credits.csv.")
def run_import_photos_command(directory: Path, encoding: str) -> None:
    """Add the photos listed in DIRECTORY/credits.csv to the pest sheets."""
    try:
        report = import_photos(directory, encoding)
    except ContentError as error:
        raise click.ClickException(str(error)) from error
    for name in report.unmatched_files:
        click.echo(f"{name}: skipped, no single pest matches its taxon")
    for name in report.uncredited_files:
        click.echo(f"{name}: skipped, not listed in credits.csv")
    click.echo(
        f"{report.added_count} added, {report.existing_count} already present, "
        f"{len(report.unmatched_files)} unmatched, {len(report.refusals)} refused."
    )
    if report.refusals:
        raise click.ClickException("\n".join(report.refusals))
