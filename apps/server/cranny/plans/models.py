from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from cranny.advisor.types import Alternative, ConfidenceBand
from cranny.database import Base, PydanticJson, get_utc_now
from cranny.localization import LocalizedText
from cranny.plans.trend import Period, build_periods

IdentificationStatus = Literal["current", "revised", "rejected"]
StepSection = Literal["now", "prevent"]


class PlanStep(BaseModel):
    """A copy of a sheet's step, so that editing the sheet does not change a plan in progress."""

    id: str
    section: StepSection
    title: LocalizedText
    detail: LocalizedText
    is_done: bool = False
    changed_at: datetime | None = None


class Plan(Base):
    """One pest's plan in one conversation. A refined identification keeps its progress."""

    __tablename__ = "plans"
    __table_args__ = (
        UniqueConstraint("conversation_id", "pest_id"),
        Index(None, "user_id", "is_open"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    pest_id: Mapped[str] = mapped_column(ForeignKey("pests.id"))
    steps: Mapped[list[PlanStep]] = mapped_column(PydanticJson(list[PlanStep]))
    is_open: Mapped[bool] = mapped_column(doc="Whether the user still has something to do.")
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    # For lists, which would otherwise load the steps' texts only to count them.
    step_count: Mapped[int] = column_property(func.jsonb_array_length(steps), deferred=True)
    done_step_count: Mapped[int] = column_property(
        func.jsonb_array_length(func.jsonb_path_query_array(steps, "$[*] ? (@.is_done == true)")),
        deferred=True,
    )

    counts: Mapped[list["Count"]] = relationship(
        order_by="Count.counted_at",
        lazy="selectin",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )

    def build_periods(self) -> list[Period]:
        counts = [(count.counted_at, count.count) for count in self.counts]
        return build_periods(self.created_at, counts)


class Count(Base):
    """The number of new finds since the previous count."""

    __tablename__ = "counts"

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    count: Mapped[int]
    counted_at: Mapped[datetime]


class Identification(Base):
    __tablename__ = "identifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"), index=True)
    pest_id: Mapped[str] = mapped_column(ForeignKey("pests.id"))
    confidence: Mapped[float]
    confidence_band: Mapped[ConfidenceBand]
    is_most_likely: Mapped[bool]
    matched_traits: Mapped[list[str]] = mapped_column(ARRAY(Text))
    alternatives: Mapped[list[Alternative]] = mapped_column(PydanticJson(list[Alternative]))
    media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    status: Mapped[IdentificationStatus] = mapped_column(default="current")
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    plan: Mapped[Plan] = relationship(lazy="joined", innerjoin=True)


class Correction(Base):
    """A user's "That's not it", kept for the editors until the account is deleted."""

    __tablename__ = "corrections"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="SET NULL"), index=True
    )
    rejected_pest_id: Mapped[str] = mapped_column(ForeignKey("pests.id"))
    rejected_confidence: Mapped[float]
    chosen_pest_id: Mapped[str | None] = mapped_column(ForeignKey("pests.id"))
    training_media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
