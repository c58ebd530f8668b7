"""Sends every order mail through a real SMTP server."""

from uuid import UUID

import pytest

from cranny.notifications.smtp import SmtpMailSender, SmtpSettings
from cranny.orders.fulfilment import ship_order
from dev.stack.processes import HOST
from dev.stack.smtp_server import SmtpServer
from tests.api_client import create_id
from tests.orders.checkout import EMAIL, get_order, place_paid_order

pytestmark = pytest.mark.usefixtures("trap", "provider")


@pytest.fixture
def smtp(replace_services):
    with SmtpServer() as server:
        settings = SmtpSettings(
            host=HOST, port=server.port, security="none", sender="shop@example.com"
        )
        replace_services(mail_sender=SmtpMailSender(settings))
        yield server


def list_subjects(smtp, number):
    return [message["Subject"].replace(number, "N") for message in smtp.find_messages(EMAIL)]


@pytest.mark.parametrize(
    ("locale", "expected"),
    [("en", "Your Cranny order N is on its way"), ("de", "Ihre Cranny-Bestellung N ist unterwegs")],
)
def test_shipment_is_mailed_in_the_orders_language(app, create_guest, smtp, locale, expected):
    order_id = place_paid_order(create_guest(locale))

    with app.app_context():
        order = ship_order(UUID(order_id), "PARCEL-1")

    assert list_subjects(smtp, order.number)[-1] == expected


@pytest.mark.parametrize(
    ("locale", "expected"),
    [
        (
            "en",
            [
                "Your Cranny order N",
                "Receipt of your withdrawal from Cranny order N",
                "Your Cranny order N was cancelled",
                "Refund for your Cranny order N",
            ],
        ),
        (
            "de",
            [
                "Ihre Cranny-Bestellung N",
                "Eingangsbestätigung Ihres Widerrufs zur Cranny-Bestellung N",
                "Ihre Cranny-Bestellung N wurde storniert",
                "Erstattung für Ihre Cranny-Bestellung N",
            ],
        ),
    ],
)
def test_each_step_of_a_withdrawn_order_is_mailed_once(create_guest, smtp, locale, expected):
    guest = create_guest(locale)
    order_id = place_paid_order(guest)

    withdrawal = {"id": create_id(), "name": "Test Buyer", "receiptEmail": EMAIL}
    guest.post(f"/orders/{order_id}/withdrawals", json=withdrawal)

    assert sorted(list_subjects(smtp, get_order(guest, order_id)["number"])) == sorted(expected)
