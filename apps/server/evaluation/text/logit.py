"""A conditional logit model: a softmax over the hypotheses of a weighted sum of features."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize, minimize_scalar
from scipy.sparse import csr_array, vstack

from cranny.advisor.belief import apply_softmax
from cranny.advisor.catalogue import Vector
from evaluation.text.samples import Sample

_L2_PENALTY = 1e-4
_GRADIENT_TOLERANCE = 1e-8
"""Strict enough that floating-point noise does not reach the rounded weights."""


class ConditionalLogit:
    def __init__(self, groups: Sequence[Sequence[Sample]], feature_names: Sequence[str]) -> None:
        """Every group has the same total weight in the loss."""
        samples = [sample for group in groups for sample in group]
        group_weights = [np.array([sample.weight for sample in group]) for group in groups]
        self._sample_weights = np.concatenate([values / values.sum() for values in group_weights])
        self._sample_weights /= len(groups)
        self._features = vstack([_build_matrix(sample, feature_names) for sample in samples])
        self._is_accepted = np.array([sample.is_accepted for sample in samples])
        self._offsets = np.where([sample.is_excluded for sample in samples], -np.inf, 0)

    def calculate_loss(self, weights: Vector) -> tuple[float, Vector]:
        """Returns the penalised log loss and its gradient."""
        scores = (self._features @ weights).reshape(self._offsets.shape)
        probabilities = apply_softmax(scores + self._offsets)
        accepted = probabilities * self._is_accepted
        totals = accepted.sum(axis=1)
        residuals = (probabilities - accepted / totals[:, None]) * self._sample_weights[:, None]
        loss = -self._sample_weights @ np.log(totals) + _L2_PENALTY * weights @ weights
        return float(loss), residuals.ravel() @ self._features + 2 * _L2_PENALTY * weights

    def fit_weights(self) -> Vector:
        start = np.zeros(self._features.shape[1])
        weights: Vector = minimize(
            self.calculate_loss, start, jac=True, method="BFGS", tol=_GRADIENT_TOLERANCE
        ).x
        return weights

    def fit_factor(self, weights: Vector, is_scaled: NDArray[np.bool_]) -> float:
        """Returns the factor on `weights[is_scaled]` that minimises the loss."""

        def calculate_scaled_loss(factor: float) -> float:
            return self.calculate_loss(np.where(is_scaled, weights * factor, weights))[0]

        return float(minimize_scalar(calculate_scaled_loss).x)


def _build_matrix(sample: Sample, feature_names: Sequence[str]) -> csr_array:
    """Returns a row per hypothesis and a column per feature."""
    zeros = np.zeros(len(sample.is_accepted))
    return csr_array(np.column_stack([sample.features.get(name, zeros) for name in feature_names]))
