"""Fits the head's two layers to feature vectors and calibrates them by cross-validation."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, replace
from functools import partial
from itertools import accumulate, pairwise

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize
from scipy.special import log_softmax
from sklearn.covariance import shrunk_covariance
from sklearn.linear_model import LogisticRegression

from cranny.vision.backbone import CHANNEL_COUNT_BY_OUTPUT, FloatArray
from cranny.vision.groups import PhotoGroup, list_class_names
from cranny.vision.head import Head, LinearLayer

IntArray = NDArray[np.intp]

FOLD_COUNT = 5
COVARIANCE_SHRINKAGE = 0.2
LOGISTIC_INVERSE_REGULARIZATION = 4
# A label with fewer photos has proportionally less influence on the calibration.
FULL_WEIGHT_PHOTO_COUNT = 10


@dataclass(frozen=True)
class Samples:
    """One row for each photo and each of its augmented copies."""

    features: FloatArray
    labels: IntArray
    photo_indices: IntArray
    weights: FloatArray

    def select_rows(self, mask: NDArray[np.bool_]) -> "Samples":
        return Samples(
            self.features[mask], self.labels[mask], self.photo_indices[mask], self.weights[mask]
        )


# Returns (feature count + 1, label count) coefficients; the last row is the bias.
Fitter = Callable[[Samples, int], FloatArray]


def fit_head(class_samples: Samples, groups: Mapping[str, PhotoGroup]) -> Head:
    """The labels of `class_samples` index the classes of `groups`, in order."""
    group_indices = np.array(
        [index for index, group in enumerate(groups.values()) for _ in group.classes]
    )
    group_samples = replace(class_samples, labels=group_indices[class_samples.labels])
    discriminants: list[Fitter] = [
        partial(_fit_discriminant, columns=slice(start, stop))
        for start, stop in pairwise(accumulate(CHANNEL_COUNT_BY_OUTPUT.values(), initial=0))
    ]
    shows_animal = np.array([group.shows_animal for group in groups.values()])

    def fit_animal_log_odds(samples: Samples, label_count: int) -> FloatArray:
        """Adds the last feature, ImageNet's log odds of an animal, to each group of animals."""
        coefficients = np.zeros((samples.features.shape[1] + 1, label_count), np.float32)
        coefficients[-2] = shows_animal
        return coefficients

    def fit_animal_bias(samples: Samples, label_count: int) -> FloatArray:
        return _build_bias(samples, shows_animal.astype(np.float32))

    group_coefficients = _fit_calibrated_sum(
        group_samples,
        [*discriminants, _fit_logistic, _fit_count_bias, fit_animal_log_odds, fit_animal_bias],
        candidate_mask=np.ones((len(groups), len(groups)), np.bool_),
    )
    class_coefficients = _fit_calibrated_sum(
        class_samples,
        [*discriminants, _fit_count_bias],
        candidate_mask=group_indices[:, np.newaxis] == group_indices,
    )
    return Head(
        LinearLayer(list(groups), group_coefficients[:-1], group_coefficients[-1]),
        LinearLayer(list_class_names(groups), class_coefficients[:-1], class_coefficients[-1]),
    )


def _fit_calibrated_sum(
    samples: Samples, fitters: list[Fitter], candidate_mask: NDArray[np.bool_]
) -> FloatArray:
    """Return the weighted sum of `fitters` with the least log loss on held-out photos.

    `candidate_mask[i, j]` says whether the softmax for the true label i includes label j.
    """
    label_count = len(candidate_mask)
    scores = np.stack([_cross_validate(samples, fit, label_count) for fit in fitters], axis=-1)
    photo_counts = _count_photos(samples, label_count)
    label_weights = np.minimum(photo_counts, FULL_WEIGHT_PHOTO_COUNT)
    row_weights = _balance_weights(samples) * label_weights[samples.labels]
    # The only photo of a label cannot be both held out and trained on.
    row_weights[photo_counts[samples.labels] < 2] = 0
    # With the calibration set's prior as a fixed offset, the fitted scores contain no prior.
    offsets = np.where(candidate_mask[samples.labels], np.log(label_weights), -np.inf)

    def calculate_log_loss(mixture: FloatArray) -> float:
        log_probabilities = log_softmax(scores @ mixture + offsets, axis=1)
        true_label_values = log_probabilities[np.arange(len(scores)), samples.labels]
        return -float(np.average(true_label_values, weights=row_weights))

    mixture = minimize(calculate_log_loss, np.zeros(len(fitters))).x
    coefficients = np.stack([fit(samples, label_count) for fit in fitters], axis=-1)
    return np.asarray(coefficients @ mixture, dtype=np.float32)


def _cross_validate(samples: Samples, fit: Fitter, label_count: int) -> FloatArray:
    """A photo and its copies share a fold. Photos are sorted by class, which stratifies folds."""
    folds = samples.photo_indices % FOLD_COUNT
    scores = np.zeros((len(folds), label_count), np.float32)
    for fold in range(FOLD_COUNT):
        coefficients = fit(samples.select_rows(folds != fold), label_count)
        scores[folds == fold] = (
            samples.features[folds == fold] @ coefficients[:-1] + coefficients[-1]
        )
    return scores


def _fit_discriminant(samples: Samples, label_count: int, columns: slice) -> FloatArray:
    """Linear discriminant analysis with each direction scaled to unit within-label variance.

    Unscaled, the noisy mean of a label with few photos would almost never win.
    """
    embeddings = samples.features[:, columns]
    labels, label_indices = np.unique(samples.labels, return_inverse=True)
    means = np.stack(
        [
            np.average(embeddings, axis=0, weights=samples.weights * (samples.labels == label))
            for label in labels
        ]
    )
    residuals = embeddings - means[label_indices]
    covariance = (residuals.T * samples.weights) @ residuals / samples.weights.sum()
    center = means.mean(axis=0)
    offsets = (means - center).T
    directions = np.linalg.solve(shrunk_covariance(covariance, COVARIANCE_SHRINKAGE), offsets)
    directions /= np.sqrt((directions * offsets).sum(axis=0))
    return _build_coefficients(samples, label_count, columns, directions, center)


def _fit_logistic(samples: Samples, label_count: int) -> FloatArray:
    columns = slice(sum(CHANNEL_COUNT_BY_OUTPUT.values()))
    embeddings = samples.features[:, columns]
    center = embeddings.mean(axis=0)
    weights = _balance_weights(samples)
    model = LogisticRegression(C=LOGISTIC_INVERSE_REGULARIZATION, fit_intercept=False, max_iter=300)
    model.fit(embeddings - center, samples.labels, sample_weight=weights * 1000 / weights.sum())
    return _build_coefficients(samples, label_count, columns, model.coef_.T, center)


def _fit_count_bias(samples: Samples, label_count: int) -> FloatArray:
    """Lets the calibration correct scores that depend on a label's number of photos."""
    photo_counts = np.maximum(_count_photos(samples, label_count), 1)
    return _build_bias(samples, np.log(photo_counts, dtype=np.float32))


def _build_coefficients(
    samples: Samples, label_count: int, columns: slice, directions: FloatArray, center: FloatArray
) -> FloatArray:
    """Features outside `columns` and labels absent from `samples` get the coefficient zero."""
    labels = np.unique(samples.labels)
    coefficients = np.zeros((samples.features.shape[1] + 1, label_count), np.float32)
    coefficients[columns, labels] = directions
    coefficients[-1, labels] = -center @ directions
    return coefficients


def _build_bias(samples: Samples, bias: FloatArray) -> FloatArray:
    return np.vstack([np.zeros((samples.features.shape[1], len(bias)), np.float32), bias])


def _count_photos(samples: Samples, label_count: int) -> IntArray:
    _, first_rows = np.unique(samples.photo_indices, return_index=True)
    return np.bincount(samples.labels[first_rows], minlength=label_count)


def _balance_weights(samples: Samples) -> FloatArray:
    """Return row weights that add up to 1 for each label."""
    totals = np.bincount(samples.labels, samples.weights)
    return np.asarray(samples.weights / totals[samples.labels], dtype=np.float32)
