from datetime import datetime

from pydantic import Field

from cranny.legal.models import LegalPageId
from cranny.localization import Locale
from cranny.schemas import ApiModel


class LegalPageQuery(ApiModel):
    locale: Locale = "en"


class LegalContentOut(ApiModel):
    markdown: str
    html: str = Field(description="Sanitised.")
    updated_at: datetime


class LegalPageOut(ApiModel):
    id: LegalPageId
    title: str
    content: LegalContentOut | None = Field(description="Null until the operator supplies it.")


class LegalPageListOut(ApiModel):
    items: list[LegalPageOut]
    next_cursor: None
