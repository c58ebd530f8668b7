import pytest

from tests.advisor.chat import Chat

SILVERFISH_TEXT = "small silver insects in the bathroom"


@pytest.mark.parametrize(
    ("text", "field"),
    [
        ("Is it dangerous for my cat?", "risk_to_pets"),
        ("do they bite", "risk_to_people"),
        ("Wen rufe ich an?", "professional_help"),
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
    (reply,) = chat.send_text(SILVERFISH_TEXT).send_text(text).replies
    assert reply.text.endswith(getattr(sheets["silverfish"], field).en)


def test_question_adds_no_evidence(chat):
    description = chat.send_text(SILVERFISH_TEXT).state.description
    assert chat.send_text("Is it dangerous for my cat?").state.description == description


def test_question_in_the_first_message_is_answered_after_the_result(chat, sheets):
    result, answer = chat.send_text("I have silverfish, are they dangerous for my dog?").replies[:2]
    assert result.pest_id == "silverfish"
    assert answer.text == f"Risk to pets: {sheets['silverfish'].risk_to_pets.en}"


def test_general_question_about_a_pest_gets_an_answer_and_no_result(chat, sheets):
    (reply,) = chat.send_text("What do bed bugs look like?").replies
    assert reply.text == sheets["bed-bug"].appearance.en


def test_question_before_a_result_is_postponed(chat):
    question = chat.send_text("a beetle").question
    assert chat.send_text("is it dangerous for my cat?").question.text == question.text


def test_legal_question_states_the_protection(chat):
    chat.send_text("bats live in the attic").send_text("Am I allowed to remove them?")
    assert "strictly protected" in chat.text_reply.text


@pytest.mark.parametrize(
    ("pest_id", "phrase"), [("ground-beetle", "do not kill"), ("bat-bug", "nests and roosts")]
)
def test_legal_answer_follows_a_notice_that_is_stricter_than_the_status(chat, pest_id, phrase):
    assert (
        phrase in chat.choose_pest(pest_id).send_text("Is it legal to kill them?").text_reply.text
    )


@pytest.mark.parametrize(("country", "phrase"), [("DE", "Mieterverein"), ("US", "local law")])
def test_tenancy_answer_depends_on_the_country(advisor, country, phrase):
    chat = Chat(advisor, country=country).send_text(SILVERFISH_TEXT)
    assert phrase in chat.send_text("Does my landlord have to pay?").text_reply.text


def test_removing_a_hornet_nest_is_answered_with_the_law(chat):
    chat.send_text("hornet nest in the shed").send_text("can I remove it myself?")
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
    reply = chat.send_text(description).send_text(question).text_reply
    assert reply.text.startswith(sheets[pest_id].control.en)


def test_question_about_a_remedy_quotes_the_matching_step(chat, sheets):
    step = next(
        item for item in sheets["food-moth-larva"].immediate_steps if item.id == "freeze-food"
    )
    chat.send_text("larvae on my kitchen ceiling").send_text("does freezing work?")
    assert chat.text_reply.text.endswith(step.detail.en)


def test_question_about_the_first_step_quotes_it(chat, sheets):
    chat.send_text(SILVERFISH_TEXT).send_text("what do I do first?")
    assert chat.text_reply.text.endswith(sheets["silverfish"].immediate_steps[0].detail.en)


@pytest.mark.parametrize(
    ("text", "phrase"),
    [
        ("how much does an exterminator cost?", "agree the price first"),
        ("Zahlt das die Versicherung?", "ask your insurer"),
        ("I'm so disgusted, I can't sleep", "That is understandable"),
        ("yes", "All right"),
    ],
)
def test_common_message_after_a_result_has_a_reply(chat, text, phrase):
    assert phrase in chat.send_text(SILVERFISH_TEXT).send_text(text).text_reply.text


@pytest.mark.parametrize("text", ["are you sure?", "why do you think so?", "Sind Sie sicher?"])
def test_doubt_is_answered_with_the_confidence(chat, text):
    confidence = chat.send_text(SILVERFISH_TEXT).result.confidence
    assert f"I put that at {confidence:.0%}" in chat.send_text(text).text_reply.text


def test_spraying_a_protected_animal_is_ruled_out(chat):
    chat.send_text("hornet nest in the shed").send_text("can I spray it?")
    assert "It is protected" in chat.text_reply.text


def test_allergy_near_a_nest_gets_sting_advice(chat):
    chat.send_text("hornet nest in the shed").send_text("my son is allergic")
    assert "emergency kit" in chat.text_reply.text


@pytest.mark.parametrize("text", ["can I sleep in the bed tonight?", "I'm so disgusted"])
def test_remark_during_the_questions_uses_up_no_question(chat, text):
    assert chat.send_text("a beetle").send_text(text).question.number == 1


def test_general_topic_is_answered_before_the_species_is_known(chat):
    answer, question = chat.send_text("a beetle").send_text("must I tell my landlord?").replies
    assert answer.text.startswith("Tell your landlord")
    assert question.number == 1


def test_additional_animal_during_the_questions_replaces_the_first(chat):
    chat.send_text("I have mice").send_text("I also have ants")
    assert chat.state.description.asserted_traits == ["ant"]


def test_harmless_animal_needs_no_product(chat):
    chat.send_text("I have woodlice").send_text("Which spray should I buy?")
    assert chat.text_reply.text.startswith("You do not need any product")


def test_unanswerable_question_is_admitted(chat):
    assert chat.send_text(SILVERFISH_TEXT).send_text("Can they swim?").text_reply.is_unanswered


@pytest.mark.parametrize("locale", ["en", "de"])
def test_every_suggested_question_has_an_answer(advisor, locale):
    chat = Chat(advisor, locale).send_text(SILVERFISH_TEXT).send_text("Can they swim?")
    answers = [chat.send_text(text).text_reply for text in chat.text_reply.quick_replies]
    assert len({answer.text for answer in answers if not answer.is_unanswered}) == 4


@pytest.mark.parametrize("text", ["could it be bed bugs?", "so not bed bugs?"])
def test_feared_species_is_compared_with_the_result(chat, text):
    chat.send_text(SILVERFISH_TEXT).send_text(text)
    assert chat.text_reply.text.startswith("Bed bug:")


def test_unchanged_result_is_not_repeated(chat):
    chat.send_text(SILVERFISH_TEXT).send_text("they run fast at night")
    assert chat.result is None
    assert "stays the same" in chat.text_reply.text


def test_correction_replaces_earlier_evidence(chat):
    chat.send_text("moths in the kitchen").send_text("sorry, I meant in the wardrobe")
    assert chat.result.pest_id == "webbing-clothes-moth"
    assert "kitchen" not in chat.state.description.traits


def test_another_animal_starts_a_new_identification(chat):
    chat.send_text(SILVERFISH_TEXT).send_text("I also have fruit flies")
    assert chat.result.pest_id == "fruit-fly"


def test_rejection_gives_a_fresh_question_budget(chat):
    chat.send_text("a beetle").skip_questions()
    assert chat.reject_pest(chat.result.pest_id).question.number == 1


def test_rejected_pest_does_not_return(chat):
    chat.send_text(SILVERFISH_TEXT).reject_pest("silverfish").skip_questions()
    assert "silverfish" not in [chat.result.pest_id, *chat.alternatives]


def test_typed_rejection_works_like_the_button(chat):
    assert chat.send_text(SILVERFISH_TEXT).send_text("that's not it").state.rejected_pest_ids == [
        "silverfish"
    ]


def test_chosen_alternative_becomes_the_result(chat):
    chat.send_text("moths in the kitchen").choose_pest("mediterranean-flour-moth")
    assert chat.result.pest_id == "mediterranean-flour-moth"


def test_implausible_choice_gets_a_low_confidence(chat):
    result = chat.send_text(SILVERFISH_TEXT).choose_pest("raccoon").result
    assert (result.pest_id, result.band, result.is_most_likely) == ("raccoon", "low", False)


def test_rejected_pest_can_be_chosen_again(chat):
    chat.send_text(SILVERFISH_TEXT).reject_pest("silverfish").choose_pest("silverfish")
    assert chat.result.band == "high"


def test_choosing_an_unknown_pest_fails(chat):
    with pytest.raises(ValueError, match="dragon"):
        chat.choose_pest("dragon")


@pytest.mark.parametrize(
    ("text", "opening"),
    [
        ("Hello", "Hello!"),
        ("thank you", "Glad to help"),
        ("who won the cup final?", "I can only help"),
        ("is there a flea market on Sunday?", "I can only help"),
        ("Wie spät ist es in Tokio?", "I can only help"),
        ("Wie wird morgen das Wetter in Bremen?", "I can only help"),
        ("how do I change a bike tyre", "I can only help"),
    ],
)
def test_small_talk_and_off_topic_text_start_no_identification(chat, text, opening):
    (reply,) = chat.send_text(text).replies
    assert reply.text.startswith(opening)
