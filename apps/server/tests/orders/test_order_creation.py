import pytest

from tests.api_client import get_error_code
from tests.orders.checkout import ADDRESS, build_order, get_order, place_order
from tests.shop.factories import add_product, build_lines, get_stock, update_variant

pytestmark = pytest.mark.usefixtures("trap")


def test_order_is_priced_by_the_server_and_reserves_stock(app, guest):
    order = guest.post("/orders", json=build_order(totalCents=1)).json

    assert order["status"] == "pending_payment"
    assert (order["subtotalCents"], order["totalCents"], order["vatCents"]) == (2000, 2495, 398)
    assert get_stock(app) == 8


def test_repeated_request_returns_the_stored_order(app, guest):
    request = build_order()

    first, second = (guest.post("/orders", json=request).json for _ in range(2))

    assert first == second
    assert get_stock(app) == 8


def test_same_id_with_other_lines_is_refused(guest):
    order_id = place_order(guest)

    response = guest.post("/orders", json=build_order(id=order_id, lines=build_lines(trap=1)))

    assert get_error_code(response) == "conflict"


def test_total_that_the_customer_did_not_see_is_refused(app, guest):
    update_variant(app, price_cents=1100)

    response = guest.post("/orders", json=build_order(expectedTotalCents=2495))

    assert get_error_code(response) == "price_changed"
    assert response.json["error"]["details"] == {"totalCents": 2695}
    assert get_stock(app) == 10


def test_short_line_reserves_nothing(app, guest):
    add_product(app, "scarce", stock=1)

    response = guest.post("/orders", json=build_order(lines=build_lines(trap=1, scarce=2)))

    assert get_error_code(response) == "insufficient_stock"
    assert response.json["error"]["details"] == {"variantIds": ["scarce"]}
    assert get_stock(app) == 10


@pytest.mark.parametrize("variant_id", ["restricted", "unknown"])
def test_restricted_or_unknown_variant_cannot_be_ordered(app, guest, variant_id):
    add_product(app, "restricted", requires_sales_consultation=True)

    response = guest.post("/orders", json=build_order(lines=build_lines(**{variant_id: 1})))

    assert get_error_code(response) == "product_unavailable"


def test_product_is_delivered_only_to_its_permitted_countries(app, guest):
    add_product(app, "oil", permitted_countries=["AT"])

    response = guest.post("/orders", json=build_order(lines=build_lines(oil=1)))

    assert get_error_code(response) == "not_deliverable"


@pytest.mark.parametrize(
    "fields",
    [
        {"email": None},
        {"email": "buyer@example.com\nBcc: other@example.com"},
        {"lines": []},
        {"address": ADDRESS | {"postcode": "1"}},
        {"address": ADDRESS | {"name": "\ud800"}},
    ],
)
def test_invalid_order_is_refused(guest, fields):
    assert guest.post("/orders", json=build_order(**fields)).status_code == 422


def test_order_keeps_its_prices_after_a_catalogue_change(app, guest):
    order_id = place_order(guest)

    update_variant(app, price_cents=5000)

    assert get_order(guest, order_id)["lines"][0]["unitPriceCents"] == 1000


def test_list_has_own_orders_newest_first(guest, create_guest):
    order_ids = [place_order(guest), place_order(guest)]
    place_order(create_guest())

    assert [order["id"] for order in guest.get("/orders").json["items"]] == order_ids[::-1]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/pay"), ("POST", "/cancel")])
def test_other_users_order_is_not_found(guest, create_guest, method, suffix):
    order_id = place_order(guest)

    assert create_guest().request(method, f"/orders/{order_id}{suffix}").status_code == 404


def test_other_users_order_id_cannot_be_reused(guest, create_guest):
    order_id = place_order(guest)

    assert create_guest().post("/orders", json=build_order(id=order_id)).status_code == 404
