"""Finds the products that plans and pest sheets may link to."""

from collections.abc import Collection

from sqlalchemy import select

from cranny.database import db
from cranny.shop.models import Product, Variant


def list_products_for_pests(pest_ids: Collection[str], *, in_stock_only: bool) -> list[Product]:
    statement = select(Product).where(
        Product.pest_ids.overlap(list(pest_ids)), ~Product.requires_sales_consultation
    )
    if in_stock_only:
        statement = statement.where(Product.variants.any(Variant.stock > 0))
    return list(db.session.scalars(statement.order_by(Product.id)))
