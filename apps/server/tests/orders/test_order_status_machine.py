"""Runs generated sequences of actions on an order and checks stock, money and status after each."""

from contextlib import suppress
from itertools import pairwise
from uuid import UUID, uuid4

from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from cranny.errors import ApiError
from cranny.orders.fulfilment import cancel_order, deliver_order, refund_order, ship_order
from dev.payment_provider import ACCEPTED_CARD, DECLINED_CARD, FakePaymentProvider
from tests.orders.checkout import get_order, place_order, run_expiry, submit_card
from tests.shop.factories import add_product, build_lines, get_stock

ALLOWED_TRANSITIONS = {
    ("pending_payment", "paid"),
    ("pending_payment", "payment_failed"),
    ("pending_payment", "cancelled"),
    ("payment_failed", "pending_payment"),
    ("payment_failed", "paid"),
    ("payment_failed", "cancelled"),
    ("paid", "shipped"),
    ("paid", "cancelled"),
    ("shipped", "delivered"),
}


def pay_order(user, order_id, card_number=None):
    payment_url = user.post(f"/orders/{order_id}/pay").json.get("paymentUrl")
    if payment_url and card_number:
        submit_card(user, payment_url, card_number)


def call_service(user, function, order_id, *arguments):
    with user.app.app_context(), suppress(ApiError):
        function(UUID(order_id), *arguments)


ACTIONS = {
    "open": pay_order,
    "accept": lambda user, order_id: pay_order(user, order_id, ACCEPTED_CARD),
    "decline": lambda user, order_id: pay_order(user, order_id, DECLINED_CARD),
    "expire": lambda user, order_id: run_expiry(user.app),
    "cancel": lambda user, order_id: call_service(user, cancel_order, order_id),
    "ship": lambda user, order_id: call_service(user, ship_order, order_id, "PARCEL-1"),
    "deliver": lambda user, order_id: call_service(user, deliver_order, order_id),
    "refund": lambda user, order_id: call_service(user, refund_order, order_id, 1500, uuid4()),
}


@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(st.sampled_from(list(ACTIONS)), min_size=3, max_size=7))
@example(["decline", "accept", "refund", "ship", "cancel", "deliver", "refund"])
def test_any_sequence_keeps_stock_and_money_right(app, guest, replace_services, action_names):
    provider = FakePaymentProvider()
    variant_id = uuid4().hex
    replace_services(payment_provider=provider)
    add_product(app, variant_id)
    order_id = place_order(guest, lines=build_lines(**{variant_id: 2}))

    for name in action_names:
        ACTIONS[name](guest, order_id)

        order = get_order(guest, order_id)
        statuses = [change["status"] for change in order["timeline"]]
        charge_count = sum(session.outcome == "succeeded" for session in provider.sessions.values())
        kept_cents = 2495 * charge_count - sum(provider.refunded_cents.values())
        is_released = order["status"] in {"cancelled", "payment_failed"}
        assert set(pairwise(statuses)) <= ALLOWED_TRANSITIONS
        assert charge_count == statuses.count("paid")
        assert kept_cents == 0 if is_released else kept_cents >= 0
        assert get_stock(app, variant_id) == (10 if is_released else 8)
