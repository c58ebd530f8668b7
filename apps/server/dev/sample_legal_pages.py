"""Sample legal pages, without which the shop takes no order."""

from cranny.legal.service import list_missing_page_ids, save_legal_page
from cranny.localization import LocalizedText

SAMPLE_TEXT = LocalizedText(
    en="This is a development server. Its products are samples, payments use test cards, and no "
    "contract is formed.\n\nThe operator enters this page in the back office, under **Content**, "
    "**Legal pages**.",
    de="Dies ist ein Entwicklungsserver. Die Produkte sind Beispiele, bezahlt wird mit Testkarten, "
    "und es kommt kein Vertrag zustande.\n\nDer Betreiber pflegt diese Seite im Backoffice unter "
    "**Content**, **Legal pages**.",
)


def load_sample_legal_pages() -> None:
    """Adds the pages that are missing."""
    for page_id in list_missing_page_ids():
        save_legal_page(page_id, SAMPLE_TEXT)
