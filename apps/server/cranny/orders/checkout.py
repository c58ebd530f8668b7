"""Creates orders and reserves their stock."""

from datetime import timedelta
from decimal import Decimal

from cranny.accounts.models import User
from cranny.database import db, get_utc_now, lock_key
from cranny.errors import ApiError, ErrorCode
from cranny.legal.service import check_shop_is_open
from cranny.live.events import publish_change
from cranny.orders.models import Order, OrderLine, StatusChange
from cranny.orders.numbers import generate_order_number
from cranny.orders.schemas import OrderIn
from cranny.orders.service import get_own_order
from cranny.shop.addresses import AddressOut
from cranny.shop.models import Variant
from cranny.shop.presenter import get_thumbnail_url
from cranny.shop.pricing import calculate_totals
from cranny.shop.shipping import SHIPPING_COUNTRIES
from cranny.shop.stock import take_stock

RESERVATION_PERIOD = timedelta(minutes=30)
# At most the lifetime of a provider's session, so that the payment page outlasts the reservation.
MAX_RESERVATION_PERIOD = timedelta(hours=1)


def create_order(user: User, request: OrderIn) -> Order:
    """A repeated request returns the stored order."""
    quantities = {line.variant_id: line.quantity for line in request.lines}
    address = AddressOut.model_validate(request.address)
    # Serialises repeats of the request, for which no row exists to lock yet.
    lock_key(f"order:{request.id}")
    if db.session.get(Order, request.id):
        order = get_own_order(user, request.id)
        if (order.quantities, order.address, order.email) != (quantities, address, request.email):
            message = f"Order {request.id} exists with other lines, address or email."
            raise ApiError(409, ErrorCode.CONFLICT, message)
        check_total(request.expected_total_cents, order.total_cents)
        return order

    check_shop_is_open()
    variants = take_stock(quantities)
    check_destination(list(variants.values()), address.country)
    vat_percent = SHIPPING_COUNTRIES[address.country].vat_percent
    lines = [copy_line(variants[key], quantities[key], vat_percent) for key in quantities]
    totals = calculate_totals(line.total_cents for line in lines)
    check_total(request.expected_total_cents, totals.total_cents)
    now = get_utc_now()
    order = Order(
        id=request.id,
        user_id=user.id,
        number=generate_order_number(),
        locale=user.locale,
        lines=lines,
        subtotal_cents=totals.subtotal_cents,
        shipping_cents=totals.shipping_cents,
        total_cents=totals.total_cents,
        address=address,
        email=request.email,
        status="pending_payment",
        timeline=[StatusChange(status="pending_payment", changed_at=now)],
        reserved_until=now + RESERVATION_PERIOD,
        created_at=now,
    )
    db.session.add(order)
    publish_change(user.id, "order", order.id)
    db.session.commit()
    return order


def renew_reservation(order: Order) -> None:
    """Extends the reservation, up to MAX_RESERVATION_PERIOD after the order was placed.

    Stock that a decline has released is taken again, as for a new order, unless a price has
    changed. The caller holds the order's lock.
    """
    renewed_until = get_utc_now() + RESERVATION_PERIOD
    if order.reserved_until is None:
        variants = take_stock(order.quantities)
        totals = calculate_totals(
            variants[line.variant_id].effective_price_cents * line.quantity for line in order.lines
        )
        check_total(order.total_cents, totals.total_cents)
        order.reserved_until = renewed_until
    else:
        capped_until = min(renewed_until, order.created_at + MAX_RESERVATION_PERIOD)
        order.reserved_until = max(order.reserved_until, capped_until)


def check_total(expected_cents: int | None, total_cents: int) -> None:
    if expected_cents not in (None, total_cents):
        message = f"The total is {total_cents} cents, not {expected_cents}."
        raise ApiError(409, ErrorCode.PRICE_CHANGED, message, {"totalCents": total_cents})


def check_destination(variants: list[Variant], country: str) -> None:
    variant_ids = [
        variant.id
        for variant in variants
        if variant.product.permitted_countries
        and country not in variant.product.permitted_countries
    ]
    if variant_ids:
        message = f"These variants cannot be delivered to {country}: {', '.join(variant_ids)}."
        raise ApiError(409, ErrorCode.NOT_DELIVERABLE, message, {"variantIds": variant_ids})


def copy_line(variant: Variant, quantity: int, vat_percent: Decimal) -> OrderLine:
    return OrderLine(
        variant_id=variant.id,
        product_id=variant.product_id,
        name=variant.product.name,
        size_label=variant.size_label,
        image_url=get_thumbnail_url(variant.product),
        is_biocide=variant.product.is_biocide,
        quantity=quantity,
        unit_price_cents=variant.effective_price_cents,
        vat_percent=vat_percent,
    )
