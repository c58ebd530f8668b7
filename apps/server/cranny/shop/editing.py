"""Catalogue changes for the back office. Each function commits, or raises ApiError."""

from datetime import datetime

from cranny.database import db, get_utc_now
from cranny.errors import ApiError, ErrorCode, NotFoundError
from cranny.shop.drafts import ProductDraft, VariantDraft
from cranny.shop.models import PriceChange, Product, Variant
from cranny.shop.price_history import find_reference_price_cents
from cranny.shop.search import build_search_text
from cranny.shop.stock import fetch_variants

MAX_STOCK = 1_000_000


def save_product(draft: ProductDraft) -> Product:
    search_text = build_search_text(draft.name, draft.description)
    product = db.session.merge(Product(**dict(draft), search_text=search_text))
    db.session.commit()
    return product


def save_variant(draft: VariantDraft, *, changed_at: datetime | None = None) -> Variant:
    """Creates or updates the variant and records a changed price. Stock is left as it is."""
    changed_at = changed_at or get_utc_now()
    product = db.session.get(Product, draft.product_id)
    if product is None:
        raise NotFoundError("product", draft.product_id)
    old_price_cents = reference_price_cents = None
    if stored := fetch_variants([draft.id], lock=True).get(draft.id):
        if stored.product_id != draft.product_id:
            message = f"Variant {draft.id} belongs to product {stored.product_id}."
            raise ApiError(409, ErrorCode.CONFLICT, message)
        old_price_cents = stored.effective_price_cents
        reference_price_cents = find_reference_price_cents(
            stored, draft.sale_price_cents, changed_at
        )
    variant = db.session.merge(Variant(**dict(draft), reference_price_cents=reference_price_cents))
    db.session.flush()
    price_cents = variant.effective_price_cents
    if price_cents != old_price_cents:
        db.session.add(
            PriceChange(variant_id=variant.id, price_cents=price_cents, starts_at=changed_at)
        )
    # Plans and pest sheets cache their product links until a product's timestamp changes.
    product.updated_at = get_utc_now()
    db.session.commit()
    return variant


def adjust_stock(variant_id: str, difference: int) -> Variant:
    """Adds `difference`, which may be negative. An absolute value would undo concurrent orders."""
    variant = fetch_variants([variant_id], lock=True).get(variant_id)
    if variant is None:
        raise NotFoundError("variant", variant_id)
    if not 0 <= variant.stock + difference <= MAX_STOCK:
        message = f"Stock {variant.stock} plus {difference} is not between 0 and {MAX_STOCK}."
        raise ApiError(409, ErrorCode.CONFLICT, message)
    variant.stock += difference
    db.session.commit()
    return variant
