from cranny.advisor.types import Likelihoods, PhotoEvidence
from tests.advisor.chat import Chat, build_photo

MOTH_PHOTO = build_photo({"webbing-clothes-moth": 200, "indian-meal-moth": 200})
CARPET_BEETLE_PHOTO = build_photo({"varied-carpet-beetle": 5000, "bed-bug": 0})


def test_clear_photo_gets_a_result_without_text(chat):
    chat.send_text("", build_photo({"earwig": 3000}))
    assert (chat.result.pest_id, chat.result.matched_traits) == ("earwig", ["Your photo"])


def test_text_decides_between_the_species_of_a_photo(advisor):
    results = [
        Chat(advisor).send_text(f"in the {place}", MOTH_PHOTO).result
        for place in ("wardrobe", "pantry")
    ]
    assert [result.pest_id for result in results] == ["webbing-clothes-moth", "indian-meal-moth"]


def test_photos_accumulate_over_turns(chat):
    weak_photo = build_photo({"earwig": 40})
    assert chat.send_text("", weak_photo).result is None
    assert chat.send_text("", weak_photo).result.pest_id == "earwig"


def test_photo_alone_keeps_the_bed_bug_as_an_alternative(chat):
    chat.send_text("", CARPET_BEETLE_PHOTO)
    assert chat.result.pest_id == "varied-carpet-beetle"
    assert chat.alternatives["bed-bug"] > 0


def test_settling_question_after_a_photo_is_optional(chat):
    assert chat.send_text("", CARPET_BEETLE_PHOTO).question.number is None


def test_photo_alone_keeps_a_protected_look_alike(chat):
    assert "european-hornet" in chat.send_text("", build_photo({"common-wasp": 5000})).alternatives


def test_photo_without_an_animal_asks_for_a_closer_one(chat):
    (reply,) = chat.send_text("what is this?", PhotoEvidence("no_animal")).replies
    assert "cannot make out an animal" in reply.text


def test_description_still_counts_beside_a_photo_without_an_animal(chat):
    chat.send_text("small silver insects in the bathroom", PhotoEvidence("no_animal"))
    assert chat.result.pest_id == "silverfish"


def test_unavailable_classifier_is_admitted_and_a_question_follows(chat):
    note, question = chat.send_text("", PhotoEvidence("unavailable")).replies
    assert "cannot read photos" in note.text
    assert any(option.plate_id for option in question.options)


def test_hosted_likelihoods_join_the_text(chat):
    hosted = Likelihoods({"larder-beetle": 50}, unlisted=1)
    assert (
        chat.send_text("a beetle", hosted=hosted).skip_questions().result.pest_id == "larder-beetle"
    )
