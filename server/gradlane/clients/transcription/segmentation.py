"""Splits speech at its pauses, so that segments can be recognised independently."""

import numpy as np
from numpy.typing import NDArray

from gradlane.clients.transcription.audio import SAMPLE_RATE, Samples

FRAME_SAMPLE_COUNT = SAMPLE_RATE // 50
# 300 ms is longer than the closure of a stop consonant, so a split does not fall inside a word.
PAUSE_FRAME_COUNT = 15
# Shorter segments give the model too little context; longer ones delay the live transcript.
MIN_SEGMENT_FRAME_COUNT = 4 * 50
MAX_SEGMENT_FRAME_COUNT = 14 * 50
# A pause is at least 14 dB below the segment's mean level.
MAX_PAUSE_LEVEL_RATIO = 0.2
# About -56 dBFS, which is below quiet speech at arm's length.
MAX_SILENCE_LEVEL = 50


def calculate_frame_levels(samples: Samples) -> NDArray[np.float64]:
    """Return the root-mean-square level of each whole frame."""
    frame_count = len(samples) // FRAME_SAMPLE_COUNT
    frames = samples[: frame_count * FRAME_SAMPLE_COUNT].reshape(frame_count, FRAME_SAMPLE_COUNT)
    levels: NDArray[np.float64] = np.sqrt(np.square(frames, dtype=np.float64).mean(axis=1))
    return levels


def is_silent(samples: Samples) -> bool:
    return bool(np.all(calculate_frame_levels(samples) <= MAX_SILENCE_LEVEL))


def find_split_index(samples: Samples) -> int | None:
    """Return the sample index that ends the first segment, or None while that segment is incomplete."""
    levels = calculate_frame_levels(samples[: MAX_SEGMENT_FRAME_COUNT * FRAME_SAMPLE_COUNT])
    if len(levels) < MIN_SEGMENT_FRAME_COUNT + PAUSE_FRAME_COUNT:
        return None
    window = np.ones(PAUSE_FRAME_COUNT) / PAUSE_FRAME_COUNT
    window_levels = np.convolve(levels[MIN_SEGMENT_FRAME_COUNT:], window, mode="valid")
    quietest_index = int(window_levels.argmin())
    is_pause = window_levels[quietest_index] <= levels.mean() * MAX_PAUSE_LEVEL_RATIO
    if not is_pause and len(levels) < MAX_SEGMENT_FRAME_COUNT:
        return None
    return (MIN_SEGMENT_FRAME_COUNT + quietest_index + PAUSE_FRAME_COUNT // 2) * FRAME_SAMPLE_COUNT


def split_at_pauses(samples: Samples) -> list[Samples]:
    """Return consecutive segments. The last is the remainder after the final split."""
    segments = []
    while (split_index := find_split_index(samples)) is not None:
        segments.append(samples[:split_index])
        samples = samples[split_index:]
    return [*segments, samples]
