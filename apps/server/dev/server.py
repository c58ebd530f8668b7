"""`python -m dev.server`: prepares the database and serves the development app."""

import logging
from threading import Thread

import click
from flask_migrate import upgrade
from sqlalchemy.exc import OperationalError

from cranny.admin.editors import add_editor
from cranny.commands import load_content, render_content
from cranny.content_files import ContentError
from cranny.database import parse_database_url
from cranny.jobs.runner import run_job
from cranny.pests.catalogue import get_catalogue
from cranny.vision.download import BackboneDownloadError, download_backbone
from dev.app import create_dev_app
from dev.databases import create_database_if_missing, drop_database
from dev.jobs import start_scheduler
from dev.sample_catalogue import load_sample_catalogue
from dev.settings import DevSettings

EDITOR_EMAIL = "editor@example.com"


def prepare_database(database_url: str, *, reset: bool) -> None:
    try:
        if reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except OperationalError as error:
        raise click.ClickException(
            f"Cannot connect to PostgreSQL at {parse_database_url(database_url)}. Start it, or set "
            "DATABASE_URL to postgresql://USER:PASSWORD@HOST:5432/cranny."
        ) from error


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--download-model", is_flag=True, help="Fetch the photo model if it is missing.")
@click.option("--prerender", is_flag=True, help="Render e-books and pictures in the background.")
def run_server(reset: bool, download_model: bool, prerender: bool) -> None:
    settings = DevSettings()
    prepare_database(settings.database_url, reset=reset)
    if download_model:
        try:
            download_backbone(settings.model_directory)
        except BackboneDownloadError as error:
            click.echo(f"Starting without photo identification: {error}", err=True)
    app = create_dev_app(settings)
    with app.app_context():
        upgrade()
        try:
            load_content()
            load_sample_catalogue()
        except ContentError as error:
            raise click.ClickException(str(error)) from error
        add_editor(EDITOR_EMAIL)
        get_catalogue()
    start_scheduler(app)
    if prerender:
        Thread(target=run_job, args=(app, render_content), daemon=True).start()
    click.echo(f"API:         http://localhost:{settings.port}")
    click.echo(f"Back office: http://localhost:{settings.port}/admin (sign in as {EDITOR_EMAIL})")
    click.echo(f"Mail:        http://localhost:{settings.port}/dev/mail")
    # A line for each request would scroll Expo's QR code out of the shared terminal.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    # Listens on every interface, so that a phone on the same network can connect.
    app.run(host="0.0.0.0", port=settings.port)


if __name__ == "__main__":
    run_server()
