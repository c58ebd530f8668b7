"""Bites, itching or crawling with nothing found. Such a conversation never gets a species."""

from cranny.advisor.description import (
    GENERIC_ANIMAL_TRAIT,
    NOISE_TRAIT,
    UNSEEN_TRAIT,
    list_traits_in_groups,
)
from cranny.advisor.fixed_texts import format_text
from cranny.advisor.questions import is_finding
from cranny.advisor.state import ConversationState, Description, Outcome
from cranny.advisor.types import TextReply
from cranny.localization import Locale

_SKIN_TRAITS = frozenset({"bites", "itching", "skin-sensation"})
_DOUBT_TRAITS = frozenset({UNSEEN_TRAIT, "skin-sensation"})
_TEXT_IDS_BY_TRAIT = {"pet": "bites-pet", "travel": "bites-travel", "birds-nearby": "bites-birds"}
_GENERAL_TEXT_IDS = ("bites-search", "bites-causes", "bites-diary")
_FIRST_QUICK_REPLY_IDS = [
    "bites-found-animal",
    "bites-has-pet",
    "bites-has-travelled",
    "bites-found-nothing",
    "not-sure",
]


def has_unexplained_bites(state: ConversationState) -> bool:
    description = state.description
    skin_traits = _SKIN_TRAITS.intersection(description.asserted_traits)
    is_plant_damage = skin_traits == {"bites"} and "leaves" in description.asserted_traits
    if not skin_traits or is_plant_damage:
        return False
    if state.photo_log_ratios or any(map(is_finding, state.answers)):
        return False
    if set(list_traits_in_groups(description, ["sign"])) - {NOISE_TRAIT}:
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
    return not has_sighting or _is_sighting_doubtful(description)


def has_possible_sighting(description: Description) -> bool:
    """True for "bugs in my bed", where a question can still turn up a finding."""
    has_animal = GENERIC_ANIMAL_TRAIT in description.asserted_traits
    return has_animal and not _is_sighting_doubtful(description)


def _is_sighting_doubtful(description: Description) -> bool:
    is_denied = description.traits.get(GENERIC_ANIMAL_TRAIT) == "denied"
    return is_denied or not _DOUBT_TRAITS.isdisjoint(description.asserted_traits)


def build_bites_outcome(state: ConversationState, locale: Locale) -> Outcome:
    """Gives the advice that has not been given yet, beginning with what the user mentioned."""
    if state.bites_reply_count:
        traits = state.description.asserted_traits
        mentioned_ids = [text_id for id_, text_id in _TEXT_IDS_BY_TRAIT.items() if id_ in traits]
        unsent_ids = [
            text_id
            for text_id in [*mentioned_ids, *_GENERAL_TEXT_IDS]
            if text_id not in state.bites_text_ids
        ]
        text_id = unsent_ids[0] if unsent_ids else "bites-brief"
        quick_reply_ids = ["bites-found-animal"]
    else:
        text_id = "bites-unexplained"
        quick_reply_ids = _FIRST_QUICK_REPLY_IDS
    reply = TextReply(
        format_text(text_id, locale), [format_text(id_, locale) for id_ in quick_reply_ids]
    )
    state = state.update(
        bites_reply_count=state.bites_reply_count + 1,
        bites_text_ids=list(dict.fromkeys([*state.bites_text_ids, text_id])),
        result=None,
    )
    return state, [reply]
