"""Maps the phrases of one language to traits and species names."""

from collections.abc import Iterable, Sequence
from functools import lru_cache
from typing import Literal, NamedTuple

from cranny.advisor.language import load_language_rules
from cranny.advisor.tokens import split_words, stem_word
from cranny.advisor.traits import TraitGroup, load_traits
from cranny.localization import Locale

_COMPOUND_CACHE_SIZE = 2048
_MIN_COMPOUND_LENGTH = 6
_MIN_PART_LENGTH = 3
_MIN_SOLE_PART_LENGTH = 5


class Meaning(NamedTuple):
    role: Literal["trait", "absent_trait", "name", "suspicion", "comparison", "neutral"]
    id: str = ""
    group: TraitGroup | None = None

    @property
    def is_identity(self) -> bool:
        """True when it says what the animal is, which users guess and do not observe."""
        return self.role == "name" or self.group == "kind"


class Match(NamedTuple):
    start: int
    end: int
    meanings: tuple[Meaning, ...]

    def has_role(self, role: str) -> bool:
        return any(meaning.role == role for meaning in self.meanings)

    def has_group(self, *groups: TraitGroup) -> bool:
        return any(meaning.group in groups for meaning in self.meanings)

    @property
    def is_identity(self) -> bool:
        return any(meaning.is_identity for meaning in self.meanings)


PhraseIndex = dict[str, tuple[Meaning, ...]]
"""By the words or stems of a phrase, joined with spaces."""


def _list_fixed_phrases(language: Locale) -> Iterable[tuple[str, Meaning]]:
    rules = load_language_rules(language)
    yield from ((phrase, Meaning("neutral")) for phrase in rules.neutral_phrases)
    yield from ((phrase, Meaning("suspicion")) for phrase in rules.suspicion_prefixes)
    yield from ((phrase, Meaning("comparison")) for phrase in rules.comparison_prefixes)
    for trait_id, trait in load_traits().items():
        meaning = Meaning("trait", trait_id, trait.group)
        for phrase in trait.definition.get(language):
            yield phrase, meaning
        for phrase in trait.definition.absent.get(language):
            yield phrase, Meaning("absent_trait", trait_id, trait.group)


def _add_meaning(index: PhraseIndex, key: str, meaning: Meaning) -> None:
    if meaning not in index.get(key, ()):
        index[key] = (*index.get(key, ()), meaning)


def _resolve_ambiguous_kinds(matches: list[Match]) -> list[Match]:
    """Reads "fly" as a behaviour when the text names another animal, as in "the beetles fly"."""
    identities = [match for match in matches if match.is_identity]
    ambiguous = [match for match in identities if match.has_group("behaviour")]
    if len(ambiguous) in (0, len(identities)):
        return matches
    return [
        match._replace(meanings=tuple(m for m in match.meanings if not m.is_identity))
        if match in ambiguous
        else match
        for match in matches
    ]


class Lexicon:
    def __init__(self, language: Locale, names: Iterable[tuple[str, str]]) -> None:
        """`names` holds pairs of a species name and its hypothesis id."""
        self._language = language
        self._rules = load_language_rules(language)
        self._by_words: PhraseIndex = {}
        self._by_stems: PhraseIndex = {}
        self._phrase_prefixes: set[str] = set()
        """The stems of every incomplete phrase."""
        self._split_compound = lru_cache(_COMPOUND_CACHE_SIZE)(self._find_compound_meanings)
        for phrase, meaning in _list_fixed_phrases(language):
            self._add_phrase(split_words(phrase), meaning)
        for name, hypothesis_id in names:
            self._add_name(split_words(name), Meaning("name", hypothesis_id))
        self.words = {word for phrase in self._by_words for word in phrase.split()}

    def find_matches(self, tokens: Sequence[str], stems: Sequence[str]) -> list[Match]:
        """Returns non-overlapping matches from left to right, preferring the longest phrase."""
        matches = []
        start = 0
        while start < len(tokens):
            match = self._match_phrase(tokens, stems, start)
            if (
                not match
                and self._rules.has_compounds
                and (meanings := self._split_compound(tokens[start]))
            ):
                match = Match(start, start + 1, meanings)
            if match:
                matches.append(match)
            start = match.end if match else start + 1
        return _resolve_ambiguous_kinds(self._remove_open_negations(matches, tokens))

    def _remove_open_negations(self, matches: list[Match], tokens: Sequence[str]) -> list[Match]:
        """Drops "can't find any" before an object, which leaves its negation to deny the object."""
        starts = {match.start for match in matches}
        return [
            match
            for match in matches
            if not (
                match.end in starts
                and tokens[match.end - 1] in self._rules.transitive_endings
                and not self._rules.negations.isdisjoint(tokens[match.start : match.end])
            )
        ]

    def _find_compound_meanings(self, word: str) -> tuple[Meaning, ...]:
        """Returns the meanings of both parts of a compound, or else of one long part."""
        if len(word) < _MIN_COMPOUND_LENGTH or word in self._rules.stop_words:
            return ()
        long_head: tuple[Meaning, ...] = ()
        long_modifier: tuple[Meaning, ...] = ()
        for index in range(_MIN_PART_LENGTH, len(word) - _MIN_PART_LENGTH + 1):
            head = self._by_stems.get(stem_word(word[index:], self._language), ())
            modifier = self._by_stems.get(stem_word(word[:index], self._language), ())
            if head and modifier:
                return modifier + head
            if not long_head and len(word) - index >= _MIN_SOLE_PART_LENGTH:
                long_head = head
            if modifier and index >= _MIN_SOLE_PART_LENGTH:
                long_modifier = modifier
        return long_head or long_modifier

    def _add_name(self, words: Sequence[str], meaning: Meaning) -> None:
        self._add_phrase(words, meaning)
        # "bed bug" is also written "bedbugs", and "fleas" is a name as well as an exact kind.
        for ending in self._rules.plural_endings | {""} if words else ():
            self._add_phrase(["".join(words) + ending], meaning, is_exact=True)

    def _add_phrase(
        self, words: Sequence[str], meaning: Meaning, *, is_exact: bool = False
    ) -> None:
        if not words:
            return
        stems = [stem_word(word, self._language) for word in words]
        _add_meaning(self._by_words, " ".join(words), meaning)
        if not is_exact and not (len(words) == 1 and self._rules.is_exact_word(words[0])):
            _add_meaning(self._by_stems, " ".join(stems), meaning)
        self._phrase_prefixes.update(" ".join(stems[:end]) for end in range(1, len(stems)))

    def _match_phrase(
        self, tokens: Sequence[str], stems: Sequence[str], start: int
    ) -> Match | None:
        """Returns the longest phrase that begins at `start`."""
        word_key, stem_key, end = tokens[start], stems[start], start + 1
        match = None
        while True:
            # An exact phrase takes precedence, which separates "flies" from "flying".
            meanings = self._by_words.get(word_key)
            if not meanings and word_key not in self._rules.stop_words:
                meanings = self._by_stems.get(stem_key)
            if meanings:
                match = Match(start, end, meanings)
            if end == len(tokens) or stem_key not in self._phrase_prefixes:
                return match
            word_key, stem_key = f"{word_key} {tokens[end]}", f"{stem_key} {stems[end]}"
            end += 1
