from collections.abc import Callable
from typing import Protocol

Job = Callable[[], None]
"""A function that finds its own work in the database, commits, and is safe to run twice."""


class JobQueue(Protocol):
    def enqueue_job(self, job: Job) -> None:
        """Requests an early run of a job in PERIODIC_JOBS. Neither blocks nor raises."""
