"""The function words of each language, in `content/advisor/language/<locale>.yaml`."""

from functools import cache
from typing import Annotated

from pydantic import BeforeValidator, PositiveFloat

from cranny.advisor.tokens import normalize_text
from cranny.advisor.traits import ADVISOR_DIRECTORY, PhraseList
from cranny.content_files import ContentModel, read_content_file
from cranny.localization import Locale

LANGUAGES: tuple[Locale, ...] = ("en", "de")


def split_word_set(value: str) -> frozenset[str]:
    return frozenset(normalize_text(value).split())


WordSet = Annotated[frozenset[str], BeforeValidator(split_word_set)]


class SizeWords(ContentModel):
    numbers: dict[str, PositiveFloat]
    units_mm: dict[str, PositiveFloat]
    objects_mm: dict[str, PositiveFloat]
    comparison_prefixes: PhraseList
    comparison_suffixes: PhraseList
    hole_words: WordSet
    dropping_words: WordSet
    unrelated_words: WordSet
    """Words that make a nearby measurement a distance or the size of something else."""
    body_words: WordSet


class LanguageRules(ContentModel):
    stop_words: WordSet
    negations: WordSet
    postfix_negations: WordSet
    """Negations that may follow what they deny, as in "sie springen nicht"."""
    negation_continuers: WordSet
    transitive_endings: WordSet
    """A negative phrase with such an ending denies the next phrase: "can't find any holes"."""
    scope_terminators: WordSet
    open_question_words: WordSet
    suspicion_prefixes: PhraseList
    suspicion_suffixes: WordSet
    suspicion_terminators: WordSet
    past_verbs: WordSet
    past_phrases: PhraseList
    """With a past verb, these normalised phrases date an animal to an earlier infestation."""
    comparison_prefixes: PhraseList
    comparison_suffixes: WordSet
    neutral_phrases: PhraseList
    """Idioms whose words are neither traits nor negations."""
    exact_endings: WordSet
    """A one-word phrase with such an ending is not stemmed: "flooring" must not match "floor"."""
    exact_words: WordSet
    """Further phrases that are not stemmed, because an unrelated word has the same stem."""
    plural_endings: WordSet
    has_compounds: bool
    misheard_phrases: dict[str, str]
    sizes: SizeWords

    def is_exact_word(self, word: str) -> bool:
        return word in self.exact_words or word.endswith(tuple(self.exact_endings))


@cache
def load_language_rules(language: Locale) -> LanguageRules:
    return read_content_file(ADVISOR_DIRECTORY / "language" / f"{language}.yaml", LanguageRules)
