import pytest

from tests.plans.support import get_plan, set_done, update_profile


def complete_task_at(client, clock, time):
    clock.set(time)
    return set_done(client, get_plan(client)["tasks"][0]).json


@pytest.mark.parametrize(
    ("time", "expected_streak"),
    [("2027-01-12T23:59:59Z", 2), ("2027-01-13T23:59:59Z", 2), ("2027-01-14T00:00:00Z", 0)],
    ids=["same day", "next day still open", "day missed"],
)
def test_streak_ends_only_after_a_whole_missed_day(client, clock, time, expected_streak):
    complete_task_at(client, clock, "2027-01-11T09:00:00Z")
    complete_task_at(client, clock, "2027-01-12T09:00:00Z")

    clock.set(time)

    assert get_plan(client)["streak"] == expected_streak


def test_streak_restarts_after_a_missed_day(client, clock):
    complete_task_at(client, clock, "2027-01-11T09:00:00Z")

    assert complete_task_at(client, clock, "2027-01-13T09:00:00Z")["streak"] == 1


def test_unticking_the_only_done_task_removes_the_day(client, clock):
    plan = complete_task_at(client, clock, "2027-01-11T09:00:00Z")

    assert set_done(client, plan["tasks"][0], False).json["streak"] == 0


@pytest.mark.parametrize(
    ("time", "expected_date"),
    [
        ("2027-03-27T23:59:59Z", "2027-03-27"),
        ("2027-03-28T22:59:59Z", "2027-03-28"),
        ("2027-03-28T23:00:00Z", "2027-03-29"),
        ("2027-10-30T23:00:00Z", "2027-10-31"),
        ("2027-10-31T23:59:59Z", "2027-10-31"),
    ],
)
def test_day_changes_at_local_midnight_across_clock_changes(client, clock, time, expected_date):
    clock.set(time)

    assert get_plan(client)["date"] == expected_date


def test_streak_spans_a_25_hour_day(client, clock):
    complete_task_at(client, clock, "2027-10-30T00:01:00+01:00")
    complete_task_at(client, clock, "2027-10-31T23:59:00+00:00")

    assert complete_task_at(client, clock, "2027-11-01T00:01:00+00:00")["streak"] == 3


@pytest.mark.parametrize(
    ("time_zone", "time", "expected_date"),
    [("America/Los_Angeles", "01:00", "2027-01-11"), ("Pacific/Auckland", "20:00", "2027-01-13")],
)
def test_change_of_time_zone_keeps_streak(client, clock, time_zone, time, expected_date):
    complete_task_at(client, clock, "2027-01-11T09:00:00Z")
    complete_task_at(client, clock, f"2027-01-12T{time}:00Z")

    update_profile(client, timeZone=time_zone)
    plan = get_plan(client)

    assert (plan["date"], plan["streak"]) == (expected_date, 2)


def test_week_runs_from_monday(client, clock):
    complete_task_at(client, clock, "2027-01-10T09:00:00Z")
    complete_task_at(client, clock, "2027-01-11T09:00:00Z")

    plan = complete_task_at(client, clock, "2027-01-13T09:00:00Z")

    assert plan["week"][0]["date"] == "2027-01-11"
    assert [day["doneCount"] for day in plan["week"]] == [1, 0, 1, 0, 0, 0, 0]
    assert plan["tasksDoneThisWeek"] == 2
