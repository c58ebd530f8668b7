"""S3Storage against SeaweedFS, a real S3-compatible server."""

import os
import shutil
from contextlib import suppress

import boto3
import pytest
from botocore.exceptions import ClientError

from cranny.media.s3 import S3Settings, S3Storage
from dev.stack.processes import HOST, Process, find_free_port, is_port_open

ACCESS_KEY_ID = "test-access-key"
SECRET_ACCESS_KEY = "test-secret-key"
PORT_OPTIONS = ["master.port", "volume.port", "filer.port", "s3.port"]


def create_bucket(settings):
    client = boto3.client(
        "s3",
        endpoint_url=str(settings.endpoint_url),
        region_name=settings.region,
        aws_access_key_id=ACCESS_KEY_ID,
        aws_secret_access_key=SECRET_ACCESS_KEY,
    )
    with suppress(ClientError):
        return bool(client.create_bucket(Bucket=settings.bucket))
    return False


@pytest.fixture(scope="module")
def settings(tmp_path_factory):
    if not shutil.which("weed"):
        pytest.skip("SeaweedFS's `weed` is not on PATH")
    directory = tmp_path_factory.mktemp("seaweedfs")
    ports = {name + suffix: find_free_port() for name in PORT_OPTIONS for suffix in ["", ".grpc"]}
    settings = S3Settings(
        bucket="photos",
        region="us-east-1",
        access_key_id=ACCESS_KEY_ID,
        secret_access_key=SECRET_ACCESS_KEY,
        endpoint_url=f"http://{HOST}:{ports['s3.port']}",
    )
    command = [
        *["weed", "server", "-s3", f"-ip={HOST}", f"-ip.bind={HOST}", f"-dir={directory}"],
        *["-master.telemetry=false", "-master.peers=none", "-volume.preStopSeconds=0"],
        *["-master.volumeSizeLimitMB=16", "-s3.port.iceberg=0"],
        *[f"-{name}={port}" for name, port in ports.items()],
    ]
    environment = {
        "PATH": os.environ["PATH"],
        "AWS_ACCESS_KEY_ID": ACCESS_KEY_ID,
        "AWS_SECRET_ACCESS_KEY": SECRET_ACCESS_KEY,
    }
    server = Process(
        command,
        directory / "weed.log",
        lambda _: is_port_open(ports["s3.port"]) and create_bucket(settings),
        environment,
    )
    server.start()
    yield settings
    server.kill()


@pytest.fixture
def storage(settings):
    return S3Storage(settings)


def test_saved_content_is_loaded(storage):
    storage.save_file("saved.jpg", b"content")

    assert storage.load_file("saved.jpg") == b"content"


def test_deleted_file_is_missing(storage):
    storage.save_file("deleted.jpg", b"content")

    storage.delete_file("deleted.jpg")
    storage.delete_file("deleted.jpg")

    with pytest.raises(FileNotFoundError):
        storage.load_file("deleted.jpg")


def test_refused_request_raises_os_error(settings):
    storage = S3Storage(settings.model_copy(update={"access_key_id": "unknown"}))

    with pytest.raises(OSError, match="InvalidAccessKeyId"):
        storage.save_file("refused.jpg", b"content")


def test_uploaded_photo_is_served_and_deleted_with_the_account(guest, storage, replace_services):
    replace_services(media_storage=storage)
    photo_url = guest.upload_photo()
    key = f"{photo_url.removeprefix('/media/')}.jpg"
    assert guest.get(photo_url).data == storage.load_file(key)

    guest.delete("/account")

    with pytest.raises(FileNotFoundError):
        storage.load_file(key)
