"""Takes calls to Redis off the request's thread, so that an outage does not slow requests."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore

import structlog

logger = structlog.get_logger()


class BackgroundCaller:
    """Makes calls in order on one thread. Beyond `max_pending_count`, new calls are dropped."""

    def __init__(self, name: str, max_pending_count: int) -> None:
        self._name = name
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix=name)
        self._capacity = BoundedSemaphore(max_pending_count)

    def submit(self, call: Callable[[], object]) -> None:
        if self._capacity.acquire(blocking=False):
            self._executor.submit(self._run, call)
        else:
            logger.warning("background_call_dropped", caller=self._name)

    def _run(self, call: Callable[[], object]) -> None:
        try:
            call()
        except Exception as error:
            error_type = type(error).__name__
            logger.warning("background_call_failed", caller=self._name, error_type=error_type)
        finally:
            self._capacity.release()
