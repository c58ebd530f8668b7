"""The supported languages, and text that exists in each of them."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, StringConstraints

Locale = Literal["en", "de"]
NonEmptyText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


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
