import io

from pypdf import PdfReader

from cranny.database import get_utc_now

DESCRIPTION = "small silver insects in the bathroom"


def read_report(user, result):
    return PdfReader(io.BytesIO(user.get(f"/identifications/{result['id']}/report").data))


def extract_text(report):
    return " ".join(" ".join(page.extract_text() for page in report.pages).split())


def test_report_states_the_species_and_its_confidence(guest):
    result = guest.identify_pest()

    text = extract_text(read_report(guest, result))

    assert "Lepisma saccharinum" in text
    assert f"({result['confidence']:.0%})" in text


def test_report_uses_the_users_language(create_guest):
    user = create_guest(locale="de")

    assert "Maßnahmen" in extract_text(read_report(user, user.identify_pest()))


def test_report_shows_the_photo_beside_the_plate(guest):
    result = guest.identify_pest(imageUrls=[guest.upload_photo()])

    assert len(read_report(guest, result).pages[0].images) == 2


def test_report_marks_a_ticked_step_as_done(guest):
    result = guest.identify_pest()
    body = {"isDone": True, "changedAt": get_utc_now().isoformat()}
    guest.put(f"/plans/{result['plan']['id']}/steps/air-room", json=body)

    assert "Done " in extract_text(read_report(guest, result))


def test_users_text_is_not_read_as_markup(guest):
    markup = "#panic() *bold* $x$"

    result = guest.identify_pest(f"{DESCRIPTION} {markup}")

    assert markup in extract_text(read_report(guest, result))


def test_report_quotes_the_description_and_not_the_greeting(guest):
    conversation_id = guest.create_conversation()
    guest.send_message(conversation_id, "Hello")
    replies = guest.send_message(conversation_id, DESCRIPTION).json["messages"]

    text = extract_text(read_report(guest, replies[0]["identification"]))

    assert f"Described as {DESCRIPTION} Confidence" in text


def test_report_omits_a_question_asked_before_a_later_result(guest):
    conversation_id = guest.identify_pest()["conversationId"]
    guest.send_message(conversation_id, "Can I withhold rent?")
    turn = guest.send_message(conversation_id, "I also have small black ants in a kitchen trail")

    text = extract_text(read_report(guest, turn.json["messages"][0]["identification"]))

    assert "black ants" in text
    assert "withhold rent" not in text


def test_report_omits_emoji(guest):
    result = guest.identify_pest(f"{DESCRIPTION} 😱👍🏽")

    assert f"{DESCRIPTION} Confidence" in extract_text(read_report(guest, result))


def test_very_long_word_wraps(guest):
    result = guest.identify_pest(f"{DESCRIPTION} {'W' * 150}")

    lines = read_report(guest, result).pages[0].extract_text().splitlines()

    assert sum(line.count("W") > 10 for line in lines) >= 3
