"""A payment provider that keeps its sessions in memory and knows two test cards."""

from dataclasses import dataclass, field, replace
from threading import Lock
from urllib.parse import urljoin
from uuid import UUID, uuid4

from werkzeug.datastructures import Headers

from cranny.payments.interface import InvalidWebhookError, PaymentRequest, PaymentSession

ACCEPTED_CARD = "4242 4242 4242 4242"
DECLINED_CARD = "4000 0000 0000 0002"


@dataclass
class FakePaymentProvider:
    requests: dict[str, PaymentRequest] = field(default_factory=dict)
    sessions: dict[str, PaymentSession] = field(default_factory=dict)
    refunded_cents: dict[UUID, int] = field(default_factory=dict)
    lock: Lock = field(default_factory=Lock)

    def create_session(self, request: PaymentRequest) -> PaymentSession:
        session_id = uuid4().hex
        url = urljoin(request.return_url, f"/dev/payments/{session_id}")
        session = PaymentSession(id=session_id, outcome="action_required", is_open=True, url=url)
        self.requests[session_id] = request
        self.sessions[session_id] = session
        return session

    def fetch_session(self, session_id: str) -> PaymentSession:
        """A session from before the last restart counts as expired."""
        expired = PaymentSession(id=session_id, outcome="action_required", is_open=False)
        return self.sessions.get(session_id, expired)

    def expire_session(self, session_id: str) -> PaymentSession:
        with self.lock:
            self.sessions[session_id] = replace(self.fetch_session(session_id), is_open=False)
            return self.sessions[session_id]

    def refund_charge(self, charge_id: str, amount_cents: int, refund_id: UUID) -> None:
        self.refunded_cents.setdefault(refund_id, amount_cents)

    def parse_webhook(self, body: bytes, headers: Headers) -> UUID | None:
        raise InvalidWebhookError("The fake provider notifies the shop in process.")

    def complete_session(self, session_id: str, *, is_accepted: bool) -> None:
        """Does nothing if the session is closed."""
        with self.lock:
            if self.fetch_session(session_id).is_open:
                self.sessions[session_id] = PaymentSession(
                    id=session_id,
                    outcome="succeeded" if is_accepted else "declined",
                    is_open=False,
                    charge_id=f"fake_{session_id}" if is_accepted else None,
                )
