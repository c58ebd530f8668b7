"""Reads variants and changes their stock under row locks. Callers commit."""

from collections.abc import Collection, Mapping

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.shop.models import Variant


def fetch_variants(variant_ids: Collection[str], *, lock: bool = False) -> dict[str, Variant]:
    """Returns the variants that exist. Locks are taken in id order, which prevents deadlocks."""
    statement = (
        select(Variant)
        .where(Variant.id.in_(variant_ids))
        .options(joinedload(Variant.product, innerjoin=True))
        .order_by(Variant.id)
    )
    if lock:
        statement = statement.with_for_update(key_share=True, of=Variant)
        statement = statement.execution_options(populate_existing=True)
    return {variant.id: variant for variant in db.session.scalars(statement)}


def take_stock(quantities: Mapping[str, int]) -> dict[str, Variant]:
    """Takes all of the quantities or, raising ApiError, none. Returns the locked variants."""
    variants = fetch_variants(quantities, lock=True)
    unavailable_ids = [
        key for key in quantities if key not in variants or not variants[key].is_orderable
    ]
    if unavailable_ids:
        message = f"These variants cannot be ordered: {', '.join(unavailable_ids)}."
        raise ApiError(409, ErrorCode.PRODUCT_UNAVAILABLE, message, {"variantIds": unavailable_ids})
    short_ids = [key for key, quantity in quantities.items() if variants[key].stock < quantity]
    if short_ids:
        message = f"The stock of these variants is too low: {', '.join(short_ids)}."
        raise ApiError(409, ErrorCode.INSUFFICIENT_STOCK, message, {"variantIds": short_ids})
    for variant in variants.values():
        variant.stock -= quantities[variant.id]
    return variants


def return_stock(quantities: Mapping[str, int]) -> None:
    for variant in fetch_variants(quantities, lock=True).values():
        variant.stock += quantities[variant.id]
