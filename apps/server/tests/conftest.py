"""Fixtures shared by all server tests. Each test process gets a PostgreSQL database of its own."""

from dataclasses import replace
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings

from cranny.app import create_app
from cranny.commands import load_content
from cranny.database import db
from cranny.media.storage import DirectoryStorage
from cranny.rate_limits import limiter
from cranny.services import Services
from cranny.speech.moonshine import MoonshineTranscriber
from cranny.vision.classifier import load_photo_classifier
from dev import payment_routes
from dev.databases import create_database_if_missing, drop_database, rename_database_url
from dev.payment_provider import FakePaymentProvider
from dev.senders import FakeMailSender, FakePushSender, find_code
from dev.settings import DevSettings
from tests.api_client import ApiClient
from tests.background import ImmediateJobQueue, RecordingChangePublisher

CONTENT_TABLES = {"assets", "renditions", "pests", "sign_plates", "articles", "ebook_files"}

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = rename_database_url(DevSettings().database_url, f"cranny_test_{uuid4().hex[:8]}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(scope="session")
def session_services(tmp_path_factory, media_directory):
    return Services(
        job_queue=ImmediateJobQueue(),
        change_publisher=RecordingChangePublisher(),
        mail_sender=FakeMailSender(),
        push_sender=FakePushSender(),
        payment_provider=FakePaymentProvider(),
        media_storage=DirectoryStorage(media_directory),
        photo_classifier=load_photo_classifier(tmp_path_factory.mktemp("no-models")),
        transcriber=MoonshineTranscriber(),
    )


@pytest.fixture(scope="session")
def session_app(database_url, session_services):
    app = create_app(DevSettings(database_url=database_url, redis_url=None), session_services)
    app.register_blueprint(payment_routes.blueprint)
    with app.app_context():
        upgrade()
        load_content()
    return app


@pytest.fixture
def app(session_app, session_services):
    """The app without an active context. Use `with app.app_context():` to reach the database."""
    yield session_app
    session_app.extensions["services"] = session_services
    session_services.mail_sender.sent.clear()
    session_services.push_sender.sent.clear()
    session_services.change_publisher.changes.clear()
    with session_app.app_context():
        limiter.reset()
        for table in reversed(db.metadata.sorted_tables):
            if table.name not in CONTENT_TABLES:
                db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def services(app):
    return app.extensions["services"]


@pytest.fixture
def sent_mail(services):
    return services.mail_sender.sent


@pytest.fixture
def sent_pushes(services):
    return services.push_sender.sent


@pytest.fixture
def published_changes(services):
    return services.change_publisher.changes


@pytest.fixture
def replace_services(app):
    """Replaces the named services for one test."""

    def replace_fields(**changes):
        app.extensions["services"] = replace(app.extensions["services"], **changes)

    return replace_fields


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_guest(app):
    def create_client(locale="en", country="DE"):
        response = app.test_client().post(
            "/auth/guest", json={"locale": locale, "country": country}
        )
        return ApiClient(app, response.json["token"], response.json["user"]["id"])

    return create_client


@pytest.fixture
def sign_in(app, sent_mail):
    """Signs in with a mailed code. Each call is another device."""

    def create_session(email="user@example.com"):
        client = app.test_client()
        client.post("/auth/code", json={"email": email})
        code = find_code(sent_mail[-1].body)
        response = client.post("/auth/verify", json={"email": email, "code": code})
        return ApiClient(app, response.json["token"], response.json["user"]["id"])

    return create_session


@pytest.fixture
def read_database(app):
    """Returns the text of every row outside the content tables, by table."""

    def read_rows():
        with app.app_context():
            return {
                name: sorted(str(tuple(row)) for row in db.session.execute(table.select()))
                for name, table in db.metadata.tables.items()
                if name not in CONTENT_TABLES
            }

    return read_rows


@pytest.fixture
def guest(create_guest):
    return create_guest()
