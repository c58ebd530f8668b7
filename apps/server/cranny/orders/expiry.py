"""Releases the stock of orders that were not paid in time."""

from sqlalchemy import select

from cranny.database import db, get_utc_now
from cranny.orders.models import Order
from cranny.orders.service import lock_order
from cranny.orders.settlement import PaymentUnavailableError, close_open_payment
from cranny.orders.transitions import mark_cancelled, release_reservation


def expire_reservations() -> None:
    statement = select(Order.id).where(Order.reserved_until <= get_utc_now())
    for order_id in db.session.scalars(statement).all():
        try:
            expire_reservation(lock_order(order_id))
            db.session.commit()
        except PaymentUnavailableError:
            db.session.rollback()


def expire_reservation(order: Order) -> None:
    """Keeps the stock for as long as the provider can still take the customer's money."""
    if order.reserved_until is None or order.reserved_until > get_utc_now():
        return
    close_open_payment(order)
    if order.open_payment:
        return
    release_reservation(order)
    if order.status == "pending_payment":
        mark_cancelled(order, "expired")
