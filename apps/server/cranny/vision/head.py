"""The trained linear layers that map a feature vector to scores."""

from dataclasses import dataclass

import numpy as np

from cranny.content_files import CONTENT_DIRECTORY
from cranny.vision.backbone import FloatArray

HEAD_PATH = CONTENT_DIRECTORY / "vision" / "head.npz"


@dataclass(frozen=True)
class LinearLayer:
    names: list[str]
    weights: FloatArray
    bias: FloatArray

    def calculate_scores(self, features: FloatArray) -> dict[str, float]:
        scores = features @ self.weights + self.bias
        return dict(zip(self.names, scores.tolist(), strict=True))


@dataclass(frozen=True)
class Head:
    """Scores are log likelihoods up to a constant. Class scores compare within a group only."""

    groups: LinearLayer
    classes: LinearLayer


def load_head() -> Head:
    with np.load(HEAD_PATH, allow_pickle=False) as arrays:
        groups, classes = (
            LinearLayer(
                arrays[f"{layer}_names"].tolist(),
                arrays[f"{layer}_weights"].astype(np.float32),
                arrays[f"{layer}_bias"],
            )
            for layer in ("group", "class")
        )
    return Head(groups, classes)


def save_head(head: Head) -> None:
    np.savez_compressed(
        HEAD_PATH,
        group_names=head.groups.names,
        group_weights=head.groups.weights.astype(np.float16),
        group_bias=head.groups.bias,
        class_names=head.classes.names,
        class_weights=head.classes.weights.astype(np.float16),
        class_bias=head.classes.bias,
    )
