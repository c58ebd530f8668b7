from typing import Literal

from pydantic import Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class HostedSettings(BaseSettings):
    """Setting a model name switches that hosted model on."""

    model_config = SettingsConfigDict(env_prefix="HOSTED_", env_ignore_empty=True)

    base_url: HttpUrl = HttpUrl("https://api.openai.com/v1")
    api_key: SecretStr = SecretStr("")
    advisor_model: str = ""
    transcription_model: str = ""
    transcription_language_field: Literal["languages", "language"] = "languages"
    # The upper bound leaves time for the built-in fallback within the app's 30 s limit.
    timeout_seconds: float = Field(default=15, gt=0, le=20)

    @model_validator(mode="after")
    def require_api_key(self) -> "HostedSettings":
        if (self.advisor_model or self.transcription_model) and not self.api_key:
            raise ValueError(
                "HOSTED_API_KEY is required with HOSTED_ADVISOR_MODEL or HOSTED_TRANSCRIPTION_MODEL"
            )
        return self
