"""Works out what a message is (an answer, a description, a question, small talk) and replies."""

import re
from dataclasses import dataclass

from cranny.advisor.answers import match_choice
from cranny.advisor.belief import apply_softmax
from cranny.advisor.description import (
    count_clues,
    has_animal_evidence,
    has_evidence,
    list_traits_in_groups,
)
from cranny.advisor.evidence import add_answer, add_description, add_model_evidence, add_rejection
from cranny.advisor.hypotheses import Hypothesis
from cranny.advisor.messages import format_message
from cranny.advisor.policy import Outcome, Policy
from cranny.advisor.results import describe_difference
from cranny.advisor.scoring import DescriptionScorer
from cranny.advisor.signals import load_signal_detector
from cranny.advisor.state import FREE_TEXT, ConversationState, Description
from cranny.advisor.topics import answer_topics, build_unanswered_reply, has_specific_topic
from cranny.advisor.types import Context, Reply, TextReply, Turn

_CLAUSE_PATTERN = re.compile(r"[^.,;!?]*[.,;!?]*")
_SMALL_TALK_SIGNALS = ("thanks", "greeting", "about-advisor")
_PHOTO_MESSAGE_IDS = {"no_animal": "photo-no-animal", "unavailable": "photo-unavailable"}


@dataclass(frozen=True)
class Message:
    turn: Turn
    context: Context
    signals: set[str]
    description: Description

    @property
    def photo_status(self) -> str | None:
        return self.turn.photo_evidence.status if self.turn.photo_evidence else None

    def build_reply(self, message_id: str, **values: object) -> TextReply:
        return TextReply(format_message(message_id, self.context.locale, **values))


class Dialogue:
    def __init__(self, scorer: DescriptionScorer, policy: Policy) -> None:
        self._scorer = scorer
        self._catalogue = scorer.catalogue
        self._policy = policy

    def handle_message(self, state: ConversationState, message: Message) -> Outcome:
        notes: list[Reply] = []
        if message.photo_status in _PHOTO_MESSAGE_IDS:
            notes.append(message.build_reply(_PHOTO_MESSAGE_IDS[message.photo_status]))
            can_ask = message.photo_status == "unavailable" and state.result is None
            if not can_ask and count_clues(message.description) < 2:
                return add_description(state, message.description, is_correction=False), notes
        elif (
            "mentions-photo" in message.signals
            and not message.photo_status
            and not state.photo_log_ratios
        ):
            notes.append(message.build_reply("photo-missing"))
        state, replies = self._route_message(state, message)
        return state, notes + replies

    def _route_message(self, state: ConversationState, message: Message) -> Outcome:
        if answered_state := self._record_choice(state, message):
            return self._policy.decide_replies(
                add_model_evidence(answered_state, message.turn), message.context
            )
        if state.result and "rejection" in message.signals:
            return self._identify(add_rejection(state, state.result.pest_id), message)
        if message.photo_status:
            return self._identify(state, message)
        if not has_evidence(message.description) and not has_specific_topic(message.signals):
            for signal_id in _SMALL_TALK_SIGNALS:
                if signal_id in message.signals:
                    return state, [message.build_reply(signal_id)]
        if state.result:
            return self._continue_after_result(state, state.result.pest_id, message)
        if self._is_off_topic(state, message):
            repeated = self._policy.repeat_question(state, message.context)
            return repeated or (state, [message.build_reply("off-topic")])
        return self._identify(state, message)

    def _record_choice(
        self, state: ConversationState, message: Message
    ) -> ConversationState | None:
        asked = state.pending_question
        question = self._policy.questions.find_question(asked) if asked else None
        if not asked or not question:
            return None
        choice = match_choice(question, asked, message.turn.text, message.signals)
        return add_answer(state, asked, choice) if choice else None

    def _identify(
        self, state: ConversationState, message: Message, description: Description | None = None
    ) -> Outcome:
        """Adds the evidence of `message`, or only `description` of its text, and moves on."""
        description = description or message.description
        if state.pending_question and not message.photo_status:
            # A free answer counts through its description, and the question is not asked again.
            state = add_answer(state, state.pending_question, FREE_TEXT)
        state = add_description(state, description, is_correction="correction" in message.signals)
        state, replies = self._policy.decide_replies(
            add_model_evidence(state, message.turn), message.context
        )
        pest = self._catalogue.get_pest(state.result.pest_id if state.result else None)
        is_asking = "question" in message.signals and has_specific_topic(message.signals)
        if (
            pest
            and pest.sheet
            and is_asking
            and (
                answer := answer_topics(
                    pest.sheet, self._detect_question_signals(message), message.context
                )
            )
        ):
            replies.insert(1, answer)
        return state, replies

    def _continue_after_result(
        self, state: ConversationState, pest_id: str, message: Message
    ) -> Outcome:
        statements = " ".join(self._split_clauses(message, is_question=False))
        stated = self._scorer.describe_text(statements, message.context.locale)
        identity = stated if "back-reference" in message.signals else message.description
        if "correction" not in message.signals and self._names_other_animal(identity, pest_id):
            return self._identify(ConversationState(), message)
        pest = self._catalogue.get_pest(pest_id)
        if pest and (comparison := self._compare_with_suspect(state, pest, message)):
            return state, [comparison]
        answer = (
            answer_topics(pest.sheet, message.signals, message.context)
            if pest and pest.sheet
            else None
        )
        if has_animal_evidence(stated) or (has_evidence(stated) and not answer):
            return self._identify(state, message, stated)
        if not answer and "not-sure" in message.signals:
            return self._policy.decide_replies(state, message.context)
        return state, [answer or build_unanswered_reply(message.context)]

    def _split_clauses(self, message: Message, *, is_question: bool) -> list[str]:
        clauses = _CLAUSE_PATTERN.findall(message.turn.text)
        detector = load_signal_detector()
        return [
            clause for clause in clauses if detector.has_signal(clause, "question") == is_question
        ]

    def _detect_question_signals(self, message: Message) -> set[str]:
        questions = " ".join(self._split_clauses(message, is_question=True))
        return load_signal_detector().detect_signals(questions) - {"topic-control"}

    def _names_other_animal(self, description: Description, pest_id: str) -> bool:
        catalogue = self._catalogue
        is_current = catalogue.is_same_species[catalogue.find_indices([pest_id])].any(axis=0)
        fits = [
            *(is_current[index] for index in catalogue.find_indices(description.asserted_names)),
            *(
                catalogue.trait_strengths[id_][is_current].any()
                for id_ in list_traits_in_groups(description, ["kind"])
            ),
        ]
        return bool(fits) and not any(fits)

    def _compare_with_suspect(
        self, state: ConversationState, pest: Hypothesis, message: Message
    ) -> TextReply | None:
        """Answers "could it be bed bugs?" with that species' probability and its difference."""
        suspected_ids = [
            id_ for id_, polarity in message.description.names.items() if polarity == "suspected"
        ]
        belief = self._policy.calculate_belief(state, message.context)
        suspects = [self._catalogue.get_pest(id_) for id_ in suspected_ids]
        others = [
            suspect for suspect in suspects if suspect and suspect.species_id != pest.species_id
        ]
        if not others or len(others) < len(suspects):
            return None
        confidences = {
            other.id: belief.get_confidence(self._catalogue.indices[other.id]) for other in others
        }
        other = max(others, key=lambda suspect: confidences[suspect.id])
        locale = message.context.locale
        return message.build_reply(
            "comparison",
            name=other.get_name(locale),
            percent=max(1, round(100 * confidences[other.id])),
            difference=describe_difference(pest, other, locale),
        )

    def _is_off_topic(self, state: ConversationState, message: Message) -> bool:
        description = message.description
        if message.signals & {"not-sure", "mentions-photo", "asks-for-help"}:
            return False
        is_under_way = has_evidence(state.description) or state.pending_question
        if is_under_way and (has_evidence(description) or state.has_asked_about_bites):
            return False
        if not description.stems and not has_evidence(description):
            return True
        probabilities = apply_softmax(self._scorer.score_description(description, message.context))
        return bool(probabilities[self._catalogue.off_topic_index] >= 0.5)
