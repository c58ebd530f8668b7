"""Builds the training samples for the calibration from examples and labelled cases."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray

from cranny.advisor.hypotheses import Species
from cranny.advisor.language import LANGUAGES
from cranny.advisor.profile import SpeciesProfile
from cranny.advisor.scoring import DescriptionScorer
from cranny.advisor.state import Description
from cranny.advisor.types import Context
from cranny.localization import Locale, LocalizedTerms
from evaluation.text.cases import Case

FOLD_COUNT = 6
_FRAGMENT_WEIGHT = 0.5
_NAMING_RATE = 0.25
_WITHHELD_SPECIES_RATE = 0.25
_WITHHELD_SPECIES_WEIGHT = 0.12


@dataclass(frozen=True)
class Sample:
    features: dict[str, NDArray[np.float64]]
    is_accepted: NDArray[np.bool_]
    is_excluded: NDArray[np.bool_]
    weight: float


def _remove_fold(profile: SpeciesProfile, fold: int) -> SpeciesProfile:
    kept = {
        language: [
            text
            for index, text in enumerate(profile.examples.get(language))
            if index % FOLD_COUNT != fold
        ]
        for language in LANGUAGES
    }
    return profile.model_copy(update={"examples": LocalizedTerms.model_validate(kept)})


def generate_example_samples(species: Sequence[Species]) -> Iterator[Sample]:
    """Scores every example with a text model that was trained without it."""
    generator = random.Random(0)
    for fold in range(FOLD_COUNT):
        scorer = DescriptionScorer([(sheet, _remove_fold(item, fold)) for sheet, item in species])
        for sheet, profile in species:
            for language in LANGUAGES:
                texts = profile.examples.get(language)
                for text in texts[fold::FOLD_COUNT]:
                    for sample in _vary_example(scorer, sheet.id, text, language, generator):
                        # A pest counts by its prior, whatever its number of examples.
                        yield replace(sample, weight=sample.weight / len(texts))


def _vary_example(
    scorer: DescriptionScorer, pest_id: str, text: str, language: Locale, generator: random.Random
) -> Iterator[Sample]:
    catalogue = scorer.catalogue
    index = catalogue.indices[pest_id]
    country = "DE" if language == "de" else generator.choice(["DE", "US"])
    context = Context(language, country, generator.randint(1, 12))
    weight = float(scorer.priors.calculate_prior(Description(), context)[index])
    is_species = catalogue.is_same_species[index]
    nothing = np.zeros_like(is_species)
    features = scorer.calculate_features(scorer.describe_text(text, language), context)
    yield Sample(features, is_species, nothing, weight)

    # A few words of the example stand for a user who says too little.
    words = text.split()
    start = generator.choice([0, generator.randrange(len(words))])
    fragment = " ".join(words[start : start + generator.randint(3, 8)])
    fragment_features = scorer.calculate_features(scorer.describe_text(fragment, language), context)
    is_off_topic = np.arange(len(catalogue)) == catalogue.off_topic_index
    yield Sample(fragment_features, is_species, is_off_topic, weight * _FRAGMENT_WEIGHT)

    # The examples avoid their own name, but users often give it.
    if generator.random() < _NAMING_RATE:
        name = generator.choice(catalogue.hypotheses[index].list_names(language)[:3])
        named = scorer.describe_text(f"{name}. {generator.choice([fragment, text])}", language)
        yield Sample(scorer.calculate_features(named, context), is_species, nothing, weight)

    # With its species withheld, the example stands for an animal that the advisor does not know.
    if generator.random() < _WITHHELD_SPECIES_RATE:
        is_other = np.arange(len(catalogue)) == catalogue.other_index
        yield Sample(features, is_other, is_species, weight * _WITHHELD_SPECIES_WEIGHT)


def generate_case_samples(species: Sequence[Species], cases: Sequence[Case]) -> Iterator[Sample]:
    scorer = DescriptionScorer(species)
    catalogue = scorer.catalogue
    generator = random.Random(0)
    is_off_topic = np.arange(len(catalogue)) == catalogue.off_topic_index
    for case in cases:
        is_accepted = np.array(
            [case.accepts_hypothesis(hypothesis) for hypothesis in catalogue.hypotheses]
        )
        if case.is_off_topic:
            is_accepted = is_off_topic
        elif not case.expected_taxa:
            is_accepted = ~is_off_topic
        elif not is_accepted.any():
            is_accepted[catalogue.other_index] = True
        description = scorer.describe_text(case.text, case.locale)
        features = scorer.calculate_features(
            description, case.get_context(generator.randint(1, 12))
        )
        yield Sample(features, is_accepted, np.zeros_like(is_accepted), 1.0)
