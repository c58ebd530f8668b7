"""Joins the prior, the trait model and the text model in one log-linear score."""

import math
from collections.abc import Mapping, Sequence
from functools import cache

import numpy as np
from pydantic import RootModel

from cranny.advisor.catalogue import Catalogue, Vector
from cranny.advisor.description import count_observations, has_animal_evidence
from cranny.advisor.hypotheses import Hypothesis, Species, build_hypotheses
from cranny.advisor.language import LANGUAGES
from cranny.advisor.parser import DescriptionParser
from cranny.advisor.priors import Priors
from cranny.advisor.profile import SpeciesProfile
from cranny.advisor.state import Description
from cranny.advisor.text_model import TextModel
from cranny.advisor.trait_model import TraitModel
from cranny.advisor.traits import ADVISOR_DIRECTORY
from cranny.advisor.types import Context
from cranny.content_files import read_content_file
from cranny.localization import Locale

CALIBRATION_PATH = ADVISOR_DIRECTORY / "calibration.yaml"
_TYPICAL_PSEUDO_COUNT = 3
_BREVITY_FEATURES = (
    "log_prior",
    "asserted_name",
    "ngram_log_ratio",
    "concept_log_ratio",
)
_LENGTH_FEATURES = ("asserted_name", "kind_mismatch")
_LONG_TEXT_STEM_COUNT = 20


class CalibrationFile(RootModel[dict[str, float]]):
    pass


@cache
def load_feature_weights() -> Mapping[str, float]:
    return read_content_file(CALIBRATION_PATH, CalibrationFile).root


def _list_training_texts(hypothesis: Hypothesis, language: Locale) -> list[str]:
    return hypothesis.profile.examples.get(language) + hypothesis.list_sheet_texts(language)


def _list_corpus_texts(hypothesis: Hypothesis, language: Locale) -> list[str]:
    texts = _list_training_texts(hypothesis, language)
    if sheet := hypothesis.sheet:
        texts += [text.get(language) for text in (sheet.control, sheet.risk_to_people)]
    return texts


def _describe_profile(profile: SpeciesProfile) -> list[Description]:
    """Returns pseudo-examples, which smooth the trait counts of the few real ones."""
    typical = Description(traits=dict.fromkeys(profile.typical_traits, "asserted"))
    possible = Description(traits=dict.fromkeys(profile.possible_traits, "asserted"))
    return [typical] * _TYPICAL_PSEUDO_COUNT + [possible]


class DescriptionScorer:
    def __init__(self, species: Sequence[Species]) -> None:
        hypotheses = build_hypotheses(species)
        self.parser = DescriptionParser(
            names={
                language: [
                    (name, item.id) for item in hypotheses for name in item.list_names(language)
                ]
                for language in LANGUAGES
            },
            corpora={
                language: [
                    text for item in hypotheses for text in _list_corpus_texts(item, language)
                ]
                for language in LANGUAGES
            },
        )
        self.catalogue = Catalogue(hypotheses, self.parser)
        self._category_indicators = [
            np.array([float(item.category == category) for item in hypotheses])
            for category in ("unlisted", "other", "off_topic")
        ]
        self.priors = Priors(hypotheses)
        self._trait_model = TraitModel(self.catalogue)
        self._text_model = TextModel(map(self._describe_training_data, hypotheses))

    def _describe_training_data(self, hypothesis: Hypothesis) -> list[Description]:
        examples = [
            self.parser.parse_text(text, language)
            for language in LANGUAGES
            for text in _list_training_texts(hypothesis, language)
        ]
        return examples + _describe_profile(hypothesis.profile)

    def describe_text(self, text: str, locale: Locale) -> Description:
        return self.parser.parse_text(text, self.parser.detect_language(text, locale))

    def calculate_features(self, description: Description, context: Context) -> dict[str, Vector]:
        """Returns named features, each with one value per hypothesis. Zero ones are omitted."""
        is_unlisted, is_other, is_off_topic = self._category_indicators
        # The two hypotheses without a profile compete through the amount of evidence: a long
        # description that fits no species well is about something else.
        word_count = math.sqrt(len(description.stems))
        trait_count = math.sqrt(len(description.asserted_traits))
        features = {
            "log_prior": np.log(self.priors.calculate_prior(description, context)),
            **self._trait_model.calculate_features(description),
            **self._text_model.calculate_features(description),
        }
        # With few observations, the prior and a stated name count for more.
        brevity = 1 / max(1, count_observations(description))
        # A long text also names animals other than the one that was found.
        length = min(1, len(description.stems) / _LONG_TEXT_STEM_COUNT)
        for name in [name for name in _BREVITY_FEATURES if name in features]:
            features[f"{name}_when_brief"] = features[name] * brevity
        for name in [name for name in _LENGTH_FEATURES if name in features]:
            features[f"{name}_when_long"] = features[name] * length
        if "suspected_name" in features:
            # Users fear the well-known pests, so suspecting a rare one is stronger evidence.
            features["suspected_name_prior"] = features["suspected_name"] * features["log_prior"]
        return {
            **features,
            "unlisted": is_unlisted,
            "other": is_other,
            "other_word_count": is_other * word_count,
            "other_trait_count": is_other * trait_count,
            "off_topic": is_off_topic,
            "off_topic_word_count": is_off_topic * word_count,
            "off_topic_trait_count": is_off_topic * trait_count,
            "off_topic_with_animal": is_off_topic * has_animal_evidence(description),
        }

    def score_description(self, description: Description, context: Context) -> Vector:
        """Returns unnormalised log probabilities."""
        weights = load_feature_weights()
        features = self.calculate_features(description, context)
        scores: Vector = np.dot([weights[name] for name in features], list(features.values()))
        return scores + self._trait_model.score_contradictions(description)
