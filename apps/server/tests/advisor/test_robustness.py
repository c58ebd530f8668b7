from concurrent.futures import ThreadPoolExecutor

from hypothesis import given, settings
from hypothesis import strategies as st

from cranny.advisor.engine import Advisor
from cranny.advisor.profile import SpeciesProfile
from cranny.advisor.state import Answer, AskedQuestion, ConversationState, Description, Result
from cranny.advisor.traits import load_traits
from tests.advisor.chat import Chat

PHRASES = [
    phrase
    for trait in load_traits().values()
    for phrase in trait.definition.en[:1] + trait.definition.de[:1]
]
CUES = ["no", "nicht", "like a", "?", ",", "3 mm", "1/2 inch", "actually", "bed bugs"]
MESSAGES = st.one_of(
    st.text(max_size=200),
    st.lists(st.sampled_from(PHRASES + CUES * 20), max_size=12).map(" ".join),
    st.sampled_from(["Not sure", "None of these", "1", "that's not it", "is it dangerous?"]),
)


@settings(max_examples=60)
@given(st.lists(MESSAGES, min_size=1, max_size=6))
def test_every_message_gets_a_valid_reply(advisor, texts):
    chat = Chat(advisor)
    for text in texts:
        assert chat.send_text(text).replies
        if chat.result:
            assert chat.result.pest_id not in chat.alternatives
            assert 0 <= chat.result.confidence < 1
        if chat.question:
            assert chat.question.number in (None, 1, 2, 3)


def test_state_stays_small_in_a_long_conversation(chat):
    for index in range(150):
        chat.send_text(" ".join(PHRASES[index::20]))
        chat.send_text("Not sure")
    assert len(chat.state.model_dump_json()) < 25_000


def test_state_with_removed_ids_is_still_usable(chat):
    chat.state = ConversationState(
        description=Description(traits={"removed": "asserted"}, names={"removed": "asserted"}),
        answers=[Answer(question_id="species", option_ids=["removed"], choice="removed")],
        pending_question=AskedQuestion(question_id="removed", option_ids=["removed"]),
        photo_log_ratios={"removed": 3},
        rejected_pest_ids=["removed"],
        result=Result(pest_id="removed", band="high"),
    )
    assert chat.send_text("small silver insects in the bathroom").result.pest_id == "silverfish"


def test_stored_state_without_the_given_bites_advice_continues(chat):
    chat.state = ConversationState.model_validate_json(
        '{"description": {"traits": {"bites": "asserted"}}, "bites_reply_count": 1}'
    )
    assert chat.send_text("Not sure").text_reply.text.startswith("Here is where to look")


def test_threads_get_the_same_results(advisor):
    texts = ["moths in the kitchen", "Silberfischchen im Bad", "a beetle"] * 10

    def get_replies(text):
        return Chat(advisor).send_text(text).replies

    with ThreadPoolExecutor(4) as executor:
        assert list(executor.map(get_replies, texts)) == list(map(get_replies, texts))


def test_pest_with_an_empty_profile_is_found_from_its_sheet(species):
    reduced = [
        (sheet, SpeciesProfile() if sheet.id == "earwig" else profile) for sheet, profile in species
    ]
    chat = (
        Chat(Advisor(reduced)).send_text("a brown insect with pincers at the rear").skip_questions()
    )
    assert chat.result.pest_id == "earwig"


def test_empty_catalogue_names_no_pest():
    chat = Chat(Advisor([])).send_text("small silver insects in the bathroom").skip_questions()
    assert "catalogue" in chat.text_reply.text
