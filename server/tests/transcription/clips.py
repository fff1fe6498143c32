"""Builders for audio inputs."""

import io
import subprocess
from functools import cache

import av
import numpy as np

from gradlane.clients.transcription.audio import SAMPLE_RATE, decode_audio

SENTENCE = "I organised a charity event for two hundred students and we raised more money than last year."


@cache
def synthesize_speech(text=SENTENCE):
    command = ["espeak-ng", "-v", "en-us", "-s", "150", "--stdout", text]
    return decode_audio(io.BytesIO(subprocess.run(command, check=True, capture_output=True).stdout))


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
