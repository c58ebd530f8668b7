"""Finds the products that plans and pest sheets may link to."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import defer

from cranny.database import db
from cranny.shop.models import Product, Variant


def list_products_for_pests(pest_ids: Collection[str], *, in_stock_only: bool) -> list[Product]:
    is_offered = Variant.is_published & (Variant.stock > 0 if in_stock_only else True)
    statement = (
        select(Product)
        .where(
            Product.pest_ids.overlap(list(pest_ids)),
            Product.is_orderable,
            Product.variants.any(is_offered),
        )
        .options(defer(Product.description), defer(Product.safety_notes))
        .order_by(Product.position, Product.id)
    )
    return list(db.session.scalars(statement))
