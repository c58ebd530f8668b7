"""Runs the shop with the Stripe adapter and the official SDK against the loopback mock."""

from datetime import datetime
from functools import partial

import pytest

from cranny.orders.refunds import send_due_refunds
from cranny.payments.stripe_checkout import StripeCheckout, StripeSettings
from dev.stack.stripe_mock import SECRET_KEY, WEBHOOK_SECRET, build_webhook, serve_stripe_mock
from tests.api_client import get_error_code
from tests.concurrency import run_concurrently
from tests.orders.checkout import (
    advance_time,
    get_order,
    place_order,
    run_expiry,
    start_payment,
)
from tests.shop.factories import add_product, get_stock


@pytest.fixture
def stripe_mock(replace_services):
    with serve_stripe_mock() as mock:
        settings = StripeSettings(
            secret_key=SECRET_KEY, webhook_secret=WEBHOOK_SECRET, api_url=mock.url
        )
        replace_services(payment_provider=StripeCheckout(settings))
        yield mock


@pytest.fixture
def order_id(app, guest, stripe_mock):
    add_product(app)
    return place_order(guest)


@pytest.fixture
def session_id(guest, order_id):
    return start_payment(guest, order_id).rsplit("/", 1)[1]


@pytest.fixture
def send_webhook(app):
    return lambda webhook: app.test_client().post("/payments/webhook", **webhook)


def test_session_charges_the_total_and_names_no_product(stripe_mock, session_id):
    parameters = stripe_mock.session_parameters[session_id]

    assert parameters["line_items[0][price_data][unit_amount]"] == "2495"
    assert parameters["line_items[0][price_data][currency]"] == "eur"
    assert "Glue trap" not in str(parameters)


def test_webhook_alone_pays_the_order(guest, stripe_mock, order_id, session_id, send_webhook):
    send_webhook(stripe_mock.complete_session(session_id))

    assert get_order(guest, order_id)["status"] == "paid"


def test_return_page_alone_pays_the_order(guest, client, stripe_mock, order_id, session_id):
    stripe_mock.complete_session(session_id)

    client.get(stripe_mock.session_parameters[session_id]["success_url"])

    assert get_order(guest, order_id)["status"] == "paid"


def test_return_page_without_payment_pays_nothing(guest, client, stripe_mock, order_id, session_id):
    page = client.get(stripe_mock.session_parameters[session_id]["success_url"])

    assert "No payment yet" in page.text
    assert get_order(guest, order_id)["status"] == "pending_payment"


def test_repeated_webhooks_racing_with_a_retry_charge_once(
    guest, stripe_mock, order_id, session_id, send_webhook, sent_mail
):
    deliver_webhook = partial(send_webhook, stripe_mock.complete_session(session_id))
    retry_payment = partial(guest.post, f"/orders/{order_id}/pay")

    responses = run_concurrently(*[deliver_webhook, retry_payment] * 4)

    assert [response.status_code for response in responses] == [204, 200] * 4
    assert (len(stripe_mock.sessions), len(sent_mail), stripe_mock.refunds) == (1, 1, [])


def test_late_decline_event_does_not_undo_a_payment(
    guest, stripe_mock, order_id, session_id, send_webhook
):
    decline = stripe_mock.decline_card(session_id)
    send_webhook(stripe_mock.complete_session(session_id))

    send_webhook(decline)

    assert get_order(guest, order_id)["status"] == "paid"


def test_decline_keeps_stock_while_the_page_takes_another_card(
    app, guest, stripe_mock, order_id, session_id, send_webhook
):
    send_webhook(stripe_mock.decline_card(session_id))
    assert (get_order(guest, order_id)["status"], get_stock(app)) == ("payment_failed", 8)

    send_webhook(stripe_mock.complete_session(session_id))
    assert (get_order(guest, order_id)["status"], get_stock(app)) == ("paid", 8)


def test_retry_after_a_decline_replaces_the_session(app, guest, stripe_mock, order_id, session_id):
    stripe_mock.decline_card(session_id)

    start_payment(guest, order_id)

    assert [session["status"] for session in stripe_mock.sessions.values()] == ["expired", "open"]
    assert get_stock(app) == 8


def test_expiry_fulfils_a_payment_whose_webhook_is_late(
    app, guest, stripe_mock, order_id, session_id
):
    stripe_mock.complete_session(session_id)

    run_expiry(app)

    assert (get_order(guest, order_id)["status"], get_stock(app)) == ("paid", 8)


def test_expiry_waits_for_a_payment_in_progress(app, guest, stripe_mock, order_id, session_id):
    stripe_mock.complete_session(session_id, is_paid=False)

    run_expiry(app)

    assert guest.post(f"/orders/{order_id}/pay").json["outcome"] == "pending"
    assert get_stock(app) == 8


def test_session_outlasts_the_longest_reservation(guest, stripe_mock, order_id, session_id):
    with advance_time(minutes=59):
        order = guest.post(f"/orders/{order_id}/pay").json["order"]

    reserved_until = int(datetime.fromisoformat(order["reservedUntil"]).timestamp())
    assert reserved_until <= int(stripe_mock.session_parameters[session_id]["expires_at"])


def test_pay_request_after_the_longest_reservation_expires_the_session(
    app, guest, stripe_mock, order_id, session_id
):
    with advance_time(minutes=61):
        response = guest.post(f"/orders/{order_id}/pay")

    assert get_error_code(response) == "invalid_order_status"
    assert [session["status"] for session in stripe_mock.sessions.values()] == ["expired"]
    assert get_stock(app) == 10


def test_payment_that_is_first_seen_after_the_longest_reservation_is_fulfilled(
    app, guest, stripe_mock, order_id, session_id
):
    stripe_mock.complete_session(session_id)

    with advance_time(minutes=61):
        payment = guest.post(f"/orders/{order_id}/pay").json

    assert (payment["outcome"], get_stock(app), stripe_mock.refunds) == ("succeeded", 8, [])


def test_stock_is_held_until_the_session_can_be_expired(app, stripe_mock, session_id):
    stripe_mock.is_down = True
    run_expiry(app)
    assert get_stock(app) == 8

    stripe_mock.is_down = False
    run_expiry(app, minutes=40)
    assert (stripe_mock.sessions[session_id]["status"], get_stock(app)) == ("expired", 10)


def test_lost_response_leaves_the_order_payable(guest, stripe_mock, order_id):
    stripe_mock.loses_responses = True
    assert get_error_code(guest.post(f"/orders/{order_id}/pay")) == "payment_unavailable"

    stripe_mock.loses_responses = False
    assert guest.post(f"/orders/{order_id}/pay").json["outcome"] == "action_required"


def test_webhook_asks_for_redelivery_while_stripe_is_down(stripe_mock, session_id, send_webhook):
    webhook = stripe_mock.complete_session(session_id)
    stripe_mock.is_down = True

    assert send_webhook(webhook).status_code == 503


def test_refund_is_paid_once_after_its_idempotency_key_expired(
    app, guest, stripe_mock, order_id, session_id, send_webhook
):
    send_webhook(stripe_mock.complete_session(session_id))
    stripe_mock.loses_responses = True
    guest.post(f"/orders/{order_id}/cancel")
    assert get_order(guest, order_id)["refunds"][0]["completedAt"] is None
    stripe_mock.loses_responses = False
    stripe_mock.responses_by_idempotency_key.clear()

    with advance_time(days=2), app.app_context():
        send_due_refunds()

    assert [refund["amount"] for refund in stripe_mock.refunds] == [2495]
    assert get_order(guest, order_id)["refunds"][0]["completedAt"] is not None


@pytest.mark.parametrize(
    "build_request",
    [
        pytest.param(partial(build_webhook, "test", {}, secret="whsec_other"), id="other secret"),
        pytest.param(partial(build_webhook, "test", {}, timestamp=1), id="old timestamp"),
        pytest.param(partial(dict, data="{}"), id="unsigned"),
        pytest.param(partial(dict, data=b"\xff"), id="not UTF-8"),
        pytest.param(
            partial(dict, data="{}", headers={"Stripe-Signature": "t=9,v1=ä"}), id="not ASCII"
        ),
    ],
)
def test_unverified_webhook_is_refused(stripe_mock, send_webhook, build_request):
    assert send_webhook(build_request()).status_code == 400


def test_event_of_another_integration_is_acknowledged(stripe_mock, send_webhook):
    webhook = build_webhook("customer.created", {"id": "cus_1", "object": "customer"})

    assert send_webhook(webhook).status_code == 204
