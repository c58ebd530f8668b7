from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from cranny.schemas import ApiModel, UserText
from cranny.shop.models import ProductMethod
from cranny.shop.pricing import BasePriceUnit, ContentUnit

MAX_QUANTITY = 20
MAX_LINE_COUNT = 50

Availability = Literal["available", "short_stock", "sold_out", "unavailable"]


class ProductQuery(ApiModel):
    search: UserText = Field(default="", max_length=100)
    pest_id: UserText | None = Field(default=None, max_length=80)
    on_sale: bool = Field(default=False, description="Only products with a sale in stock.")
    ids: str | None = Field(
        default=None,
        pattern=r"^[a-z0-9,-]*$",
        max_length=2000,
        description="Comma-separated product ids. Unknown ids are left out.",
    )
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,9}_[a-z0-9-]{1,80}$")
    limit: int = Field(default=50, ge=1, le=100)


class BasePriceOut(ApiModel):
    price_cents: int
    unit: BasePriceUnit


class VariantOut(ApiModel):
    id: str
    product_id: str
    size_label: str
    content_amount: float
    content_unit: ContentUnit
    price_cents: int
    sale_price_cents: int | None
    base_price_unit: BasePriceUnit
    stock: int
    effective_price_cents: int = Field(description="The price that the customer pays.")
    base_prices: list[BasePriceOut] = Field(description="The legal unit, then the variant's own.")
    is_on_sale: bool = Field(description="True only below the 30-day reference price.")
    reference_price_cents: int | None = Field(
        description="During a sale, the lowest price in the 30 days before it began."
    )
    discount_percent: int | None = Field(description="Calculated from the reference price.")


class ProductOut(ApiModel):
    id: str
    name: str
    description: str
    images: list[str]
    pest_ids: list[str]
    method: ProductMethod
    variants: list[VariantOut]
    default_variant_id: str = Field(description="In stock and on sale where possible.")
    is_biocide: bool
    biocide_notice: str | None = Field(description="Must be shown wherever the product is.")
    safety_notes: str | None
    registration_number: str | None
    manufacturer_contact: str | None


class ProductListOut(ApiModel):
    items: list[ProductOut]
    next_cursor: str | None


class CartLineIn(ApiModel):
    variant_id: Annotated[UserText, StringConstraints(min_length=1, max_length=80)]
    quantity: int = Field(ge=1, le=MAX_QUANTITY, strict=True)


def merge_lines(lines: list[CartLineIn]) -> list[CartLineIn]:
    """Adds up the quantities of lines with the same variant."""
    quantities: dict[str, int] = {}
    for line in lines:
        quantities[line.variant_id] = quantities.get(line.variant_id, 0) + line.quantity
    if any(quantity > MAX_QUANTITY for quantity in quantities.values()):
        raise ValueError(f"The total quantity of a variant must be at most {MAX_QUANTITY}")
    return [CartLineIn(variant_id=key, quantity=quantity) for key, quantity in quantities.items()]


CartLines = Annotated[
    list[CartLineIn], Field(max_length=MAX_LINE_COUNT), AfterValidator(merge_lines)
]


class CartIn(ApiModel):
    lines: CartLines


class QuotedItemOut(ApiModel):
    name: str
    image_url: str | None
    biocide_notice: str | None
    variant: VariantOut


class QuoteLineOut(ApiModel):
    variant_id: str
    quantity: int
    availability: Availability
    available_quantity: int = Field(description="The part of `quantity` that the totals include.")
    unit_price_cents: int
    line_total_cents: int
    item: QuotedItemOut | None = Field(description="Null for an unavailable line.")


class QuoteOut(ApiModel):
    lines: list[QuoteLineOut]
    subtotal_cents: int
    shipping_cents: int
    total_cents: int
    cents_to_free_shipping: int
    free_shipping_threshold_cents: int
    is_orderable: bool = Field(description="The cart has lines, and all of them are available.")


class ShippingCountryOut(ApiModel):
    code: str
    name: str
    postcode_pattern: str = Field(description="For the upper-case postcode without whitespace.")
    postcode_example: str
    min_delivery_days: int
    max_delivery_days: int


class ShippingOut(ApiModel):
    shipping_cents: int
    free_shipping_threshold_cents: int
    countries: list[ShippingCountryOut]
