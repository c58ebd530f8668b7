"""Starts or resumes the payment of an order."""

from collections.abc import Callable
from uuid import UUID, uuid4

from cranny.accounts.models import User
from cranny.database import db
from cranny.orders.checkout import renew_reservation
from cranny.orders.expiry import expire_reservation
from cranny.orders.models import Order, Payment
from cranny.orders.presenter import present_order
from cranny.orders.schemas import PaymentOut
from cranny.orders.service import get_own_order, lock_order
from cranny.orders.settlement import close_open_payment, sync_payment, use_provider
from cranny.orders.status import PAID_STATUSES, UNPAID_STATUSES, OrderStatusError
from cranny.orders.transitions import change_status
from cranny.payments.interface import PaymentRequest

ReturnUrlBuilder = Callable[[UUID], str]


def pay_order(user: User, order_id: UUID, build_return_url: ReturnUrlBuilder) -> PaymentOut:
    """Returns the order's one open payment page, creating it if there is none.

    Each step is a transaction of its own, so that no stock is locked during a provider call.
    """
    get_own_order(user, order_id)
    settle_previous_attempt(lock_order(order_id))
    db.session.commit()
    reserve_for_payment(lock_order(order_id))
    db.session.commit()
    order = lock_order(order_id)
    # A reservation that could not be renewed may have ended before the scheduler has noticed.
    expire_reservation(order)
    if order.status == "pending_payment" and order.open_payment is None:
        create_payment(order, build_return_url)
    db.session.commit()
    return present_payment(order, user)


def settle_previous_attempt(order: Order) -> None:
    if order.open_payment:
        sync_payment(order, order.open_payment)
    if order.status == "payment_failed":
        close_open_payment(order)


def reserve_for_payment(order: Order) -> None:
    if order.status in UNPAID_STATUSES:
        renew_reservation(order)
    if order.status == "payment_failed" and order.open_payment is None:
        change_status(order, "pending_payment")


def create_payment(order: Order, build_return_url: ReturnUrlBuilder) -> None:
    """If this fails, nobody has the session's URL, so a retry may use a new idempotency key."""
    if order.email is None:
        raise OrderStatusError(order.status, "be paid after its account was deleted")
    payment_id = uuid4()
    request = PaymentRequest(
        payment_id=payment_id,
        order_number=order.number,
        amount_cents=order.total_cents,
        email=order.email,
        locale=order.locale,
        return_url=build_return_url(payment_id),
    )
    with use_provider() as provider:
        session = provider.create_session(request)
    order.payments.append(
        Payment(
            id=payment_id,
            session_id=session.id,
            url=session.url,
            outcome=session.outcome,
            is_open=session.is_open,
        )
    )


def present_payment(order: Order, user: User) -> PaymentOut:
    if order.status == "cancelled":
        raise OrderStatusError(order.status, "be paid")
    presented_order = present_order(order, user.locale)
    if order.status in PAID_STATUSES:
        return PaymentOut(outcome="succeeded", payment_url=None, order=presented_order)
    payment = order.payments[-1]
    url = payment.url if payment.outcome == "action_required" else None
    return PaymentOut(outcome=payment.outcome, payment_url=url, order=presented_order)
