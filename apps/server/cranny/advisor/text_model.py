"""A statistical model of the words, bigrams, character n-grams and concepts in the examples."""

import math
from collections.abc import Callable, Mapping, Sequence
from functools import lru_cache
from itertools import chain, pairwise

import numpy as np

from cranny.advisor.catalogue import Vector
from cranny.advisor.parser import POLARITY_PREFIXES
from cranny.advisor.state import Description

_NGRAM_LENGTH = 4
_BACKGROUND_WEIGHT = 1.0
"""How much a class's term rates are smoothed with the overall rates."""
_PSEUDO_COUNT = 3.0
"""Added to each overall count, so that a term seen once is not decisive."""
_DAMPING_OFFSET = 4


def list_words(description: Description) -> list[str]:
    """Leaves out suspected names, which say what the user fears and not what was seen."""
    return [
        stem for stem in description.stems if not stem.startswith(POLARITY_PREFIXES["suspected"])
    ]


def list_bigrams(description: Description) -> list[str]:
    return [f"{first} {second}" for first, second in pairwise(description.stems)]


@lru_cache(maxsize=32_768)
def _split_ngrams(stem: str) -> tuple[str, ...]:
    padded = f" {stem} "
    starts = range(len(padded) - _NGRAM_LENGTH + 1)
    return tuple(padded[start : start + _NGRAM_LENGTH] for start in starts)


def list_character_ngrams(description: Description) -> list[str]:
    """Uses only asserted words, which have no prefix."""
    return [ngram for stem in description.stems if stem.isalpha() for ngram in _split_ngrams(stem)]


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


class TermModel:
    """A naive Bayes model over sets of terms. Training is a single pass of counting."""

    def __init__(self, documents: Sequence[tuple[int, list[str]]], class_count: int) -> None:
        """`documents` holds pairs of a class index and the terms of one text."""
        self._class_count = class_count
        indices: dict[str, int] = {}
        rows = [
            [indices.setdefault(term, len(indices)) for term in dict.fromkeys(terms)]
            for _, terms in documents
        ]
        self._term_indices = indices
        term_column = np.fromiter(chain.from_iterable(rows), dtype=int)
        class_column = np.repeat([index for index, _ in documents], [len(row) for row in rows])
        # A term occurs in few classes, so only the non-zero cells are stored, sorted by term.
        cells, counts = np.unique(term_column * class_count + class_column, return_counts=True)
        cell_terms, self._cell_classes = np.divmod(cells, class_count)
        self._term_offsets = np.searchsorted(cell_terms, np.arange(len(indices) + 1))
        class_rates = counts / np.bincount(self._cell_classes, counts)[self._cell_classes]
        overall_rates = (np.bincount(cell_terms, counts) + _PSEUDO_COUNT) / counts.sum()
        self._log_ratios = np.log1p(class_rates / (_BACKGROUND_WEIGHT * overall_rates[cell_terms]))

    def score_terms(self, terms: Sequence[str]) -> Vector:
        """Returns a log likelihood ratio per class, damped because terms are correlated."""
        unique_terms = dict.fromkeys(terms)
        rows = [self._term_indices[term] for term in unique_terms if term in self._term_indices]
        if not rows:
            return np.zeros(self._class_count)
        offsets = self._term_offsets
        cells = np.concatenate([np.arange(offsets[row], offsets[row + 1]) for row in rows])
        totals = np.bincount(self._cell_classes[cells], self._log_ratios[cells], self._class_count)
        return totals / math.sqrt(len(unique_terms) + _DAMPING_OFFSET)


class TextModel:
    def __init__(self, documents: Sequence[tuple[int, Description]], class_count: int) -> None:
        self._models = {
            name: TermModel([(index, extract(text)) for index, text in documents], class_count)
            for name, extract in TERM_EXTRACTORS.items()
        }

    def calculate_features(self, description: Description) -> dict[str, Vector]:
        return {
            f"{name}_log_ratio": model.score_terms(TERM_EXTRACTORS[name](description))
            for name, model in self._models.items()
        }
