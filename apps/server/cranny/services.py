"""The external services that an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from cranny.hosted.interface import HostedAdvisor
from cranny.jobs.interface import JobQueue
from cranny.live.interface import ChangePublisher
from cranny.media.storage import MediaStorage
from cranny.notifications.interface import MailSender, PushSender
from cranny.payments.interface import PaymentProvider
from cranny.settings import Settings
from cranny.speech.interface import Transcriber
from cranny.vision.interface import PhotoClassifier


@dataclass(frozen=True, kw_only=True)
class Services:
    job_queue: JobQueue
    change_publisher: ChangePublisher
    mail_sender: MailSender
    push_sender: PushSender
    payment_provider: PaymentProvider
    media_storage: MediaStorage
    photo_classifier: PhotoClassifier
    transcriber: Transcriber
    hosted_advisor: HostedAdvisor | None = None
    hosted_transcriber: Transcriber | None = None


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
