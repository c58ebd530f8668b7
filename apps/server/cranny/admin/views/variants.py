from typing import get_args

from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import BooleanField, SelectChoice, SelectField
from wtforms.validators import InputRequired

from cranny.admin.fields import (
    EuroField,
    NumberField,
    WholeNumberField,
    create_id_field,
    create_title_field,
)
from cranny.admin.form_page import BackOfficeForm, FormValues, serve_form
from cranny.admin.formatting import format_euros
from cranny.admin.views.base import FORM_METHODS, create_formatter, create_link_formatter
from cranny.admin.views.editable import EditableListView
from cranny.database import db
from cranny.shop.drafts import VariantDraft
from cranny.shop.editing import adjust_stock, save_variant
from cranny.shop.models import Product, Variant
from cranny.shop.pricing import BASE_PRICE_QUANTITIES, ContentUnit

CONTENT_UNIT_CHOICES = [SelectChoice(unit, unit) for unit in get_args(ContentUnit)]
BASE_PRICE_UNIT_CHOICES = [
    SelectChoice(unit, f"{amount} {content_unit}")
    for unit, (amount, content_unit) in BASE_PRICE_QUANTITIES.items()
]


class VariantForm(BackOfficeForm):
    size_label = create_title_field("Size label")
    content_amount = NumberField("Content amount")
    content_unit = SelectField("Content unit", choices=CONTENT_UNIT_CHOICES)
    base_price_unit = SelectField("Base price per", choices=BASE_PRICE_UNIT_CHOICES)
    price_cents = EuroField("Price in €, with VAT")
    sale_price_cents = EuroField(
        "Sale price in € (optional)",
        description="It shows as a sale only below the lowest price of the last 30 days.",
    )
    is_published = BooleanField("Published", default=True)


class NewVariantForm(VariantForm):
    id = create_id_field()


class StockForm(BackOfficeForm):
    difference = WholeNumberField(
        "Items to add", [InputRequired()], description="A negative number removes items."
    )


class VariantView(EditableListView):
    record_name = "variant"
    add_form_class = NewVariantForm
    edit_form_class = VariantForm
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
        "size_label": "Size",
        "price_cents": "Price",
        "sale_price_cents": "Sale price",
        "is_published": "Published",
    }
    column_searchable_list = ["id", "product_id", "product.name"]
    search_hint = "Product"
    column_sortable_list = ["price_cents", "stock"]
    column_default_sort = [("stock", False), ("id", False)]
    column_formatters = {
        "size_label": create_link_formatter(".edit_record", lambda row: row.size_label.en),
        "price_cents": create_formatter(lambda row: format_euros(row.price_cents)),
        "sale_price_cents": create_formatter(lambda row: format_euros(row.sale_price_cents)),
        "stock": create_link_formatter(".change_stock", lambda row: f"{row.stock} in stock"),
    }

    def read_values(self, record: Variant) -> FormValues:
        values = VariantDraft.model_validate(record, from_attributes=True).model_dump()
        return values | {"content_amount": float(record.content_amount)}

    def save_values(self, values: FormValues) -> None:
        save_variant(VariantDraft.model_validate(values))

    @expose("/add/<slug:record_id>", FORM_METHODS)
    def add_record(self, record_id: str) -> ResponseReturnValue:
        """Adds a variant to the product `record_id`."""
        return serve_form(
            self,
            self.add_form_class,
            lambda values: self.create_record(values | {"product_id": record_id}),
            action="Add variant",
            record=record_id,
            subtitle=db.get_or_404(Product, record_id).name.en,
            back_url=self.get_url(".index_view", search=record_id),
        )

    @expose("/<slug:record_id>/stock", FORM_METHODS)
    def change_stock(self, record_id: str) -> ResponseReturnValue:
        variant = db.get_or_404(Variant, record_id)
        return serve_form(
            self,
            StockForm,
            lambda values: adjust_stock(record_id, values["difference"]),
            action="Change stock",
            record=record_id,
            # With the stock in the form's version, a double click cannot add the items twice.
            stored_values={"stock": variant.stock},
            note=f"{variant.stock} in stock, not counting items that orders have reserved.",
        )
