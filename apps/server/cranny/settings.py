"""Settings that every entry point needs. Each is read from the environment variable of its name."""

from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr
from pydantic_settings import BaseSettings

SERVER_DIRECTORY = Path(__file__).parent.parent
INSTANCE_DIRECTORY = SERVER_DIRECTORY / "instance"


class Settings(BaseSettings):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str | None = None
    model_directory: Path = INSTANCE_DIRECTORY / "models"
    trusted_proxy_count: NonNegativeInt = 0
    rate_limit_multiplier: PositiveInt = 1
    secure_cookies: bool = True
    back_office_time_zone: ZoneInfo = ZoneInfo("Europe/Berlin")
