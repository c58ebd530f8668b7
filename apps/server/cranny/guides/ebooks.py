"""Registers the versions of an e-book and typesets each on first use.

Rasterising the plates takes seconds, so saving an e-book only stores the template's input.
"""

import hashlib
import json
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from markdown_it.tree import SyntaxTreeNode
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cranny.assets.service import get_asset, render_picture, store_asset
from cranny.database import db
from cranny.errors import NotFoundError
from cranny.guides.body import get_figure_images, parse_body
from cranny.guides.draft import ArticleDraft
from cranny.guides.models import Article, EbookFile
from cranny.localization import Locale
from cranny.typesetting import render_pdf

TEMPLATE_PATH = Path(__file__).with_name("ebook.typ")
COVER_WIDTH_PIXELS = 1280
PLATE_WIDTH_PIXELS = 512


def register_ebook_file(
    draft: ArticleDraft, locale: Locale, plate_asset_ids: Mapping[str, str]
) -> str:
    """Adds the version to the current transaction, unless it exists, and returns its id."""
    tree = parse_body(draft.body.get(locale))
    plate_paths = [str(node.attrs["src"]) for node in tree.walk() if node.type == "image"]
    source = {
        "locale": locale,
        "title": draft.title.get(locale),
        "summary": draft.summary.get(locale),
        "year": draft.published_on.year,
        "cover": draft.cover_asset_id,
        "plates": {path: plate_asset_ids[path] for path in plate_paths},
        "body": serialize_node(tree),
    }
    hashed_input = TEMPLATE_PATH.read_bytes() + json.dumps(source).encode()
    file_id = hashlib.sha256(hashed_input).hexdigest()[:32]
    db.session.execute(insert(EbookFile).values(id=file_id, source=source).on_conflict_do_nothing())
    return file_id


def serialize_node(node: SyntaxTreeNode) -> dict[str, Any]:
    """Converts the syntax tree to JSON, so that Typst never parses an author's text as markup."""
    if images := get_figure_images(node):
        return {"type": "figures", "children": [serialize_node(image) for image in images]}
    children = [serialize_node(child) for child in node.children]
    if node.is_root:
        return {"type": node.type, "children": children}
    return {
        "type": node.type,
        "starts_chapter": node.tag in ("h1", "h2") and node.level == 0,
        "markup": node.markup,
        "text": node.content,
        "attributes": node.attrs,
        "children": children,
    }


def get_pdf(file_id: str) -> bytes:
    ebook_file = db.session.get(EbookFile, file_id)
    if ebook_file is None:
        raise NotFoundError("e-book", file_id)
    return get_asset(ebook_file.asset_id or typeset_ebook(ebook_file)).content


def typeset_pending_ebooks() -> None:
    """Typesets the current version of every e-book that nobody has downloaded yet."""
    for file_ids in db.session.scalars(select(Article.ebook_file_ids)).all():
        for file_id in file_ids.values():
            ebook_file = db.session.get_one(EbookFile, file_id)
            if ebook_file.asset_id is None:
                typeset_ebook(ebook_file)


def typeset_ebook(ebook_file: EbookFile) -> str:
    """Stores the PDF, commits, and returns its asset id."""
    source = ebook_file.source
    widths = dict.fromkeys(source["plates"].values(), PLATE_WIDTH_PIXELS)
    widths[source["cover"]] = COVER_WIDTH_PIXELS
    pictures = {
        f"{asset_id}.webp": render_picture(asset_id, width) for asset_id, width in widths.items()
    }
    content = render_pdf(TEMPLATE_PATH, source, pictures)
    asset_id = store_asset(content, "application/pdf")
    ebook_file.asset_id = asset_id
    ebook_file.size_bytes = len(content)
    db.session.commit()
    return asset_id
