import pytest
from sqlalchemy import select

from gradlane.errors import InvalidRequestError
from gradlane.models import User
from gradlane.schemas.base import PageQuery
from gradlane.services.pagination import encode_cursor, fetch_page
from tests.factories import create_user


@pytest.mark.usefixtures("app", "clock")
@pytest.mark.parametrize("descending", [True, False])
def test_pages_cover_rows_with_equal_times_once_in_order(descending):
    user_ids = sorted((create_user().id for _ in range(4)), reverse=descending)
    sort_columns = [User.created_at, User.id]

    first_page = fetch_page(select(User), PageQuery(limit=2), sort_columns, descending=descending)
    second_query = PageQuery(limit=2, cursor=first_page.next_cursor)
    second_page = fetch_page(select(User), second_query, sort_columns, descending=descending)

    assert [user.id for user in [*first_page.items, *second_page.items]] == user_ids
    assert second_page.next_cursor is None


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize("cursor", ["!", "é", "Nw==", *map(encode_cursor, [[], [1], ["a", "b"], ["\0"]])])
def test_invalid_cursor_is_refused(cursor):
    with pytest.raises(InvalidRequestError):
        fetch_page(select(User), PageQuery(cursor=cursor), [User.email])


@pytest.mark.parametrize(("revision", "expected_status"), [(2**40, 200), (2**63, 422)])
def test_cursor_beyond_range_of_its_column_is_no_server_error(client, revision, expected_status):
    response = client.get("/applications", query_string={"cursor": encode_cursor([revision])})

    assert response.status_code == expected_status
