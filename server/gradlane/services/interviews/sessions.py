"""Starting, answering, abandoning and listing interviews."""

from uuid import UUID

from sqlalchemy import select, update

from gradlane.analysis.interview.classification import create_custom_question
from gradlane.errors import ApiError, ErrorCode, InvalidRequestError
from gradlane.extensions import db
from gradlane.models import InterviewSession, InterviewTurn, User
from gradlane.models.interviews import InterviewKind, InterviewStatus
from gradlane.models.usage import UsageCounter
from gradlane.schemas.interviews import InterviewListQuery, InterviewRequest, TurnRequest
from gradlane.services.idempotency import create_once
from gradlane.services.interviews.drills import start_drill
from gradlane.services.interviews.questions import ask_next_question, plan_questions, select_questions
from gradlane.services.interviews.targets import get_interview_target
from gradlane.services.pagination import Page, fetch_page
from gradlane.services.records import acquire_transaction_lock, get_owned_record
from gradlane.services.usage import ensure_within_limit

DEFAULT_QUESTION_COUNT = 5


def start_interview(user: User, options: InterviewRequest, idempotency_key: str | None) -> InterviewSession:
    if options.kind is InterviewKind.DRILL:
        return start_drill(user, options.mode)
    return create_once(user, InterviewSession, idempotency_key, lambda: build_mock_interview(user, options))


def build_mock_interview(user: User, options: InterviewRequest) -> InterviewSession:
    ensure_within_limit(user, UsageCounter.INTERVIEWS)
    target = get_interview_target(user, options)
    if options.custom_questions:
        questions = [create_custom_question(text) for text in options.custom_questions]
    else:
        question_count = options.question_count or DEFAULT_QUESTION_COUNT
        questions = select_questions(user, target, question_count)

    abandon_active_mock_interview(user)
    session = InterviewSession(
        user_id=user.id,
        kind=InterviewKind.MOCK,
        mode=options.mode,
        role=target.title,
        allows_follow_ups=not options.custom_questions,
    )
    plan_questions(session, questions)
    return session


def abandon_active_mock_interview(user: User) -> None:
    acquire_transaction_lock(f"mock-interview:{user.id}")
    db.session.execute(
        update(InterviewSession)
        .filter_by(user_id=user.id, kind=InterviewKind.MOCK, status=InterviewStatus.ACTIVE)
        .values(status=InterviewStatus.ABANDONED)
    )


def get_interview(user: User, session_id: UUID, *, for_update: bool = False) -> InterviewSession:
    return get_owned_record(InterviewSession, session_id, user, for_update=for_update)


def list_interviews(user: User, query: InterviewListQuery) -> Page[InterviewSession]:
    filters = query.model_dump(include={"kind", "status"}, exclude_none=True)
    statement = select(InterviewSession).filter_by(user_id=user.id, **filters)
    return fetch_page(statement, query, [InterviewSession.created_at, InterviewSession.id])


def ensure_active(session: InterviewSession) -> None:
    if session.status is not InterviewStatus.ACTIVE:
        raise ApiError(409, ErrorCode.INTERVIEW_ENDED, "This interview has ended.")


def save_answer(
    user: User, session_id: UUID, request: TurnRequest, idempotency_key: str | None
) -> InterviewSession:
    if request.answer is None:
        raise InvalidRequestError("answer: required unless audio is uploaded")
    session = get_interview(user, session_id, for_update=True)
    create_once(user, InterviewTurn, idempotency_key, lambda: apply_answer(session, request))
    return session


def apply_answer(session: InterviewSession, request: TurnRequest) -> InterviewTurn:
    ensure_active(session)
    turn = session.pending_turn if request.turn_index is None else get_turn(session, request.turn_index)
    if turn is None:
        raise ApiError(409, ErrorCode.INTERVIEW_ENDED, "You've answered every question.")
    is_pending = turn.answer is None
    turn.answer = request.answer
    if "duration_seconds" in request.model_fields_set:
        turn.duration_seconds = request.duration_seconds
    session.mode = request.mode or session.mode
    if is_pending:
        ask_next_question(session)
    return turn


def get_turn(session: InterviewSession, turn_index: int) -> InterviewTurn:
    if turn_index >= len(session.turns):
        raise InvalidRequestError(f"turnIndex: {turn_index} is not below turn count {len(session.turns)}")
    return session.turns[turn_index]


def abandon_interview(user: User, session_id: UUID) -> InterviewSession:
    session = get_interview(user, session_id, for_update=True)
    if session.kind is InterviewKind.DRILL:
        raise InvalidRequestError("A drill stays open until it is finished.")
    if session.status is InterviewStatus.ACTIVE:
        session.status = InterviewStatus.ABANDONED
    db.session.commit()
    return session
