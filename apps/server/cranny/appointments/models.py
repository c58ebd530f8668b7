from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cranny.accounts.models import User
from cranny.database import Base, get_utc_now

AppointmentStatus = Literal["scheduled", "changed", "cancelled", "done"]


class Appointment(Base):
    __tablename__ = "appointments"
    __table_args__ = (Index(None, "user_id", "starts_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    starts_at: Mapped[datetime]
    topic: Mapped[str]
    status: Mapped[AppointmentStatus] = mapped_column(default="scheduled")
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    user: Mapped[User] = relationship()
