"""The pests, plates and other guides that a guide refers to."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import get_args

from markdown_it.tree import SyntaxTreeNode
from sqlalchemy import select

from cranny.database import db
from cranny.guides.body import parse_body
from cranny.guides.draft import ArticleDraft, InvalidArticleError
from cranny.guides.models import Article
from cranny.localization import Locale
from cranny.pests.models import Pest, SignPlate

EXTERNAL_LINK_PREFIXES = ("https://", "mailto:", "tel:")


@dataclass(frozen=True)
class ReferenceTargets:
    app_paths: set[str]
    """Every `/pest/<id>` and `/article/<id>`."""
    plate_asset_ids: dict[str, str]
    """By `/plate/<id>`."""


def fetch_reference_targets(new_article_ids: Collection[str] = ()) -> ReferenceTargets:
    pests = db.session.execute(select(Pest.id, Pest.plate_asset_id)).all()
    signs = db.session.execute(select(SignPlate.id, SignPlate.asset_id)).all()
    article_ids = [*db.session.scalars(select(Article.id)), *new_article_ids]
    return ReferenceTargets(
        app_paths={f"/pest/{pest_id}" for pest_id, _ in pests}
        | {f"/article/{article_id}" for article_id in article_ids},
        plate_asset_ids={f"/plate/{plate_id}": asset_id for plate_id, asset_id in [*pests, *signs]},
    )


def check_references(draft: ArticleDraft, targets: ReferenceTargets) -> None:
    """Raises InvalidArticleError for the first reference that has no target."""
    for pest_id in draft.pest_ids:
        if f"/pest/{pest_id}" not in targets.app_paths:
            raise InvalidArticleError("pest_ids", f"no pest has the id {pest_id!r}")
    for locale in get_args(Locale):
        for node in parse_body(draft.body.get(locale)).walk():
            if problem := find_reference_problem(node, targets):
                raise InvalidArticleError(f"body.{locale}", problem)


def find_reference_problem(node: SyntaxTreeNode, targets: ReferenceTargets) -> str | None:
    if node.type == "image" and node.attrs["src"] not in targets.plate_asset_ids:
        return f"image {node.attrs['src']!r} must be /plate/<id> of an existing plate"
    if node.type == "link":
        href = str(node.attrs["href"])
        if href not in targets.app_paths and not href.startswith(EXTERNAL_LINK_PREFIXES):
            return (
                f"link {href!r} must be an existing /pest/<id> or /article/<id>, "
                f"or start with one of {', '.join(EXTERNAL_LINK_PREFIXES)}"
            )
    return None
