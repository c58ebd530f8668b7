"""What the shop needs from a payment provider. Cards are entered on the provider's own page."""

from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

from werkzeug.datastructures import Headers

from cranny.localization import Locale

PaymentOutcome = Literal["action_required", "pending", "succeeded", "declined"]


class PaymentProviderError(Exception):
    """The provider is unreachable or refused the call. The call may have taken effect."""


class InvalidWebhookError(Exception):
    """The request is malformed or was not signed by the provider."""


@dataclass(frozen=True, kw_only=True)
class PaymentRequest:
    payment_id: UUID
    """Also the idempotency key."""
    order_number: str
    amount_cents: int
    email: str
    locale: Locale
    return_url: str


@dataclass(frozen=True, kw_only=True)
class PaymentSession:
    id: str
    outcome: PaymentOutcome
    is_open: bool
    """The session can still end in a payment. After a decline, that depends on the provider."""
    url: str | None = None
    charge_id: str | None = None
    """Set once the outcome is `succeeded`."""


class PaymentProvider(Protocol):
    """Every method that calls the provider can raise PaymentProviderError."""

    def create_session(self, request: PaymentRequest) -> PaymentSession: ...

    def fetch_session(self, session_id: str) -> PaymentSession: ...

    def expire_session(self, session_id: str) -> PaymentSession:
        """Closes the session and returns its state, which may be `succeeded` or `pending`."""

    def refund_charge(self, charge_id: str, amount_cents: int, refund_id: UUID) -> None:
        """Pays back at most once for each `refund_id`."""

    def parse_webhook(self, body: bytes, headers: Headers) -> UUID | None:
        """Returns the id of the payment that changed, if any. Raises InvalidWebhookError."""
