"""The development app: the real application with stand-ins for outside services."""

from apiflask import APIFlask
from flask_cors import CORS

from cranny.app import create_app
from cranny.live.sockets import TokenCheckingManager, attach_socket_server
from cranny.media.storage import DirectoryStorage
from cranny.services import Services
from cranny.settings import INSTANCE_DIRECTORY
from cranny.speech.moonshine import MoonshineTranscriber
from cranny.vision.classifier import load_photo_classifier
from dev import payment_routes, plan_routes
from dev.jobs import ThreadJobQueue
from dev.live import LocalChangePublisher
from dev.payment_provider import FakePaymentProvider
from dev.senders import FakeMailSender, FakePushSender
from dev.settings import DevSettings


def create_dev_app(settings: DevSettings | None = None) -> APIFlask:
    settings = settings or DevSettings()
    socket_manager = TokenCheckingManager()
    services = Services(
        job_queue=ThreadJobQueue(),
        change_publisher=LocalChangePublisher(socket_manager),
        mail_sender=FakeMailSender(),
        push_sender=FakePushSender(),
        payment_provider=FakePaymentProvider(),
        media_storage=DirectoryStorage(INSTANCE_DIRECTORY / "media"),
        photo_classifier=load_photo_classifier(settings.model_directory),
        transcriber=MoonshineTranscriber(),
    )
    app = create_app(settings, services)
    app.register_blueprint(plan_routes.blueprint)
    app.register_blueprint(payment_routes.blueprint)
    attach_socket_server(app, socket_manager, async_mode="threading")
    # The browser preview runs on another port. Phones do not need CORS.
    CORS(app, expose_headers=["ETag"], max_age=3600)
    return app
