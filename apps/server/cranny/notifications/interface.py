"""The mail and push services."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

Topic = Literal["orders", "appointments"]


@dataclass(frozen=True, kw_only=True)
class Mail:
    id: UUID
    recipient: str
    subject: str
    body: str


@dataclass(frozen=True, kw_only=True)
class Push:
    token: str
    title: str
    body: str
    path: str
    """The app route that a tap opens."""


class ServiceUnavailableError(Exception):
    """The service failed as a whole, so other messages would fail too."""


class MessageDeferredError(Exception):
    """The service refused this message for now."""


class MessageRejectedError(Exception):
    """The service refused this message permanently."""


class DeadTokenError(MessageRejectedError):
    """The push token no longer reaches a device."""


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Raises ServiceUnavailableError, MessageDeferredError or MessageRejectedError."""


class PushSender(Protocol):
    def send_push(self, push: Push) -> str:
        """Returns the ticket id. Raises the errors of `MailSender.send_mail`, or DeadTokenError."""

    def fetch_receipts(self, ticket_ids: Collection[str]) -> dict[str, str | None]:
        """Maps each ticket that has a receipt to its error code, or to None for a success.

        Raises ServiceUnavailableError.
        """


DEAD_TOKEN_CODE = "DeviceNotRegistered"
