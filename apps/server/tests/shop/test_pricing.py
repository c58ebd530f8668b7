from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cranny.shop.pricing import (
    BasePrice,
    calculate_base_prices,
    calculate_discount_percent,
    calculate_included_vat_cents,
    calculate_totals,
)

prices = st.integers(1, 1_000_000)


@pytest.mark.parametrize(
    ("price_cents", "amount", "unit", "expected"),
    [
        (999, 250, "100ml", [(3996, "1l"), (400, "100ml")]),
        (999, 250, "1l", [(3996, "1l")]),
        (749, 100, "100g", [(7490, "1kg"), (749, "100g")]),
        (1290, 5, "1m", [(258, "1m")]),
        (699, 3, "piece", [(233, "piece")]),
        (649, 2, "piece", [(325, "piece")]),
    ],
)
def test_base_price_names_the_legal_unit_first(price_cents, amount, unit, expected):
    base_prices = calculate_base_prices(price_cents, Decimal(amount), unit)

    assert base_prices == [BasePrice(*pair) for pair in expected]


@given(prices, st.integers(1, 100_000))
def test_base_price_is_within_half_a_cent(price_cents, millilitres):
    per_litre, _ = calculate_base_prices(price_cents, Decimal(millilitres), "100ml")

    exact = Fraction(price_cents * 1000, millilitres)
    assert abs(per_litre.price_cents - exact) <= Fraction(1, 2)


@pytest.mark.parametrize(("subtotal", "expected"), [(0, 0), (1, 495), (3899, 495), (3900, 0)])
def test_shipping_is_free_from_39_euros(subtotal, expected):
    assert calculate_totals([subtotal]).shipping_cents == expected


@given(st.lists(st.integers(1, 3000), min_size=1, max_size=6))
def test_total_is_lines_plus_shipping(line_totals):
    totals = calculate_totals(line_totals)

    subtotal = sum(line_totals)
    assert totals.subtotal_cents == subtotal
    assert totals.total_cents == (subtotal if subtotal >= 3900 else subtotal + 495)


@given(prices, prices)
def test_discount_is_never_overstated(price_cents, reduction_cents):
    reference_cents = price_cents + reduction_cents

    percent = calculate_discount_percent(price_cents, reference_cents)

    assert percent <= Fraction(100 * reduction_cents, reference_cents) < percent + 1


def test_vat_is_taken_out_of_the_gross_price():
    assert calculate_included_vat_cents(1190, Decimal(19)) == 190
