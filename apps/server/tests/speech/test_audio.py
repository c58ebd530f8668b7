import io

import numpy as np
import pytest
from PIL import Image

from cranny.speech.audio import SAMPLE_RATE, decode_recording
from cranny.speech.interface import AudioTooLongError, InvalidAudioError, NoSpeechError
from cranny.speech.segments import MAX_SEGMENT_SAMPLES, split_at_pauses
from tests.speech.recordings import DICTATION, encode_audio, generate_silence, generate_tone


def encode_wav(samples, sample_rate=SAMPLE_RATE):
    return encode_audio(samples, "wav", "pcm_s16le", sample_rate)


@pytest.mark.parametrize(
    ("container_format", "codec", "expected_extension"),
    [
        ("ipod", "aac", "m4a"),
        ("webm", "libopus", "webm"),
        ("ogg", "libopus", "ogg"),
        ("wav", "pcm_s16le", "wav"),
        ("mp3", "libmp3lame", "mp3"),
        ("flac", "flac", "flac"),
    ],
)
def test_supported_container_is_resampled(container_format, codec, expected_extension):
    audio = encode_audio(generate_tone(1), container_format, codec, sample_rate=48_000)

    recording = decode_recording(audio)

    assert len(recording.samples) == pytest.approx(SAMPLE_RATE, rel=0.05)
    assert recording.file_type.extension == expected_extension


def test_recording_that_stops_slightly_late_is_accepted():
    assert len(decode_recording(encode_wav(generate_tone(61))).samples) == 61 * SAMPLE_RATE


def test_overlong_recording_is_rejected():
    with pytest.raises(AudioTooLongError):
        decode_recording(encode_wav(generate_tone(62)))


@pytest.mark.parametrize(
    "samples",
    [generate_silence(2), generate_silence(2) + 0.2, generate_tone(2) / 500, generate_tone(0.05)],
    ids=["zeros", "constant offset", "inaudible", "too short"],
)
def test_silence_is_rejected(samples):
    with pytest.raises(NoSpeechError):
        decode_recording(encode_wav(samples))


@pytest.mark.parametrize(
    "audio", [b"", b"plain text" * 100, DICTATION[:2000]], ids=["empty", "text", "truncated"]
)
def test_undecodable_file_is_rejected(audio):
    with pytest.raises(InvalidAudioError):
        decode_recording(audio)


def test_image_is_rejected():
    buffer = io.BytesIO()
    Image.new("RGB", (64, 64)).save(buffer, "JPEG")

    with pytest.raises(InvalidAudioError):
        decode_recording(buffer.getvalue())


def test_excessive_sample_rate_is_rejected():
    with pytest.raises(InvalidAudioError, match="192000 Hz"):
        decode_recording(encode_wav(generate_tone(1), sample_rate=192_000))


def test_playlist_that_names_a_local_recording_is_rejected(tmp_path, monkeypatch):
    (tmp_path / "recording.m4a").write_bytes(DICTATION)
    monkeypatch.chdir(tmp_path)

    with pytest.raises(InvalidAudioError):
        decode_recording(b"ffconcat version 1.0\nfile recording.m4a\n")


def test_split_cuts_inside_the_pause():
    samples = np.concatenate([generate_tone(6), generate_silence(0.5), generate_tone(4)])

    first_segment, _ = split_at_pauses(samples)

    assert 6 < len(first_segment) / SAMPLE_RATE < 6.5


def test_split_without_pauses_keeps_every_sample_in_bounded_segments():
    samples = generate_tone(60)

    segments = split_at_pauses(samples)

    assert np.array_equal(np.concatenate(segments), samples)
    assert max(map(len, segments)) <= MAX_SEGMENT_SAMPLES
