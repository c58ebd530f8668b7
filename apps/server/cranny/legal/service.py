"""The imprint, privacy notice, terms and withdrawal instructions."""

from sqlalchemy import select

from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.legal.models import LegalPage, LegalPageId
from cranny.legal.schemas import LegalContentOut, LegalPageListOut, LegalPageOut
from cranny.localization import Locale, LocalizedText
from cranny.markdown import render_markdown

PAGE_TITLES: dict[LegalPageId, LocalizedText] = {
    "imprint": LocalizedText(en="Imprint", de="Impressum"),
    "privacy": LocalizedText(en="Privacy notice", de="Datenschutzerklärung"),
    "terms": LocalizedText(en="Terms and conditions", de="Allgemeine Geschäftsbedingungen"),
    "withdrawal": LocalizedText(en="Right of withdrawal", de="Widerrufsbelehrung"),
}


def list_legal_pages(locale: Locale) -> LegalPageListOut:
    contents = {
        page.id: present_content(page, locale) for page in db.session.scalars(select(LegalPage))
    }
    pages = [
        LegalPageOut(id=page_id, title=title.get(locale), content=contents.get(page_id))
        for page_id, title in PAGE_TITLES.items()
    ]
    return LegalPageListOut(items=pages, next_cursor=None)


def present_content(page: LegalPage, locale: Locale) -> LegalContentOut:
    markdown = page.body.get(locale)
    return LegalContentOut(
        markdown=markdown, html=render_markdown(markdown), updated_at=page.updated_at
    )


def save_legal_page(page_id: LegalPageId, body: LocalizedText) -> LegalPage:
    page = db.session.merge(LegalPage(id=page_id, body=body))
    db.session.commit()
    return page


def list_missing_page_ids() -> list[LegalPageId]:
    stored_ids = set(db.session.scalars(select(LegalPage.id)))
    return [page_id for page_id in PAGE_TITLES if page_id not in stored_ids]


def check_shop_is_open() -> None:
    """Consumer law requires every page before a contract is formed."""
    if missing_ids := list_missing_page_ids():
        message = f"The shop is closed until these legal pages exist: {', '.join(missing_ids)}."
        raise ApiError(409, ErrorCode.SHOP_CLOSED, message)
