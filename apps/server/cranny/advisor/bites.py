"""Bites, itching or crawling with nothing found. Such a conversation never gets a species."""

from cranny.advisor.description import GENERIC_ANIMAL_TRAIT, UNSEEN_TRAIT, list_traits_in_groups
from cranny.advisor.messages import format_message
from cranny.advisor.questions import is_finding
from cranny.advisor.state import ConversationState, Description
from cranny.advisor.types import TextReply
from cranny.localization import Locale

_SKIN_TRAITS = frozenset({"bites", "itching", "skin-sensation"})
_DOUBT_TRAITS = frozenset({UNSEEN_TRAIT, "skin-sensation"})


def has_unexplained_bites(state: ConversationState) -> bool:
    description = state.description
    if _SKIN_TRAITS.isdisjoint(description.asserted_traits):
        return False
    if state.photo_log_ratios or any(map(is_finding, state.answers)):
        return False
    if list_traits_in_groups(description, ["sign"]):
        return False
    has_sighting = bool(
        description.asserted_names
        or "body" in description.sizes_mm
        or list_traits_in_groups(description, ["kind", "body", "behaviour"])
    )
    return not has_sighting or not _DOUBT_TRAITS.isdisjoint(description.asserted_traits)


def may_have_seen_animal(description: Description) -> bool:
    """True for "bugs in my bed", where a question can still turn up a finding."""
    traits = description.asserted_traits
    return GENERIC_ANIMAL_TRAIT in traits and _DOUBT_TRAITS.isdisjoint(traits)


def build_bites_reply(locale: Locale, *, includes_question: bool) -> TextReply:
    if not includes_question:
        return TextReply(format_message("bites-repeated", locale))
    quick_reply_ids = ("bites-found-animal", "bites-found-nothing", "not-sure")
    return TextReply(
        text=format_message("bites-unexplained", locale),
        quick_replies=[format_message(message_id, locale) for message_id in quick_reply_ids],
    )
