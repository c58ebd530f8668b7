"""Presents identifications and plans for one user.

Products, warnings and legal notices are computed on every read, so they follow the stock, the
household profile and the user's country.
"""

from collections.abc import Sequence

from cranny.accounts.household import Household
from cranny.accounts.models import User
from cranny.media.service import get_media_url
from cranny.pests.catalogue import Catalogue
from cranny.pests.legal_notices import build_legal_notice
from cranny.pests.sheet import PestSheet
from cranny.plans import trend
from cranny.plans.models import Identification, Plan
from cranny.plans.product_rules import Diagnosis, select_products, select_warnings
from cranny.plans.rules import PLAN_RULES
from cranny.plans.schemas import (
    AlternativeOut,
    CountOut,
    ExcludedProductOut,
    FollowUpOut,
    IdentificationOut,
    PeriodOut,
    PlanOut,
    ResultOut,
    StepOut,
    WarningOut,
)
from cranny.shop.recommendations import ProductRange, get_products_in_stock

PLAUSIBLE_CONFIDENCE = 0.10


def present_results(
    identifications: Sequence[Identification], user: User, catalogue: Catalogue
) -> list[ResultOut]:
    """Presents each identification with its plan, using one product query for all of them."""
    if not identifications:
        return []
    product_range = get_products_in_stock()
    return [
        ResultOut(
            **dict(present_identification(identification, user, catalogue)),
            plan=present_plan(identification, user, catalogue, product_range),
        )
        for identification in identifications
    ]


def present_identification(
    identification: Identification, user: User, catalogue: Catalogue
) -> IdentificationOut:
    summaries = catalogue.summaries[user.locale]
    pest = summaries[identification.pest_id]
    return IdentificationOut(
        id=identification.id,
        conversation_id=identification.conversation_id,
        pest_id=pest.id,
        species_guess=pest.name,
        pest=pest,
        confidence=identification.confidence,
        confidence_band=identification.confidence_band,
        is_most_likely=identification.is_most_likely,
        matched_traits=identification.matched_traits,
        alternatives=[
            AlternativeOut(
                pest_id=alternative.pest_id,
                confidence=alternative.confidence,
                difference=alternative.difference,
                pest=summaries[alternative.pest_id],
            )
            for alternative in identification.alternatives
        ],
        is_protected=catalogue.sheets[pest.id].is_protected,
        image_urls=[get_media_url(media_id) for media_id in identification.media_ids],
        status=identification.status,
        created_at=identification.created_at,
    )


def build_diagnosis(identification: Identification, catalogue: Catalogue) -> Diagnosis:
    return Diagnosis(
        sheet=catalogue.sheets[identification.pest_id],
        plausible_alternatives=tuple(
            catalogue.sheets[alternative.pest_id]
            for alternative in identification.alternatives
            if alternative.confidence >= PLAUSIBLE_CONFIDENCE
        ),
        is_uncertain=identification.confidence_band == "low",
    )


def present_plan(
    identification: Identification, user: User, catalogue: Catalogue, product_range: ProductRange
) -> PlanOut:
    plan, locale = identification.plan, user.locale
    diagnosis = build_diagnosis(identification, catalogue)
    sheet = diagnosis.sheet
    household = user.household or Household()
    selection = select_products(diagnosis, product_range, household)
    notice = build_legal_notice(
        sheet,
        locale,
        is_in_germany=user.is_in_germany,
        protected_look_alikes=tuple(
            other for other in diagnosis.plausible_alternatives if other.is_protected
        ),
    )
    steps = present_steps(plan, user)
    note = PLAN_RULES.product_notes[selection.note_id] if selection.note_id else None
    return PlanOut(
        id=plan.id,
        identification_id=identification.id,
        immediate=[f"{step.title}. {step.detail}" for step in steps if step.section == "now"],
        prevention=[f"{step.title}. {step.detail}" for step in steps if step.section == "prevent"],
        steps=steps,
        product_ids=[product.id for product in selection.products],
        product_note=note.get(locale) if note else None,
        excluded_products=[
            ExcludedProductOut(name=product.name.get(locale), reason=reason.get(locale))
            for product, reason in selection.exclusions
        ],
        legal_title=notice.title if notice else None,
        legal_notice=notice.text if notice else None,
        warnings=[
            WarningOut(id=rule.id, title=rule.title.get(locale), text=rule.text.get(locale))
            for rule in select_warnings(sheet, selection.products, household)
        ],
        needs_household=user.household is None
        and (sheet.verdict != "harmless" or bool(sheet.hazards)),
        duration=sheet.duration.get(locale),
        professional_help=sheet.professional_help.get(locale),
        follow_up=present_follow_up(plan, sheet, user),
        is_open=plan.is_open,
        created_at=plan.created_at,
    )


def present_steps(plan: Plan, user: User) -> list[StepOut]:
    return [
        StepOut(
            id=step.id,
            section=step.section,
            title=step.title.get(user.locale),
            detail=step.detail.get(user.locale),
            is_done=step.is_done,
            changed_at=step.changed_at,
        )
        for step in plan.steps
    ]


def present_follow_up(plan: Plan, sheet: PestSheet, user: User) -> FollowUpOut | None:
    follow_up = sheet.follow_up
    if follow_up is None:
        return None
    periods = plan.build_periods()
    verdict = trend.judge_trend(periods, follow_up)
    needs_professional = (
        verdict == "not_improving"
        and trend.count_days(plan.created_at, periods[-1].end) >= follow_up.escalate_after_days
    )
    texts = PLAN_RULES.trend_texts["needs_professional" if needs_professional else verdict]
    return FollowUpOut(
        count_method=follow_up.count_method,
        instruction=follow_up.instruction.get(user.locale),
        clear_after_days=follow_up.clear_after_days,
        check_times=trend.list_check_times(plan.created_at, periods, follow_up),
        counts=[CountOut.model_validate(count) for count in plan.counts],
        periods=[PeriodOut.model_validate(period) for period in periods],
        verdict=verdict,
        verdict_title=texts.title.get(user.locale),
        verdict_text=texts.text.get(user.locale).format(
            clear_after_days=follow_up.clear_after_days,
            next_step=follow_up.next_step.get(user.locale),
            professional_help=sheet.professional_help.get(user.locale),
        ),
        needs_professional=needs_professional,
    )
