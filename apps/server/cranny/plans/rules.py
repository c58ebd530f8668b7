"""The schema and content of `content/plan_rules.yaml`."""

import re
from typing import Literal

from cranny.content_files import CONTENT_DIRECTORY, ContentModel, Slug, read_content_file
from cranny.localization import LocalizedText
from cranny.pests.sheet import Hazard, Verdict
from cranny.plans.trend import TrendVerdict
from cranny.shop.models import ProductMethod

HouseholdFlag = Literal[
    "has_cats", "has_dogs", "has_aquarium", "has_small_children", "has_sting_allergy", "is_renting"
]
ProductNoteId = Literal["harmless", "protected", "uncertain", "none"]


class WarningRule(ContentModel):
    id: Slug
    household: HouseholdFlag | None = None
    hazards: frozenset[Hazard] = frozenset()
    verdicts: frozenset[Verdict] = frozenset()
    methods: frozenset[ProductMethod] = frozenset()
    excluded_pest_ids: frozenset[Slug] = frozenset()
    title: LocalizedText
    text: LocalizedText


class ExclusionRule(ContentModel):
    household: HouseholdFlag
    substance_pattern: re.Pattern[str]
    reason: LocalizedText


class TrendText(ContentModel):
    title: LocalizedText
    text: LocalizedText


class PlanRules(ContentModel):
    warnings: list[WarningRule]
    exclusions: list[ExclusionRule]
    scattering_pest_ids: frozenset[Slug]
    product_notes: dict[ProductNoteId, LocalizedText]
    trend_texts: dict[TrendVerdict | Literal["needs_professional"], TrendText]


PLAN_RULES = read_content_file(CONTENT_DIRECTORY / "plan_rules.yaml", PlanRules)
