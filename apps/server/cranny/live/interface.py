from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

Resource = Literal["account", "address", "appointment", "conversation", "order", "plan"]


@dataclass(frozen=True)
class Change:
    """Names a record that changed. It carries no content: the app fetches the record."""

    user_id: UUID
    resource: Resource
    resource_id: UUID


class ChangePublisher(Protocol):
    def publish_change(self, change: Change) -> None:
        """Tells the user's open sockets. Neither blocks nor raises."""
