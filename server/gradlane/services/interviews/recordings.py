"""Transcribes an uploaded answer. Only its duration is stored."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO
from uuid import UUID

from sqlalchemy import update

from gradlane.clients.transcription.audio import (
    AudioTooLongError,
    UnreadableAudioError,
    get_duration_seconds,
)
from gradlane.clients.transcription.decoder_process import decode_upload
from gradlane.clients.transcription.transcriber import TranscriptionUnavailableError
from gradlane.dependencies import get_dependencies
from gradlane.errors import ApiError, ErrorCode
from gradlane.extensions import db
from gradlane.models import InterviewTurn, User
from gradlane.services.interviews.sessions import get_interview

logger = logging.getLogger(__name__)


@contextmanager
def translate_transcription_errors() -> Iterator[None]:
    try:
        yield
    except UnreadableAudioError as error:
        message = "We couldn't read that recording. Send WAV, m4a or WebM audio."
        raise ApiError(415, ErrorCode.UNSUPPORTED_MEDIA_TYPE, message) from error
    except AudioTooLongError as error:
        raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, "A recording can last up to 3 minutes.") from error
    except TranscriptionUnavailableError as error:
        # A log record that held the exception would keep its frames, and so the audio, in memory.
        logger.warning("Transcription failed: %s", str(error))
        message = "We couldn't turn your recording into text. Try again, or type your answer."
        raise ApiError(503, ErrorCode.TRANSCRIPTION_UNAVAILABLE, message) from error


def transcribe_recording(user: User, session_id: UUID, file: IO[bytes]) -> str:
    get_interview(user, session_id)
    # Returns the connection to the pool for the seconds that recognition takes.
    db.session.commit()
    with translate_transcription_errors():
        samples = decode_upload(file.read())
        transcript = get_dependencies().transcriber.transcribe_samples(samples)
    if not transcript:
        message = "We didn't hear anything. Check your microphone and try again."
        raise ApiError(422, ErrorCode.NOTHING_HEARD, message)

    db.session.execute(
        update(InterviewTurn)
        .filter_by(session_id=session_id, answer=None)
        .values(duration_seconds=get_duration_seconds(samples))
    )
    db.session.commit()
    return transcript
