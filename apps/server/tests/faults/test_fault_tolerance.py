"""What holds after one run of `FaultScenario`, on a PostgreSQL and a Redis of its own."""

import shutil
from collections import Counter

import pytest

from dev.stack.postgres import find_postgres_directory, run_postgres
from dev.stack.production import ProductionStack
from dev.stack.stripe_mock import serve_stripe_mock
from tests.faults.scenario import INITIAL_STOCK, VARIANT_IDS, FaultScenario

pytestmark = [
    pytest.mark.skipif(not shutil.which("redis-server"), reason="`redis-server` is not on PATH"),
    pytest.mark.skipif(not find_postgres_directory(), reason="PostgreSQL's `initdb` is missing"),
]

# A paid order has a confirmation. A cancelled one also has a cancellation and a refund notice.
MAIL_COUNT_BY_STATUS = {"paid": 1, "cancelled": 3}
PUSH_COUNT_BY_STATUS = {"paid": 1, "cancelled": 2}


@pytest.fixture(scope="module")
def scenario(tmp_path_factory):
    with (
        run_postgres() as postgres,
        serve_stripe_mock() as stripe,
        ProductionStack(
            postgres.url,
            tmp_path_factory.mktemp("faults"),
            RATE_LIMIT_MULTIPLIER="1000",
            **stripe.settings,
        ) as stack,
    ):
        scenario = FaultScenario(postgres, stack, stripe)
        scenario.run_scenario()
        yield scenario


def test_outages_give_connection_errors_and_503_but_never_500(scenario):
    assert {503, "ConnectionError"} <= set(scenario.failures)
    assert 500 not in scenario.failures


def test_no_request_fails_while_redis_is_down(scenario):
    assert scenario.failure_count_without_redis == 0


def test_the_advisor_answers_while_redis_is_down(scenario):
    first_reply = scenario.turns_without_redis[0]["messages"][0]

    assert first_reply["identification"]["pestId"] == "silverfish"


def test_every_acknowledged_message_is_stored_once_and_in_order(scenario):
    for customer in scenario.customers:
        stored_ids = {
            conversation["id"]: [
                message["id"]
                for message in reversed(
                    customer.list_items(f"/conversations/{conversation['id']}/messages")
                )
            ]
            for conversation in customer.list_items("/conversations")
        }

        assert stored_ids == customer.message_ids


def test_every_acknowledged_order_is_stored_once_with_its_status(scenario):
    for customer in scenario.customers:
        stored = [(order["id"], order["status"]) for order in customer.list_items("/orders")]

        assert stored[::-1] == [(order.id, order.status) for order in customer.orders]


def test_stock_and_paid_items_add_up_to_the_initial_stock(scenario):
    variants = scenario.customers[0].request("GET", "/products/trap").json()["variants"]
    stock = Counter({variant["id"]: variant["stock"] for variant in variants})
    paid_quantities = [order.quantities for order in scenario.orders if order.status == "paid"]

    assert sum(paid_quantities, stock) == dict.fromkeys(VARIANT_IDS, INITIAL_STOCK)


def test_every_cancelled_order_is_refunded_once(scenario):
    cancelled_charge_ids = [
        order["paymentRef"]
        for customer in scenario.customers
        for order in customer.list_items("/orders")
        if order["status"] == "cancelled"
    ]
    refunded_charge_ids = [refund["payment_intent"] for refund in scenario.stripe.refunds]

    assert sorted(refunded_charge_ids) == sorted(cancelled_charge_ids)


def test_every_due_mail_is_sent(scenario):
    # Delivery is at least once, and a repeated mail keeps its Message-ID.
    recipients = {mail["Message-ID"]: mail["To"] for mail in scenario.stack.smtp.messages}

    assert Counter(recipients.values()) == {
        order.email: MAIL_COUNT_BY_STATUS[order.status] for order in scenario.orders
    }


def test_every_due_push_is_sent(scenario):
    pushes = {
        (push["data"]["path"], push["body"]) for push in scenario.stack.expo.accepted.values()
    }

    assert Counter(path for path, _ in pushes) == {
        f"/order/{order.id}": PUSH_COUNT_BY_STATUS[order.status] for order in scenario.orders
    }
