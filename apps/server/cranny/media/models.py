from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cranny.database import Base, get_utc_now


class Media(Base):
    """A user's photo. A row without a user is unreadable and waits for its file's deletion."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("NOT is_attached")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_attached: Mapped[bool] = mapped_column(default=False)
    has_training_consent: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
