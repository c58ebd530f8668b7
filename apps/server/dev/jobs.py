"""Runs background jobs in threads of the development server, without Redis or Celery."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from flask import Flask

from cranny.jobs.interface import Job
from cranny.jobs.runner import run_job
from cranny.jobs.schedule import PERIODIC_JOBS


class ThreadJobQueue:
    app: Flask

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="job")

    def enqueue_job(self, job: Job) -> None:
        self._executor.submit(run_job, self.app, job)


def repeat_job(app: Flask, job: Job, interval: timedelta) -> None:
    while True:
        run_job(app, job)
        time.sleep(interval.total_seconds())


def start_scheduler(app: Flask) -> None:
    for job, interval in PERIODIC_JOBS:
        threading.Thread(target=repeat_job, args=(app, job, interval), daemon=True).start()
