"""Ships, delivers, cancels and refunds orders. Each function commits, or raises ApiError."""

from uuid import UUID

from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.localization import format_price
from cranny.orders.mail import queue_order_mail
from cranny.orders.models import CancellationReason, Order
from cranny.orders.refunds import add_refund
from cranny.orders.service import lock_order
from cranny.orders.settlement import close_open_payment
from cranny.orders.status import PAID_STATUSES, OrderStatusError
from cranny.orders.transitions import change_status, mark_cancelled, release_reservation

MAX_TRACKING_NO_LENGTH = 60


def ship_order(order_id: UUID, tracking_no: str) -> Order:
    tracking_no = tracking_no.strip()
    if not 1 <= len(tracking_no) <= MAX_TRACKING_NO_LENGTH or not tracking_no.isprintable():
        message = f"tracking_no must have 1 to {MAX_TRACKING_NO_LENGTH} printable characters."
        raise ApiError(422, ErrorCode.VALIDATION_FAILED, message)
    order = lock_order(order_id)
    change_status(order, "shipped")
    order.tracking_no = tracking_no
    queue_order_mail("shipment", order)
    db.session.commit()
    return order


def deliver_order(order_id: UUID) -> Order:
    order = lock_order(order_id)
    change_status(order, "delivered")
    db.session.commit()
    return order


def cancel_order(order_id: UUID, reason: CancellationReason = "shop") -> Order:
    """Restocks, and refunds what was paid. Cancelling twice changes nothing."""
    order = lock_order(order_id)
    close_open_payment(order)
    if order.status != "cancelled":
        mark_cancelled(order, reason)
    release_reservation(order)
    db.session.commit()
    return order


def refund_order(order_id: UUID, amount_cents: int, refund_id: UUID) -> Order:
    """Pays back an amount without changing status or stock, once for each `refund_id`."""
    order = lock_order(order_id)
    if all(refund.id != refund_id for refund in order.refunds):
        if order.status not in PAID_STATUSES or order.payment_ref is None:
            raise OrderStatusError(order.status, "be refunded")
        if not 1 <= amount_cents <= order.refundable_cents:
            maximum = format_price(order.refundable_cents, "en")
            message = f"amount_cents must be from €0.01 to {maximum}."
            raise ApiError(422, ErrorCode.VALIDATION_FAILED, message)
        add_refund(order, order.payment_ref, amount_cents, refund_id)
    db.session.commit()
    return order
