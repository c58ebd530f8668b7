import pytest

from tests.advisor.chat import Chat

SILVERFISH_TEXT = "small silver insects in the bathroom"


@pytest.mark.parametrize(
    ("text", "field"),
    [
        ("Is it dangerous for my cat?", "risk_to_pets"),
        ("do they bite", "risk_to_people"),
        ("How long will this take?", "duration"),
        ("Where do they come from?", "cause"),
        ("Do I need a professional?", "professional_help"),
        ("How long do they live?", "life_cycle"),
        ("How do I get rid of them?", "control"),
        ("Wie lange dauert das?", "duration"),
        ("Brauche ich einen Kammerjäger?", "professional_help"),
    ],
)
def test_question_is_answered_from_the_sheet(chat, sheets, text, field):
    (reply,) = chat.send(SILVERFISH_TEXT).send(text).replies
    assert reply.text.endswith(getattr(sheets["silverfish"], field).en)


def test_question_adds_no_evidence(chat):
    description = chat.send(SILVERFISH_TEXT).state.description
    assert chat.send("Is it dangerous for my cat?").state.description == description


def test_question_in_the_first_message_is_answered_after_the_result(chat, sheets):
    result, answer = chat.send("I have silverfish, are they dangerous for my dog?").replies[:2]
    assert result.pest_id == "silverfish"
    assert answer.text == f"Risk to pets: {sheets['silverfish'].risk_to_pets.en}"


def test_general_question_about_a_pest_gets_an_answer_and_no_result(chat, sheets):
    (reply,) = chat.send("What do bed bugs look like?").replies
    assert reply.text == sheets["bed-bug"].appearance.en


def test_question_before_a_result_is_postponed(chat):
    question = chat.send("a beetle").question
    assert chat.send("is it dangerous for my cat?").question.text == question.text


def test_legal_question_states_the_protection(chat):
    chat.send("bats live in the attic").send("Am I allowed to remove them?")
    assert "strictly protected" in chat.text_reply.text


@pytest.mark.parametrize(("country", "phrase"), [("DE", "Mieterverein"), ("US", "local law")])
def test_tenancy_answer_depends_on_the_country(advisor, country, phrase):
    chat = Chat(advisor, country=country).send(SILVERFISH_TEXT)
    assert phrase in chat.send("Does my landlord have to pay?").text_reply.text


def test_removing_a_hornet_nest_is_answered_with_the_law(chat):
    chat.send("hornet nest in the shed").send("can I remove it myself?")
    assert "You may not" in chat.text_reply.text


@pytest.mark.parametrize(
    ("description", "question", "pest_id"),
    [
        ("I have bed bugs", "can I sleep in my bed tonight?", "bed-bug"),
        ("I have Indian meal moths", "must I throw all my food away?", "indian-meal-moth"),
    ],
)
def test_practical_question_is_answered_with_the_control(
    chat, sheets, description, question, pest_id
):
    assert chat.send(description).send(question).text_reply.text == sheets[pest_id].control.en


def test_harmless_animal_needs_no_product(chat):
    chat.send("I have woodlice").send("Which spray should I buy?")
    assert chat.text_reply.text.startswith("You do not need any product")


def test_unanswerable_question_is_admitted(chat):
    assert chat.send(SILVERFISH_TEXT).send("Can they swim?").text_reply.is_unanswered


@pytest.mark.parametrize("locale", ["en", "de"])
def test_every_suggested_question_has_an_answer(advisor, locale):
    chat = Chat(advisor, locale).send(SILVERFISH_TEXT).send("Can they swim?")
    answers = [chat.send(text).text_reply for text in chat.text_reply.quick_replies]
    assert len({answer.text for answer in answers if not answer.is_unanswered}) == 4


def test_feared_species_is_compared_with_the_result(chat):
    chat.send(SILVERFISH_TEXT).send("could it be bed bugs?")
    assert chat.text_reply.text.startswith("Bed bug:")


def test_unchanged_result_is_not_repeated(chat):
    chat.send(SILVERFISH_TEXT).send("they run fast at night")
    assert chat.result is None
    assert "stays the same" in chat.text_reply.text


def test_correction_replaces_earlier_evidence(chat):
    chat.send("moths in the kitchen").send("sorry, I meant in the wardrobe")
    assert chat.result.pest_id == "webbing-clothes-moth"
    assert "kitchen" not in chat.state.description.traits


def test_another_animal_starts_a_new_identification(chat):
    chat.send(SILVERFISH_TEXT).send("I also have fruit flies")
    assert chat.result.pest_id == "fruit-fly"


def test_rejection_gives_a_fresh_question_budget(chat):
    chat.send("a beetle").skip_questions()
    assert chat.reject(chat.result.pest_id).question.number == 1


def test_rejected_pest_does_not_return(chat):
    chat.send(SILVERFISH_TEXT).reject("silverfish").skip_questions()
    assert "silverfish" not in [chat.result.pest_id, *chat.alternatives]


def test_typed_rejection_works_like_the_button(chat):
    assert chat.send(SILVERFISH_TEXT).send("that's not it").state.rejected_pest_ids == [
        "silverfish"
    ]


def test_chosen_alternative_becomes_the_result(chat):
    chat.send("moths in the kitchen").choose("mediterranean-flour-moth")
    assert chat.result.pest_id == "mediterranean-flour-moth"


def test_implausible_choice_gets_a_low_confidence(chat):
    result = chat.send(SILVERFISH_TEXT).choose("raccoon").result
    assert (result.pest_id, result.band, result.is_most_likely) == ("raccoon", "low", False)


def test_rejected_pest_can_be_chosen_again(chat):
    chat.send(SILVERFISH_TEXT).reject("silverfish").choose("silverfish")
    assert chat.result.band == "high"


def test_choosing_an_unknown_pest_fails(chat):
    with pytest.raises(ValueError, match="dragon"):
        chat.choose("dragon")


@pytest.mark.parametrize(
    ("text", "opening"),
    [
        ("Hello", "Hello!"),
        ("thank you", "Glad to help"),
        ("who won the cup final?", "I can only help"),
        ("is there a flea market on Sunday?", "I can only help"),
        ("Wie spät ist es in Tokio?", "I can only help"),
    ],
)
def test_small_talk_and_off_topic_text_start_no_identification(chat, text, opening):
    (reply,) = chat.send(text).replies
    assert reply.text.startswith(opening)
