import io

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gradlane.clients.transcription.audio import (
    MAX_DURATION_SECONDS,
    AudioTooLongError,
    UnreadableAudioError,
    decode_audio,
    encode_wav,
    get_duration_seconds,
    join_samples,
)
from gradlane.clients.transcription.segmentation import is_silent, split_at_pauses
from tests.transcription.clips import AUDIO_FORMATS, build_noise, build_silence, encode_audio


@pytest.mark.parametrize(("container_format", "codec"), AUDIO_FORMATS)
def test_decoding_preserves_duration(container_format, codec):
    content = encode_audio(build_noise(2), container_format, codec)

    samples = decode_audio(io.BytesIO(content))

    assert get_duration_seconds(samples) == pytest.approx(2, abs=0.1)


def test_wav_round_trip_preserves_samples():
    samples = build_noise(1)

    assert np.array_equal(decode_audio(io.BytesIO(encode_wav(samples))), samples)


@pytest.mark.parametrize("content", [b"", b"plain text", b"RIFF\x00\x00\x00\x00WAVE"])
def test_decoding_rejects_content_that_is_not_audio(content):
    with pytest.raises(UnreadableAudioError):
        decode_audio(io.BytesIO(content))


def test_decoding_rejects_container_outside_allowlist():
    content = encode_audio(build_noise(1), "ogg", "libopus")

    with pytest.raises(UnreadableAudioError):
        decode_audio(io.BytesIO(content))


def test_decoding_rejects_audio_over_max_duration():
    content = encode_wav(build_silence(MAX_DURATION_SECONDS + 1))

    with pytest.raises(AudioTooLongError):
        decode_audio(io.BytesIO(content))


def test_empty_audio_is_silent():
    assert is_silent(build_silence(0))


def test_split_falls_inside_pause():
    samples = join_samples([build_noise(6), build_silence(0.5), build_noise(2)])

    first_segment, _ = split_at_pauses(samples)

    assert 6 < get_duration_seconds(first_segment) < 6.5


def test_audio_without_pauses_is_split_at_max_segment_length():
    segments = split_at_pauses(build_noise(60))

    assert max(get_duration_seconds(segment) for segment in segments) <= 14


@settings(derandomize=True, max_examples=25, deadline=None)
@given(st.lists(st.tuples(st.sampled_from([build_noise, build_silence]), st.floats(0, 9)), max_size=6))
def test_segments_join_to_original_audio(parts):
    samples = join_samples(build(seconds) for build, seconds in parts)

    assert np.array_equal(join_samples(split_at_pauses(samples)), samples)
