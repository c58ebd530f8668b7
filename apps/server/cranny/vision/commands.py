"""`flask models ...`: commands that install model weights."""

import click
from apiflask import APIBlueprint

from cranny.services import get_settings
from cranny.vision.download import DEFAULT_BASE_URL, BackboneDownloadError, download_backbone

blueprint = APIBlueprint("models", __name__, cli_group="models", enable_openapi=False)


@blueprint.cli.command("download")
@click.option("--base-url", default=DEFAULT_BASE_URL, help="A mirror of the weight files.")
def run_download_command(base_url: str) -> None:
    """Download the photo model's backbone into MODEL_DIRECTORY and verify it."""
    model_directory = get_settings().model_directory
    try:
        download_backbone(model_directory, base_url)
    except BackboneDownloadError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"The photo model is in {model_directory}.")
