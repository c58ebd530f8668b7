"""Answers a message that follows a result and does not change it."""

from cranny.advisor.belief import Belief
from cranny.advisor.fixed_texts import format_text
from cranny.advisor.message import Message
from cranny.advisor.policy import Policy
from cranny.advisor.results import describe_difference, list_matched_traits, select_alternatives
from cranny.advisor.state import ConversationState
from cranny.advisor.topics import answer_control, answer_topics, build_suggestion_reply
from cranny.advisor.types import TextReply
from cranny.localization import Locale

_TEXT_IDS_BY_SIGNAL = {
    "distress": "distress",
    "not-sure": "acknowledgement",
    "none-of-these": "acknowledgement",
    "agreement": "acknowledgement",
}


def answer_follow_up(
    index: int, state: ConversationState, message: Message, policy: Policy
) -> TextReply | None:
    """`index` is the pest of the result. Returns None when `message` asks nothing known."""
    context, signals = message.context, message.signals
    if suspect_indices := _find_suspects(index, message, policy):
        belief = policy.calculate_belief(state, context)
        return _compare_with_suspect(
            index, max(suspect_indices, key=belief.get_confidence), belief, context.locale
        )
    if "asks-for-reasons" in signals:
        return _explain_result(index, state, message, policy)
    sheet = policy.catalogue.hypotheses[index].sheet
    if sheet is None:
        return None
    answer = answer_topics(sheet, signals, context)
    if answer is None and "topic-control" in signals:
        return answer_control(sheet, message.turn.text, context)
    return answer


def build_fallback_reply(message: Message) -> TextReply:
    text_ids = (text_id for id_, text_id in _TEXT_IDS_BY_SIGNAL.items() if id_ in message.signals)
    return build_suggestion_reply(next(text_ids, "unanswered"), message.context)


def _find_suspects(index: int, message: Message, policy: Policy) -> list[int]:
    """Returns the other pests in "could it be bed bugs?" or "so not bed bugs?"."""
    catalogue = policy.catalogue
    indices = catalogue.find_indices(
        name_id
        for name_id, polarity in message.description.names.items()
        if polarity == "suspected" or (polarity == "denied" and "question" in message.signals)
    )
    if catalogue.is_same_species[index, indices].any():
        return []
    return [other for other in indices if catalogue.is_pest[other]]


def _compare_with_suspect(index: int, other: int, belief: Belief, locale: Locale) -> TextReply:
    pest, suspect = belief.catalogue.hypotheses[index], belief.catalogue.hypotheses[other]
    return TextReply(
        format_text(
            "comparison",
            locale,
            name=suspect.get_name(locale),
            percent=_convert_to_percent(belief.get_confidence(other)),
            difference=describe_difference(pest, suspect, locale).rstrip("."),
        )
    )


def _explain_result(
    index: int, state: ConversationState, message: Message, policy: Policy
) -> TextReply:
    """Answers "are you sure?" with the confidence, its reasons and the alternatives."""
    locale = message.context.locale
    belief = policy.calculate_belief(state, message.context)
    hypotheses = belief.catalogue.hypotheses
    percent = _convert_to_percent(belief.get_confidence(index))
    name = hypotheses[index].get_name(locale)
    lines = [format_text("explanation-confidence", locale, name=name, percent=percent)]
    if labels := list_matched_traits(index, belief, state, policy.questions, locale):
        lines.append(format_text("explanation-traits", locale, traits="; ".join(labels)))
    if others := select_alternatives(index, belief, state):
        lines.append(format_text("explanation-alternatives", locale))
    for other in (hypotheses[other_index] for other_index in others):
        difference = describe_difference(hypotheses[index], other, locale)
        lines.append(f"• {other.get_name(locale)}: {difference}")
    return TextReply("\n".join(lines))


def _convert_to_percent(confidence: float) -> int:
    return max(1, round(100 * confidence))
