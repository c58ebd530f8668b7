"""Users read appointments. The back office writes them, and each change notifies the user."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select

from cranny.accounts.models import User
from cranny.appointments.models import Appointment, AppointmentStatus
from cranny.appointments.schemas import AppointmentDraft, AppointmentListOut, AppointmentOut
from cranny.database import db
from cranny.errors import ApiError, ErrorCode, NotFoundError
from cranny.live.events import publish_change
from cranny.localization import LocalizedText
from cranny.notifications.outbox import queue_push
from cranny.pagination import PageQuery, fetch_page

# A push shows on the lock screen, so it omits the topic, which may name a pest.
PUSH_TITLES: dict[AppointmentStatus, LocalizedText] = {
    "scheduled": LocalizedText(en="You have a new appointment", de="Sie haben einen neuen Termin"),
    "changed": LocalizedText(en="Your appointment has changed", de="Ihr Termin wurde geändert"),
    "cancelled": LocalizedText(en="Your appointment is cancelled", de="Ihr Termin wurde abgesagt"),
    "done": LocalizedText(en="Your appointment is complete", de="Ihr Termin ist abgeschlossen"),
}
PUSH_BODY = LocalizedText(en="Tap to see the details.", de="Tippen Sie, um die Details zu sehen.")


def list_appointments(user: User, query: PageQuery) -> AppointmentListOut:
    statement = select(Appointment).filter_by(user_id=user.id)
    rows, cursor = fetch_page(statement, Appointment.starts_at, Appointment.id, query)
    items = [AppointmentOut.model_validate(row) for row in rows]
    return AppointmentListOut(items=items, next_cursor=cursor)


def create_appointment(user_id: UUID, draft: AppointmentDraft) -> Appointment:
    user = db.session.get(User, user_id, with_for_update={"read": True, "key_share": True})
    if user is None:
        raise NotFoundError("user", user_id)
    appointment = Appointment(user=user, starts_at=draft.starts_at, topic=draft.topic)
    db.session.add(appointment)
    db.session.flush()
    notify_user(appointment)
    db.session.commit()
    return appointment


def change_appointment(appointment_id: UUID, draft: AppointmentDraft) -> Appointment:
    """Sets the time and topic. Saving the same values notifies nobody."""
    appointment = lock_open_appointment(appointment_id)
    if (appointment.starts_at, appointment.topic) != (draft.starts_at, draft.topic):
        appointment.starts_at = draft.starts_at
        appointment.topic = draft.topic
        appointment.status = "changed"
        notify_user(appointment)
    db.session.commit()
    return appointment


def close_appointment(appointment_id: UUID, status: Literal["cancelled", "done"]) -> Appointment:
    appointment = lock_open_appointment(appointment_id)
    appointment.status = status
    notify_user(appointment)
    db.session.commit()
    return appointment


def lock_open_appointment(appointment_id: UUID) -> Appointment:
    appointment = db.session.get(
        Appointment, appointment_id, with_for_update=True, populate_existing=True
    )
    if appointment is None:
        raise NotFoundError("appointment", appointment_id)
    if appointment.status in ("cancelled", "done"):
        message = f"An appointment with status {appointment.status} cannot be changed."
        raise ApiError(409, ErrorCode.CONFLICT, message)
    return appointment


def notify_user(appointment: Appointment) -> None:
    user = appointment.user
    title = PUSH_TITLES[appointment.status].get(user.locale)
    path = f"/appointments?id={appointment.id}"
    queue_push(user.id, "appointments", title, PUSH_BODY.get(user.locale), path)
    publish_change(user.id, "appointment", appointment.id)
