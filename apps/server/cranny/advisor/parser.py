"""Turns a text in English or German into a `Description`."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from itertools import pairwise, permutations

from cranny.advisor.language import LANGUAGES, load_language_rules
from cranny.advisor.lexicon import Lexicon, Match, Meaning
from cranny.advisor.measurements import SizeExtractor, join_alternatives
from cranny.advisor.polarity import assign_polarities
from cranny.advisor.spelling import SpellingCorrector
from cranny.advisor.state import Description, Polarity
from cranny.advisor.tokens import PUNCTUATION, normalize_text, split_tokens, split_words, stem_word
from cranny.advisor.traits import load_implied_traits
from cranny.localization import Locale

_MAX_IMPLICATION_GAP = 4
POLARITY_PREFIXES: Mapping[Polarity, str] = {
    "asserted": "",
    "suspected": "?",
    "compared": "~",
    "denied": "!",
}


class LanguageParser:
    def __init__(
        self, language: Locale, names: Iterable[tuple[str, str]], corpus: Iterable[str]
    ) -> None:
        """`corpus` is correctly spelled text, whose words are never taken for typos."""
        self._language = language
        self._rules = load_language_rules(language)
        self._lexicon = Lexicon(language, names)
        self._sizes = SizeExtractor(self._rules.sizes)
        self._misheard_pattern = re.compile(
            rf"\b(?:{join_alternatives(self._rules.misheard_phrases)})\b"
        )
        known_words = {word for text in corpus for word in split_words(text)} | self._lexicon.words
        self._spelling = SpellingCorrector(
            language, known_words | self._rules.stop_words, self._lexicon.words
        )

    def score_words(self, words: set[str]) -> int:
        """Returns how strongly `words` suggest this language. A stop word counts twice."""
        return len(words & self._spelling.known_words) + len(words & self._rules.stop_words)

    def parse_text(self, text: str) -> Description:
        corrected_text = self._misheard_pattern.sub(
            lambda match: self._rules.misheard_phrases[match[0]], normalize_text(text)
        )
        sizes_mm, remainder = self._sizes.extract_sizes(corrected_text)
        tokens = [self._spelling.correct_word(token) for token in split_tokens(remainder)]
        stems = [stem_word(token, self._language) for token in tokens]
        matches = self._lexicon.find_matches(tokens, stems)
        polarities = assign_polarities(tokens, matches, self._rules)
        traits, names = _collect_mentions(matches, polarities)
        for general_id, implied_id in _find_implied_traits(tokens, matches, polarities):
            traits.pop(general_id, None)
            traits[implied_id] = "asserted"
        for match, polarity in zip(matches, polarities, strict=True):
            is_neutral = not any(meaning.id for meaning in match.meanings)
            for index in range(match.start, match.end):
                stems[index] = "" if is_neutral else POLARITY_PREFIXES[polarity] + stems[index]
        content_stems = [
            stem
            for token, stem in zip(tokens, stems, strict=True)
            if stem and token.isalpha() and token not in self._rules.stop_words
        ]
        return Description(stems=content_stems, traits=traits, names=names, sizes_mm=sizes_mm)


def _collect_mentions(
    matches: Sequence[Match], polarities: Sequence[Polarity]
) -> tuple[dict[str, Polarity], dict[str, Polarity]]:
    """Returns traits and names. Of several mentions of one, an assertion prevails."""
    traits: dict[str, Polarity] = {}
    names: dict[str, Polarity] = {}
    for match, polarity in zip(matches, polarities, strict=True):
        for meaning in match.meanings:
            mentions = names if meaning.role == "name" else traits
            if meaning.id and mentions.get(meaning.id) != "asserted":
                mentions[meaning.id] = _resolve_polarity(meaning, polarity)
    return traits, names


def _find_implied_traits(
    tokens: Sequence[str], matches: Sequence[Match], polarities: Sequence[Polarity]
) -> Iterator[tuple[str, str]]:
    """Yields a general trait and the one implied, as "holes in my best sweater" does."""
    implied_traits = load_implied_traits()
    asserted = [
        item for item, value in zip(matches, polarities, strict=True) if value == "asserted"
    ]
    for first, second in pairwise(asserted):
        gap = tokens[first.end : second.start]
        if len(gap) <= _MAX_IMPLICATION_GAP and PUNCTUATION.isdisjoint(gap):
            trait_ids = [meaning.id for meaning in first.meanings + second.meanings]
            for pair in permutations(trait_ids, 2):
                if pair in implied_traits:
                    yield pair[0], implied_traits[pair]


def _resolve_polarity(meaning: Meaning, phrase_polarity: Polarity) -> Polarity:
    if meaning.role == "absent_trait":
        return "denied"
    if phrase_polarity == "suspected" and not meaning.is_identity:
        return "asserted"
    return phrase_polarity


class DescriptionParser:
    def __init__(
        self,
        names: Mapping[Locale, Iterable[tuple[str, str]]],
        corpora: Mapping[Locale, Iterable[str]],
    ) -> None:
        self._parsers = {
            language: LanguageParser(language, names[language], corpora[language])
            for language in LANGUAGES
        }

    def parse_text(self, text: str, language: Locale) -> Description:
        return self._parsers[language].parse_text(text)

    def detect_language(self, text: str, default: Locale) -> Locale:
        words = set(split_words(text))
        return max(
            LANGUAGES,
            key=lambda language: (self._parsers[language].score_words(words), language == default),
        )
