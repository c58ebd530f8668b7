"""Fits the weights in `content/advisor/calibration.yaml` by maximum likelihood."""

import numpy as np
import yaml

from cranny.advisor.scoring import CALIBRATION_PATH
from evaluation.text.cases import CASES_DIRECTORY, read_cases, read_species
from evaluation.text.logit import ConditionalLogit
from evaluation.text.samples import generate_case_samples, generate_example_samples

_UNSCALED_PREFIXES = ("log_prior", "asserted_name")
_HEADER = "# Feature weights, written by `python -m evaluation.text.calibrate`.\n"


def main() -> None:
    species = read_species()
    examples = list(generate_example_samples(species))
    tuning, calibration = (
        list(generate_case_samples(species, read_cases([CASES_DIRECTORY / file_name])))
        for file_name in ("tuning.jsonl", "calibration.jsonl")
    )
    feature_names = sorted({name for sample in examples + tuning for name in sample.features})
    weights = ConditionalLogit([examples, tuning], feature_names).fit_weights()
    # The examples mention what matters. The calibration cases, like real ones, also mislead.
    is_scaled = np.array([not name.startswith(_UNSCALED_PREFIXES) for name in feature_names])
    factor = ConditionalLogit([tuning, calibration], feature_names).fit_factor(weights, is_scaled)
    print(f"Evidence factor {factor:.2f}")
    weights[is_scaled] *= factor
    rounded = dict(zip(feature_names, weights.round(2).tolist(), strict=True))
    CALIBRATION_PATH.write_text(_HEADER + yaml.safe_dump(rounded), encoding="utf-8")


if __name__ == "__main__":
    main()
