from uuid import UUID

import pytest
import time_machine

from cranny.database import db
from cranny.orders.models import Order
from cranny.orders.withdrawals import settle_withdrawal
from tests.api_client import create_id, get_error_code
from tests.orders.checkout import (
    EMAIL,
    advance_time,
    get_order,
    place_delivered_order,
    place_order,
    place_paid_order,
)
from tests.shop.factories import build_lines, get_stock

pytestmark = pytest.mark.usefixtures("trap", "provider")

RECEIPT_EMAIL = "receipt@example.com"


def build_withdrawal(**fields):
    return {"id": create_id(), "name": "Test Buyer", "receiptEmail": RECEIPT_EMAIL} | fields


def withdraw_items(user, order_id, **fields):
    return user.post(f"/orders/{order_id}/withdrawals", json=build_withdrawal(**fields))


def settle_items(app, response, restock=True):
    with app.app_context():
        settle_withdrawal(UUID(response.json["id"]), restock=restock)


@time_machine.travel("2027-03-01 09:30:00+00:00", tick=False)
def test_receipt_states_content_date_and_time(guest, sent_mail):
    withdraw_items(guest, place_delivered_order(guest), lines=build_lines(trap=1))

    receipt = sent_mail[-1]
    assert receipt.recipient == RECEIPT_EMAIL
    assert "1 × Glue trap, 1 piece" in receipt.body
    assert "1 March 2027" in receipt.body
    assert "10:30:00" in receipt.body


def test_repeated_withdrawal_is_recorded_once(guest):
    order_id, withdrawal_id = place_delivered_order(guest), create_id()

    responses = [withdraw_items(guest, order_id, id=withdrawal_id) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert len(get_order(guest, order_id)["withdrawals"]) == 1


def test_items_cannot_be_withdrawn_twice(guest):
    order_id = place_delivered_order(guest)
    withdraw_items(guest, order_id, lines=build_lines(trap=1))

    response = withdraw_items(guest, order_id, lines=build_lines(trap=2))

    assert get_error_code(response) == "not_withdrawable"


def test_unpaid_order_has_no_contract_to_withdraw_from(guest):
    assert get_error_code(withdraw_items(guest, place_order(guest))) == "not_withdrawable"


def test_whole_withdrawal_before_shipping_cancels_and_refunds(app, guest, provider):
    order_id = place_paid_order(guest)

    withdraw_items(guest, order_id)

    assert get_order(guest, order_id)["status"] == "cancelled"
    assert list(provider.refunded_cents.values()) == [2495]
    assert get_stock(app) == 10


def test_shipping_is_refunded_with_the_last_item(app, guest, provider):
    order_id = place_delivered_order(guest)

    for _ in range(2):
        settle_items(app, withdraw_items(guest, order_id, lines=build_lines(trap=1)))

    assert list(provider.refunded_cents.values()) == [1000, 1495]


def test_settling_twice_refunds_and_restocks_once(app, guest, provider):
    response = withdraw_items(guest, place_delivered_order(guest), lines=build_lines(trap=1))

    settle_items(app, response)
    settle_items(app, response)

    assert list(provider.refunded_cents.values()) == [1000]
    assert get_stock(app) == 9


def test_cancelling_does_not_restock_settled_items_again(app, guest):
    order_id = place_paid_order(guest)
    settle_items(app, withdraw_items(guest, order_id, lines=build_lines(trap=1)))

    guest.post(f"/orders/{order_id}/cancel")

    assert get_stock(app) == 10


@pytest.mark.parametrize(
    ("has_instructions", "day_count", "expected"),
    [(True, 14, True), (True, 20, False), (False, 379, True), (False, 386, False)],
)
def test_period_is_a_year_longer_without_instructions(
    app, guest, has_instructions, day_count, expected
):
    order_id = place_delivered_order(guest)
    if not has_instructions:
        with app.app_context():
            db.session.get_one(Order, UUID(order_id)).has_withdrawal_instructions = False
            db.session.commit()

    with advance_time(days=day_count):
        assert get_order(guest, order_id)["canWithdraw"] == expected


def test_order_number_and_email_suffice_after_a_reinstall(guest, create_guest):
    order = get_order(guest, place_delivered_order(guest))
    typed_number = order["number"].lower().replace("-", " ")

    response = create_guest().post(
        "/withdrawals", json=build_withdrawal(orderNumber=typed_number, orderEmail=EMAIL.upper())
    )

    assert response.json["lines"] == build_lines(trap=2)


def test_lookup_reveals_no_address(guest, create_guest):
    number = get_order(guest, place_paid_order(guest))["number"]

    response = create_guest().post(
        "/withdrawals/lookup", json={"orderNumber": number, "orderEmail": EMAIL}
    )

    assert set(response.json) == {"number", "status", "lines", "canWithdraw", "createdAt"}


def test_lookup_with_another_email_finds_nothing(guest):
    number = get_order(guest, place_paid_order(guest))["number"]

    response = guest.post(
        "/withdrawals/lookup", json={"orderNumber": number, "orderEmail": RECEIPT_EMAIL}
    )

    assert response.status_code == 404


def test_other_users_order_cannot_be_withdrawn_by_id(guest, create_guest):
    assert withdraw_items(create_guest(), place_paid_order(guest)).status_code == 404
