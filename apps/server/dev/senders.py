"""Stand-ins that keep mail and push notifications in memory and print a line for each."""

import re
from collections.abc import Collection
from uuid import uuid4

import click

from cranny.accounts.codes import CODE_LENGTH
from cranny.notifications.interface import Mail, Push


def find_code(mail_body: str) -> str | None:
    match = re.search(rf"^([0-9]{{{CODE_LENGTH}}})\s*$", mail_body, re.MULTILINE)
    return match[1] if match else None


class FakeMailSender:
    def __init__(self) -> None:
        self.sent: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self.sent.append(mail)
        click.echo(f"Mail to {mail.recipient}: {mail.subject} {find_code(mail.body) or ''}")


class FakePushSender:
    def __init__(self) -> None:
        self.sent: list[Push] = []

    def send_push(self, push: Push) -> str:
        self.sent.append(push)
        click.echo(f"Push to {push.token}: {push.title} ({push.path})")
        return str(uuid4())

    def fetch_receipts(self, ticket_ids: Collection[str]) -> dict[str, str | None]:
        return dict.fromkeys(ticket_ids)
