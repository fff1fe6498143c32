"""Read-only views of a user's tests: the running session, the result, the history and the summary."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import defer

from gradlane.analysis.aptitude.marking import calculate_topic_accuracies, mark_answers
from gradlane.analysis.aptitude.questions import EXTRA_TIME_PERCENT, SECONDS_PER_QUESTION, AptitudeType
from gradlane.clock import get_now
from gradlane.errors import ApiError, ErrorCode
from gradlane.extensions import db
from gradlane.models import AptitudeTest, User
from gradlane.schemas.aptitude import (
    TestHistoryQuery,
    TestRecordResponse,
    TestResultResponse,
    TestScoreResponse,
    TestSessionResponse,
    TestTypeSummaryResponse,
)
from gradlane.services.aptitude.sessions import parse_answers, parse_questions
from gradlane.services.pagination import Page, fetch_page
from gradlane.services.records import get_owned_record

WITHOUT_CONTENT = (defer(AptitudeTest.questions), defer(AptitudeTest.answers))


def get_test(user: User, test_id: UUID) -> AptitudeTest:
    return get_owned_record(AptitudeTest, test_id, user)


def build_session(test: AptitudeTest) -> TestSessionResponse:
    return TestSessionResponse.model_validate(
        {
            **dict(TestRecordResponse.model_validate(test)),
            "seconds_left": max(0, (test.deadline_at - get_now()).total_seconds()),
            "items": test.questions,
            "answers": test.answers,
        }
    )


def build_result(test: AptitudeTest) -> TestResultResponse:
    if test.completed_at is None:
        raise ApiError(409, ErrorCode.TEST_NOT_FINISHED, "Finish the test to see its answers.")
    score = TestScoreResponse.model_validate(test)
    review = mark_answers(parse_questions(test), parse_answers(test))
    topics = calculate_topic_accuracies(review)
    previous, previous_best = test.previous_percentage, test.previous_best_percentage
    return TestResultResponse.model_validate(
        {
            **dict(score),
            "percentage_change": None if previous is None else score.percentage - previous,
            "is_best": previous_best is not None and score.percentage > previous_best,
            "review": review,
            "topics": topics,
            "weakest_topic": topics[0] if score.correct < score.questions else None,
        }
    )


def list_completed_tests(user: User, query: TestHistoryQuery) -> Page[AptitudeTest]:
    statement = select(AptitudeTest).where(
        AptitudeTest.user_id == user.id, AptitudeTest.completed_at.is_not(None)
    )
    if query.type is not None:
        statement = statement.where(AptitudeTest.type == query.type)
    return fetch_page(
        statement.options(*WITHOUT_CONTENT), query, [AptitudeTest.completed_at, AptitudeTest.id]
    )


def summarize_types(user: User) -> list[TestTypeSummaryResponse]:
    """Return one summary for every type, whether or not the user has tried it."""
    rows = db.session.execute(
        select(
            AptitudeTest.type,
            func.count(),
            func.max(AptitudeTest.percentage),
            func.round(100 * func.sum(AptitudeTest.correct_count) / func.sum(AptitudeTest.question_count)),
        )
        .where(AptitudeTest.user_id == user.id, AptitudeTest.completed_at.is_not(None))
        .group_by(AptitudeTest.type)
    )
    totals = {test_type: (count, best, accuracy) for test_type, count, best, accuracy in rows}
    unfinished_tests = _find_unfinished_tests(user)
    summaries = []
    for test_type in AptitudeType:
        completed_count, best_percentage, accuracy_percentage = totals.get(test_type, (0, None, None))
        summaries.append(
            TestTypeSummaryResponse(
                type=test_type,
                seconds_per_question=SECONDS_PER_QUESTION[test_type],
                extra_time_percent=EXTRA_TIME_PERCENT,
                completed_count=completed_count,
                best_percentage=best_percentage,
                accuracy_percentage=accuracy_percentage,
                unfinished_test=unfinished_tests.get(test_type),
            )
        )
    return summaries


def _find_unfinished_tests(user: User) -> dict[AptitudeType, TestRecordResponse]:
    """Return the newest of each type. One past its deadline stays open: a device may hold its answers."""
    tests = db.session.scalars(
        select(AptitudeTest)
        .where(AptitudeTest.user_id == user.id, AptitudeTest.completed_at.is_(None))
        .order_by(AptitudeTest.started_at)
        .options(*WITHOUT_CONTENT)
    )
    return {test.type: TestRecordResponse.model_validate(test) for test in tests}
