from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, url_for
from flask_limiter.util import get_remote_address

from cranny.accounts.authentication import auth, get_current_user
from cranny.orders import checkout, fulfilment, payments, service, withdrawals
from cranny.orders.presenter import present_order, present_withdrawal
from cranny.orders.schemas import (
    OrderIn,
    OrderListOut,
    OrderLookupIn,
    OrderLookupOut,
    OrderOut,
    PaymentOut,
    WithdrawalByNumberIn,
    WithdrawalIn,
    WithdrawalOut,
)
from cranny.pagination import PageQuery
from cranny.rate_limits import limiter, scale_limit
from cranny.schemas import create_json_response

blueprint = APIBlueprint("orders", __name__)

limit_lookups = limiter.shared_limit(
    scale_limit(30, "hour"), scope="order_lookup", key_func=get_remote_address
)


def build_return_url(payment_id: UUID) -> str:
    return url_for("payments.show_return_page", payment_id=payment_id, _external=True)


@blueprint.post("/orders")
@limiter.limit(scale_limit(30, "hour"))
@blueprint.auth_required(auth)
@blueprint.input(OrderIn)
@blueprint.output(OrderOut)
def create_order(json_data: OrderIn) -> OrderOut:
    user = get_current_user()
    return present_order(checkout.create_order(user, json_data), user.locale)


@blueprint.get("/orders")
@blueprint.auth_required(auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(OrderListOut)
def list_orders(query_data: PageQuery) -> Response:
    return create_json_response(service.list_orders(get_current_user(), query_data))


@blueprint.get("/orders/<uuid:order_id>")
@blueprint.auth_required(auth)
@blueprint.output(OrderOut)
def get_order(order_id: UUID) -> OrderOut:
    user = get_current_user()
    return present_order(service.get_own_order(user, order_id), user.locale)


@blueprint.post("/orders/<uuid:order_id>/pay")
@limiter.limit(scale_limit(20, "minute"))
@blueprint.auth_required(auth)
@blueprint.output(PaymentOut)
def pay_order(order_id: UUID) -> PaymentOut:
    return payments.pay_order(get_current_user(), order_id, build_return_url)


@blueprint.post("/orders/<uuid:order_id>/cancel")
@blueprint.auth_required(auth)
@blueprint.output(OrderOut)
def cancel_order(order_id: UUID) -> OrderOut:
    user = get_current_user()
    order = service.get_own_order(user, order_id)
    return present_order(fulfilment.cancel_order(order.id, "customer"), user.locale)


@blueprint.post("/orders/<uuid:order_id>/withdrawals")
@blueprint.auth_required(auth)
@blueprint.input(WithdrawalIn)
@blueprint.output(WithdrawalOut)
def withdraw_own_order(order_id: UUID, json_data: WithdrawalIn) -> WithdrawalOut:
    order = service.get_own_order(get_current_user(), order_id)
    return present_withdrawal(withdrawals.create_withdrawal(order.id, json_data))


@blueprint.post("/withdrawals/lookup")
@limit_lookups
@blueprint.auth_required(auth)
@blueprint.input(OrderLookupIn)
@blueprint.output(OrderLookupOut)
def look_up_order(json_data: OrderLookupIn) -> OrderLookupOut:
    order = withdrawals.find_confirmed_order(json_data)
    return OrderLookupOut.model_validate(present_order(order, get_current_user().locale))


@blueprint.post("/withdrawals")
@limit_lookups
@blueprint.auth_required(auth)
@blueprint.input(WithdrawalByNumberIn)
@blueprint.output(WithdrawalOut)
def withdraw_order_by_number(json_data: WithdrawalByNumberIn) -> WithdrawalOut:
    order = withdrawals.find_confirmed_order(json_data)
    return present_withdrawal(withdrawals.create_withdrawal(order.id, json_data))
