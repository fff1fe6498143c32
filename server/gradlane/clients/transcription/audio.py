"""Conversion between audio files and the samples that speech recognition takes."""

import io
import wave
from collections.abc import Iterable
from typing import IO

import av
import numpy as np
from numpy.typing import NDArray

# Signed 16-bit mono PCM at SAMPLE_RATE.
Samples = NDArray[np.int16]

SAMPLE_RATE = 16_000
# The app stops recording at 180 s; the margin covers its timer's lag and encoder padding.
MAX_DURATION_SECONDS = 185
# The highest that recorders offer. The resampler's time and memory grow with both.
MAX_SOURCE_SAMPLE_RATE = 192_000
MAX_CHANNEL_COUNT = 8
# FFmpeg demuxers for WAV, m4a and WebM. Others, such as playlists, can reference files and URLs.
ALLOWED_DEMUXERS = "wav,mov,matroska"


class UnreadableAudioError(Exception):
    """The input is not decodable WAV, m4a or WebM audio."""


class AudioTooLongError(Exception):
    """The input exceeds MAX_DURATION_SECONDS."""


class Resampler:
    """Converts consecutive frames of one recording, and enforces MAX_DURATION_SECONDS."""

    def __init__(self) -> None:
        self._resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
        self._sample_count = 0

    def convert_frame(self, frame: av.AudioFrame) -> Samples:
        if frame.sample_rate > MAX_SOURCE_SAMPLE_RATE or frame.layout.nb_channels > MAX_CHANNEL_COUNT:
            raise UnreadableAudioError(
                f"unsupported sample_rate={frame.sample_rate} or channel_count={frame.layout.nb_channels}"
            )
        samples = join_samples(
            converted.to_ndarray()[0].astype(np.int16) for converted in self._resampler.resample(frame)
        )
        self._sample_count += len(samples)
        if self._sample_count > MAX_DURATION_SECONDS * SAMPLE_RATE:
            raise AudioTooLongError(f"audio exceeds MAX_DURATION_SECONDS={MAX_DURATION_SECONDS}")
        return samples

    def convert_pcm(self, pcm: bytes, sample_rate: int) -> Samples:
        """Convert little-endian signed 16-bit mono PCM."""
        frame = av.AudioFrame.from_ndarray(np.frombuffer(pcm, np.int16).reshape(1, -1), layout="mono")
        frame.sample_rate = sample_rate
        return self.convert_frame(frame)


def join_samples(parts: Iterable[Samples]) -> Samples:
    return np.concatenate([np.empty(0, np.int16), *parts])


def get_duration_seconds(samples: Samples) -> float:
    return len(samples) / SAMPLE_RATE


def decode_audio(file: IO[bytes]) -> Samples:
    resampler = Resampler()
    try:
        with av.open(file, "r", container_options={"format_whitelist": ALLOWED_DEMUXERS}) as container:
            if not container.streams.audio:
                raise UnreadableAudioError("file has no audio stream")
            samples = join_samples(resampler.convert_frame(frame) for frame in container.decode(audio=0))
            if container.duration and len(samples) == 0:
                raise UnreadableAudioError("file declares a duration but has no readable frame")
            return samples
    # PyAV raises ValueError when the sample format changes within a stream, and OSError on a bad seek.
    except (av.FFmpegError, ValueError, OSError) as error:
        raise UnreadableAudioError("file is not decodable WAV, m4a or WebM") from error


def encode_wav(samples: Samples) -> bytes:
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(samples.itemsize)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(samples.tobytes())
    return buffer.getvalue()
