"""Prices a cart without reserving anything."""

from cranny.legal.service import check_shop_is_open
from cranny.localization import Locale
from cranny.shop.biocides import get_biocide_notice
from cranny.shop.models import Variant
from cranny.shop.presenter import get_thumbnail_url, present_variant
from cranny.shop.pricing import calculate_totals
from cranny.shop.schemas import Availability, CartLineIn, QuotedItemOut, QuoteLineOut, QuoteOut
from cranny.shop.shipping import FREE_SHIPPING_THRESHOLD_CENTS, calculate_cents_to_free_shipping
from cranny.shop.stock import fetch_variants


def quote_cart(cart_lines: list[CartLineIn], locale: Locale) -> QuoteOut:
    check_shop_is_open()
    variants = fetch_variants([line.variant_id for line in cart_lines])
    lines = [quote_line(line, variants.get(line.variant_id), locale) for line in cart_lines]
    totals = calculate_totals(line.line_total_cents for line in lines)
    return QuoteOut(
        lines=lines,
        subtotal_cents=totals.subtotal_cents,
        shipping_cents=totals.shipping_cents,
        total_cents=totals.total_cents,
        cents_to_free_shipping=calculate_cents_to_free_shipping(totals.subtotal_cents),
        free_shipping_threshold_cents=FREE_SHIPPING_THRESHOLD_CENTS,
        is_orderable={line.availability for line in lines} == {"available"},
    )


def quote_line(line: CartLineIn, variant: Variant | None, locale: Locale) -> QuoteLineOut:
    if variant is None or not variant.is_orderable:
        return QuoteLineOut(
            variant_id=line.variant_id,
            quantity=line.quantity,
            availability="unavailable",
            available_quantity=0,
            unit_price_cents=0,
            line_total_cents=0,
            item=None,
        )
    available_quantity = min(line.quantity, variant.stock)
    return QuoteLineOut(
        variant_id=line.variant_id,
        quantity=line.quantity,
        availability=classify_availability(line.quantity, variant.stock),
        available_quantity=available_quantity,
        unit_price_cents=variant.effective_price_cents,
        line_total_cents=variant.effective_price_cents * available_quantity,
        item=QuotedItemOut(
            name=variant.product.name.get(locale),
            image_url=get_thumbnail_url(variant.product),
            biocide_notice=get_biocide_notice(variant.product.is_biocide, locale),
            variant=present_variant(variant, locale),
        ),
    )


def classify_availability(quantity: int, stock: int) -> Availability:
    if stock == 0:
        return "sold_out"
    return "short_stock" if stock < quantity else "available"
