from flask import url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose

from cranny.admin.fields import create_id_field, is_blank, omit_blank
from cranny.admin.form_page import BackOfficeForm, FormValues, serve_form
from cranny.admin.formatting import format_asset_thumbnail, format_label, format_link
from cranny.admin.views.base import FORM_METHODS, RecordListView, check_id_is_free, create_formatter
from cranny.admin.views.pest_forms import PestForm, PhotoForm
from cranny.advisor.profile import SpeciesProfile
from cranny.database import db
from cranny.pests import editing
from cranny.pests.models import Pest
from cranny.pests.photo_import import PhotoCredit
from cranny.pests.sheet import PestSheet

PROFILE_FIELDS = {"typical_traits", "possible_traits", "examples"}
ROW_FIELDS = ("immediate_steps", "prevention_steps", "look_alikes")


class NewPestForm(PestForm):
    id = create_id_field()


def save_pest(values: FormValues, stored_profile: SpeciesProfile) -> None:
    plate = values.pop("plate")
    profile_values = {name: values.pop(name) for name in PROFILE_FIELDS}
    rows = {name: [row for row in values[name] if not is_blank(row)] for name in ROW_FIELDS}
    sheet = PestSheet.model_validate(omit_blank(values | rows, "adult_id", "follow_up"))
    profile = SpeciesProfile.model_validate(dict(stored_profile) | profile_values)
    editing.save_pest(sheet, profile, plate.read() if plate else None)


def create_pest(values: FormValues) -> None:
    check_id_is_free(Pest, values["id"])
    save_pest(values, SpeciesProfile())


class PestView(RecordListView):
    add_label = "Add a pest"
    column_list = ["plate", "id", "sheet.category", "sheet.verdict", "photos", "is_edited"]
    column_labels = {
        "id": "Name",
        "sheet.category": "Category",
        "sheet.verdict": "Verdict",
        "is_edited": "Edited here",
    }
    column_searchable_list = ["id"]
    column_sortable_list = ["id", "is_edited"]
    column_default_sort = "id"
    column_formatters = {
        "plate": create_formatter(lambda pest: format_asset_thumbnail(pest.plate_asset_id)),
        "id": create_formatter(
            lambda pest: format_link(url_for(".edit", pest_id=pest.id), pest.sheet.name.en)
        ),
        "sheet.category": create_formatter(lambda pest: format_label(pest.sheet.category)),
        "sheet.verdict": create_formatter(lambda pest: format_label(pest.sheet.verdict)),
        "photos": create_formatter(
            lambda pest: format_link(
                url_for(".add_photo", pest_id=pest.id), f"Photos ({len(pest.photos)})"
            )
        ),
    }

    @expose("/add", FORM_METHODS)
    def add(self) -> ResponseReturnValue:
        return serve_form(self, NewPestForm, create_pest, action="Add pest")

    @expose("/<slug:pest_id>/edit", FORM_METHODS)
    def edit(self, pest_id: str) -> ResponseReturnValue:
        pest = db.get_or_404(Pest, pest_id)
        return serve_form(
            self,
            PestForm,
            lambda values: save_pest(values | {"id": pest_id}, pest.profile),
            action="Save pest",
            record=pest_id,
            stored_values=pest.sheet.model_dump() | pest.profile.model_dump(include=PROFILE_FIELDS),
        )

    @expose("/<slug:pest_id>/photos", FORM_METHODS)
    def add_photo(self, pest_id: str) -> ResponseReturnValue:
        pest = db.get_or_404(Pest, pest_id)

        def save(values: FormValues) -> None:
            credit = PhotoCredit.model_validate(omit_blank(values, "source_url"))
            editing.add_photo(pest, values["photo"].read(), credit)

        return serve_form(
            self,
            PhotoForm,
            save,
            action="Add photo",
            record=pest_id,
            next_url=url_for(".add_photo", pest_id=pest_id),
            template="back_office/pest_photos.html",
            pest=pest,
        )

    @expose("/<slug:pest_id>/photos/<slug:asset_id>/remove", FORM_METHODS)
    def remove_photo(self, pest_id: str, asset_id: str) -> ResponseReturnValue:
        pest = db.get_or_404(Pest, pest_id)
        return serve_form(
            self,
            BackOfficeForm,
            lambda values: editing.remove_photo(pest, asset_id),
            action="Remove photo",
            record=pest_id,
            next_url=url_for(".add_photo", pest_id=pest_id),
            note=format_asset_thumbnail(asset_id),
        )
