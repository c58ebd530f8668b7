import pytest

from cranny.admin.setup import LISTS
from dev.senders import find_code
from tests.admin.browser import EDITOR_EMAIL, open_form, submit_form
from tests.api_client import create_id
from tests.shop.factories import add_product, get_stock
from tests.user_records import create_records


def list_protected_paths(app):
    urls = app.url_map.bind("localhost")
    return [
        urls.build(rule.endpoint, dict.fromkeys(rule.arguments, create_id()) | {"status": "done"})
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/admin")
        and "GET" in rule.methods
        and not rule.endpoint.startswith("sign_in.")
        and not rule.endpoint.endswith(".static")
    ]


def test_app_token_opens_no_page(app, sign_in):
    user = sign_in(EDITOR_EMAIL)

    assert {user.get(path).location for path in list_protected_paths(app)} == {"/admin/sign-in"}


def test_app_code_does_not_sign_an_editor_in(browser, client, sent_mail):
    submit_form(browser, "/admin/sign-in", email=EDITOR_EMAIL)
    client.post("/auth/code", json={"email": EDITOR_EMAIL})

    page = submit_form(browser, "/admin/sign-in/code", 200, code=find_code(sent_mail[-1].body))

    assert "wrong or has expired" in page


def test_unknown_address_gets_the_same_page_and_no_mail(browser, sent_mail):
    response = submit_form(browser, "/admin/sign-in", email="stranger@example.com")

    assert (response.location.endswith("/sign-in/code"), sent_mail) == (True, [])


def test_command_adds_an_editor_who_gets_a_code(app, browser, sent_mail):
    app.test_cli_runner().invoke(args=["editors", "add", " Second@Example.com "])

    submit_form(browser, "/admin/sign-in", email="second@example.com")

    assert [mail.recipient for mail in sent_mail] == ["second@example.com"]


def test_cookie_is_useless_after_signing_out(editor):
    cookie = editor.cookies["session"]

    editor.get("/admin/").forms[0].submit()

    editor.reset()
    assert editor.get("/admin/", headers={"Cookie": f"session={cookie}"}).status_code == 302


def test_form_without_its_csrf_token_changes_nothing(app, editor):
    add_product(app, stock=10)

    submit_form(editor, "/admin/variants/trap/stock", 422, difference="5", csrf_token="")

    assert get_stock(app) == 10


def test_editor_cannot_remove_themselves(editor):
    path = editor.get("/admin/editors/").click("Remove").request.path

    assert "cannot remove yourself" in open_form(editor, path).submit(status=422)


@pytest.mark.parametrize("path", ["", "legal_pages/", *(f"{entry[2]}/" for entry in LISTS)])
def test_list_opens_with_records_and_a_search(editor, guest, path):
    create_records(guest)

    assert editor.get(f"/admin/{path}").status_code == 200
    assert editor.get(f"/admin/{path}?search=%25'").status_code == 200


def test_nul_in_a_search_is_rejected(editor):
    assert editor.get("/admin/orders/?search=%00", expect_errors=True).status_code == 400


def test_users_text_is_escaped(editor, guest):
    result = guest.identify_pest("<b>small</b> silver insects in the bathroom")
    guest.post(f"/identifications/{result['id']}/corrections", json={"id": create_id()})

    assert "&lt;b&gt;small" in editor.get("/admin/corrections/").text


def test_photo_without_consent_is_hidden_from_editors(editor, guest):
    media_id = guest.upload_photo().removeprefix("/media/")

    response = editor.get(f"/admin/corrections/photos/{media_id}", expect_errors=True)

    assert response.status_code == 404


def test_photo_with_consent_is_shown_to_editors(editor, guest):
    media_id = create_records(guest)["media_id"]

    assert editor.get(f"/admin/corrections/photos/{media_id}").content_type == "image/jpeg"
