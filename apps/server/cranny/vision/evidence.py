"""Combines the head's scores for one or more photos into likelihoods per pest."""

import math
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from statistics import fmean

from cranny.advisor.types import Likelihoods, PhotoEvidence
from cranny.vision.groups import PhotoGroup

# Relative to the best group. However clear a photo seems, a description can still overrule it.
MIN_LIKELIHOOD = 0.001
# The share of a group's likelihood that is spread evenly over its classes, which differ in
# details that a photo often hides: a hornet from a wasp, a shrew from a mouse.
CLASS_SMOOTHING = 0.1
# The prior weight of a group without an animal, relative to one group of animals.
NO_ANIMAL_WEIGHT = 3.0
# A photo that shows no animal is equally likely under every pest. This share of that likelihood
# is added to the minimum, so that a doubtful photo cannot give a confident result.
NO_ANIMAL_SHARE = 0.03


@dataclass(frozen=True)
class PhotoScores:
    by_group: Mapping[str, float]
    by_class: Mapping[str, float]


def build_evidence(
    photo_scores: Sequence[PhotoScores], groups: Mapping[str, PhotoGroup]
) -> PhotoEvidence:
    """A photo without an animal, such as one of the room, does not weaken the others."""
    animal_scores = [scores for scores in photo_scores if _shows_animal(scores, groups)]
    if not animal_scores:
        return PhotoEvidence("no_animal")
    combined = PhotoScores(
        _combine_scores([scores.by_group for scores in animal_scores]),
        _combine_scores([scores.by_class for scores in animal_scores]),
    )
    return PhotoEvidence("animal", _calculate_likelihoods(combined, groups))


def _shows_animal(scores: PhotoScores, groups: Mapping[str, PhotoGroup]) -> bool:
    likelihoods = _exponentiate_scores(scores.by_group, groups)
    no_animal = _sum_no_animal_likelihoods(likelihoods, groups)
    animal = sum(likelihoods.values()) - no_animal
    return animal > NO_ANIMAL_WEIGHT * no_animal


def _sum_no_animal_likelihoods(
    likelihoods: Mapping[str, float], groups: Mapping[str, PhotoGroup]
) -> float:
    return sum(likelihoods[name] for name, group in groups.items() if not group.shows_animal)


def _combine_scores(scores: Sequence[Mapping[str, float]]) -> dict[str, float]:
    """Photos of one animal share their errors, so n of them count as sqrt(n) independent ones."""
    return {
        name: sum(photo[name] for photo in scores) / math.sqrt(len(scores)) for name in scores[0]
    }


def _calculate_likelihoods(scores: PhotoScores, groups: Mapping[str, PhotoGroup]) -> Likelihoods:
    by_group = _exponentiate_scores(scores.by_group, groups)
    min_likelihood = MIN_LIKELIHOOD + NO_ANIMAL_SHARE * _sum_no_animal_likelihoods(by_group, groups)
    class_likelihoods_by_pest_id = defaultdict(list)
    for group_name, group in groups.items():
        by_class = _exponentiate_scores(scores.by_class, group.classes)
        mean_likelihood = fmean(by_class.values())
        for class_name, pest_ids in group.classes.items():
            ratio = CLASS_SMOOTHING + (1 - CLASS_SMOOTHING) * by_class[class_name] / mean_likelihood
            for pest_id in pest_ids:
                class_likelihoods_by_pest_id[pest_id].append(by_group[group_name] * ratio)
    unlisted = fmean(
        [by_group[name] for name in groups], [group.unlisted_weight for group in groups.values()]
    )
    return Likelihoods(
        by_pest_id={
            pest_id: max(fmean(likelihoods), min_likelihood)
            for pest_id, likelihoods in class_likelihoods_by_pest_id.items()
        },
        unlisted=max(unlisted, min_likelihood),
    )


def _exponentiate_scores(scores: Mapping[str, float], names: Iterable[str]) -> dict[str, float]:
    """Return the likelihoods of `names`, scaled so that the largest is 1."""
    selected = {name: scores[name] for name in names}
    best_score = max(selected.values())
    return {name: math.exp(score - best_score) for name, score in selected.items()}
