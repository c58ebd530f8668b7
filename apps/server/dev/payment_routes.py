"""The fake provider's hosted card page, and routes that stand in for the warehouse."""

import re
from typing import cast
from uuid import UUID

from apiflask import APIBlueprint
from flask import redirect, render_template, request
from flask.typing import ResponseReturnValue

from cranny.errors import NotFoundError
from cranny.localization import format_price
from cranny.orders.fulfilment import deliver_order, ship_order
from cranny.orders.settlement import refresh_payment
from cranny.services import get_services
from dev.payment_provider import ACCEPTED_CARD, DECLINED_CARD, FakePaymentProvider

IS_ACCEPTED_BY_NUMBER = {
    ACCEPTED_CARD.replace(" ", ""): True,
    DECLINED_CARD.replace(" ", ""): False,
}

blueprint = APIBlueprint(
    "dev_payments", __name__, enable_openapi=False, template_folder="templates"
)


@blueprint.route("/dev/payments/<slug:session_id>", methods=["GET", "POST"])
def show_card_page(session_id: str) -> ResponseReturnValue:
    provider = cast(FakePaymentProvider, get_services().payment_provider)
    payment = provider.requests.get(session_id)
    if payment is None:
        raise NotFoundError("payment session", session_id)
    card_number = request.form.get("cardNumber", "")
    is_accepted = IS_ACCEPTED_BY_NUMBER.get(re.sub(r"[\s-]", "", card_number))
    if is_accepted is not None:
        provider.complete_session(session_id, is_accepted=is_accepted)
        refresh_payment(payment.payment_id)
    if not provider.fetch_session(session_id).is_open:
        return redirect(payment.return_url, 303)
    has_error = request.method == "POST"
    page = render_template(
        "card_page.html",
        payment=payment,
        amount=format_price(payment.amount_cents, payment.locale),
        card_number=card_number,
        has_error=has_error,
        accepted_card=ACCEPTED_CARD,
        declined_card=DECLINED_CARD,
    )
    return page, 422 if has_error else 200


@blueprint.post("/dev/orders/<uuid:order_id>/ship/<tracking_no>")
def mark_order_shipped(order_id: UUID, tracking_no: str) -> tuple[str, int]:
    ship_order(order_id, tracking_no)
    return "", 204


@blueprint.post("/dev/orders/<uuid:order_id>/deliver")
def mark_order_delivered(order_id: UUID) -> tuple[str, int]:
    deliver_order(order_id)
    return "", 204
