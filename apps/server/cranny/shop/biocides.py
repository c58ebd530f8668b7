"""Advertising rules for biocides: Article 72 of Regulation (EU) 528/2012."""

import re

from cranny.localization import Locale, LocalizedText

BIOCIDE_NOTICE = LocalizedText(
    en="Use biocides safely. Always read the label and product information before use.",
    de="Biozidprodukte vorsichtig verwenden. "
    "Vor Gebrauch stets Etikett und Produktinformationen lesen.",
)

BANNED_CLAIM_PATTERN = re.compile(
    r"\b(?:low[- ]risk|non[- ]?toxic|harmless|natural(?:ly)?|organic|gentle|bio|eco|öko"
    r"|chemical[- ]free|safe for|(?:environmentally|animal|pet|skin)[- ]friendly"
    r"|niedrige\w* risiko\w*|(?:ungiftig|unschädlich|natürlich|ökologisch|giftfrei|sanft"
    r"|unbedenklich|(?:umwelt|tier|haut)freundlich)\w*)\b",
    re.IGNORECASE,
)


def get_biocide_notice(is_biocide: bool, locale: Locale) -> str | None:
    return BIOCIDE_NOTICE.get(locale) if is_biocide else None


def find_banned_claims(*texts: LocalizedText) -> list[str]:
    return [
        claim for text in texts for claim in BANNED_CLAIM_PATTERN.findall(f"{text.en}\n{text.de}")
    ]
