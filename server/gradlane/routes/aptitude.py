from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from gradlane.analysis.aptitude.written import load_written_questions
from gradlane.authentication import get_current_user
from gradlane.schemas.aptitude import (
    StartTestRequest,
    TestAnswersRequest,
    TestHistoryQuery,
    TestHistoryResponse,
    TestResultResponse,
    TestSessionResponse,
    TestSummaryResponse,
)
from gradlane.schemas.base import IdempotencyHeaders
from gradlane.services.aptitude import reports, sessions

blueprint = APIBlueprint("aptitude", __name__)


@blueprint.record_once
def preload_banks(_state: object) -> None:
    """Parse the banks at start-up, so that no user's first test waits for it."""
    load_written_questions()


@blueprint.post("/tests")
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(StartTestRequest, arg_name="body")
@blueprint.output(TestSessionResponse, status_code=201)
def start_test(body: StartTestRequest, headers: IdempotencyHeaders) -> TestSessionResponse:
    """Start a timed test and count it against the monthly limit."""
    return reports.build_session(sessions.start_test(get_current_user(), body, headers.idempotency_key))


@blueprint.get("/tests")
@blueprint.input(TestHistoryQuery, location="query", arg_name="query")
@blueprint.output(TestHistoryResponse)
def list_tests(query: TestHistoryQuery) -> TestHistoryResponse:
    """List finished tests, newest first."""
    return TestHistoryResponse.model_validate(reports.list_completed_tests(get_current_user(), query))


@blueprint.get("/tests/summary")
@blueprint.output(TestSummaryResponse)
def get_test_summary() -> TestSummaryResponse:
    """Return the pace, the user's results and any unfinished test of each type."""
    return TestSummaryResponse(types=reports.summarize_types(get_current_user()))


@blueprint.get("/tests/<uuid:test_id>")
@blueprint.output(TestSessionResponse)
def get_test(test_id: UUID) -> TestSessionResponse:
    """Return a test's questions, the answers so far and the time left."""
    return reports.build_session(reports.get_test(get_current_user(), test_id))


@blueprint.put("/tests/<uuid:test_id>/answers")
@blueprint.input(TestAnswersRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def save_test_answers(test_id: UUID, body: TestAnswersRequest) -> str:
    """Save answers so far. Items that the body omits keep their saved answers."""
    sessions.save_answers(get_current_user(), test_id, body.answers)
    return ""


@blueprint.post("/tests/<uuid:test_id>/finish")
@blueprint.input(TestAnswersRequest, arg_name="body")
@blueprint.output(TestResultResponse)
def finish_test(test_id: UUID, body: TestAnswersRequest) -> TestResultResponse:
    """Mark the test. Answers that arrive after the deadline count, and the result has `isLate`."""
    return reports.build_result(sessions.finish_test(get_current_user(), test_id, body.answers))


@blueprint.get("/tests/<uuid:test_id>/result")
@blueprint.output(TestResultResponse)
def get_test_result(test_id: UUID) -> TestResultResponse:
    """Return the result of a finished test, or 409 `test_not_finished`."""
    return reports.build_result(reports.get_test(get_current_user(), test_id))
