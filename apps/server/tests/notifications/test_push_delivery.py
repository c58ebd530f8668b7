"""The outbox and the Expo adapter against a loopback mock."""

from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from cranny.database import db, get_utc_now
from cranny.notifications.delivery import check_push_receipts, send_due_pushes
from cranny.notifications.expo import ExpoPushSender, ExpoSettings
from cranny.notifications.outbox import queue_push
from dev.stack.expo_mock import ExpoMock


@pytest.fixture
def expo(replace_services):
    with ExpoMock() as mock:
        mock.access_token = "expo-access-token"
        settings = ExpoSettings(url=mock.url, access_token=mock.access_token)
        replace_services(push_sender=ExpoPushSender(settings))
        yield mock


@pytest.fixture
def push_token(guest):
    return guest.register_device()


def commit_push(user):
    with user.app.app_context():
        queue_push(UUID(user.user_id), "orders", "Shipped", "On its way", "/order/1")
        db.session.commit()


def run_later(app, job, minutes=20):
    with time_machine.travel(get_utc_now() + timedelta(minutes=minutes)), app.app_context():
        job()


def test_push_carries_its_text_and_path(expo, guest, push_token):
    commit_push(guest)

    [message] = expo.find_messages(push_token)
    assert (message["title"], message["body"]) == ("Shipped", "On its way")
    assert message["data"] == {"path": "/order/1"}


def test_push_wakes_android_in_the_apps_channel(expo, guest, push_token):
    commit_push(guest)

    [message] = expo.find_messages(push_token)
    assert (message["channelId"], message["priority"]) == ("default", "high")


@pytest.mark.parametrize("status", [401, 429, 503])
def test_failed_request_is_retried(app, expo, guest, push_token, status):
    expo.failure_status = status
    commit_push(guest)
    expo.failure_status = None

    run_later(app, send_due_pushes)

    assert len(expo.find_messages(push_token)) == 1


@pytest.mark.parametrize(
    ("error_code", "expected_count"), [("MessageRateExceeded", 1), ("MessageTooBig", 0)]
)
def test_only_a_temporary_ticket_error_is_retried(
    app, expo, guest, push_token, error_code, expected_count
):
    expo.ticket_errors[push_token] = error_code
    commit_push(guest)
    expo.ticket_errors.clear()

    run_later(app, send_due_pushes)

    assert len(expo.accepted) == expected_count


def test_unsent_push_does_not_reach_the_phones_next_user(
    app, expo, guest, push_token, create_guest
):
    expo.failure_status = 503
    commit_push(guest)
    expo.failure_status = None
    create_guest().register_device(push_token)

    run_later(app, send_due_pushes)

    assert expo.accepted == {}


def test_dead_token_in_a_ticket_removes_the_device(expo, guest, push_token, read_database):
    expo.ticket_errors[push_token] = "DeviceNotRegistered"

    commit_push(guest)

    assert read_database()["devices"] == []


@pytest.mark.parametrize(
    ("error_code", "expected_device_count"),
    [(None, 1), ("InvalidCredentials", 1), ("DeviceNotRegistered", 0)],
)
def test_only_a_dead_token_in_a_receipt_removes_the_device(
    app, expo, guest, push_token, read_database, error_code, expected_device_count
):
    expo.receipt_errors[push_token] = error_code
    commit_push(guest)
    commit_push(guest)

    run_later(app, check_push_receipts)

    rows = read_database()
    assert (len(rows["devices"]), rows["push_tickets"]) == (expected_device_count, [])


@pytest.mark.parametrize(("minutes", "expected_ticket_count"), [(20, 1), (25 * 60, 0)])
def test_missing_receipt_is_awaited_for_a_day(
    app, expo, guest, push_token, read_database, minutes, expected_ticket_count
):
    expo.has_receipts = False
    commit_push(guest)

    run_later(app, check_push_receipts, minutes)

    assert len(read_database()["push_tickets"]) == expected_ticket_count


def test_tickets_survive_a_failed_receipt_request(app, expo, guest, push_token, read_database):
    commit_push(guest)
    expo.failure_status = 503

    run_later(app, check_push_receipts)

    assert len(read_database()["push_tickets"]) == 1
