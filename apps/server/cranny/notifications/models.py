from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cranny.database import Base, get_utc_now

Platform = Literal["ios", "android"]


class Device(Base):
    """A phone that receives push notifications. It is deleted with its sign-in."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    push_token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform]
    notify_orders: Mapped[bool]
    notify_appointments: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class OutboxRow(Base):
    """A message that is not yet sent. Sending deletes the row, and its text with it."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
    expires_at: Mapped[datetime]


class OutgoingMail(OutboxRow):
    __tablename__ = "outgoing_mails"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]


class OutgoingPush(OutboxRow):
    __tablename__ = "outgoing_pushes"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]

    device: Mapped[Device] = relationship(lazy="joined", innerjoin=True)


class PushTicket(Base):
    """A sent push whose receipt is not yet checked."""

    __tablename__ = "push_tickets"

    id: Mapped[str] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    push_token: Mapped[str] = mapped_column(doc="The device may have a newer token by now.")
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
