"""Sends mail through an SMTP server."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from email.utils import formataddr, formatdate
from typing import Literal, Self

from email_validator import validate_email
from pydantic import Field, NameEmail, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from cranny.notifications.interface import (
    Mail,
    MessageDeferredError,
    MessageRejectedError,
    ServiceUnavailableError,
)

TIMEOUT_SECONDS = 15
AUTHENTICATION_REQUIRED = 530


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", env_ignore_empty=True)

    host: str
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: NameEmail

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if bool(self.username) != bool(self.password):
            raise ValueError("Set both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        if self.password and self.security == "none":
            raise ValueError("SMTP_SECURITY=none would send SMTP_PASSWORD unencrypted")
        return self


class SmtpMailSender:
    """Errors carry the SMTP status only, because the server's text can quote the recipient."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_mail(self, mail: Mail) -> None:
        try:
            recipient = encode_address(mail.recipient)
            message = build_message(mail, self._settings.sender, recipient)
        except ValueError:
            raise MessageRejectedError("The recipient is not a valid address") from None
        try:
            with closing(self._open_connection()) as connection:
                self._start_session(connection)
                transmit_message(connection, message, recipient)
                # The mail is accepted, so a failed QUIT must not cause a second delivery.
                with suppress(OSError):
                    connection.quit()
        except OSError as error:
            status = getattr(error, "smtp_code", None)
            raise ServiceUnavailableError(f"{type(error).__name__}, status {status}") from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)

    def _start_session(self, connection: smtplib.SMTP) -> None:
        if self._settings.security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if self._settings.username:
            connection.login(self._settings.username, self._settings.password.get_secret_value())


def encode_address(address: str) -> str:
    """Writes a domain such as müller.de in Punycode, because many servers lack SMTPUTF8."""
    return validate_email(address, check_deliverability=False).ascii_email or address


def build_message(mail: Mail, sender: NameEmail, recipient: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr((sender.name, sender.email))
    message["To"] = recipient
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = formatdate()
    # A repeated delivery has the same id, which lets mailboxes drop the duplicate.
    message["Message-ID"] = f"<{mail.id}@{sender.email.rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.body, cte="quoted-printable")
    return message


def transmit_message(connection: smtplib.SMTP, message: EmailMessage, recipient: str) -> None:
    try:
        connection.send_message(message, to_addrs=[recipient])
    except smtplib.SMTPNotSupportedError:
        raise MessageRejectedError("The recipient needs SMTPUTF8") from None
    except smtplib.SMTPRecipientsRefused as error:
        raise classify_refusal(error.recipients[recipient][0]) from None
    except smtplib.SMTPDataError as error:
        raise classify_refusal(error.smtp_code) from None


def classify_refusal(status: int) -> Exception:
    if status == AUTHENTICATION_REQUIRED:
        return ServiceUnavailableError(f"SMTP status {status}")
    error_type = MessageRejectedError if status >= 500 else MessageDeferredError
    return error_type(f"SMTP status {status}")
