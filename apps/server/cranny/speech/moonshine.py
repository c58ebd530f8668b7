"""The built-in transcriber: Moonshine Tiny, whose English weights ship in its wheel."""

import os
import threading
from collections.abc import Collection

import numpy as np
from moonshine_voice import ModelArch, get_model_path
from moonshine_voice.transcriber import Transcriber as MoonshineModel
from numpy.typing import NDArray

from cranny.localization import Locale
from cranny.native_limits import release_freed_memory
from cranny.speech.audio import SAMPLE_RATE, decode_recording
from cranny.speech.interface import NoSpeechError
from cranny.speech.segments import split_at_pauses

LANGUAGES: tuple[Locale, ...] = ("en",)
NORMALIZED_PEAK = 0.5
# The voice detector keeps its state between calls. Without trailing silence, a segment that
# ends in speech makes the next one start with a spurious word.
TRAILING_SILENCE_SAMPLES = SAMPLE_RATE * 6 // 10


class MoonshineTranscriber:
    """Thread-safe. Concurrent requests take turns on one model, segment by segment."""

    def __init__(self) -> None:
        # Moonshine's default thread pool triples the CPU time and saves a fifth of the latency.
        os.environ.setdefault("MOONSHINE_ORT_SINGLE_THREAD", "1")
        self._model = MoonshineModel(
            get_model_path("tiny-en"), ModelArch.TINY, options={"return_audio_data": "false"}
        )
        self._model_lock = threading.Lock()

    @property
    def languages(self) -> Collection[Locale]:
        return LANGUAGES

    @release_freed_memory()
    def transcribe_audio(self, audio: bytes, locale: Locale) -> str:
        if locale not in self.languages:
            raise ValueError(f"locale must be one of {self.languages}, got {locale!r}")
        samples = decode_recording(audio).samples
        samples *= NORMALIZED_PEAK / np.abs(samples).max()
        lines = [
            line
            for segment in split_at_pauses(samples)
            for line in self._transcribe_segment(segment)
        ]
        if not lines:
            raise NoSpeechError("audio contains no recognisable words")
        return " ".join(lines)

    def _transcribe_segment(self, segment: NDArray[np.float32]) -> list[str]:
        padded = np.pad(segment, (0, TRAILING_SILENCE_SAMPLES)).tolist()
        with self._model_lock:
            transcript = self._model.transcribe_without_streaming(padded, SAMPLE_RATE)
        return [line.text.strip() for line in transcript.lines if line.text.strip()]
