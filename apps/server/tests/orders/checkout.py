"""The steps of a checkout, as the app and the customer's browser take them."""

from datetime import timedelta
from uuid import UUID

import time_machine

from cranny.database import get_utc_now
from cranny.orders.expiry import expire_reservations
from cranny.orders.fulfilment import deliver_order, ship_order
from dev.payment_provider import ACCEPTED_CARD
from tests.api_client import create_id
from tests.shop.factories import build_lines

EMAIL = "buyer@example.com"
ADDRESS = {
    "name": "Test Buyer",
    "street": "Teststraße 1",
    "postcode": "10115",
    "city": "Berlin",
    "country": "DE",
}


def build_order(**fields):
    defaults = {"id": create_id(), "lines": build_lines(trap=2), "address": ADDRESS, "email": EMAIL}
    return defaults | fields


def place_order(user, **fields):
    response = user.post("/orders", json=build_order(**fields))
    assert response.status_code == 200, response.json
    return response.json["id"]


def get_order(user, order_id):
    return user.get(f"/orders/{order_id}").json


def start_payment(user, order_id):
    return user.post(f"/orders/{order_id}/pay").json["paymentUrl"]


def submit_card(user, payment_url, card_number=ACCEPTED_CARD):
    return user.app.test_client().post(payment_url, data={"cardNumber": card_number})


def place_paid_order(user, **fields):
    order_id = place_order(user, **fields)
    submit_card(user, start_payment(user, order_id))
    return order_id


def place_delivered_order(user, **fields):
    order_id = place_paid_order(user, **fields)
    with user.app.app_context():
        ship_order(UUID(order_id), "PARCEL-1")
        deliver_order(UUID(order_id))
    return order_id


def advance_time(**duration):
    return time_machine.travel(get_utc_now() + timedelta(**duration))


def run_expiry(app, minutes=31):
    with advance_time(minutes=minutes), app.app_context():
        expire_reservations()
