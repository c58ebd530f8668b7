import shutil

import pytest

from cranny.assets.service import get_asset
from cranny.content_files import CONTENT_DIRECTORY, ContentError
from cranny.database import db
from cranny.guides.loader import load_guides
from cranny.guides.models import Article


@pytest.fixture
def guide_directory(tmp_path):
    """A copy of one guide under the id `test-guide`."""
    (tmp_path / "plates").symlink_to(CONTENT_DIRECTORY / "plates")
    return shutil.copytree(
        CONTENT_DIRECTORY / "guides/mouse-proofing", tmp_path / "guides/test-guide"
    )


@pytest.fixture
def load_guide(tmp_path, guide_directory):
    """Loads the copy without a commit, so leaving the app context rolls it back."""

    def load_directory():
        load_guides(tmp_path)
        db.session.flush()
        return db.session.get_one(Article, "test-guide")

    return load_directory


def replace_text(path, old_text, new_text):
    path.write_text(path.read_text("utf-8").replace(old_text, new_text), "utf-8")


def test_changed_file_updates_the_guide(app, load_guide, guide_directory):
    with app.app_context():
        load_guide()
        (guide_directory / "en.md").write_text("Close the gaps.")

        assert load_guide().body.en == "Close the gaps."


def test_unchanged_guide_is_not_written_again(app, load_guide):
    with app.app_context():
        updated_at = load_guide().updated_at

        assert load_guide().updated_at == updated_at


def test_editors_change_is_not_overwritten(app, load_guide, save_guide):
    save_guide("Air the room.")

    with app.app_context():
        assert load_guide().body.en == "Air the room."


def test_body_saved_on_windows_loads(app, load_guide, guide_directory):
    (guide_directory / "de.md").write_bytes("## Mäuse\r\n\r\nText".encode("utf-8-sig"))

    with app.app_context():
        assert load_guide().body.de == "## Mäuse\n\nText"


def test_cover_embeds_its_plates(app, load_guide):
    with app.app_context():
        cover = get_asset(load_guide().cover_asset_id).content

    assert b'href="data:image/svg+xml;base64,' in cover
    assert b"plates/house-mouse.svg" not in cover


@pytest.mark.parametrize(
    ("file_name", "old_text", "new_text", "expected"),
    [
        ("guide.yaml", "kind: article", "kind: poster", r"guide\.yaml: kind: "),
        ("guide.yaml", "wood-mouse", "dragon", r"guide\.yaml: pest_ids: .*'dragon'"),
        ("de.md", "/pest/shrew", "/pest/dragon", r"de\.md: body\.de: link '/pest/dragon'"),
        ("cover.svg", "house-mouse", "dragon", r"cover\.svg: .*dragon\.svg"),
        ("cover.svg", "</svg>", "", r"cover\.svg: no element found"),
    ],
)
def test_broken_file_is_reported_by_name(
    app, load_guide, guide_directory, file_name, old_text, new_text, expected
):
    replace_text(guide_directory / file_name, old_text, new_text)

    with app.app_context(), pytest.raises(ContentError, match=expected):
        load_guide()


def test_missing_translation_is_reported_by_name(app, load_guide, guide_directory):
    (guide_directory / "de.md").unlink()

    with app.app_context(), pytest.raises(ContentError, match=r"de\.md: .*No such file"):
        load_guide()
