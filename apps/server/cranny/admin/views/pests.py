from flask import url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose

from cranny.admin.fields import create_id_field, is_blank, omit_blank
from cranny.admin.form_page import BackOfficeForm, FormValues, serve_form
from cranny.admin.formatting import format_asset_thumbnail, format_label
from cranny.admin.views.base import FORM_METHODS, create_formatter, create_link_formatter
from cranny.admin.views.editable import EditableListView
from cranny.admin.views.pest_forms import PestForm, PhotoForm
from cranny.advisor.profile import SpeciesProfile
from cranny.database import db
from cranny.pests import editing
from cranny.pests.models import Pest
from cranny.pests.photo_import import PhotoCredit
from cranny.pests.sheet import PestSheet

PROFILE_FIELDS = set(SpeciesProfile.model_fields)
ROW_FIELDS = ("immediate_steps", "prevention_steps", "look_alikes")


class NewPestForm(PestForm):
    id = create_id_field()


class PestView(EditableListView):
    record_name = "pest"
    add_form_class = NewPestForm
    edit_form_class = PestForm
    add_label = "Add a pest"
    column_list = ["plate", "id", "sheet.category", "sheet.verdict", "photos", "is_edited"]
    column_labels = {
        "id": "Name",
        "sheet.category": "Category",
        "sheet.verdict": "Verdict",
        "is_edited": "Edited here",
    }
    column_searchable_list = ["id", "name"]
    search_hint = "Name"
    column_sortable_list = ["id", "is_edited"]
    column_default_sort = "id"
    column_formatters = {
        "plate": create_formatter(lambda pest: format_asset_thumbnail(pest.plate_asset_id)),
        "id": create_link_formatter(".edit_record", lambda pest: pest.sheet.name.en),
        "sheet.category": create_formatter(lambda pest: format_label(pest.sheet.category)),
        "sheet.verdict": create_formatter(lambda pest: format_label(pest.sheet.verdict)),
        "photos": create_link_formatter(".add_photo", lambda pest: f"Photos ({len(pest.photos)})"),
    }

    def read_values(self, record: Pest) -> FormValues:
        return record.sheet.model_dump() | record.profile.model_dump()

    def list_picture_ids(self, record: Pest) -> list[str]:
        return [record.plate_asset_id]

    def save_values(self, values: FormValues) -> None:
        plate = values.pop("plate")
        profile_values = {name: values.pop(name) for name in PROFILE_FIELDS & values.keys()}
        rows = {name: [row for row in values[name] if not is_blank(row)] for name in ROW_FIELDS}
        sheet = PestSheet.model_validate(omit_blank(values | rows, "adult_id", "follow_up"))
        profile = SpeciesProfile.model_validate(profile_values)
        editing.save_pest(sheet, profile, plate.read() if plate else None)

    @expose("/<slug:record_id>/photos", FORM_METHODS)
    def add_photo(self, record_id: str) -> ResponseReturnValue:
        pest = db.get_or_404(Pest, record_id)

        def save_photo(values: FormValues) -> None:
            credit = PhotoCredit.model_validate(omit_blank(values, "source_url"))
            editing.add_photo(pest, values["photo"].read(), credit)

        return serve_form(
            self,
            PhotoForm,
            save_photo,
            action="Add photo",
            record=record_id,
            next_url=url_for(".add_photo", record_id=record_id),
            template="back_office/pest_photos.html",
            title="Photos",
            subtitle=pest.sheet.name.en,
            pest=pest,
        )

    @expose("/<slug:record_id>/photos/<slug:asset_id>/remove", FORM_METHODS)
    def remove_photo(self, record_id: str, asset_id: str) -> ResponseReturnValue:
        pest = db.get_or_404(Pest, record_id)
        return serve_form(
            self,
            BackOfficeForm,
            lambda values: editing.remove_photo(pest, asset_id),
            action="Remove photo",
            record=record_id,
            back_url=url_for(".add_photo", record_id=record_id),
            note=format_asset_thumbnail(asset_id),
        )
