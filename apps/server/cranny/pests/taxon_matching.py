"""Finds the sheet that a photo of a taxon belongs on."""

import re
from collections.abc import Sequence

from cranny.pests.sheet import PestSheet


def find_sheet_for_taxon(label: str, sheets: Sequence[PestSheet]) -> PestSheet | None:
    """Matches a label such as `Tineola bisselliella` or `tineola_bisselliella_larva`.

    A larva goes on its own sheet if it has one. Returns None unless exactly one sheet fits.
    """
    words = re.findall(r"[a-z]+", label.lower())
    name_words = [word for word in words if word != "larva"]
    larval_sheets = [sheet for sheet in sheets if sheet.adult_id and "larva" in words]
    adult_sheets = [sheet for sheet in sheets if not sheet.adult_id]
    matches = match_sheets(name_words, larval_sheets) or match_sheets(name_words, adult_sheets)
    return matches[0] if len(matches) == 1 else None


def match_sheets(name_words: list[str], sheets: Sequence[PestSheet]) -> list[PestSheet]:
    if exact_matches := [sheet for sheet in sheets if name_words in split_taxa(sheet)]:
        return exact_matches
    genus = name_words[:1]
    relatives = [
        sheet for sheet in sheets if any(taxon[:1] == genus for taxon in split_taxa(sheet))
    ]
    # Where several sheets share a genus, an unlisted species could belong to any or none of them.
    return relatives if len(relatives) == 1 and genus in split_taxa(relatives[0]) else []


def split_taxa(sheet: PestSheet) -> list[list[str]]:
    return [taxon.lower().split() for taxon in sheet.taxa]
