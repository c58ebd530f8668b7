import pytest

from tests.shop.factories import add_product, build_lines, update_variant


def request_quote(guest, lines):
    return guest.post("/cart/quote", json={"lines": lines})


def test_quote_uses_the_sale_price(app, guest):
    add_product(app)
    update_variant(app, sale_price_cents=800)

    quote = request_quote(guest, build_lines(trap=2)).json

    assert (quote["subtotalCents"], quote["totalCents"]) == (1600, 2095)
    assert quote["centsToFreeShipping"] == 2300
    assert quote["isOrderable"]


def test_quote_reports_problem_lines_and_totals_only_what_is_available(app, guest):
    add_product(app, "scarce", stock=2)
    add_product(app, "empty", stock=0)
    add_product(app, "restricted", requires_sales_consultation=True)

    quote = request_quote(guest, build_lines(scarce=3, empty=1, restricted=1, unknown=1)).json

    assert [(line["availability"], line["availableQuantity"]) for line in quote["lines"]] == [
        ("short_stock", 2),
        ("sold_out", 0),
        ("unavailable", 0),
        ("unavailable", 0),
    ]
    assert quote["subtotalCents"] == 2000
    assert not quote["isOrderable"]


def test_empty_cart_costs_nothing(app, guest):
    add_product(app)

    quote = request_quote(guest, []).json

    assert (quote["totalCents"], quote["isOrderable"]) == (0, False)


def test_lines_of_the_same_variant_are_merged(app, guest):
    add_product(app)

    quote = request_quote(guest, build_lines(trap=2) + build_lines(trap=3)).json

    assert [line["quantity"] for line in quote["lines"]] == [5]


@pytest.mark.parametrize("quantities", [[0], [21], [1.5], [True], [15, 15]])
def test_invalid_quantity_is_refused(guest, quantities):
    lines = [{"variantId": "trap", "quantity": quantity} for quantity in quantities]

    assert request_quote(guest, lines).status_code == 422
