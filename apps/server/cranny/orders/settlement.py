"""Brings an order in line with the provider's state of its payments.

Webhooks, the return page, retries and expiry all read that state under the order's lock, so the
order and repetition of events do not matter.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog

from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.orders.mail import queue_confirmation
from cranny.orders.models import Order, Payment
from cranny.orders.refunds import add_refund
from cranny.orders.service import lock_order
from cranny.orders.status import UNPAID_STATUSES
from cranny.orders.transitions import change_status, mark_cancelled, release_reservation
from cranny.payments.interface import PaymentProvider, PaymentProviderError, PaymentSession
from cranny.services import get_services
from cranny.shop.stock import take_stock

logger = structlog.get_logger()


class PaymentUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "The payment provider is unavailable. Repeat the request."
        super().__init__(503, ErrorCode.PAYMENT_UNAVAILABLE, message)


@contextmanager
def use_provider() -> Iterator[PaymentProvider]:
    try:
        yield get_services().payment_provider
    except PaymentProviderError as error:
        logger.error("payment_provider_failed", error=str(error))
        raise PaymentUnavailableError from error


def refresh_payment(payment_id: UUID) -> None:
    """Fetches the payment's state, applies it and commits. An unknown id is ignored."""
    payment = db.session.get(Payment, payment_id)
    if payment is None:
        return
    sync_payment(lock_order(payment.order_id), payment)
    db.session.commit()


def sync_payment(order: Order, payment: Payment) -> None:
    if payment.outcome != "succeeded":
        with use_provider() as provider:
            session = provider.fetch_session(payment.session_id)
        apply_session(order, payment, session)


def close_open_payment(order: Order) -> None:
    """Expires the open session. The order can turn out to be paid."""
    if payment := order.open_payment:
        with use_provider() as provider:
            session = provider.expire_session(payment.session_id)
        apply_session(order, payment, session)


def apply_session(order: Order, payment: Payment, session: PaymentSession) -> None:
    was_open = payment.is_open
    payment.outcome = session.outcome
    payment.is_open = was_open and session.is_open
    if session.outcome == "succeeded" and session.charge_id:
        accept_charge(order, session.charge_id)
    elif session.outcome == "declined" and was_open:
        if order.status == "pending_payment":
            change_status(order, "payment_failed")
        if not payment.is_open:
            release_reservation(order)


def accept_charge(order: Order, charge_id: str) -> None:
    """Fulfils the order, or refunds a charge that came too late or is not the first."""
    order.payment_ref = order.payment_ref or charge_id
    if order.status in UNPAID_STATUSES and order.reserved_until is None:
        try:
            take_stock(order.quantities)
        except ApiError:
            mark_cancelled(order, "sold_out")
    if order.status in UNPAID_STATUSES:
        order.reserved_until = None
        change_status(order, "paid")
        queue_confirmation(order)
    else:
        add_refund(order, charge_id, order.total_cents)
