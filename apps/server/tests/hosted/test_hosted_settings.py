import pytest
from pydantic import ValidationError

from cranny.hosted.settings import HostedSettings


def test_reads_prefixed_environment_variables(monkeypatch):
    monkeypatch.setenv("HOSTED_API_KEY", "key")
    monkeypatch.setenv("HOSTED_ADVISOR_MODEL", "vision-model")

    assert HostedSettings().advisor_model == "vision-model"


def test_model_without_api_key_is_rejected():
    with pytest.raises(ValidationError, match="HOSTED_API_KEY"):
        HostedSettings(transcription_model="speech-model", api_key="")


def test_timeout_must_leave_time_for_the_fallback():
    with pytest.raises(ValidationError, match="timeout_seconds"):
        HostedSettings(timeout_seconds=30)
