from uuid import UUID

import pytest
import time_machine
from sqlalchemy import select

from cranny.database import db
from cranny.orders.archive import purge_archived_mails
from cranny.orders.fulfilment import deliver_order, ship_order
from cranny.orders.models import ArchivedMail, Order
from tests.orders.checkout import (
    EMAIL,
    get_order,
    place_delivered_order,
    place_order,
    place_paid_order,
    run_expiry,
    start_payment,
    submit_card,
)
from tests.shop.factories import get_stock

pytestmark = pytest.mark.usefixtures("trap", "provider")


def load_order(app, order_id):
    with app.app_context():
        return db.session.get_one(Order, UUID(order_id))


def test_deletion_keeps_a_delivered_order_without_personal_data(app, guest):
    order_id = place_delivered_order(guest)

    guest.delete("/account")

    order = load_order(app, order_id)
    assert (order.user_id, order.email, order.address) == (None, None, None)
    assert order.total_cents == 2495


def test_open_order_keeps_its_address_until_delivery(app, guest):
    order_id = place_paid_order(guest)
    guest.delete("/account")

    with app.app_context():
        assert ship_order(UUID(order_id), "PARCEL-1").address.city == "Berlin"
        deliver_order(UUID(order_id))

    assert load_order(app, order_id).address is None


def test_deletion_cancels_an_unpaid_order(app, guest):
    order_id = place_order(guest)

    guest.delete("/account")
    run_expiry(app, minutes=1)

    order = load_order(app, order_id)
    assert (order.status, order.address) == ("cancelled", None)
    assert get_stock(app) == 10


def test_payment_after_deletion_is_refunded(guest, provider):
    payment_url = start_payment(guest, place_order(guest))
    guest.delete("/account")

    submit_card(guest, payment_url)

    assert list(provider.refunded_cents.values()) == [2495]


def test_withdrawal_stays_possible_after_deletion(guest, create_guest):
    number = get_order(guest, place_delivered_order(guest))["number"]
    guest.delete("/account")

    response = create_guest().post(
        "/withdrawals/lookup", json={"orderNumber": number, "orderEmail": EMAIL}
    )

    assert response.json["canWithdraw"]


@pytest.mark.parametrize(("today", "expected"), [("2035-12-31", [EMAIL]), ("2036-01-01", [])])
def test_confirmation_is_archived_for_eight_full_years(app, guest, today, expected):
    with time_machine.travel("2027-03-01 12:00+00:00"):
        place_paid_order(guest)
    guest.delete("/account")

    with time_machine.travel(f"{today} 12:00+00:00"), app.app_context():
        purge_archived_mails()

        assert db.session.scalars(select(ArchivedMail.recipient)).all() == expected
