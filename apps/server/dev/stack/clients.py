"""Clients that use a running server as the app does."""

from typing import Any
from uuid import uuid4

import requests
import socketio

from dev.senders import find_code
from dev.stack.processes import wait_until
from dev.stack.smtp_server import SmtpServer

TIMEOUT_SECONDS = 30


class HttpUser:
    """A guest, until `sign_in` is called. `address` is the client's IP address at the proxy."""

    def __init__(self, api_url: str, address: str = "192.0.2.1") -> None:
        self._api_url = api_url
        self._session = requests.Session()
        self._session.headers["X-Forwarded-For"] = address
        self._start_session(self.request("POST", "/auth/guest", json={}))

    def request(self, method: str, path: str, **options: Any) -> requests.Response:
        url = f"{self._api_url}{path}"
        return self._session.request(method, url, timeout=TIMEOUT_SECONDS, **options)

    def sign_in(self, email: str, smtp: SmtpServer) -> str:
        """Returns the code that it used."""
        earlier_count = len(smtp.find_messages(email))
        self.request("POST", "/auth/code", json={"email": email}).raise_for_status()
        [message] = wait_until(lambda: smtp.find_messages(email)[earlier_count:])
        code = str(find_code(message.get_content()))
        self._start_session(
            self.request("POST", "/auth/verify", json={"email": email, "code": code})
        )
        return code

    def start_conversation(self, text: str) -> str:
        """Returns the conversation's id."""
        conversation_id = str(uuid4())
        self.request("POST", "/conversations", json={"id": conversation_id}).raise_for_status()
        path = f"/conversations/{conversation_id}/messages"
        self.request("POST", path, json={"id": str(uuid4()), "text": text}).raise_for_status()
        return conversation_id

    def _start_session(self, response: requests.Response) -> None:
        response.raise_for_status()
        self.token: str = response.json()["token"]
        self.user_id: str = response.json()["user"]["id"]
        self._session.headers["Authorization"] = f"Bearer {self.token}"


class LiveClient:
    """Collects `change` events. Raises ConnectionRefusedError with the server's reason."""

    def __init__(self, url: str, auth: object) -> None:
        self.changes: list[dict[str, str]] = []
        self.socket = socketio.Client(reconnection=False, handle_sigint=False)
        self.socket.on("change", self.changes.append)
        refusals: list[object] = []
        self.socket.on("connect_error", refusals.append)
        try:
            self.socket.connect(
                url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
            )
        except socketio.exceptions.ConnectionError as error:
            raise ConnectionRefusedError(refusals) from error
