from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from cranny.speech.audio import SAMPLE_RATE, decode_recording
from cranny.speech.interface import NoSpeechError
from cranny.speech.moonshine import MoonshineTranscriber
from tests.speech.recordings import DICTATION, encode_audio, generate_tone

PHRASE = "insects in the bathroom"
DICTATION_SAMPLES = decode_recording(DICTATION).samples


@pytest.fixture(scope="module")
def transcriber():
    return MoonshineTranscriber()


def test_transcribes_a_dictation(transcriber):
    assert f"silver {PHRASE}" in transcriber.transcribe_audio(DICTATION, "en")


def test_transcribes_a_quiet_dictation(transcriber):
    assert PHRASE in transcriber.transcribe_audio(encode_audio(DICTATION_SAMPLES / 20), "en")


def test_transcribes_all_of_a_60_second_recording(transcriber):
    audio = encode_audio(np.tile(DICTATION_SAMPLES, 12), "wav", "pcm_s16le")

    assert transcriber.transcribe_audio(audio, "en").count("bathroom") == 12


def test_concurrent_requests_both_get_a_transcript(transcriber):
    with ThreadPoolExecutor(2) as executor:
        transcripts = list(executor.map(transcriber.transcribe_audio, [DICTATION] * 2, ["en"] * 2))

    assert [text.count(PHRASE) for text in transcripts] == [1, 1]


def test_recording_cut_in_speech_does_not_affect_the_next(transcriber):
    transcriber.transcribe_audio(encode_audio(DICTATION_SAMPLES[: 2 * SAMPLE_RATE]), "en")

    assert transcriber.transcribe_audio(DICTATION, "en").startswith("Small")


def test_tone_is_no_speech(transcriber):
    with pytest.raises(NoSpeechError):
        transcriber.transcribe_audio(encode_audio(generate_tone(2)), "en")


def test_unsupported_locale_is_rejected(transcriber):
    with pytest.raises(ValueError, match="'de'"):
        transcriber.transcribe_audio(DICTATION, "de")
