from datetime import datetime, timedelta
from uuid import UUID

import pytest

from cranny.appointments.service import change_appointment, close_appointment, create_appointment
from cranny.errors import ApiError
from tests.user_records import APPOINTMENT

POSTPONED = APPOINTMENT.model_copy(update={"starts_at": APPOINTMENT.starts_at + timedelta(days=1)})


@pytest.fixture
def appointment_id(app, guest):
    guest.register_device()
    with app.app_context():
        return create_appointment(UUID(guest.user_id), APPOINTMENT).id


def list_appointments(user):
    return user.get("/appointments").json["items"]


def test_user_sees_the_appointment(guest, appointment_id):
    [appointment] = list_appointments(guest)

    assert datetime.fromisoformat(appointment["startsAt"]) == APPOINTMENT.starts_at
    assert (appointment["topic"], appointment["status"]) == (APPOINTMENT.topic, "scheduled")


def test_push_opens_the_appointment_and_omits_its_topic(appointment_id, sent_pushes):
    [push] = sent_pushes

    assert push.path == f"/appointments?id={appointment_id}"
    assert APPOINTMENT.topic not in push.title + push.body


def test_open_apps_are_told(appointment_id, published_changes):
    [change] = published_changes

    assert (change.resource, change.resource_id) == ("appointment", appointment_id)


def test_change_notifies_in_the_users_language(app, guest, appointment_id, sent_pushes):
    guest.patch("/account", json={"locale": "de"})

    with app.app_context():
        change_appointment(appointment_id, POSTPONED)

    assert sent_pushes[-1].title == "Ihr Termin wurde geändert"
    assert list_appointments(guest)[0]["status"] == "changed"


def test_saving_the_same_values_notifies_nobody(app, appointment_id, sent_pushes):
    with app.app_context():
        change_appointment(appointment_id, APPOINTMENT)

    assert len(sent_pushes) == 1


def test_cancellation_notifies(app, appointment_id, sent_pushes):
    with app.app_context():
        close_appointment(appointment_id, "cancelled")

    assert sent_pushes[-1].title == "Your appointment is cancelled"


@pytest.mark.parametrize("status", ["cancelled", "done"])
def test_closed_appointment_cannot_be_changed(app, appointment_id, status):
    with app.app_context():
        close_appointment(appointment_id, status)

        with pytest.raises(ApiError, match="cannot be changed"):
            change_appointment(appointment_id, POSTPONED)
