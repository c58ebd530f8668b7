import pytest

from cranny.guides.draft import InvalidArticleError


def test_list_requires_a_token(client):
    assert client.get("/articles").status_code == 401


@pytest.mark.parametrize(("locale", "expected"), [("en", "Damp rooms"), ("de", "Feuchte Räume")])
def test_title_is_in_the_users_language(create_guest, save_guide, locale, expected):
    save_guide("Air the room.")

    items = create_guest(locale).get("/articles").json["items"]

    assert {item["id"]: item["title"] for item in items}["test-guide"] == expected


def test_list_is_newest_first(guest):
    dates = [item["publishedAt"] for item in guest.get("/articles").json["items"]]

    assert len(set(dates)) > 1
    assert dates == sorted(dates, reverse=True)


def test_unchanged_list_returns_304(guest):
    etag = guest.get("/articles").headers["ETag"]

    assert guest.get("/articles", headers={"If-None-Match": etag}).status_code == 304


def test_edit_changes_the_etag(guest, save_guide):
    save_guide("Air the room.")
    etag = guest.get("/articles").headers["ETag"]

    save_guide("Heat the room.")

    assert guest.get("/articles", headers={"If-None-Match": etag}).status_code == 200


def test_unpublished_guide_is_not_listed(save_guide, fetch_guide):
    save_guide("Air the room.", is_published=False)

    assert fetch_guide() is None


def test_article_has_no_pdf(save_guide, fetch_guide):
    save_guide("Air the room.")

    assert fetch_guide()["pdfUrl"] is None


def test_plate_resolves_to_the_pests_picture(guest, save_guide, fetch_guide):
    pests = {pest["id"]: pest for pest in guest.get("/pests").json["items"]}

    save_guide("![A bed bug](/plate/bed-bug)")

    assert fetch_guide()["body"] == f"![A bed bug]({pests['bed-bug']['plateUrl']})"


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("[Dragon](/pest/dragon)", "link '/pest/dragon'"),
        ("[More](/article/unwritten)", "link '/article/unwritten'"),
        ("![Dragon](/plate/dragon)", "image '/plate/dragon'"),
        ("![Remote](https://example.com/a.png)", "image 'https://example.com/a.png'"),
    ],
)
def test_reference_without_target_is_rejected(save_guide, body, expected):
    with pytest.raises(InvalidArticleError, match=f"body.en: {expected}"):
        save_guide(body)


def test_rejected_edit_keeps_the_stored_guide(save_guide, fetch_guide):
    save_guide("Air the room.")

    with pytest.raises(InvalidArticleError):
        save_guide("Heat the room.", pest_ids=["dragon"])

    assert fetch_guide()["body"] == "Air the room."
