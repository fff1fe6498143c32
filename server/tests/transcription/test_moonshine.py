import numpy as np
import pytest

from gradlane.clients.transcription.audio import SAMPLE_RATE, join_samples
from gradlane.clients.transcription.live import LiveTranscription
from gradlane.clients.transcription.moonshine import MoonshineTranscriber
from gradlane.clients.transcription.transcriber import TranscriptionUnavailableError
from tests.transcription.clips import build_noise, build_silence, load_speech


@pytest.fixture(scope="module")
def transcriber():
    return MoonshineTranscriber(worker_count=1)


def test_speech_is_recognised(transcriber):
    assert "more money than last year" in transcriber.transcribe_samples(load_speech())


def test_silence_gives_no_text(transcriber):
    assert transcriber.transcribe_samples(build_silence(3)) == ""


def test_noise_after_interrupted_speech_gives_no_text(transcriber):
    transcriber.transcribe_samples(load_speech()[: 2 * SAMPLE_RATE])

    assert transcriber.transcribe_samples(build_noise(3)) == ""


def test_every_segment_of_long_recording_is_recognised(transcriber):
    samples = join_samples([load_speech(), build_silence(0.5)] * 3)

    assert transcriber.transcribe_samples(samples).count("last year") == 3


def test_recognition_past_deadline_raises(transcriber, monkeypatch):
    monkeypatch.setattr("gradlane.clients.transcription.moonshine.TRANSCRIPTION_TIMEOUT_SECONDS", 0)

    with pytest.raises(TranscriptionUnavailableError):
        transcriber.transcribe_samples(load_speech())


def test_live_text_is_partial_before_first_pause(transcriber):
    transcription = LiveTranscription(transcriber, SAMPLE_RATE)

    transcript = transcription.add_audio(load_speech()[: int(3.8 * SAMPLE_RATE)].tobytes())

    assert transcript.final_text == ""
    assert "students" in transcript.partial_text


def test_live_text_at_48_khz_is_final_after_pause(transcriber):
    transcription = LiveTranscription(transcriber, 3 * SAMPLE_RATE)
    transcription.add_audio(np.repeat(load_speech(), 3).tobytes())

    transcript = transcription.add_audio(build_silence(3).tobytes())

    assert "last year" in transcript.final_text
    assert transcript.partial_text == ""
