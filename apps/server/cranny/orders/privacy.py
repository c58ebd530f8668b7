"""What account merge, export and deletion do with orders. Callers commit."""

from sqlalchemy import select, update

from cranny.accounts.models import User
from cranny.database import db, get_utc_now
from cranny.orders.models import Order
from cranny.orders.presenter import present_order
from cranny.orders.schemas import OrderOut
from cranny.orders.service import lock_order
from cranny.orders.status import UNPAID_STATUSES
from cranny.orders.transitions import erase_unneeded_address, mark_cancelled


def reassign_orders(from_user: User, to_user: User) -> None:
    db.session.execute(update(Order).filter_by(user_id=from_user.id).values(user_id=to_user.id))


def export_orders(user: User) -> list[OrderOut]:
    statement = select(Order).filter_by(user_id=user.id).order_by(Order.created_at)
    return [present_order(order, user.locale) for order in db.session.scalars(statement)]


def anonymize_orders(user: User) -> None:
    """Detaches the user's orders and cancels the unpaid ones. Archived mail is left unchanged."""
    statement = select(Order.id).filter_by(user_id=user.id).order_by(Order.id)
    for order_id in db.session.scalars(statement).all():
        order = lock_order(order_id)
        order.user_id = None
        order.email = None
        if order.status in UNPAID_STATUSES:
            mark_cancelled(order, "customer")
        if order.reserved_until:
            # The expiry job closes the payment session, so deletion does not need the provider.
            order.reserved_until = get_utc_now()
        erase_unneeded_address(order)
    db.session.flush()
