"""The 30-day lowest price that every announced reduction refers to (PAngV section 11)."""

from datetime import datetime, timedelta

from sqlalchemy import select

from cranny.database import db
from cranny.shop.models import PriceChange, Variant

REFERENCE_PERIOD = timedelta(days=30)


def find_lowest_price_cents(variant_id: str, until: datetime) -> int | None:
    """Returns the lowest price that applied at any time in the 30 days before `until`."""
    statement = select(PriceChange).filter_by(variant_id=variant_id).order_by(PriceChange.id.desc())
    prices = []
    for change in db.session.scalars(statement):
        prices.append(change.price_cents)
        if change.starts_at <= until - REFERENCE_PERIOD:
            break
    return min(prices, default=None)


def find_reference_price_cents(
    variant: Variant, sale_price_cents: int | None, changed_at: datetime
) -> int | None:
    """Returns the reference for a new sale price. `variant` still has its old prices."""
    if sale_price_cents is None:
        return None
    old_sale_price_cents = variant.sale_price_cents
    is_same_sale = old_sale_price_cents is not None and sale_price_cents <= old_sale_price_cents
    if is_same_sale and variant.is_on_sale:
        return variant.reference_price_cents
    return find_lowest_price_cents(variant.id, changed_at)
