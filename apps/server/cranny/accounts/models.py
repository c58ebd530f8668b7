from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cranny.accounts.household import Household
from cranny.database import Base, PydanticJson, get_utc_now
from cranny.localization import Locale

CodePurpose = Literal["sign_in", "deletion", "back_office"]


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


class OneTimeCode(Base):
    """An unused code. It stores neither the code nor the address in readable form."""

    __tablename__ = "one_time_codes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    address_hash: Mapped[str] = mapped_column(index=True, doc="Of the purpose and the address.")
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
