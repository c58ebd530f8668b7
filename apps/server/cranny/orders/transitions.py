"""Status changes and their effects on stock and money. Callers hold the order's lock and commit."""

from cranny.database import get_utc_now
from cranny.live.events import publish_change
from cranny.localization import LocalizedText
from cranny.notifications.outbox import queue_push
from cranny.orders.mail import queue_order_mail
from cranny.orders.models import CancellationReason, Order, StatusChange
from cranny.orders.refunds import add_refund
from cranny.orders.status import AWAITING_DELIVERY_STATUSES, OrderStatus, check_transition
from cranny.shop.stock import return_stock

# A lock screen is public, so these texts name no product or pest.
PUSH_TITLE = LocalizedText(en="Order {number}", de="Bestellung {number}")
PUSH_BODIES: dict[OrderStatus, LocalizedText] = {
    "pending_payment": LocalizedText(
        en="Your order is waiting for payment.", de="Ihre Bestellung wartet auf die Zahlung."
    ),
    "payment_failed": LocalizedText(
        en="The payment was declined. You can try again.",
        de="Die Zahlung wurde abgelehnt. Sie können es erneut versuchen.",
    ),
    "paid": LocalizedText(
        en="Thank you, your payment has arrived.", de="Vielen Dank, Ihre Zahlung ist eingegangen."
    ),
    "shipped": LocalizedText(en="Your parcel is on its way.", de="Ihr Paket ist unterwegs."),
    "delivered": LocalizedText(en="Your parcel was delivered.", de="Ihr Paket wurde zugestellt."),
    "cancelled": LocalizedText(
        en="Your order was cancelled.", de="Ihre Bestellung wurde storniert."
    ),
}


def change_status(order: Order, status: OrderStatus) -> None:
    check_transition(order.status, status)
    order.status = status
    order.timeline = [*order.timeline, StatusChange(status=status, changed_at=get_utc_now())]
    if order.user_id is None:
        erase_unneeded_address(order)
        return
    title = PUSH_TITLE.get(order.locale).format(number=order.number)
    body = PUSH_BODIES[status].get(order.locale)
    queue_push(order.user_id, "orders", title, body, f"/order/{order.id}")
    publish_change(order.user_id, "order", order.id)


def erase_unneeded_address(order: Order) -> None:
    """After account deletion, the address is kept only until the parcel is delivered."""
    if order.status not in AWAITING_DELIVERY_STATUSES:
        order.address = None


def release_reservation(order: Order) -> None:
    """Does nothing if the order holds no unpaid stock, so stock returns exactly once."""
    if order.reserved_until is not None:
        return_stock(order.quantities)
        order.reserved_until = None


def mark_cancelled(order: Order, reason: CancellationReason) -> None:
    """Refunds and restocks a paid order. An unpaid order's reservation is left to the caller."""
    was_paid = order.status == "paid"
    change_status(order, "cancelled")
    order.cancellation_reason = reason
    if not was_paid:
        return
    return_stock(order.quantities - order.settled_quantities)
    refund_cents = order.refundable_cents
    if order.payment_ref and refund_cents:
        add_refund(order, order.payment_ref, refund_cents)
    for withdrawal in order.withdrawals:
        withdrawal.settled_at = withdrawal.settled_at or get_utc_now()
    queue_order_mail("cancellation", order, refund_cents=refund_cents)
