"""Splits a recording between words, because Moonshine repeats itself after a cut inside one."""

import numpy as np
from numpy.typing import NDArray

from cranny.speech.audio import SAMPLE_RATE

MIN_SEGMENT_SAMPLES = 4 * SAMPLE_RATE
MAX_SEGMENT_SAMPLES = 8 * SAMPLE_RATE
PAUSE_WINDOW_SAMPLES = SAMPLE_RATE // 5


def split_at_pauses(samples: NDArray[np.float32]) -> list[NDArray[np.float32]]:
    """Return consecutive segments of at most `MAX_SEGMENT_SAMPLES` that cover `samples`."""
    segments = []
    while len(samples) > MAX_SEGMENT_SAMPLES:
        search_range = samples[MIN_SEGMENT_SAMPLES:MAX_SEGMENT_SAMPLES]
        cut_index = MIN_SEGMENT_SAMPLES + _find_quietest_index(search_range)
        segments.append(samples[:cut_index])
        samples = samples[cut_index:]
    return [*segments, samples]


def _find_quietest_index(samples: NDArray[np.float32]) -> int:
    cumulative_energy = np.cumsum(np.square(samples, dtype=np.float64))
    window_energy = (
        cumulative_energy[PAUSE_WINDOW_SAMPLES:] - cumulative_energy[:-PAUSE_WINDOW_SAMPLES]
    )
    return int(window_energy.argmin()) + PAUSE_WINDOW_SAMPLES // 2
