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
from cranny.advisor.bites import build_bites_reply, has_unexplained_bites, may_have_seen_animal
from cranny.advisor.description import count_clues, has_shape_clue, list_traits_in_groups
from cranny.advisor.fixed_texts import format_text
from cranny.advisor.hypotheses import Hypothesis
from cranny.advisor.questions import QuestionBank
from cranny.advisor.results import build_identification, is_photo_only, select_alternatives
from cranny.advisor.scoring import DescriptionScorer
from cranny.advisor.state import NOT_SURE, AskedQuestion, ConversationState, Result
from cranny.advisor.types import Context, Reply, TextReply

Outcome = tuple[ConversationState, list[Reply]]

MAX_QUESTION_COUNT = 3
_MAX_OPTIONAL_QUESTION_COUNT = 2
_MIN_CONFIDENCE_BY_CLUE_COUNT = (math.inf, math.inf, 0.85, 0.65, MEDIUM_CONFIDENCE)
"""What a first message needs for a result. An animal in a setting counts one clue more."""
_MIN_UNLISTED_CONFIDENCE = 0.65
_MIN_COSTLY_CONFIDENCE = 0.08


class Policy:
    def __init__(self, scorer: DescriptionScorer) -> None:
        self._scorer = scorer
        self._catalogue = scorer.catalogue
        self.questions = QuestionBank(scorer.catalogue)

    def calculate_belief(self, state: ConversationState, context: Context) -> Belief:
        return calculate_belief(state, context, self._scorer, self.questions)

    def decide_replies(self, state: ConversationState, context: Context) -> Outcome:
        state = state.update(pending_question=None)
        belief = self.calculate_belief(state, context)
        non_pest_index = belief.find_leading_non_pest()
        is_unlisted = non_pest_index != self._catalogue.other_index and (
            belief.get_confidence(non_pest_index) >= _MIN_UNLISTED_CONFIDENCE
        )
        index = non_pest_index if is_unlisted or not belief.ranking else belief.ranking[0]

        if has_unexplained_bites(state):
            outcome = may_have_seen_animal(state.description) and self._ask(state, belief, context)
            return outcome or _decline_bites(state, context)
        if not _is_conclusive(state, belief.get_confidence(index)) and (
            outcome := self._ask(state, belief, context)
        ):
            return outcome
        if belief.get_confidence(self._catalogue.other_index) >= _MIN_UNLISTED_CONFIDENCE:
            index = self._catalogue.other_index
        return self.give_result(index, belief, state, context)

    def give_result(
        self, index: int, belief: Belief, state: ConversationState, context: Context
    ) -> Outcome:
        hypothesis = self._catalogue.hypotheses[index]
        result = Result(pest_id=hypothesis.id, band=get_band(belief.get_confidence(index)))
        if not hypothesis.sheet:
            return state.update(result=result), [_describe_unlisted(hypothesis, context)]
        if self._is_unchanged(state.result, result):
            is_unsure = bool(state.answers) and state.answers[-1].choice == NOT_SURE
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
        return self._present(asked, state, context, introduction_id, state.question_count)

    def _is_unchanged(self, previous: Result | None, result: Result) -> bool:
        previous_pest = self._catalogue.get_pest(previous.pest_id) if previous else None
        pest = self._catalogue.hypotheses[self._catalogue.indices[result.pest_id]]
        return bool(
            previous
            and previous_pest
            and previous.band == result.band
            and previous_pest.species_id == pest.species_id
        )

    def _ask(self, state: ConversationState, belief: Belief, context: Context) -> Outcome | None:
        """Returns None when the budget is spent or no question would help."""
        if state.question_count >= MAX_QUESTION_COUNT:
            return None
        asked = self.questions.select_question(state, belief.probabilities)
        if asked is None:
            return None
        introduction_id = _select_introduction(state)
        state = state.update(question_count=state.question_count + 1, result=None)
        return self._present(asked, state, context, introduction_id, state.question_count)

    def _offer_question(
        self, index: int, belief: Belief, state: ConversationState, context: Context
    ) -> Outcome:
        """Adds an optional question when an alternative is likely or costly to miss."""
        rivals = [
            other
            for other in select_alternatives(index, belief, state)
            if self._is_costly_rival(index, other, belief, state)
        ]
        is_budget_spent = (
            state.question_count >= MAX_QUESTION_COUNT
            or state.optional_question_count >= _MAX_OPTIONAL_QUESTION_COUNT
        )
        if not rivals or is_budget_spent:
            return state, []
        # Equal weights make the question separate the rivals, however unlikely they are.
        weights = np.zeros(len(self._catalogue))
        weights[[index, *rivals]] = 1 / (len(rivals) + 1)
        asked = self.questions.select_question(state, weights)
        if asked is None:
            return state, []
        state = state.update(optional_question_count=state.optional_question_count + 1)
        return self._present(asked, state, context, "question-optional", None)

    def _is_costly_rival(
        self, index: int, other: int, belief: Belief, state: ConversationState
    ) -> bool:
        if self._catalogue.needs_caution[other] and is_photo_only(state):
            return True
        is_costly = self._catalogue.hypotheses[index].profile.is_costly_to_miss
        if is_costly and not state.answers and not has_shape_clue(state.description):
            return True
        is_open = get_band(belief.get_confidence(index)) == "medium"
        return is_open and belief.get_confidence(other) >= _MIN_COSTLY_CONFIDENCE

    def _present(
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
    if state.question_count:
        # One more tap costs a user who is already answering less than a wrong plan does.
        return confidence >= HIGH_CONFIDENCE
    if state.photo_log_ratios or state.description.asserted_names:
        return confidence >= MEDIUM_CONFIDENCE
    # A vague first message gets a question even when one species happens to lead.
    description = state.description
    has_animal = list_traits_in_groups(description, ["kind", "body", "behaviour"])
    has_setting = list_traits_in_groups(description, ["place", "host", "sign"])
    clue_count = count_clues(description) + bool(has_animal and has_setting)
    thresholds = _MIN_CONFIDENCE_BY_CLUE_COUNT
    return confidence >= thresholds[min(clue_count, len(thresholds) - 1)]


def _select_introduction(state: ConversationState) -> str:
    if state.question_count:
        is_unsure = bool(state.answers) and state.answers[-1].choice == NOT_SURE
        if state.question_count == MAX_QUESTION_COUNT - 1:
            return "question-last"
        return "question-after-not-sure" if is_unsure else "question-next"
    if state.rejected_pest_ids:
        return "question-after-rejection"
    if state.result:
        return "question-after-doubt"
    if state.photo_log_ratios:
        return "question-after-photo"
    if "suspected" in state.description.names.values():
        return "question-after-fear"
    return "question-first" if count_clues(state.description) else "question-without-clues"


def _decline_bites(state: ConversationState, context: Context) -> Outcome:
    reply = build_bites_reply(context.locale, state.bites_reply_count)
    return state.update(bites_reply_count=state.bites_reply_count + 1, result=None), [reply]


def _describe_unlisted(hypothesis: Hypothesis, context: Context) -> TextReply:
    locale = context.locale
    if not hypothesis.unlisted:
        return TextReply(format_text("unlisted-unknown", locale))
    name, advice = hypothesis.get_name(locale), hypothesis.unlisted.advice.get(locale)
    return TextReply(format_text("unlisted-named", locale, name=name, advice=advice))
