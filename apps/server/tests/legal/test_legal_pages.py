from cranny.legal.service import save_legal_page
from cranny.localization import LocalizedText


def save_imprint(app, markdown):
    with app.app_context():
        save_legal_page("imprint", LocalizedText(en="English text", de=markdown))


def test_missing_pages_are_listed_without_content(client):
    pages = client.get("/legal-pages").json["items"]

    assert {page["id"]: page["content"] for page in pages} == dict.fromkeys(
        ["imprint", "privacy", "terms", "withdrawal"]
    )


def test_latest_text_is_served_in_the_requested_language(app, client):
    save_imprint(app, "Alt")
    save_imprint(app, "**Anbieter**")

    page = client.get("/legal-pages?locale=de").json["items"][0]

    assert page["title"] == "Impressum"
    assert page["content"]["html"] == "<p><strong>Anbieter</strong></p>\n"


def test_html_in_a_page_stays_text(app, client):
    save_imprint(app, "<script>alert(1)</script>")

    page = client.get("/legal-pages?locale=de").json["items"][0]

    assert "&lt;script&gt;" in page["content"]["html"]


def test_lines_of_an_address_stay_separate(app, client):
    save_imprint(app, "Teststraße 1\n10115 Berlin")

    page = client.get("/legal-pages?locale=de").json["items"][0]

    assert page["content"]["html"] == "<p>Teststraße 1<br>\n10115 Berlin</p>\n"
