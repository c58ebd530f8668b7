"""What an author provides for a guide, in a content directory or in the back office."""

from datetime import date
from typing import Literal

from cranny.content_files import ContentModel, Slug
from cranny.localization import LocalizedText

ArticleKind = Literal["article", "ebook"]


class GuideMetadata(ContentModel):
    """The schema of `content/guides/<id>/guide.yaml`."""

    kind: ArticleKind
    title: LocalizedText
    summary: LocalizedText
    pest_ids: list[Slug] = []
    published_on: date
    is_featured: bool = False
    is_published: bool = True


class ArticleDraft(GuideMetadata):
    id: Slug
    body: LocalizedText
    cover_asset_id: str


class InvalidArticleError(Exception):
    """A field of a draft refers to a pest, plate or guide that does not exist."""

    def __init__(self, field: str, problem: str) -> None:
        super().__init__(f"{field}: {problem}")
        self.field = field
        self.problem = problem
