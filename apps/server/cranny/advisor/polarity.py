"""Decides whether a phrase is asserted, suspected, used as a comparison, or denied."""

from bisect import bisect_right
from collections.abc import Sequence
from operator import attrgetter

from cranny.advisor.language import LanguageRules
from cranny.advisor.lexicon import Match
from cranny.advisor.state import Polarity
from cranny.advisor.tokens import PUNCTUATION

# Dictated text has no punctuation, so every scope also ends after a number of tokens.
_NEGATION_SCOPE_LENGTH = 4
_POSTFIX_SCOPE_LENGTH = 4
_SUSPICION_SCOPE_LENGTH = 6
_COMPARISON_SCOPE_LENGTH = 3
_QUESTION_SCOPE_LENGTH = 8
_PAST_SCOPE_LENGTH = 5


def assign_polarities(
    tokens: Sequence[str], matches: Sequence[Match], rules: LanguageRules
) -> list[Polarity]:
    """Returns the polarity of each of `matches`."""
    denied_indices = _find_denied_indices(tokens, matches, rules)
    polarities: list[Polarity] = []
    cues: dict[str, Match] = {}
    for index, match in enumerate(matches):
        if index in denied_indices:
            polarities.append("denied")
        elif _is_compared(tokens, match, cues.get("comparison"), rules):
            polarities.append("compared")
        elif _is_suspected(tokens, match, cues.get("suspicion"), rules):
            polarities.append("suspected")
        else:
            polarities.append("asserted")
        cues |= {meaning.role: match for meaning in match.meanings}
    return polarities


def _is_in_scope(gap: Sequence[str], max_length: int, terminators: frozenset[str]) -> bool:
    return len(gap) < max_length and PUNCTUATION.isdisjoint(gap) and terminators.isdisjoint(gap)


def _get_next_token(tokens: Sequence[str], match: Match) -> str:
    return tokens[match.end] if match.end < len(tokens) else ""


def _is_compared(
    tokens: Sequence[str], match: Match, cue: Match | None, rules: LanguageRules
) -> bool:
    """True for the noun in "like a small tick" or "bark coloured"."""
    # A stop word ends the comparison, so "like a worm in the flour" still asserts the flour.
    has_cue = _get_next_token(tokens, match) in rules.comparison_suffixes or (
        cue is not None
        and _is_in_scope(tokens[cue.end : match.start], _COMPARISON_SCOPE_LENGTH, rules.stop_words)
    )
    return has_cue and (match.is_identity or match.has_group("place", "host"))


def _is_suspected(
    tokens: Sequence[str], match: Match, cue: Match | None, rules: LanguageRules
) -> bool:
    if not match.is_identity:
        return False
    if cue is not None and _is_in_scope(
        tokens[cue.end : match.start], _SUSPICION_SCOPE_LENGTH, rules.suspicion_terminators
    ):
        return True
    if match.has_group("symptom"):
        return True  # A compound such as "Flohbisse" is a guess at the cause of a symptom.
    if _is_in_distant_past(tokens, match, rules):
        return True
    next_token = _get_next_token(tokens, match)
    if next_token == "?":
        preceding = tokens[max(0, match.start - _QUESTION_SCOPE_LENGTH) : match.start]
        return rules.open_question_words.isdisjoint(preceding)
    return next_token in rules.suspicion_suffixes


def _is_in_distant_past(tokens: Sequence[str], match: Match, rules: LanguageRules) -> bool:
    """True for "we had bed bugs two years ago", which is a fear and not today's find."""
    preceding = tokens[max(0, match.start - _PAST_SCOPE_LENGTH) : match.start]
    if rules.past_verbs.isdisjoint(preceding):
        return False
    nearby = " ".join([*preceding, *tokens[match.end : match.end + _PAST_SCOPE_LENGTH]])
    return any(phrase in nearby for phrase in rules.past_phrases)


def _find_denied_indices(
    tokens: Sequence[str], matches: Sequence[Match], rules: LanguageRules
) -> set[int]:
    denied_indices: set[int] = set()
    for position, token in enumerate(tokens):
        if token not in rules.negations:
            continue
        next_index = bisect_right(matches, position, key=attrgetter("end"))
        if next_index < len(matches) and matches[next_index].start <= position:
            continue  # The negation is part of a phrase such as "no legs" or "no idea".
        following = _find_following_indices(tokens, matches, position, next_index, rules)
        denied_indices.update(following)
        if not following and token in rules.postfix_negations:
            denied_indices.update(_find_preceding_index(tokens, matches[:next_index], position))
    return denied_indices


def _find_preceding_index(
    tokens: Sequence[str], matches: Sequence[Match], position: int
) -> list[int]:
    """Returns the phrase that a trailing negation denies, skipping a subject like "Tiere"."""
    indices = [index for index, match in enumerate(matches) if not match.has_group("context")]
    return [
        index
        for index in indices[-1:]
        if _is_in_scope(tokens[matches[index].end : position], _POSTFIX_SCOPE_LENGTH, frozenset())
    ]


def _find_following_indices(
    tokens: Sequence[str],
    matches: Sequence[Match],
    position: int,
    first_index: int,
    rules: LanguageRules,
) -> list[int]:
    """Returns the phrase after the negation at `position` and the rest of a list with "or"."""
    indices: list[int] = []
    denied_count = 0
    scope_start = position + 1
    for index in range(first_index, len(matches)):
        gap = tokens[scope_start : matches[index].start]
        scope_start = matches[index].end
        if indices and list(gap) == [","]:
            # "No holes, webs or slime" denies all three, but "no holes, webs" only the first.
            indices.append(index)
            continue
        if not _is_in_scope(gap, _NEGATION_SCOPE_LENGTH, rules.scope_terminators):
            break
        is_modified_noun = not gap and bool(indices) and _is_modifier(matches[index - 1])
        is_continued = not indices or not rules.negation_continuers.isdisjoint(gap)
        if not is_continued and not is_modified_noun:
            break
        if is_continued or denied_count == len(indices):
            denied_count = len(indices) + 1
        indices.append(index)
    return indices[:denied_count]


def _is_modifier(match: Match) -> bool:
    """True for a phrase that extends a negation to the next one: "no big holes", "not like"."""
    return match.has_role("comparison") or match.has_group("size", "colour")
