"""A statistical model of the words, character n-grams and concepts in example descriptions."""

import math
from collections.abc import Callable, Mapping, Sequence

import numpy as np

from cranny.advisor.catalogue import Vector
from cranny.advisor.parser import POLARITY_PREFIXES
from cranny.advisor.state import Description

_NGRAM_LENGTH = 4
_BACKGROUND_WEIGHT = 2.0


def list_words(description: Description) -> list[str]:
    return description.stems


def list_character_ngrams(description: Description) -> list[str]:
    padded_stems = [f" {stem} " for stem in description.stems if stem.isalpha()]
    return [
        stem[start : start + _NGRAM_LENGTH]
        for stem in padded_stems
        for start in range(len(stem) - _NGRAM_LENGTH + 1)
    ]


def list_concepts(description: Description) -> list[str]:
    """Returns terms that are the same in both languages and for all synonyms."""
    return [
        *(POLARITY_PREFIXES[polarity] + id_ for id_, polarity in description.traits.items()),
        *(f"name {polarity} {id_}" for id_, polarity in description.names.items()),
        *(f"{subject} {round(math.log2(size))}" for subject, size in description.sizes_mm.items()),
    ]


TERM_EXTRACTORS: Mapping[str, Callable[[Description], list[str]]] = {
    "word": list_words,
    "ngram": list_character_ngrams,
    "concept": list_concepts,
}


class TermModel:
    """Scores a set of terms against each class. Training is a single pass of counting."""

    def __init__(self, documents: Sequence[tuple[int, list[str]]], class_count: int) -> None:
        """`documents` holds pairs of a class index and the terms of one text."""
        self._term_indices: dict[str, int] = {}
        term_rows = [
            [
                self._term_indices.setdefault(term, len(self._term_indices))
                for term in dict.fromkeys(terms)
            ]
            for _, terms in documents
        ]
        rows = np.array([row for document_rows in term_rows for row in document_rows], dtype=int)
        columns = np.repeat([index for index, _ in documents], [len(row) for row in term_rows])
        # A term occurs in few classes, so only the non-zero cells are stored, sorted by term.
        cells, counts = np.unique(rows * class_count + columns, return_counts=True)
        cell_terms, self._cell_classes = np.divmod(cells, class_count)
        self._class_count = class_count
        self._term_offsets = np.searchsorted(cell_terms, np.arange(len(self._term_indices) + 1))

        self._idf = np.log((class_count + 1) / np.diff(self._term_offsets))
        tf_idf = np.log1p(counts) * self._idf[cell_terms]
        norms = np.sqrt(np.bincount(self._cell_classes, tf_idf**2))
        self._centroid_weights = tf_idf / norms[self._cell_classes]

        class_rates = counts / np.bincount(self._cell_classes, counts)[self._cell_classes]
        background_rates = (np.bincount(cell_terms, counts) + 1) / counts.sum()
        self._log_ratios = np.log1p(
            class_rates / (_BACKGROUND_WEIGHT * background_rates[cell_terms])
        )

    def score_terms(self, terms: Sequence[str]) -> tuple[Vector, Vector]:
        """Returns the TF-IDF cosine with each class centroid, and a naive Bayes log ratio.

        The log ratio is divided by the root of the term count, because terms are correlated.
        """
        unique_terms = dict.fromkeys(terms)
        rows = np.array([self._term_indices[t] for t in unique_terms if t in self._term_indices])
        if not len(rows):
            return np.zeros(self._class_count), np.zeros(self._class_count)
        starts, ends = self._term_offsets[rows], self._term_offsets[rows + 1]
        cells = np.concatenate([np.arange(*bounds) for bounds in zip(starts, ends, strict=True)])
        classes = self._cell_classes[cells]
        unknown_count = len(unique_terms) - len(rows)
        norm = math.sqrt((self._idf[rows] ** 2).sum() + unknown_count * self._idf.max() ** 2)
        products = np.repeat(self._idf[rows], ends - starts) * self._centroid_weights[cells]
        cosines = np.bincount(classes, products, self._class_count) / norm
        log_ratios = np.bincount(classes, self._log_ratios[cells], self._class_count)
        return cosines, log_ratios / math.sqrt(len(unique_terms))


class TextModel:
    def __init__(self, documents: Sequence[tuple[int, Description]], class_count: int) -> None:
        self._models = {
            name: TermModel([(index, extract(text)) for index, text in documents], class_count)
            for name, extract in TERM_EXTRACTORS.items()
        }

    def calculate_features(self, description: Description) -> dict[str, Vector]:
        features = {}
        for name, model in self._models.items():
            cosines, log_ratios = model.score_terms(TERM_EXTRACTORS[name](description))
            features[f"{name}_cosine"] = cosines
            features[f"{name}_log_ratio"] = log_ratios
        return features
