"""What the advisor weighs: catalogue pests, unlisted animals and off-topic text."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Literal

from cranny.advisor.profile import SpeciesProfile, check_profile_traits
from cranny.advisor.traits import ADVISOR_DIRECTORY, SizeRange, load_traits
from cranny.content_files import ContentModel, read_content_file
from cranny.localization import Locale, LocalizedTerms, LocalizedText
from cranny.pests.sheet import PestSheet

Species = tuple[PestSheet, SpeciesProfile]

OTHER_ID = "_other"
OFF_TOPIC_ID = "_off_topic"


class UnlistedAnimal(ContentModel):
    """A common animal without a sheet, in `content/advisor/unlisted/<id>.yaml`."""

    name: LocalizedText
    taxa: list[str]
    advice: LocalizedText
    profile: SpeciesProfile


@dataclass(frozen=True)
class Hypothesis:
    id: str
    category: Literal["pest", "unlisted", "other", "off_topic"]
    profile: SpeciesProfile
    sheet: PestSheet | None = None
    unlisted: UnlistedAnimal | None = None

    @property
    def species_id(self) -> str:
        """The id that a larva shares with its adult."""
        return self.sheet.adult_id if self.sheet and self.sheet.adult_id else self.id

    @property
    def body_size_mm(self) -> SizeRange | None:
        if self.profile.body_size_mm or not self.sheet:
            return self.profile.body_size_mm
        return self.sheet.min_size_mm, self.sheet.max_size_mm

    @property
    def needs_caution(self) -> bool:
        return self.profile.is_costly_to_miss or bool(self.sheet and self.sheet.is_protected)

    def get_name(self, locale: Locale) -> str:
        named = self.sheet or self.unlisted
        return named.name.get(locale) if named else self.id

    def get_caption(self, locale: Locale) -> str:
        """Returns a few words by which to recognise the animal."""
        caption = self.profile.caption or (self.sheet.tagline if self.sheet else None)
        return caption.get(locale) if caption else self.get_name(locale)

    def list_names(self, language: Locale) -> list[str]:
        names = list(self.profile.names.get(language))
        if self.sheet:
            names += re.split(r"[(),]", self.sheet.name.get(language))
            # An alias such as "mouse" helps a search, but in a description it names only a kind.
            aliases = self.sheet.aliases.get(language)
            names += [
                alias for alias in aliases if alias.lower() not in _list_kind_phrases(language)
            ]
            names += self.sheet.taxa
        return names

    def list_sheet_texts(self, language: Locale) -> list[str]:
        """Returns the parts of the sheet that describe a find, or without a sheet the names."""
        if not self.sheet:
            return self.profile.names.get(language)
        return [
            ", ".join([self.sheet.name.get(language), *self.sheet.search_terms.get(language)]),
            self.sheet.appearance.get(language),
            self.sheet.signs.get(language),
            self.sheet.cause.get(language),
        ]


@cache
def _list_kind_phrases(language: Locale) -> frozenset[str]:
    kinds = [trait.definition for trait in load_traits().values() if trait.group == "kind"]
    return frozenset(phrase.lower() for kind in kinds for phrase in kind.get(language))


@cache
def load_fixed_hypotheses() -> tuple[Hypothesis, ...]:
    hypotheses = []
    for path in sorted((ADVISOR_DIRECTORY / "unlisted").glob("*.yaml")):
        animal = read_content_file(path, UnlistedAnimal)
        check_profile_traits(animal.profile, str(path))
        hypotheses.append(Hypothesis(path.stem, "unlisted", animal.profile, unlisted=animal))
    off_topic_examples = read_content_file(ADVISOR_DIRECTORY / "off_topic.yaml", LocalizedTerms)
    return (
        *hypotheses,
        Hypothesis(OTHER_ID, "other", SpeciesProfile()),
        Hypothesis(OFF_TOPIC_ID, "off_topic", SpeciesProfile(examples=off_topic_examples)),
    )


def build_hypotheses(species: Sequence[Species]) -> list[Hypothesis]:
    """A pest replaces the unlisted animal with the same id."""
    pests = [Hypothesis(sheet.id, "pest", profile, sheet) for sheet, profile in species]
    pest_ids = {pest.id for pest in pests}
    return pests + [fixed for fixed in load_fixed_hypotheses() if fixed.id not in pest_ids]
