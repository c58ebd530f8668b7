"""What a customer can still withdraw from (BGB sections 355 and 356)."""

from collections import Counter
from datetime import timedelta

from cranny.database import get_utc_now
from cranny.orders.models import Order
from cranny.orders.status import PAID_STATUSES

WITHDRAWAL_PERIOD = timedelta(days=14)
EXTENSION_WITHOUT_INSTRUCTIONS = timedelta(days=366)
# The period ends at midnight on a working day, which weekends and holidays delay by up to 4 days.
CALENDAR_MARGIN = timedelta(days=5)


def is_withdrawal_period_over(order: Order) -> bool:
    if order.status != "delivered":
        return False
    deadline = order.timeline[-1].changed_at + WITHDRAWAL_PERIOD + CALENDAR_MARGIN
    if not order.has_withdrawal_instructions:
        deadline += EXTENSION_WITHOUT_INSTRUCTIONS
    return get_utc_now() > deadline


def get_withdrawable_quantities(order: Order) -> Counter[str]:
    if order.status not in PAID_STATUSES or is_withdrawal_period_over(order):
        return Counter()
    return order.quantities - order.withdrawn_quantities
