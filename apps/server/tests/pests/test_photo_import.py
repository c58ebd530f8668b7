import pytest
from PIL import Image
from sqlalchemy import select

from cranny.database import db
from cranny.pests.models import Pest
from cranny.pests.taxon_matching import find_sheet_for_taxon

HEADER = "file,author,licence\n"
ROW = "lepisma_saccharinum.jpg,Museum für Käfer,CC0\n"


@pytest.fixture
def run_import(app, tmp_path):
    """Runs the command on a directory with one photo, and removes all photos after the test."""
    Image.new("RGB", (40, 30), "silver").save(tmp_path / "lepisma_saccharinum.jpg")

    def run_command(credits_text, *options, encoding="utf-8"):
        (tmp_path / "credits.csv").write_bytes(credits_text.encode(encoding))
        arguments = ["content", "import-photos", str(tmp_path), *options]
        return app.test_cli_runner().invoke(args=arguments)

    yield run_command
    with app.app_context():
        for pest in db.session.scalars(select(Pest)):
            pest.photos = []
        db.session.commit()


@pytest.fixture
def fetch_credits(guest):
    def fetch_photo_credits(pest_id="silverfish"):
        pest = next(item for item in guest.get("/pests").json["items"] if item["id"] == pest_id)
        return [(photo["author"], photo["licence"]) for photo in pest["photos"]]

    return fetch_photo_credits


@pytest.mark.parametrize(
    "credits_text",
    [
        HEADER + ROW,
        "\ufeff" + (HEADER + ROW).replace(",", ";").replace("\n", "\r\n"),
        (HEADER + ROW).replace(",", "\t"),
        f"Photo credits,,\n\n{HEADER},,\n{ROW},,\n",
        '"License", "File", "Author"\nCC0, lepisma_saccharinum.jpg, "Museum für Käfer"',
    ],
    ids=["plain", "bom-semicolons-crlf", "tabs", "title-and-empty-rows", "reordered-columns"],
)
def test_photo_appears_on_its_sheet_with_its_credit(run_import, fetch_credits, credits_text):
    assert run_import(credits_text).exit_code == 0
    assert fetch_credits() == [("Museum für Käfer", "CC0")]


def test_repeated_import_updates_the_credit_without_a_duplicate(run_import, fetch_credits):
    run_import(HEADER + ROW)

    result = run_import(HEADER + ROW.replace("CC0", "CC BY 4.0"))

    assert "0 added, 1 already present" in result.output
    assert fetch_credits() == [("Museum für Käfer", "CC BY 4.0")]


def test_pest_id_overrides_the_taxon(run_import, fetch_credits):
    run_import("file,author,licence,pest_id\nlepisma_saccharinum.jpg,Museum,CC0,firebrat")

    assert fetch_credits("firebrat") == [("Museum", "CC0")]


def test_unmatched_file_is_reported(run_import):
    result = run_import("file,author,licence,taxon\nlepisma_saccharinum.jpg,Museum,CC0,Draco")

    assert "lepisma_saccharinum.jpg: skipped, no single pest matches" in result.output


def test_file_without_a_row_is_reported(run_import):
    assert "lepisma_saccharinum.jpg: skipped, not listed" in run_import(HEADER).output


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("lepisma_saccharinum.jpg, ,CC0", "author must not be empty"),
        ("lepisma_saccharinum.jpg,Museum", "licence must not be empty"),
        ("lepisma_saccharinum.jpg,Museum, Berlin,CC0", "more cells than columns"),
        ("../other.jpg,Museum,CC0", "file '../other.jpg' is not"),
    ],
)
def test_invalid_row_is_refused_by_line_and_others_load(run_import, fetch_credits, row, expected):
    result = run_import(f"Credits\n{HEADER}{ROW}\n{row}")

    assert result.exit_code == 1
    assert f"credits.csv: line 5: {expected}" in result.output
    assert fetch_credits() == [("Museum für Käfer", "CC0")]


def test_source_url_must_be_a_web_address(run_import):
    result = run_import(
        "file,author,licence,source_url\nlepisma_saccharinum.jpg,Museum,CC0,my disk"
    )

    assert "line 2: source_url 'my disk'" in result.output


def test_damaged_picture_is_refused_by_line(run_import, tmp_path):
    (tmp_path / "lepisma_saccharinum.jpg").write_bytes(b"not a picture")

    assert "line 2: file must be a complete JPEG" in run_import(HEADER + ROW).output


def test_unclosed_quote_is_reported_by_line(run_import):
    assert "line 2: invalid CSV" in run_import(f'{HEADER}a.jpg,"Museum,CC0\n{ROW}').output


def test_missing_column_is_reported(run_import):
    assert "no header row has the columns" in run_import("file,author\na.jpg,Museum").output


def test_wrong_encoding_names_the_option(run_import):
    assert "--encoding cp1252" in run_import(HEADER + ROW, encoding="cp1252").output


def test_encoding_option_reads_a_windows_file(run_import, fetch_credits):
    run_import(HEADER + ROW, "--encoding", "cp1252", encoding="cp1252")

    assert fetch_credits() == [("Museum für Käfer", "CC0")]


@pytest.mark.parametrize(
    ("label", "expected_id"),
    [
        ("Tineola bisselliella", "webbing-clothes-moth"),
        ("tineola_bisselliella_2", "webbing-clothes-moth"),
        ("tineola_bisselliella_larva", "clothes-moth-larva"),
        ("anthrenus_verbasci_larva", "carpet-beetle-larva"),
        ("tinea_pellionella_larva", "case-bearing-clothes-moth"),
        ("Bombus hortorum", "bumblebee"),
        ("Lasius emarginatus", None),
        ("Vespa orientalis", None),
        ("0042", None),
    ],
)
def test_taxon_matches_its_sheet(app, label, expected_id):
    with app.app_context():
        sheet = find_sheet_for_taxon(label, db.session.scalars(select(Pest.sheet)).all())

    assert (sheet.id if sheet else None) == expected_id
