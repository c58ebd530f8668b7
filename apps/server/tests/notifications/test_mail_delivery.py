"""The outbox and the SMTP sender against a real SMTP server."""

import ssl
from datetime import timedelta

import pytest
import time_machine
import trustme
from aiosmtpd.smtp import AuthResult

from cranny.database import db, get_utc_now
from cranny.notifications.delivery import send_due_mail
from cranny.notifications.outbox import queue_mail
from cranny.notifications.smtp import SmtpMailSender, SmtpSettings
from dev.stack.processes import HOST
from dev.stack.smtp_server import SmtpServer
from tests.concurrency import run_concurrently

RECIPIENT = "user@example.com"
CREDENTIALS = {"username": "cranny", "password": "smtp-password"}


@pytest.fixture
def connect_sender(replace_services):
    def connect_sender(server, security="none", **fields):
        settings = SmtpSettings(
            host=HOST, port=server.port, security=security, sender="cranny@example.com", **fields
        )
        replace_services(mail_sender=SmtpMailSender(settings))

    return connect_sender


@pytest.fixture
def smtp(connect_sender):
    with SmtpServer() as server:
        connect_sender(server)
        yield server


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def tls_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(HOST).configure_cert(context)
    return context


@pytest.fixture
def trusted_authority(authority, monkeypatch):
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


def commit_mail(app, recipient=RECIPIENT, subject="Subject", body="Body", **options):
    with app.app_context():
        queue_mail(recipient, subject, body, **options)
        db.session.commit()


def run_job(app):
    with app.app_context():
        send_due_mail()


def run_job_later(app):
    with time_machine.travel(get_utc_now() + timedelta(hours=1)):
        run_job(app)


def check_credentials(server, session, envelope, mechanism, login):
    return AuthResult(success=(login.login, login.password) == (b"cranny", b"smtp-password"))


def test_mail_arrives_with_its_text(app, smtp):
    commit_mail(app, subject="Grüße", body="Größe: 5 €")

    [message] = smtp.find_messages(RECIPIENT)
    assert (message["Subject"], message.get_content().strip()) == ("Grüße", "Größe: 5 €")


def test_umlaut_domain_is_reached_through_a_server_without_smtputf8(app, connect_sender):
    with SmtpServer(enable_SMTPUTF8=False) as server:
        connect_sender(server)

        commit_mail(app, recipient="user@müller.example.com")

    assert [message["To"] for message in server.messages] == ["user@xn--mller-kva.example.com"]


def test_line_break_in_the_subject_adds_no_header(app, smtp):
    commit_mail(app, subject="Hello\r\nBcc: other@example.com")

    assert smtp.messages[0]["Subject"] == "Hello Bcc: other@example.com"


def test_sent_mail_leaves_nothing_in_the_database(app, smtp, read_database):
    commit_mail(app)

    assert (len(smtp.messages), read_database()["outgoing_mails"]) == (1, [])


def test_rolled_back_mail_is_not_sent(app, smtp):
    with app.app_context():
        queue_mail(RECIPIENT, "Subject", "Body")
        db.session.rollback()

    run_job(app)

    assert smtp.messages == []


def test_concurrent_jobs_send_each_mail_once_after_an_outage(app, smtp):
    smtp.stop()
    for number in range(6):
        commit_mail(app, subject=str(number))
    smtp.start()

    with time_machine.travel(get_utc_now() + timedelta(hours=1)):
        run_concurrently(*[lambda: run_job(app)] * 4)

    assert sorted(message["Subject"] for message in smtp.messages) == list("012345")


def test_expired_mail_is_dropped(app, smtp, read_database):
    smtp.stop()
    commit_mail(app, lifetime=timedelta(minutes=10))
    smtp.start()

    run_job_later(app)

    assert (smtp.messages, read_database()["outgoing_mails"]) == ([], [])


@pytest.mark.parametrize(("reply", "expected_count"), [("450 Busy", 1), ("550 No such user", 0)])
def test_only_a_temporary_refusal_is_retried(app, smtp, reply, expected_count):
    smtp.refusals[RECIPIENT] = reply
    commit_mail(app)
    smtp.refusals.clear()

    run_job_later(app)

    assert len(smtp.messages) == expected_count


def test_deferred_recipient_does_not_hold_up_other_mail(app, smtp):
    smtp.refusals["full@example.com"] = "452 Mailbox full"
    with app.app_context():
        queue_mail("full@example.com", "Subject", "Body")
        queue_mail(RECIPIENT, "Subject", "Body")
        db.session.flush()
        send_due_mail()

    assert len(smtp.find_messages(RECIPIENT)) == 1


@pytest.mark.usefixtures("trusted_authority")
@pytest.mark.filterwarnings("ignore:Session.login_data")
def test_sender_signs_in_over_starttls(app, connect_sender, tls_context):
    options = {"require_starttls": True, "auth_required": True, "authenticator": check_credentials}
    with SmtpServer(tls_context=tls_context, **options) as server:
        connect_sender(server, "starttls", **CREDENTIALS)

        commit_mail(app)

    assert len(server.messages) == 1


@pytest.mark.usefixtures("trusted_authority")
def test_sender_connects_with_implicit_tls(app, connect_sender, tls_context):
    with SmtpServer(ssl_context=tls_context) as server:
        connect_sender(server, "tls")

        commit_mail(app)

    assert len(server.messages) == 1


def test_mail_waits_while_the_certificate_is_untrusted(
    app, connect_sender, tls_context, read_database
):
    with SmtpServer(tls_context=tls_context) as server:
        connect_sender(server, "starttls")

        commit_mail(app)

    assert (server.messages, len(read_database()["outgoing_mails"])) == ([], 1)
