"""The Socket.IO server. A client connects with `auth: {token}` and receives `change` events."""

from typing import Any
from uuid import UUID

import socketio
from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from sqlalchemy.exc import OperationalError

from cranny.accounts.tokens import find_token_user
from cranny.errors import ErrorCode

MAX_PACKET_BYTES = 4096


class TokenCheckingManager(socketio.Manager):  # type: ignore[misc]
    """Disconnects the sockets whose token was revoked, before each event to their room."""

    app: Flask

    def emit(self, event: str, data: Any, namespace: str, room: str, **options: Any) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            with self.app.app_context():
                user = find_token_user(self.server.get_session(socket_id)["token"])
            if user is None:
                self.server.disconnect(socket_id, ignore_queue=True)
        super().emit(event, data, namespace, room, **options)


class RedisTokenCheckingManager(socketio.RedisManager, TokenCheckingManager):  # type: ignore[misc]
    """RedisManager passes the events that it receives to the next class in this list."""


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def attach_socket_server(app: Flask, manager: TokenCheckingManager, async_mode: str) -> SocketIO:
    manager.app = app
    socket_server = SocketIO(
        app,
        client_manager=manager,
        async_mode=async_mode,
        # Without long polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # Any origin is safe, because a token authenticates a socket and no cookie does.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
    )

    def accept_connection(auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            user = find_token_user(token) if isinstance(token, str) and token.isascii() else None
        except OperationalError:
            raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value) from None
        if user is None:
            raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED.value)
        socket_server.server.save_session(request.sid, {"token": token})  # type: ignore[attr-defined]
        join_room(get_user_room(user.id))

    socket_server.on_event("connect", accept_connection)
    return socket_server
