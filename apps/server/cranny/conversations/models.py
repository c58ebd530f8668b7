from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, MappedAsDataclass, mapped_column, relationship

from cranny.advisor.state import ConversationState
from cranny.advisor.types import PhoneNumber, QuestionReply
from cranny.database import Base, PydanticJson, get_utc_now
from cranny.plans.models import Identification

ConversationStatus = Literal["open", "identified", "closed"]
MessageRole = Literal["user", "advisor"]
MessageKind = Literal["text", "question", "identification", "plan", "error"]


class MessageDetails(BaseModel):
    quick_replies: list[str] = []
    question: QuestionReply | None = None
    is_emergency: bool = False
    phone_numbers: list[PhoneNumber] = []


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "user_id", "updated_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str] = mapped_column(default="")
    advisor_state: Mapped[ConversationState] = mapped_column(
        PydanticJson(ConversationState),
        default=lambda: ConversationState(),
        doc="The evidence so far, so that a turn never reads earlier messages.",
    )
    has_identification: Mapped[bool] = mapped_column(default=False)
    media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class Message(MappedAsDataclass, Base, kw_only=True, eq=False, repr=False):
    """A dataclass, so that a new message has its defaults without a flush."""

    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "conversation_id", "created_at", "id"),
        Index(None, "conversation_id", "turn_id"),
        Index(None, "identification_id", postgresql_where=text("identification_id IS NOT NULL")),
        Index(None, "created_at", postgresql_where=text("is_unanswered")),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True, init=False
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    turn_id: Mapped[UUID] = mapped_column(
        init=False, doc="The id of the user's message that began the turn."
    )
    role: Mapped[MessageRole]
    kind: Mapped[MessageKind]
    text: Mapped[str]
    media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default_factory=list)
    audio_transcript: Mapped[bool] = mapped_column(default=False)
    details: Mapped[MessageDetails] = mapped_column(
        PydanticJson(MessageDetails), default_factory=MessageDetails
    )
    is_unanswered: Mapped[bool] = mapped_column(
        default=False, doc="A user's question that the content does not answer."
    )
    identification_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("identifications.id", ondelete="CASCADE"), default=None
    )
    created_at: Mapped[datetime] = mapped_column(init=False)

    identification: Mapped[Identification | None] = relationship(lazy="selectin", default=None)
