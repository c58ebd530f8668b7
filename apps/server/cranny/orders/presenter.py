"""Turns orders into response schemas."""

from cranny.localization import Locale
from cranny.orders.models import Order, Withdrawal
from cranny.orders.schemas import (
    OrderLineOut,
    OrderOut,
    RefundOut,
    StatusChangeOut,
    WithdrawalOut,
    WithdrawnLineOut,
)
from cranny.orders.status import NEXT_STATUSES, UNPAID_STATUSES
from cranny.orders.withdrawal_rules import get_withdrawable_quantities
from cranny.shop.biocides import get_biocide_notice
from cranny.shop.pricing import calculate_included_vat_cents


def present_withdrawal(withdrawal: Withdrawal) -> WithdrawalOut:
    return WithdrawalOut(
        id=withdrawal.id,
        lines=[
            WithdrawnLineOut(variant_id=variant_id, quantity=quantity)
            for variant_id, quantity in sorted(withdrawal.quantities.items())
        ],
        created_at=withdrawal.created_at,
        settled_at=withdrawal.settled_at,
    )


def present_order(order: Order, locale: Locale) -> OrderOut:
    withdrawable_quantities = get_withdrawable_quantities(order)
    lines = [
        OrderLineOut(
            variant_id=line.variant_id,
            product_id=line.product_id,
            name=line.name.get(locale),
            size_label=line.size_label.get(locale),
            image_url=line.image_url,
            biocide_notice=get_biocide_notice(line.is_biocide, locale),
            quantity=line.quantity,
            unit_price_cents=line.unit_price_cents,
            line_total_cents=line.total_cents,
            withdrawable_quantity=withdrawable_quantities[line.variant_id],
        )
        for line in order.lines
    ]
    return OrderOut(
        id=order.id,
        user_id=order.user_id,
        number=order.number,
        lines=lines,
        subtotal_cents=order.subtotal_cents,
        shipping_cents=order.shipping_cents,
        total_cents=order.total_cents,
        # All lines have the destination's rate, and shipping shares the rate of the goods.
        vat_cents=calculate_included_vat_cents(order.total_cents, order.lines[0].vat_percent),
        address=order.address,
        email=order.email,
        status=order.status,
        timeline=[StatusChangeOut.model_validate(change) for change in order.timeline],
        cancellation_reason=order.cancellation_reason,
        reserved_until=order.reserved_until,
        payment_ref=order.payment_ref,
        tracking_no=order.tracking_no,
        refunds=[RefundOut.model_validate(refund) for refund in order.refunds],
        withdrawals=[present_withdrawal(withdrawal) for withdrawal in order.withdrawals],
        can_pay=order.status in UNPAID_STATUSES,
        can_cancel="cancelled" in NEXT_STATUSES[order.status],
        can_withdraw=bool(withdrawable_quantities),
        created_at=order.created_at,
    )
