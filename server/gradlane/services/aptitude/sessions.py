"""Starts, saves and finishes aptitude tests. The deadline and the keys stay on the server."""

from datetime import timedelta
from random import Random
from uuid import UUID

from sqlalchemy import func, select

from gradlane.analysis.aptitude.marking import mark_answers
from gradlane.analysis.aptitude.numerical.generator import generate_questions
from gradlane.analysis.aptitude.numerical.templates import TOPICS
from gradlane.analysis.aptitude.questions import (
    EXTRA_TIME_PERCENT,
    SECONDS_PER_QUESTION,
    Answer,
    AptitudeType,
    Question,
)
from gradlane.analysis.aptitude.written import load_written_questions, select_questions
from gradlane.clock import get_now
from gradlane.errors import InvalidRequestError
from gradlane.extensions import db
from gradlane.models import AptitudeTest, SeenQuestions, User
from gradlane.models.plans import TaskKind
from gradlane.models.usage import UsageCounter
from gradlane.schemas.aptitude import StartTestRequest, TestAnswerRequest
from gradlane.services.activity import record_activity
from gradlane.services.records import acquire_transaction_lock, get_owned_record
from gradlane.services.usage import create_counted_record

# The app submits when its countdown ends, and that request needs time to arrive.
SUBMISSION_GRACE_PERIOD = timedelta(seconds=10)


def start_test(user: User, request: StartTestRequest, idempotency_key: str | None) -> AptitudeTest:
    if request.topic is not None and request.topic not in _list_topic_ids(request.type):
        raise InvalidRequestError(f"topic: not a topic of type={request.type}")
    return create_counted_record(
        user, UsageCounter.TESTS, AptitudeTest, idempotency_key, lambda: _build_test(user, request)
    )


def save_answers(user: User, test_id: UUID, answers: list[TestAnswerRequest]) -> None:
    """Replace the stored answers to these items. A save that arrives after the end changes nothing."""
    test = get_owned_record(AptitudeTest, test_id, user, for_update=True)
    if test.completed_at is None:
        _merge_answers(test, parse_questions(test), answers)
    db.session.commit()


def finish_test(user: User, test_id: UUID, answers: list[TestAnswerRequest]) -> AptitudeTest:
    """Mark the saved answers together with `answers`. Repeating the call returns the first result."""
    test = get_owned_record(AptitudeTest, test_id, user, for_update=True)
    if test.completed_at is None:
        questions = parse_questions(test)
        _record_previous_results(test)
        _merge_answers(test, questions, answers)
        _record_score(test, questions)
        record_activity(user, TaskKind.TEST, ref_id=test.type)
    db.session.commit()
    return test


def parse_questions(test: AptitudeTest) -> list[Question]:
    return [Question.model_validate(question) for question in test.questions]


def parse_answers(test: AptitudeTest) -> list[Answer]:
    return [Answer.model_validate(answer) for answer in test.answers]


def _list_topic_ids(test_type: AptitudeType) -> set[str]:
    if test_type is AptitudeType.NUMERICAL:
        return {topic.id for topic in TOPICS}
    return {question.topic for question in load_written_questions()[test_type]}


def _build_test(user: User, request: StartTestRequest) -> AptitudeTest:
    if request.type is AptitudeType.NUMERICAL:
        questions = generate_questions(request.question_count, request.topic, Random())
    else:
        questions = _take_written_questions(user, request)

    time_limit = timedelta(seconds=SECONDS_PER_QUESTION[request.type] * request.question_count)
    if request.has_extra_time:
        time_limit += time_limit * EXTRA_TIME_PERCENT / 100
    now = get_now()
    return AptitudeTest(
        user_id=user.id,
        type=request.type,
        question_count=request.question_count,
        has_extra_time=request.has_extra_time,
        questions=[question.model_dump() for question in questions],
        answers=[],
        started_at=now,
        deadline_at=now + time_limit,
    )


def _take_written_questions(user: User, request: StartTestRequest) -> list[Question]:
    # Two tests that start together must not draw the same questions.
    acquire_transaction_lock(f"seen-questions:{user.id}:{request.type}")
    seen = db.session.scalar(
        select(SeenQuestions).filter_by(user_id=user.id, type=request.type)
    ) or SeenQuestions(user_id=user.id, type=request.type, question_ids=[])
    selection = select_questions(
        load_written_questions()[request.type],
        request.question_count,
        set(seen.question_ids),
        request.topic,
        Random(),
    )
    seen.question_ids = sorted(selection.seen_ids)
    db.session.add(seen)
    return selection.questions


def _merge_answers(test: AptitudeTest, questions: list[Question], requests: list[TestAnswerRequest]) -> None:
    questions_by_id = {question.id: question for question in questions}
    answers = {answer.item_id: answer for answer in parse_answers(test)}
    for request in requests:
        _validate_answer(request, questions_by_id.get(request.item_id))
        answers[request.item_id] = Answer.model_validate(request, from_attributes=True)
    test.answers = [answer.model_dump() for answer in answers.values()]


def _validate_answer(answer: TestAnswerRequest, question: Question | None) -> None:
    if question is None:
        raise InvalidRequestError("answers: itemId is not an item of this test")
    indices = [index for index in (answer.answer_index, answer.least_index) if index is not None]
    if any(index >= len(question.options) for index in indices):
        raise InvalidRequestError(f"answers: itemId={question.id} has only {len(question.options)} options")
    if answer.least_index is not None and question.least_index is None:
        raise InvalidRequestError(f"answers: itemId={question.id} takes no leastIndex")
    if len(set(indices)) < len(indices):
        raise InvalidRequestError(f"answers: answerIndex and leastIndex of itemId={question.id} must differ")


def _record_previous_results(test: AptitudeTest) -> None:
    completed = select(AptitudeTest.percentage).where(
        AptitudeTest.user_id == test.user_id,
        AptitudeTest.type == test.type,
        AptitudeTest.completed_at.is_not(None),
    )
    latest = completed.order_by(AptitudeTest.completed_at.desc()).limit(1)
    best = completed.with_only_columns(func.max(AptitudeTest.percentage))
    test.previous_percentage, test.previous_best_percentage = db.session.execute(
        select(latest.scalar_subquery(), best.scalar_subquery())
    ).one()


def _record_score(test: AptitudeTest, questions: list[Question]) -> None:
    now = get_now()
    test.completed_at = now
    test.is_late = now > test.deadline_at + SUBMISSION_GRACE_PERIOD
    test.seconds_used = round((min(now, test.deadline_at) - test.started_at).total_seconds())
    test.correct_count = sum(marked.is_correct for marked in mark_answers(questions, parse_answers(test)))
    test.percentage = round(100 * test.correct_count / test.question_count)
