"""Shows a service's or a schema's error in a form, in an editor's terms."""

import re
from typing import Any

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from wtforms import FieldList, FileField, Form, FormField

from cranny.admin.fields import EuroField, is_blank
from cranny.admin.formatting import format_euros
from cranny.content_files import SLUG_PATTERN
from cranny.errors import ApiError, ErrorCode
from cranny.guides.draft import InvalidArticleError

FieldPath = tuple[int | str, ...]

FIELD_NAME_PATTERN = re.compile(r"\b[a-z]+(?:_[a-z]+)+\b")
REQUIRED_MESSAGE = "Fill in this field."
INVALID_IMAGE_MESSAGE = "The picture is damaged, too large, or not a JPEG, PNG or WebP file."
# Keyed by pydantic's error type, and formatted with the error's context.
MESSAGE_TEMPLATES = {
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter at least {ge}.",
    "less_than_equal": "Enter at most {le}.",
    "int_parsing": "Enter whole numbers only.",
    "string_too_long": "Enter at most {max_length} characters.",
    "string_pattern_mismatch": "Use the format that is described below.",
    "too_short": "Too few entries: the minimum is {min_length}.",
}


def attach_error(form: Form, error: ApiError | InvalidArticleError | ValidationError) -> None:
    if isinstance(error, ValidationError):
        for problem in error.errors():
            field = find_field(form, problem["loc"])
            attach_message(form, field, describe_problem(problem, field))
    elif isinstance(error, InvalidArticleError):
        attach_message(form, find_field(form, tuple(error.field.split("."))), error.problem)
    elif error.code == ErrorCode.INVALID_IMAGE:
        attach_message(form, form, INVALID_IMAGE_MESSAGE)
    else:
        attach_message(form, form, error.message)


def require_uploads_again(form: Form) -> None:
    """A browser empties file inputs on a new page, so the next save would omit the upload."""
    for field in form:
        if isinstance(field, FileField) and field.data:
            field.errors = ["Choose the file again."]
            field.flags.required = True


def find_field(form: Form, path: FieldPath) -> Any:
    """Returns the innermost field or group along `path`, or `form` if there is none."""
    node: Any = form
    for key in path:
        if isinstance(node, FieldList) and isinstance(key, int):
            node = [entry for entry in node if not is_blank(entry.data)][key]
        elif isinstance(node, FormField | Form) and key in node.data:
            node = node[str(key)]
    return node


def describe_problem(problem: ErrorDetails, field: Any) -> str:
    context = problem.get("ctx", {})
    if problem["input"] in (None, "") or problem["type"] == "string_too_short":
        return REQUIRED_MESSAGE
    if context.get("pattern") == SLUG_PATTERN:
        return "Use only lower-case letters, digits and hyphens."
    if problem["type"] not in MESSAGE_TEMPLATES:
        return problem["msg"].removeprefix("Value error, ")
    if isinstance(field, EuroField):
        context = {name: format_euros(cents) for name, cents in context.items()}
    return MESSAGE_TEMPLATES[problem["type"]].format(**context)


def attach_message(form: Form, field: Any, message: str) -> None:
    message = replace_field_names(form, message)
    if field is form:
        form.form_errors.append(message)
    elif isinstance(field, FormField | FieldList):
        form.form_errors.append(f"{field.label.text}: {message}")
    else:
        field.errors = [*field.errors, message]


def replace_field_names(form: Form, message: str) -> str:
    """Replaces a name such as `price_cents` with its field's label."""
    labels = {field.name: f"“{field.label.text}”" for field in form}
    return FIELD_NAME_PATTERN.sub(lambda match: labels.get(match[0], match[0]), message)
