from datetime import datetime
from typing import Literal

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cranny.database import Base, PydanticJson, get_utc_now
from cranny.localization import LocalizedText

# Plans list products in this order, which puts chemical methods last.
ProductMethod = Literal[
    "monitoring",
    "exclusion",
    "care",
    "beneficial",
    "trap",
    "snap_trap",
    "deterrent",
    "repellent",
    "insecticide",
]


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (Index(None, "pest_ids", postgresql_using="gin"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    pest_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    method: Mapped[ProductMethod]
    is_biocide: Mapped[bool] = mapped_column(default=False)
    requires_sales_consultation: Mapped[bool] = mapped_column(default=False)
    active_substances: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

    variants: Mapped[list["Variant"]] = relationship(back_populates="product")


class Variant(Base):
    __tablename__ = "variants"
    __table_args__ = (CheckConstraint("stock >= 0", name="stock_not_negative"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[str] = mapped_column(ForeignKey("products.id"), index=True)
    stock: Mapped[int]

    product: Mapped[Product] = relationship(back_populates="variants")
