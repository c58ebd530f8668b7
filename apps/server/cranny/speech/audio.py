"""Decodes and checks an uploaded recording."""

import io
from dataclasses import dataclass

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from cranny.speech.interface import AudioTooLongError, InvalidAudioError, NoSpeechError

SAMPLE_RATE = 16_000
MAX_DURATION_SECONDS = 60
# A recorder stops slightly late, and AAC pads the last frame.
DURATION_TOLERANCE_SECONDS = 1.5
MAX_SOURCE_SAMPLE_RATE = 96_000
MAX_SOURCE_CHANNEL_COUNT = 2
LEVEL_WINDOW_SAMPLES = SAMPLE_RATE // 10
SILENCE_RMS = 0.002


@dataclass(frozen=True)
class FileType:
    extension: str
    content_type: str


# FFmpeg's playlist demuxers (hls, concat, dash) open the files and URLs that their input names,
# so only self-contained containers are accepted. The keys are FFmpeg's demuxer names.
FILE_TYPE_BY_DEMUXER = {
    "mov": FileType("m4a", "audio/mp4"),
    "matroska": FileType("webm", "audio/webm"),
    "wav": FileType("wav", "audio/wav"),
    "ogg": FileType("ogg", "audio/ogg"),
    "mp3": FileType("mp3", "audio/mpeg"),
    "flac": FileType("flac", "audio/flac"),
}
DEMUXER_OPTIONS = {
    "format_whitelist": ",".join(FILE_TYPE_BY_DEMUXER),
    "protocol_whitelist": "none",
    # Probing decodes frames of every stream; this keeps it away from video decoders.
    "codec_whitelist": "aac,opus,libopus,vorbis,mp3float,flac,pcm_s16le,pcm_s24le,pcm_f32le",
}


@dataclass(frozen=True)
class Recording:
    samples: NDArray[np.float32]
    """Mono, at `SAMPLE_RATE`."""
    file_type: FileType


def decode_recording(audio: bytes) -> Recording:
    """Raises `InvalidAudioError`, `AudioTooLongError` or `NoSpeechError`."""
    try:
        with av.open(io.BytesIO(audio), "r", container_options=DEMUXER_OPTIONS) as container:
            demuxer = container.format.name.split(",")[0]
            samples = _decode_samples(container)
    except av.FFmpegError as error:
        raise InvalidAudioError(f"audio cannot be decoded: {error.strerror}") from error
    if _is_silent(samples):
        raise NoSpeechError(f"audio stays below an RMS level of {SILENCE_RMS}")
    return Recording(samples, FILE_TYPE_BY_DEMUXER[demuxer])


def _decode_samples(container: InputContainer) -> NDArray[np.float32]:
    if not container.streams.audio:
        raise InvalidAudioError("audio has no audio stream")
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    frames: list[av.AudioFrame] = []
    duration_seconds = 0.0
    # The duration in the header can be missing or wrong, so the decoded frames are counted.
    for frame in container.decode(audio=0):
        _check_frame(frame)
        duration_seconds += frame.samples / frame.sample_rate
        if duration_seconds > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
            raise AudioTooLongError(f"audio is longer than {MAX_DURATION_SECONDS} s")
        try:
            frames += resampler.resample(frame)
        except ValueError as error:
            raise InvalidAudioError("audio changes its sample format mid-stream") from error
    if not frames:
        raise NoSpeechError("audio has no samples")
    frames += resampler.resample(None)
    samples = np.concatenate([frame.to_ndarray()[0] for frame in frames], dtype=np.float32)
    return np.clip(np.nan_to_num(samples, copy=False), -1, 1, out=samples)


def _check_frame(frame: av.AudioFrame) -> None:
    channel_count = frame.layout.nb_channels
    if frame.sample_rate > MAX_SOURCE_SAMPLE_RATE or channel_count > MAX_SOURCE_CHANNEL_COUNT:
        raise InvalidAudioError(
            f"audio has {channel_count} channels at {frame.sample_rate} Hz; the limit is "
            f"{MAX_SOURCE_CHANNEL_COUNT} channels at {MAX_SOURCE_SAMPLE_RATE} Hz"
        )


def _is_silent(samples: NDArray[np.float32]) -> bool:
    window_count = len(samples) // LEVEL_WINDOW_SAMPLES
    windows = samples[: window_count * LEVEL_WINDOW_SAMPLES].reshape(-1, LEVEL_WINDOW_SAMPLES)
    return not np.any(windows.std(axis=1) > SILENCE_RMS)
