"""Maps the phrases of one language to traits and species names."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Literal, NamedTuple

from cranny.advisor.language import load_language_rules
from cranny.advisor.tokens import split_words, stem_word
from cranny.advisor.traits import get_trait_group, load_traits
from cranny.localization import Locale

_MIN_COMPOUND_LENGTH = 7
_MIN_PART_LENGTH = 4


class Meaning(NamedTuple):
    role: Literal["trait", "absent_trait", "name", "suspicion", "neutral"]
    id: str = ""

    @property
    def is_identity(self) -> bool:
        """True when it says what the animal is, which users guess and do not observe."""
        return self.role == "name" or get_trait_group(self.id) == "kind"


class Match(NamedTuple):
    start: int
    end: int
    meanings: tuple[Meaning, ...]


PhraseIndex = dict[tuple[str, ...], tuple[Meaning, ...]]


def _list_fixed_phrases(language: Locale) -> Iterable[tuple[str, Meaning]]:
    rules = load_language_rules(language)
    yield from ((phrase, Meaning("neutral")) for phrase in rules.neutral_phrases)
    yield from ((phrase, Meaning("suspicion")) for phrase in rules.suspicion_prefixes)
    for trait_id, trait in load_traits().items():
        for phrase in trait.definition.get(language):
            yield phrase, Meaning("trait", trait_id)
        for phrase in trait.definition.absent.get(language):
            yield phrase, Meaning("absent_trait", trait_id)


def _add_meaning(index: PhraseIndex, key: tuple[str, ...], meaning: Meaning) -> None:
    if meaning not in index.get(key, ()):
        index[key] = (*index.get(key, ()), meaning)


class Lexicon:
    def __init__(self, language: Locale, names: Iterable[tuple[str, str]]) -> None:
        """`names` holds pairs of a species name and its hypothesis id."""
        self._language = language
        self._rules = load_language_rules(language)
        self._by_words: PhraseIndex = {}
        self._by_stems: PhraseIndex = {}
        self._max_length_by_stem: dict[str, int] = defaultdict(int)
        for phrase, meaning in _list_fixed_phrases(language):
            self._add_phrase(split_words(phrase), meaning)
        for name, hypothesis_id in names:
            words = split_words(name)
            self._add_phrase(words, Meaning("name", hypothesis_id))
            # Names are also written as one word: "bedbug", "Nosferatuspinne".
            self._add_phrase(["".join(words)], Meaning("name", hypothesis_id))
        self.words = {word for phrase in self._by_words for word in phrase}

    def find_matches(self, tokens: Sequence[str], stems: Sequence[str]) -> list[Match]:
        """Returns non-overlapping matches from left to right, preferring the longest phrase."""
        matches = []
        start = 0
        while start < len(tokens):
            match = self._match_phrase(tokens, stems, start)
            if not match and (meanings := self.split_compound(tokens[start])):
                match = Match(start, start + 1, meanings)
            if match:
                matches.append(match)
            start = match.end if match else start + 1
        return matches

    def split_compound(self, word: str) -> tuple[Meaning, ...]:
        """Returns the meanings of the longest known head and modifier of a compound."""
        if not self._rules.has_compounds or len(word) < _MIN_COMPOUND_LENGTH:
            return ()
        stem = stem_word(word, self._language)
        head: tuple[Meaning, ...] = ()
        modifier_end = len(word) - _MIN_PART_LENGTH + 1
        for index in range(3, len(word) - _MIN_PART_LENGTH + 1):
            if head := self._by_stems.get((stem[index:],), ()):
                modifier_end = index
                break
        min_modifier_length = 3 if head else _MIN_PART_LENGTH
        for index in range(modifier_end, min_modifier_length - 1, -1):
            key = (word[:index],)
            if modifier := self._by_words.get(key) or self._by_stems.get(key):
                return modifier + head
        return head

    def _add_phrase(self, words: Sequence[str], meaning: Meaning) -> None:
        if not words:
            return
        stems = tuple(stem_word(word, self._language) for word in words)
        _add_meaning(self._by_words, tuple(words), meaning)
        _add_meaning(self._by_stems, stems, meaning)
        self._max_length_by_stem[stems[0]] = max(self._max_length_by_stem[stems[0]], len(stems))

    def _match_phrase(
        self, tokens: Sequence[str], stems: Sequence[str], start: int
    ) -> Match | None:
        max_end = min(len(tokens), start + self._max_length_by_stem.get(stems[start], 0))
        for end in range(max_end, start, -1):
            # An exact phrase takes precedence, which separates "flies" from "flying".
            meanings = self._by_words.get(tuple(tokens[start:end]))
            is_stop_word = end == start + 1 and tokens[start] in self._rules.stop_words
            if not meanings and not is_stop_word:
                meanings = self._by_stems.get(tuple(stems[start:end]))
            if meanings:
                return Match(start, end, meanings)
        return None
