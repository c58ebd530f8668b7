from functools import partial

import socketio

from cranny.background_calls import BackgroundCaller
from cranny.live.interface import Change
from cranny.live.sockets import get_user_room


class SocketChangePublisher:
    """Emits through `manager`: to Redis, or to the sockets of this process."""

    def __init__(self, manager: socketio.Manager) -> None:
        self._manager = manager
        self._caller = BackgroundCaller("live", max_pending_count=1000)

    def publish_change(self, change: Change) -> None:
        payload = {"resource": change.resource, "id": str(change.resource_id)}
        room = get_user_room(change.user_id)
        self._caller.submit(partial(self._manager.emit, "change", payload, "/", room))
