"""Product search that ignores case, accents and the spelling of umlauts."""

import re
import unicodedata
from functools import lru_cache

from sqlalchemy import ColumnElement

from cranny.localization import LocalizedText
from cranny.pests.catalogue import Catalogue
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


@lru_cache(maxsize=1)
def index_pest_names(catalogue: Catalogue) -> list[tuple[str, str]]:
    """Pairs each name's search text with the id that products link to: for a larva, the adult's."""
    return [
        (build_search_text(sheet.name), sheet.adult_id or sheet.id)
        for sheet in catalogue.sheets.values()
    ]


def build_search_conditions(query: str, catalogue: Catalogue) -> list[ColumnElement[bool]]:
    """Each term must occur in the product's text or in the name of a pest that it is for."""
    conditions = []
    for term in split_terms(query):
        fragment = term if len(term) >= MIN_INFIX_LENGTH else f" {term}"
        pest_ids = [pest_id for text, pest_id in index_pest_names(catalogue) if fragment in text]
        conditions.append(
            Product.search_text.contains(fragment) | Product.pest_ids.overlap(pest_ids)
        )
    return conditions
