"""An in-memory copy of the pests, replaced when the table changes."""

from collections.abc import Hashable
from dataclasses import dataclass
from functools import lru_cache
from threading import Lock
from typing import get_args

from sqlalchemy import select

from cranny.advisor.engine import Advisor
from cranny.advisor.profile import SpeciesProfile
from cranny.assets.service import get_asset_url
from cranny.database import db, select_table_version
from cranny.localization import Locale
from cranny.pests.models import Pest, ReferencePhoto, SignPlate
from cranny.pests.schemas import PestSummaryOut
from cranny.pests.sheet import PestSheet

CATALOGUE_VERSION = select_table_version(Pest.updated_at)

build_lock = Lock()


@dataclass(frozen=True, eq=False)
class Catalogue:
    sheets: dict[str, PestSheet]
    """The most common pest first."""
    profiles: dict[str, SpeciesProfile]
    photos: dict[str, list[ReferencePhoto]]
    plate_urls: dict[str, str]
    """By pest id or sign plate id."""
    summaries: dict[Locale, dict[str, PestSummaryOut]]
    advisor: Advisor


def get_catalogue() -> Catalogue:
    return get_catalogue_for_version(db.session.scalar(CATALOGUE_VERSION))


def get_catalogue_for_version(version: Hashable) -> Catalogue:
    """For a caller that has selected CATALOGUE_VERSION as part of another statement."""
    # Without the lock, every request thread would build its own advisor after a change.
    with build_lock:
        return build_catalogue(version)


@lru_cache(maxsize=1)
def build_catalogue(version: Hashable) -> Catalogue:
    pests = db.session.scalars(select(Pest)).all()
    pests = sorted(pests, key=lambda pest: (-pest.profile.prior.europe, pest.id))
    plate_asset_ids = {plate.id: plate.asset_id for plate in db.session.scalars(select(SignPlate))}
    plate_asset_ids |= {pest.id: pest.plate_asset_id for pest in pests}
    plate_urls = {key: get_asset_url(asset_id) for key, asset_id in plate_asset_ids.items()}
    return Catalogue(
        sheets={pest.id: pest.sheet for pest in pests},
        profiles={pest.id: pest.profile for pest in pests},
        photos={pest.id: pest.photos for pest in pests},
        plate_urls=plate_urls,
        summaries={
            locale: {
                pest.id: present_summary(pest.sheet, plate_urls[pest.id], locale) for pest in pests
            }
            for locale in get_args(Locale)
        },
        advisor=Advisor([(pest.sheet, pest.profile) for pest in pests]),
    )


def present_summary(sheet: PestSheet, plate_url: str, locale: Locale) -> PestSummaryOut:
    return PestSummaryOut(
        id=sheet.id,
        name=sheet.name.get(locale),
        scientific_name=sheet.scientific_name,
        category=sheet.category,
        verdict=sheet.verdict,
        needs_distance=sheet.is_protected or bool(sheet.hazards),
        summary=sheet.summary.get(locale),
        plate_url=plate_url,
        min_size_mm=sheet.min_size_mm,
        max_size_mm=sheet.max_size_mm,
    )
