"""Incremental transcription of audio that arrives while the user speaks."""

from dataclasses import dataclass

from gradlane.clients.transcription.audio import Resampler, join_samples
from gradlane.clients.transcription.segmentation import split_at_pauses
from gradlane.clients.transcription.transcriber import Transcriber, join_texts


@dataclass(frozen=True)
class LiveTranscript:
    final_text: str
    # The words since the last pause, which later audio can revise.
    partial_text: str


class LiveTranscription:
    """One recording. It keeps only the audio since the last pause, and expects one call at a time."""

    def __init__(self, transcriber: Transcriber, sample_rate: int) -> None:
        self._transcriber = transcriber
        self._sample_rate = sample_rate
        self._resampler = Resampler()
        self._pending_samples = join_samples([])
        self._final_text = ""

    def add_audio(self, pcm: bytes) -> LiveTranscript:
        samples = join_samples([self._pending_samples, self._resampler.convert_pcm(pcm, self._sample_rate)])
        *complete_segments, self._pending_samples = split_at_pauses(samples)
        complete_texts = [self._transcriber.transcribe_samples(segment) for segment in complete_segments]
        self._final_text = join_texts([self._final_text, *complete_texts])
        return LiveTranscript(self._final_text, self._transcriber.transcribe_samples(self._pending_samples))
