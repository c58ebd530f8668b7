"""The one way in which the back office changes data: a form that calls a service function.

It checks the CSRF token, detects a concurrent edit and writes the audit entry.
"""

import hashlib
import json
from collections.abc import Callable, Mapping
from typing import Any

from flask import flash, g, redirect, request
from flask.typing import ResponseReturnValue
from flask_admin import BaseView
from flask_wtf import FlaskForm
from pydantic import ValidationError
from wtforms import FieldList, FormField, HiddenField

from cranny.admin.fields import is_blank
from cranny.admin.models import AuditEntry
from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.guides.draft import InvalidArticleError

FormValues = dict[str, Any]


class BackOfficeForm(FlaskForm):  # type: ignore[misc]
    version = HiddenField()


def serve_form(
    view: BaseView,
    form_class: type[BackOfficeForm],
    save: Callable[[FormValues], object],
    *,
    action: str,
    record: str = "",
    stored_values: Mapping[str, Any] | None = None,
    next_url: str | None = None,
    template: str = "back_office/form.html",
    **template_values: Any,
) -> ResponseReturnValue:
    """Shows the form, or passes its values to `save`, which must commit or raise."""
    stored_values = stored_values or {}
    stored_version = hashlib.sha256(json.dumps(stored_values, default=str).encode()).hexdigest()
    form = form_class(data=stored_values)
    if form.validate_on_submit():
        values = form.data
        submitted_version = values.pop("version")
        values.pop("csrf_token")
        try:
            check_version(submitted_version, stored_version)
            # The service's commit stores the entry, so it exists exactly when the change does.
            db.session.add(
                AuditEntry(
                    editor_email=g.editor.email,
                    action=action,
                    record=record or str(values.get("id", "")),
                    changes=describe_changes(stored_values, values),
                )
            )
            save(values)
        except (ApiError, InvalidArticleError, ValidationError) as error:
            db.session.rollback()
            attach_error(form, error)
        else:
            flash(f"{action}: done.", "success")
            return redirect(next_url or view.get_url(".index_view"))
    form.version.data = stored_version
    for field in form:
        if isinstance(field, FieldList) and not (field and is_blank(field[-1].data)):
            field.append_entry()
    page = view.render(template, form=form, action=action, record=record, **template_values)
    return page, 422 if request.method == "POST" else 200


def check_version(submitted_version: str, stored_version: str) -> None:
    if submitted_version != stored_version:
        message = "Someone changed this record while you edited it. Saving again overwrites that."
        raise ApiError(409, ErrorCode.CONFLICT, message)


def describe_changes(stored_values: Mapping[str, Any], values: FormValues) -> str:
    changes = []
    for name, value in values.items():
        stored_value = stored_values.get(name)
        if isinstance(value, list):
            value = [item for item in value if not is_blank(item)]
        if value != stored_value and not (is_blank(value) and is_blank(stored_value)):
            is_number = isinstance(value, int | float) or isinstance(stored_value, int | float)
            changes.append(f"{name}: {stored_value} → {value}" if is_number else name)
    return ", ".join(changes)


def attach_error(form: BackOfficeForm, error: Exception) -> None:
    if isinstance(error, ValidationError):
        for problem in error.errors():
            attach_message(form, problem["loc"], problem["msg"].removeprefix("Value error, "))
    elif isinstance(error, InvalidArticleError):
        attach_message(form, tuple(error.field.split(".")), error.problem)
    else:
        form.form_errors.append(str(error))


def attach_message(form: BackOfficeForm, path: tuple[int | str, ...], message: str) -> None:
    """Shows the message at the field that `path` names, or else above the form."""
    node: Any = form
    for key in path:
        if isinstance(node, FieldList) and isinstance(key, int):
            node = [entry for entry in node if not is_blank(entry.data)][key]
        elif isinstance(node, FormField | BackOfficeForm) and key in node.data:
            node = node[str(key)]
    if isinstance(node, BackOfficeForm | FormField | FieldList):
        form.form_errors.append(f"{'.'.join(map(str, path))}: {message}" if path else message)
    else:
        node.errors = [*node.errors, message]
