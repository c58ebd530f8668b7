"""Finds, locks and lists orders."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from cranny.accounts.models import User
from cranny.database import db
from cranny.errors import NotFoundError
from cranny.orders.models import Order
from cranny.orders.presenter import present_order
from cranny.orders.schemas import OrderListOut
from cranny.pagination import PageQuery, fetch_page


def get_own_order(user: User, order_id: UUID) -> Order:
    order = db.session.get(Order, order_id)
    if order is None or order.user_id != user.id:
        raise NotFoundError("order", order_id)
    return order


def lock_order(order_id: UUID) -> Order:
    """Locks the order until the transaction ends, and reloads it with its dependent rows."""
    order = db.session.get(
        Order,
        order_id,
        options=[selectinload(Order.payments)],
        with_for_update={"key_share": True},
        populate_existing=True,
    )
    if order is None:
        raise NotFoundError("order", order_id)
    return order


def list_orders(user: User, query: PageQuery) -> OrderListOut:
    statement = (
        select(Order)
        .filter_by(user_id=user.id)
        .options(joinedload(Order.refunds), joinedload(Order.withdrawals))
    )
    orders, cursor = fetch_page(statement, Order.created_at, Order.id, query)
    return OrderListOut(
        items=[present_order(order, user.locale) for order in orders], next_cursor=cursor
    )
