"""Fits the weights in `content/advisor/calibration.yaml` by maximum likelihood."""

from collections.abc import Sequence

import numpy as np
import yaml
from scipy.optimize import minimize, minimize_scalar

from cranny.advisor.belief import apply_softmax
from cranny.advisor.catalogue import Vector
from cranny.advisor.scoring import CALIBRATION_PATH
from evaluation.text.cases import CASES_DIRECTORY, read_cases, read_species
from evaluation.text.samples import Sample, generate_case_samples, generate_example_samples

_L2_PENALTY = 1e-4
_EVIDENCE_SCALE_BOUNDS = (0.7, 2)
"""Below the lower bound, a short but clear description gets a question and not a result."""
_UNSCALED_PREFIXES = ("log_prior", "asserted_name")
_HEADER = "# Feature weights, written by `python -m evaluation.text.calibrate`.\n"


class ConditionalLogit:
    """The loss of a log-linear model over groups of samples. Every group has the same weight."""

    def __init__(self, groups: Sequence[Sequence[Sample]]) -> None:
        samples = [sample for group in groups for sample in group]
        group_weights = [np.array([sample.weight for sample in group]) for group in groups]
        self.feature_names = sorted({name for sample in samples for name in sample.features})
        self._sample_weights = np.concatenate([values / values.sum() for values in group_weights])
        self._sample_weights /= len(groups)
        zeros = np.zeros(len(samples[0].is_accepted))
        self._features = np.array(
            [[item.features.get(name, zeros) for name in self.feature_names] for item in samples],
            np.float32,
        )
        self._is_accepted = np.array([sample.is_accepted for sample in samples])
        self._offsets = np.where([sample.is_excluded for sample in samples], -np.inf, 0)

    def calculate_loss(self, weights: Vector) -> tuple[float, Vector]:
        """Returns the penalised log loss and its gradient."""
        probabilities = apply_softmax(weights.astype(np.float32) @ self._features + self._offsets)
        accepted = probabilities * self._is_accepted
        totals = accepted.sum(axis=1)
        residuals = (probabilities - accepted / totals[:, None]) * self._sample_weights[:, None]
        products = self._features @ residuals.astype(np.float32)[:, :, None]
        loss = -self._sample_weights @ np.log(totals) + _L2_PENALTY * weights @ weights
        return float(loss), products.sum(axis=(0, 2), dtype=float) + 2 * _L2_PENALTY * weights

    def fit_weights(self) -> Vector:
        start = np.zeros(len(self.feature_names))
        weights: Vector = minimize(self.calculate_loss, start, jac=True, method="L-BFGS-B").x
        return weights

    def fit_evidence_scale(self, weights: Vector) -> Vector:
        """Returns `weights` with one fitted factor on every feature except the prior and names."""
        is_fixed = np.array([name.startswith(_UNSCALED_PREFIXES) for name in self.feature_names])

        def scale_weights(factor: float) -> Vector:
            return np.where(is_fixed, weights, weights * factor)

        solution = minimize_scalar(
            lambda factor: self.calculate_loss(scale_weights(factor))[0],
            bounds=_EVIDENCE_SCALE_BOUNDS,
            method="bounded",
        )
        print(f"Evidence scale {solution.x:.2f}")
        return scale_weights(float(solution.x))


def main() -> None:
    species = read_species()
    tuning, calibration = (
        list(generate_case_samples(species, read_cases([CASES_DIRECTORY / file_name])))
        for file_name in ("tuning.jsonl", "calibration.jsonl")
    )
    model = ConditionalLogit([list(generate_example_samples(species)), tuning])
    # The examples mention what matters. The calibration cases, like real ones, also mislead.
    weights = ConditionalLogit([tuning, calibration]).fit_evidence_scale(model.fit_weights())
    rounded = dict(zip(model.feature_names, weights.round(3).tolist(), strict=True))
    CALIBRATION_PATH.write_text(
        _HEADER + yaml.safe_dump(rounded, sort_keys=False), encoding="utf-8"
    )


if __name__ == "__main__":
    main()
