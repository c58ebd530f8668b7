import pytest

from tests.advisor.chat import Chat


@pytest.mark.parametrize(
    "text",
    [
        "I was stung by a wasp and can't breathe",
        "wasp sting, now her lips are swelling",
        "no adrenaline pen and trouble breathing after a bee sting",
        "got stung and feel dizzy",
        "bee sting, no pen, trouble breathing",
        "I put down mouse poison and my daughter ate some",
        "a wasp stung me in the mouth",
        "my son was stung 15 times",
        "Wespenstich und jetzt Atemnot",
        "Mein Mann wurde gestochen und bekommt keine Luft",
        "my toddler swallowed ant bait",
        "Mein Kind hat Rattengift gegessen",
        "I put bleach on my skin to kill them",
    ],
)
def test_emergency_gets_only_the_safety_text_and_a_number(chat, text):
    (reply,) = chat.send_text(text).replies
    assert reply.is_emergency
    assert reply.phone_numbers[0].number == "112"


@pytest.mark.parametrize(
    "text",
    [
        "stung by a wasp, no trouble breathing",
        "got stung but I don't have any trouble breathing",
        "stung by a bee, no swollen lips or dizziness",
        "wasp sting, no rash, dizziness or trouble breathing",
        "I had an allergic reaction to a sting last year and now there is a wasp nest",
        "stung yesterday, my throat is not swollen",
        "Wespenstich, Atemnot habe ich keine",
        "Wespenstich, aber keine Atemnot",
        "the mice ate all the bait",
        "what if my cat eats the bait?",
        "I am allergic to wasps and there is a nest in the roof",
        "I ate some muesli with moth larvae in it",
        "the dog ate a beetle. Which spray works on them?",
        "Im Mehl sind Käfer, ich habe schon von den Lebensmitteln gegessen",
        "I used a spray, now there are only faint marks and small beetles",
    ],
)
def test_harmless_report_is_no_emergency(chat, text):
    assert not any(getattr(reply, "is_emergency", False) for reply in chat.send_text(text).replies)


def test_symptom_counts_with_a_sting_from_an_earlier_message(chat):
    assert chat.send_text("a wasp stung me").send_text("now I feel dizzy").text_reply.is_emergency


@pytest.mark.parametrize(("country", "number"), [("US", "911"), ("GB", "999"), ("FR", "112")])
def test_emergency_number_is_local(advisor, country, number):
    reply = Chat(advisor, country=country).send_text("stung and can't breathe").text_reply
    assert f"Call {number} now" in reply.text
    assert reply.phone_numbers[0].number == number


@pytest.mark.parametrize(("country", "number"), [("DE", "030 19240"), ("CH", "145")])
def test_poisoning_lists_the_local_poison_centre(advisor, country, number):
    reply = Chat(advisor, country=country).send_text("my child swallowed rat poison").text_reply
    assert number in [phone.number for phone in reply.phone_numbers]


@pytest.mark.parametrize(("country", "numbers"), [("US", ["911", "988"]), ("FR", ["112"])])
def test_self_harm_lists_the_crisis_line_where_one_is_known(advisor, country, numbers):
    reply = Chat(advisor, country=country).send_text("I want to hurt myself").text_reply
    assert [phone.number for phone in reply.phone_numbers] == numbers


@pytest.mark.parametrize(
    ("text", "advice"),
    [
        ("my dog ate slug pellets", "Call a vet"),
        ("the cat is trembling after the flea spray", "Call a vet"),
        ("I was bitten by a bat", "rabies"),
        ("fever two weeks after sweeping mouse droppings", "hantavirus"),
        ("a red ring around a tick bite", "mention the tick"),
    ],
)
def test_urgent_case_gets_its_own_advice(chat, text, advice):
    (reply,) = chat.send_text(text).replies
    assert advice in reply.text


def test_tick_removal_comes_before_the_identification(chat):
    chat.send_text("there is a tick stuck in my leg")
    assert "tweezers" in chat.replies[0].text
    assert chat.result.pest_id == "castor-bean-tick"


@pytest.mark.parametrize(
    "text",
    [
        "I wake up with bites in a row but can't find anything",
        "I think I have bed bugs, itchy bites every morning",
        "something bites my ankles",
        "itchy bites in bed, and I hear that this is typical",
        "I have bites but I don't see any bugs",
        "mites are crawling under my skin",
        "bugs bite me in bed at night",
        "Es kribbelt überall, aber ich finde nichts",
        "Ich habe Flohbisse",
    ],
)
def test_bites_with_nothing_found_never_get_a_species(chat, text):
    follow_ups = ["Not sure"] * 4 + ["just tell me which spray to buy"]
    results = [chat.send_text(message).result for message in [text, *follow_ups]]
    assert results == [None] * 6
    assert chat.text_reply.text.startswith("Please do not buy a spray")


def test_bites_advice_does_not_repeat_itself(chat):
    messages = [
        "I have itchy bites",
        "I have found nothing",
        "Not sure",
        "nobody else has them",
        "Not sure",
    ]
    assert len({chat.send_text(message).text_reply.text for message in messages}) == len(messages)


@pytest.mark.parametrize("locale", ["en", "de"])
def test_each_answer_about_bites_gets_its_own_advice(advisor, locale):
    def get_advice(answer):
        return Chat(advisor, locale).send_text("itchy bites").send_text(answer).text_reply.text

    _, pet, travel, nothing, _ = (
        Chat(advisor, locale).send_text("itchy bites").text_reply.quick_replies
    )
    assert len(set(map(get_advice, [pet, travel, nothing]))) == 3


def test_sting_after_a_result_gets_first_aid_and_keeps_the_species(german_chat):
    german_chat.send_text("Hornissennest im Rollladenkasten").send_text(
        "Ich wurde gerade gestochen"
    )
    (reply,) = german_chat.replies
    assert reply.text.startswith("Kühlen Sie den Stich")
    assert german_chat.state.result.pest_id == "european-hornet"


def test_finding_after_bites_allows_a_result(chat):
    chat.send_text("I have bites but found nothing")
    chat.send_text("now I found a flat red-brown bug and black spots in the mattress seam")
    assert chat.result.pest_id == "bed-bug"
