"""What Celery loads: `celery --app cranny.worker worker` and `celery --app cranny.worker beat`."""

from celery import signals

from cranny.jobs.celery_jobs import create_celery
from cranny.production import create_app
from cranny.production_settings import ProductionSettings, read_settings
from cranny.system.logs import configure_logging

settings = read_settings(ProductionSettings)
app = create_celery(create_app(), settings.redis_url)


@signals.setup_logging.connect
def set_up_logging(**arguments: object) -> None:
    """While this signal has a receiver, Celery does not install its own log format."""
    configure_logging(settings.log_level)
