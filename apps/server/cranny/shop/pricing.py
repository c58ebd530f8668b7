"""Price arithmetic in integer cents."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Literal

from cranny.shop.shipping import calculate_shipping_cents

ContentUnit = Literal["ml", "g", "piece", "m"]
BasePriceUnit = Literal["100ml", "1l", "100g", "1kg", "1m", "piece"]

BASE_PRICE_QUANTITIES: dict[BasePriceUnit, tuple[int, ContentUnit]] = {
    "100ml": (100, "ml"),
    "1l": (1000, "ml"),
    "100g": (100, "g"),
    "1kg": (1000, "g"),
    "1m": (1, "m"),
    "piece": (1, "piece"),
}
# PAngV section 5 prescribes these units.
LEGAL_UNITS: dict[ContentUnit, BasePriceUnit] = {"ml": "1l", "g": "1kg", "m": "1m"}


@dataclass(frozen=True)
class BasePrice:
    price_cents: int
    unit: BasePriceUnit


@dataclass(frozen=True)
class Totals:
    subtotal_cents: int
    shipping_cents: int
    total_cents: int


def round_to_cents(amount: Decimal) -> int:
    return int(amount.to_integral_value(ROUND_HALF_UP))


def calculate_base_prices(
    price_cents: int, content_amount: Decimal, own_unit: BasePriceUnit
) -> list[BasePrice]:
    """Returns the price per legal unit, then per `own_unit` if that differs."""
    _, content_unit = BASE_PRICE_QUANTITIES[own_unit]
    units = dict.fromkeys([LEGAL_UNITS.get(content_unit, own_unit), own_unit])
    return [
        BasePrice(
            round_to_cents(price_cents * BASE_PRICE_QUANTITIES[unit][0] / content_amount), unit
        )
        for unit in units
    ]


def calculate_discount_percent(price_cents: int, reference_price_cents: int) -> int:
    """Rounds down, so that a reduction is never overstated."""
    return (reference_price_cents - price_cents) * 100 // reference_price_cents


def calculate_included_vat_cents(gross_cents: int, vat_percent: Decimal) -> int:
    return round_to_cents(gross_cents * vat_percent / (100 + vat_percent))


def calculate_totals(line_totals_cents: Iterable[int]) -> Totals:
    subtotal_cents = sum(line_totals_cents)
    shipping_cents = calculate_shipping_cents(subtotal_cents)
    return Totals(subtotal_cents, shipping_cents, subtotal_cents + shipping_cents)
