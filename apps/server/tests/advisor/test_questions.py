import pytest

from cranny.advisor.questions import load_question_definitions
from tests.advisor.chat import Chat, build_photo

TWO_MOTHS_PHOTO = build_photo({"webbing-clothes-moth": 2000, "indian-meal-moth": 1000})


def test_three_questions_lead_to_a_most_likely_result(chat):
    numbers = [
        chat.send_text(text).question.number for text in ("a beetle", "Not sure", "Not sure")
    ]
    chat.send_text("Not sure")
    assert numbers == [1, 2, 3]
    assert (chat.result.is_most_likely, chat.result.band, chat.question) == (True, "low", None)


def test_question_is_not_repeated_after_not_sure(chat):
    texts = {chat.send_text(text).question.text for text in ("a beetle", "Not sure", "Not sure")}
    assert len(texts) == 3


@pytest.mark.parametrize(("locale", "last_option"), [("en", "Not sure"), ("de", "Weiß nicht")])
def test_last_option_is_not_sure(advisor, locale, last_option):
    assert Chat(advisor, locale).send_text("a beetle").question.options[-1].text == last_option


@pytest.mark.parametrize("locale", ["en", "de"])
@pytest.mark.parametrize("answer", ["Not sure", "Weiß nicht", "no idea", "keine Ahnung"])
def test_not_sure_works_in_either_locale_and_adds_no_evidence(advisor, locale, answer):
    chat = Chat(advisor, locale).send_text("a beetle")
    description = chat.state.description
    assert chat.send_text(answer).question.number == 2
    assert chat.state.description == description


def test_known_place_is_not_asked_for(chat):
    texts = [
        chat.send_text(text).question.text
        for text in ("a bug in the cellar", "Not sure", "Not sure")
    ]
    assert not any(text.startswith("Where") for text in texts)


def test_picture_answer_decides_the_result(chat):
    chat.send_text("I have cockroaches").pick_plate("oriental-cockroach").skip_questions()
    assert chat.result.pest_id == "oriental-cockroach"


def test_option_can_be_picked_by_position(chat):
    chat.send_text("I have cockroaches").send_text("the second one")
    (answer,) = chat.state.answers
    assert answer.choice == answer.option_ids[1]


def test_none_of_these_counts_against_the_offered_species(chat):
    offered_ids = {option.plate_id for option in chat.send_text("a spider").question.options}
    catalogue = chat.advisor.scorer.catalogue
    indices = catalogue.find_indices(offered_ids)
    before = chat.advisor.policy.calculate_belief(chat.state, chat.context).probabilities
    chat.send_text("None of these")
    after = chat.advisor.policy.calculate_belief(chat.state, chat.context).probabilities
    assert after[indices].sum() < before[indices].sum()


def test_free_answer_is_read_as_a_description(chat):
    chat.send_text("a beetle").send_text("they are in the rice and have a long snout")
    assert chat.result.pest_id == "grain-weevil"


def test_unintelligible_answer_repeats_the_question_at_no_cost(chat):
    first = chat.send_text("a beetle").question
    repeated = chat.send_text("asdfgh").question
    assert (repeated.text, repeated.number) == (first.text, 1)


def test_medium_result_comes_with_an_optional_question(chat):
    chat.send_text("", TWO_MOTHS_PHOTO)
    assert chat.result.band == "medium"
    assert chat.question.number is None


def test_not_sure_on_the_optional_question_repeats_no_result(chat):
    chat.send_text("", TWO_MOTHS_PHOTO).send_text("Not sure")
    assert chat.replies == [chat.text_reply]


def test_pictures_are_of_the_stated_kind(chat):
    plate_ids = {option.plate_id for option in chat.send_text("ants").question.options} - {None}
    assert plate_ids
    assert all(plate_id.endswith("-ant") for plate_id in plate_ids)


@pytest.mark.parametrize(
    "text",
    [
        "woke up with bites and found a brown bug on the sheet at night",
        "Bin mit Stichen aufgewacht und habe ein braunes Tier im Bett gefunden",
    ],
)
def test_costly_pest_without_a_shape_is_compared_with_its_look_alikes_first(chat, text):
    plate_ids = {option.plate_id for option in chat.send_text(text).question.options}
    assert chat.result is None
    assert {"bed-bug", "carpet-beetle-larva"} <= plate_ids


def test_costly_pest_stays_among_the_pictures_of_the_kind_it_is_taken_for(german_chat):
    question = german_chat.send_text("ein kleiner brauner Käfer am Bett").question
    assert "bed-bug" in {option.plate_id for option in question.options}


def test_high_result_from_text_is_followed_by_no_question(chat):
    chat.send_text("woke up with bites and found a brown bug on the sheet at night")
    chat.pick_plate("bed-bug")
    assert (chat.result.band, chat.question) == ("high", None)


@pytest.mark.parametrize(
    "text",
    [
        "my plants are full of holes and I can't find any insects",
        "something eats the oats, I never see what does it",
        "Nachts poltert es auf dem Dachboden",
    ],
)
def test_look_of_an_unseen_animal_is_not_asked_for(chat, text):
    chat.send_text(text).skip_questions()
    definitions = [load_question_definitions()[item.question_id] for item in chat.state.answers]
    assert definitions
    assert not any(definition.requires_sighting for definition in definitions)


def test_unspecified_noise_gets_the_question_about_the_noise(german_chat):
    assert (
        german_chat.send_text("Nachts Geräusche auf dem Dachboden").question.text
        == "Was hören Sie?"
    )


def test_user_without_details_can_pick_every_common_kind(chat):
    texts = {option.text for option in chat.send_text("I found a pest").question.options}
    assert {
        "Small moth",
        "Wasp or bee",
        "Like an ant",
        "Spider or tick",
        "Furry animal or bird",
    } <= texts


def test_nest_in_a_wall_gets_no_question_about_noise(chat):
    chat.send_text("I think there is a hornet nest in my roller shutter box")
    assert any(option.plate_id == "european-hornet" for option in chat.question.options)


def test_bug_that_rolls_up_is_shown_beside_the_woodlouse(chat):
    chat.send_text("a bug that rolls itself up in a ball")
    assert any(option.plate_id == "woodlouse" for option in chat.question.options)
