"""What an editor may save as a product or a variant."""

from decimal import Decimal
from typing import Annotated, Self

from pydantic import Field, model_validator

from cranny.content_files import ContentModel, Slug
from cranny.localization import LocalizedText, NonEmptyText
from cranny.schemas import CountryCode
from cranny.shop.biocides import find_banned_claims
from cranny.shop.models import CHEMICAL_METHODS, ProductMethod
from cranny.shop.pricing import BASE_PRICE_QUANTITIES, BasePriceUnit, ContentUnit

PriceCents = Annotated[int, Field(ge=1, le=1_000_000)]


class ProductDraft(ContentModel):
    id: Slug
    name: LocalizedText
    description: LocalizedText
    safety_notes: LocalizedText | None = None
    image_asset_ids: list[Slug] = Field(default_factory=list)
    pest_ids: list[Slug] = Field(default_factory=list)
    method: ProductMethod
    is_biocide: bool = False
    requires_sales_consultation: bool = False
    active_substances: list[NonEmptyText] = Field(default_factory=list)
    registration_number: NonEmptyText | None = None
    manufacturer_contact: NonEmptyText | None = None
    permitted_countries: list[CountryCode] = Field(default_factory=list)
    is_published: bool = True
    position: int = Field(default=0, ge=0, le=999_999)

    @model_validator(mode="after")
    def check_biocide_rules(self) -> Self:
        if self.method in CHEMICAL_METHODS and not self.is_biocide:
            raise ValueError(f"is_biocide must be true for method {self.method}")
        if self.method == "insecticide" and not self.requires_sales_consultation:
            raise ValueError("requires_sales_consultation must be true for method insecticide")
        if self.is_biocide and not self.active_substances:
            raise ValueError("active_substances must not be empty for a biocide")
        texts = filter(None, [self.name, self.description, self.safety_notes])
        if self.is_biocide and (claims := find_banned_claims(*texts)):
            raise ValueError(f"A biocide must not be advertised as: {', '.join(claims)}")
        return self


class VariantDraft(ContentModel):
    id: Slug
    product_id: Slug
    size_label: LocalizedText
    content_amount: Decimal = Field(gt=0, max_digits=9, decimal_places=2)
    content_unit: ContentUnit
    base_price_unit: BasePriceUnit
    price_cents: PriceCents
    sale_price_cents: PriceCents | None = None
    is_published: bool = True

    @model_validator(mode="after")
    def check_prices(self) -> Self:
        if self.sale_price_cents is not None and self.sale_price_cents >= self.price_cents:
            raise ValueError("sale_price_cents must be less than price_cents")
        if BASE_PRICE_QUANTITIES[self.base_price_unit][1] != self.content_unit:
            raise ValueError(
                f"base_price_unit {self.base_price_unit} does not measure "
                f"content_unit {self.content_unit}"
            )
        return self
