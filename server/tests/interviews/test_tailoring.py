import pytest

from tests.cv.factories import upload_cv
from tests.interviews.support import RecordingCoach, start_interview


@pytest.fixture
def coach(override_dependencies):
    coach = RecordingCoach()
    override_dependencies(interview_coach=coach)
    return coach


def test_questions_use_target_role_and_latest_cv(client, coach):
    sections = {section["name"]: section["text"] for section in upload_cv(client).json["sections"]}

    start_interview(client)

    assert coach.question_request.target_role == "Data Analyst"
    assert coach.question_request.cv_experience_lines == sections["experience"].splitlines()
