from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from cranny.appointments.models import AppointmentStatus
from cranny.schemas import ApiModel, UserText


class AppointmentDraft(ApiModel):
    """What the back office enters."""

    starts_at: AwareDatetime = Field(
        ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)
    )
    topic: UserText = Field(min_length=1, max_length=200)


class AppointmentOut(ApiModel):
    id: UUID
    user_id: UUID
    starts_at: datetime
    topic: str
    status: AppointmentStatus


class AppointmentListOut(ApiModel):
    items: list[AppointmentOut]
    next_cursor: str | None
