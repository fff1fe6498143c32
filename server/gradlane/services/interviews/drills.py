"""The daily drill: one free question for each of the user's local days."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import select

from gradlane.analysis.interview.selection import select_drill_question
from gradlane.extensions import db
from gradlane.models import InterviewSession, User
from gradlane.models.interviews import InterviewKind, InterviewMode
from gradlane.services.interviews.questions import plan_questions
from gradlane.services.interviews.targets import get_target_role
from gradlane.services.profiles import get_local_date
from gradlane.services.records import acquire_transaction_lock


@dataclass(frozen=True)
class Drill:
    date: date
    question: str
    label: str
    # None until the user starts the drill.
    session: InterviewSession | None


def get_drill(user: User) -> Drill:
    local_date = get_local_date(user)
    session = find_drill_session(user, local_date)
    if session is not None:
        return Drill(local_date, session.turns[0].question, session.turns[0].label, session)
    question = select_drill_question(str(user.id), local_date)
    return Drill(local_date, question.text, question.label, None)


def find_drill_session(user: User, local_date: date) -> InterviewSession | None:
    return db.session.scalar(select(InterviewSession).filter_by(user_id=user.id, drill_date=local_date))


def start_drill(user: User, mode: InterviewMode) -> InterviewSession:
    """Return today's drill session, whatever its status. The first call of the day creates it."""
    local_date = get_local_date(user)
    acquire_transaction_lock(f"drill:{user.id}")
    session = find_drill_session(user, local_date)
    if session is None:
        session = InterviewSession(
            user_id=user.id,
            kind=InterviewKind.DRILL,
            mode=mode,
            role=get_target_role(user),
            drill_date=local_date,
            allows_follow_ups=False,
        )
        plan_questions(session, [select_drill_question(str(user.id), local_date)])
        db.session.add(session)
    db.session.commit()
    return session
