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
from wtforms import FieldList, HiddenField

from cranny.admin.fields import is_blank
from cranny.admin.form_errors import attach_error, require_uploads_again
from cranny.admin.models import AuditEntry
from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.guides.draft import InvalidArticleError
from cranny.request_size import MAX_BODY_BYTES, MAX_UPLOAD_BYTES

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
    back_url: str | None = None,
    next_url: str | None = None,
    template: str = "back_office/form.html",
    **template_values: Any,
) -> ResponseReturnValue:
    """Shows the form, or passes its values to `save`, which must commit or raise.

    `back_url` defaults to the view's list. A save redirects to `next_url`, or else to `back_url`.
    """
    back_url = back_url or view.get_url(".index_view")
    stored_values = stored_values or {}
    stored_version = hashlib.sha256(json.dumps(stored_values, default=str).encode()).hexdigest()
    form = form_class(data=stored_values)
    if not form.is_submitted():
        form.version.data = stored_version
    elif form.validate():
        values = form.data
        submitted_version = values.pop("version")
        values.pop("csrf_token")
        # The editor is told of a conflict once, and the next save overwrites.
        form.version.data = stored_version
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
            return redirect(next_url or back_url)
    require_uploads_again(form)
    for field in form:
        if isinstance(field, FieldList) and not (field and is_blank(field[-1].data)):
            field.append_entry()
    page = view.render(
        template,
        form=form,
        action=action,
        record=record,
        back_url=back_url,
        max_upload_bytes=MAX_UPLOAD_BYTES - MAX_BODY_BYTES,
        **template_values,
    )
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
            changes.append(describe_change(name, stored_value, value))
    return ", ".join(changes)


def describe_change(name: str, stored_value: object, value: object) -> str:
    """Only numbers and switches are quoted, because text could be a customer's data."""
    if not isinstance(value, int | float) and not isinstance(stored_value, int | float):
        return name
    return f"{name}: {value}" if stored_value is None else f"{name}: {stored_value} → {value}"
