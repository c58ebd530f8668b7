from flask import url_for
from flask_wtf.file import MultipleFileField
from wtforms import BooleanField, SelectField, StringField

from cranny.admin.fields import (
    ChoicesField,
    LinesField,
    ParagraphField,
    WholeNumberField,
    create_id_field,
    create_paragraph_field,
    create_title_field,
    list_literal_choices,
    list_pest_choices,
    omit_blank,
)
from cranny.admin.form_page import BackOfficeForm, FormValues
from cranny.admin.formatting import format_asset_thumbnail, format_label, format_link
from cranny.admin.views.base import create_formatter, create_link_formatter
from cranny.admin.views.editable import EditableListView
from cranny.assets.service import store_asset
from cranny.media.images import normalize_drawing
from cranny.shop.drafts import ProductDraft
from cranny.shop.editing import save_product
from cranny.shop.models import Product, ProductMethod

OPTIONAL_FIELDS = ("safety_notes", "registration_number", "manufacturer_contact")


class ProductForm(BackOfficeForm):
    name = create_title_field("Name")
    description = create_paragraph_field("Description")
    safety_notes = create_paragraph_field("Safety notes (optional)")
    pictures = MultipleFileField("Pictures", description="Square. They replace the current ones.")
    pest_ids = ChoicesField("Pests", choices=list_pest_choices)
    method = SelectField(
        "Method",
        choices=list_literal_choices(ProductMethod),
        description="Protected species get only exclusion, deterrents and repellents.",
    )
    is_biocide = BooleanField("Biocide")
    requires_sales_consultation = BooleanField("Needs a sales consultation (cannot be ordered)")
    active_substances = LinesField(
        "Active substances, one a line", description="The household profile filters by these."
    )
    registration_number = StringField("Registration number (optional)")
    manufacturer_contact = ParagraphField("Manufacturer's name, address and e-mail")
    permitted_countries = LinesField(
        "Permitted countries, one code a line", description="Such as DE. Leave empty to permit all."
    )
    position = WholeNumberField("Position in the shop", default=0)
    is_published = BooleanField("Published", default=True)


class NewProductForm(ProductForm):
    id = create_id_field()


class ProductView(EditableListView):
    record_name = "product"
    add_form_class = NewProductForm
    edit_form_class = ProductForm
    add_label = "Add a product"
    column_list = ["image_asset_ids", "name", "method", "sizes", "new_size", "is_orderable"]
    column_labels = {
        "image_asset_ids": "Picture",
        "sizes": "Variants",
        "new_size": "",
        "is_orderable": "Orderable",
    }
    column_searchable_list = ["id", "name"]
    search_hint = "Name"
    column_sortable_list = ["method", "is_orderable"]
    column_default_sort = [("position", False), ("id", False)]
    column_formatters = {
        "image_asset_ids": create_formatter(
            lambda product: next(map(format_asset_thumbnail, product.image_asset_ids), "")
        ),
        "name": create_link_formatter(".edit_record", lambda product: product.name.en),
        "method": create_formatter(lambda product: format_label(product.method)),
        "sizes": create_formatter(
            lambda product: format_link(
                url_for("office_variants.index_view", search=product.id), "Prices and stock"
            )
        ),
        "new_size": create_link_formatter("office_variants.add_record", lambda _: "Add a variant"),
    }

    def read_values(self, record: Product) -> FormValues:
        return ProductDraft.model_validate(record, from_attributes=True).model_dump()

    def list_picture_ids(self, record: Product) -> list[str]:
        return record.image_asset_ids

    def save_values(self, values: FormValues) -> None:
        if pictures := values.pop("pictures"):
            values["image_asset_ids"] = [
                store_asset(normalize_drawing(picture.read()), "image/png") for picture in pictures
            ]
        save_product(ProductDraft.model_validate(omit_blank(values, *OPTIONAL_FIELDS)))
