"""Answers a question about the identified pest from its sheet ("Ask more")."""

from collections.abc import Callable, Mapping

from cranny.advisor.fixed_texts import format_text
from cranny.advisor.language import LANGUAGES, load_language_rules
from cranny.advisor.signals import Signals
from cranny.advisor.tokens import split_words, stem_word
from cranny.advisor.types import Context, TextReply
from cranny.pests.sheet import PestSheet, Step

_MAX_TOPIC_COUNT = 2
_NOTICE_IDS_WITH_OWN_TEXT = ("wasp-nest", "partly-special", "protected-host")
"""These notices restrict more than the legal status says."""
_SUGGESTION_IDS = ("suggest-pets", "suggest-duration", "suggest-cause", "suggest-professional")


def _list_steps(steps: list[Step], context: Context) -> str:
    locale = context.locale
    return "\n".join(f"• {step.title.get(locale)}: {step.detail.get(locale)}" for step in steps)


def _describe_risk_to_people(sheet: PestSheet, context: Context) -> str:
    return format_text(
        "risk-to-people", context.locale, risk=sheet.risk_to_people.get(context.locale)
    )


def _describe_risk_to_pets(sheet: PestSheet, context: Context) -> str:
    return format_text("risk-to-pets", context.locale, risk=sheet.risk_to_pets.get(context.locale))


def _describe_law(sheet: PestSheet, context: Context) -> str:
    notice_ids = (id_ for id_ in _NOTICE_IDS_WITH_OWN_TEXT if id_ in sheet.legal_notice_ids)
    text_id = next(notice_ids, sheet.legal_status)
    sentences = [format_text(f"legal-{text_id}", context.locale)]
    if sheet.legal_notice_ids:
        sentences.append(format_text("legal-see-notice", context.locale))
    if context.country != "DE":
        sentences.append(format_text("legal-abroad", context.locale))
    return " ".join(sentences)


def _describe_tenancy(context: Context) -> str:
    return format_text("tenancy-germany" if context.country == "DE" else "tenancy", context.locale)


def _describe_allergy(sheet: PestSheet, context: Context) -> str:
    if "sting" not in sheet.hazards:
        return _describe_risk_to_people(sheet, context)
    advice = sheet.professional_help.get(context.locale)
    return format_text("sting-allergy", context.locale, professional_help=advice)


def _describe_products(sheet: PestSheet, context: Context) -> str:
    if sheet.verdict == "harmless" and not sheet.is_protected:
        return format_text("products-harmless", context.locale)
    text_id = "products-protected" if sheet.is_protected else "products"
    return f"{sheet.control.get(context.locale)} {format_text(text_id, context.locale)}"


# Each key is a signal. The order is the order of precedence. The first answers need no species.
_GENERAL_TOPICS: Mapping[str, Callable[[Context], str]] = {
    "topic-product-safety": lambda context: format_text("product-safety", context.locale),
    "topic-tenancy": _describe_tenancy,
    "topic-insurance": lambda context: format_text("insurance", context.locale),
    "topic-cost": lambda context: format_text("cost", context.locale),
}
_TOPICS: Mapping[str, Callable[[PestSheet, Context], str]] = {
    "topic-law": _describe_law,
    "topic-first-step": lambda sheet, context: _list_steps(sheet.immediate_steps[:1], context),
    "topic-professional": lambda sheet, context: sheet.professional_help.get(context.locale),
    "topic-life-cycle": lambda sheet, context: sheet.life_cycle.get(context.locale),
    "topic-duration": lambda sheet, context: sheet.duration.get(context.locale),
    "topic-pets": _describe_risk_to_pets,
    "topic-allergy": _describe_allergy,
    "topic-people": _describe_risk_to_people,
    "topic-cause": lambda sheet, context: sheet.cause.get(context.locale),
    "topic-prevention": lambda sheet, context: _list_steps(sheet.prevention_steps, context),
    "topic-products": _describe_products,
    "topic-signs": lambda sheet, context: sheet.signs.get(context.locale),
    "topic-appearance": lambda sheet, context: sheet.appearance.get(context.locale),
}
# Of each pair, the answer to the first topic contains or replaces that to the second.
_OVERLAPPING_TOPICS = (("topic-cost", "topic-professional"), ("topic-allergy", "topic-people"))


def has_specific_topic(signals: Signals) -> bool:
    """False when the plan itself answers the message."""
    return signals.has_any([*_GENERAL_TOPICS, *_TOPICS, "topic-danger"])


def answer_general_topics(signals: Signals, context: Context) -> TextReply | None:
    return _join_paragraphs(_list_general_answers(signals, context))


def answer_topics(sheet: PestSheet, signals: Signals, context: Context) -> TextReply | None:
    replaced_ids = {second for first, second in _OVERLAPPING_TOPICS if first in signals}
    paragraphs = _list_general_answers(signals, context) + [
        describe_topic(sheet, context)
        for topic_id, describe_topic in _TOPICS.items()
        if topic_id in signals and topic_id not in replaced_ids
    ]
    # "Dangerous" matches broadly, so it applies only when no other topic does.
    if not paragraphs and "topic-danger" in signals:
        paragraphs = [_describe_risk_to_people(sheet, context), sheet.summary.get(context.locale)]
    return _join_paragraphs(paragraphs)


def answer_control(sheet: PestSheet, question: str, context: Context) -> TextReply:
    """Returns the sheet's control text, and the step that shares most words with `question`."""
    question_stems = _collect_stems(question)
    steps = [*sheet.immediate_steps, *sheet.prevention_steps]
    counts = [len(question_stems & _collect_stems(_join_step_texts(step))) for step in steps]
    paragraphs = [sheet.control.get(context.locale)]
    if max(counts):
        paragraphs.append(_list_steps([steps[counts.index(max(counts))]], context))
    return TextReply("\n\n".join(paragraphs))


def _join_step_texts(step: Step) -> str:
    return " ".join([step.title.en, step.title.de, step.detail.en, step.detail.de])


def _collect_stems(text: str) -> set[str]:
    words = set(split_words(text))
    for language in LANGUAGES:
        words -= load_language_rules(language).stop_words
    return {stem_word(word, language) for word in words for language in LANGUAGES}


def _list_general_answers(signals: Signals, context: Context) -> list[str]:
    return [describe(context) for id_, describe in _GENERAL_TOPICS.items() if id_ in signals]


def _join_paragraphs(paragraphs: list[str]) -> TextReply | None:
    return TextReply("\n\n".join(paragraphs[:_MAX_TOPIC_COUNT])) if paragraphs else None


def build_suggestion_reply(text_id: str, context: Context) -> TextReply:
    """Returns the text with quick replies that the sheet can answer."""
    return TextReply(
        text=format_text(text_id, context.locale),
        quick_replies=[format_text(id_, context.locale) for id_ in _SUGGESTION_IDS],
        is_unanswered=text_id == "unanswered",
    )
