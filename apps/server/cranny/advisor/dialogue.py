"""Works out what a message is (an answer, a description, a question, small talk) and replies."""

from cranny.advisor.answers import match_choice
from cranny.advisor.belief import apply_softmax
from cranny.advisor.bites import has_unexplained_bites
from cranny.advisor.description import (
    count_observations,
    has_animal_evidence,
    has_evidence,
    has_specific_observation,
    is_informative,
)
from cranny.advisor.evidence import add_answer, add_description, add_model_evidence, add_rejection
from cranny.advisor.follow_up import answer_follow_up, build_fallback_reply
from cranny.advisor.message import Message
from cranny.advisor.policy import Policy
from cranny.advisor.scoring import DescriptionScorer
from cranny.advisor.signals import Signals
from cranny.advisor.state import FREE_TEXT, ConversationState, Description, Outcome
from cranny.advisor.subjects import (
    answer_general_question,
    is_additional_animal,
    is_other_animal_named,
)
from cranny.advisor.topics import answer_general_topics, answer_topics, has_specific_topic
from cranny.advisor.types import TextReply

_SMALL_TALK_SIGNALS = ("thanks", "greeting", "about-advisor")
_ON_TOPIC_SIGNALS = ("not-sure", "mentions-photo", "asks-for-help")
_MIN_STEM_COUNT = 3
"""A text without a known trait needs this many words before the text model can judge it."""
_MIN_ON_TOPIC_OBSERVATION_COUNT = 3
_OFF_TOPIC_PROBABILITY = 0.7
_OFF_TOPIC_PROBABILITY_WITH_ANIMAL = 0.95
"""Higher, because turning away a real enquiry is worse than asking a needless question."""


class Dialogue:
    def __init__(self, scorer: DescriptionScorer, policy: Policy) -> None:
        self._scorer = scorer
        self._catalogue = scorer.catalogue
        self._policy = policy

    def handle_message(self, state: ConversationState, message: Message) -> Outcome:
        note = _build_photo_note(state, message)
        is_photo_unusable = message.photo_status == "no_animal" or (
            message.photo_status == "unavailable" and state.result is not None
        )
        if note and is_photo_unusable and not is_informative(message.description):
            return add_description(state, message.description, is_correction=False), [note]
        state, replies = self._route_message(state, message)
        return state, [note, *replies] if note else replies

    def _route_message(self, state: ConversationState, message: Message) -> Outcome:
        description, signals = message.description, message.signals
        if answered_state := self._record_choice(state, message):
            state = add_model_evidence(answered_state, message.turn)
            return self._policy.decide_replies(state, message.context)
        if state.result and "rejection" in signals:
            return self._identify_pest(
                add_rejection(state, state.result.pest_id), message, description
            )
        if message.photo_status:
            return self._identify_pest(state, message, description)
        if small_talk_reply := _build_small_talk_reply(message):
            return state, [small_talk_reply]
        if answer := answer_general_question(message, self._catalogue):
            # In a new conversation, the next message may refer to the pest as "them".
            if not has_evidence(state.description):
                state = state.update(description=Description(names=description.names))
            return state, [answer]
        if (
            has_unexplained_bites(state)
            and signals.has_any(["topic-products", "topic-control"])
            and not has_specific_observation(description)
        ):
            return state, [message.build_reply("bites-no-product")]
        if state.result:
            return self._continue_after_result(state, state.result.pest_id, message)
        if is_additional_animal(state.description, message):
            return self._identify_pest(ConversationState(), message, description)
        if _is_premature_question(state, message):
            return self._postpone_topic(state, message)
        if state.pending_question and not has_evidence(description) and "distress" in signals:
            return self._repeat_question(state, message, "question-after-distress", "off-topic")
        if self._is_off_topic(state, message):
            return self._repeat_question(state, message, "question-repeated", "off-topic")
        return self._identify_pest(state, message, description)

    def _record_choice(
        self, state: ConversationState, message: Message
    ) -> ConversationState | None:
        """Returns None unless the message picks an option of the pending question."""
        asked = state.pending_question
        question = self._policy.questions.find_question(asked) if asked else None
        if not asked or not question:
            return None
        choice = match_choice(question, asked, message.turn.text, message.signals)
        return add_answer(state, asked, choice) if choice else None

    def _identify_pest(
        self, state: ConversationState, message: Message, description: Description
    ) -> Outcome:
        """Adds `description` and the photos of `message`, then asks or gives a result."""
        if state.pending_question and not message.photo_status:
            # A free answer counts through its description, and the question is not asked again.
            state = add_answer(state, state.pending_question, FREE_TEXT)
        state = add_description(state, description, is_correction="correction" in message.signals)
        state = add_model_evidence(state, message.turn)
        state, replies = self._policy.decide_replies(state, message.context)
        pest = self._catalogue.get_pest(state.result.pest_id) if state.result else None
        if pest and pest.sheet and "question" in message.signals:
            # Only the question counts: a cat in the description is not a question about pets.
            signals = Signals(message.question_text)
            if answer := answer_topics(pest.sheet, signals, message.context):
                replies.insert(1, answer)
        return state, replies

    def _continue_after_result(
        self, state: ConversationState, result_id: str, message: Message
    ) -> Outcome:
        stated = message.description
        if "question" in message.signals:
            stated = self._scorer.describe_text(message.statement_text, message.context.locale)
        # "Do they attract mice?" is about the result; "How do I get rid of mice?" is not.
        subject = stated if "back-reference" in message.signals else message.description
        if "correction" not in message.signals and is_other_animal_named(
            subject, result_id, self._catalogue
        ):
            return self._identify_pest(ConversationState(), message, message.description)
        answer = None
        if self._catalogue.get_pest(result_id):
            index = self._catalogue.indices[result_id]
            answer = answer_follow_up(index, state, message, self._policy)
        is_new_evidence = has_specific_observation(stated) if answer else has_evidence(stated)
        if is_new_evidence:
            return self._identify_pest(state, message, stated)
        return state, [answer or build_fallback_reply(message)]

    def _postpone_topic(self, state: ConversationState, message: Message) -> Outcome:
        """Handles a question that comes before the species is known."""
        context = message.context
        if answer := answer_general_topics(message.signals, context):
            repeated = self._policy.repeat_question(state, context, "question-resumed")
            return state, [answer, *(repeated[1] if repeated else [])]
        return self._repeat_question(state, message, "question-before-topic", "topic-needs-result")

    def _repeat_question(
        self, state: ConversationState, message: Message, introduction_id: str, fallback_id: str
    ) -> Outcome:
        """Without a pending question, replies with the text `fallback_id`."""
        repeated = self._policy.repeat_question(state, message.context, introduction_id)
        return repeated or (state, [message.build_reply(fallback_id)])

    def _is_off_topic(self, state: ConversationState, message: Message) -> bool:
        description = message.description
        if (
            has_specific_observation(description)
            and count_observations(description) >= _MIN_ON_TOPIC_OBSERVATION_COUNT
        ):
            return False
        if (
            description.names
            or state.bites_reply_count
            or message.signals.has_any(_ON_TOPIC_SIGNALS)
        ):
            return False
        if has_evidence(description) and (
            has_evidence(state.description) or state.pending_question
        ):
            return False
        if not has_evidence(description) and len(description.stems) < _MIN_STEM_COUNT:
            return True
        probabilities = apply_softmax(self._scorer.score_description(description, message.context))
        off_topic_probability = probabilities[self._catalogue.off_topic_index]
        if not has_evidence(description):
            return bool(off_topic_probability == probabilities.max())
        has_animal = has_animal_evidence(description)
        threshold = _OFF_TOPIC_PROBABILITY_WITH_ANIMAL if has_animal else _OFF_TOPIC_PROBABILITY
        return bool(off_topic_probability >= threshold)


def _is_premature_question(state: ConversationState, message: Message) -> bool:
    """True for a question about the animal that does not also describe it."""
    if "question" not in message.signals or has_specific_observation(message.description):
        return False
    if state.pending_question and not message.has_statement:
        return (
            message.is_topic_question
            or message.signals.has_any(["topic-control", "asks-for-reasons"])
            or "denied" in message.description.names.values()
        )
    return (
        not is_informative(message.description)
        and message.is_topic_question
        and "back-reference" in message.signals
    )


def _build_photo_note(state: ConversationState, message: Message) -> TextReply | None:
    if message.photo_status == "no_animal":
        return message.build_reply("photo-no-animal")
    if message.photo_status == "unavailable":
        return message.build_reply("photo-unavailable")
    has_photo = message.photo_status or state.photo_log_ratios
    if "mentions-photo" in message.signals and not has_photo:
        return message.build_reply("photo-missing")
    return None


def _build_small_talk_reply(message: Message) -> TextReply | None:
    if has_evidence(message.description) or has_specific_topic(message.signals):
        return None
    signal_id = next((id_ for id_ in _SMALL_TALK_SIGNALS if id_ in message.signals), None)
    return message.build_reply(signal_id) if signal_id else None
