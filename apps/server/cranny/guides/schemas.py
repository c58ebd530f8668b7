from datetime import datetime

from pydantic import Field

from cranny.guides.draft import ArticleKind
from cranny.schemas import ApiModel


class ArticleOut(ApiModel):
    id: str
    kind: ArticleKind
    title: str
    summary: str
    body: str = Field(description="Markdown.")
    body_html: str = Field(description="The body as a sanitised HTML fragment.")
    pest_ids: list[str]
    cover_url: str = Field(description="3:2 for an article, A5 portrait for an e-book.")
    reading_minutes: int
    is_featured: bool
    pdf_url: str | None = Field(description="Needs no token, and changes with the content.")
    pdf_size_bytes: int | None = Field(description="Null until the PDF is typeset.")
    published_at: datetime


class ArticleListOut(ApiModel):
    items: list[ArticleOut]
    next_cursor: str | None
