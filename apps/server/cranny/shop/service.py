"""Lists and finds the products that customers can order."""

from collections import defaultdict
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import ColumnElement, false, func, literal, select, tuple_
from sqlalchemy.orm import joinedload

from cranny.database import db
from cranny.errors import NotFoundError
from cranny.http_caching import TaggedJson, serialize_with_etag
from cranny.localization import Locale
from cranny.pests.catalogue import get_catalogue
from cranny.plans.product_rules import get_product_pest_ids
from cranny.shop.models import NON_LETHAL_METHODS, Product, Variant
from cranny.shop.presenter import present_product
from cranny.shop.schemas import ProductListOut, ProductOut, ProductQuery
from cranny.shop.search import build_search_conditions

IS_LISTED = Product.is_orderable & Product.variants.any(Variant.is_published.is_(True))
# A sum, not a maximum, because transactions can commit out of timestamp order.
PRODUCT_VERSION = func.extract("epoch", Product.updated_at) + (
    select(func.sum(func.extract("epoch", Variant.updated_at)))
    .where(Variant.product_id == Product.id)
    .scalar_subquery()
)


class CachedProduct(NamedTuple):
    version: Decimal
    product: ProductOut


product_caches: defaultdict[Locale, dict[str, CachedProduct]] = defaultdict(dict)


def present_listed_products(product_ids: list[str], locale: Locale) -> list[ProductOut]:
    statement = (
        select(Product)
        .where(IS_LISTED, Product.id.in_(product_ids))
        .options(joinedload(Product.variants))
        .order_by(Product.position, Product.id)
    )
    return [present_product(product, locale) for product in db.session.scalars(statement).unique()]


def describe_product(product_id: str, locale: Locale) -> ProductOut:
    products = present_listed_products([product_id], locale)
    if not products:
        raise NotFoundError("product", product_id)
    return products[0]


def list_products(query: ProductQuery, locale: Locale) -> TaggedJson:
    statement = (
        select(Product.id, Product.position, PRODUCT_VERSION.label("version"))
        .where(IS_LISTED, *build_conditions(query))
        .order_by(Product.position, Product.id)
        .limit(query.limit + 1)
    )
    rows = db.session.execute(statement).all()
    page = rows[: query.limit]
    next_cursor = f"{page[-1].position}_{page[-1].id}" if len(rows) > len(page) else None
    products = present_cached_products({row.id: row.version for row in page}, locale)
    return serialize_with_etag(ProductListOut(items=products, next_cursor=next_cursor))


def present_cached_products(versions: dict[str, Decimal], locale: Locale) -> list[ProductOut]:
    """Loads only the products whose text, price or stock has changed since their last page."""
    cache = product_caches[locale]
    stale_ids = [key for key in versions if key not in cache or cache[key].version != versions[key]]
    if stale_ids:
        for product in present_listed_products(stale_ids, locale):
            cache[product.id] = CachedProduct(versions[product.id], product)
    return [cache[key].product for key in versions if key in cache]


def build_conditions(query: ProductQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.search:
        conditions += build_search_conditions(query.search, get_catalogue())
    if query.pest_id:
        conditions.append(build_pest_condition(query.pest_id))
    if query.on_sale:
        is_offer = Variant.is_published & Variant.is_on_sale & (Variant.stock > 0)
        conditions.append(Product.variants.any(is_offer))
    if query.ids is not None:
        conditions.append(Product.id.in_(query.ids.split(",")))
    if query.cursor:
        position, product_id = query.cursor.split("_")
        last_key = tuple_(literal(int(position)), literal(product_id))
        conditions.append(tuple_(Product.position, Product.id) > last_key)
    return conditions


def build_pest_condition(pest_id: str) -> ColumnElement[bool]:
    """Matches the products that the pest's sheet links to."""
    sheet = get_catalogue().sheets.get(pest_id)
    if sheet is None:
        return false()
    is_linked: ColumnElement[bool] = Product.pest_ids.overlap(sorted(get_product_pest_ids(sheet)))
    return is_linked & Product.method.in_(NON_LETHAL_METHODS) if sheet.is_protected else is_linked
