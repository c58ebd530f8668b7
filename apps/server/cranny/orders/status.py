"""The order status machine."""

from typing import Literal

from cranny.errors import ApiError, ErrorCode

OrderStatus = Literal[
    "pending_payment", "paid", "shipped", "delivered", "cancelled", "payment_failed"
]

NEXT_STATUSES: dict[OrderStatus, set[OrderStatus]] = {
    "pending_payment": {"paid", "payment_failed", "cancelled"},
    "payment_failed": {"pending_payment", "paid", "cancelled"},
    "paid": {"shipped", "cancelled"},
    "shipped": {"delivered"},
    "delivered": set(),
    "cancelled": set(),
}

UNPAID_STATUSES: set[OrderStatus] = {"pending_payment", "payment_failed"}
PAID_STATUSES: set[OrderStatus] = {"paid", "shipped", "delivered"}
AWAITING_DELIVERY_STATUSES: set[OrderStatus] = {"paid", "shipped"}


class OrderStatusError(ApiError):
    def __init__(self, status: OrderStatus, action: str) -> None:
        message = f"An order with status {status} cannot {action}."
        super().__init__(409, ErrorCode.INVALID_ORDER_STATUS, message, {"status": status})


def check_transition(status: OrderStatus, next_status: OrderStatus) -> None:
    if next_status not in NEXT_STATUSES[status]:
        raise OrderStatusError(status, f"become {next_status}")
