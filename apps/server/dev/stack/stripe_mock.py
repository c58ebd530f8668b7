"""A loopback server for the part of Stripe's API that the adapter calls."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread
from typing import Any
from uuid import uuid4

import stripe
from flask import Flask, Response, request
from flask.typing import ResponseReturnValue
from werkzeug.serving import make_server

SECRET_KEY = "sk_test_mock"
WEBHOOK_SECRET = "whsec_mock"

JsonObject = dict[str, Any]


def create_error(status: int, message: str) -> tuple[JsonObject, int]:
    error_type = "api_error" if status >= 500 else "invalid_request_error"
    return {"error": {"type": error_type, "message": message}}, status


def read_metadata(prefix: str) -> dict[str, str]:
    return {
        key.removeprefix(f"{prefix}[").removesuffix("]"): value
        for key, value in request.form.items()
        if key.startswith(f"{prefix}[")
    }


def build_webhook(
    event_type: str,
    stripe_object: JsonObject,
    secret: str = WEBHOOK_SECRET,
    timestamp: int | None = None,
) -> JsonObject:
    """Returns the `data` and `headers` of a signed webhook request."""
    event = {"id": f"evt_{uuid4().hex}", "object": "event", "type": event_type}
    body = json.dumps(event | {"data": {"object": stripe_object}})
    signature = stripe.WebhookSignature.generate_signature_header(body, secret, timestamp)
    return {"data": body, "headers": {"Stripe-Signature": signature}}


class StripeMock:
    def __init__(self) -> None:
        self.url = ""
        self.is_down = False
        self.loses_responses = False
        self.sessions: dict[str, JsonObject] = {}
        self.session_parameters: dict[str, dict[str, str]] = {}
        self.intent_metadata: dict[str, dict[str, str]] = {}
        self.refunds: list[JsonObject] = []
        self.responses_by_idempotency_key: dict[str | None, JsonObject | None] = {}
        self.app = Flask(__name__)
        self.app.before_request(self.check_request)
        self.app.after_request(self.finish_response)
        self.app.post("/v1/checkout/sessions")(self.create_session)
        self.app.get("/v1/checkout/sessions/<session_id>")(self.get_session)
        self.app.post("/v1/checkout/sessions/<session_id>/expire")(self.expire_session)
        self.app.get("/v1/refunds")(self.list_refunds)
        self.app.post("/v1/refunds")(self.create_refund)

    @property
    def settings(self) -> dict[str, str]:
        """The environment variables that point the production entry at this mock."""
        return {
            "STRIPE_API_URL": self.url,
            "STRIPE_SECRET_KEY": SECRET_KEY,
            "STRIPE_WEBHOOK_SECRET": WEBHOOK_SECRET,
        }

    def check_request(self) -> ResponseReturnValue | None:
        if self.is_down:
            return create_error(503, "Unavailable.")
        if request.headers.get("Authorization") != f"Bearer {SECRET_KEY}":
            return create_error(401, "Invalid API key.")
        return self.responses_by_idempotency_key.get(request.headers.get("Idempotency-Key"))

    def finish_response(self, response: Response) -> Response:
        if request.method == "POST" and response.status_code == 200:
            self.responses_by_idempotency_key[request.headers["Idempotency-Key"]] = response.json
            if self.loses_responses:
                response = self.app.make_response(create_error(504, "Gateway timeout."))
        response.headers["Stripe-Should-Retry"] = "false"
        return response

    def create_session(self) -> ResponseReturnValue:
        if any(key.startswith("payment_method_types") for key in request.form):
            return create_error(400, "Received unknown parameter: payment_method_types")
        session_id = f"cs_test_{uuid4().hex}"
        self.session_parameters[session_id] = request.form.to_dict()
        self.intent_metadata[session_id] = read_metadata("payment_intent_data[metadata]")
        self.sessions[session_id] = {
            "id": session_id,
            "object": "checkout.session",
            "status": "open",
            "payment_status": "unpaid",
            "payment_intent": None,
            "url": f"{self.url}/pay/{session_id}",
            "metadata": read_metadata("metadata"),
        }
        return self.get_session(session_id)

    def get_session(self, session_id: str) -> ResponseReturnValue:
        if session_id not in self.sessions:
            return create_error(404, "No such checkout.session.")
        session = self.sessions[session_id]
        if session["payment_intent"] and request.values.get("expand[0]") != "payment_intent":
            return session | {"payment_intent": session["payment_intent"]["id"]}
        return session

    def expire_session(self, session_id: str) -> ResponseReturnValue:
        if self.sessions[session_id]["status"] != "open":
            return create_error(400, "Only open sessions can be expired.")
        self.sessions[session_id] |= {"status": "expired", "url": None}
        return self.get_session(session_id)

    def list_refunds(self) -> JsonObject:
        intent_id = request.args["payment_intent"]
        refunds = [refund for refund in self.refunds if refund["payment_intent"] == intent_id]
        return {"object": "list", "url": "/v1/refunds", "has_more": False, "data": refunds}

    def create_refund(self) -> JsonObject:
        refund = {
            "id": f"re_{uuid4().hex}",
            "object": "refund",
            "status": "succeeded",
            "amount": int(request.form["amount"]),
            "payment_intent": request.form["payment_intent"],
            "metadata": read_metadata("metadata"),
        }
        self.refunds.append(refund)
        return refund

    def set_intent(
        self, session_id: str, status: str, error: JsonObject | None = None
    ) -> JsonObject:
        intent = {
            "id": session_id.replace("cs_test", "pi"),
            "object": "payment_intent",
            "status": status,
            "last_payment_error": error,
            "metadata": self.intent_metadata[session_id],
        }
        self.sessions[session_id]["payment_intent"] = intent
        return intent

    def complete_session(self, session_id: str, *, is_paid: bool = True) -> JsonObject:
        """Acts as a customer who submits the page, and returns the webhook request."""
        intent = self.set_intent(session_id, "succeeded" if is_paid else "processing")
        session = self.sessions[session_id]
        payment_status = "paid" if is_paid else "unpaid"
        session |= {"status": "complete", "payment_status": payment_status, "url": None}
        return build_webhook(
            "checkout.session.completed", session | {"payment_intent": intent["id"]}
        )

    def decline_card(self, session_id: str) -> JsonObject:
        """Leaves the session open for another card, and returns the webhook request."""
        error = {"type": "card_error", "code": "card_declined"}
        intent = self.set_intent(session_id, "requires_payment_method", error)
        return build_webhook("payment_intent.payment_failed", intent)


@contextmanager
def serve_stripe_mock() -> Iterator[StripeMock]:
    mock = StripeMock()
    server = make_server("127.0.0.1", 0, mock.app, threaded=True)
    mock.url = f"http://127.0.0.1:{server.port}"
    thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    try:
        yield mock
    finally:
        server.shutdown()
        thread.join()
