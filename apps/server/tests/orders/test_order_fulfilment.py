from uuid import UUID, uuid4

import pytest

from cranny.errors import ApiError
from cranny.orders.fulfilment import refund_order, ship_order
from tests.api_client import get_error_code
from tests.orders.checkout import (
    get_order,
    place_delivered_order,
    place_order,
    place_paid_order,
    start_payment,
    submit_card,
)
from tests.shop.factories import get_stock

pytestmark = pytest.mark.usefixtures("trap", "provider")


def test_shipping_sets_and_mails_the_tracking_number(app, guest, sent_mail):
    order_id = place_paid_order(guest)

    with app.app_context():
        ship_order(UUID(order_id), " PARCEL-7 ")

    assert get_order(guest, order_id)["trackingNo"] == "PARCEL-7"
    assert "Tracking number: PARCEL-7" in sent_mail[-1].body


def test_shipping_needs_a_tracking_number(app, guest):
    order_id = place_paid_order(guest)

    with app.app_context(), pytest.raises(ApiError, match="tracking_no"):
        ship_order(UUID(order_id), " ")


def test_unpaid_order_cannot_be_shipped(app, guest):
    order_id = place_order(guest)

    with app.app_context(), pytest.raises(ApiError, match="cannot become shipped"):
        ship_order(UUID(order_id), "PARCEL-7")


def test_each_status_change_sends_one_push(guest, sent_pushes):
    guest.register_device()

    order_id = place_delivered_order(guest)

    assert [push.body for push in sent_pushes] == [
        "Thank you, your payment has arrived.",
        "Your parcel is on its way.",
        "Your parcel was delivered.",
    ]
    assert {push.path for push in sent_pushes} == {f"/order/{order_id}"}


def test_each_status_is_published_to_open_apps(guest, published_changes):
    order_id = place_delivered_order(guest)

    assert [str(change.resource_id) for change in published_changes] == [order_id] * 4


def test_cancelling_a_paid_order_refunds_and_restocks_once(app, guest, provider):
    order_id = place_paid_order(guest)

    statuses = [guest.post(f"/orders/{order_id}/cancel").json["status"] for _ in range(2)]

    assert statuses == ["cancelled", "cancelled"]
    assert list(provider.refunded_cents.values()) == [2495]
    assert get_stock(app) == 10


def test_cancelling_closes_the_payment_page(app, guest):
    order_id = place_order(guest)
    payment_url = start_payment(guest, order_id)

    guest.post(f"/orders/{order_id}/cancel")
    submit_card(guest, payment_url)

    assert get_order(guest, order_id)["paymentRef"] is None
    assert get_stock(app) == 10


def test_shipped_order_cannot_be_cancelled(app, guest):
    order_id = place_paid_order(guest)
    with app.app_context():
        ship_order(UUID(order_id), "PARCEL-7")

    assert get_error_code(guest.post(f"/orders/{order_id}/cancel")) == "invalid_order_status"


def test_repeated_refund_pays_once(app, guest, provider):
    order_id, refund_id = UUID(place_delivered_order(guest)), uuid4()

    with app.app_context():
        refund_order(order_id, 500, refund_id)
        refund_order(order_id, 500, refund_id)

    assert list(provider.refunded_cents.values()) == [500]


def test_refunds_cannot_exceed_the_total(app, guest):
    order_id = UUID(place_delivered_order(guest))

    with app.app_context():
        refund_order(order_id, 2000, uuid4())
        with pytest.raises(ApiError, match=r"must be from €0\.01 to €4\.95"):
            refund_order(order_id, 496, uuid4())


def test_cancelling_after_a_partial_refund_pays_the_rest(app, guest, provider):
    order_id = place_paid_order(guest)
    with app.app_context():
        refund_order(UUID(order_id), 495, uuid4())

    guest.post(f"/orders/{order_id}/cancel")

    assert list(provider.refunded_cents.values()) == [495, 2000]
