"""The base classes of the back office's pages."""

from collections.abc import Callable
from datetime import datetime
from typing import Any, ClassVar

from flask import redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin.contrib.sqla import ModelView, typefmt
from wtforms import Form

from cranny.admin.editors import find_signed_in_editor
from cranny.admin.formatting import format_boolean, format_link, format_time
from cranny.localization import LocalizedText

FORM_METHODS = ("GET", "POST")


class EditorsOnly:
    def is_accessible(self) -> bool:
        return find_signed_in_editor() is not None

    def inaccessible_callback(self, name: str, **kwargs: Any) -> ResponseReturnValue:
        return redirect(url_for("sign_in.request_code"))


class RecordListView(EditorsOnly, ModelView):
    """A searchable list. Flask-Admin's own editing is off, because it would bypass the services."""

    can_create = False
    can_edit = False
    can_delete = False
    column_display_actions = False
    form = Form
    list_template = "back_office/list.html"
    page_size = 50
    column_type_formatters = {
        **typefmt.DEFAULT_FORMATTERS,
        bool: lambda view, value, name: format_boolean(value),
        datetime: lambda view, value, name: format_time(value),
        LocalizedText: lambda view, value, name: value.en,
    }

    add_label: ClassVar[str | None] = None
    """The label of a button that opens the view's `add_record` page."""
    search_hint: ClassVar[str] = ""

    def search_placeholder(self) -> str:
        return self.search_hint


def create_formatter(format_row: Callable[[Any], object]) -> Callable[..., Any]:
    """Adapts a function of the row to Flask-Admin's `column_formatters`."""
    return lambda view, context, row, name: format_row(row)


def create_link_formatter(endpoint: str, get_text: Callable[[Any], str]) -> Callable[..., Any]:
    """Shows a link to the row's page at `endpoint`, whose route takes `record_id`."""
    return create_formatter(
        lambda row: format_link(url_for(endpoint, record_id=row.id), get_text(row))
    )
