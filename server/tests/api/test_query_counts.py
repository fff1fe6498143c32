import pytest

from tests.api.support import OPERATIONS, create_application, create_review, list_parameter_names
from tests.aptitude.support import complete_test
from tests.cv.factories import upload_cv
from tests.interviews.support import CUSTOM_QUESTIONS, complete_interview
from tests.roles.factories import create_role
from tests.sponsors.factories import build_numbered_rows, load_register
from tests.support import record_queries

PATHS_THAT_NEED_A_QUERY = {"/sponsors/check", "/sponsors/detail"}
COLLECTION_PATHS = sorted(
    {
        name.removeprefix("GET ")
        for name in OPERATIONS
        if name.startswith("GET ") and not list_parameter_names(name, "path")
    }
    - PATHS_THAT_NEED_A_QUERY
)


def create_rows(client, indexes):
    load_register(build_numbered_rows(indexes.stop))
    for index in indexes:
        role = create_role(company=f"Company {index:04} Ltd")
        create_application(client, roleId=str(role.id))
        create_review(client)
        upload_cv(client)
        complete_test(client)
        complete_interview(client, customQuestions=CUSTOM_QUESTIONS)


def count_queries(client, path):
    # The first call may build the day's plan.
    client.get(path)
    with record_queries() as statements:
        response = client.get(path)
    assert response.status_code == 200, path
    return len(statements)


@pytest.mark.usefixtures("clock")
def test_query_count_of_every_collection_is_independent_of_row_count(elite_client):
    create_rows(elite_client, range(2))
    expected_counts = {path: count_queries(elite_client, path) for path in COLLECTION_PATHS}

    create_rows(elite_client, range(2, 5))

    assert {path: count_queries(elite_client, path) for path in COLLECTION_PATHS} == expected_counts
