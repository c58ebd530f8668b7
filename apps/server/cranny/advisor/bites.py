"""Bites, itching or crawling with nothing found. Such a conversation never gets a species."""

from cranny.advisor.description import GENERIC_ANIMAL_TRAIT, UNSEEN_TRAIT, list_traits_in_groups
from cranny.advisor.fixed_texts import format_text
from cranny.advisor.questions import is_finding
from cranny.advisor.state import ConversationState, Description
from cranny.advisor.types import TextReply
from cranny.localization import Locale

_SKIN_TRAITS = frozenset({"bites", "itching", "skin-sensation"})
_DOUBT_TRAITS = frozenset({UNSEEN_TRAIT, "skin-sensation"})


def has_unexplained_bites(state: ConversationState) -> bool:
    description = state.description
    skin_traits = _SKIN_TRAITS.intersection(description.asserted_traits)
    is_plant_damage = skin_traits == {"bites"} and "leaves" in description.asserted_traits
    if not skin_traits or is_plant_damage:
        return False
    if state.photo_log_ratios or any(map(is_finding, state.answers)):
        return False
    if list_traits_in_groups(description, ["sign"]):
        return False
    # Red usually describes the bites; any other colour describes an animal.
    colours = set(list_traits_in_groups(description, ["colour"])) - {"red", "spotted"}
    has_sighting = bool(
        state.result
        or description.asserted_names
        or "body" in description.sizes_mm
        or list_traits_in_groups(description, ["kind", "body", "behaviour"])
        or (colours and GENERIC_ANIMAL_TRAIT in description.asserted_traits)
    )
    return not has_sighting or not _DOUBT_TRAITS.isdisjoint(description.asserted_traits)


def may_have_seen_animal(description: Description) -> bool:
    """True for "bugs in my bed", where a question can still turn up a finding."""
    traits = description.asserted_traits
    return GENERIC_ANIMAL_TRAIT in traits and _DOUBT_TRAITS.isdisjoint(traits)


def build_bites_reply(locale: Locale, earlier_reply_count: int) -> TextReply:
    """The first reply asks about pets and travel. Later ones get shorter."""
    if earlier_reply_count:
        text_id = "bites-repeated" if earlier_reply_count == 1 else "bites-brief"
        return TextReply(format_text(text_id, locale))
    quick_reply_ids = ("bites-found-animal", "bites-found-nothing", "not-sure")
    return TextReply(
        text=format_text("bites-unexplained", locale),
        quick_replies=[format_text(text_id, locale) for text_id in quick_reply_ids],
    )
