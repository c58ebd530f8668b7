"""Normalises text and splits it into words."""

import re
import unicodedata
from functools import lru_cache

import Stemmer

from cranny.localization import Locale

MAX_WORD_LENGTH = 40
PUNCTUATION = frozenset(".,;:!?")

_REPLACEMENTS = {
    **{"ä": "ae", "ö": "oe", "ü": "ue", "ß": "ss"},
    **{"½": " 1/2", "¼": " 1/4", "¾": " 3/4", "⅛": " 1/8"},
    **{"''": '"', "'": "", "’": "", "´": "", "”": '"', "″": '"', "–": "-", "\n": ". "},
}
_TOKEN_PATTERN = re.compile(rf"[a-z]{{1,{MAX_WORD_LENGTH}}}|\d{{1,6}}|[.,;:!?]")
_STEM_CACHE_SIZE = 4096
_STEMMER_NAMES = {"en": "english", "de": "german"}


def normalize_text(text: str) -> str:
    """Lower-cases `text`, spells out umlauts, and drops apostrophes and accents."""
    text = unicodedata.normalize("NFC", text).lower()
    for original, replacement in _REPLACEMENTS.items():
        text = text.replace(original, replacement)
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()


def split_tokens(normalized_text: str) -> list[str]:
    """Returns words, numbers and punctuation marks."""
    return _TOKEN_PATTERN.findall(normalized_text)


def split_words(text: str) -> list[str]:
    return [token for token in split_tokens(normalize_text(text)) if token not in PUNCTUATION]


@lru_cache(maxsize=_STEM_CACHE_SIZE)
def stem_word(word: str, language: Locale) -> str:
    # A Stemmer is not thread-safe, and creating one without its cache is cheap.
    return str(Stemmer.Stemmer(_STEMMER_NAMES[language], 0).stemWord(word))
