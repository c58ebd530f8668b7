"""Runs background jobs in threads of the development server, without Redis or Celery."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import structlog
from flask import Flask, current_app
from flask.ctx import AppContext

from cranny.jobs.interface import Job
from cranny.jobs.schedule import PERIODIC_JOBS

logger = structlog.get_logger()


class ThreadJobQueue:
    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="job")

    def enqueue(self, job: Job) -> None:
        self._executor.submit(run_job, current_app.app_context(), job)


def run_job(context: AppContext, job: Job) -> None:
    with context:
        try:
            job()
        except Exception:
            logger.exception("job_failed", job=job.__name__)


def repeat_job(app: Flask, job: Job, interval: timedelta) -> None:
    while True:
        run_job(app.app_context(), job)
        time.sleep(interval.total_seconds())


def start_scheduler(app: Flask) -> None:
    for job, interval in PERIODIC_JOBS:
        threading.Thread(target=repeat_job, args=(app, job, interval), daemon=True).start()
