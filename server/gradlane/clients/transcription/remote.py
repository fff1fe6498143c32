"""The client for TRANSCRIPTION_URL, a self-hosted OpenAI-compatible transcription endpoint."""

from dataclasses import dataclass

import httpx
from pydantic import BaseModel, ValidationError

from gradlane.clients.transcription.audio import Samples, encode_wav
from gradlane.clients.transcription.segmentation import is_silent
from gradlane.clients.transcription.transcriber import (
    TRANSCRIPTION_TIMEOUT_SECONDS,
    TranscriptionUnavailableError,
    join_texts,
)

# whisper.cpp writes this marker in place of audio without speech.
BLANK_AUDIO_MARKER = "[BLANK_AUDIO]"


class TranscriptionReply(BaseModel):
    """whisper.cpp reports failure as {"error": ...} with HTTP 200, which fails this model."""

    text: str


@dataclass(frozen=True)
class RemoteTranscriber:
    url: str
    model: str
    timeout_seconds: float = TRANSCRIPTION_TIMEOUT_SECONDS

    def transcribe_samples(self, samples: Samples) -> str:
        # Whisper models invent text for silence.
        if is_silent(samples):
            return ""
        try:
            response = httpx.post(
                self.url,
                data={"model": self.model, "response_format": "json"},
                files={"file": ("answer.wav", encode_wav(samples), "audio/wav")},
                timeout=self.timeout_seconds,
            )
            reply = TranscriptionReply.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            # The cause is dropped because a ValidationError quotes the user's speech.
            raise TranscriptionUnavailableError(
                f"TRANSCRIPTION_URL failed with {type(error).__name__}"
            ) from None
        return join_texts(reply.text.split(BLANK_AUDIO_MARKER))
