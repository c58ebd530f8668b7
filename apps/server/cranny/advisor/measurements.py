"""Finds sizes, given as a number with a unit or as a comparison with an object."""

import math
import re
from collections.abc import Iterable, Mapping

from cranny.advisor.language import SizeWords
from cranny.advisor.state import SizeSubject
from cranny.advisor.tokens import normalize_text, split_tokens

_NUMERAL = r"\d{1,2} \d/\d{1,2}|\d{1,2}/\d{1,2}|\d{0,3}[.,]\d{1,2}|\d{1,3}"
_SENTENCE_ENDS = ".!?;"
_MIN_SIZE_MM = 0.1


def join_alternatives(phrases: Iterable[str]) -> str:
    """Returns a regular expression that prefers the longest of `phrases`."""
    normalized = sorted((normalize_text(phrase) for phrase in phrases), key=len, reverse=True)
    return "|".join(map(re.escape, normalized))


def _normalize_keys(values: Mapping[str, float]) -> dict[str, float]:
    return {normalize_text(phrase): value for phrase, value in values.items()}


class SizeExtractor:
    def __init__(self, words: SizeWords) -> None:
        self._words = words
        self._numbers = _normalize_keys(words.numbers)
        self._units_mm = _normalize_keys(words.units_mm)
        self._objects_mm = _normalize_keys(words.objects_mm)
        number = f"{_NUMERAL}|{join_alternatives(self._numbers)}"
        objects = join_alternatives(self._objects_mm)
        self._pattern = re.compile(
            rf"(?<![a-z\d])(?:"
            rf"(?:(?P<low>{number}) ?(?:-|to|or|bis|oder) ?)?(?P<high>{number})(?:th)?"
            rf"(?: of)?(?: an?)?[ -]?(?P<unit>{join_alternatives(self._units_mm)})"
            rf"|(?:{join_alternatives(words.comparison_prefixes)}) (?:[a-z]+ ){{0,2}}?"
            rf"(?P<object>{objects})(?:e?s|e?n)?"
            rf"|(?P<modifier>{objects})[ -]?(?:{join_alternatives(words.comparison_suffixes)})"
            rf")(?![a-z])"
        )

    def extract_sizes(self, normalized_text: str) -> tuple[dict[SizeSubject, float], str]:
        """Returns the first size of each subject, and the text without the size expressions."""
        sizes_mm: dict[SizeSubject, float] = {}

        def record_size(match: re.Match[str]) -> str:
            subject = self._find_subject(normalized_text, match)
            size_mm = self._convert_to_millimetres(match)
            if subject and size_mm >= _MIN_SIZE_MM:
                sizes_mm.setdefault(subject, size_mm)
            return " "

        remainder = self._pattern.sub(record_size, normalized_text)
        return sizes_mm, remainder

    def _convert_to_millimetres(self, match: re.Match[str]) -> float:
        if name := match["object"] or match["modifier"]:
            return self._objects_mm[name]
        high = self._parse_number(match["high"])
        low = self._parse_number(match["low"]) if match["low"] else high
        return math.sqrt(low * high) * self._units_mm[match["unit"]]

    def _parse_number(self, text: str) -> float:
        if text in self._numbers:
            return self._numbers[text]
        if "/" not in text:
            return float(text.replace(",", "."))
        whole, _, fraction = text.rpartition(" ")
        numerator, denominator = map(int, fraction.split("/"))
        return int(whole or 0) + (numerator / denominator if denominator else 0)

    def _find_subject(self, text: str, match: re.Match[str]) -> SizeSubject | None:
        """Looks for the measured noun in the two following words, then back in the sentence."""
        following = split_tokens(text[match.end() : match.end() + 40])[:2]
        preceding = split_tokens(text[max(0, match.start() - 60) : match.start()])[::-1][:8]
        for tokens, terminators in ((following, f"{_SENTENCE_ENDS},"), (preceding, _SENTENCE_ENDS)):
            for token in tokens:
                if token in terminators:
                    break
                if token in self._words.body_words:
                    return "body"
                if token in self._words.hole_words:
                    return "hole"
                if token in self._words.dropping_words:
                    return "dropping"
                if token in self._words.unrelated_words:
                    return None
        return "body"
