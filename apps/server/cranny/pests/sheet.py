"""The schema of a pest sheet, `content/pests/<id>.yaml`."""

from typing import Annotated, Literal, Self

from pydantic import Field, PositiveFloat, field_validator, model_validator

from cranny.content_files import ContentModel, Slug
from cranny.localization import LocalizedTerms, LocalizedText, NonEmptyText

Category = Literal["textile", "food", "wood", "hygiene", "garden", "protected"]
Verdict = Literal["harmless", "nuisance", "act_soon", "act_today"]
LegalStatus = Literal["general", "special", "strict", "game", "invasive", "vertebrate", "domestic"]
LegalNoticeId = Literal[
    "strict",
    "special",
    "partly-special",
    "game",
    "protected-host",
    "wasp-nest",
    "asian-hornet",
    "invasive",
    "honey-bee",
    "vertebrate",
    "report-rats",
    "report-school",
    "report-sighting",
]
Hazard = Literal["sting", "venomous-bite", "droppings", "irritant-hairs", "pet-parasite"]
DayCount = Annotated[int, Field(ge=1, le=3650)]

PROTECTED_STATUSES: frozenset[LegalStatus] = frozenset({"special", "strict", "game"})


class Step(ContentModel):
    id: Slug
    title: LocalizedText
    detail: LocalizedText


class LookAlike(ContentModel):
    pest_id: Slug
    difference: LocalizedText = Field(description="How the look-alike differs from this pest.")


class FollowUp(ContentModel):
    """When to check again, in days after the identification."""

    count_method: Literal["trap", "sighting"]
    check_days: list[DayCount] = Field(min_length=2)
    clear_after_days: DayCount = Field(description="Days without a find that mean it is gone.")
    escalate_after_days: DayCount = Field(description="Days after which to call a professional.")
    instruction: LocalizedText = Field(description="What to count, and where.")
    next_step: LocalizedText = Field(description="What to try when the counts do not fall.")

    @field_validator("check_days")
    @classmethod
    def check_ascending(cls, check_days: list[int]) -> list[int]:
        if check_days != sorted(set(check_days)):
            raise ValueError(f"check_days must be ascending and distinct, got {check_days}")
        return check_days


class PestSheet(ContentModel):
    id: Slug
    scientific_name: NonEmptyText
    taxa: list[NonEmptyText] = Field(min_length=1, description="Species, genera or families.")
    category: Category
    verdict: Verdict
    legal_status: LegalStatus
    legal_notice_ids: list[LegalNoticeId] = []
    hazards: list[Hazard] = []
    min_size_mm: PositiveFloat
    max_size_mm: PositiveFloat
    adult_id: Slug | None = Field(default=None, description="For a larva, the adult's sheet.")
    name: LocalizedText
    aliases: LocalizedTerms
    search_terms: LocalizedTerms = Field(description="Places and signs that people search by.")
    tagline: LocalizedText
    summary: LocalizedText = Field(description="The verdict in one line.")
    appearance: LocalizedText
    life_cycle: LocalizedText
    signs: LocalizedText
    control: LocalizedText
    risk_to_people: LocalizedText
    risk_to_pets: LocalizedText
    cause: LocalizedText
    duration: LocalizedText
    professional_help: LocalizedText
    look_alikes: list[LookAlike] = []
    immediate_steps: list[Step] = Field(min_length=1)
    prevention_steps: list[Step] = Field(min_length=1)
    follow_up: FollowUp | None = None

    @property
    def is_protected(self) -> bool:
        return self.legal_status in PROTECTED_STATUSES

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        step_ids = [step.id for step in self.immediate_steps + self.prevention_steps]
        if len(step_ids) != len(set(step_ids)):
            raise ValueError(f"step ids must be unique, got {step_ids}")
        if self.id in (self.adult_id, *(other.pest_id for other in self.look_alikes)):
            raise ValueError(f"adult_id and look_alikes must not name {self.id} itself")
        if self.min_size_mm > self.max_size_mm:
            raise ValueError(f"min_size_mm {self.min_size_mm} exceeds max_size_mm")
        if self.is_protected and self.legal_status not in self.legal_notice_ids:
            raise ValueError(f"legal_notice_ids must contain {self.legal_status!r}")
        if self.verdict in ("act_soon", "act_today") and self.follow_up is None:
            raise ValueError(f"follow_up is required for verdict {self.verdict!r}")
        return self
