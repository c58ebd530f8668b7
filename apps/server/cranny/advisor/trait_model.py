"""Compares the traits, sizes and names in a description with each species profile."""

import math
from collections import defaultdict

import numpy as np

from cranny.advisor.catalogue import TYPICAL_STRENGTH, Catalogue, Vector
from cranny.advisor.state import Description
from cranny.advisor.traits import get_trait_group, load_traits

_BASE_RATE_FLOOR = 0.02
_DAMPING_EXPONENT = 0.3
_SIZE_TOLERANCE = 0.35
"""The typical error of an estimated size, as a natural logarithm."""
_MAX_SIZE_PENALTY = 4.0


class TraitModel:
    def __init__(self, catalogue: Catalogue) -> None:
        self._catalogue = catalogue
        # A trait that few species share is stronger evidence.
        self._trait_scores = {
            trait_id: np.log1p(strengths / (strengths.mean() + _BASE_RATE_FLOOR))
            for trait_id, strengths in catalogue.trait_strengths.items()
        }
        self._log_error_rates = {
            trait_id: math.log(trait.definition.error_rate)
            for trait_id, trait in load_traits().items()
            if trait.definition.error_rate
        }
        has_kind = np.array(
            [
                strengths >= TYPICAL_STRENGTH
                for trait_id, strengths in catalogue.trait_strengths.items()
                if get_trait_group(trait_id) == "kind"
            ]
        )
        self._is_same_kind = has_kind.T @ has_kind

    def calculate_features(self, description: Description) -> dict[str, Vector]:
        return {
            **self._score_traits(description),
            **self._score_sizes(description),
            **self._score_names(description),
        }

    def score_contradictions(self, description: Description) -> Vector:
        """Returns the log likelihood of the asserted traits that have an `error_rate`."""
        scores = np.zeros(len(self._catalogue))
        for trait_id in description.asserted_traits:
            if trait_id in self._log_error_rates:
                scores += self._log_error_rates[trait_id] * self._find_mismatches(trait_id)
        return scores

    def _find_mismatches(self, trait_id: str) -> Vector:
        """Returns 1 for each hypothesis whose profile lacks the trait, otherwise 0."""
        catalogue = self._catalogue
        return np.where(catalogue.trait_strengths[trait_id], 0, catalogue.has_profile)

    def _score_traits(self, description: Description) -> dict[str, Vector]:
        scores: dict[str, list[Vector]] = defaultdict(list)
        for trait_id, polarity in description.traits.items():
            group = get_trait_group(trait_id)
            if group is None:
                continue
            if polarity == "denied":
                is_typical = self._catalogue.trait_strengths[trait_id] >= TYPICAL_STRENGTH
                scores["denied_trait"].append(is_typical.astype(float))
            elif polarity == "asserted":
                scores[f"{group}_trait"].append(self._trait_scores[trait_id])
                scores[f"{group}_mismatch"].append(self._find_mismatches(trait_id))
            elif group == "kind":
                scores[f"{polarity}_kind"].append(self._trait_scores[trait_id])
        # Traits of one group are correlated, so their sum is damped.
        return {
            name: sum(values[1:], values[0]) / len(values) ** _DAMPING_EXPONENT
            for name, values in scores.items()
        }

    def _score_sizes(self, description: Description) -> dict[str, Vector]:
        features = {}
        for subject, size_mm in description.sizes_mm.items():
            low, high = self._catalogue.log_size_ranges[subject]
            size = math.log(size_mm)
            distance = np.maximum(0, np.maximum(low - size, size - high))
            penalty = np.minimum(np.log1p((distance / _SIZE_TOLERANCE) ** 2), _MAX_SIZE_PENALTY)
            features[f"{subject}_size"] = -np.where(np.isnan(low), _MAX_SIZE_PENALTY / 2, penalty)
        return features

    def _score_names(self, description: Description) -> dict[str, Vector]:
        catalogue = self._catalogue
        features = {}
        for polarity in dict.fromkeys(description.names.values()):
            indices = catalogue.find_indices(
                id_ for id_, value in description.names.items() if value == polarity
            )
            is_named = catalogue.is_same_species[indices].any(axis=0)
            is_similar = catalogue.is_look_alike[indices].any(axis=0) & ~is_named
            features[f"{polarity}_name"] = is_named.astype(float)
            features[f"{polarity}_name_look_alike"] = is_similar.astype(float)
            is_related = self._is_same_kind[indices].any(axis=0) & ~is_named & ~is_similar
            features[f"{polarity}_name_kind"] = is_related.astype(float)
        return features
