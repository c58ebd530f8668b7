"""Runs jobs as Celery tasks on Redis. A task has the name of its job and no arguments."""

from functools import partial

from celery import Celery
from flask import Flask

from cranny.background_calls import BackgroundCaller
from cranny.jobs.interface import Job
from cranny.jobs.runner import run_job
from cranny.jobs.schedule import PERIODIC_JOBS

CONNECT_TIMEOUT_SECONDS = 2


class CeleryJobQueue:
    """A task that cannot be queued is dropped: the scheduler queues the job again."""

    def __init__(self, redis_url: str) -> None:
        self._celery = Celery("cranny", broker=redis_url, set_as_current=False)
        self._celery.conf.update(
            task_publish_retry=False,
            broker_transport_options={
                "max_retries": 0,
                "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "socket_timeout": CONNECT_TIMEOUT_SECONDS,
            },
        )
        self._caller = BackgroundCaller("jobs", max_pending_count=100)

    def enqueue_job(self, job: Job) -> None:
        self._caller.submit(partial(self._celery.send_task, job.__name__))


def create_celery(app: Flask, redis_url: str) -> Celery:
    """Returns the application of the worker and the scheduler."""
    celery = Celery("cranny", broker=redis_url)
    celery.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "socket_keepalive": True,
        },
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        # The default scheduler writes a state file. Short intervals make that unnecessary.
        beat_scheduler="celery.beat:Scheduler",
    )
    for job, interval in PERIODIC_JOBS:
        task = register_task(celery, app, job)
        seconds = interval.total_seconds()
        celery.add_periodic_task(seconds, celery.signature(task), name=task, expires=seconds)
    return celery


def register_task(celery: Celery, app: Flask, job: Job) -> str:
    """Returns the task's name."""

    @celery.task(name=job.__name__, shared=False)
    def run_task() -> None:
        run_job(app, job)

    return job.__name__
