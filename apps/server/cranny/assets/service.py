"""Stores public files by content hash, and renders pictures at the widths that the app shows."""

import hashlib
import io
import itertools
from typing import Literal

from PIL import Image
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cranny.assets.models import Asset, Rendition
from cranny.database import db
from cranny.errors import NotFoundError
from cranny.typesetting import rasterize_svg

ContentType = Literal["image/svg+xml", "image/jpeg", "image/png", "application/pdf"]

PICTURE_WIDTHS = (192, 512, 1280)


def store_asset(content: bytes, content_type: ContentType) -> str:
    """Adds the file to the current transaction and returns its id."""
    asset_id = hashlib.sha256(content).hexdigest()[:32]
    statement = insert(Asset).values(id=asset_id, content_type=content_type, content=content)
    db.session.execute(statement.on_conflict_do_nothing())
    return asset_id


def get_asset_url(asset_id: str) -> str:
    return f"/assets/{asset_id}"


def get_asset(asset_id: str) -> Asset:
    asset = db.session.get(Asset, asset_id)
    if asset is None:
        raise NotFoundError("asset", asset_id)
    return asset


def render_asset(asset_id: str, min_width: int) -> tuple[bytes, str]:
    """Returns content and content type. A picture becomes WebP at the next standard width."""
    asset = get_asset(asset_id)
    if not asset.content_type.startswith("image/"):
        return asset.content, asset.content_type
    width = next((width for width in PICTURE_WIDTHS if width >= min_width), PICTURE_WIDTHS[-1])
    return render_picture(asset_id, width), "image/webp"


def render_picture(asset_id: str, width: int) -> bytes:
    """Returns the stored rendition, or creates and commits it."""
    if rendition := db.session.get(Rendition, (asset_id, width)):
        return rendition.content
    content = convert_to_webp(get_asset(asset_id), width)
    statement = insert(Rendition).values(asset_id=asset_id, width=width, content=content)
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()
    return content


def render_pending_pictures() -> None:
    """Creates every missing rendition, the smallest first, so that no user waits for one."""
    asset_ids = db.session.scalars(select(Asset.id).where(Asset.content_type.startswith("image/")))
    for width, asset_id in itertools.product(PICTURE_WIDTHS, asset_ids.all()):
        render_picture(asset_id, width)


def convert_to_webp(asset: Asset, width: int) -> bytes:
    content = asset.content
    if asset.content_type == "image/svg+xml":
        content = rasterize_svg(content.decode(), width)
    picture = Image.open(io.BytesIO(content))
    picture.thumbnail((width, picture.height))
    output = io.BytesIO()
    picture.save(output, "WEBP", quality=88, method=2)
    return output.getvalue()
