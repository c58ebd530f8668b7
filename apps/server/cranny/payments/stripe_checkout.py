"""Payments through Stripe Checkout."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import stripe
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from werkzeug.datastructures import Headers

from cranny.database import get_utc_now
from cranny.localization import LocalizedText
from cranny.payments.interface import (
    InvalidWebhookError,
    PaymentOutcome,
    PaymentProviderError,
    PaymentRequest,
    PaymentSession,
)

# The shop expires sessions itself; this limit applies only while its scheduler is down.
SESSION_LIFETIME = timedelta(hours=1)
PAYMENT_ID_KEY = "cranny_payment_id"
REFUND_ID_KEY = "cranny_refund_id"
ACCEPTED_REFUND_STATUSES = {"pending", "succeeded"}
# Product names would tell the provider which pests the customer has.
ITEM_NAME = LocalizedText(en="Cranny order {number}", de="Cranny-Bestellung {number}")


class StripeSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="STRIPE_", env_ignore_empty=True)

    secret_key: SecretStr = Field(min_length=1)
    webhook_secret: SecretStr = Field(min_length=1)
    api_url: HttpUrl = HttpUrl("https://api.stripe.com")
    timeout_seconds: float = Field(default=8, gt=0, le=30)


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except stripe.StripeError as error:
        # Stripe's message can quote parameters such as the customer's e-mail address.
        raise PaymentProviderError(
            f"Stripe call failed: {type(error).__name__}, status {error.http_status}, "
            f"code {error.code}, request {error.request_id}"
        ) from None


class StripeCheckout:
    def __init__(self, settings: StripeSettings) -> None:
        self._webhook_secret = settings.webhook_secret
        self._client = stripe.StripeClient(
            settings.secret_key.get_secret_value(),
            base_addresses={"api": str(settings.api_url).rstrip("/")},
            http_client=stripe.RequestsClient(timeout=settings.timeout_seconds),
            max_network_retries=1,
        )

    def create_session(self, request: PaymentRequest) -> PaymentSession:
        metadata = {PAYMENT_ID_KEY: str(request.payment_id)}
        name = ITEM_NAME.get(request.locale).format(number=request.order_number)
        with translate_errors():
            session = self._client.v1.checkout.sessions.create(
                {
                    "mode": "payment",
                    "line_items": [
                        {
                            "quantity": 1,
                            "price_data": {
                                "currency": "eur",
                                "unit_amount": request.amount_cents,
                                "product_data": {"name": name},
                            },
                        }
                    ],
                    "allowed_payment_method_types": ["card"],
                    "adaptive_pricing": {"enabled": False},
                    "client_reference_id": request.order_number,
                    "customer_email": request.email,
                    "locale": request.locale,
                    "origin_context": "mobile_app",
                    "success_url": request.return_url,
                    "cancel_url": request.return_url,
                    "expires_at": int((get_utc_now() + SESSION_LIFETIME).timestamp()),
                    "metadata": metadata,
                    "payment_intent_data": {"metadata": metadata, "description": name},
                },
                {"idempotency_key": str(request.payment_id)},
            )
        return convert_session(session)

    def fetch_session(self, session_id: str) -> PaymentSession:
        with translate_errors():
            session = self._client.v1.checkout.sessions.retrieve(
                session_id, {"expand": ["payment_intent"]}
            )
        return convert_session(session)

    def expire_session(self, session_id: str) -> PaymentSession:
        try:
            with translate_errors():
                session = self._client.v1.checkout.sessions.expire(
                    session_id, {"expand": ["payment_intent"]}
                )
        except PaymentProviderError:
            # Stripe refuses to expire a session that is already complete or expired.
            current = self.fetch_session(session_id)
            if current.is_open and current.outcome != "pending":
                raise
            return current
        return convert_session(session)

    def refund_charge(self, charge_id: str, amount_cents: int, refund_id: UUID) -> None:
        with translate_errors():
            # Idempotency keys expire after 24 hours, so a later retry must find the refund itself.
            for refund in self._client.v1.refunds.list(
                {"payment_intent": charge_id}
            ).auto_paging_iter():
                is_same = get_metadata_id(refund, REFUND_ID_KEY) == refund_id
                if is_same and refund.status in ACCEPTED_REFUND_STATUSES:
                    return
            refund = self._client.v1.refunds.create(
                {
                    "payment_intent": charge_id,
                    "amount": amount_cents,
                    "metadata": {REFUND_ID_KEY: str(refund_id)},
                },
                {"idempotency_key": str(refund_id)},
            )
        if refund.status not in ACCEPTED_REFUND_STATUSES:
            raise PaymentProviderError(f"Stripe refund {refund.id} has status {refund.status}")

    def parse_webhook(self, body: bytes, headers: Headers) -> UUID | None:
        signature = headers.get("Stripe-Signature", "")
        if not signature.isascii():
            # The SDK's comparison raises TypeError for such a header.
            raise InvalidWebhookError("Stripe-Signature is not ASCII")
        try:
            event = self._client.construct_event(
                body, signature, self._webhook_secret.get_secret_value()
            )
        except (stripe.SignatureVerificationError, ValueError) as error:
            raise InvalidWebhookError from error
        return get_metadata_id(event.data.object, PAYMENT_ID_KEY)


def get_metadata_id(stripe_object: stripe.StripeObject, key: str) -> UUID | None:
    value = (stripe_object.to_dict().get("metadata") or {}).get(key)
    return UUID(value) if value else None


def convert_session(session: stripe.checkout.Session) -> PaymentSession:
    intent = session.payment_intent
    intent = intent if isinstance(intent, stripe.PaymentIntent) else None
    outcome: PaymentOutcome = "action_required"
    if session.payment_status == "paid":
        outcome = "succeeded"
    elif intent and intent.last_payment_error:
        outcome = "declined"
    elif session.status == "complete":
        outcome = "pending"
    return PaymentSession(
        id=session.id,
        outcome=outcome,
        is_open=session.status == "open" or outcome == "pending",
        url=session.url,
        charge_id=intent.id if intent and outcome == "succeeded" else None,
    )
