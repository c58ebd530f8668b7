"""An in-memory copy of the pests, replaced when the table changes."""

from collections.abc import Hashable
from dataclasses import dataclass
from functools import lru_cache
from threading import Lock

from sqlalchemy import select

from cranny.advisor.engine import Advisor
from cranny.advisor.profile import SpeciesProfile
from cranny.assets.service import get_asset_url
from cranny.database import db, get_table_version
from cranny.pests.models import Pest, ReferencePhoto, SignPlate
from cranny.pests.sheet import PestSheet

build_lock = Lock()


@dataclass(frozen=True, eq=False)
class Catalogue:
    sheets: dict[str, PestSheet]
    """The most common pest first."""
    profiles: dict[str, SpeciesProfile]
    photos: dict[str, list[ReferencePhoto]]
    plate_urls: dict[str, str]
    """By pest id or sign plate id."""
    advisor: Advisor


def get_catalogue() -> Catalogue:
    version = get_table_version(Pest.updated_at)
    # Without the lock, every request thread would build its own advisor after a change.
    with build_lock:
        return build_catalogue(version)


@lru_cache(maxsize=1)
def build_catalogue(version: Hashable) -> Catalogue:
    pests = db.session.scalars(select(Pest)).all()
    pests = sorted(pests, key=lambda pest: (-pest.profile.prior.europe, pest.id))
    plate_asset_ids = {plate.id: plate.asset_id for plate in db.session.scalars(select(SignPlate))}
    plate_asset_ids |= {pest.id: pest.plate_asset_id for pest in pests}
    return Catalogue(
        sheets={pest.id: pest.sheet for pest in pests},
        profiles={pest.id: pest.profile for pest in pests},
        photos={pest.id: pest.photos for pest in pests},
        plate_urls={key: get_asset_url(asset_id) for key, asset_id in plate_asset_ids.items()},
        advisor=Advisor([(pest.sheet, pest.profile) for pest in pests]),
    )
