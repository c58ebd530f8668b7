from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cranny.database import Base


class Asset(Base):
    """A public, immutable file: a plate, packshot, cover, reference photo or e-book."""

    __tablename__ = "assets"

    id: Mapped[str] = mapped_column(primary_key=True, doc="A prefix of the content's SHA-256.")
    content_type: Mapped[str]
    content: Mapped[bytes] = mapped_column(deferred=True)


class Rendition(Base):
    """A picture as WebP at one width, stored on first use because rasterising an SVG is slow."""

    __tablename__ = "renditions"

    asset_id: Mapped[str] = mapped_column(
        ForeignKey("assets.id", ondelete="CASCADE"), primary_key=True
    )
    width: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]
