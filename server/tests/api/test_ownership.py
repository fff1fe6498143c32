import pytest

from tests.api.support import (
    OPERATIONS,
    call_operation,
    create_application,
    create_path_parameters,
    list_body_fields,
    list_parameter_names,
)
from tests.applications.factories import build_application, build_round, edit_application, put_applications
from tests.aptitude.support import build_correct_answers, save_answers, start_test
from tests.interviews.support import post_interview

# Every user may read every role.
SHARED_ID_NAMES = {"role_id", "roleId"}
OWNED_PATH_OPERATIONS = [
    name for name in OPERATIONS if set(list_parameter_names(name, "path")) - SHARED_ID_NAMES
]


def export_records(client):
    return client.get("/me/export").json["records"]


@pytest.mark.parametrize("operation_name", OWNED_PATH_OPERATIONS)
def test_path_id_works_only_for_its_owner(client, elite_client, operation_name):
    path_parameters = create_path_parameters(client, operation_name)
    expected_records = export_records(client)

    response = call_operation(elite_client, operation_name, path_parameters)

    assert (response.status_code, response.json["code"]) == (404, "not_found")
    assert export_records(client) == expected_records
    assert call_operation(client, operation_name, path_parameters).status_code in (200, 201, 204)


def test_every_id_in_a_body_or_query_has_a_test_in_this_module():
    fields = {
        (name, ".".join(map(str, path)))
        for name in OPERATIONS
        for path in [*list_body_fields(name), *zip(list_parameter_names(name, "query"), strict=True)]
        if str(path[-1]).endswith(("id", "Id")) and path[-1] not in SHARED_ID_NAMES
    }

    assert fields == {
        ("POST /interviews", "applicationId"),
        ("POST /tests/{test_id}/finish", "answers.0.itemId"),
        ("PUT /applications", "items.0.changeId"),
        ("PUT /applications", "items.0.id"),
        ("PUT /applications", "items.0.rounds.0.id"),
        ("PUT /tests/{test_id}/answers", "answers.0.itemId"),
    }


def test_interview_for_application_of_another_user_returns_404(client, elite_client):
    application = create_application(client)

    assert post_interview(elite_client, applicationId=application["id"]).status_code == 404


def test_edit_of_application_of_another_user_is_rejected(client, elite_client):
    application = create_application(client)
    expected_records = export_records(client)

    result = put_applications(elite_client, edit_application(application, notes="Changed")).json

    assert (result["items"], result["rejected"][0]["code"]) == ([], "not_found")
    assert export_records(client) == expected_records


def test_round_id_and_change_id_of_another_user_name_new_records(client, elite_client):
    [interview_round] = create_application(client, changeId="change")["rounds"]
    expected_records = export_records(client)
    application = build_application(changeId="change", rounds=[build_round(id=interview_round["id"])])

    result = put_applications(elite_client, application).json

    assert [item["id"] for item in result["items"]] == [application["id"]]
    assert export_records(client) == expected_records


def test_answers_to_items_of_another_user_leave_their_test_unchanged(client, elite_client):
    answers = build_correct_answers(start_test(client))
    expected_records = export_records(client)

    save_answers(elite_client, start_test(elite_client, "verbal"), answers)

    assert export_records(client) == expected_records


def test_idempotency_key_of_another_user_creates_a_new_record(client, elite_client):
    headers = {"Idempotency-Key": "key"}

    sessions = [post_interview(each_client, headers).json for each_client in (client, elite_client)]

    assert sessions[0]["id"] != sessions[1]["id"]
