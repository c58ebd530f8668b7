"""Shipping costs and the countries that the shop delivers to."""

import re
import unicodedata
from decimal import Decimal

from cranny.content_files import CONTENT_DIRECTORY, ContentModel, read_content_file
from cranny.schemas import CountryCode

SHIPPING_CENTS = 495
FREE_SHIPPING_THRESHOLD_CENTS = 3900


class ShippingCountry(ContentModel):
    postcode_pattern: re.Pattern[str]
    postcode_separator: str = " "
    postcode_example: str
    delivery_days: tuple[int, int]
    """The least and the most working days from payment to delivery."""
    vat_percent: Decimal

    def parse_postcode(self, text: str) -> str | None:
        """Returns the postcode in the country's standard form, or None if it is invalid."""
        compact = "".join(unicodedata.normalize("NFKC", text).upper().split())
        match = self.postcode_pattern.match(compact)
        return self.postcode_separator.join(match.groups()) if match else None


class ShippingFile(ContentModel):
    countries: dict[CountryCode, ShippingCountry]


SHIPPING_COUNTRIES = read_content_file(CONTENT_DIRECTORY / "shipping.yaml", ShippingFile).countries


def calculate_cents_to_free_shipping(subtotal_cents: int) -> int:
    return max(0, FREE_SHIPPING_THRESHOLD_CENTS - subtotal_cents)


def calculate_shipping_cents(subtotal_cents: int) -> int:
    is_free = subtotal_cents == 0 or subtotal_cents >= FREE_SHIPPING_THRESHOLD_CENTS
    return 0 if is_free else SHIPPING_CENTS
