"""The add and edit pages of records whose id the editor chooses."""

from typing import Any, ClassVar

from flask.typing import ResponseReturnValue
from flask_admin import expose

from cranny.admin.form_page import BackOfficeForm, FormValues, serve_form
from cranny.admin.views.base import FORM_METHODS, RecordListView
from cranny.database import db
from cranny.errors import ApiError, ErrorCode


class EditableListView(RecordListView):
    record_name: ClassVar[str]
    add_form_class: ClassVar[type[BackOfficeForm]]
    """`edit_form_class` with an `id` field."""
    edit_form_class: ClassVar[type[BackOfficeForm]]

    def read_values(self, record: Any) -> FormValues:
        raise NotImplementedError

    def list_picture_ids(self, record: Any) -> list[str]:
        """Returns the assets that the edit page shows beside its file field."""
        return []

    def save_values(self, values: FormValues) -> None:
        """Adds or updates the record with the id `values["id"]`, and commits."""
        raise NotImplementedError

    def create_record(self, values: FormValues) -> None:
        if db.session.get(self.model, values["id"]):
            raise ApiError(409, ErrorCode.CONFLICT, f"The id {values['id']} is already in use.")
        self.save_values(values)

    @expose("/add", FORM_METHODS)
    def add_record(self) -> ResponseReturnValue:
        action = f"Add {self.record_name}"
        return serve_form(self, self.add_form_class, self.create_record, action=action)

    @expose("/<slug:record_id>/edit", FORM_METHODS)
    def edit_record(self, record_id: str) -> ResponseReturnValue:
        record = db.get_or_404(self.model, record_id)
        stored_values = self.read_values(record)
        return serve_form(
            self,
            self.edit_form_class,
            lambda values: self.save_values(stored_values | values),
            action=f"Save {self.record_name}",
            record=record_id,
            stored_values=stored_values,
            title=f"Edit {self.record_name}",
            picture_ids=self.list_picture_ids(record),
        )
