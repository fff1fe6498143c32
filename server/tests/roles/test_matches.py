from itertools import product
from uuid import uuid4

import pytest

from gradlane.clients.role_feeds.feed import Feed
from gradlane.models.accounts import VisaRoute
from gradlane.services import match_ranking
from gradlane.services.matches import list_top_matches
from gradlane.services.pagination import encode_cursor
from gradlane.services.role_import import import_feed
from tests.factories import create_user
from tests.roles.factories import build_raw_posting, create_role, list_match_values, list_matches
from tests.sponsors.factories import build_row, load_register
from tests.support import record_queries

REFUSAL = "We cannot sponsor visas."


@pytest.fixture
def sign_in(anonymous_client):
    return lambda **profile_fields: anonymous_client.sign_in(create_user(**profile_fields))


@pytest.fixture
def register(app):
    load_register(
        [
            build_row("Licensed Ltd"),
            build_row("Refusing Ltd"),
            build_row("Rated Ltd", rating="Worker (B rating)"),
        ]
    )


@pytest.fixture
def sponsor_roles(register):
    """The worse an employer's sponsorship, the better its role matches a data analyst."""
    create_role(company="Refusing", description=f"SQL and Excel. {REFUSAL}")
    create_role(company="Rated", description="SQL.")
    create_role(company="Unlisted", title="Data Analyst")
    create_role(company="Licensed", title="Nurse")


@pytest.fixture
def varied_roles(register):
    titles = ("Graduate Data Analyst", "Senior Data Analyst", "Data Engineer", "Nurse")
    combinations = product(titles, ("Licensed", "Unlisted", "Rated"), ("Leeds", "York", "Bath"))
    postings = [
        build_raw_posting(title=title, company=company, location=town, description="SQL, Excel and Python.")
        for title, company, town in combinations
    ]
    import_feed("feed", Feed(postings))


def list_all_pages(client, limit, cursor=None):
    page = client.get("/matches", query_string={"limit": limit, "cursor": cursor}).json
    return page["items"] + (list_all_pages(client, limit, page["nextCursor"]) if page["nextCursor"] else [])


def test_target_role_alone_orders_roles_before_any_cv(client):
    expected = [
        "Graduate Data Analyst",
        "Graduate Software Engineer",
        "Senior Data Analyst",
        "Graduate Nurse",
    ]
    for title in expected:
        create_role(title=title)

    assert list_match_values(client, "title") == expected


def test_cv_skills_raise_the_match(sign_in):
    create_role(company="Other", description="You know Tableau and Power BI.")
    create_role(company="Shared", description="You know SQL and Python.")

    items = list_matches(sign_in(skills=["PostgreSQL", "Python"]))

    assert [(item["company"], item["matchPct"]) for item in items] == [("Shared", 93), ("Other", 67)]


def test_senior_post_is_a_poor_match_even_with_every_skill(sign_in):
    create_role(title="Senior Data Analyst", description="SQL and Python.")

    assert list_matches(sign_in(skills=["SQL", "Python"]))[0]["matchPct"] < 40


def test_target_without_a_profile_is_matched_by_title(sign_in):
    expected = ["Trainee Pastry Chef", "Trainee Sous Chef", "Trainee Accountant"]
    for title in expected:
        create_role(title=title)

    assert list_match_values(sign_in(target_role="pastry chefs"), "title") == expected


def test_user_who_has_not_onboarded_gets_matches(sign_in):
    create_role()

    assert len(list_matches(sign_in(onboarded=False))) == 1


@pytest.mark.parametrize("visa_route", [VisaRoute.SKILLED_WORKER, VisaRoute.GRADUATE])
def test_licensed_sponsors_rank_first_and_refusals_last(sign_in, sponsor_roles, visa_route):
    companies = list_match_values(sign_in(visa_route=visa_route), "company")

    assert companies == ["Licensed", "Unlisted", "Refusing", "Rated"]


def test_sponsorship_does_not_affect_the_order_without_a_visa_need(sign_in, sponsor_roles):
    companies = list_match_values(sign_in(visa_route=VisaRoute.NONE), "company")

    assert companies == ["Refusing", "Rated", "Unlisted", "Licensed"]


def test_sponsors_only_keeps_licensed_cards(client, sponsor_roles):
    assert list_match_values(client, "sponsorStatus", sponsorsOnly="true") == ["licensed"] * 3


def test_card_shows_a_refusal_and_a_b_rating(client, sponsor_roles):
    items = list_matches(client)[2:]

    assert [(item["sponsorshipStatement"], item["isBRated"]) for item in items] == [
        ("refused", False),
        (None, True),
    ]


def test_status_is_unknown_without_a_register(client):
    create_role()

    assert list_match_values(client, "sponsorStatus") == ["unknown"]


def test_register_import_updates_existing_roles(client):
    create_role(company="Acme")

    load_register([build_row("Acme Ltd")])

    assert list_match_values(client, "sponsorStatus") == ["licensed"]


@pytest.mark.parametrize(
    ("salary", "visa_route", "expected"),
    [
        ("33399", VisaRoute.GRADUATE, "below_new_entrant_minimum"),
        ("33400", VisaRoute.SKILLED_WORKER, "below_general_minimum"),
        ("£30,000 to £41,700", VisaRoute.GRADUATE, None),
        ("Competitive", VisaRoute.GRADUATE, None),
        ("25000", VisaRoute.NONE, None),
    ],
)
def test_salary_under_the_visa_minimum_is_pointed_out(sign_in, salary, visa_route, expected):
    create_role(salary=salary)

    assert list_match_values(sign_in(visa_route=visa_route), "salaryShortfall") == [expected]


@pytest.mark.parametrize(
    "query",
    [
        {"q": "DEVELOPERS"},
        {"q": "devel"},
        {"q": "c++"},
        {"q": "sql"},
        {"q": "L'Étoile Ltd"},
        {"location": "newc"},
    ],
)
def test_filter_finds_a_role(client, query):
    create_role(title="C# Analyst")
    create_role(
        title="C++ Developer", company="L'Etoile", location="Newcastle", description="Uses PostgreSQL."
    )

    assert list_match_values(client, "title", **query) == ["C++ Developer"]


@pytest.mark.parametrize("text", ["%", "' | !(:*", "\\", "nurse & leeds"])
def test_query_syntax_in_a_filter_is_text(client, text):
    create_role()

    assert list_matches(client, q=text) == []


def test_title_that_expands_when_normalised_is_found(client):
    role = create_role(title="㌖" * 200, description="Uses PostgreSQL.")

    assert list_match_values(client, "id", q="㌖" * 200) == [str(role.id)]
    assert list_match_values(client, "id", q="sql") == [str(role.id)]


@pytest.mark.parametrize("limit", [1, 2, 7])
@pytest.mark.parametrize("visa_route", [VisaRoute.NONE, VisaRoute.GRADUATE])
def test_pages_join_into_the_whole_order(sign_in, varied_roles, visa_route, limit):
    client = sign_in(visa_route=visa_route, skills=["SQL", "Python", "Excel"])

    assert list_all_pages(client, limit) == list_matches(client, limit=100)


def test_large_list_pages_through_every_role_once(client, varied_roles, monkeypatch):
    create_role(title="Zookeeper", company="Licensed", posted_at="2020-01-01")
    expected = sorted(list_match_values(client, "id", limit=100))
    monkeypatch.setattr(match_ranking, "RECENT_ROLE_COUNT", 2)

    assert sorted(item["id"] for item in list_all_pages(client, 3)) == expected


def test_old_role_of_the_target_kind_leads_a_large_list(sign_in, varied_roles, monkeypatch):
    create_role(title="Accountant", company="Licensed", posted_at="2020-01-01")
    monkeypatch.setattr(match_ranking, "RECENT_ROLE_COUNT", 2)

    assert list_match_values(sign_in(target_role="Accountant"), "title")[0] == "Accountant"


def test_new_role_does_not_repeat_a_card_on_the_next_page(client, varied_roles):
    expected = list_matches(client, limit=10)[5:]
    cursor = client.get("/matches?limit=5").json["nextCursor"]
    create_role(company="Licensed", location="Hull", description="SQL, Excel, Python and statistics.")

    assert list_matches(client, limit=5, cursor=cursor) == expected


@pytest.mark.parametrize("cursor", ["nonsense", encode_cursor([0, 10**40, "2027-01-01", uuid4()])])
def test_invalid_cursor_returns_422(client, cursor):
    assert client.get("/matches", query_string={"cursor": cursor}).status_code == 422


def test_list_makes_no_query_per_role(client, varied_roles):
    with record_queries() as queries:
        list_matches(client, limit=100)

    assert len(queries) <= 10


def test_top_matches_leave_out_excluded_roles(user):
    best_role = create_role()
    other_role = create_role(title="Nurse")

    matches = list_top_matches(user, limit=3, excluded_role_ids=[best_role.id])

    assert [match.role.id for match in matches] == [other_role.id]
