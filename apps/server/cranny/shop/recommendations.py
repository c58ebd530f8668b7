"""An in-memory copy of the products that plans and pest sheets link to."""

from collections.abc import Hashable, Sequence
from dataclasses import dataclass
from functools import lru_cache

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from cranny.database import db, get_table_version, select_table_version
from cranny.localization import LocalizedText
from cranny.shop.models import Product, ProductMethod, Variant

STOCK_STATE_STATEMENT = select(
    select_table_version(Product.updated_at).scalar_subquery(),
    select(func.array_agg(aggregate_order_by(Variant.id, Variant.id)))
    .where(Variant.stock == 0)
    .scalar_subquery(),
)


@dataclass(frozen=True, slots=True)
class LinkedProduct:
    id: str
    name: LocalizedText
    pest_ids: list[str]
    method: ProductMethod
    is_biocide: bool
    active_substances: list[str]
    variant_ids: Sequence[str]


@dataclass(frozen=True, eq=False)
class ProductRange:
    """Hashed by identity, so that it can be a cache key."""

    products: list[LinkedProduct]


def get_listed_products() -> ProductRange:
    return load_listed_products(get_table_version(Product.updated_at))


def get_products_in_stock() -> ProductRange:
    """An order changes the result only when it sells out a variant."""
    version, sold_out_ids = db.session.execute(STOCK_STATE_STATEMENT).one()
    return remove_sold_out(load_listed_products(version), frozenset(sold_out_ids or ()))


@lru_cache(maxsize=1)
def load_listed_products(version: Hashable) -> ProductRange:
    statement = (
        select(
            Product.id,
            Product.name,
            Product.pest_ids,
            Product.method,
            Product.is_biocide,
            Product.active_substances,
            func.array_agg(Variant.id),
        )
        .join(Product.variants)
        .where(Product.is_orderable, Variant.is_published)
        .group_by(Product.id)
        .order_by(Product.position, Product.id)
    )
    return ProductRange([LinkedProduct(*row) for row in db.session.execute(statement)])


@lru_cache(maxsize=1)
def remove_sold_out(listed: ProductRange, sold_out_ids: frozenset[str]) -> ProductRange:
    return ProductRange(
        [product for product in listed.products if not sold_out_ids.issuperset(product.variant_ids)]
    )


def list_products_for_pests(
    product_range: ProductRange, pest_ids: frozenset[str]
) -> list[LinkedProduct]:
    """Returns the products for any of the pests, in the shop's order."""
    return [
        product for product in product_range.products if not pest_ids.isdisjoint(product.pest_ids)
    ]
