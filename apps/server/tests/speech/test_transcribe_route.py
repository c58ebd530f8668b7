import pytest

from cranny.database import db
from cranny.speech.interface import TranscriberUnavailableError
from tests.api_client import get_error_code
from tests.speech.recordings import DICTATION, encode_audio, generate_silence, generate_tone

HOSTED_TRANSCRIPT = "Kleine Käfer im Mehl"


class WorkingHostedTranscriber:
    languages = ("en", "de")

    def transcribe_audio(self, audio, locale):
        return HOSTED_TRANSCRIPT


class UnavailableHostedTranscriber:
    languages = ("en", "de")

    def transcribe_audio(self, audio, locale):
        raise TranscriberUnavailableError("hosted transcription failed with TimeoutError")


class ConnectionCountingTranscriber:
    languages = ("en",)

    def transcribe_audio(self, audio, locale):
        self.connection_count = db.engine.pool.checkedout()
        return "a beetle"


def upload_recording(guest, audio=DICTATION):
    return guest.upload_file(audio, "/transcribe")


def give_consent(guest):
    guest.patch("/account", json={"hasHostedConsent": True})
    return guest


def test_returns_the_transcript(guest):
    assert "silver insects in the bathroom" in upload_recording(guest).json["text"]


def test_holds_no_database_connection_while_transcribing(guest, replace_services):
    transcriber = ConnectionCountingTranscriber()
    replace_services(transcriber=transcriber)

    upload_recording(guest)

    assert transcriber.connection_count == 0


def test_requires_a_token(client):
    assert client.post("/transcribe").status_code == 401


def test_requires_a_file(guest):
    assert get_error_code(guest.post("/transcribe")) == "validation_failed"


@pytest.mark.parametrize(
    ("audio", "expected_code"),
    [
        (b"plain text", "invalid_audio"),
        (encode_audio(generate_silence(1)), "no_speech"),
        (encode_audio(generate_tone(62), "wav", "pcm_s16le"), "audio_too_long"),
    ],
    ids=["text", "silence", "62 seconds"],
)
def test_unusable_recording_is_rejected(guest, audio, expected_code):
    response = upload_recording(guest, audio)

    assert (response.status_code, get_error_code(response)) == (422, expected_code)


def test_language_without_a_model_is_rejected(create_guest):
    response = upload_recording(create_guest("de"))

    assert (response.status_code, get_error_code(response)) == (422, "unsupported_language")


def test_hosted_model_is_used_with_consent(create_guest, replace_services):
    replace_services(hosted_transcriber=WorkingHostedTranscriber())

    assert upload_recording(give_consent(create_guest("de"))).json == {"text": HOSTED_TRANSCRIPT}


def test_hosted_model_is_not_used_without_consent(guest, replace_services):
    replace_services(hosted_transcriber=WorkingHostedTranscriber())

    assert "bathroom" in upload_recording(guest).json["text"]


def test_hosted_outage_falls_back_to_the_built_in_model(guest, replace_services):
    replace_services(hosted_transcriber=UnavailableHostedTranscriber())

    assert "bathroom" in upload_recording(give_consent(guest)).json["text"]


def test_hosted_outage_without_a_fallback_is_unavailable(create_guest, replace_services):
    replace_services(hosted_transcriber=UnavailableHostedTranscriber())

    response = upload_recording(give_consent(create_guest("de")))

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")
