"""Builders for audio inputs."""

import io
from functools import cache
from pathlib import Path

import av
import numpy as np

from gradlane.clients.transcription.audio import SAMPLE_RATE, decode_audio

# Synthesised with espeak-ng: "I organised a charity event for two hundred students and we raised more
# money than last year." The browser tests play the same file.
SPEECH_PATH = Path(__file__).with_name("speech.wav")
# The container format and codec of WAV, m4a and WebM.
AUDIO_FORMATS = [("wav", "pcm_s16le"), ("ipod", "aac"), ("webm", "libopus")]


@cache
def load_speech():
    return decode_audio(io.BytesIO(SPEECH_PATH.read_bytes()))


def build_silence(seconds):
    return np.zeros(int(seconds * SAMPLE_RATE), np.int16)


def build_noise(seconds):
    return np.random.default_rng(1).normal(0, 2000, int(seconds * SAMPLE_RATE)).astype(np.int16)


def encode_audio(samples, container_format, codec):
    """Encode as 48 kHz stereo, so that decoding has to resample and downmix."""
    buffer = io.BytesIO()
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), layout="mono")
    frame.sample_rate = SAMPLE_RATE
    with av.open(buffer, "w", format=container_format) as container:
        stream = container.add_stream(codec, rate=48_000, layout="stereo")
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return buffer.getvalue()
