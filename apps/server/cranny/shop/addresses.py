"""The rules for delivery addresses and e-mail addresses."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from cranny.schemas import ApiModel, CountryCode
from cranny.shop.shipping import SHIPPING_COUNTRIES


def normalize_line(text: str) -> str:
    """Accepts any script and punctuation, and turns line breaks and runs of spaces into a space."""
    line = " ".join(unicodedata.normalize("NFC", text).split())
    if any(unicodedata.category(char) == "Cc" for char in line):
        raise PydanticCustomError("control_character", "Must not contain control characters")
    if not any(char.isalnum() for char in line):
        raise PydanticCustomError("blank", "Must contain a letter or digit")
    return line


AddressLine = Annotated[str, Field(min_length=1, max_length=120), AfterValidator(normalize_line)]
EmailAddress = Annotated[EmailStr, Field(max_length=254)]


class AddressIn(ApiModel):
    name: AddressLine
    street: AddressLine
    city: AddressLine
    # Declared before `postcode`, whose validator reads it.
    country: CountryCode
    postcode: str = Field(max_length=20)

    @field_validator("country")
    @classmethod
    def check_country(cls, country: str) -> str:
        if country not in SHIPPING_COUNTRIES:
            raise PydanticCustomError("country", "Must be a country that GET /shipping lists")
        return country

    @field_validator("postcode")
    @classmethod
    def normalize_postcode(cls, text: str, info: ValidationInfo) -> str:
        if "country" not in info.data:
            return text
        postcode = SHIPPING_COUNTRIES[info.data["country"]].parse_postcode(text)
        if postcode is None:
            raise PydanticCustomError("postcode", "Must be a postcode of the address's country")
        return postcode


class AddressOut(ApiModel):
    name: str
    street: str
    postcode: str
    city: str
    country: str
