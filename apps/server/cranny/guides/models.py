from datetime import UTC, date, datetime
from typing import Any

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cranny.database import Base, PydanticJson, get_utc_now
from cranny.guides.draft import ArticleKind
from cranny.localization import Locale, LocalizedText


class Article(Base):
    """An article or an e-book."""

    __tablename__ = "articles"

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[ArticleKind]
    title: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    summary: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    body: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText), doc="Markdown.")
    pest_ids: Mapped[list[str]] = mapped_column(PydanticJson(list[str]))
    cover_asset_id: Mapped[str] = mapped_column(ForeignKey("assets.id"))
    ebook_file_ids: Mapped[dict[Locale, str]] = mapped_column(PydanticJson(dict[Locale, str]))
    is_featured: Mapped[bool]
    is_published: Mapped[bool]
    published_at: Mapped[datetime]
    is_edited: Mapped[bool] = mapped_column(default=False, doc="The loader skips an edited guide.")
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

    @property
    def published_on(self) -> date:
        return self.published_at.astimezone(UTC).date()


class EbookFile(Base):
    """One version of an e-book in one language. It outlives edits, so its URL stays valid."""

    __tablename__ = "ebook_files"

    id: Mapped[str] = mapped_column(primary_key=True, doc="A hash of the template and `source`.")
    source: Mapped[dict[str, Any]] = mapped_column(PydanticJson(dict[str, Any]), deferred=True)
    asset_id: Mapped[str | None] = mapped_column(ForeignKey("assets.id"), doc="Null until typeset.")
    size_bytes: Mapped[int | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)
