from datetime import timedelta

import pytest

from dev.seeds.roles import load_sample_employers, seed_roles
from gradlane.clients.role_feeds.feed import Feed
from gradlane.services.role_import import count_roles_by_source, import_feed, import_roles
from gradlane.services.role_storage import StoredChanges
from gradlane.tasks.roles import refresh_role_feeds
from tests.roles.factories import build_raw_posting, list_match_values, list_matches, write_csv_feed


@pytest.fixture
def path(tmp_path):
    return tmp_path / "roles.csv"


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["roles", *arguments])


def test_csv_row_becomes_a_match(client, path, run_command):
    run_command("import", write_csv_feed(path, {"salary": "34000", "posted_at": "02/06/2026"}))

    [item] = list_matches(client)
    assert (item["title"], item["salary"], item["postedAt"]) == (
        "Graduate Data Analyst",
        "£34,000",
        "2026-06-02",
    )


def test_reimport_changes_nothing(client, path, clock):
    import_roles(write_csv_feed(path, {}, {"title": "Nurse"}))
    expected = list_matches(client)
    clock.advance(days=3)

    report = import_roles(str(path))

    assert report.changes == StoredChanges(0, 0, 0)
    assert list_matches(client) == expected


def test_edited_role_is_updated_in_place(client, path):
    import_roles(write_csv_feed(path, {"salary": "30000"}))
    [role_id] = list_match_values(client, "id")

    import_roles(write_csv_feed(path, {"salary": "35000"}))

    assert [(item["id"], item["salary"]) for item in list_matches(client)] == [(role_id, "£35,000")]


def test_reposts_merge_into_the_newest(client, path):
    repost = {"company": "ACME ANALYTICS LTD", "location": "Leeds, UK", "url": "https://example.com/new"}

    import_roles(write_csv_feed(path, repost | {"posted_at": "2026-06-02"}, {"posted_at": "2026-06-01"}))

    assert list_match_values(client, "url") == ["https://example.com/new"]


@pytest.mark.parametrize("other", [{"title": "C# Developer"}, {"location": "York"}, {"company": "Northbank"}])
def test_distinct_roles_do_not_merge(client, path, other):
    import_roles(write_csv_feed(path, {"title": "C++ Developer"}, {"title": "C++ Developer"} | other))

    assert len(list_matches(client)) == 2


def test_older_copy_in_another_feed_does_not_replace_a_role(client):
    import_feed("first", Feed([build_raw_posting(posted_at="2026-06-02", salary="35000")]))

    import_feed("second", Feed([build_raw_posting(posted_at="2026-06-01", salary="30000")]))

    assert list_match_values(client, "salary") == ["£35,000"]


@pytest.mark.parametrize("row", [{"closes_at": "01/01/2020"}, {"location": "Dublin, Ireland"}])
def test_closed_or_foreign_role_is_not_shown(client, path, row):
    import_roles(write_csv_feed(path, row))

    assert list_matches(client) == []


def test_role_is_hidden_once_its_closing_date_passes(client, path, clock):
    import_roles(write_csv_feed(path, {"closes_at": str(clock.current_time.date() + timedelta(days=1))}))

    clock.advance(days=3)

    assert list_matches(client) == []


def test_role_that_leaves_its_feed_is_withdrawn(client, path):
    import_roles(write_csv_feed(path, {"title": "Nurse"}, {"title": "Chemist"}))

    import_roles(write_csv_feed(path, {"title": "Nurse"}))

    assert list_match_values(client, "title") == ["Nurse"]


def test_withdrawn_role_returns_when_listed_again(client):
    import_feed("feed", Feed([build_raw_posting()]))
    import_feed("feed", Feed())

    import_feed("feed", Feed([build_raw_posting()]))

    assert len(list_matches(client)) == 1


def test_role_stays_while_another_feed_lists_it(client):
    import_feed("first", Feed([build_raw_posting()]))
    import_feed("second", Feed([build_raw_posting()]))

    import_feed("first", Feed())

    assert len(list_matches(client)) == 1


def test_remaining_feed_restores_its_own_link(client):
    first_feed = Feed([build_raw_posting(url="https://example.com/first")])
    import_feed("first", first_feed)
    import_feed("second", Feed([build_raw_posting(url="https://example.com/second")]))
    import_feed("second", Feed())

    import_feed("first", first_feed)

    assert list_match_values(client, "url") == ["https://example.com/first"]


def test_incomplete_feed_withdraws_nothing(client):
    import_feed("feed", Feed([build_raw_posting(title="Nurse")]))

    import_feed("feed", Feed([build_raw_posting(title="Chemist")], is_complete=False))

    assert len(list_matches(client)) == 2


@pytest.mark.parametrize("content", ["", "<html>Back soon</html>", "title,company,url\nNurse,Acme,none"])
def test_failed_feed_removes_nothing(client, path, run_command, content):
    import_roles(write_csv_feed(path, {}))
    path.write_text(content)

    result = run_command("import", str(path))

    assert result.exit_code == 1
    assert len(list_matches(client)) == 1


def test_bad_record_is_reported_and_skipped(client, path, run_command):
    result = run_command("import", write_csv_feed(path, {"title": "Nurse"}, {"posted_at": "12/31/2026"}))

    assert "Skipped line 3: date '12/31/2026'" in result.stderr
    assert list_match_values(client, "title") == ["Nurse"]


def test_remove_command_withdraws_the_roles_of_a_feed(client, path, run_command):
    import_roles(write_csv_feed(path, {}))

    run_command("remove", str(path))

    assert list_matches(client) == []


def test_feeds_command_lists_role_counts(path, run_command):
    import_roles(write_csv_feed(path, {}))

    assert run_command("feeds").output == f"1\t{path}\n"


def test_scheduled_refresh_continues_after_a_failed_feed(client, path, tmp_path, override_settings):
    override_settings(role_feeds=[str(tmp_path / "missing.csv"), write_csv_feed(path, {})])

    refresh_role_feeds.delay()

    assert len(list_matches(client)) == 1


def test_every_sample_role_is_imported(app):
    seed_roles()

    assert sum(count_roles_by_source().values()) == sum(len(item.roles) for item in load_sample_employers())
