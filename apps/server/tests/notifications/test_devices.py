from functools import partial
from uuid import UUID

import pytest

from cranny.database import db
from cranny.notifications.outbox import queue_push
from tests.concurrency import run_concurrently


@pytest.fixture
def notify(app, sent_pushes):
    """Returns the push tokens that a notification to `user` reaches."""

    def send_notification(user, topic="orders"):
        sent_pushes.clear()
        with app.app_context():
            queue_push(UUID(user.user_id), topic, "Title", "Body", "/path")
            db.session.commit()
        return sorted(push.token for push in sent_pushes)

    return send_notification


def test_every_device_of_the_user_is_notified(sign_in, notify):
    phone, tablet = sign_in(), sign_in()
    push_tokens = sorted([phone.register_device(), tablet.register_device()])

    assert notify(phone) == push_tokens


def test_toggle_silences_only_its_topic(guest, notify):
    push_token = guest.register_device()

    guest.register_device(push_token, notifyOrders=False)

    assert (notify(guest, "orders"), notify(guest, "appointments")) == ([], [push_token])


def test_new_push_token_replaces_the_old_one(guest, notify):
    guest.register_device()

    push_token = guest.register_device()

    assert notify(guest) == [push_token]


def test_push_token_moves_to_the_user_who_registered_it_last(guest, create_guest, notify):
    push_token = guest.register_device()
    next_user = create_guest()

    next_user.register_device(push_token)

    assert (notify(guest), notify(next_user)) == ([], [push_token])


def test_concurrent_registrations_leave_one_owner(create_guest, notify):
    users = [create_guest() for _ in range(4)]

    run_concurrently(*[partial(user.register_device, "ExponentPushToken[a]") for user in users])

    assert sum(len(notify(user)) for user in users) == 1


def test_sign_out_removes_only_that_device(sign_in, notify):
    phone, tablet = sign_in(), sign_in()
    phone.register_device()
    push_token = tablet.register_device()

    phone.post("/auth/sign-out")

    assert notify(tablet) == [push_token]


def test_unregistered_device_is_not_notified(guest, notify):
    guest.register_device()

    guest.delete("/device")

    assert notify(guest) == []


def test_malformed_push_token_is_rejected(guest):
    body = {"pushToken": "a", "notifyOrders": True, "notifyAppointments": True, "platform": "ios"}

    assert guest.put("/device", json=body).status_code == 422
