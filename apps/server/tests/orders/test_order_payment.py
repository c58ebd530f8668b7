from dataclasses import replace

import pytest

from cranny.legal.service import save_legal_page
from cranny.localization import LocalizedText
from dev.payment_provider import DECLINED_CARD
from tests.api_client import get_error_code
from tests.orders.checkout import (
    ADDRESS,
    EMAIL,
    advance_time,
    get_order,
    place_order,
    place_paid_order,
    run_expiry,
    start_payment,
    submit_card,
)
from tests.shop.factories import add_product, build_lines, get_stock, update_variant

pytestmark = pytest.mark.usefixtures("trap", "provider")


def place_declined_order(user):
    order_id = place_order(user)
    submit_card(user, start_payment(user, order_id), DECLINED_CARD)
    return order_id


def pay_closed_session(user, provider, payment_url):
    """Simulates a provider that takes a payment on a session that it had reported as closed."""
    session_id = payment_url.rsplit("/", 1)[1]
    provider.sessions[session_id] = replace(provider.sessions[session_id], is_open=True)
    submit_card(user, payment_url)


def test_accepted_card_pays_the_order(app, guest):
    order = get_order(guest, place_paid_order(guest))

    assert [change["status"] for change in order["timeline"]] == ["pending_payment", "paid"]
    assert get_stock(app) == 8


def test_declined_card_fails_the_order_and_releases_stock(app, guest):
    assert get_order(guest, place_declined_order(guest))["status"] == "payment_failed"
    assert get_stock(app) == 10


def test_declined_order_can_be_paid_with_another_card(app, guest):
    order_id = place_declined_order(guest)

    submit_card(guest, start_payment(guest, order_id))

    assert get_order(guest, order_id)["status"] == "paid"
    assert get_stock(app) == 8


def test_retry_after_a_price_change_is_refused(app, guest):
    order_id = place_declined_order(guest)
    update_variant(app, price_cents=1100)

    assert get_error_code(guest.post(f"/orders/{order_id}/pay")) == "price_changed"
    assert get_stock(app) == 10


def test_interrupted_payment_resumes_on_the_same_page(guest):
    order_id = place_order(guest)

    assert start_payment(guest, order_id) == start_payment(guest, order_id)


def test_paying_a_paid_order_starts_no_payment(guest, provider):
    payment = guest.post(f"/orders/{place_paid_order(guest)}/pay").json

    assert (payment["outcome"], payment["paymentUrl"]) == ("succeeded", None)
    assert len(provider.sessions) == 1


def test_card_page_asks_again_for_an_unknown_number(guest):
    order_id = place_order(guest)

    response = submit_card(guest, start_payment(guest, order_id), "1234")

    assert "Use one of the two test cards" in response.text
    assert get_order(guest, order_id)["status"] == "pending_payment"


def test_return_page_leads_back_to_the_order(guest, client):
    order_id = place_order(guest)

    page = client.get(submit_card(guest, start_payment(guest, order_id)).location).text

    assert "Payment received" in page
    assert f'href="cranny://order/{order_id}"' in page


def test_confirmation_has_lines_totals_biocide_notice_and_terms(app, create_guest, sent_mail):
    add_product(app, "oil", is_biocide=True, active_substances=["lavender oil"])
    with app.app_context():
        save_legal_page("terms", LocalizedText(en="Our terms.", de="Unsere Bedingungen."))

    place_paid_order(create_guest("de"), lines=build_lines(oil=2))

    [mail] = sent_mail
    assert mail.recipient == EMAIL
    assert "2 × Klebefalle, 1 Stück (10,00\xa0€): 20,00\xa0€" in mail.body
    assert "Bezahlt: 24,95\xa0€" in mail.body
    assert "Biozidprodukte vorsichtig verwenden." in mail.body
    assert "Unsere Bedingungen." in mail.body


def test_template_syntax_in_a_name_stays_text(guest, sent_mail):
    place_paid_order(guest, address=ADDRESS | {"name": "{{ 7 * 7 }} <b>"})

    assert "Hello {{ 7 * 7 }} <b>," in sent_mail[0].body


def test_expiry_closes_the_session_and_releases_stock_once(app, guest, provider):
    order_id = place_order(guest)
    start_payment(guest, order_id)

    run_expiry(app)
    run_expiry(app)

    assert get_order(guest, order_id)["cancellationReason"] == "expired"
    assert [session.is_open for session in provider.sessions.values()] == [False]
    assert get_stock(app) == 10


def test_reservation_holds_for_30_minutes(app, guest):
    place_order(guest)

    run_expiry(app, minutes=29)

    assert get_stock(app) == 8


def test_pay_request_renews_the_reservation(app, guest):
    order_id = place_order(guest)
    with advance_time(minutes=20):
        start_payment(guest, order_id)

    run_expiry(app, minutes=49)

    assert get_stock(app) == 8


def test_pay_requests_hold_stock_for_at_most_an_hour(app, guest):
    order_id = place_order(guest)
    for minutes in (25, 50, 59):
        with advance_time(minutes=minutes):
            start_payment(guest, order_id)

    run_expiry(app, minutes=61)

    assert get_order(guest, order_id)["cancellationReason"] == "expired"
    assert get_stock(app) == 10


def test_pay_request_after_an_hour_opens_no_session(app, guest, provider):
    order_id = place_order(guest)

    with advance_time(minutes=61):
        response = guest.post(f"/orders/{order_id}/pay")

    assert get_error_code(response) == "invalid_order_status"
    assert (provider.sessions, get_stock(app)) == ({}, 10)


def test_late_retry_of_a_declined_order_reserves_for_30_minutes(app, guest):
    order_id = place_declined_order(guest)
    for minutes in (120, 140):
        with advance_time(minutes=minutes):
            start_payment(guest, order_id)

    run_expiry(app, minutes=149)
    assert get_stock(app) == 8

    run_expiry(app, minutes=151)
    assert get_stock(app) == 10


def test_expired_order_cannot_be_paid(app, guest):
    order_id = place_order(guest)
    run_expiry(app)

    assert get_error_code(guest.post(f"/orders/{order_id}/pay")) == "invalid_order_status"


def test_payment_after_expiry_is_refunded(app, guest, provider):
    order_id = place_order(guest)
    payment_url = start_payment(guest, order_id)
    run_expiry(app)

    pay_closed_session(guest, provider, payment_url)

    assert get_order(guest, order_id)["status"] == "cancelled"
    assert list(provider.refunded_cents.values()) == [2495]
    assert get_stock(app) == 10


def test_late_payment_is_fulfilled_while_stock_lasts(app, guest, provider):
    order_id = place_order(guest)
    payment_url = start_payment(guest, order_id)
    submit_card(guest, payment_url, DECLINED_CARD)

    pay_closed_session(guest, provider, payment_url)

    assert get_order(guest, order_id)["status"] == "paid"
    assert get_stock(app) == 8


def test_late_payment_for_sold_out_items_is_refunded(guest, create_guest, provider):
    order_id = place_order(guest)
    payment_url = start_payment(guest, order_id)
    submit_card(guest, payment_url, DECLINED_CARD)
    place_order(create_guest(), lines=build_lines(trap=10))

    pay_closed_session(guest, provider, payment_url)

    assert get_order(guest, order_id)["cancellationReason"] == "sold_out"
    assert list(provider.refunded_cents.values()) == [2495]


def test_second_payment_for_one_order_is_refunded(guest, provider):
    order_id = place_order(guest)
    first_url = start_payment(guest, order_id)
    submit_card(guest, first_url, DECLINED_CARD)
    submit_card(guest, start_payment(guest, order_id))

    pay_closed_session(guest, provider, first_url)

    assert get_order(guest, order_id)["status"] == "paid"
    assert list(provider.refunded_cents.values()) == [2495]
