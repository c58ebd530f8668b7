"""Command-line parameters that the photo model's training and evaluation share."""

from pathlib import Path

import click

EXISTING_DIRECTORY = click.Path(exists=True, file_okay=False, path_type=Path)

model_directory_option = click.option(
    "--model-directory", envvar="MODEL_DIRECTORY", required=True, type=EXISTING_DIRECTORY
)
