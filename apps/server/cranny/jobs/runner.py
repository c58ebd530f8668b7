import structlog
from flask import Flask

from cranny.jobs.interface import Job

logger = structlog.get_logger()


def run_job(app: Flask, job: Job) -> None:
    """Logs a failure. The job's work stays in the database, so its next run is the retry."""
    with app.app_context(), structlog.contextvars.bound_contextvars(job=job.__name__):
        try:
            job()
        except Exception:
            logger.exception("job_failed")
