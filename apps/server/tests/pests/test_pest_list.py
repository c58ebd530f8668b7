import io

from PIL import Image


def find_pest(user, pest_id):
    return next(pest for pest in user.get("/pests").json["items"] if pest["id"] == pest_id)


def test_catalogue_has_at_least_100_pests_with_distinct_plates(guest):
    pests = guest.get("/pests").json["items"]

    assert len({pest["plateUrl"] for pest in pests}) == len(pests) >= 100


def test_sheets_use_the_users_language(create_guest):
    assert find_pest(create_guest(locale="de"), "silverfish")["name"] == "Silberfischchen"


def test_stinging_and_protected_animals_need_distance(guest):
    assert find_pest(guest, "honey-bee")["needsDistance"]
    assert find_pest(guest, "hedgehog")["needsDistance"]
    assert not find_pest(guest, "woodlouse")["needsDistance"]


def test_unchanged_list_is_not_sent_again(guest):
    etag = guest.get("/pests").headers["ETag"]

    assert guest.get("/pests", headers={"If-None-Match": etag}).status_code == 304


def test_german_law_is_quoted_in_germany(guest):
    assert "§ 44 BNatSchG" in find_pest(guest, "european-hornet")["legalText"]


def test_german_law_is_not_quoted_elsewhere(create_guest):
    pests = create_guest(country="AT").get("/pests").json["items"]

    assert [pest["id"] for pest in pests if "§" in (pest["legalText"] or "")] == []


def test_plate_is_public_and_rendered_at_the_next_standard_width(client, guest):
    response = client.get(f"{find_pest(guest, 'silverfish')['plateUrl']}?width=100")

    assert Image.open(io.BytesIO(response.data)).size == (192, 192)


def test_search_terms_include_the_typical_places(guest):
    assert "bedroom" in find_pest(guest, "bed-bug")["searchTerms"]
