from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from cranny.database import Base, PydanticJson, get_utc_now
from cranny.localization import LocalizedText

LegalPageId = Literal["imprint", "privacy", "terms", "withdrawal"]


class LegalPage(Base):
    """A page that the operator has supplied. A page that is still missing has no row."""

    __tablename__ = "legal_pages"

    id: Mapped[LegalPageId] = mapped_column(primary_key=True)
    body: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText), doc="Markdown.")
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)
