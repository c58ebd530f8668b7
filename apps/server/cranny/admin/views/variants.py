from flask import url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import BooleanField, DecimalField, IntegerField, SelectField
from wtforms.validators import InputRequired

from cranny.admin.fields import EuroField, create_id_field, create_title_field, list_literal_choices
from cranny.admin.form_page import BackOfficeForm, FormValues, serve_form
from cranny.admin.formatting import format_euros, format_link
from cranny.admin.views.base import FORM_METHODS, RecordListView, check_id_is_free, create_formatter
from cranny.database import db
from cranny.shop.drafts import VariantDraft
from cranny.shop.editing import adjust_stock, save_variant
from cranny.shop.models import Variant
from cranny.shop.pricing import BasePriceUnit, ContentUnit


class VariantForm(BackOfficeForm):
    size_label = create_title_field("Size label")
    content_amount = DecimalField("Content amount")
    content_unit = SelectField("Content unit", choices=list_literal_choices(ContentUnit))
    base_price_unit = SelectField("Base price per", choices=list_literal_choices(BasePriceUnit))
    price_cents = EuroField("Price in €, with VAT")
    sale_price_cents = EuroField(
        "Sale price in € (optional)",
        description="It shows as a sale only below the lowest price of the last 30 days.",
    )
    is_published = BooleanField("Published", default=True)


class NewVariantForm(VariantForm):
    id = create_id_field()


class StockForm(BackOfficeForm):
    difference = IntegerField(
        "Items to add", [InputRequired()], description="A negative number removes items."
    )


class VariantView(RecordListView):
    column_list = [
        "product.name",
        "size_label",
        "price_cents",
        "sale_price_cents",
        "stock",
        "is_published",
    ]
    column_labels = {
        "product.name": "Product",
        "product_id": "Product id",
        "size_label": "Size",
        "price_cents": "Price",
        "sale_price_cents": "Sale price",
        "is_published": "Published",
    }
    column_searchable_list = ["id", "product_id"]
    column_sortable_list = ["price_cents", "stock"]
    column_default_sort = [("stock", False), ("id", False)]
    column_formatters = {
        "size_label": create_formatter(
            lambda row: format_link(url_for(".edit", variant_id=row.id), row.size_label.en)
        ),
        "price_cents": create_formatter(lambda row: format_euros(row.price_cents)),
        "sale_price_cents": create_formatter(lambda row: format_euros(row.sale_price_cents)),
        "stock": create_formatter(
            lambda row: format_link(
                url_for(".change_stock", variant_id=row.id), f"{row.stock} in stock"
            )
        ),
    }

    @expose("/add/<slug:product_id>", FORM_METHODS)
    def add(self, product_id: str) -> ResponseReturnValue:
        def save(values: FormValues) -> None:
            check_id_is_free(Variant, values["id"])
            save_variant(VariantDraft(product_id=product_id, **values))

        return serve_form(self, NewVariantForm, save, action="Add variant", record=product_id)

    @expose("/<slug:variant_id>/edit", FORM_METHODS)
    def edit(self, variant_id: str) -> ResponseReturnValue:
        variant = db.get_or_404(Variant, variant_id)
        stored = VariantDraft.model_validate(variant, from_attributes=True).model_dump()
        return serve_form(
            self,
            VariantForm,
            lambda values: save_variant(VariantDraft.model_validate(stored | values)),
            action="Save variant",
            record=variant_id,
            stored_values=stored,
        )

    @expose("/<slug:variant_id>/stock", FORM_METHODS)
    def change_stock(self, variant_id: str) -> ResponseReturnValue:
        variant = db.get_or_404(Variant, variant_id)
        return serve_form(
            self,
            StockForm,
            lambda values: adjust_stock(variant_id, values["difference"]),
            action="Change stock",
            record=variant_id,
            # With the stock in the form's version, a double click cannot add the items twice.
            stored_values={"stock": variant.stock},
            note=f"{variant.stock} in stock, not counting items that orders have reserved.",
        )
