import shutil

import pytest

from cranny.content_files import CONTENT_DIRECTORY, ContentError
from cranny.database import db
from cranny.pests.loader import load_pests
from cranny.pests.models import Pest


@pytest.fixture
def load_changed_sheet(app, tmp_path):
    """Loads the silverfish sheet with one replacement, in a transaction that is rolled back."""
    shutil.copytree(CONTENT_DIRECTORY, tmp_path, dirs_exist_ok=True, ignore=lambda *_: ["pests"])
    sheet_text = (CONTENT_DIRECTORY / "pests/silverfish.yaml").read_text(encoding="utf-8")

    def load_sheet(old_text, new_text):
        (tmp_path / "pests").mkdir()
        changed_text = sheet_text.replace(old_text, new_text)
        (tmp_path / "pests/silverfish.yaml").write_text(changed_text, encoding="utf-8")
        load_pests(tmp_path)
        return db.session.get_one(Pest, "silverfish").sheet

    with app.app_context():
        yield load_sheet


def test_changed_file_updates_the_pest(load_changed_sheet):
    assert load_changed_sheet("max_size_mm: 12", "max_size_mm: 13").max_size_mm == 13


def test_edited_pest_is_not_overwritten(load_changed_sheet):
    db.session.get_one(Pest, "silverfish").is_edited = True

    assert load_changed_sheet("max_size_mm: 12", "max_size_mm: 13").max_size_mm == 12


def test_invalid_value_is_reported_with_file_and_field(load_changed_sheet):
    with pytest.raises(ContentError, match=r"silverfish\.yaml: category: "):
        load_changed_sheet("category: hygiene", "category: kitchen")


def test_unknown_look_alike_is_reported_with_file_and_field(load_changed_sheet):
    with pytest.raises(ContentError, match=r"silverfish\.yaml: look_alikes: .*'dragon'"):
        load_changed_sheet("pest_id: firebrat", "pest_id: dragon")


def test_check_days_out_of_order_are_reported(load_changed_sheet):
    with pytest.raises(ContentError, match=r"follow_up\.check_days: .*ascending"):
        load_changed_sheet("check_days: [", "check_days: [900, ")
