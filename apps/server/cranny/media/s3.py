"""Keeps users' photos in a private bucket of an S3-compatible service."""

from collections.abc import Iterator
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Several S3-compatible services reject the optional checksums that boto3 adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="S3_", env_ignore_empty=True)

    bucket: str
    region: str
    access_key_id: str
    secret_access_key: SecretStr
    endpoint_url: HttpUrl | None = None


class S3Storage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.endpoint_url and str(settings.endpoint_url),
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def save_file(self, key: str, content: bytes) -> None:
        with translate_errors(key):
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def load_file(self, key: str) -> bytes:
        with translate_errors(key):
            return bytes(self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read())

    def delete_file(self, key: str) -> None:
        with translate_errors(key):
            self._client.delete_object(Bucket=self._bucket, Key=key)


@contextmanager
def translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (ClientError, BotoCoreError) as error:
        if isinstance(error, ClientError) and error.response["Error"]["Code"] == "NoSuchKey":
            raise FileNotFoundError(key) from error
        raise OSError(f"The S3 request for {key} failed: {error}") from error
