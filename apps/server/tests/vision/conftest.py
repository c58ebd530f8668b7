import os
from pathlib import Path

import pytest

from cranny.vision.classifier import load_photo_classifier


def get_directory_or_skip(variable_name, description):
    if not os.environ.get(variable_name):
        pytest.skip(f"{variable_name} does not name {description}")
    return Path(os.environ[variable_name])


@pytest.fixture(scope="session")
def model_directory():
    return get_directory_or_skip("MODEL_DIRECTORY", "a directory with the photo backbone")


@pytest.fixture(scope="session")
def photo_directory():
    return get_directory_or_skip("PHOTO_DATA_DIRECTORY", "a directory with labelled photos")


@pytest.fixture(scope="session")
def classifier(model_directory):
    return load_photo_classifier(model_directory)
