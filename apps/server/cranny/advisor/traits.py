"""The trait vocabulary in `content/advisor/traits/<group>.yaml`."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from typing import Annotated, Literal, get_args

from pydantic import BeforeValidator, Field, PositiveFloat, RootModel

from cranny.content_files import (
    CONTENT_DIRECTORY,
    ContentError,
    ContentModel,
    Slug,
    read_content_file,
)
from cranny.localization import Locale, LocalizedText

ADVISOR_DIRECTORY = CONTENT_DIRECTORY / "advisor"

TraitGroup = Literal[
    "kind", "size", "colour", "body", "behaviour", "place", "host", "sign", "symptom", "context"
]
TRAIT_GROUPS: tuple[TraitGroup, ...] = get_args(TraitGroup)
SizeRange = tuple[PositiveFloat, PositiveFloat]


def split_phrases(value: object) -> object:
    return [phrase.strip() for phrase in value.split(",")] if isinstance(value, str) else value


PhraseList = Annotated[list[str], BeforeValidator(split_phrases)]
"""A list of phrases, which a content file may write as one comma-separated string."""


class LocalizedPhrases(ContentModel):
    en: PhraseList = []
    de: PhraseList = []

    def get(self, locale: Locale) -> list[str]:
        return self.de if locale == "de" else self.en


class TraitDefinition(LocalizedPhrases):
    """A trait and the phrases that express it."""

    label: LocalizedText
    absent: LocalizedPhrases = LocalizedPhrases()
    """Phrases that deny the trait without a negation word, such as "wingless"."""
    implied_by: list[tuple[Slug, Slug]] = []
    """Pairs of a general trait and its object. Close together, they replace the general trait
    with this one."""
    error_rate: Annotated[float, Field(gt=0, le=1)] | None = None
    """For an anatomical fact: the extra factor on a species that lacks the asserted trait."""
    size_mm: SizeRange | None = None
    """When set, a species has this trait according to its size and not its profile."""


class TraitFile(RootModel[dict[Slug, TraitDefinition]]):
    pass


@dataclass(frozen=True)
class Trait:
    group: TraitGroup
    definition: TraitDefinition


@cache
def load_traits() -> Mapping[str, Trait]:
    traits: dict[str, Trait] = {}
    for group in TRAIT_GROUPS:
        path = ADVISOR_DIRECTORY / "traits" / f"{group}.yaml"
        for trait_id, definition in read_content_file(path, TraitFile).root.items():
            if trait_id in traits:
                raise ContentError(f"{path}: {trait_id}: also in group {traits[trait_id].group}")
            traits[trait_id] = Trait(group, definition)
    for trait_id, trait in traits.items():
        implying_ids = {id_ for pair in trait.definition.implied_by for id_ in pair}
        if unknown_ids := sorted(implying_ids - traits.keys()):
            path = ADVISOR_DIRECTORY / "traits" / f"{trait.group}.yaml"
            raise ContentError(f"{path}: {trait_id}.implied_by: unknown traits {unknown_ids}")
    return traits


@cache
def load_implied_traits() -> Mapping[tuple[str, str], str]:
    """Returns the id of the trait that each pair of a general trait and an object implies."""
    return {
        pair: trait_id
        for trait_id, trait in load_traits().items()
        for pair in trait.definition.implied_by
    }


def get_trait_group(trait_id: str) -> TraitGroup | None:
    """Returns None for an id that a stored state or profile kept after the trait was removed."""
    trait = load_traits().get(trait_id)
    return trait.group if trait else None


def check_trait_ids(trait_ids: list[str], location: str) -> None:
    if unknown_ids := [trait_id for trait_id in trait_ids if trait_id not in load_traits()]:
        raise ContentError(f"{location}: unknown traits {unknown_ids}")
