from uuid import uuid4

import pytest

from tests.applications.factories import build_application, format_time, put_applications
from tests.cv.factories import upload_cv
from tests.interviews.support import RecordingCoach, post_interview, start_interview
from tests.roles.factories import create_role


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


def test_questions_for_role_use_its_title_and_advert(client, coach):
    role = create_role(title="Audit Associate", description="You will audit charities using Excel.")

    session = start_interview(client, roleId=str(role.id))

    assert session["role"] == coach.question_request.target_role == "Audit Associate"
    assert coach.question_request.advert_text == "You will audit charities using Excel."


def test_unknown_role_returns_404(client):
    assert post_interview(client, roleId=str(uuid4())).status_code == 404


def test_questions_for_application_use_its_roles_advert(client, coach):
    role = create_role(description="You will audit charities using Excel.")
    application = build_application(roleId=str(role.id))
    put_applications(client, application)

    start_interview(client, applicationId=application["id"])

    assert coach.question_request.advert_text == "You will audit charities using Excel."


@pytest.mark.parametrize("role_id", [None, "not-a-uuid", "00000000-0000-4000-8000-000000000000"])
def test_application_without_known_role_uses_its_title(client, role_id):
    application = build_application(title="Trainee Solicitor", roleId=role_id)
    put_applications(client, application)

    assert start_interview(client, applicationId=application["id"])["role"] == "Trainee Solicitor"


def test_deleted_application_returns_404(client):
    application = build_application(deletedAt=format_time())
    put_applications(client, application)

    assert post_interview(client, applicationId=application["id"]).status_code == 404
