from tests.roles.factories import create_role
from tests.sponsors.factories import (
    build_numbered_rows,
    build_row,
    build_rows,
    load_register,
    search_sponsors,
)
from tests.support import record_queries


def get_detail(client, name, town="Leeds"):
    return client.get("/sponsors/detail", query_string={"name": name, "town": town})


def test_detail_lists_roles_advertised_under_brand(client):
    load_register(build_rows("PricewaterhouseCoopers LLP"))
    create_role(
        company="PwC UK", title="Audit Associate", location="York", company_url="https://example.com/"
    )
    create_role(company="Northbank")

    detail = get_detail(client, "PricewaterhouseCoopers LLP").json

    assert [role["title"] for role in detail["roles"]] == ["Audit Associate"]
    assert (detail["websiteUrl"], detail["hiringLocations"]) == ("https://example.com/", ["York"])


def test_detail_tells_namesakes_apart_by_town(client):
    load_register([build_row("Park Surgery", "Bath"), build_row("Park Surgery", "Hull", route="Scale-up")])

    assert get_detail(client, "Park Surgery", "Hull").json["routes"] == ["Scale-up"]


def test_unlisted_organisation_returns_404(client):
    load_register(build_rows("Acme Ltd"))

    assert get_detail(client, "Acme Ltd", "York").status_code == 404


def test_search_result_counts_open_roles_only(client, clock):
    load_register(build_rows("Acme Ltd"))
    clock.set("2027-01-10T12:00:00Z")
    create_role(company="Acme", title="Analyst")
    create_role(company="Acme", title="Engineer", closes_at="2027-01-11")
    clock.advance(days=3)

    assert [item["openRoleCount"] for item in search_sponsors(client, "acme")["items"]] == [1]


def test_query_count_does_not_grow_with_page_size(client):
    load_register(build_numbered_rows(60))

    with record_queries() as small_page_queries:
        search_sponsors(client, "company", limit=2)
    with record_queries() as large_page_queries:
        search_sponsors(client, "company", limit=50)

    assert len(large_page_queries) == len(small_page_queries)
