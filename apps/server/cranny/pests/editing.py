"""Pest changes for the back office. Each function commits, or raises ApiError."""

from cranny.advisor.profile import SpeciesProfile
from cranny.assets.service import store_asset
from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.media.images import normalize_drawing
from cranny.pests.models import Pest
from cranny.pests.photo_import import PhotoCredit, add_reference_photo
from cranny.pests.sheet import PestSheet


def save_pest(sheet: PestSheet, profile: SpeciesProfile, plate: bytes | None) -> None:
    """Adds or updates a pest as an editor's change. Without `plate`, the stored one stays."""
    pest = db.session.get(Pest, sheet.id) or Pest(id=sheet.id)
    if plate:
        pest.plate_asset_id = store_asset(normalize_drawing(plate), "image/png")
    if pest.plate_asset_id is None:
        raise ApiError(422, ErrorCode.VALIDATION_FAILED, "A new pest needs a plate.")
    pest.sheet = sheet
    pest.profile = profile
    pest.is_edited = True
    db.session.add(pest)
    db.session.commit()


def add_photo(pest: Pest, content: bytes, credit: PhotoCredit) -> None:
    db.session.refresh(pest, with_for_update=True)
    add_reference_photo(pest, content, credit)
    db.session.commit()


def remove_photo(pest: Pest, asset_id: str) -> None:
    db.session.refresh(pest, with_for_update=True)
    pest.photos = [photo for photo in pest.photos if photo.asset_id != asset_id]
    db.session.commit()
