"""Lists guides in a user's language, and stores them."""

from collections.abc import Hashable, Mapping
from datetime import UTC, datetime, time
from functools import lru_cache
from typing import get_args

from sqlalchemy import select

from cranny.assets.service import get_asset_url
from cranny.database import db, get_table_version
from cranny.guides.body import calculate_reading_minutes, render_body_html, resolve_plate_paths
from cranny.guides.draft import ArticleDraft
from cranny.guides.ebooks import register_ebook_file
from cranny.guides.models import Article, EbookFile
from cranny.guides.references import ReferenceTargets, check_references, fetch_reference_targets
from cranny.guides.schemas import ArticleListOut, ArticleOut
from cranny.http_caching import TaggedJson, serialize_with_etag
from cranny.localization import Locale
from cranny.pests.models import Pest


def list_articles(locale: Locale) -> TaggedJson:
    columns = (Article.updated_at, EbookFile.updated_at, Pest.updated_at)
    return serialize_articles(tuple(map(get_table_version, columns)), locale)


@lru_cache(maxsize=2)
def serialize_articles(version: Hashable, locale: Locale) -> TaggedJson:
    articles = db.session.scalars(
        select(Article)
        .where(Article.is_published)
        .order_by(Article.published_at.desc(), Article.id)
    )
    plate_asset_ids = fetch_reference_targets().plate_asset_ids
    items = [present_article(article, locale, plate_asset_ids) for article in articles]
    return serialize_with_etag(ArticleListOut(items=items, next_cursor=None))


def present_article(
    article: Article, locale: Locale, plate_asset_ids: Mapping[str, str]
) -> ArticleOut:
    body = resolve_plate_paths(article.body.get(locale), plate_asset_ids)
    file_id = article.ebook_file_ids.get(locale)
    return ArticleOut(
        id=article.id,
        kind=article.kind,
        title=article.title.get(locale),
        summary=article.summary.get(locale),
        body=body,
        body_html=render_body_html(body),
        pest_ids=article.pest_ids,
        cover_url=get_asset_url(article.cover_asset_id),
        reading_minutes=calculate_reading_minutes(body),
        is_featured=article.is_featured,
        pdf_url=f"/ebooks/{file_id}.pdf" if file_id else None,
        pdf_size_bytes=db.session.get_one(EbookFile, file_id).size_bytes if file_id else None,
        published_at=article.published_at,
    )


def save_article(draft: ArticleDraft) -> Article:
    """Adds or updates a guide as an editor's change, and commits. Raises InvalidArticleError."""
    targets = fetch_reference_targets([draft.id])
    check_references(draft, targets)
    article = store_article(draft, targets)
    article.is_edited = True
    db.session.commit()
    return article


def store_article(draft: ArticleDraft, targets: ReferenceTargets) -> Article:
    """Adds or updates a guide whose references are checked. The caller commits."""
    pdf_locales = get_args(Locale) if draft.kind == "ebook" else ()
    article = Article(
        id=draft.id,
        kind=draft.kind,
        title=draft.title,
        summary=draft.summary,
        body=draft.body,
        pest_ids=draft.pest_ids,
        cover_asset_id=draft.cover_asset_id,
        ebook_file_ids={
            locale: register_ebook_file(draft, locale, targets.plate_asset_ids)
            for locale in pdf_locales
        },
        is_featured=draft.is_featured,
        is_published=draft.is_published,
        published_at=datetime.combine(draft.published_on, time(), UTC),
    )
    return db.session.merge(article)
