import io

import pytest
from pypdf import PdfReader


def extract_page_texts(response):
    return [page.extract_text() for page in PdfReader(io.BytesIO(response.data)).pages]


@pytest.fixture
def publish_ebook(save_guide, fetch_guide):
    """Saves an e-book and returns its `pdfUrl`."""

    def publish_body(body):
        save_guide(body, kind="ebook")
        return fetch_guide()["pdfUrl"]

    return publish_body


def test_pdf_is_public_and_immutable(client, publish_ebook):
    response = client.get(publish_ebook("## Airing\n\nOpen the window."))

    assert response.mimetype == "application/pdf"
    assert response.cache_control.immutable


def test_pdf_has_cover_contents_and_chapters(client, publish_ebook):
    url = publish_ebook("## Airing\n\nOpen the window.\n\n## Heating\n\n+ Heat evenly.")

    cover, contents, first_chapter, second_chapter = extract_page_texts(client.get(url))

    assert "Damp rooms" in cover
    assert "Heating" in contents
    assert "Open the window." in first_chapter
    assert "Heat evenly." in second_chapter


def test_typst_markup_stays_text(client, publish_ebook):
    text = '#read("main.typ") costs $5 @home'

    assert text in extract_page_texts(client.get(publish_ebook(text)))[-1]


@pytest.mark.parametrize(
    "body",
    [
        "- Outer\n  1. Marker",
        "3. Marker",
        "-\n- Marker",
        "    Marker",
        "`Marker`\n\n---",
        "[Marker](https://example.com)",
        "Marker ![Adult](/plate/silverfish)",
        "> ## Marker",
        "+ Item\n\n  ## Marker",
        "| Marker |\n| --- |",
    ],
)
def test_markdown_construct_is_typeset(client, publish_ebook, body):
    assert "Marker" in extract_page_texts(client.get(publish_ebook(body)))[-1]


def test_size_is_listed_once_the_pdf_is_typeset(client, publish_ebook, fetch_guide):
    response = client.get(publish_ebook("Measure the humidity."))

    assert fetch_guide()["pdfSizeBytes"] == len(response.data)


def test_unchanged_ebook_keeps_its_url(publish_ebook):
    assert publish_ebook("Open the window.") == publish_ebook("Open the window.")


def test_each_version_keeps_its_own_pdf(client, publish_ebook):
    old_url = publish_ebook("First edition.")
    new_url = publish_ebook("Second edition.")

    assert "First edition." in extract_page_texts(client.get(old_url))[-1]
    assert "Second edition." in extract_page_texts(client.get(new_url))[-1]


def test_unknown_pdf_returns_404(client):
    assert client.get("/ebooks/0123abcd.pdf").status_code == 404


def test_bundled_ebook_is_typeset_in_the_users_language(client, create_guest):
    items = create_guest("de").get("/articles").json["items"]
    url = next(item["pdfUrl"] for item in items if item["id"] == "bed-bug-handbook")

    pages = extract_page_texts(client.get(url))

    assert len(pages) >= 8
    assert "Inhalt" in pages[1]
