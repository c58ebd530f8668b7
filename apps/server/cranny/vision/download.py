"""Fetches the backbone's weights and verifies each file's SHA-256."""

from pathlib import Path

import pooch
import requests
from tqdm import tqdm

from cranny.content_files import CONTENT_DIRECTORY
from cranny.vision.backbone import BACKBONE_NAME

DEFAULT_BASE_URL = (
    "https://raw.githubusercontent.com/webmachinelearning/test-data/"
    "0495fc5b5e4ccf77f745b747aa43e12a71a30cff/models/efficientnet_fp16_nchw_optimized/weights/"
)
CHECKSUMS_PATH = CONTENT_DIRECTORY / "vision" / "backbone_checksums.txt"
CONNECT_TIMEOUT_SECONDS = 5
READ_TIMEOUT_SECONDS = 20


class BackboneDownloadError(Exception):
    """A file could not be fetched or stored, or its checksum is wrong."""


def download_backbone(
    model_directory: Path, base_url: str = DEFAULT_BASE_URL, checksums_path: Path = CHECKSUMS_PATH
) -> int:
    """Fetch each missing or damaged file and return their count. Stops at the first failure."""
    store = _create_store(model_directory, base_url, checksums_path)
    file_names = _find_invalid_files(store)
    downloader = pooch.HTTPDownloader(timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS))
    pooch.get_logger().setLevel("WARNING")
    with tqdm(file_names, desc="Photo model", unit="file", disable=not file_names) as progress:
        for file_name in progress:
            url = store.get_url(file_name)
            try:
                store.fetch(file_name, downloader=downloader)
            except requests.HTTPError as error:
                raise BackboneDownloadError(f"cannot download the photo model: {error}") from error
            except requests.RequestException as error:
                raise BackboneDownloadError(
                    f"cannot download the photo model: {url} is unreachable"
                ) from error
            except OSError as error:
                raise BackboneDownloadError(f"cannot store the photo model: {error}") from error
            except ValueError as error:
                raise BackboneDownloadError(f"{url} has the wrong SHA-256") from error
    return len(file_names)


def is_backbone_valid(model_directory: Path) -> bool:
    return not _find_invalid_files(_create_store(model_directory, DEFAULT_BASE_URL, CHECKSUMS_PATH))


def _create_store(model_directory: Path, base_url: str, checksums_path: Path) -> pooch.Pooch:
    store = pooch.create(path=model_directory / BACKBONE_NAME, base_url=base_url)
    store.load_registry(checksums_path)
    return store


def _find_invalid_files(store: pooch.Pooch) -> list[str]:
    return [
        file_name
        for file_name, checksum in store.registry.items()
        if not (path := store.abspath / file_name).is_file() or pooch.file_hash(path) != checksum
    ]
