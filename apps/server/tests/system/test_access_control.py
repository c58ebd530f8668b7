"""Checks every operation in the OpenAPI file, so a new endpoint is covered without a new test."""

import json
import re

import pytest

from cranny.settings import SERVER_DIRECTORY
from tests.api_client import create_id
from tests.user_records import ADDRESS, COUNT, create_records, read_row_ids

DOCUMENT = json.loads((SERVER_DIRECTORY / "../../packages/api-client/openapi.json").read_text())
OPERATIONS = [(method.upper(), path) for path, item in DOCUMENT["paths"].items() for method in item]
PUBLIC_OPERATIONS = {
    ("GET", "/health"),
    ("GET", "/ready"),
    ("POST", "/auth/guest"),
    ("POST", "/auth/code"),
    ("POST", "/auth/verify"),
    ("GET", "/assets/{asset_id}"),
    ("GET", "/ebooks/{file_id}.pdf"),
    ("GET", "/legal-pages"),
}
SHARED_RECORD_PARAMETERS = {"product_id"}
REQUEST_BODIES = {
    "AddressIn": ADDRESS,
    "CorrectionIn": {"id": create_id()},
    "CountIn": COUNT,
    "MessageIn": {"id": create_id(), "text": "ants"},
    "StepIn": {"isDone": True, "changedAt": "2030-01-01T00:00:00Z"},
    "WithdrawalIn": {"id": create_id(), "name": "Customer", "receiptEmail": "user@example.com"},
}


def find_owned_parameters(path):
    return set(re.findall(r"{(\w+)}", path)) - SHARED_RECORD_PARAMETERS


PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if operation not in PUBLIC_OPERATIONS]
RECORD_OPERATIONS = [
    (method, path) for method, path in PRIVATE_OPERATIONS if find_owned_parameters(path)
]
LIST_PATHS = [path for method, path in PRIVATE_OPERATIONS if method == "GET" and "{" not in path]


def fill_parameters(path):
    return re.sub(r"{\w+}", create_id(), path)


def get_request_body(method, path):
    request_body = DOCUMENT["paths"][path][method.lower()].get("requestBody")
    if request_body is None:
        return None
    reference = request_body["content"]["application/json"]["schema"]["$ref"]
    return REQUEST_BODIES[reference.rpartition("/")[2]]


def test_openapi_file_lists_the_served_operations(client):
    paths = client.get("/openapi.json").json["paths"]

    assert {(method.upper(), path) for path in paths for method in paths[path]} == set(OPERATIONS)


def test_every_private_operation_needs_a_token(client):
    statuses = {
        (method, path): client.open(fill_parameters(path), method=method).status_code
        for method, path in PRIVATE_OPERATIONS
    }

    assert statuses == dict.fromkeys(PRIVATE_OPERATIONS, 401)


def test_every_private_operation_rejects_a_revoked_token(sign_in):
    account = sign_in()
    account.post("/auth/sign-out")

    statuses = {
        (method, path): account.request(method, fill_parameters(path)).status_code
        for method, path in PRIVATE_OPERATIONS
    }

    assert statuses == dict.fromkeys(PRIVATE_OPERATIONS, 401)


@pytest.mark.parametrize(("method", "path"), RECORD_OPERATIONS)
def test_only_the_owner_reaches_a_record(guest, create_guest, read_database, method, path):
    ids = create_records(guest)
    assert find_owned_parameters(path) <= ids.keys(), "create_records lacks a path parameter"
    url, body = path.format(**ids), get_request_body(method, path)
    other_user = create_guest()
    expected_rows = read_database()

    assert other_user.request(method, url, json=body).status_code == 404
    assert read_database() == expected_rows
    # 409: the record was found, and its status does not allow the operation.
    assert guest.request(method, url, json=body).status_code in {200, 204, 409}


def test_no_list_contains_another_users_record(app, guest, create_guest):
    create_records(guest)
    private_ids = {guest.user_id}.union(*read_row_ids(app, guest.user_id).values())
    other_user = create_guest()

    for path in LIST_PATHS:
        with other_user.get(path) as response:
            assert response.status_code == 200, path
            assert not [row_id for row_id in private_ids if row_id.encode() in response.data], path


def test_another_users_id_in_a_request_body_returns_no_record(guest, create_guest):
    ids = create_records(guest)
    order = guest.get(f"/orders/{ids['order_id']}").json
    other_user = create_guest()
    photo_urls = [f"/media/{ids['media_id']}"]

    responses = [
        other_user.post("/conversations", json={"id": ids["conversation_id"]}),
        other_user.post("/orders", json=order),
        other_user.send_message(other_user.create_conversation(), "", imageUrls=photo_urls),
    ]

    assert [response.status_code for response in responses] == [404, 404, 422]
