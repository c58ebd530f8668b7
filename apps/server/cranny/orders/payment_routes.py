"""The routes that the payment provider and the customer's browser call."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import render_template, request

from cranny.errors import ApiError, ErrorCode
from cranny.orders.return_page import build_return_page
from cranny.orders.settlement import refresh_payment
from cranny.payments.interface import InvalidWebhookError
from cranny.rate_limits import limiter
from cranny.services import get_services

PAGE_HEADERS = {"Content-Security-Policy": "default-src 'none'; style-src 'self' 'unsafe-inline'"}

blueprint = APIBlueprint("payments", __name__, enable_openapi=False, template_folder="templates")


@blueprint.post("/payments/webhook")
@limiter.exempt
def receive_webhook() -> tuple[str, int]:
    provider = get_services().payment_provider
    try:
        payment_id = provider.parse_webhook(request.get_data(), request.headers)
    except InvalidWebhookError as error:
        raise ApiError(400, ErrorCode.BAD_REQUEST, "The webhook signature is invalid.") from error
    if payment_id:
        refresh_payment(payment_id)
    return "", 204


@blueprint.get("/payments/<uuid:payment_id>/return")
def show_return_page(payment_id: UUID) -> tuple[str, dict[str, str]]:
    return render_template("payment_return.html", page=build_return_page(payment_id)), PAGE_HEADERS
