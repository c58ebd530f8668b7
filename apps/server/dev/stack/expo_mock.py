"""A loopback mock of Expo's push service, written from its documented responses."""

import threading
from typing import Any, Self
from uuid import uuid4

from flask import Flask, request
from flask.typing import ResponseReturnValue
from werkzeug.serving import make_server

from dev.stack.processes import HOST


def describe_result(error_code: str | None) -> dict[str, Any]:
    if error_code is None:
        return {"status": "ok"}
    return {"status": "error", "message": "The push failed.", "details": {"error": error_code}}


class ExpoMock:
    def __init__(self) -> None:
        self.accepted: dict[str, dict[str, Any]] = {}
        """Messages by ticket id."""
        self.ticket_errors: dict[str, str] = {}
        """Error codes by push token."""
        self.receipt_errors: dict[str, str] = {}
        """Error codes by push token."""
        self.has_receipts = True
        self.failure_status: int | None = None
        self.access_token: str | None = None
        app = Flask(__name__)
        app.before_request(self._reject_request)
        app.post("/--/api/v2/push/send")(self._send_messages)
        app.post("/--/api/v2/push/getReceipts")(self._get_receipts)
        self._server = make_server(HOST, 0, app, threaded=True)
        self.url = f"http://{HOST}:{self._server.port}"

    def __enter__(self) -> Self:
        threading.Thread(target=self._server.serve_forever, args=(0.01,), daemon=True).start()
        return self

    def __exit__(self, *exception: object) -> None:
        self._server.shutdown()
        self._server.server_close()

    def find_messages(self, push_token: str) -> list[dict[str, Any]]:
        return [message for message in list(self.accepted.values()) if message["to"] == push_token]

    def _reject_request(self) -> ResponseReturnValue | None:
        authorization = request.headers.get("Authorization")
        if self.access_token and authorization != f"Bearer {self.access_token}":
            return {"errors": [{"code": "UNAUTHORIZED", "message": "Bad token."}]}, 401
        if self.failure_status:
            return {"errors": [{"code": "API_ERROR", "message": "Failed."}]}, self.failure_status
        return None

    def _send_messages(self) -> ResponseReturnValue:
        tickets = []
        for message in request.get_json():
            ticket = describe_result(self.ticket_errors.get(message["to"]))
            if ticket["status"] == "ok":
                ticket["id"] = str(uuid4())
                self.accepted[ticket["id"]] = message
            tickets.append(ticket)
        return {"data": tickets}

    def _get_receipts(self) -> ResponseReturnValue:
        ticket_ids = request.get_json()["ids"] if self.has_receipts else []
        receipts = {
            ticket_id: describe_result(self.receipt_errors.get(self.accepted[ticket_id]["to"]))
            for ticket_id in ticket_ids
            if ticket_id in self.accepted
        }
        return {"data": receipts}
