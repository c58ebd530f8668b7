"""Lets end-to-end tests do what the back office does with appointments."""

from typing import Literal
from uuid import UUID

from apiflask import APIBlueprint

from cranny.accounts.authentication import auth, get_current_user
from cranny.appointments import service
from cranny.appointments.schemas import AppointmentDraft, AppointmentOut

blueprint = APIBlueprint("dev_appointments", __name__, enable_openapi=False)


@blueprint.post("/dev/appointments")
@blueprint.auth_required(auth)
@blueprint.input(AppointmentDraft)
@blueprint.output(AppointmentOut)
def create_appointment(json_data: AppointmentDraft) -> AppointmentOut:
    appointment = service.create_appointment(get_current_user().id, json_data)
    return AppointmentOut.model_validate(appointment)


@blueprint.put("/dev/appointments/<uuid:appointment_id>")
@blueprint.input(AppointmentDraft)
@blueprint.output(AppointmentOut)
def change_appointment(appointment_id: UUID, json_data: AppointmentDraft) -> AppointmentOut:
    return AppointmentOut.model_validate(service.change_appointment(appointment_id, json_data))


@blueprint.post("/dev/appointments/<uuid:appointment_id>/<any(cancelled, done):status>")
@blueprint.output(AppointmentOut)
def close_appointment(appointment_id: UUID, status: Literal["cancelled", "done"]) -> AppointmentOut:
    return AppointmentOut.model_validate(service.close_appointment(appointment_id, status))
