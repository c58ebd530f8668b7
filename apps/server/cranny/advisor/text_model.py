"""A statistical model of the words, bigrams, character n-grams and concepts in the examples."""

import math
from collections.abc import Callable, Iterable, Mapping, Sequence
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from cranny.advisor.catalogue import Vector
from cranny.advisor.parser import POLARITY_PREFIXES
from cranny.advisor.state import Description

_NGRAM_LENGTH = 4
_PSEUDO_COUNT = 3.0
"""Added to each overall count, so that a term seen once is not decisive."""
_COUNT_EXPONENT = 0.7
"""Below 1, because the examples repeat a pest's textbook words more than users do."""
_DAMPING_OFFSET = 4


def list_words(description: Description) -> list[str]:
    """Leaves out suspected names, which say what the user fears and not what was seen."""
    return [
        stem for stem in description.stems if not stem.startswith(POLARITY_PREFIXES["suspected"])
    ]


def list_bigrams(description: Description) -> list[str]:
    return [f"{first} {second}" for first, second in pairwise(description.stems)]


def list_character_ngrams(description: Description) -> list[str]:
    """Uses only asserted words, which have no prefix."""
    padded_stems = [f" {stem} " for stem in dict.fromkeys(description.stems) if stem.isalpha()]
    return [
        padded[start : start + _NGRAM_LENGTH]
        for padded in padded_stems
        for start in range(len(padded) - _NGRAM_LENGTH + 1)
    ]


def list_concepts(description: Description) -> list[str]:
    """Returns terms that are the same in both languages and for all synonyms."""
    return [
        *(POLARITY_PREFIXES[polarity] + id_ for id_, polarity in description.traits.items()),
        *(f"{subject} {round(math.log2(size))}" for subject, size in description.sizes_mm.items()),
    ]


TERM_EXTRACTORS: Mapping[str, Callable[[Description], list[str]]] = {
    "word": list_words,
    "bigram": list_bigrams,
    "ngram": list_character_ngrams,
    "concept": list_concepts,
}
TermHashes = NDArray[np.int64]


def _hash_terms(terms: Iterable[str]) -> TermHashes:
    """Returns one hash per distinct term. The values are valid only within this process."""
    return np.fromiter(map(hash, dict.fromkeys(terms)), np.int64)


def _count_cells(
    hashes_by_class: Sequence[TermHashes],
) -> tuple[TermHashes, NDArray[np.int16], NDArray[np.int32]]:
    """Returns the hash, class index and count of each distinct pair, sorted by hash."""
    tallies = [np.unique_counts(hashes) for hashes in hashes_by_class]
    hashes = np.concatenate([tally.values for tally in tallies])
    counts = np.concatenate([tally.counts for tally in tallies], dtype=np.int32)
    classes = np.arange(len(tallies), dtype=np.int16).repeat([len(item.values) for item in tallies])
    order = np.argsort(hashes)
    return hashes[order], classes[order], counts[order]


class TermModel:
    """A naive Bayes model over sets of terms, stored as hashes to save memory."""

    def __init__(self, hashes_by_class: Sequence[TermHashes]) -> None:
        """Each array holds a term's hash once per text of the class that contains the term."""
        self._class_count = len(hashes_by_class)
        # A term occurs in few classes, so only the non-zero cells are stored, sorted by hash.
        self._cell_hashes, self._cell_classes, text_counts = _count_cells(hashes_by_class)
        counts = text_counts**_COUNT_EXPONENT
        class_rates = counts / np.bincount(self._cell_classes, counts)[self._cell_classes]
        first_cells = self._cell_hashes.searchsorted(self._cell_hashes)
        overall_rates = (np.bincount(first_cells, counts) + _PSEUDO_COUNT) / counts.sum()
        self._log_ratios = np.log1p(class_rates / overall_rates[first_cells]).astype(np.float32)

    def score_terms(self, terms: Iterable[str]) -> Vector:
        """Returns a log likelihood ratio per class, damped because terms are correlated."""
        hashes = _hash_terms(terms)
        cells = _concatenate_ranges(
            self._cell_hashes.searchsorted(hashes, "left"),
            self._cell_hashes.searchsorted(hashes, "right"),
        )
        totals = np.bincount(self._cell_classes[cells], self._log_ratios[cells], self._class_count)
        return totals / math.sqrt(len(hashes) + _DAMPING_OFFSET)


def _concatenate_ranges(starts: NDArray[np.intp], ends: NDArray[np.intp]) -> NDArray[np.intp]:
    """Returns the indices of all ranges: starts [2, 7] and ends [4, 8] give [2, 3, 7]."""
    lengths = ends - starts
    offsets = (ends - lengths.cumsum()).repeat(lengths)
    indices: NDArray[np.intp] = offsets + np.arange(len(offsets))
    return indices


class TextModel:
    def __init__(self, descriptions_by_class: Iterable[Sequence[Description]]) -> None:
        """Consumes one class at a time, which keeps the peak memory of training low."""
        hashes_by_name: dict[str, list[TermHashes]] = {name: [] for name in TERM_EXTRACTORS}
        for descriptions in descriptions_by_class:
            for name, list_terms in TERM_EXTRACTORS.items():
                hashes = [_hash_terms(list_terms(description)) for description in descriptions]
                hashes_by_name[name].append(np.concatenate(hashes))
        self._models = {name: TermModel(hashes_by_name.pop(name)) for name in TERM_EXTRACTORS}

    def calculate_features(self, description: Description) -> dict[str, Vector]:
        return {
            f"{name}_log_ratio": model.score_terms(TERM_EXTRACTORS[name](description))
            for name, model in self._models.items()
        }
