"""Detects what a message says apart from the animal: symptoms, topics and conversational moves.

A signal is a named list of regular expressions in `content/advisor/signals/*.yaml`. They run on
the normalised tokens joined by spaces, in both languages at once, so that an emergency never
depends on language detection. In a pattern, "<" and ">" are the start and the end of the message,
and " ... " stands for up to four words without a negation.
"""

import re
from collections.abc import Mapping
from functools import cache

from pydantic import RootModel

from cranny.advisor.language import LANGUAGES, load_language_rules
from cranny.advisor.tokens import normalize_text, split_tokens
from cranny.advisor.traits import ADVISOR_DIRECTORY
from cranny.content_files import ContentModel, read_content_file

_NEGATION_SCOPE_LENGTH = 3
_TRAILING_NEGATION = re.compile(r"(?: \w+){0,3} (?:keine?|nicht) [.,;!>]")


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
        self._patterns = {
            signal_id: re.compile(
                rf" (?:{'|'.join(definition.patterns).replace(' ... ', gap)})(?= |$)"
            )
            for signal_id, definition in definitions.items()
        }

    @property
    def signal_ids(self) -> set[str]:
        return set(self._definitions)

    def detect_signals(self, text: str) -> set[str]:
        tokens = _join_tokens(text)
        return {signal_id for signal_id in self._patterns if self._matches(tokens, signal_id)}

    def has_signal(self, text: str, signal_id: str) -> bool:
        return self._matches(_join_tokens(text), signal_id)

    def _matches(self, tokens: str, signal_id: str) -> bool:
        can_be_denied = self._definitions[signal_id].can_be_denied
        matches = self._patterns[signal_id].finditer(tokens)
        return any(not (can_be_denied and self._is_denied(match)) for match in matches)

    def _is_denied(self, match: re.Match[str]) -> bool:
        if _TRAILING_NEGATION.match(match.string, match.end()):
            return True
        preceding = match.string[: match.start()].rsplit(" ", _NEGATION_SCOPE_LENGTH)[1:]
        for token in reversed(preceding):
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
