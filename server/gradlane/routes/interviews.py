from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from gradlane.authentication import get_current_user
from gradlane.extensions import MODEL_RATE_LIMIT, limiter
from gradlane.routes.limits import get_user_key, limit_body_size
from gradlane.schemas.base import IdempotencyHeaders
from gradlane.schemas.interviews import (
    AnswerRetryRequest,
    DrillResponse,
    InterviewListQuery,
    InterviewListResponse,
    InterviewRequest,
    InterviewResponse,
    TurnRequest,
)
from gradlane.services.interviews import drills, feedback, recordings, sessions

# Three minutes of 48 kHz stereo WAV is 33 MiB.
MAX_AUDIO_BYTES = 35 * 1024 * 1024

blueprint = APIBlueprint("interviews", __name__)


def is_text_answer() -> bool:
    return request.mimetype != "multipart/form-data"


@blueprint.post("/interviews")
@limiter.limit(MODEL_RATE_LIMIT, key_func=get_user_key)
@blueprint.input(InterviewRequest, arg_name="body")
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.output(InterviewResponse, status_code=201)
def start_interview(body: InterviewRequest, headers: IdempotencyHeaders) -> InterviewResponse:
    """Start a mock interview, which abandons any active one, or start or return today's drill."""
    session = sessions.start_interview(get_current_user(), body, headers.idempotency_key)
    return InterviewResponse.model_validate(session)


@blueprint.get("/interviews")
@blueprint.input(InterviewListQuery, location="query", arg_name="query")
@blueprint.output(InterviewListResponse)
def list_interviews(query: InterviewListQuery) -> InterviewListResponse:
    """List mock interviews and drills, newest first."""
    return InterviewListResponse.model_validate(sessions.list_interviews(get_current_user(), query))


@blueprint.get("/interviews/drill")
@blueprint.output(DrillResponse)
def get_drill() -> DrillResponse:
    """Get today's drill question, and its session if it has been started."""
    return DrillResponse.model_validate(drills.get_drill(get_current_user()))


@blueprint.get("/interviews/<uuid:session_id>")
@blueprint.output(InterviewResponse)
def get_interview(session_id: UUID) -> InterviewResponse:
    """Get an interview, to resume it or to read its feedback."""
    return InterviewResponse.model_validate(sessions.get_interview(get_current_user(), session_id))


@blueprint.post("/interviews/<uuid:session_id>/turn")
@limiter.limit(MODEL_RATE_LIMIT, key_func=get_user_key, exempt_when=is_text_answer)
@limit_body_size(MAX_AUDIO_BYTES)
@blueprint.input(TurnRequest, location="json_or_form", arg_name="body")
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.output(InterviewResponse)
def submit_turn(session_id: UUID, body: TurnRequest, headers: IdempotencyHeaders) -> InterviewResponse:
    """Store an `answer` and ask the next question, or return the `transcript` of uploaded `audio`."""
    user = get_current_user()
    audio = request.files.get("audio")
    if audio is None:
        session = sessions.save_answer(user, session_id, body, headers.idempotency_key)
        return InterviewResponse.model_validate(session)
    transcript = recordings.transcribe_recording(user, session_id, audio.stream)
    response = InterviewResponse.model_validate(sessions.get_interview(user, session_id))
    return response.model_copy(update={"transcript": transcript})


@blueprint.post("/interviews/<uuid:session_id>/finish")
@blueprint.output(InterviewResponse)
def finish_interview(session_id: UUID) -> InterviewResponse:
    """Rate the answers given so far and count a mock interview. Repeating it returns the same feedback."""
    return InterviewResponse.model_validate(feedback.finish_interview(get_current_user(), session_id))


@blueprint.post("/interviews/<uuid:session_id>/abandon")
@blueprint.output(InterviewResponse)
def abandon_interview(session_id: UUID) -> InterviewResponse:
    """End a mock interview with no feedback and no usage."""
    return InterviewResponse.model_validate(sessions.abandon_interview(get_current_user(), session_id))


@blueprint.post("/interviews/<uuid:session_id>/turns/<int:turn_index>/retries")
@blueprint.input(AnswerRetryRequest, arg_name="body")
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.output(InterviewResponse, status_code=201)
def retry_answer(
    session_id: UUID, turn_index: int, body: AnswerRetryRequest, headers: IdempotencyHeaders
) -> InterviewResponse:
    """Rate another attempt at one answer of a completed interview."""
    session = feedback.retry_answer(get_current_user(), session_id, turn_index, body, headers.idempotency_key)
    return InterviewResponse.model_validate(session)
