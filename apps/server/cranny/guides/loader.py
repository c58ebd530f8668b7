"""Loads articles and e-books from `guides/<id>/` in a content directory."""

import base64
import re
from pathlib import Path
from xml.etree import ElementTree

from sqlalchemy import select

from cranny.assets.service import store_asset
from cranny.content_files import SLUG_PATTERN, ContentError, read_content_file
from cranny.database import db
from cranny.guides.draft import ArticleDraft, GuideMetadata, InvalidArticleError
from cranny.guides.models import Article
from cranny.guides.references import check_references, fetch_reference_targets
from cranny.guides.service import store_article
from cranny.localization import LocalizedText

PLATE_LINK_PATTERN = re.compile(r'href="(\.\./\.\./plates/[^"]+)"')
FILE_NAMES_BY_FIELD = {"pest_ids": "guide.yaml", "body.en": "en.md", "body.de": "de.md"}


def load_guides(content_directory: Path) -> None:
    """Adds or updates every guide that no editor has changed. The caller commits.

    Pests must be loaded first, because guides refer to them.
    """
    directories = sorted(path for path in content_directory.glob("guides/*") if path.is_dir())
    targets = fetch_reference_targets([directory.name for directory in directories])
    edited_ids = set(db.session.scalars(select(Article.id).where(Article.is_edited)))
    for directory in directories:
        draft = read_draft(directory)
        try:
            check_references(draft, targets)
        except InvalidArticleError as error:
            path = directory / FILE_NAMES_BY_FIELD[error.field]
            raise ContentError(f"{path}: {error}") from error
        if draft.id not in edited_ids:
            store_article(draft, targets)


def read_draft(directory: Path) -> ArticleDraft:
    if not re.match(SLUG_PATTERN, directory.name):
        raise ContentError(f"{directory}: id: the directory name must match {SLUG_PATTERN}")
    return ArticleDraft(
        **dict(read_content_file(directory / "guide.yaml", GuideMetadata)),
        id=directory.name,
        body=LocalizedText(en=read_text(directory / "en.md"), de=read_text(directory / "de.md")),
        cover_asset_id=store_cover(directory / "cover.svg"),
    )


def read_text(path: Path) -> str:
    try:
        text = path.read_text(encoding="utf-8-sig")
    except (OSError, UnicodeDecodeError) as error:
        raise ContentError(f"{path}: {error}") from error
    if not text.strip():
        raise ContentError(f"{path}: the file is empty")
    return text


def store_cover(path: Path) -> str:
    """Stores the SVG with its linked plates embedded, since an asset cannot read other files."""

    def embed_plate(match: re.Match[str]) -> str:
        encoded_plate = base64.b64encode((path.parent / match[1]).read_bytes()).decode()
        return f'href="data:image/svg+xml;base64,{encoded_plate}"'

    source = read_text(path)
    try:
        ElementTree.fromstring(source)
        cover = PLATE_LINK_PATTERN.sub(embed_plate, source)
    except (OSError, ElementTree.ParseError) as error:
        raise ContentError(f"{path}: {error}") from error
    return store_asset(cover.encode(), "image/svg+xml")
