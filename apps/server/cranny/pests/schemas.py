from pydantic import Field

from cranny.pests.sheet import Category, LegalStatus, Verdict
from cranny.schemas import ApiModel


class PestSummaryOut(ApiModel):
    id: str
    name: str
    scientific_name: str
    category: Category
    verdict: Verdict
    needs_distance: bool = Field(description="It is protected or has a hazard, such as a sting.")
    summary: str
    plate_url: str
    min_size_mm: float
    max_size_mm: float


class LookAlikeOut(ApiModel):
    pest_id: str
    difference: str


class ReferencePhotoOut(ApiModel):
    url: str
    author: str
    licence: str
    source_url: str | None


class PestOut(PestSummaryOut):
    taxa: list[str]
    aliases: list[str]
    search_terms: list[str]
    tagline: str
    images: list[str]
    photos: list[ReferencePhotoOut]
    appearance: str
    life_cycle: str
    signs: str
    control: str
    risk_to_people: str
    risk_to_pets: str
    cause: str
    duration: str
    professional_help: str
    look_alikes: list[LookAlikeOut]
    adult_id: str | None
    protected: bool
    legal_status: LegalStatus
    legal_title: str | None
    legal_text: str | None
    product_ids: list[str]


class PestListOut(ApiModel):
    items: list[PestOut]
    next_cursor: str | None
