"""Explains an identification: the traits that matched, and the alternatives."""

import numpy as np

from cranny.advisor.belief import Belief, get_band
from cranny.advisor.catalogue import POSSIBLE_STRENGTH
from cranny.advisor.description import is_sign_only
from cranny.advisor.fixed_texts import format_text
from cranny.advisor.hypotheses import Hypothesis
from cranny.advisor.questions import QuestionBank
from cranny.advisor.state import ConversationState
from cranny.advisor.traits import get_trait_group, load_traits
from cranny.advisor.types import Alternative, IdentificationReply
from cranny.localization import Locale

_MAX_MATCHED_TRAITS = 5
_ALTERNATIVE_COUNT = 3
_MAX_ALTERNATIVE_RANK = 8
_MAX_CAUTION_COUNT = 2
_MIN_ALTERNATIVE_CONFIDENCE = 0.01
_MIN_UNRELATED_RATIO = 0.04
"""The confidence that an alternative other than a look-alike needs, relative to the result's."""
_MIN_CAUTION_CONFIDENCE = 0.05
_SIZE_MATCH_FACTOR = 1.3


def build_identification(
    index: int, belief: Belief, state: ConversationState, questions: QuestionBank, locale: Locale
) -> IdentificationReply:
    pest = belief.catalogue.hypotheses[index]
    confidence = belief.get_confidence(index)
    band = get_band(confidence)
    is_chosen = pest.id == state.chosen_pest_id
    return IdentificationReply(
        pest_id=pest.id,
        confidence=confidence,
        band=band,
        is_most_likely=band == "low" and not is_chosen,
        text=format_text(
            "result-chosen" if is_chosen else f"result-{band}",
            locale,
            check=_describe_check(pest, state, locale),
        ),
        matched_traits=list_matched_traits(index, belief, state, questions, locale),
        alternatives=[
            Alternative(
                pest_id=belief.catalogue.hypotheses[other].id,
                confidence=belief.get_confidence(other),
                difference=describe_difference(pest, belief.catalogue.hypotheses[other], locale),
            )
            for other in select_alternatives(index, belief, state)
        ],
    )


def _describe_check(pest: Hypothesis, state: ConversationState, locale: Locale) -> str:
    """Returns what the user can verify: the traces if no animal was seen, otherwise its look."""
    if pest.sheet and is_sign_only(state.description) and not state.photo_log_ratios:
        return pest.sheet.signs.get(locale)
    return f"{pest.get_caption(locale)}."


def select_alternatives(index: int, belief: Belief, state: ConversationState) -> list[int]:
    """Returns the runners-up, plus plausible species that are protected or costly to miss."""
    catalogue = belief.catalogue
    ranking = np.array(belief.ranking, dtype=int)
    others = ranking[~catalogue.is_same_species[index, ranking]]
    runners_up = [
        other
        for other in others[:_MAX_ALTERNATIVE_RANK].tolist()
        if _is_plausible(index, other, belief)
    ][:_ALTERNATIVE_COUNT]
    needs_look_alikes = is_photo_only(state)
    cautions = [
        other
        for other in others[catalogue.needs_caution[others]].tolist()
        if belief.get_confidence(other) >= _MIN_CAUTION_CONFIDENCE
        or (needs_look_alikes and catalogue.is_look_alike[index, other])
    ]
    return list(dict.fromkeys([*runners_up, *cautions[:_MAX_CAUTION_COUNT]]))


def _is_plausible(index: int, other: int, belief: Belief) -> bool:
    """A look-alike needs less confidence to be worth comparing than an unrelated species."""
    confidence = belief.get_confidence(other)
    return confidence >= _MIN_ALTERNATIVE_CONFIDENCE and (
        belief.catalogue.is_look_alike[index, other]
        or confidence >= _MIN_UNRELATED_RATIO * belief.get_confidence(index)
    )


def is_photo_only(state: ConversationState) -> bool:
    """True while no answer backs up the photos."""
    has_answer = any(answer.choice in answer.option_ids for answer in state.answers)
    return bool(state.photo_log_ratios) and not has_answer


def describe_difference(pest: Hypothesis, other: Hypothesis, locale: Locale) -> str:
    for look_alike in pest.sheet.look_alikes if pest.sheet else []:
        if look_alike.pest_id == other.id:
            return look_alike.difference.get(locale)
    return other.get_caption(locale)


def list_matched_traits(
    index: int, belief: Belief, state: ConversationState, questions: QuestionBank, locale: Locale
) -> list[str]:
    catalogue = belief.catalogue
    pest = catalogue.hypotheses[index]
    description = state.description
    labels = []
    if state.photo_log_ratios.get(pest.id, 0) > 0:
        labels.append(format_text("matched-photo", locale))
    if catalogue.is_same_species[index, catalogue.find_indices(description.asserted_names)].any():
        labels.append(format_text("matched-name", locale))
    for answer in state.answers:
        question = questions.find_question(answer)
        is_option = question and answer.choice in answer.option_ids
        if (
            question
            and is_option
            and question.strengths[question.option_rows[answer.choice], index] >= POSSIBLE_STRENGTH
        ):
            labels.append(question.options[answer.choice].text.get(locale))
    size_mm = description.sizes_mm.get("body")
    if size_mm and pest.body_size_mm:
        low, high = pest.body_size_mm
        if low / _SIZE_MATCH_FACTOR <= size_mm <= high * _SIZE_MATCH_FACTOR:
            labels.append(format_text("matched-size", locale, size_mm=max(1, round(size_mm))))
    strengths = catalogue.trait_strengths
    trait_ids = [
        trait_id
        for trait_id in description.asserted_traits
        if get_trait_group(trait_id) not in (None, "context")
        and strengths[trait_id][index] >= POSSIBLE_STRENGTH
    ]
    trait_ids.sort(key=lambda trait_id: strengths[trait_id].mean() / strengths[trait_id][index])
    labels += [load_traits()[trait_id].definition.label.get(locale) for trait_id in trait_ids]
    # "Flour" makes "Flour and grains" redundant.
    distinct = [
        label
        for position, label in enumerate(labels)
        if not any(earlier in label for earlier in labels[:position])
    ]
    return distinct[:_MAX_MATCHED_TRAITS]
