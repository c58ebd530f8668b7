import pytest

from tests.admin.browser import open_form, submit_form
from tests.api_client import create_id
from tests.orders.checkout import get_order, place_delivered_order, place_paid_order
from tests.shop.factories import add_product, get_stock


@pytest.fixture(autouse=True)
def trap(app):
    add_product(app, price_cents=1000, stock=10)


def get_variant(user, product_id="trap"):
    return user.get(f"/products/{product_id}").json["variants"][0]


@pytest.mark.parametrize(("typed", "expected"), [("9,5", 950), ("9.99 €", 999), ("9", 900)])
def test_price_is_read_as_typed(editor, guest, typed, expected):
    submit_form(editor, "/admin/variants/trap/edit", price_cents=typed)

    assert get_variant(guest)["priceCents"] == expected


def test_content_amount_accepts_a_decimal_comma(editor, guest):
    submit_form(editor, "/admin/variants/trap/edit", content_amount="2,5")

    assert get_variant(guest)["contentAmount"] == 2.5


def test_form_has_no_number_input_that_would_drop_a_comma(editor):
    assert editor.get("/admin/variants/trap/edit").html.select("input[type=number]") == []


def test_ambiguous_price_is_refused(editor):
    assert "such as 9.99" in submit_form(
        editor, "/admin/variants/trap/edit", 422, price_cents="1.234"
    )


def test_sale_refers_to_the_price_history(editor, guest):
    submit_form(editor, "/admin/variants/trap/edit", price_cents="15.00")

    submit_form(editor, "/admin/variants/trap/edit", sale_price_cents="8.00")

    assert get_variant(guest)["referencePriceCents"] == 1000


def test_price_change_is_in_the_audit_log(editor):
    submit_form(editor, "/admin/variants/trap/edit", price_cents="12")

    cells = [
        cell.get_text(strip=True) for cell in editor.get("/admin/audit_log/").html.select("td")
    ]

    assert cells[1:5] == ["editor@example.com", "Save variant", "trap", "price_cents: 1000 → 1200"]


def test_refused_change_is_not_in_the_audit_log(editor):
    submit_form(editor, "/admin/variants/trap/stock", 422, difference="-11")

    assert "Change stock" not in editor.get("/admin/audit_log/")


def test_double_click_adds_stock_once(app, editor):
    form = open_form(editor, "/admin/variants/trap/stock", difference="5")

    form.submit(status=302)
    form.submit(status=422)

    assert get_stock(app) == 15


def test_new_product_with_a_variant_reaches_the_shop(editor, guest):
    texts = {
        "name__en": "Jar",
        "name__de": "Glas",
        "description__en": "Tight",
        "description__de": "Dicht",
    }
    submit_form(editor, "/admin/products/add", id="jar", **texts)
    sizes = {"size_label__en": "1 l", "size_label__de": "1 l", "content_amount": "1"}
    units = {"content_unit": "piece", "base_price_unit": "piece"}

    submit_form(editor, "/admin/variants/add/jar", id="jar-1", price_cents="4.50", **sizes, **units)

    assert get_variant(guest, "jar")["priceCents"] == 450


def test_adding_a_product_does_not_replace_one_with_that_id(editor):
    assert "already in use" in submit_form(editor, "/admin/products/add", 422, id="trap")


def test_shipping_notifies_the_customer(editor, guest, sent_pushes):
    order_id = place_paid_order(guest)
    guest.register_device()

    submit_form(editor, f"/admin/orders/{order_id}/ship", tracking_no="PARCEL-7").follow()

    assert get_order(guest, order_id)["trackingNo"] == "PARCEL-7"
    assert [push.path for push in sent_pushes] == [f"/order/{order_id}"]


def test_delivered_order_cannot_be_cancelled(editor, guest):
    order_id = place_delivered_order(guest)

    submit_form(editor, f"/admin/orders/{order_id}/cancel", 422)

    assert get_order(guest, order_id)["status"] == "delivered"


def test_double_click_refunds_once(editor, guest):
    order_id = place_paid_order(guest)
    form = open_form(editor, f"/admin/orders/{order_id}/refund", amount_cents="5")

    form.submit()
    form.submit()

    assert [refund["amountCents"] for refund in get_order(guest, order_id)["refunds"]] == [500]


def test_settled_withdrawal_returns_the_stock(app, editor, guest):
    order_id, withdrawal_id = place_delivered_order(guest), create_id()
    withdrawal = {"id": withdrawal_id, "name": "Test Buyer", "receiptEmail": "buyer@example.com"}
    guest.post(f"/orders/{order_id}/withdrawals", json=withdrawal)

    submit_form(editor, f"/admin/orders/withdrawals/{withdrawal_id}/settle", restock=True).follow()

    assert get_stock(app) == 10


def test_appointment_for_a_guest_is_stored_in_the_back_office_time_zone(editor, guest):
    number = get_order(guest, place_paid_order(guest))["number"]

    submit_form(
        editor,
        "/admin/appointments/add",
        customer=number,
        starts_at="2030-07-01T10:00",
        topic="Visit",
    )

    assert guest.get("/appointments").json["items"][0]["startsAt"] == "2030-07-01T08:00:00Z"


def test_changed_appointment_reaches_the_customer(editor, sign_in):
    user = sign_in("user@example.com")
    values = {"customer": "User@example.com", "starts_at": "2030-07-01T10:00", "topic": "Visit"}
    submit_form(editor, "/admin/appointments/add", **values)
    appointment_id = user.get("/appointments").json["items"][0]["id"]

    submit_form(editor, f"/admin/appointments/{appointment_id}/edit", starts_at="2030-07-02T10:00")

    assert user.get("/appointments").json["items"][0]["status"] == "changed"


def test_order_page_subtracts_withdrawn_items_from_the_shipment(editor, guest):
    order_id = place_paid_order(guest, lines=[{"variantId": "trap", "quantity": 3}])
    withdrawal = {"id": create_id(), "name": "Test Buyer", "receiptEmail": "buyer@example.com"}
    lines = [{"variantId": "trap", "quantity": 1}]

    guest.post(f"/orders/{order_id}/withdrawals", json=withdrawal | {"lines": lines})

    assert "Ship 2 of 3" in editor.get(f"/admin/orders/{order_id}")


def test_order_is_found_by_the_customers_name(editor, guest):
    order = get_order(guest, place_paid_order(guest))

    assert order["number"] in editor.get("/admin/orders/", {"search": order["address"]["name"]})
