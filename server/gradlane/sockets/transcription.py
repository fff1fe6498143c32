"""Live transcription. The app waits for each acknowledgement before it sends more audio.

`transcription:start` takes the sample rate and `transcription:audio` takes 16-bit little-endian mono PCM.
Each is acknowledged with `{finalText, partialText}` or `{code}`. `transcription:stop` discards the recording.
The recording lives in the connection's session, so a disconnect discards its audio too.
"""

from flask import session
from limits import parse
from redis import RedisError

from gradlane.clients.transcription.live import LiveTranscript, LiveTranscription
from gradlane.dependencies import get_dependencies
from gradlane.errors import ApiError, ErrorCode
from gradlane.extensions import MODEL_RATE_LIMIT, limiter
from gradlane.models import User
from gradlane.services.interviews.recordings import translate_transcription_errors
from gradlane.sockets.connection import get_socket_user

SESSION_KEY = "transcription"
SAMPLE_RATES = range(8_000, 48_001)
BYTES_PER_SAMPLE = 2
START_RATE_LIMIT = parse(MODEL_RATE_LIMIT)

Acknowledgement = dict[str, str]


def acknowledge_transcript(transcript: LiveTranscript) -> Acknowledgement:
    return {"finalText": transcript.final_text, "partialText": transcript.partial_text}


def consume_recording_quota(user: User) -> bool:
    """Return False past START_RATE_LIMIT. Flask-Limiter's decorators apply only to HTTP routes."""
    try:
        return not limiter.enabled or limiter.limiter.hit(START_RATE_LIMIT, SESSION_KEY, str(user.id))
    except RedisError:
        # An outage of Redis must not stop interviews.
        return True


def start_transcription(sample_rate: object = None) -> Acknowledgement:
    if not isinstance(sample_rate, int) or sample_rate not in SAMPLE_RATES:
        return {"code": ErrorCode.INVALID_REQUEST}
    try:
        user = get_socket_user()
    except ApiError as error:
        return {"code": error.code}
    if not consume_recording_quota(user):
        return {"code": ErrorCode.RATE_LIMITED}
    session[SESSION_KEY] = LiveTranscription(get_dependencies().transcriber, sample_rate)
    return acknowledge_transcript(LiveTranscript("", ""))


def transcribe_audio(pcm: object = None) -> Acknowledgement:
    # The recording is put back only on success, so any failure discards its audio.
    transcription: LiveTranscription | None = session.pop(SESSION_KEY, None)
    if transcription is None or not isinstance(pcm, bytes) or not pcm or len(pcm) % BYTES_PER_SAMPLE:
        return {"code": ErrorCode.INVALID_REQUEST}
    try:
        with translate_transcription_errors():
            transcript = transcription.add_audio(pcm)
    except ApiError as error:
        return {"code": error.code}
    session[SESSION_KEY] = transcription
    return acknowledge_transcript(transcript)


def stop_transcription() -> None:
    session.pop(SESSION_KEY, None)
