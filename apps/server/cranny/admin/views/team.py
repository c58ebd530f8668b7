"""The editors and the log of what they did."""

from uuid import UUID

from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import EmailField

from cranny.accounts.schemas import CodeRequestIn
from cranny.admin import editors
from cranny.admin.form_page import BackOfficeForm, FormValues, serve_form
from cranny.admin.models import Editor
from cranny.admin.views.base import FORM_METHODS, RecordListView, create_link_formatter
from cranny.database import db


class EditorForm(BackOfficeForm):
    id = EmailField("E-mail address")


def add_editor(values: FormValues) -> None:
    editors.add_editor(CodeRequestIn(email=values["id"]).email)


class EditorView(RecordListView):
    add_label = "Add an editor"
    column_list = ["email", "created_at", "remove"]
    column_labels = {"email": "E-mail", "created_at": "Added", "remove": ""}
    column_default_sort = "email"
    column_formatters = {"remove": create_link_formatter(".remove_record", lambda _: "Remove")}

    @expose("/add", FORM_METHODS)
    def add_record(self) -> ResponseReturnValue:
        note = "An editor can change everything here, other editors included."
        return serve_form(self, EditorForm, add_editor, action="Add editor", note=note)

    @expose("/<uuid:record_id>/remove", FORM_METHODS)
    def remove_record(self, record_id: UUID) -> ResponseReturnValue:
        return serve_form(
            self,
            BackOfficeForm,
            lambda values: editors.remove_editor(record_id),
            action="Remove editor",
            record=db.get_or_404(Editor, record_id).email,
            note="They are signed out at once.",
        )


class AuditLogView(RecordListView):
    column_list = ["created_at", "editor_email", "action", "record", "changes"]
    column_labels = {"created_at": "Time", "editor_email": "Editor"}
    column_searchable_list = ["editor_email", "action", "record"]
    search_hint = "Editor, action or record"
    column_default_sort = ("created_at", True)
