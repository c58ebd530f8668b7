"""Builds audio files in memory."""

import io
from pathlib import Path

import av
import numpy as np

from cranny.speech.audio import SAMPLE_RATE

DICTATION = (Path(__file__).parents[1] / "fixtures" / "dictation.m4a").read_bytes()


def encode_audio(samples, container_format="ipod", codec="aac", sample_rate=SAMPLE_RATE):
    """Encode mono `samples`, given at `SAMPLE_RATE`. The default is AAC in an .m4a file."""
    frame = av.AudioFrame.from_ndarray(
        samples.astype(np.float32)[np.newaxis], format="flt", layout="mono"
    )
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=sample_rate, layout="mono")
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return buffer.getvalue()


def generate_tone(seconds):
    return 0.3 * np.sin(2 * np.pi * 440 * np.arange(round(seconds * SAMPLE_RATE)) / SAMPLE_RATE)


def generate_silence(seconds):
    return np.zeros(round(seconds * SAMPLE_RATE))
