"""What the customer reads after leaving the provider's page."""

from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from cranny.database import db
from cranny.errors import NotFoundError
from cranny.localization import Locale, LocalizedText
from cranny.orders.models import Order, Payment
from cranny.orders.settlement import PaymentUnavailableError, refresh_payment
from cranny.orders.status import PAID_STATUSES, OrderStatus

BUTTON_LABEL = LocalizedText(en="Back to Cranny", de="Zurück zu Cranny")
TITLES: dict[OrderStatus, LocalizedText] = {
    "paid": LocalizedText(en="Payment received", de="Zahlung eingegangen"),
    "payment_failed": LocalizedText(en="Payment declined", de="Zahlung abgelehnt"),
    "pending_payment": LocalizedText(en="No payment yet", de="Noch keine Zahlung"),
    "cancelled": LocalizedText(en="Order cancelled", de="Bestellung storniert"),
}
MESSAGES: dict[OrderStatus, LocalizedText] = {
    "paid": LocalizedText(
        en="Thank you. Your confirmation is on its way by e-mail.",
        de="Vielen Dank. Ihre Bestätigung kommt per E-Mail.",
    ),
    "payment_failed": LocalizedText(
        en="Nothing was charged. You can try another card in the app.",
        de="Es wurde nichts abgebucht. Sie können in der App eine andere Karte verwenden.",
    ),
    "pending_payment": LocalizedText(
        en="If you have just paid, the app will show it shortly. Otherwise you can pay there.",
        de="Wenn Sie gerade bezahlt haben, zeigt die App das gleich an. Sonst können Sie dort "
        "bezahlen.",
    ),
    "cancelled": LocalizedText(
        en="Anything you paid goes back to your card.",
        de="Bereits gezahlte Beträge erstatten wir auf Ihre Karte.",
    ),
}


@dataclass(frozen=True)
class ReturnPage:
    locale: Locale
    status: OrderStatus
    title: str
    message: str
    button_label: str
    app_url: str


def build_return_page(payment_id: UUID) -> ReturnPage:
    payment = db.session.get(Payment, payment_id)
    if payment is None:
        raise NotFoundError("payment", payment_id)
    # The webhook settles the payment later if the provider does not answer now.
    with suppress(PaymentUnavailableError):
        refresh_payment(payment_id)
    order = db.session.get_one(Order, payment.order_id)
    status: OrderStatus = "paid" if order.status in PAID_STATUSES else order.status
    return ReturnPage(
        locale=order.locale,
        status=status,
        title=TITLES[status].get(order.locale),
        message=MESSAGES[status].get(order.locale),
        button_label=BUTTON_LABEL.get(order.locale),
        app_url=f"cranny://order/{order.id}",
    )
