from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from cranny.database import Base, get_utc_now


class Editor(Base):
    """Someone who may use the back office. Editors are not app users and have no app token."""

    __tablename__ = "editors"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    session_key: Mapped[UUID] = mapped_column(
        default=uuid4, unique=True, doc="Held by session cookies. Signing out replaces it."
    )
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class AuditEntry(Base):
    """One change by an editor. It names changed text fields but holds none of their text."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(primary_key=True)
    editor_email: Mapped[str]
    action: Mapped[str]
    record: Mapped[str]
    changes: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
