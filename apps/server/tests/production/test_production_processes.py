"""The production entry under gunicorn and Celery, on an empty database and its own Redis."""

import json
import shutil
from contextlib import contextmanager
from uuid import uuid4

import pytest
import requests
from redis import Redis

from dev.databases import create_database_if_missing, drop_database, rename_database_url
from dev.settings import DevSettings
from dev.stack.clients import HttpUser, LiveClient
from dev.stack.processes import wait_until
from dev.stack.production import ProductionStack

pytestmark = pytest.mark.skipif(
    not shutil.which("redis-server"), reason="`redis-server` is not on PATH"
)

PUSH_TOKEN = "ExponentPushToken[production]"
INSPECTION_SCRIPT = """
import json, sys
import cranny.live.app, cranny.worker
from cranny.production import create_app

app = create_app()
services = vars(app.extensions["services"]).values()
print(json.dumps({
    "packages": [name.partition(".")[0] for name in sys.modules],
    "routes": [rule.rule for rule in app.url_map.iter_rules()],
    "commands": list(app.cli.commands),
    "services": [type(service).__name__ for service in services],
}))
"""
APPOINTMENT_SCRIPT = """
import sys
from cranny.appointments.schemas import AppointmentDraft
from cranny.appointments.service import create_appointment
from cranny.production import create_app

with create_app().app_context():
    create_appointment(sys.argv[1], AppointmentDraft(starts_at="2030-01-01T09:00Z", topic="Visit"))
"""


@pytest.fixture(scope="module")
def stack(tmp_path_factory):
    database_url = rename_database_url(DevSettings().database_url, f"cranny_test_{uuid4().hex[:8]}")
    create_database_if_missing(database_url)
    try:
        with ProductionStack(database_url, tmp_path_factory.mktemp("production")) as stack:
            stack.run_command("db", "upgrade")
            stack.run_command("content", "load")
            yield stack
    finally:
        drop_database(database_url)


@pytest.fixture(scope="module")
def api(stack):
    return stack.start_api()


@pytest.fixture(scope="module")
def worker(stack):
    return stack.start_worker()


@pytest.fixture(scope="module")
def sockets(stack):
    return stack.start_sockets()


@pytest.fixture(scope="module")
def inspection(stack):
    return json.loads(stack.run_python("-c", INSPECTION_SCRIPT))


@pytest.fixture
def user(api):
    return HttpUser(api.url)


@pytest.fixture
def connect(sockets):
    clients = []

    def connect_client(user):
        clients.append(LiveClient(sockets.url, {"token": user.token}))
        return clients[-1]

    yield connect_client
    for client in clients:
        client.socket.disconnect()


@contextmanager
def stop_redis(stack):
    stack.redis.kill()
    try:
        yield
    finally:
        stack.redis.start()


def create_email():
    return f"{uuid4().hex}@example.com"


def test_nothing_from_dev_is_loaded(inspection):
    assert "cranny" in inspection["packages"]
    assert not {"dev", "tests", "flask_cors", "aiosmtpd"} & set(inspection["packages"])


def test_no_dev_route_is_reachable(inspection, user):
    assert not [route for route in inspection["routes"] if route.startswith("/dev/")]
    assert user.request("GET", "/dev/mail").status_code == 404


def test_worker_and_commands_load_no_model(inspection):
    assert {"UnavailablePhotoClassifier", "UnavailableTranscriber"} <= set(inspection["services"])


def test_documented_commands_exist(inspection):
    assert {"db", "content", "models"} <= set(inspection["commands"])


def test_api_loads_the_speech_model(user):
    assert user.request("GET", "/capabilities").json()["transcriptionLanguages"] == ["en"]


def test_api_refuses_to_start_without_a_setting(stack, monkeypatch):
    monkeypatch.delitem(stack.environment, "SMTP_HOST")

    with pytest.raises(RuntimeError, match="SMTP_HOST: Field required"):
        stack.start_api()


def test_api_is_ready(user):
    assert user.request("GET", "/ready").json() == {"status": "ok"}


def test_worker_mails_the_sign_in_code(stack, worker, user):
    email = create_email()

    user.sign_in(email, stack.smtp)

    assert user.request("GET", "/account").json()["email"] == email


def test_worker_sends_a_push(stack, worker, user):
    toggles = {"notifyOrders": False, "notifyAppointments": True}
    user.request("PUT", "/device", json={"pushToken": PUSH_TOKEN, "platform": "ios", **toggles})

    stack.run_python("-c", APPOINTMENT_SCRIPT, user.user_id)

    [message] = wait_until(lambda: stack.expo.find_messages(PUSH_TOKEN))
    assert message["title"] == "You have a new appointment"


def test_request_is_logged_as_json_under_its_id(api, user):
    request_id = user.request("GET", "/account").headers["X-Request-Id"]

    [line] = [line for line in api.read_log().splitlines() if request_id in line]
    assert (json.loads(line)["route"], json.loads(line)["status"]) == ("/account", 200)


def test_logs_contain_no_token_code_address_or_text(stack, api, worker, user):
    email = create_email()
    code = user.sign_in(email, stack.smtp)
    user.start_conversation("confidential beetles")
    user.request("GET", "/products?search=confidential")

    logs = api.read_log() + worker.read_log()

    assert [value for value in [user.token, code, email, "confidential"] if value in logs] == []


def test_rate_limit_follows_the_address_that_the_proxy_reports(api):
    def request_code(forwarded_for):
        headers = {"X-Forwarded-For": forwarded_for}
        return requests.post(f"{api.url}/auth/code", json={}, headers=headers).status_code

    # A client can set the first address itself. The proxy appends the real one.
    statuses = [request_code(f"198.51.100.{number}, 203.0.113.1") for number in range(31)]

    assert statuses == [422] * 30 + [429]
    assert request_code("203.0.113.2") == 422


def test_rate_limit_is_counted_in_redis(stack, api):
    HttpUser(api.url, address="203.0.113.3")

    with Redis.from_url(stack.environment["REDIS_URL"]) as redis:
        assert redis.keys("*203.0.113.3*")


def test_socket_receives_only_its_users_changes(api, user, connect):
    client = connect(user)

    HttpUser(api.url).start_conversation("ants")
    conversation_id = user.start_conversation("ants")

    assert wait_until(lambda: client.changes) == [
        {"resource": "conversation", "id": conversation_id}
    ]


@pytest.mark.parametrize("auth", [None, "text", {"token": 1}, {"token": "not-a-token"}])
def test_socket_without_a_valid_token_is_refused(sockets, auth):
    with pytest.raises(ConnectionRefusedError, match="unauthorized"):
        LiveClient(sockets.url, auth)


def test_sign_out_disconnects_only_that_devices_socket(stack, api, worker, connect):
    email = create_email()
    phone, tablet = HttpUser(api.url), HttpUser(api.url)
    phone.sign_in(email, stack.smtp)
    tablet.sign_in(email, stack.smtp)
    phone_client, tablet_client = connect(phone), connect(tablet)

    phone.request("POST", "/auth/sign-out")
    conversation_id = tablet.start_conversation("ants")

    wait_until(lambda: {"resource": "conversation", "id": conversation_id} in tablet_client.changes)
    wait_until(lambda: not phone_client.socket.connected)
    assert phone_client.changes == []


def test_advisor_answers_while_redis_is_down(stack, user):
    with stop_redis(stack):
        conversation_id = user.start_conversation("ants")
        messages = user.request("GET", f"/conversations/{conversation_id}/messages").json()
        readiness = user.request("GET", "/ready").json()

    assert messages["items"][0]["role"] == "advisor"
    assert readiness == {"status": "degraded"}


def test_scheduler_sends_mail_that_was_due_during_a_redis_outage(stack, api, worker, user):
    email = create_email()
    with stop_redis(stack):
        response = user.request("POST", "/auth/code", json={"email": email})
        wait_until(lambda: "background_call_failed" in api.read_log())

    stack.start_scheduler()

    assert response.status_code == 204
    assert len(wait_until(lambda: stack.smtp.find_messages(email))) == 1
