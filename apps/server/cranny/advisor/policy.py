"""Decides, from the evidence so far, whether to ask a question or to give a result."""

import math

import numpy as np

from cranny.advisor.answers import build_question_reply
from cranny.advisor.belief import (
    HIGH_CONFIDENCE,
    MEDIUM_CONFIDENCE,
    Belief,
    calculate_belief,
    get_band,
)
from cranny.advisor.bites import build_bites_outcome, has_possible_sighting, has_unexplained_bites
from cranny.advisor.description import (
    count_observations,
    has_specific_observation,
    is_noise_only,
    is_sign_only,
    list_traits_in_groups,
)
from cranny.advisor.fixed_texts import format_text
from cranny.advisor.hypotheses import Hypothesis
from cranny.advisor.questions import QuestionBank
from cranny.advisor.results import build_identification, is_photo_only, select_alternatives
from cranny.advisor.scoring import DescriptionScorer
from cranny.advisor.state import NOT_SURE, AskedQuestion, ConversationState, Outcome, Result
from cranny.advisor.types import Context, TextReply

MAX_QUESTION_COUNT = 3
_MAX_OPTIONAL_QUESTION_COUNT = 2
_MIN_CONFIDENCE_BY_OBSERVATION_COUNT = (math.inf, math.inf, 0.75, 0.55, MEDIUM_CONFIDENCE)
"""What a first message needs for a result. An animal in a setting counts as one observation more,
and traces without an animal as one less."""
_MIN_UNLISTED_CONFIDENCE = 0.65
_MIN_COMPARISON_CONFIDENCE = 0.3
_MIN_CONFIDENCE_TO_EXCLUDE = 0.08


class Policy:
    def __init__(self, scorer: DescriptionScorer) -> None:
        self._scorer = scorer
        self.catalogue = scorer.catalogue
        self.questions = QuestionBank(scorer.catalogue)

    def calculate_belief(self, state: ConversationState, context: Context) -> Belief:
        return calculate_belief(state, context, self._scorer, self.questions)

    def decide_replies(self, state: ConversationState, context: Context) -> Outcome:
        state = state.update(pending_question=None)
        belief = self.calculate_belief(state, context)
        non_pest_index = belief.find_leading_non_pest()
        is_unlisted = non_pest_index != self.catalogue.other_index and (
            belief.get_confidence(non_pest_index) >= _MIN_UNLISTED_CONFIDENCE
        )
        index = non_pest_index if is_unlisted or not belief.ranking else belief.ranking[0]

        if has_unexplained_bites(state):
            can_ask = has_possible_sighting(state.description)
            outcome = self._ask_question(state, belief, context) if can_ask else None
            return outcome or build_bites_outcome(state, context.locale)
        if outcome := self._compare_costly_pest(index, belief, state, context):
            return outcome
        is_conclusive = _is_conclusive(state, belief.get_confidence(index))
        if not is_conclusive and (outcome := self._ask_question(state, belief, context)):
            return outcome
        if belief.get_confidence(self.catalogue.other_index) >= _MIN_UNLISTED_CONFIDENCE:
            index = self.catalogue.other_index
        return self.give_result(index, belief, state, context)

    def give_result(
        self, index: int, belief: Belief, state: ConversationState, context: Context
    ) -> Outcome:
        hypothesis = self.catalogue.hypotheses[index]
        result = Result(pest_id=hypothesis.id, band=get_band(belief.get_confidence(index)))
        if not hypothesis.sheet:
            return state.update(result=result), [_describe_unlisted(hypothesis, context)]
        if self._is_unchanged(state.result, result):
            is_unsure = _is_last_answer_unsure(state)
            text_id = "result-unchanged-unsure" if is_unsure else "result-unchanged"
            name = hypothesis.get_name(context.locale)
            return state, [TextReply(format_text(text_id, context.locale, name=name))]
        identification = build_identification(index, belief, state, self.questions, context.locale)
        state, question_replies = self._offer_question(index, belief, state, context)
        return state.update(result=result), [identification, *question_replies]

    def repeat_question(
        self, state: ConversationState, context: Context, introduction_id: str
    ) -> Outcome | None:
        asked = state.pending_question
        if asked is None or self.questions.find_question(asked) is None:
            return None
        return self._present_question(asked, state, context, introduction_id, state.question_count)

    def _is_unchanged(self, previous: Result | None, result: Result) -> bool:
        previous_pest = self.catalogue.get_pest(previous.pest_id) if previous else None
        pest = self.catalogue.hypotheses[self.catalogue.indices[result.pest_id]]
        return bool(
            previous
            and previous_pest
            and previous.band == result.band
            and previous_pest.species_id == pest.species_id
        )

    def _ask_question(
        self, state: ConversationState, belief: Belief, context: Context
    ) -> Outcome | None:
        """Returns None when the budget is spent or no question would help."""
        if state.question_count >= MAX_QUESTION_COUNT:
            return None
        asked = self.questions.select_question(state, belief.probabilities)
        if asked is None:
            return None
        is_about_animal = self.questions.questions[asked.question_id].definition.requires_sighting
        introduction_id = _select_introduction(state, is_about_animal=is_about_animal)
        state = state.update(question_count=state.question_count + 1, result=None)
        return self._present_question(asked, state, context, introduction_id, state.question_count)

    def _compare_costly_pest(
        self, index: int, belief: Belief, state: ConversationState, context: Context
    ) -> Outcome | None:
        """Shows the look-alikes before naming a costly pest from only a colour and a place."""
        if (
            not self.catalogue.hypotheses[index].profile.is_costly_to_miss
            or state.result
            or state.question_count
            or state.photo_log_ratios
            or has_specific_observation(state.description)
            or belief.get_confidence(index) < _MIN_COMPARISON_CONFIDENCE
        ):
            return None
        look_alikes = [
            other for other in belief.ranking if self.catalogue.is_look_alike[index, other]
        ]
        indices = [index, *look_alikes, *select_alternatives(index, belief, state)]
        asked = self.questions.build_picture_question(state, indices)
        if asked is None:
            return None
        state = state.update(question_count=state.question_count + 1)
        return self._present_question(
            asked, state, context, "question-comparison", state.question_count
        )

    def _offer_question(
        self, index: int, belief: Belief, state: ConversationState, context: Context
    ) -> Outcome:
        """Adds an optional question when an alternative is likely or costly to miss."""
        alternatives = [
            other
            for other in select_alternatives(index, belief, state)
            if self._needs_exclusion(index, other, belief, state)
        ]
        is_budget_spent = (
            state.question_count >= MAX_QUESTION_COUNT
            or state.optional_question_count >= _MAX_OPTIONAL_QUESTION_COUNT
        )
        if not alternatives or is_budget_spent:
            return state, []
        # Equal weights make the question separate the alternatives, however unlikely they are.
        weights = np.zeros(len(self.catalogue))
        weights[[index, *alternatives]] = 1 / (len(alternatives) + 1)
        asked = self.questions.select_question(state, weights)
        if asked is None:
            return state, []
        state = state.update(optional_question_count=state.optional_question_count + 1)
        return self._present_question(asked, state, context, "question-optional", None)

    def _needs_exclusion(
        self, index: int, other: int, belief: Belief, state: ConversationState
    ) -> bool:
        if self.catalogue.needs_caution[other] and is_photo_only(state):
            return True
        is_medium = get_band(belief.get_confidence(index)) == "medium"
        return is_medium and belief.get_confidence(other) >= _MIN_CONFIDENCE_TO_EXCLUDE

    def _present_question(
        self,
        asked: AskedQuestion,
        state: ConversationState,
        context: Context,
        introduction_id: str,
        number: int | None,
    ) -> Outcome:
        question = self.questions.questions[asked.question_id]
        reply = build_question_reply(
            question, asked, context.locale, introduction_id=introduction_id, number=number
        )
        return state.update(pending_question=asked), [reply]


def _is_conclusive(state: ConversationState, confidence: float) -> bool:
    if state.result:
        return confidence >= MEDIUM_CONFIDENCE or state.result.pest_id == state.chosen_pest_id
    if state.question_count or is_noise_only(state.description):
        # One more answer costs the user less than a wrong plan does.
        return confidence >= HIGH_CONFIDENCE
    if state.photo_log_ratios or state.description.asserted_names:
        return confidence >= MEDIUM_CONFIDENCE
    # A vague first message gets a question even when one species happens to lead.
    description = state.description
    has_animal = list_traits_in_groups(description, ["kind", "body", "behaviour"])
    has_setting = list_traits_in_groups(description, ["place", "host", "sign"])
    observation_count = count_observations(description) + bool(has_animal and has_setting)
    observation_count -= is_sign_only(description)
    thresholds = _MIN_CONFIDENCE_BY_OBSERVATION_COUNT
    return confidence >= thresholds[min(observation_count, len(thresholds) - 1)]


def _select_introduction(state: ConversationState, *, is_about_animal: bool) -> str:
    if is_about_animal and is_sign_only(state.description) and not state.photo_log_ratios:
        return "question-if-seen"
    if state.question_count:
        if state.question_count == MAX_QUESTION_COUNT - 1:
            return "question-last"
        return "question-after-not-sure" if _is_last_answer_unsure(state) else "question-next"
    if state.rejected_pest_ids:
        return "question-after-rejection"
    if state.result:
        return "question-after-doubt"
    if state.photo_log_ratios:
        return "question-after-photo"
    if "suspected" in state.description.names.values():
        return "question-after-fear"
    return "question-first" if count_observations(state.description) else "question-without-details"


def _is_last_answer_unsure(state: ConversationState) -> bool:
    return bool(state.answers) and state.answers[-1].choice == NOT_SURE


def _describe_unlisted(hypothesis: Hypothesis, context: Context) -> TextReply:
    locale = context.locale
    if not hypothesis.unlisted:
        return TextReply(format_text("unlisted-unknown", locale))
    name, advice = hypothesis.get_name(locale), hypothesis.unlisted.advice.get(locale)
    return TextReply(format_text("unlisted-named", locale, name=name, advice=advice))
