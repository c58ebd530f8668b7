"""Product search that ignores case, accents and the spelling of umlauts."""

import re
import unicodedata
from collections.abc import Iterable

from sqlalchemy import ColumnElement

from cranny.localization import LocalizedText
from cranny.pests.sheet import PestSheet
from cranny.shop.models import Product

UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
# A shorter term matches only the start of a word, so that "ant" does not find "plant".
MIN_INFIX_LENGTH = 4


def split_terms(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return re.findall(r"[^\W_]+", unaccented)


def build_search_text(*texts: LocalizedText) -> str:
    """Returns every word once, each after a space, with "Mäuse" as both "mause" and "maeuse"."""
    text = " ".join(f"{text.en} {text.de}" for text in texts).lower()
    terms = split_terms(f"{text} {text.translate(UMLAUT_SPELLINGS)}")
    return "".join(f" {term}" for term in dict.fromkeys(terms))


def build_search_conditions(query: str, sheets: Iterable[PestSheet]) -> list[ColumnElement[bool]]:
    """Each term must occur in the product's text or in the name of a pest that it is for."""
    pest_texts = [(sheet, build_search_text(sheet.name)) for sheet in sheets]
    conditions = []
    for term in split_terms(query):
        fragment = term if len(term) >= MIN_INFIX_LENGTH else f" {term}"
        pest_ids = [sheet.adult_id or sheet.id for sheet, text in pest_texts if fragment in text]
        conditions.append(
            Product.search_text.contains(fragment) | Product.pest_ids.overlap(pest_ids)
        )
    return conditions
