"""The one probability distribution that all evidence of a conversation updates."""

import math
from collections.abc import Mapping

import numpy as np

from cranny.advisor.catalogue import TYPICAL_STRENGTH, Catalogue, Vector
from cranny.advisor.description import NOISE_TRAIT, is_noise_only
from cranny.advisor.questions import QuestionBank
from cranny.advisor.scoring import DescriptionScorer
from cranny.advisor.state import ConversationState
from cranny.advisor.types import ConfidenceBand, Context, Likelihoods

HIGH_CONFIDENCE = 0.8
MEDIUM_CONFIDENCE = 0.5
MAX_CONFIDENCE = 0.99

MAX_PHOTO_LOG_RATIO = math.log(10_000)
MAX_HOSTED_LOG_RATIO = math.log(50)
_MAX_PHOTO_LOG_RATIO_OVER_CAUTION = math.log(30)
"""How far photos may favour a species over a look-alike that is costly to miss."""
_CHOICE_LOG_RATIO = math.log(5)
_NOISE_ERROR_RATE = 0.5
"""How often a noise misleads. Through a ceiling at night, a mouse can sound like a marten."""


def get_band(confidence: float) -> ConfidenceBand:
    if confidence >= HIGH_CONFIDENCE:
        return "high"
    return "medium" if confidence >= MEDIUM_CONFIDENCE else "low"


def apply_softmax(scores: Vector) -> Vector:
    weights = np.exp(scores - scores.max(axis=-1, keepdims=True))
    probabilities: Vector = weights / weights.sum(axis=-1, keepdims=True)
    return probabilities


def accumulate_log_ratios(
    log_ratios: Mapping[str, float], likelihoods: Likelihoods, limit: float
) -> dict[str, float]:
    """Adds `likelihoods` to `log_ratios`. No total exceeds `limit` in either direction."""
    floor = 1e-12
    totals = dict(log_ratios)
    for pest_id, likelihood in likelihoods.by_pest_id.items():
        log_ratio = math.log(max(floor, likelihood) / max(floor, likelihoods.unlisted))
        totals[pest_id] = round(min(limit, max(-limit, totals.get(pest_id, 0) + log_ratio)), 3)
    return totals


class Belief:
    def __init__(self, catalogue: Catalogue, probabilities: Vector) -> None:
        self.catalogue = catalogue
        self.probabilities = probabilities
        species_indices = catalogue.species_indices
        self._species_probabilities = np.bincount(species_indices, probabilities)[species_indices]
        self.ranking = self._rank_pests()
        """Pest indices by falling confidence. The likeliest life stage represents each species."""

    def get_confidence(self, index: int) -> float:
        """Returns the probability of all life stages of the species together, in whole percent."""
        return min(MAX_CONFIDENCE, round(float(self._species_probabilities[index]), 2))

    def find_leading_non_pest(self) -> int:
        return int(np.argmax(np.where(self.catalogue.is_pest, -1, self.probabilities)))

    def _rank_pests(self) -> list[int]:
        order = np.lexsort((-self.probabilities, -self._species_probabilities))
        order = order[(self.catalogue.is_pest & (self.probabilities > 0))[order]]
        first_positions = np.unique(self.catalogue.species_indices[order], return_index=True)[1]
        ranking: list[int] = order[np.sort(first_positions)].tolist()
        return ranking


def calculate_belief(
    state: ConversationState, context: Context, scorer: DescriptionScorer, questions: QuestionBank
) -> Belief:
    catalogue = scorer.catalogue
    scores = scorer.score_description(state.description, context)
    scores[catalogue.off_topic_index] = -np.inf
    if is_noise_only(state.description):
        scores = _discount_noise(
            scores, scorer.priors.calculate_prior(state.description, context), catalogue
        )
    scores += questions.score_answers(state.answers)
    if state.photo_log_ratios:
        scores += _score_photos(state.photo_log_ratios, catalogue)
    if state.hosted_log_ratios:
        scores += _convert_to_vector(state.hosted_log_ratios, catalogue)
    if state.chosen_pest_id:
        scores[catalogue.find_indices([state.chosen_pest_id])] += _CHOICE_LOG_RATIO
    for index in catalogue.find_indices(state.rejected_pest_ids):
        scores[catalogue.is_same_species[index]] = -np.inf
    return Belief(catalogue, apply_softmax(scores))


def _discount_noise(scores: Vector, prior: Vector, catalogue: Catalogue) -> Vector:
    """Mixes in the prior of all audible animals, for the case that the noise was misjudged."""
    audible = prior * (catalogue.trait_strengths[NOISE_TRAIT] >= TYPICAL_STRENGTH)
    mixture = (1 - _NOISE_ERROR_RATE) * apply_softmax(scores)
    mixture += _NOISE_ERROR_RATE * audible / audible.sum()
    with np.errstate(divide="ignore"):
        return np.log(mixture)


def _convert_to_vector(log_ratios: Mapping[str, float], catalogue: Catalogue) -> Vector:
    return np.array([log_ratios.get(hypothesis.id, 0.0) for hypothesis in catalogue.hypotheses])


def _score_photos(log_ratios: Mapping[str, float], catalogue: Catalogue) -> Vector:
    scores = _convert_to_vector(log_ratios, catalogue)
    best_look_alike_scores = np.where(catalogue.is_look_alike, scores, -np.inf).max(axis=1)
    floors = best_look_alike_scores - _MAX_PHOTO_LOG_RATIO_OVER_CAUTION
    return np.where(catalogue.needs_caution, np.maximum(scores, floors), scores)
