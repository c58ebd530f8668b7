"""Sends push notifications through Expo's push service."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager

from exponent_server_sdk import PushClient, PushMessage, PushReceipt, PushServerError, PushTicket
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from cranny.notifications.interface import (
    DEAD_TOKEN_CODE,
    DeadTokenError,
    MessageDeferredError,
    MessageRejectedError,
    Push,
    ServiceUnavailableError,
)

TIMEOUT_SECONDS = 10
ANDROID_CHANNEL_ID = "default"
"""The app creates this channel before it registers. Without an id, Expo uses a fallback channel."""
TICKET_ERRORS: dict[str, type[Exception]] = {
    DEAD_TOKEN_CODE: DeadTokenError,
    "MessageTooBig": MessageRejectedError,
}


class ExpoSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="EXPO_PUSH_", env_ignore_empty=True)

    url: HttpUrl = HttpUrl("https://exp.host")
    access_token: SecretStr = SecretStr("")


class ExpoPushSender:
    """Errors carry codes only, because Expo's messages quote the push token."""

    def __init__(self, settings: ExpoSettings) -> None:
        self._client = PushClient(host=str(settings.url).rstrip("/"), timeout=TIMEOUT_SECONDS)
        if access_token := settings.access_token.get_secret_value():
            self._client.session.headers["Authorization"] = f"Bearer {access_token}"

    def send_push(self, push: Push) -> str:
        message = PushMessage(
            to=push.token,
            title=push.title,
            body=push.body,
            data={"path": push.path},
            sound="default",
            channel_id=ANDROID_CHANNEL_ID,
            # At the default priority, Android holds a message back while the phone sleeps.
            priority="high",
        )
        with translate_errors():
            ticket = self._client.publish(message)
        if error_code := get_error_code(ticket):
            raise TICKET_ERRORS.get(error_code, MessageDeferredError)(error_code)
        return str(ticket.id)

    def fetch_receipts(self, ticket_ids: Collection[str]) -> dict[str, str | None]:
        tickets = [
            PushTicket(push_message=None, status="ok", message="", details=None, id=ticket_id)
            for ticket_id in ticket_ids
        ]
        with translate_errors():
            receipts = self._client.check_receipts_multiple(tickets)
        return {receipt.id: get_error_code(receipt) for receipt in receipts}


def get_error_code(result: PushTicket | PushReceipt) -> str | None:
    return None if result.is_success() else str((result.details or {}).get("error", "Unknown"))


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except PushServerError as error:
        codes = [entry.get("code") for entry in error.errors or []]
        raise ServiceUnavailableError(f"HTTP {error.response.status_code}, codes {codes}") from None
    except OSError as error:  # The base class of every error that `requests` raises.
        raise ServiceUnavailableError(type(error).__name__) from None
