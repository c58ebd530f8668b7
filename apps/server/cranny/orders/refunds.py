"""Records refunds with their cause, and sends them to the provider until it accepts them."""

from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import select

from cranny.database import db, get_utc_now
from cranny.live.events import publish_change
from cranny.notifications.outbox import enqueue_after_commit
from cranny.orders.mail import queue_order_mail
from cranny.orders.models import Order, Refund
from cranny.orders.service import lock_order
from cranny.payments.interface import PaymentProviderError
from cranny.services import get_services

RETRY_DELAY = timedelta(minutes=5)

logger = structlog.get_logger()


def add_refund(
    order: Order, charge_id: str, amount_cents: int, refund_id: UUID | None = None
) -> None:
    """The caller holds the order's lock and commits."""
    refund = Refund(
        id=refund_id or uuid4(),
        charge_id=charge_id,
        amount_cents=amount_cents,
        created_at=get_utc_now(),
    )
    order.refunds.append(refund)
    enqueue_after_commit(send_due_refunds)


def send_due_refunds() -> None:
    statement = select(Refund.order_id, Refund.id).where(
        Refund.completed_at.is_(None), Refund.due_at <= get_utc_now()
    )
    for order_id, refund_id in db.session.execute(statement).all():
        order = lock_order(order_id)
        refund = db.session.get_one(Refund, refund_id)
        if refund.completed_at is None:
            send_refund(order, refund)
        db.session.commit()


def send_refund(order: Order, refund: Refund) -> None:
    provider = get_services().payment_provider
    try:
        provider.refund_charge(refund.charge_id, refund.amount_cents, refund.id)
    except PaymentProviderError as error:
        logger.error("refund_failed", refund_id=str(refund.id), error=str(error))
        refund.due_at = get_utc_now() + RETRY_DELAY
        return
    refund.completed_at = get_utc_now()
    queue_order_mail("refund", order, refund_cents=refund.amount_cents)
    if order.user_id:
        publish_change(order.user_id, "order", order.id)
