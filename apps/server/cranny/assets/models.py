from sqlalchemy.orm import Mapped, mapped_column

from cranny.database import Base


class Asset(Base):
    """A public, immutable file: a plate, packshot, cover, reference photo or e-book."""

    __tablename__ = "assets"

    id: Mapped[str] = mapped_column(primary_key=True, doc="A prefix of the content's SHA-256.")
    content_type: Mapped[str]
    content: Mapped[bytes]
