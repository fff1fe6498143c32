"""Chooses a mock interview's questions and puts them to the user one at a time."""

import secrets
from dataclasses import asdict

from pydantic import TypeAdapter
from sqlalchemy import func, select

from gradlane.analysis.cv.document import SectionName
from gradlane.analysis.interview.types import CoachUnavailableError, Question, QuestionRequest, Turn
from gradlane.dependencies import get_dependencies
from gradlane.errors import ApiError, ErrorCode
from gradlane.extensions import db
from gradlane.models import InterviewSession, InterviewTurn, User
from gradlane.services.cv_scans import find_latest_scan
from gradlane.services.interviews.targets import InterviewTarget

QUESTION_ADAPTER = TypeAdapter(Question)


def select_questions(user: User, target: InterviewTarget, question_count: int) -> list[Question]:
    request = QuestionRequest(
        target_role=target.title,
        question_count=question_count,
        seed=secrets.randbits(32),
        cv_experience_lines=list_cv_experience_lines(user),
        cv_skills=user.profile.skills if user.profile else (),
        advert_text=target.advert_text,
        asked_question_ids=list_asked_question_ids(user),
    )
    try:
        return get_dependencies().interview_coach.select_questions(request)
    except CoachUnavailableError as error:
        message = "We couldn't prepare your questions. Try again."
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message) from error


def list_cv_experience_lines(user: User) -> list[str]:
    scan = find_latest_scan(user)
    sections = scan.sections if scan else []
    text = "".join(section["text"] for section in sections if section["name"] == SectionName.EXPERIENCE)
    return text.splitlines()


def list_asked_question_ids(user: User) -> list[str]:
    """Return each id once, least recently asked first."""
    statement = (
        select(InterviewTurn.question_id)
        .where(InterviewTurn.user_id == user.id)
        .group_by(InterviewTurn.question_id)
        .order_by(func.max(InterviewTurn.created_at))
    )
    return list(db.session.scalars(statement))


def plan_questions(session: InterviewSession, questions: list[Question]) -> None:
    session.planned_questions = [asdict(question) for question in questions]
    session.question_count = len(questions)
    append_turn(session, questions[0])


def ask_next_question(session: InterviewSession) -> None:
    """Append a follow-up to the last answer, or else the next planned question, while there is room."""
    if len(session.turns) == session.question_count:
        return
    follow_up = None
    if session.allows_follow_ups:
        follow_up = get_dependencies().interview_coach.create_follow_up(build_coach_turn(session.turns[-1]))
    # A user who leaves the same gap in every answer is asked about it once.
    if follow_up and any(turn.question == follow_up.text for turn in session.turns):
        follow_up = None
    planned_index = sum(not turn.is_follow_up for turn in session.turns)
    planned_question = QUESTION_ADAPTER.validate_python(session.planned_questions[planned_index])
    append_turn(session, follow_up or planned_question)


def append_turn(session: InterviewSession, question: Question) -> None:
    turn = InterviewTurn(
        user_id=session.user_id,
        index=len(session.turns),
        question_id=question.id,
        question=question.text,
        question_type=question.type,
        label=question.label,
        is_follow_up=question.is_follow_up,
        retries=[],
    )
    session.turns.append(turn)


def build_coach_turn(turn: InterviewTurn) -> Turn:
    question = Question(turn.question_id, turn.question, turn.question_type, turn.label, turn.is_follow_up)
    return Turn(question, turn.answer or "")
