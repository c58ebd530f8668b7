"""Real photos through the API. The display photos are in the training set, so these tests check
the wiring; `evaluation.photos` measures accuracy."""

import pytest


@pytest.fixture
def send_photo(guest, replace_services, classifier):
    replace_services(photo_classifier=classifier)

    def send_photo_message(path, text=""):
        url = guest.upload_file(path.read_bytes()).json["url"]
        response = guest.send_message(guest.create_conversation(), text, imageUrls=[url])
        return response.json["messages"]

    return send_photo_message


def list_identified_pest_ids(messages):
    return [
        message["identification"]["pestId"] for message in messages if message["identification"]
    ]


@pytest.mark.parametrize("text", ["", "in the wardrobe"])
def test_clothes_moth_photo_gives_an_identification(send_photo, photo_directory, text):
    messages = send_photo(photo_directory / "display" / "tineola_bisselliella.jpg", text)

    assert list_identified_pest_ids(messages) == ["webbing-clothes-moth"]


def test_bed_bug_photo_gives_an_identification(send_photo, photo_directory):
    messages = send_photo(photo_directory / "display" / "cimex_lectularius.jpg")

    assert list_identified_pest_ids(messages) == ["bed-bug"]


def test_photo_without_an_animal_gets_only_a_text_reply(send_photo, photo_directory):
    messages = send_photo(min((photo_directory / "training" / "no_animal").iterdir()))

    assert [message["kind"] for message in messages] == ["text"]
