from collections.abc import Callable
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from flask import url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from wtforms import BooleanField, HiddenField, StringField, validators

from cranny.admin.fields import EuroField
from cranny.admin.form_page import BackOfficeForm, FormValues, serve_form
from cranny.admin.formatting import format_euros, format_label, format_link, format_time
from cranny.admin.views.base import FORM_METHODS, RecordListView, create_formatter
from cranny.database import db
from cranny.orders import fulfilment, withdrawals
from cranny.orders.models import Order, Withdrawal
from cranny.orders.status import NEXT_STATUSES, PAID_STATUSES


class ShipmentForm(BackOfficeForm):
    tracking_no = StringField("Tracking number", [validators.InputRequired()])


class RefundForm(BackOfficeForm):
    refund_id = HiddenField(validators=[validators.UUID()], default=lambda: str(uuid4()))
    amount_cents = EuroField("Amount in €", [validators.InputRequired()])


class SettlementForm(BackOfficeForm):
    restock = BooleanField("Put the items back in stock", default=True)


def format_order_link(order_id: UUID) -> str:
    number = db.session.get_one(Order, order_id).number
    return format_link(url_for("office_orders.show_order", order_id=order_id), number)


def format_completion(time: datetime | None) -> str:
    return format_time(time) if time else "Not yet"


class OrderListView(RecordListView):
    column_list = ["number", "created_at", "status", "email", "total_cents", "tracking_no"]
    column_labels = {
        "created_at": "Ordered",
        "email": "E-mail",
        "total_cents": "Total",
        "tracking_no": "Tracking number",
    }
    column_searchable_list = ["number", "email", "address", "tracking_no"]
    search_hint = "Number, customer or tracking number"
    column_default_sort = ("created_at", True)
    column_formatters = {
        "number": create_formatter(lambda order: format_order_link(order.id)),
        "status": create_formatter(lambda order: format_label(order.status)),
        "total_cents": create_formatter(lambda order: format_euros(order.total_cents)),
    }


class ShippingQueueView(OrderListView):
    column_list = ["number", "created_at", "email", "total_cents"]
    column_default_sort = ("created_at", False)

    def get_query(self) -> Any:
        return super().get_query().filter(Order.status == "paid")

    def get_count_query(self) -> Any:
        return super().get_count_query().filter(Order.status == "paid")


class OrderView(OrderListView):
    @expose("/<uuid:order_id>")
    def show_order(self, order_id: UUID) -> str:
        order = db.get_or_404(Order, order_id)
        return self.render(
            "back_office/order.html",
            order=order,
            next_statuses=NEXT_STATUSES[order.status],
            can_refund=order.status in PAID_STATUSES and order.refundable_cents > 0,
        )

    @expose("/<uuid:order_id>/ship", FORM_METHODS)
    def ship_order(self, order_id: UUID) -> ResponseReturnValue:
        def apply_action(values: FormValues) -> None:
            fulfilment.ship_order(order_id, values["tracking_no"])

        note = "The customer gets an e-mail with the tracking number."
        return self.serve_action(order_id, "Ship order", ShipmentForm, apply_action, note)

    @expose("/<uuid:order_id>/deliver", FORM_METHODS)
    def deliver_order(self, order_id: UUID) -> ResponseReturnValue:
        def apply_action(values: FormValues) -> None:
            fulfilment.deliver_order(order_id)

        note = "The withdrawal period starts now."
        return self.serve_action(order_id, "Mark as delivered", BackOfficeForm, apply_action, note)

    @expose("/<uuid:order_id>/cancel", FORM_METHODS)
    def cancel_order(self, order_id: UUID) -> ResponseReturnValue:
        def apply_action(values: FormValues) -> None:
            fulfilment.cancel_order(order_id)

        note = "The items go back in stock, and any payment is refunded. This cannot be undone."
        return self.serve_action(order_id, "Cancel order", BackOfficeForm, apply_action, note)

    @expose("/<uuid:order_id>/refund", FORM_METHODS)
    def refund_order(self, order_id: UUID) -> ResponseReturnValue:
        def apply_action(values: FormValues) -> None:
            amount_cents = values["amount_cents"] or 0
            fulfilment.refund_order(order_id, amount_cents, UUID(values["refund_id"]))

        refundable = format_euros(db.get_or_404(Order, order_id).refundable_cents)
        note = f"Up to {refundable} can be refunded. Status and stock stay as they are."
        return self.serve_action(order_id, "Refund", RefundForm, apply_action, note)

    @expose("/withdrawals/<uuid:withdrawal_id>/settle", FORM_METHODS)
    def settle_withdrawal(self, withdrawal_id: UUID) -> ResponseReturnValue:
        def apply_action(values: FormValues) -> None:
            withdrawals.settle_withdrawal(withdrawal_id, restock=values["restock"])

        order_id = db.get_or_404(Withdrawal, withdrawal_id).order_id
        note = "This refunds the withdrawn items, and with the last of them the shipping."
        return self.serve_action(order_id, "Settle withdrawal", SettlementForm, apply_action, note)

    def serve_action(
        self,
        order_id: UUID,
        action: str,
        form_class: type[BackOfficeForm],
        save: Callable[[FormValues], None],
        note: str,
    ) -> ResponseReturnValue:
        return serve_form(
            self,
            form_class,
            save,
            action=action,
            record=db.get_or_404(Order, order_id).number,
            back_url=url_for(".show_order", order_id=order_id),
            note=note,
        )


class WithdrawalView(RecordListView):
    column_list = ["order_id", "created_at", "settled_at"]
    column_labels = {"order_id": "Order", "created_at": "Received", "settled_at": "Settled"}
    column_default_sort = [("settled_at", True), ("created_at", False)]
    column_formatters = {
        "order_id": create_formatter(lambda row: format_order_link(row.order_id)),
        "settled_at": create_formatter(lambda row: format_completion(row.settled_at)),
    }


class RefundView(RecordListView):
    column_list = ["order_id", "amount_cents", "created_at", "completed_at"]
    column_labels = {
        "order_id": "Order",
        "amount_cents": "Amount",
        "created_at": "Granted",
        "completed_at": "Paid out",
    }
    column_default_sort = ("completed_at", True)
    column_formatters = {
        "order_id": create_formatter(lambda refund: format_order_link(refund.order_id)),
        "amount_cents": create_formatter(lambda refund: format_euros(refund.amount_cents)),
        "completed_at": create_formatter(lambda refund: format_completion(refund.completed_at)),
    }
