"""Loads the sample products of `dev/catalogue/` through the back office's own functions."""

from datetime import timedelta
from pathlib import Path

from pydantic import Field, NonNegativeInt
from sqlalchemy import select

from cranny.assets.service import store_asset
from cranny.content_files import read_content_file
from cranny.database import db, get_utc_now
from cranny.shop.drafts import PriceCents, ProductDraft, VariantDraft
from cranny.shop.editing import adjust_stock, save_product, save_variant
from cranny.shop.models import Product, Variant
from dev.sample_legal_pages import load_sample_legal_pages

CATALOGUE_DIRECTORY = Path(__file__).parent / "catalogue"

LIST_PRICE_AGE = timedelta(days=90)
EARLIER_PRICE_AGE = timedelta(days=21)
SALE_PRICE_AGE = timedelta(days=2)


class SampleVariant(VariantDraft):
    stock: NonNegativeInt = Field(exclude=True)
    earlier_price_cents: PriceCents | None = Field(
        default=None, exclude=True, description="A lower list price from before the sale."
    )


class SampleProduct(ProductDraft):
    variants: list[SampleVariant] = Field(exclude=True)


def read_sample_products() -> list[SampleProduct]:
    paths = sorted((CATALOGUE_DIRECTORY / "products").glob("*.yaml"))
    return [read_content_file(path, SampleProduct) for path in paths]


def load_sample_catalogue() -> None:
    """Adds the missing products and legal pages. Stock and editors' changes are kept."""
    load_sample_legal_pages()
    product_ids = set(db.session.scalars(select(Product.id)))
    variant_ids = set(db.session.scalars(select(Variant.id)))
    for product in read_sample_products():
        if product.id not in product_ids:
            add_product(product)
        for variant in product.variants:
            if variant.id not in variant_ids:
                add_variant(variant)


def add_product(sample: SampleProduct) -> None:
    packshot = (CATALOGUE_DIRECTORY / "packshots" / f"{sample.id}.svg").read_bytes()
    image_asset_ids = [store_asset(packshot, "image/svg+xml")]
    save_product(ProductDraft(**sample.model_dump() | {"image_asset_ids": image_asset_ids}))


def add_variant(sample: SampleVariant) -> None:
    draft = VariantDraft(**sample.model_dump())
    regular = draft.model_copy(update={"sale_price_cents": None})
    now = get_utc_now()
    save_variant(regular, changed_at=now - LIST_PRICE_AGE)
    if sample.earlier_price_cents:
        earlier = regular.model_copy(update={"price_cents": sample.earlier_price_cents})
        save_variant(earlier, changed_at=now - EARLIER_PRICE_AGE)
    if sample.sale_price_cents:
        save_variant(draft, changed_at=now - SALE_PRICE_AGE)
    adjust_stock(sample.id, sample.stock)
