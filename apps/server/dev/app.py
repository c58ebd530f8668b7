"""The development app: the real application with stand-ins for outside services."""

import email_validator
from apiflask import APIFlask
from flask_cors import CORS

from cranny.app import create_app
from cranny.hosted.factory import create_hosted_advisor, create_hosted_transcriber
from cranny.hosted.settings import HostedSettings
from cranny.live.publisher import SocketChangePublisher
from cranny.live.sockets import TokenCheckingManager, attach_socket_server
from cranny.media.storage import DirectoryStorage
from cranny.native_limits import limit_native_libraries
from cranny.services import Services
from cranny.settings import INSTANCE_DIRECTORY
from cranny.speech.moonshine import MoonshineTranscriber
from cranny.vision.classifier import load_photo_classifier
from dev import appointment_routes, outbox_routes, payment_routes, plan_routes
from dev.jobs import ThreadJobQueue
from dev.payment_provider import FakePaymentProvider
from dev.senders import FakeMailSender, FakePushSender
from dev.settings import DevSettings


def create_dev_app(settings: DevSettings | None = None) -> APIFlask:
    limit_native_libraries()
    settings = settings or DevSettings()
    # Accepts addresses under the reserved `.test` domain.
    email_validator.TEST_ENVIRONMENT = True
    hosted_settings = HostedSettings()
    job_queue = ThreadJobQueue()
    socket_manager = TokenCheckingManager()
    services = Services(
        job_queue=job_queue,
        change_publisher=SocketChangePublisher(socket_manager),
        mail_sender=FakeMailSender(),
        push_sender=FakePushSender(),
        payment_provider=FakePaymentProvider(),
        media_storage=DirectoryStorage(INSTANCE_DIRECTORY / "media"),
        photo_classifier=load_photo_classifier(settings.model_directory),
        transcriber=MoonshineTranscriber(),
        hosted_advisor=create_hosted_advisor(hosted_settings),
        hosted_transcriber=create_hosted_transcriber(hosted_settings),
    )
    app = create_app(settings, services)
    job_queue.app = app
    app.register_blueprint(appointment_routes.blueprint)
    app.register_blueprint(outbox_routes.blueprint)
    app.register_blueprint(plan_routes.blueprint)
    app.register_blueprint(payment_routes.blueprint)
    attach_socket_server(app, socket_manager, async_mode="threading")
    # The browser preview runs on another port. Phones do not need CORS.
    CORS(app, expose_headers=["ETag"], max_age=3600)
    return app
