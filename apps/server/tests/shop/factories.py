"""Creates and changes products through the back office's functions."""

from cranny.database import db
from cranny.shop.drafts import ProductDraft, VariantDraft
from cranny.shop.editing import adjust_stock, save_product, save_variant
from cranny.shop.models import Variant
from dev.sample_legal_pages import load_sample_legal_pages


def build_product_draft(product_id="trap", **fields):
    defaults = {
        "name": {"en": "Glue trap", "de": "Klebefalle"},
        "description": {"en": "For corners.", "de": "Für Ecken."},
        "method": "monitoring",
    }
    return ProductDraft(id=product_id, **defaults | fields)


def build_variant_draft(variant_id="trap", **fields):
    defaults = {
        "product_id": variant_id,
        "size_label": {"en": "1 piece", "de": "1 Stück"},
        "content_amount": 1,
        "content_unit": "piece",
        "base_price_unit": "piece",
        "price_cents": 1000,
    }
    return VariantDraft(id=variant_id, **defaults | fields)


def add_product(app, product_id="trap", price_cents=1000, stock=10, **fields):
    """Adds a product whose one variant has the product's id, and opens the shop."""
    with app.app_context():
        load_sample_legal_pages()
        save_product(build_product_draft(product_id, **fields))
        save_variant(build_variant_draft(product_id, price_cents=price_cents))
        adjust_stock(product_id, stock)


def update_variant(app, variant_id="trap", changed_at=None, **fields):
    with app.app_context():
        save_variant(build_variant_draft(variant_id, **fields), changed_at=changed_at)


def get_stock(app, variant_id="trap"):
    with app.app_context():
        return db.session.get_one(Variant, variant_id).stock


def build_lines(**quantities):
    return [{"variantId": key, "quantity": quantity} for key, quantity in quantities.items()]
