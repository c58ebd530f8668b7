"""Corrects typos against the words that the content uses."""

import re
from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from cranny.advisor.tokens import stem_word
from cranny.localization import Locale

_MIN_WORD_LENGTH = 5
_MIN_LENGTH_FOR_ANY_EDIT = 8
_MIN_LENGTH_FOR_TWO_EDITS = 10
_VOWEL_PATTERN = re.compile("[aeiouy]")


class SpellingCorrector:
    def __init__(self, language: Locale, known_words: set[str], targets: Iterable[str]) -> None:
        """An unknown word is replaced by the nearest of `targets` with the same first letter."""
        self._language = language
        self.known_words = known_words
        self._known_stems = {stem_word(word, language) for word in known_words}
        self._targets_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in sorted(targets):
            self._targets_by_initial[word[0]].append(word)

    def correct_word(self, word: str) -> str:
        if len(word) < _MIN_WORD_LENGTH or stem_word(word, self._language) in self._known_stems:
            return word
        nearest = process.extractOne(
            word,
            self._targets_by_initial.get(word[0], []),
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS else 1,
        )
        return nearest[0] if nearest and _is_plausible_typo(word, nearest[0]) else word


def _is_plausible_typo(word: str, target: str) -> bool:
    """False for a short word with another consonant, such as "leasing" for "leaking"."""
    if len(word) >= _MIN_LENGTH_FOR_ANY_EDIT or len(word) != len(target):
        return True
    return sorted(_VOWEL_PATTERN.sub("", word)) == sorted(_VOWEL_PATTERN.sub("", target))
