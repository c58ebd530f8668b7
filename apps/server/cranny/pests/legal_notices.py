"""Builds the legal notice of a sheet or plan from `content/legal_notices.yaml`."""

from dataclasses import dataclass

from cranny.content_files import CONTENT_DIRECTORY, ContentModel, read_content_file
from cranny.localization import Locale, LocalizedText
from cranny.pests.sheet import LegalNoticeId, PestSheet


class NoticeContent(ContentModel):
    title: LocalizedText
    germany: LocalizedText
    elsewhere: LocalizedText


class NoticeFile(ContentModel):
    notices: dict[LegalNoticeId, NoticeContent]
    look_alike_introduction: LocalizedText


@dataclass(frozen=True)
class LegalNotice:
    title: str
    text: str


NOTICE_FILE = read_content_file(CONTENT_DIRECTORY / "legal_notices.yaml", NoticeFile)


def build_legal_notice(
    sheet: PestSheet,
    locale: Locale,
    *,
    is_in_germany: bool,
    protected_look_alikes: tuple[PestSheet, ...] = (),
) -> LegalNotice | None:
    """Joins the sheet's notices with those of protected species that it may be confused with."""
    titles = []
    paragraphs = []
    for notice_id, notice in NOTICE_FILE.notices.items():
        text = (notice.germany if is_in_germany else notice.elsewhere).get(locale)
        look_alike = next(
            (other for other in protected_look_alikes if other.legal_status == notice_id), None
        )
        if notice_id in sheet.legal_notice_ids:
            paragraphs.append(text)
        elif look_alike:
            introduction = NOTICE_FILE.look_alike_introduction.get(locale)
            paragraphs.append(f"{introduction.format(name=look_alike.name.get(locale))} {text}")
        else:
            continue
        titles.append(notice.title.get(locale))
    return LegalNotice(titles[0], "\n\n".join(paragraphs)) if paragraphs else None
