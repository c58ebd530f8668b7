from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from cranny.advisor.types import ConfidenceBand
from cranny.pagination import PageQuery
from cranny.pests.schemas import PestSummaryOut
from cranny.plans.models import IdentificationStatus, StepSection
from cranny.plans.trend import TrendVerdict
from cranny.schemas import ApiModel


class AlternativeOut(ApiModel):
    pest_id: str
    confidence: float
    difference: str
    pest: PestSummaryOut


class IdentificationOut(ApiModel):
    id: UUID
    conversation_id: UUID
    pest_id: str
    species_guess: str
    pest: PestSummaryOut
    confidence: float
    confidence_band: ConfidenceBand
    is_most_likely: bool
    matched_traits: list[str]
    alternatives: list[AlternativeOut]
    is_protected: bool
    image_urls: list[str]
    status: IdentificationStatus
    created_at: datetime


class StepOut(ApiModel):
    id: str
    section: StepSection
    title: str
    detail: str
    is_done: bool
    changed_at: datetime | None


class WarningOut(ApiModel):
    id: str
    title: str
    text: str


class ExcludedProductOut(ApiModel):
    name: str
    reason: str


class CountOut(ApiModel):
    id: UUID
    count: int
    counted_at: datetime


class PeriodOut(ApiModel):
    start: datetime
    end: datetime
    count: int
    count_per_day: float


class FollowUpOut(ApiModel):
    count_method: Literal["trap", "sighting"]
    instruction: str
    clear_after_days: int
    check_times: list[datetime] = Field(description="Checks still to do. One may be overdue.")
    counts: list[CountOut]
    periods: list[PeriodOut]
    verdict: TrendVerdict
    verdict_title: str
    verdict_text: str
    needs_professional: bool


class PlanOut(ApiModel):
    id: UUID
    identification_id: UUID
    immediate: list[str]
    prevention: list[str]
    steps: list[StepOut]
    product_ids: list[str]
    product_note: str | None
    excluded_products: list[ExcludedProductOut]
    legal_title: str | None
    legal_notice: str | None
    warnings: list[WarningOut]
    needs_household: bool = Field(description="The profile is unset and could change this plan.")
    duration: str
    professional_help: str
    follow_up: FollowUpOut | None
    is_open: bool
    created_at: datetime


class ResultOut(IdentificationOut):
    plan: PlanOut


class ResultListOut(ApiModel):
    items: list[ResultOut]
    next_cursor: str | None


class ResultQuery(PageQuery):
    # Smaller than other pages, because each result holds its whole plan.
    limit: int = Field(default=10, ge=1, le=100)
    open_only: bool = Field(default=False, description="Only current results with work left.")


class StepIn(ApiModel):
    is_done: bool
    changed_at: AwareDatetime = Field(description="When the user tapped. The latest tap wins.")


class CountIn(ApiModel):
    count: int = Field(ge=0, le=9999, description="New finds since the previous count.")
    counted_at: AwareDatetime
