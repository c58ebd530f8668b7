from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cranny.accounts.household import Household
from cranny.database import Base, PydanticJson, get_utc_now
from cranny.localization import Locale


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    locale: Mapped[Locale]
    country: Mapped[str]
    has_hosted_consent: Mapped[bool] = mapped_column(default=False)
    household: Mapped[Household | None] = mapped_column(PydanticJson(Household))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    @property
    def is_guest(self) -> bool:
        return self.email is None

    @property
    def is_in_germany(self) -> bool:
        return self.country == "DE"


class AuthSession(Base):
    """One issued token. A token has no expiry and is valid while its row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
