"""Loads pest sheets, advisor profiles and plates from a content directory."""

from collections.abc import Collection
from pathlib import Path
from xml.etree import ElementTree

from sqlalchemy import select

from cranny.advisor.profile import read_profile
from cranny.assets.service import store_asset
from cranny.content_files import ContentError, read_content_file
from cranny.database import db
from cranny.pests.models import Pest, SignPlate
from cranny.pests.sheet import PestSheet


def load_pests(content_directory: Path) -> None:
    """Adds or updates every pest that no editor has changed. The caller commits."""
    sheet_paths = sorted((content_directory / "pests").glob("*.yaml"))
    stored_pests = {pest.id: pest for pest in db.session.scalars(select(Pest))}
    known_ids = stored_pests.keys() | {path.stem for path in sheet_paths}
    for path in sheet_paths:
        sheet = read_sheet(path, known_ids)
        profile = read_profile(content_directory, sheet.id)
        plate_asset_id = store_plate(content_directory / "plates" / f"{sheet.id}.svg")
        pest = stored_pests.get(sheet.id) or Pest(id=sheet.id)
        if not pest.is_edited:
            pest.sheet = sheet
            pest.profile = profile
            pest.plate_asset_id = plate_asset_id
            db.session.add(pest)
    for path in (content_directory / "plates").glob("sign-*.svg"):
        db.session.merge(SignPlate(id=path.stem, asset_id=store_plate(path)))


def read_sheet(path: Path, known_ids: Collection[str]) -> PestSheet:
    sheet = read_content_file(path, PestSheet)
    if sheet.id != path.stem:
        raise ContentError(f"{path}: id: {sheet.id!r} differs from the file name")
    if sheet.adult_id and sheet.adult_id not in known_ids:
        raise ContentError(f"{path}: adult_id: no pest has the id {sheet.adult_id!r}")
    for look_alike in sheet.look_alikes:
        if look_alike.pest_id not in known_ids:
            raise ContentError(f"{path}: look_alikes: no pest has the id {look_alike.pest_id!r}")
    return sheet


def store_plate(path: Path) -> str:
    try:
        content = path.read_bytes()
        ElementTree.fromstring(content)
    except (OSError, ElementTree.ParseError) as error:
        raise ContentError(f"{path}: {error}") from error
    return store_asset(content, "image/svg+xml")
