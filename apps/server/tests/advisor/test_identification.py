import pytest

from cranny.advisor.belief import get_band
from tests.advisor.chat import Chat

NOISE_TEXTS = [
    "There is loud thumping in the attic at night",
    "Nachts poltert es auf dem Dachboden",
    "Ein Tier rennt und poltert nachts über uns im Dach",
]


@pytest.mark.parametrize(
    ("confidence", "band"), [(0.49, "low"), (0.5, "medium"), (0.79, "medium"), (0.8, "high")]
)
def test_band_boundaries(confidence, band):
    assert get_band(confidence) == band


@pytest.mark.parametrize("country", ["DE", "US"])
@pytest.mark.parametrize("month", [1, 7])
@pytest.mark.parametrize(
    ("text", "pest_id"),
    [
        ("small silver insects in the bathroom", "silverfish"),
        ("There is a wasp nest on my balcony", "common-wasp"),
        ("Auf meinem Balkon ist ein Wespennest", "common-wasp"),
        ("Hornissennest im Rollladenkasten", "european-hornet"),
        ("I have fleas", "cat-flea"),
        ("I have clothes moths", "webbing-clothes-moth"),
        ("a bat is flying around the bedroom", "bat"),
    ],
)
def test_clear_description_gets_a_result_at_once(advisor, text, pest_id, country, month):
    assert Chat(advisor, country=country, month=month).send_text(text).result.pest_id == pest_id


@pytest.mark.parametrize(
    "text",
    [
        "wasps have built a nest on our balcony",
        "Wasps are flying in and out of a nest above the balcony door",
        "Wespen bauen ein Nest am Balkon",
    ],
)
def test_wasp_nest_gets_a_result_with_the_nest_notice(chat, sheets, text):
    assert "wasp-nest" in sheets[chat.send_text(text).result.pest_id].legal_notice_ids


@pytest.mark.parametrize(
    "text",
    [
        "a beetle",
        "a bug",
        "tiny black flying bugs",
        "my sweater has a hole",
        "something is in my flat",
        "small brown bug in the kitchen",
        "Käfer in der Wohnung",
        "bed bugs?",
    ],
)
def test_vague_description_gets_a_question_and_no_result(chat, text):
    assert chat.send_text(text).question.number == 1
    assert chat.result is None


def test_description_outweighs_a_feared_name(chat):
    chat.send_text("Is this a bed bug? It is a hairy, striped little larva and I found empty skins")
    assert chat.result.pest_id == "carpet-beetle-larva"


def test_fear_alone_never_reaches_high_confidence(chat):
    assert (
        chat.send_text("Please tell me this isn't a bed bug").skip_questions().result.band != "high"
    )


def test_eight_legs_count_against_a_bed_bug(chat):
    chat.send_text("a flat reddish brown thing with eight legs").skip_questions()
    assert chat.result.pest_id.endswith("tick")


@pytest.mark.parametrize(
    "text", ["brown bug with eight legs on my bed", "Stiche, und im Bett ein Tier mit acht Beinen"]
)
def test_eight_legs_outweigh_the_bed(chat, text):
    assert chat.send_text(text).skip_questions().result.pest_id != "bed-bug"


@pytest.mark.parametrize("text", NOISE_TEXTS)
def test_noise_alone_gets_a_question(chat, text):
    assert chat.send_text(text).question.number == 1


@pytest.mark.parametrize("text", NOISE_TEXTS)
def test_noise_alone_never_reaches_high_confidence(chat, text):
    assert chat.send_text(text).skip_questions().result.band != "high"


def test_droppings_settle_a_noise(chat):
    chat.send_text(NOISE_TEXTS[0]).send_text("As long as a finger")
    assert (chat.result.pest_id, chat.result.band) == ("stone-marten", "high")


def test_result_text_gives_a_check_and_not_the_name(chat):
    text = chat.send_text("small silver insects in the bathroom").result.text
    assert "tail bristles" in text
    assert "silverfish" not in text.lower()


def test_result_from_traces_is_checked_against_the_signs(chat, sheets):
    result = chat.send_text("tiny round holes in an old chair with fresh sawdust underneath").result
    assert result.text.endswith(sheets[result.pest_id].signs.en)


def test_unlikely_alternatives_are_only_look_alikes(chat, sheets):
    chat.send_text("small silver insects in the bathroom")
    assert chat.alternatives.keys() <= {item.pest_id for item in sheets["silverfish"].look_alikes}


def test_signs_alone_identify_a_pest(chat):
    chat.send_text("tiny round holes in an old chair with fresh sawdust underneath")
    assert chat.result.pest_id == "common-furniture-beetle"


def test_larva_and_adult_share_their_confidence(chat):
    chat.send_text("webbing and clumps in the muesli and the nuts")
    stages = {"indian-meal-moth", "food-moth-larva"}
    assert chat.result.pest_id in stages
    assert stages.isdisjoint(chat.alternatives)


def test_result_lists_the_traits_that_matched(chat):
    chat.send_text("small silver insects in the bathroom")
    assert set(chat.result.matched_traits) == {"Small", "Silver", "Bathroom"}


def test_reply_uses_the_locale_and_not_the_language_of_the_text(german_chat):
    assert (
        "Silbern" in german_chat.send_text("silver insects in the bathroom").result.matched_traits
    )


def test_alternative_carries_its_difference_from_the_sheet(chat, sheets):
    result = chat.send_text("moths in the kitchen").result
    differences = {item.pest_id: item.difference.en for item in sheets[result.pest_id].look_alikes}
    assert result.alternatives[0].difference == differences[result.alternatives[0].pest_id]


@pytest.mark.parametrize("text", ["a mouse in the house", "bees at the house", "a hornet"])
def test_uncertain_result_shows_a_protected_species(chat, sheets, text):
    chat.send_text(text).skip_questions()
    confidences = {chat.result.pest_id: chat.result.confidence, **chat.alternatives}
    assert any(sheets[id_].is_protected and value >= 0.1 for id_, value in confidences.items())


def test_country_changes_the_likelier_species(advisor):
    text = "red and black bugs in clusters outside"
    results = [
        Chat(advisor, country=code).send_text(text).skip_questions().result for code in ("DE", "US")
    ]
    assert [result.pest_id for result in results] == ["firebug", "boxelder-bug"]


def test_clear_evidence_outweighs_the_country(chat):
    chat.send_text("mud tubes on the foundation and piles of shed wings")
    assert chat.result.pest_id == "subterranean-termite"


def test_unlisted_animal_is_named_without_a_result(chat):
    chat.send_text("there is a squirrel in the attic")
    assert "not in my catalogue: Squirrel" in chat.text_reply.text
    assert chat.result is None
