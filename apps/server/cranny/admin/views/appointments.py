from typing import Literal
from uuid import UUID

from flask import url_for
from flask.typing import ResponseReturnValue
from flask_admin import expose
from sqlalchemy import select
from wtforms import DateTimeLocalField, StringField
from wtforms.validators import InputRequired

from cranny.accounts.models import User
from cranny.admin.form_page import BackOfficeForm, FormValues, serve_form
from cranny.admin.formatting import format_label, format_link, format_time
from cranny.admin.views.base import (
    FORM_METHODS,
    RecordListView,
    create_formatter,
    create_link_formatter,
)
from cranny.appointments import service
from cranny.appointments.models import Appointment
from cranny.appointments.schemas import AppointmentDraft
from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.orders.models import Order
from cranny.orders.numbers import normalize_order_number
from cranny.services import get_settings

CLOSING_ACTIONS = {"cancelled": "Cancel appointment", "done": "Mark as done"}


class AppointmentForm(BackOfficeForm):
    starts_at = DateTimeLocalField("Date and time", [InputRequired()], format="%Y-%m-%dT%H:%M")
    topic = StringField("Topic", [InputRequired()])


class NewAppointmentForm(AppointmentForm):
    customer = StringField(
        "Customer",
        [InputRequired()],
        description="The e-mail address of their account or, for a guest, an order number.",
    )


def find_customer_id(reference: str) -> UUID:
    user_id = db.session.scalar(
        select(User.id).filter_by(email=reference.strip().lower())
    ) or db.session.scalar(
        select(Order.user_id).filter_by(number=normalize_order_number(reference))
    )
    if user_id is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"No account or order matches {reference}.")
    return user_id


def build_draft(values: FormValues) -> AppointmentDraft:
    starts_at = values["starts_at"].replace(tzinfo=get_settings().back_office_time_zone)
    return AppointmentDraft(starts_at=starts_at, topic=values["topic"])


def create_appointment(values: FormValues) -> None:
    service.create_appointment(find_customer_id(values["customer"]), build_draft(values))


def describe_time_zone() -> str:
    return f"Times are in {get_settings().back_office_time_zone}. The customer is notified."


def describe_customer(appointment: Appointment) -> str:
    return appointment.user.email or "Guest"


def format_closing_link(appointment: Appointment, status: str) -> str:
    if appointment.status in CLOSING_ACTIONS:
        return ""
    url = url_for(".close_record", record_id=appointment.id, status=status)
    return format_link(url, CLOSING_ACTIONS[status])


class AppointmentView(RecordListView):
    add_label = "Add an appointment"
    column_list = ["starts_at", "topic", "user.email", "status", "done", "cancelled"]
    column_labels = {"starts_at": "Starts", "user.email": "Customer", "done": "", "cancelled": ""}
    column_searchable_list = ["topic", "user.email"]
    search_hint = "Topic or customer"
    column_default_sort = ("starts_at", True)
    column_formatters = {
        "starts_at": create_link_formatter(".edit_record", lambda row: format_time(row.starts_at)),
        "user.email": create_formatter(describe_customer),
        "status": create_formatter(lambda row: format_label(row.status)),
        "done": create_formatter(lambda row: format_closing_link(row, "done")),
        "cancelled": create_formatter(lambda row: format_closing_link(row, "cancelled")),
    }

    @expose("/add", FORM_METHODS)
    def add_record(self) -> ResponseReturnValue:
        return serve_form(
            self,
            NewAppointmentForm,
            create_appointment,
            action="Add appointment",
            note=describe_time_zone(),
        )

    @expose("/<uuid:record_id>/edit", FORM_METHODS)
    def edit_record(self, record_id: UUID) -> ResponseReturnValue:
        appointment = db.get_or_404(Appointment, record_id)
        local_time = appointment.starts_at.astimezone(get_settings().back_office_time_zone)
        return serve_form(
            self,
            AppointmentForm,
            lambda values: service.change_appointment(record_id, build_draft(values)),
            action="Save appointment",
            title="Edit appointment",
            record=str(record_id),
            subtitle=describe_customer(appointment),
            stored_values={
                "starts_at": local_time.replace(tzinfo=None),
                "topic": appointment.topic,
            },
            note=describe_time_zone(),
        )

    @expose("/<uuid:record_id>/<any(cancelled, done):status>", FORM_METHODS)
    def close_record(
        self, record_id: UUID, status: Literal["cancelled", "done"]
    ) -> ResponseReturnValue:
        appointment = db.get_or_404(Appointment, record_id)
        return serve_form(
            self,
            BackOfficeForm,
            lambda values: service.close_appointment(record_id, status),
            action=CLOSING_ACTIONS[status],
            record=str(record_id),
            subtitle=describe_customer(appointment),
            note=f"{format_time(appointment.starts_at)}: {appointment.topic}",
        )
