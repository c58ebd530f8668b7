"""The supported languages, and text that exists in each of them."""

from decimal import Decimal
from typing import Annotated, Literal

from babel.numbers import format_currency
from pydantic import BaseModel, ConfigDict, StringConstraints

Locale = Literal["en", "de"]
NonEmptyText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]

BABEL_LOCALES: dict[Locale, str] = {"en": "en_GB", "de": "de_DE"}


class LocalizedText(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    en: NonEmptyText
    de: NonEmptyText

    def get(self, locale: Locale) -> str:
        return self.de if locale == "de" else self.en


class LocalizedTerms(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    en: list[NonEmptyText] = []
    de: list[NonEmptyText] = []

    def get(self, locale: Locale) -> list[str]:
        return self.de if locale == "de" else self.en


def format_price(cents: int, locale: Locale) -> str:
    return format_currency(Decimal(cents) / 100, "EUR", locale=BABEL_LOCALES[locale])
