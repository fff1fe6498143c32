"""Finishing an interview, and trying one of its answers again."""

import logging
from collections.abc import Sequence
from dataclasses import asdict, replace
from uuid import UUID

from gradlane.analysis.interview.types import CoachUnavailableError, InterviewFeedback, Turn
from gradlane.clock import get_now
from gradlane.dependencies import get_dependencies
from gradlane.errors import ApiError, ErrorCode, InvalidRequestError
from gradlane.extensions import db
from gradlane.models import AnswerRetry, InterviewSession, User
from gradlane.models.interviews import InterviewKind, InterviewStatus
from gradlane.models.plans import TaskKind
from gradlane.models.usage import UsageCounter
from gradlane.schemas.interviews import AnswerRetryRequest
from gradlane.services.activity import record_activity
from gradlane.services.idempotency import create_once
from gradlane.services.interviews.questions import build_coach_turn
from gradlane.services.interviews.sessions import ensure_active, get_interview, get_turn
from gradlane.services.usage import ensure_within_limit, increment_usage

logger = logging.getLogger(__name__)


def finish_interview(user: User, session_id: UUID) -> InterviewSession:
    """Rate the answers given so far. The row lock makes a concurrent call wait for this one's feedback."""
    session = get_interview(user, session_id, for_update=True)
    if session.status is InterviewStatus.COMPLETED:
        return session
    ensure_active(session)
    answered_turns = [turn for turn in session.turns if turn.answer is not None]
    if not answered_turns:
        raise InvalidRequestError("Answer at least one question first.")
    if session.kind is InterviewKind.MOCK:
        ensure_within_limit(user, UsageCounter.INTERVIEWS)

    feedback = request_feedback(session, [build_coach_turn(turn) for turn in answered_turns])
    session.turns = answered_turns
    complete_session(session, feedback)
    if session.kind is InterviewKind.MOCK:
        increment_usage(user, UsageCounter.INTERVIEWS)
    else:
        record_activity(user, TaskKind.DRILL)
    db.session.commit()
    return session


def request_feedback(session: InterviewSession, turns: Sequence[Turn]) -> InterviewFeedback:
    try:
        return get_dependencies().interview_coach.create_feedback(session.role, turns)
    except CoachUnavailableError as error:
        logger.warning("Feedback failed for session_id=%s: %s", session.id, error)
        raise ApiError(503, ErrorCode.FEEDBACK_UNAVAILABLE, "Feedback unavailable, try again") from error


def complete_session(session: InterviewSession, feedback: InterviewFeedback) -> None:
    for turn, answer_feedback in zip(session.turns, feedback.answers, strict=True):
        turn.feedback = asdict(answer_feedback)
    session.question_count = len(session.turns)
    session.rating = feedback.rating
    session.summary = feedback.summary
    session.rubric = [asdict(score) for score in feedback.rubric]
    session.limitations = feedback.limitations
    session.status = InterviewStatus.COMPLETED
    session.completed_at = get_now()


def retry_answer(
    user: User, session_id: UUID, turn_index: int, request: AnswerRetryRequest, idempotency_key: str | None
) -> InterviewSession:
    session = get_interview(user, session_id, for_update=True)
    create_once(user, AnswerRetry, idempotency_key, lambda: build_retry(session, turn_index, request))
    return session


def build_retry(session: InterviewSession, turn_index: int, request: AnswerRetryRequest) -> AnswerRetry:
    if session.status is not InterviewStatus.COMPLETED:
        raise InvalidRequestError("Finish the interview before you try an answer again.")
    turn = get_turn(session, turn_index)
    if turn.retries_left == 0:
        raise ApiError(409, ErrorCode.NO_RETRIES_LEFT, "You've already tried this answer again twice.")

    # A follow-up is rated together with the answer that prompted it.
    parent_turns = [build_coach_turn(session.turns[turn_index - 1])] if turn.is_follow_up else []
    retried_turn = replace(build_coach_turn(turn), answer=request.answer)
    feedback = request_feedback(session, [*parent_turns, retried_turn])
    retry = AnswerRetry(
        user_id=session.user_id,
        answer=request.answer,
        duration_seconds=request.duration_seconds,
        feedback=asdict(feedback.answers[-1]),
    )
    turn.retries.append(retry)
    return retry
