from concurrent.futures import ThreadPoolExecutor

from cranny.live.interface import Change
from cranny.live.sockets import TokenCheckingManager, emit_change


class LocalChangePublisher:
    """Emits to the sockets of this process, without Redis."""

    def __init__(self, manager: TokenCheckingManager) -> None:
        self._manager = manager
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="live")

    def publish(self, change: Change) -> None:
        self._executor.submit(emit_change, self._manager, change)
