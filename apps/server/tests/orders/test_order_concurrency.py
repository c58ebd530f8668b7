"""Each thread uses a PostgreSQL connection of its own."""

from collections import Counter
from functools import partial

import pytest

from cranny.orders.expiry import expire_reservations
from tests.concurrency import run_concurrently
from tests.orders.checkout import (
    advance_time,
    build_order,
    get_order,
    place_order,
    place_paid_order,
    start_payment,
    submit_card,
)
from tests.shop.factories import add_product, build_lines, get_stock

pytestmark = pytest.mark.usefixtures("trap", "provider")


def test_50_buyers_of_the_last_5_items_give_5_orders(app, create_guest):
    add_product(app, "scarce", stock=5)
    requests = [
        partial(create_guest().post, "/orders", json=build_order(lines=build_lines(scarce=1)))
        for _ in range(50)
    ]

    responses = run_concurrently(*requests)

    assert Counter(response.status_code for response in responses) == {200: 5, 409: 45}
    assert get_stock(app, "scarce") == 0


def test_carts_in_opposite_order_do_not_deadlock(app, guest):
    add_product(app, "jar")
    carts = [build_lines(trap=1, jar=1), build_lines(jar=1, trap=1)] * 5

    run_concurrently(*[partial(place_order, guest, lines=lines) for lines in carts])

    assert (get_stock(app), get_stock(app, "jar")) == (0, 0)


def test_double_tap_creates_one_order(app, guest):
    responses = run_concurrently(*[partial(guest.post, "/orders", json=build_order())] * 8)

    assert len({response.json["number"] for response in responses}) == 1
    assert get_stock(app) == 8


def test_double_tap_opens_one_payment(guest, provider):
    urls = run_concurrently(*[partial(start_payment, guest, place_order(guest))] * 8)

    assert set(urls) == {session.url for session in provider.sessions.values()}
    assert len(provider.sessions) == 1


def test_simultaneous_cancellations_refund_once(app, guest, provider):
    run_concurrently(*[partial(guest.post, f"/orders/{place_paid_order(guest)}/cancel")] * 8)

    assert list(provider.refunded_cents.values()) == [2495]
    assert get_stock(app) == 10


@pytest.mark.parametrize("repetition", range(5))
def test_payment_racing_with_expiry_keeps_money_and_stock_in_step(app, guest, repetition):
    def run_expiry_job():
        with app.app_context():
            expire_reservations()

    order_id = place_order(guest)
    submit_payment = partial(submit_card, guest, start_payment(guest, order_id))

    with advance_time(minutes=31):
        run_concurrently(submit_payment, run_expiry_job, run_expiry_job)

    order = get_order(guest, order_id)
    state = (order["status"], order["paymentRef"] is not None, get_stock(app))
    assert state in {("paid", True, 8), ("cancelled", False, 10)}
