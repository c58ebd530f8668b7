"""Adds credited reference photos to pests."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field, ValidationError
from sqlalchemy import select

from cranny.assets.service import store_asset
from cranny.database import db
from cranny.errors import ApiError
from cranny.media.images import normalize_photo
from cranny.pests.models import Pest, ReferencePhoto
from cranny.pests.photo_credits import REQUIRED_COLUMNS, CreditRow, read_credit_rows
from cranny.pests.taxon_matching import find_sheet_for_taxon
from cranny.schemas import UserText

PHOTO_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}


class PhotoCredit(BaseModel):
    author: Annotated[UserText, Field(min_length=1)]
    licence: Annotated[UserText, Field(min_length=1)]
    source_url: str | None = Field(default=None, pattern=r"^https?://[^\x00]+$")


class RefusedRowError(Exception):
    """A row of `credits.csv` cannot be imported. Other rows are unaffected."""


@dataclass
class ImportReport:
    added_count: int = 0
    existing_count: int = 0
    unmatched_files: list[str] = field(default_factory=list)
    uncredited_files: list[str] = field(default_factory=list)
    refusals: list[str] = field(default_factory=list)


def add_reference_photo(pest: Pest, content: bytes, credit: PhotoCredit) -> bool:
    """Adds the photo and returns True, or updates its credit if the pest already has it.

    The caller commits. Raises ApiError when `content` is not an accepted picture.
    """
    asset_id = store_asset(normalize_photo(content), "image/jpeg")
    photos = {photo.asset_id: photo for photo in pest.photos}
    is_new = asset_id not in photos
    photos[asset_id] = ReferencePhoto(asset_id=asset_id, **credit.model_dump())
    pest.photos = list(photos.values())
    return is_new


def import_photos(directory: Path, encoding: str) -> ImportReport:
    """Imports every valid row of `credits.csv` and commits. Raises ContentError."""
    rows = read_credit_rows(directory / "credits.csv", encoding)
    pests = {pest.id: pest for pest in db.session.scalars(select(Pest))}
    paths = {
        path.name: path for path in directory.iterdir() if path.suffix.lower() in PHOTO_SUFFIXES
    }
    credited_names = {row.values.get("file") for row in rows}
    report = ImportReport(uncredited_files=sorted(paths.keys() - credited_names))
    for row in rows:
        try:
            credit = parse_credit(row)
            path = find_photo(row, paths)
            pest = find_pest(row, path, pests)
            if pest is None:
                report.unmatched_files.append(path.name)
            elif add_reference_photo(pest, path.read_bytes(), credit):
                report.added_count += 1
            else:
                report.existing_count += 1
        except (RefusedRowError, ApiError, OSError) as error:
            report.refusals.append(f"credits.csv: line {row.line_number}: {error}")
    db.session.commit()
    return report


def parse_credit(row: CreditRow) -> PhotoCredit:
    if row.has_surplus_cells:
        raise RefusedRowError("more cells than columns; quote values that contain the delimiter")
    if missing_columns := [column for column in REQUIRED_COLUMNS if column not in row.values]:
        raise RefusedRowError(f"{' and '.join(missing_columns)} must not be empty")
    try:
        return PhotoCredit.model_validate(row.values)
    except ValidationError as error:
        problem = error.errors()[0]
        message = f"{problem['loc'][0]} {problem['input']!r}: {problem['msg']}"
        raise RefusedRowError(message) from error


def find_photo(row: CreditRow, paths: dict[str, Path]) -> Path:
    name = row.values["file"]
    if name not in paths:
        raise RefusedRowError(f"file {name!r} is not a JPEG, PNG or WebP in the directory")
    return paths[name]


def find_pest(row: CreditRow, path: Path, pests: dict[str, Pest]) -> Pest | None:
    if pest_id := row.values.get("pest_id"):
        if pest_id not in pests:
            raise RefusedRowError(f"pest_id: no pest has the id {pest_id!r}")
        return pests[pest_id]
    sheets = [pest.sheet for pest in pests.values()]
    sheet = find_sheet_for_taxon(row.values.get("taxon", path.stem), sheets)
    return pests[sheet.id] if sheet else None
