"""Reads the production settings from the environment."""

import re
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, NonNegativeInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from cranny.settings import Settings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)

MIN_DISTINCT_CHARACTERS = 10
PLACEHOLDER_PATTERN = re.compile(r"secret|password|change.?me|example|12345678", re.IGNORECASE)


class SettingsError(Exception):
    """Names each missing or invalid variable, and never its value."""


class ProductionSettings(Settings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    # No default is safe: too low puts all clients under one rate limit, too high trusts forgeries.
    trusted_proxy_count: NonNegativeInt = Field()
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    media_storage: Literal["directory", "s3"] = "directory"

    @field_validator("secret_key")
    @classmethod
    def reject_weak_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(set(value)) < MIN_DISTINCT_CHARACTERS or PLACEHOLDER_PATTERN.search(value):
            raise ValueError("The key is weak. Generate one with `openssl rand -hex 32`")
        return secret_key


class MediaDirectorySettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    media_directory: Path


def read_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        prefix = settings_type.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{problem['loc'][0]}".upper() + f": {problem['msg']}"
            if problem["loc"]
            else problem["msg"]
            for problem in error.errors()
        ]
        raise SettingsError(
            "\n".join(["Cannot start. Correct these settings:", *problems])
        ) from None
