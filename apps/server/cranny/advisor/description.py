"""Combines the descriptions of successive messages, and tells what kind of evidence one holds."""

from collections.abc import Iterable

from cranny.advisor.language import LANGUAGES
from cranny.advisor.state import Description
from cranny.advisor.tokens import split_words, stem_word
from cranny.advisor.traits import TraitGroup, get_trait_group, load_traits

MAX_STEM_COUNT = 300
GENERIC_ANIMAL_TRAIT = "animal"
UNSEEN_TRAIT = "unseen"
NOISE_TRAIT = "noise"
_AMBIGUOUS_NOISE_TRAITS = frozenset({NOISE_TRAIT, "scratching", "thumping"})
_REPLACEABLE_GROUPS: tuple[TraitGroup, ...] = ("kind", "size", "colour", "place")


def list_traits_in_groups(description: Description, groups: Iterable[TraitGroup]) -> list[str]:
    """Returns the asserted traits that belong to one of `groups`."""
    group_set = set(groups)
    return [id_ for id_ in description.asserted_traits if get_trait_group(id_) in group_set]


def has_animal_evidence(description: Description) -> bool:
    """False when the text holds at most places, colours and circumstances."""
    groups = {
        get_trait_group(id_) for id_, value in description.traits.items() if value != "denied"
    }
    return bool(
        description.names
        or GENERIC_ANIMAL_TRAIT in description.traits
        or groups & {"kind", "body", "behaviour", "sign", "symptom"}
    )


def has_evidence(description: Description) -> bool:
    return bool(description.traits or description.names or description.sizes_mm)


def count_observations(description: Description) -> int:
    """Counts the statements that narrow down the species, which "a small bug" does not."""
    vague_ids = list_traits_in_groups(description, ["size", "context"])
    trait_count = len(set(description.asserted_traits).difference(vague_ids))
    return trait_count + len(description.sizes_mm) + bool(description.asserted_names)


def has_specific_observation(description: Description) -> bool:
    """False when only the size, colour and place of "a bug" are known."""
    groups: list[TraitGroup] = ["kind", "body", "behaviour", "sign"]
    return bool(description.asserted_names or list_traits_in_groups(description, groups))


def is_informative(description: Description) -> bool:
    """True when the text is worth acting on by itself."""
    has_symptom = bool(list_traits_in_groups(description, ["symptom"]))
    has_kind = bool(description.names) or "kind" in map(get_trait_group, description.traits)
    return (
        has_symptom
        or has_kind
        or has_specific_observation(description)
        or count_observations(description) >= 2
    )


def is_unseen(description: Description) -> bool:
    """True when the user says that they saw no animal."""
    if UNSEEN_TRAIT in description.asserted_traits:
        return True
    is_denied = description.traits.get(GENERIC_ANIMAL_TRAIT) == "denied"
    return is_denied and not _has_sighting(description)


def is_sign_only(description: Description) -> bool:
    """True when the user reports traces and has probably not seen the animal."""
    return bool(list_traits_in_groups(description, ["sign"])) and not _has_sighting(description)


def is_noise_only(description: Description) -> bool:
    """True when an animal was heard, and neither it nor a trace of it was seen."""
    if _AMBIGUOUS_NOISE_TRAITS.isdisjoint(description.asserted_traits):
        return False
    seen_ids = list_traits_in_groups(description, ["kind", "colour", "body", "sign"])
    # "An animal" or "a larger animal" is what the noise suggests to the user.
    return not description.asserted_names and set(seen_ids) <= {*_AMBIGUOUS_NOISE_TRAITS, "mammal"}


def _has_sighting(description: Description) -> bool:
    return bool(
        GENERIC_ANIMAL_TRAIT in description.asserted_traits
        or description.asserted_names
        or list_traits_in_groups(description, ["kind", "body", "behaviour"])
    )


def merge_descriptions(
    earlier: Description, later: Description, *, is_correction: bool
) -> Description:
    """Adds `later` to `earlier`. A correction replaces the stated kind, size, colour or place."""
    replaced_groups: set[TraitGroup | None] = set()
    if is_correction:
        replaced_groups = set(
            map(get_trait_group, list_traits_in_groups(later, _REPLACEABLE_GROUPS))
        )
        if later.asserted_names:
            replaced_groups.add("kind")
        if "body" in later.sizes_mm:
            replaced_groups.add("size")
    retracted_ids = {
        trait_id
        for trait_id in earlier.traits
        if later.traits.get(trait_id) == "denied" or get_trait_group(trait_id) in replaced_groups
    }
    retracted_stems = _collect_trait_stems(retracted_ids)
    stems = [stem for stem in earlier.stems if stem not in retracted_stems] + later.stems
    traits = {id_: value for id_, value in earlier.traits.items() if id_ not in retracted_ids}
    if GENERIC_ANIMAL_TRAIT in later.asserted_traits or list_traits_in_groups(later, ["kind"]):
        traits.pop(UNSEEN_TRAIT, None)
    sizes_mm = dict(earlier.sizes_mm)
    if "size" in replaced_groups:
        sizes_mm.pop("body", None)
    return Description(
        stems=stems[-MAX_STEM_COUNT:],
        traits=traits | later.traits,
        names=later.names if "kind" in replaced_groups else earlier.names | later.names,
        sizes_mm=sizes_mm | later.sizes_mm,
    )


def _collect_trait_stems(trait_ids: Iterable[str]) -> set[str]:
    traits = load_traits()
    return {
        stem_word(word, language)
        for trait_id in traits.keys() & set(trait_ids)
        for language in LANGUAGES
        for word in split_words(" ".join(traits[trait_id].definition.get(language)))
    }
