"""Stand-ins that keep mail and push notifications in memory."""

from collections.abc import Collection
from uuid import uuid4

from cranny.notifications.interface import Mail, Push


class FakeMailSender:
    def __init__(self) -> None:
        self.sent: list[Mail] = []

    def send(self, mail: Mail) -> None:
        self.sent.append(mail)


class FakePushSender:
    def __init__(self) -> None:
        self.sent: list[Push] = []

    def send(self, push: Push) -> str:
        self.sent.append(push)
        return str(uuid4())

    def fetch_receipts(self, ticket_ids: Collection[str]) -> dict[str, str | None]:
        return dict.fromkeys(ticket_ids)
