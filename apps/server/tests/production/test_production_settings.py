import os
import secrets
from unittest.mock import patch

import pytest

from cranny.media.s3 import S3Storage
from cranny.production import create_services
from cranny.production_settings import ProductionSettings, SettingsError, read_settings
from dev.settings import DevSettings

REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql://127.0.0.1/unused",
    "REDIS_URL": "redis://127.0.0.1/0",
    "SECRET_KEY": secrets.token_hex(32),
    "TRUSTED_PROXY_COUNT": "1",
    "MEDIA_DIRECTORY": "media",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "Cranny <cranny@example.com>",
    "STRIPE_SECRET_KEY": "sk_test_unused",
    "STRIPE_WEBHOOK_SECRET": "whsec_unused",
}
S3_SETTINGS = {
    "S3_BUCKET": "photos",
    "S3_REGION": "eu-central-1",
    "S3_ACCESS_KEY_ID": "unused",
    "S3_SECRET_ACCESS_KEY": "unused",
}


@pytest.fixture
def build_services(tmp_path, monkeypatch):
    """Building the services opens no connection."""
    monkeypatch.chdir(tmp_path)

    def build_with_changes(**changes):
        with patch.dict(os.environ, {**REQUIRED_SETTINGS, **changes}, clear=True):
            return create_services(read_settings(ProductionSettings), load_models=False)

    return build_with_changes


def test_required_settings_are_sufficient(build_services):
    assert build_services().hosted_advisor is None


@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_missing_setting_is_named(build_services, name):
    with pytest.raises(SettingsError, match=f"{name}: Field required"):
        build_services(**{name: ""})


def test_s3_replaces_the_media_directory(build_services):
    services = build_services(MEDIA_STORAGE="s3", MEDIA_DIRECTORY="", **S3_SETTINGS)

    assert isinstance(services.media_storage, S3Storage)


@pytest.mark.parametrize("name", S3_SETTINGS)
def test_missing_s3_setting_is_named(build_services, name):
    with pytest.raises(SettingsError, match=f"{name}: Field required"):
        build_services(MEDIA_STORAGE="s3", **{**S3_SETTINGS, name: ""})


@pytest.mark.parametrize(
    "secret_key",
    ["a1b2c3d4e5", "ab" * 32, DevSettings.model_fields["secret_key"].default.get_secret_value()],
)
def test_weak_secret_key_is_refused_without_printing_it(build_services, secret_key):
    with pytest.raises(SettingsError, match="SECRET_KEY") as refusal:
        build_services(SECRET_KEY=secret_key)

    assert secret_key not in str(refusal.value)


@pytest.mark.parametrize(
    ("changes", "expected_name"),
    [
        ({"SMTP_USERNAME": "cranny"}, "SMTP_PASSWORD"),
        ({"SMTP_USERNAME": "a", "SMTP_PASSWORD": "b", "SMTP_SECURITY": "none"}, "SMTP_SECURITY"),
        ({"HOSTED_ADVISOR_MODEL": "model"}, "HOSTED_API_KEY"),
        ({"REDIS_URL": "127.0.0.1:6379"}, "REDIS_URL"),
    ],
)
def test_inconsistent_setting_is_named(build_services, changes, expected_name):
    with pytest.raises(SettingsError, match=expected_name):
        build_services(**changes)
