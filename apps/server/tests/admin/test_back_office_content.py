import pytest
from webtest import Upload

from cranny.commands import load_content
from cranny.database import db
from cranny.pests.models import Pest
from tests.admin.browser import open_form, submit_form
from tests.api_client import encode_image
from tests.pests.test_pest_list import find_pest

pytestmark = pytest.mark.usefixtures("restore_content")

SILVERFISH_PATH = "/admin/pests/silverfish/edit"
PICTURE = Upload("picture.png", encode_image(image_format="PNG"))


def test_saving_an_unchanged_sheet_changes_nothing(editor, guest):
    original = find_pest(guest, "silverfish")

    submit_form(editor, SILVERFISH_PATH)

    assert find_pest(guest, "silverfish") == original


def test_saving_a_sheet_keeps_its_profile(app, editor):
    def read_profile():
        with app.app_context():
            return db.session.get_one(Pest, "silverfish").profile

    original = read_profile()

    submit_form(editor, SILVERFISH_PATH)

    assert read_profile() == original


def test_edited_sheet_reaches_the_advisor_without_a_restart(editor, guest):
    guest.identify_pest()

    submit_form(editor, SILVERFISH_PATH, name__en="Common silverfish")

    assert guest.identify_pest()["speciesGuess"] == "Common silverfish"


def test_edit_survives_loading_the_content(app, editor, guest):
    submit_form(editor, SILVERFISH_PATH, name__en="Common silverfish")

    with app.app_context():
        load_content()

    assert find_pest(guest, "silverfish")["name"] == "Common silverfish"


def test_invalid_field_is_marked_and_typed_text_is_kept(editor):
    page = submit_form(
        editor, SILVERFISH_PATH, 422, name__en="Typed", immediate_steps__1__title__de=""
    )

    assert [field["name"] for field in page.html.select(".is-invalid")] == [
        "immediate_steps-1-title-de"
    ]
    assert page.html.select_one("#name-en")["value"] == "Typed"


def test_concurrent_edit_is_not_overwritten_silently(editor, guest):
    stale_form = open_form(editor, SILVERFISH_PATH, name__en="Second")
    submit_form(editor, SILVERFISH_PATH, name__en="First")

    assert "Someone changed this record" in stale_form.submit(status=422)
    assert find_pest(guest, "silverfish")["name"] == "First"


def test_new_pest_is_identified_by_its_name(editor, guest):
    form = open_form(editor, "/admin/pests/add", id="khapra-beetle", plate=PICTURE)
    for name in form.fields:
        if name and name.endswith(("-en", "-de")) and not name.startswith(("follow_up", "look_")):
            form[name] = "Khapra beetle"
    values = {"scientific_name": "Trogoderma granarium", "taxa": "Trogoderma granarium"}
    values |= {"min_size_mm": "2", "max_size_mm": "3"}
    values |= {"immediate_steps-0-id": "first", "prevention_steps-0-id": "second"}
    for name, value in values.items():
        form[name] = value

    form.submit(status=302)

    assert guest.identify_pest("I have khapra beetles")["pestId"] == "khapra-beetle"


def test_uploaded_photo_shows_on_the_sheet_with_its_credit(editor, guest):
    submit_form(
        editor, "/admin/pests/silverfish/photos", photo=PICTURE, author="Staff", licence="CC0"
    )

    assert [photo["licence"] for photo in find_pest(guest, "silverfish")["photos"]] == ["CC0"]


def test_edited_guide_reaches_the_app(editor, guest):
    submit_form(editor, "/admin/guides/holes-in-clothes/edit", title__en="Holes in wool")

    assert "Holes in wool" in [item["title"] for item in guest.get("/articles").json["items"]]


def test_guide_with_a_broken_link_is_refused(editor):
    page = submit_form(
        editor, "/admin/guides/holes-in-clothes/edit", 422, body__de="[x](/pest/dragon)"
    )

    assert [field["name"] for field in page.html.select(".is-invalid")] == ["body-de"]


def test_legal_page_reaches_the_app(editor, client):
    submit_form(editor, "/admin/legal_pages/imprint/edit", en="Imprint text", de="Impressumstext")

    assert (
        client.get("/legal-pages?locale=de").json["items"][0]["content"]["markdown"]
        == "Impressumstext"
    )


def test_pest_is_found_by_its_german_name(editor):
    assert SILVERFISH_PATH in editor.get("/admin/pests/?search=Silberfischchen")


def test_check_day_beyond_ten_years_is_refused(editor):
    page = submit_form(editor, SILVERFISH_PATH, 422, follow_up__check_days="7\n9999999")

    assert "Enter at most 3650." in page


def test_pest_cannot_be_its_own_adult(editor):
    assert "must not name silverfish" in submit_form(
        editor, SILVERFISH_PATH, 422, adult_id="silverfish"
    )
