"""Fits the weights in `content/advisor/calibration.yaml` by maximum likelihood."""

import argparse
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import yaml
from scipy.optimize import minimize

from cranny.advisor.belief import apply_softmax
from cranny.advisor.catalogue import Vector
from cranny.advisor.scoring import CALIBRATION_PATH
from evaluation.text.cases import CASES_DIRECTORY, read_cases, read_species
from evaluation.text.samples import Sample, generate_case_samples, generate_example_samples

_CASE_SHARE = 0.5
"""The labelled cases are few but closer to real messages, so they get this share of the weight."""
_L2_PENALTY = 1e-4
_HEADER = "# Feature weights, written by `python -m evaluation.text.calibrate`.\n"


def fit_weights(groups: Sequence[tuple[Sequence[Sample], float]]) -> dict[str, float]:
    """Fits a conditional logit model. `groups` pairs samples with their share of the weight."""
    samples = [sample for group, _ in groups for sample in group]
    group_weights = [
        (np.array([sample.weight for sample in group]), share) for group, share in groups
    ]
    sample_weights = np.concatenate(
        [share * values / values.sum() for values, share in group_weights]
    )
    features = np.array([list(sample.features.values()) for sample in samples], dtype=np.float32)
    is_accepted = np.array([sample.is_accepted for sample in samples])
    offsets = np.where([sample.is_excluded for sample in samples], -np.inf, 0)

    def calculate_loss(weights: Vector) -> tuple[float, Vector]:
        probabilities = apply_softmax(weights.astype(np.float32) @ features + offsets)
        accepted = probabilities * is_accepted
        totals = accepted.sum(axis=1)
        residuals = (probabilities - accepted / totals[:, None]) * sample_weights[:, None]
        gradient = (features @ residuals.astype(np.float32)[:, :, None]).sum(
            axis=(0, 2), dtype=float
        )
        loss = -sample_weights @ np.log(totals) + _L2_PENALTY * weights @ weights
        return float(loss), gradient + 2 * _L2_PENALTY * weights

    solution = minimize(calculate_loss, np.zeros(features.shape[1]), jac=True, method="L-BFGS-B")
    print(f"Log loss {solution.fun:.3f} on {len(samples)} samples")
    return {
        name: round(float(value), 3)
        for name, value in zip(samples[0].features, solution.x, strict=True)
    }


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="python -m evaluation.text.calibrate", description=__doc__
    )
    parser.add_argument("paths", nargs="*", type=Path, default=[CASES_DIRECTORY / "tuning.jsonl"])
    cases = read_cases(parser.parse_args().paths)
    species = read_species()
    weights = fit_weights(
        [
            (list(generate_example_samples(species)), 1 - _CASE_SHARE),
            (list(generate_case_samples(species, cases)), _CASE_SHARE),
        ]
    )
    CALIBRATION_PATH.write_text(
        _HEADER + yaml.safe_dump(weights, sort_keys=False), encoding="utf-8"
    )


if __name__ == "__main__":
    main()
