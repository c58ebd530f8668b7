import io

from pypdf import PdfReader

from cranny.database import get_utc_now


def read_report(user, result):
    return PdfReader(io.BytesIO(user.get(f"/identifications/{result['id']}/report").data))


def extract_text(report):
    return " ".join(" ".join(page.extract_text() for page in report.pages).split())


def test_report_states_the_species_and_its_confidence(guest):
    result = guest.identify()

    text = extract_text(read_report(guest, result))

    assert "Lepisma saccharinum" in text
    assert f"({result['confidence']:.0%})" in text


def test_report_uses_the_users_language(create_guest):
    user = create_guest(locale="de")

    assert "Maßnahmen" in extract_text(read_report(user, user.identify()))


def test_report_shows_the_photo_beside_the_plate(guest):
    result = guest.identify(imageUrls=[guest.upload_photo()])

    assert len(read_report(guest, result).pages[0].images) == 2


def test_report_marks_a_ticked_step_as_done(guest):
    result = guest.identify()
    body = {"isDone": True, "changedAt": get_utc_now().isoformat()}
    guest.put(f"/plans/{result['plan']['id']}/steps/air-room", json=body)

    assert "Done " in extract_text(read_report(guest, result))


def test_users_text_is_not_read_as_markup(guest):
    markup = "#panic() *bold* $x$"

    result = guest.identify(f"small silver insects in the bathroom {markup}")

    assert markup in extract_text(read_report(guest, result))
