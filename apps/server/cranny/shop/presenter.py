"""Turns products and shipping data into response schemas."""

import babel

from cranny.assets.service import get_asset_url
from cranny.localization import Locale
from cranny.shop.biocides import get_biocide_notice
from cranny.shop.models import Product, Variant
from cranny.shop.pricing import calculate_base_prices, calculate_discount_percent
from cranny.shop.schemas import (
    BasePriceOut,
    ProductOut,
    ShippingCountryOut,
    ShippingOut,
    VariantOut,
)
from cranny.shop.shipping import FREE_SHIPPING_THRESHOLD_CENTS, SHIPPING_CENTS, SHIPPING_COUNTRIES


def present_variant(variant: Variant, locale: Locale) -> VariantOut:
    price_cents = variant.effective_price_cents
    reference_cents = variant.reference_price_cents if variant.is_on_sale else None
    base_prices = calculate_base_prices(
        price_cents, variant.content_amount, variant.base_price_unit
    )
    return VariantOut(
        id=variant.id,
        product_id=variant.product_id,
        size_label=variant.size_label.get(locale),
        content_amount=float(variant.content_amount),
        content_unit=variant.content_unit,
        price_cents=variant.price_cents,
        sale_price_cents=variant.sale_price_cents,
        base_price_unit=variant.base_price_unit,
        stock=variant.stock,
        effective_price_cents=price_cents,
        base_prices=[BasePriceOut.model_validate(base_price) for base_price in base_prices],
        is_on_sale=variant.is_on_sale,
        reference_price_cents=reference_cents,
        discount_percent=(
            calculate_discount_percent(price_cents, reference_cents) if reference_cents else None
        ),
    )


def present_product(product: Product, locale: Locale) -> ProductOut:
    variants = [variant for variant in product.variants if variant.is_published]
    default_variant = max(variants, key=lambda variant: (variant.stock > 0, variant.is_on_sale))
    return ProductOut(
        id=product.id,
        name=product.name.get(locale),
        description=product.description.get(locale),
        images=[get_asset_url(asset_id) for asset_id in product.image_asset_ids],
        pest_ids=product.pest_ids,
        method=product.method,
        variants=[present_variant(variant, locale) for variant in variants],
        default_variant_id=default_variant.id,
        is_biocide=product.is_biocide,
        biocide_notice=get_biocide_notice(product.is_biocide, locale),
        safety_notes=product.safety_notes.get(locale) if product.safety_notes else None,
        registration_number=product.registration_number,
        manufacturer_contact=product.manufacturer_contact,
    )


def get_thumbnail_url(product: Product) -> str | None:
    return get_asset_url(product.image_asset_ids[0]) if product.image_asset_ids else None


def get_country_name(code: str, locale: Locale) -> str:
    return str(babel.Locale(locale).territories[code])


def present_shipping(locale: Locale) -> ShippingOut:
    return ShippingOut(
        shipping_cents=SHIPPING_CENTS,
        free_shipping_threshold_cents=FREE_SHIPPING_THRESHOLD_CENTS,
        countries=[
            ShippingCountryOut(
                code=code,
                name=get_country_name(code, locale),
                postcode_pattern=country.postcode_pattern.pattern,
                postcode_example=country.postcode_example,
                min_delivery_days=country.delivery_days[0],
                max_delivery_days=country.delivery_days[1],
            )
            for code, country in SHIPPING_COUNTRIES.items()
        ],
    )
