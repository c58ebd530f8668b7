"""The Socket.IO server. A client connects with `auth: {token}` and receives `change` events."""

from typing import Any
from uuid import UUID

import socketio
from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from cranny.accounts.tokens import decode_session_id, find_token_user, is_session_active
from cranny.database import db
from cranny.errors import ErrorCode

MAX_PACKET_BYTES = 4096


class TokenCheckingManager(socketio.Manager):  # type: ignore[misc]
    """Disconnects the sockets whose token was revoked, before each event to their room."""

    engine: Engine

    def emit(self, event: str, data: Any, namespace: str, room: str, **options: Any) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            session_id = self.server.get_session(socket_id)["session_id"]
            with self.engine.connect() as connection:
                is_active = is_session_active(connection, session_id)
            if not is_active:
                self.server.disconnect(socket_id, ignore_queue=True)
        super().emit(event, data, namespace, room, **options)


class RedisTokenCheckingManager(socketio.RedisManager, TokenCheckingManager):  # type: ignore[misc]
    """RedisManager passes the events that it receives to the next class in this list."""


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def attach_socket_server(app: Flask, manager: TokenCheckingManager, async_mode: str) -> SocketIO:
    with app.app_context():
        # Autocommit saves each event the round trips of BEGIN and ROLLBACK.
        manager.engine = db.engine.execution_options(isolation_level="AUTOCOMMIT")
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
        if not isinstance(token, str) or not token.isascii():
            raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED.value)
        try:
            user = find_token_user(token)
        except OperationalError:
            raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value) from None
        if user is None:
            raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED.value)
        socket_session = {"session_id": decode_session_id(token)}
        socket_server.server.save_session(request.sid, socket_session)  # type: ignore[attr-defined]
        join_room(get_user_room(user.id))

    socket_server.on_event("connect", accept_connection)
    return socket_server
