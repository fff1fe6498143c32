"""Damaged audio is decoded or refused with its cause, under a time and memory cap."""

import io
import struct

import av
import numpy as np
import pytest

from gradlane.clients.transcription.audio import (
    AudioTooLongError,
    UnreadableAudioError,
    decode_audio,
    encode_wav,
)
from gradlane.clients.transcription.decoder_process import decode_upload
from tests.mutations import build_mutations
from tests.resource_limits import call_with_limits, collect_results
from tests.transcription.clips import AUDIO_FORMATS, build_noise, build_silence, encode_audio

# Container headers are at the start of a file, and most of the rest is samples.
HEADER_BYTES = 600
AUDIO_ERRORS = (UnreadableAudioError, AudioTooLongError)


def overwrite_field(content, tag, offset, value):
    """Write `value` at `offset` bytes after the last occurrence of `tag`."""
    index = content.rindex(tag) + len(tag) + offset
    return content[:index] + value + content[index + len(value) :]


def build_wav(sample_rate=16_000, channel_count=1):
    fields = struct.pack("<HI", channel_count, sample_rate)
    return overwrite_field(encode_wav(build_silence(6)), b"fmt ", 6, fields)


def build_m4a(declared_sample_count):
    """The tables of sizes, chunks and times each declare the count in one entry."""
    content = encode_audio(build_noise(1), "ipod", "aac")
    content = overwrite_field(content, b"stsz", 4, struct.pack(">II", 1, declared_sample_count))
    content = overwrite_field(content, b"stsc", 12, struct.pack(">I", declared_sample_count))
    return overwrite_field(content, b"stts", 8, struct.pack(">I", declared_sample_count))


def build_silent_webm(hour_count):
    """Repeat one encoded packet, which is much faster than encoding every frame."""
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="webm") as container:
        stream = container.add_stream("libopus", rate=48_000, options={"frame_duration": "120"})
        frame = av.AudioFrame.from_ndarray(build_silence(3).reshape(1, -1), layout="mono")
        frame.sample_rate = 48_000
        template = stream.encode(frame)[-1]
        for timestamp in range(0, hour_count * 3600 * 48_000, template.duration):
            packet = av.Packet(bytes(template))
            packet.stream, packet.time_base, packet.pts = stream, template.time_base, timestamp
            container.mux(packet)
    return buffer.getvalue()


# A builder of the file, and the expected error.
BOMBS = {
    "hours_of_silence": (lambda: build_silent_webm(hour_count=2), AudioTooLongError),
    "tiny_sample_rate": (lambda: build_wav(sample_rate=1), AudioTooLongError),
    "huge_sample_rate": (lambda: build_wav(sample_rate=100_000_007), UnreadableAudioError),
    "many_channels": (lambda: build_wav(channel_count=32), UnreadableAudioError),
    "huge_channel_count": (lambda: build_wav(channel_count=65_535), UnreadableAudioError),
    "huge_sample_table": (lambda: build_m4a(declared_sample_count=50_000_000), UnreadableAudioError),
}


@pytest.mark.parametrize("max_index", [HEADER_BYTES, None], ids=["header", "anywhere"])
@pytest.mark.parametrize(("container_format", "codec"), AUDIO_FORMATS)
def test_mutated_audio_is_decoded_or_refused(container_format, codec, max_index):
    contents = build_mutations(encode_audio(build_noise(0.3), container_format, codec), max_index)

    results = call_with_limits(collect_results, decode_audio, list(map(io.BytesIO, contents)), AUDIO_ERRORS)

    assert {result.ndim for result in results if isinstance(result, np.ndarray)} == {1}


@pytest.mark.parametrize("name", BOMBS)
def test_bomb_is_refused_with_cause(name):
    build_content, expected_error = BOMBS[name]

    with pytest.raises(expected_error):
        call_with_limits(decode_upload, build_content())
