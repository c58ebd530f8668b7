"""Form fields that convert what editors type. The pydantic drafts hold the validation rules."""

import re
from typing import Any, get_args

from flask_admin.form import Select2Widget
from wtforms import (
    Form,
    FormField,
    IntegerField,
    SelectChoice,
    SelectMultipleField,
    StringField,
    TextAreaField,
)
from wtforms.widgets import TextInput

from cranny.admin.formatting import format_label
from cranny.pests.catalogue import get_catalogue

Choices = list[SelectChoice]


class ParagraphField(TextAreaField):
    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = "\n".join("".join(valuelist).splitlines())


class LinesField(TextAreaField):
    """A list of strings, one a line."""

    data: Any

    def _value(self) -> str:
        return "\n".join(map(str, self.data or []))

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = [line.strip() for line in "".join(valuelist).splitlines() if line.strip()]


class EuroField(StringField):
    """Cents, typed as euros: `9.99`, `9,99` or `9 €`."""

    data: Any

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return f"{self.data // 100}.{self.data % 100:02}" if self.data is not None else ""

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        if text := "".join(valuelist).replace("€", "").strip():
            match = re.fullmatch(r"([0-9]{1,7})(?:[.,]([0-9]{1,2}))?", text)
            if match is None:
                raise ValueError("Enter an amount such as 9.99.")
            self.data = int(match[1]) * 100 + int((match[2] or "").ljust(2, "0"))


class NumberField(StringField):
    """A decimal, typed as `2.5` or `2,5`. Chromium's number input would turn `2,5` into 25."""

    data: Any

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else f"{self.data:.15g}"

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        if text := "".join(valuelist).strip():
            # Three digits after a separator could be a thousands group, so they are refused.
            if not re.fullmatch(r"[0-9]{1,7}(?:[.,][0-9]{1,2})?", text):
                raise ValueError("Enter a number such as 250 or 2.5.")
            self.data = float(text.replace(",", "."))


class WholeNumberField(IntegerField):
    """A text input, for the same reason as NumberField."""

    widget = TextInput()


class ChoicesField(SelectMultipleField):
    widget = Select2Widget(multiple=True)

    def process_formdata(self, valuelist: list[Any]) -> None:
        """Keeps the stored order. A browser submits the choices in the order of their options."""
        kept_values = [value for value in self.object_data or [] if value in valuelist]
        super().process_formdata(list(dict.fromkeys([*kept_values, *valuelist])))


class TitleForm(Form):
    en = StringField("English")
    de = StringField("German")


class ParagraphForm(Form):
    en = ParagraphField("English", render_kw={"rows": 3})
    de = ParagraphField("German", render_kw={"rows": 3})


class MarkdownForm(Form):
    en = ParagraphField("English", render_kw={"rows": 24})
    de = ParagraphField("German", render_kw={"rows": 24})


class TermsForm(Form):
    en = LinesField("English, one a line", render_kw={"rows": 4})
    de = LinesField("German, one a line", render_kw={"rows": 4})


def create_id_field() -> Any:
    return StringField("Id", description="Lower case with hyphens. It cannot be changed later.")


def create_title_field(label: str) -> Any:
    return FormField(TitleForm, label)


def create_paragraph_field(label: str) -> Any:
    return FormField(ParagraphForm, label)


def list_literal_choices(literal_type: Any) -> Choices:
    return [SelectChoice(value, format_label(value)) for value in get_args(literal_type)]


def list_pest_choices() -> Choices:
    choices = [SelectChoice(sheet.id, sheet.name.en) for sheet in get_catalogue().sheets.values()]
    return sorted(choices, key=lambda choice: choice.label)


def prepend_blank_choice(choices: Choices) -> Choices:
    return [SelectChoice("", "None"), *choices]


def is_blank(value: Any) -> bool:
    """Whether the editor left a field, or every field of a group, empty."""
    if isinstance(value, dict):
        return all(is_blank(item) for item in value.values())
    return value in (None, "", [])


def omit_blank(values: dict[str, Any], *names: str) -> dict[str, Any]:
    """Removes the named optional values where they are empty, so that their defaults apply."""
    return {
        name: value for name, value in values.items() if not (name in names and is_blank(value))
    }
