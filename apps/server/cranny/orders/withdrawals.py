"""The withdrawal function of BGB section 356a."""

from collections import Counter
from uuid import UUID

from sqlalchemy import func, select

from cranny.database import db, get_utc_now
from cranny.errors import ApiError, ErrorCode, NotFoundError
from cranny.live.events import publish_change
from cranny.orders.mail import queue_withdrawal_receipt
from cranny.orders.models import ArchivedMail, Order, Withdrawal
from cranny.orders.numbers import normalize_order_number
from cranny.orders.refunds import add_refund
from cranny.orders.schemas import OrderLookupIn, WithdrawalIn
from cranny.orders.service import lock_order
from cranny.orders.transitions import mark_cancelled
from cranny.orders.withdrawal_rules import get_withdrawable_quantities
from cranny.shop.stock import return_stock


def find_confirmed_order(lookup: OrderLookupIn) -> Order:
    """Compares with the confirmation's recipient, which is still known after account deletion."""
    number = normalize_order_number(lookup.order_number)
    order = db.session.scalar(
        select(Order)
        .join(ArchivedMail)
        .where(
            Order.number == number,
            ArchivedMail.kind == "confirmation",
            func.lower(ArchivedMail.recipient) == func.lower(lookup.order_email),
        )
    )
    if order is None:
        message = "No paid order has this orderNumber and orderEmail."
        raise ApiError(404, ErrorCode.NOT_FOUND, message)
    return order


def create_withdrawal(order_id: UUID, request: WithdrawalIn) -> Withdrawal:
    """Sends the receipt. An order that is wholly withdrawn before shipping is cancelled."""
    order = lock_order(order_id)
    if stored := db.session.get(Withdrawal, request.id):
        if stored.order_id != order.id:
            raise NotFoundError("withdrawal", request.id)
        return stored
    withdrawable = get_withdrawable_quantities(order)
    requested = Counter({line.variant_id: line.quantity for line in request.lines or []})
    quantities = requested or withdrawable
    if not quantities or not quantities <= withdrawable:
        message = f"The withdrawable quantities of order {order.number} are {dict(withdrawable)}."
        raise ApiError(409, ErrorCode.NOT_WITHDRAWABLE, message)
    withdrawal = Withdrawal(id=request.id, quantities=dict(quantities), created_at=get_utc_now())
    order.withdrawals.append(withdrawal)
    queue_withdrawal_receipt(order, withdrawal, request.name, request.receipt_email)
    if order.status == "paid" and quantities == withdrawable:
        mark_cancelled(order, "customer")
    elif order.user_id:
        publish_change(order.user_id, "order", order.id)
    db.session.commit()
    return withdrawal


def settle_withdrawal(withdrawal_id: UUID, *, restock: bool) -> Withdrawal:
    """Refunds the withdrawn items, and with the last of them the shipping. Acts only once."""
    withdrawal = db.session.get(Withdrawal, withdrawal_id)
    if withdrawal is None:
        raise NotFoundError("withdrawal", withdrawal_id)
    order = lock_order(withdrawal.order_id)
    if withdrawal.settled_at is None:
        withdrawal.settled_at = get_utc_now()
        amount_cents = calculate_refund_cents(order, withdrawal)
        if order.payment_ref and amount_cents:
            add_refund(order, order.payment_ref, amount_cents)
        if restock:
            return_stock(withdrawal.quantities)
    db.session.commit()
    return withdrawal


def calculate_refund_cents(order: Order, withdrawal: Withdrawal) -> int:
    if order.settled_quantities == order.quantities:
        return order.refundable_cents
    goods_cents = sum(
        line.unit_price_cents * withdrawal.quantities.get(line.variant_id, 0)
        for line in order.lines
    )
    return min(goods_cents, order.refundable_cents)
