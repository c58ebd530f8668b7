import pytest
from sqlalchemy.exc import DatabaseError

from cranny.database import db
from tests.api_client import get_error_code


def test_health_needs_no_token(client):
    assert client.get("/health").status_code == 200


def test_openapi_document_needs_no_token(client):
    assert "/conversations" in client.get("/openapi.json").json["paths"]


@pytest.mark.parametrize(
    ("body", "status", "code"),
    [
        (b'{"id": ', 400, "bad_request"),
        (b"\xff\xfe\xfd", 400, "bad_request"),
        (b"[" * 100_000, 400, "bad_request"),
        (b"[]", 422, "validation_failed"),
        (b" " * 600_000, 413, "payload_too_large"),
    ],
    ids=["truncated", "binary", "deeply_nested", "array", "oversized"],
)
def test_bad_body_gets_an_error_code(guest, body, status, code):
    response = guest.post("/conversations", data=body, content_type="application/json")

    assert (response.status_code, get_error_code(response)) == (status, code)


@pytest.mark.parametrize(("is_connection_lost", "status"), [(True, 503), (False, 500)])
def test_driver_error_is_a_503_only_for_a_lost_connection(
    client, monkeypatch, is_connection_lost, status
):
    def raise_driver_error(statement):
        raise DatabaseError("SELECT 1", {}, Exception(), connection_invalidated=is_connection_lost)

    monkeypatch.setattr(db.session, "execute", raise_driver_error)
    response = client.get("/health")
    monkeypatch.undo()

    assert response.status_code == status


def test_unknown_path_uses_the_error_shape(client):
    assert client.get("/unknown").json["error"].keys() == {"code", "message", "details"}


def test_requests_over_the_limit_are_refused(app, guest, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "rate_limit_multiplier", 1)

    responses = [guest.upload_file(b"not a photo") for _ in range(31)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
