"""The baseline: a BM25 search over the pest sheets."""

from collections.abc import Sequence

import numpy as np
from rank_bm25 import BM25Okapi

from cranny.advisor.hypotheses import Species
from cranny.advisor.language import LANGUAGES, load_language_rules
from cranny.advisor.tokens import split_words, stem_word
from cranny.localization import Locale
from cranny.pests.sheet import PestSheet


def _list_terms(text: str, language: Locale) -> list[str]:
    stop_words = load_language_rules(language).stop_words
    return [stem_word(word, language) for word in split_words(text) if word not in stop_words]


def _join_sheet_text(sheet: PestSheet, language: Locale) -> str:
    fields = (
        sheet.name,
        sheet.summary,
        sheet.appearance,
        sheet.signs,
        sheet.life_cycle,
        sheet.cause,
    )
    terms = sheet.aliases.get(language) + sheet.search_terms.get(language)
    return " ".join([*(field.get(language) for field in fields), *terms])


class SheetSearch:
    """Uses the advisor's stemmer and stop words, with one index per language."""

    def __init__(self, species: Sequence[Species]) -> None:
        self._pest_ids = [sheet.id for sheet, _ in species]
        self._indices = {
            language: BM25Okapi(
                [_list_terms(_join_sheet_text(sheet, language), language) for sheet, _ in species]
            )
            for language in LANGUAGES
        }

    def rank_pests(self, text: str, language: Locale) -> list[str]:
        scores = self._indices[language].get_scores(_list_terms(text, language))
        return [self._pest_ids[index] for index in np.argsort(-scores, kind="stable")]
