"""Lists and finds the products that customers can order."""

from sqlalchemy import ColumnElement, Select, false, literal, select, tuple_
from sqlalchemy.orm import selectinload

from cranny.database import db
from cranny.errors import NotFoundError
from cranny.localization import Locale
from cranny.pests.catalogue import get_catalogue
from cranny.plans.product_rules import NON_LETHAL_METHODS
from cranny.shop.models import Product, Variant
from cranny.shop.presenter import present_product
from cranny.shop.schemas import ProductListOut, ProductOut, ProductQuery
from cranny.shop.search import build_search_conditions


def select_listed_products() -> Select[Product]:
    return (
        select(Product)
        .where(Product.is_orderable, Product.variants.any(Variant.is_published.is_(True)))
        .options(selectinload(Product.variants))
    )


def describe_product(product_id: str, locale: Locale) -> ProductOut:
    product = db.session.scalar(select_listed_products().where(Product.id == product_id))
    if product is None:
        raise NotFoundError("product", product_id)
    return present_product(product, locale)


def list_products(query: ProductQuery, locale: Locale) -> ProductListOut:
    statement = select_listed_products().where(*build_conditions(query))
    statement = statement.order_by(Product.position, Product.id).limit(query.limit + 1)
    products = db.session.scalars(statement).all()
    page = products[: query.limit]
    return ProductListOut(
        items=[present_product(product, locale) for product in page],
        next_cursor=f"{page[-1].position}_{page[-1].id}" if len(products) > len(page) else None,
    )


def build_conditions(query: ProductQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.search:
        conditions += build_search_conditions(query.search, get_catalogue().sheets.values())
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
    if sheet is None or sheet.verdict == "harmless":
        return false()
    is_linked: ColumnElement[bool] = Product.pest_ids.overlap(
        [sheet.id, sheet.adult_id or sheet.id]
    )
    return is_linked & Product.method.in_(NON_LETHAL_METHODS) if sheet.is_protected else is_linked
