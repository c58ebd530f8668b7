from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any, Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.stack.processes import HOST, find_free_port


class SmtpServer:
    """A real SMTP server that keeps what it receives. It can be stopped and started again."""

    def __init__(self, **controller_options: Any) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self.refusals: dict[str, str] = {}
        """The SMTP reply, such as "550 No such user", by recipient."""
        self._controller_options = controller_options
        self._controller: Controller | None = None

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception: object) -> None:
        self.stop()

    def start(self) -> None:
        self._controller = Controller(
            self, HOST, self.port, server_hostname="localhost", **self._controller_options
        )
        self._controller.start()

    def stop(self) -> None:
        if self._controller:
            self._controller.stop()
            self._controller = None

    def find_messages(self, recipient: str) -> list[EmailMessage]:
        return [message for message in self.messages if message["To"] == recipient]

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"
