from datetime import datetime
from decimal import Decimal
from typing import Literal

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Numeric, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cranny.database import Base, PydanticJson, get_utc_now
from cranny.localization import LocalizedText
from cranny.shop.pricing import BasePriceUnit, ContentUnit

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
NON_LETHAL_METHODS: set[ProductMethod] = {"exclusion", "deterrent", "repellent"}
CHEMICAL_METHODS: set[ProductMethod] = {"repellent", "insecticide"}


class Product(Base):
    """Never deleted, because orders refer to it. Unpublish it instead."""

    __tablename__ = "products"
    __table_args__ = (
        Index(None, "pest_ids", postgresql_using="gin"),
        Index(None, "position", "id"),
        Index(None, "updated_at"),
    )
    __mapper_args__ = {"eager_defaults": True}

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    description: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    safety_notes: Mapped[LocalizedText | None] = mapped_column(PydanticJson(LocalizedText))
    image_asset_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    pest_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    method: Mapped[ProductMethod]
    is_biocide: Mapped[bool] = mapped_column(default=False)
    requires_sales_consultation: Mapped[bool] = mapped_column(default=False)
    active_substances: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    registration_number: Mapped[str | None]
    manufacturer_contact: Mapped[str | None]
    permitted_countries: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, doc="Empty permits every shipping country."
    )
    is_published: Mapped[bool] = mapped_column(default=True)
    is_orderable: Mapped[bool] = mapped_column(
        Computed("is_published AND NOT requires_sales_consultation", persisted=True)
    )
    position: Mapped[int] = mapped_column(default=0)
    search_text: Mapped[str] = mapped_column(default="", deferred=True)
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

    variants: Mapped[list["Variant"]] = relationship(
        back_populates="product", order_by="(Variant.content_amount, Variant.id)"
    )


class Variant(Base):
    """Never deleted, because orders refer to it. Unpublish it instead."""

    __tablename__ = "variants"
    __table_args__ = (
        CheckConstraint("stock >= 0", name="stock_not_negative"),
        Index("ix_variants_sold_out", "id", postgresql_where=text("stock = 0")),
    )
    __mapper_args__ = {"eager_defaults": True}

    id: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[str] = mapped_column(ForeignKey("products.id"), index=True)
    size_label: Mapped[LocalizedText] = mapped_column(PydanticJson(LocalizedText))
    content_amount: Mapped[Decimal] = mapped_column(Numeric(9, 2))
    content_unit: Mapped[ContentUnit]
    base_price_unit: Mapped[BasePriceUnit]
    price_cents: Mapped[int]
    sale_price_cents: Mapped[int | None]
    reference_price_cents: Mapped[int | None] = mapped_column(
        doc="The lowest price in the 30 days before the sale began."
    )
    is_on_sale: Mapped[bool] = mapped_column(
        Computed("(sale_price_cents < reference_price_cents) IS TRUE", persisted=True)
    )
    stock: Mapped[int] = mapped_column(default=0, doc="Items that no order has reserved.")
    is_published: Mapped[bool] = mapped_column(default=True)
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

    product: Mapped[Product] = relationship(back_populates="variants")

    @property
    def effective_price_cents(self) -> int:
        return self.sale_price_cents or self.price_cents

    @property
    def is_orderable(self) -> bool:
        return self.is_published and self.product.is_orderable


class PriceChange(Base):
    """An append-only record of the price that customers paid from `starts_at` on."""

    __tablename__ = "price_changes"

    id: Mapped[int] = mapped_column(primary_key=True)
    variant_id: Mapped[str] = mapped_column(ForeignKey("variants.id"), index=True)
    price_cents: Mapped[int]
    starts_at: Mapped[datetime]
