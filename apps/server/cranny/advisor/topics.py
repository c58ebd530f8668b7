"""Answers a question about the identified pest from its sheet ("Ask more")."""

from collections.abc import Callable, Mapping

from cranny.advisor.fixed_texts import format_text
from cranny.advisor.signals import Signals
from cranny.advisor.types import Context, TextReply
from cranny.pests.sheet import PestSheet, Step

_MAX_TOPIC_COUNT = 2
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
    text_id = "wasp-nest" if "wasp-nest" in sheet.legal_notice_ids else sheet.legal_status
    sentences = [format_text(f"legal-{text_id}", context.locale)]
    if sheet.legal_notice_ids:
        sentences.append(format_text("legal-see-notice", context.locale))
    if context.country != "DE":
        sentences.append(format_text("legal-abroad", context.locale))
    return " ".join(sentences)


def _describe_tenancy(_sheet: PestSheet, context: Context) -> str:
    return format_text("tenancy-germany" if context.country == "DE" else "tenancy", context.locale)


def _describe_products(sheet: PestSheet, context: Context) -> str:
    if sheet.verdict == "harmless":
        return format_text("products-harmless", context.locale)
    text_id = "products-protected" if sheet.is_protected else "products"
    return f"{sheet.control.get(context.locale)} {format_text(text_id, context.locale)}"


# Each key is a signal. The order is the order of precedence.
_TOPICS: Mapping[str, Callable[[PestSheet, Context], str]] = {
    "topic-product-safety": lambda _, context: format_text("product-safety", context.locale),
    "topic-tenancy": _describe_tenancy,
    "topic-law": _describe_law,
    "topic-professional": lambda sheet, context: sheet.professional_help.get(context.locale),
    "topic-life-cycle": lambda sheet, context: sheet.life_cycle.get(context.locale),
    "topic-duration": lambda sheet, context: sheet.duration.get(context.locale),
    "topic-pets": _describe_risk_to_pets,
    "topic-people": _describe_risk_to_people,
    "topic-cause": lambda sheet, context: sheet.cause.get(context.locale),
    "topic-prevention": lambda sheet, context: _list_steps(sheet.prevention_steps, context),
    "topic-products": _describe_products,
    "topic-signs": lambda sheet, context: sheet.signs.get(context.locale),
    "topic-appearance": lambda sheet, context: sheet.appearance.get(context.locale),
}
# These match broadly, so they apply only when no topic above does.
_FALLBACK_TOPICS: Mapping[str, Callable[[PestSheet, Context], str]] = {
    "topic-danger": lambda sheet, context: (
        f"{sheet.summary.get(context.locale)} {_describe_risk_to_people(sheet, context)}"
    ),
    "topic-control": lambda sheet, context: sheet.control.get(context.locale),
}


def has_specific_topic(signals: Signals) -> bool:
    """False when the plan itself answers the message."""
    return signals.has_any([*_TOPICS, "topic-danger"])


def answer_topics(sheet: PestSheet, signals: Signals, context: Context) -> TextReply | None:
    for topics in (_TOPICS, _FALLBACK_TOPICS):
        paragraphs = [answer(sheet, context) for id_, answer in topics.items() if id_ in signals]
        if paragraphs:
            return TextReply("\n\n".join(paragraphs[:_MAX_TOPIC_COUNT]))
    return None


def build_unanswered_reply(context: Context) -> TextReply:
    return TextReply(
        text=format_text("unanswered", context.locale),
        quick_replies=[format_text(id_, context.locale) for id_ in _SUGGESTION_IDS],
        is_unanswered=True,
    )
