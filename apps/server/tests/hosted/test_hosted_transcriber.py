import pytest

from cranny.hosted.transcriber import OpenAICompatibleTranscriber
from cranny.speech.interface import NoSpeechError, TranscriberUnavailableError
from tests.speech.recordings import DICTATION, encode_audio, generate_silence


def transcribe_audio(mock_api, audio=DICTATION, **settings):
    return OpenAICompatibleTranscriber(mock_api.create_settings(**settings)).transcribe_audio(
        audio, "de"
    )


def test_returns_the_trimmed_transcript(mock_api):
    mock_api.respond_with('{"text": " Kleine Käfer im Mehl "}')

    assert transcribe_audio(mock_api) == "Kleine Käfer im Mehl"


def test_file_name_and_content_type_match_the_container(mock_api):
    mock_api.respond_with('{"text": "Käfer"}')

    transcribe_audio(mock_api)

    file = mock_api.requests[0].files["file"]
    assert (file.filename, file.content_type) == ("dictation.m4a", "audio/mp4")
    assert file.read() == DICTATION


@pytest.mark.parametrize(
    ("setting", "expected_field"), [("languages", "languages[]"), ("language", "language")]
)
def test_sends_only_the_configured_language_field(mock_api, setting, expected_field):
    mock_api.respond_with('{"text": "Käfer"}')

    transcribe_audio(mock_api, transcription_language_field=setting)

    assert mock_api.requests[0].form.to_dict() == {
        "model": "test-transcriber",
        "response_format": "json",
        expected_field: "de",
    }


def test_silence_is_rejected_without_a_request(mock_api):
    with pytest.raises(NoSpeechError):
        transcribe_audio(mock_api, encode_audio(generate_silence(1)))

    assert mock_api.requests == []


def test_empty_transcript_is_no_speech(mock_api):
    mock_api.respond_with('{"text": ""}')

    with pytest.raises(NoSpeechError):
        transcribe_audio(mock_api)


@pytest.mark.parametrize(("body", "status"), [("{}", 429), ("{}", 500), ("{}", 200), ("<", 200)])
def test_failure_or_malformed_response_is_unavailable(mock_api, body, status):
    mock_api.respond_with(body, status)

    with pytest.raises(TranscriberUnavailableError):
        transcribe_audio(mock_api)


def test_endless_response_times_out(mock_api):
    mock_api.respond_with_endless_whitespace()

    with pytest.raises(TranscriberUnavailableError, match="TimeoutError"):
        transcribe_audio(mock_api, timeout_seconds=0.2)
