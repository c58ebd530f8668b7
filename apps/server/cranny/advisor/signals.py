"""Detects what a message says apart from the animal: symptoms, topics and conversational moves.

A signal is a named list of regular expressions in `content/advisor/signals/*.yaml`. They run on
the normalised tokens joined by spaces, in both languages at once, so that an emergency never
depends on language detection. In a pattern, "<" and ">" are the start and the end of the message,
" ... " stands for up to four words without a negation, and "@id@" for the patterns of another
signal.
"""

import re
from collections.abc import Iterable, Mapping
from functools import cache

from pydantic import RootModel

from cranny.advisor.language import LANGUAGES, load_language_rules
from cranny.advisor.tokens import normalize_text, split_tokens
from cranny.advisor.traits import ADVISOR_DIRECTORY
from cranny.content_files import ContentModel, read_content_file

_NEGATION_SCOPE_LENGTH = 3
_TRAILING_NEGATION = re.compile(r"(?: \w+){0,3} (?:keine?|nicht) [.,;!>]")
_DENIED_LIST_START = re.compile(
    r" (?:no|without|kein\w*|ohne|weder)(?:(?: \w+){1,3} (,|n?or|oder|noch))+$"
)
_DENIED_LIST_END = re.compile(r"(?: ,(?: \w+){1,3})* (?:n?or|oder|noch) ")
_REFERENCE = re.compile(r"@([a-z-]+)@")
_LOOK_BEHIND_LENGTH = 80


class SignalDefinition(ContentModel):
    patterns: list[str]
    can_be_denied: bool = False


class SignalFile(RootModel[dict[str, SignalDefinition]]):
    pass


def _join_tokens(text: str) -> str:
    # Every pattern starts with a space, which lets the regex engine skip from word to word.
    return " ".join(["", "<", *split_tokens(normalize_text(text)), ">"])


class SignalDetector:
    def __init__(self, definitions: Mapping[str, SignalDefinition]) -> None:
        rules = [load_language_rules(language) for language in LANGUAGES]
        self._definitions = definitions
        self._negations = frozenset().union(*(rule.negations for rule in rules))
        self._terminators = frozenset().union(*(rule.scope_terminators for rule in rules))
        gap = rf"(?: (?!(?:{'|'.join(sorted(self._negations))})\b)\w+){{0,4}}? "

        def expand_patterns(signal_id: str) -> str:
            source = "|".join(definitions[signal_id].patterns).replace(" ... ", gap)
            return f"(?:{_REFERENCE.sub(lambda match: expand_patterns(match[1]), source)})"

        self._patterns = {
            signal_id: re.compile(rf" {expand_patterns(signal_id)}(?= |$)")
            for signal_id in definitions
        }

    @property
    def signal_ids(self) -> set[str]:
        return set(self._definitions)

    def match_signal(self, joined_tokens: str, signal_id: str) -> bool:
        pattern = self._patterns[signal_id]
        if not self._definitions[signal_id].can_be_denied:
            return pattern.search(joined_tokens) is not None
        return not all(map(self._is_denied, pattern.finditer(joined_tokens)))

    def _is_denied(self, match: re.Match[str]) -> bool:
        if _TRAILING_NEGATION.match(match.string, match.end()):
            return True
        before = match.string[max(0, match.start() - _LOOK_BEHIND_LENGTH) : match.start()]
        # "No rash, dizziness or nausea" denies every item, but "no pen, dizziness" does not.
        list_start = _DENIED_LIST_START.search(before)
        if list_start and (
            list_start[1] != "," or _DENIED_LIST_END.match(match.string, match.end())
        ):
            return True
        for token in reversed(before.split()[-_NEGATION_SCOPE_LENGTH:]):
            if token in self._terminators or not token.isalpha():
                return False
            if token in self._negations:
                return True
        return False


@cache
def load_signal_detector() -> SignalDetector:
    definitions: dict[str, SignalDefinition] = {}
    for path in sorted((ADVISOR_DIRECTORY / "signals").glob("*.yaml")):
        definitions |= read_content_file(path, SignalFile).root
    return SignalDetector(definitions)


class Signals:
    """The signals of one text. Each is matched on its first lookup, as a turn needs few of them."""

    def __init__(self, text: str, overrides: Mapping[str, bool] | None = None) -> None:
        """A signal in `overrides` has the given value whatever `text` says."""
        self._joined_tokens = _join_tokens(text)
        self._results = dict(overrides or {})

    def __contains__(self, signal_id: str) -> bool:
        if signal_id not in self._results:
            detector = load_signal_detector()
            self._results[signal_id] = detector.match_signal(self._joined_tokens, signal_id)
        return self._results[signal_id]

    def has_any(self, signal_ids: Iterable[str]) -> bool:
        return any(signal_id in self for signal_id in signal_ids)

    def has_all(self, signal_ids: Iterable[str]) -> bool:
        return all(signal_id in self for signal_id in signal_ids)
