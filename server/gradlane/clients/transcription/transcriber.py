"""The interface of a speech recognition engine."""

from collections.abc import Iterable
from typing import Protocol

from gradlane.clients.transcription.audio import Samples

# Applies to one recording. The app waits 120 s for an upload, including the transfer.
TRANSCRIPTION_TIMEOUT_SECONDS = 90


class TranscriptionUnavailableError(Exception):
    """The engine failed, timed out or gave an invalid reply."""


class Transcriber(Protocol):
    def transcribe_samples(self, samples: Samples) -> str:
        """Return the spoken text, or an empty string if there is no speech."""


def join_texts(texts: Iterable[str]) -> str:
    return " ".join(" ".join(texts).split())
