"""The production entry: builds the application with real services, or raises SettingsError."""

from collections.abc import Collection

import socketio
from apiflask import APIFlask

import cranny.app
from cranny.hosted.factory import create_hosted_advisor, create_hosted_transcriber
from cranny.hosted.settings import HostedSettings
from cranny.jobs.celery_jobs import CeleryJobQueue
from cranny.live.publisher import SocketChangePublisher
from cranny.localization import Locale
from cranny.media.s3 import S3Settings, S3Storage
from cranny.media.storage import DirectoryStorage, MediaStorage
from cranny.native_limits import limit_native_libraries
from cranny.notifications.expo import ExpoPushSender, ExpoSettings
from cranny.notifications.smtp import SmtpMailSender, SmtpSettings
from cranny.payments.stripe_checkout import StripeCheckout, StripeSettings
from cranny.production_settings import MediaDirectorySettings, ProductionSettings, read_settings
from cranny.services import Services
from cranny.speech.interface import TranscriberUnavailableError
from cranny.speech.moonshine import MoonshineTranscriber
from cranny.system.logs import configure_logging, register_request_logging
from cranny.vision.classifier import UnavailablePhotoClassifier, load_photo_classifier
from cranny.warm_up import warm_up_app

PUBLISH_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}


class UnavailableTranscriber:
    @property
    def languages(self) -> Collection[Locale]:
        return ()

    def transcribe_audio(self, audio: bytes, locale: Locale) -> str:
        raise TranscriberUnavailableError("This process loads no speech model.")


def create_app(*, load_models: bool = False) -> APIFlask:
    """`flask --app cranny.production` and the Celery processes call this, without models."""
    settings = read_settings(ProductionSettings)
    configure_logging(settings.log_level)
    app = cranny.app.create_app(settings, create_services(settings, load_models=load_models))
    register_request_logging(app)
    return app


def create_api_app() -> APIFlask:
    """What gunicorn serves."""
    app = create_app(load_models=True)
    warm_up_app(app)
    return app


def create_services(settings: ProductionSettings, *, load_models: bool) -> Services:
    limit_native_libraries()
    hosted_settings = read_settings(HostedSettings)
    redis_manager = socketio.RedisManager(
        settings.redis_url, write_only=True, redis_options=PUBLISH_OPTIONS
    )
    return Services(
        job_queue=CeleryJobQueue(settings.redis_url),
        change_publisher=SocketChangePublisher(redis_manager),
        mail_sender=SmtpMailSender(read_settings(SmtpSettings)),
        push_sender=ExpoPushSender(read_settings(ExpoSettings)),
        payment_provider=StripeCheckout(read_settings(StripeSettings)),
        media_storage=create_media_storage(settings),
        hosted_advisor=create_hosted_advisor(hosted_settings),
        hosted_transcriber=create_hosted_transcriber(hosted_settings),
        photo_classifier=(
            load_photo_classifier(settings.model_directory)
            if load_models
            else UnavailablePhotoClassifier()
        ),
        transcriber=MoonshineTranscriber() if load_models else UnavailableTranscriber(),
    )


def create_media_storage(settings: ProductionSettings) -> MediaStorage:
    if settings.media_storage == "s3":
        return S3Storage(read_settings(S3Settings))
    return DirectoryStorage(read_settings(MediaDirectorySettings).media_directory)
