"""Presents pest sheets in a user's language."""

from functools import lru_cache

from cranny.advisor.profile import SpeciesProfile
from cranny.advisor.traits import load_traits
from cranny.assets.service import get_asset_url
from cranny.http_caching import TaggedJson, serialize_with_etag
from cranny.localization import Locale
from cranny.pests.catalogue import Catalogue, get_catalogue
from cranny.pests.legal_notices import build_legal_notice
from cranny.pests.schemas import (
    LookAlikeOut,
    PestListOut,
    PestOut,
    ReferencePhotoOut,
)
from cranny.pests.sheet import PestSheet
from cranny.plans.product_rules import get_product_pest_ids, is_lawful_method
from cranny.shop.recommendations import ProductRange, get_listed_products, list_products_for_pests

SEARCHABLE_TRAIT_GROUPS = ("place", "host", "sign")
PHRASES_PER_TRAIT = 3


def list_pests(locale: Locale, *, is_in_germany: bool) -> TaggedJson:
    return serialize_pests(get_catalogue(), get_listed_products(), locale, is_in_germany)


@lru_cache(maxsize=4)
def serialize_pests(
    catalogue: Catalogue, product_range: ProductRange, locale: Locale, is_in_germany: bool
) -> TaggedJson:
    pests = [
        present_pest(catalogue, sheet, product_range, locale, is_in_germany=is_in_germany)
        for sheet in catalogue.sheets.values()
    ]
    return serialize_with_etag(PestListOut(items=pests, next_cursor=None))


def list_search_terms(sheet: PestSheet, profile: SpeciesProfile, locale: Locale) -> list[str]:
    """Returns the sheet's own terms and the common words for its typical places and signs."""
    terms = list(sheet.search_terms.get(locale))
    for trait_id, trait in load_traits().items():
        if trait_id in profile.typical_traits and trait.group in SEARCHABLE_TRAIT_GROUPS:
            terms.append(trait.definition.label.get(locale))
            terms += trait.definition.get(locale)[:PHRASES_PER_TRAIT]
    return list(dict.fromkeys(terms))


def present_pest(
    catalogue: Catalogue,
    sheet: PestSheet,
    product_range: ProductRange,
    locale: Locale,
    *,
    is_in_germany: bool,
) -> PestOut:
    notice = build_legal_notice(sheet, locale, is_in_germany=is_in_germany)
    photos = [
        ReferencePhotoOut(
            url=get_asset_url(photo.asset_id), **photo.model_dump(exclude={"asset_id"})
        )
        for photo in catalogue.photos[sheet.id]
    ]
    return PestOut(
        **dict(catalogue.summaries[locale][sheet.id]),
        taxa=sheet.taxa,
        aliases=sheet.aliases.get(locale),
        search_terms=list_search_terms(sheet, catalogue.profiles[sheet.id], locale),
        tagline=sheet.tagline.get(locale),
        images=[catalogue.plate_urls[sheet.id], *(photo.url for photo in photos)],
        photos=photos,
        appearance=sheet.appearance.get(locale),
        life_cycle=sheet.life_cycle.get(locale),
        signs=sheet.signs.get(locale),
        control=sheet.control.get(locale),
        risk_to_people=sheet.risk_to_people.get(locale),
        risk_to_pets=sheet.risk_to_pets.get(locale),
        cause=sheet.cause.get(locale),
        duration=sheet.duration.get(locale),
        professional_help=sheet.professional_help.get(locale),
        look_alikes=[
            LookAlikeOut(pest_id=other.pest_id, difference=other.difference.get(locale))
            for other in sheet.look_alikes
        ],
        adult_id=sheet.adult_id,
        protected=sheet.is_protected,
        legal_status=sheet.legal_status,
        legal_title=notice.title if notice else None,
        legal_text=notice.text if notice else None,
        product_ids=[
            product.id
            for product in list_products_for_pests(product_range, get_product_pest_ids(sheet))
            if is_lawful_method(product.method, sheet)
        ],
    )
