import pytest

from gradlane.models.usage import UsageCounter
from tests.factories import create_user, set_usage
from tests.plans.support import get_plan, list_tasks, set_done, update_profile
from tests.roles.factories import create_role
from tests.support import get_live_events, run_concurrently

BUDGETS = [10, 20, 30, 60]


def sum_minutes(plan):
    return sum(task["minutes"] for task in plan["tasks"])


def test_plan_needs_onboarding(anonymous_client):
    client = anonymous_client.sign_in(create_user(onboarded=False))

    assert get_plan(client)["code"] == "profile_required"


@pytest.mark.parametrize("daily_minutes", BUDGETS)
def test_new_free_user_starts_with_upload_in_a_half_filled_plan(client, daily_minutes):
    update_profile(client, dailyMinutes=daily_minutes)

    plan = get_plan(client)

    assert (plan["tasks"][0]["kind"], plan["tasks"][0]["title"]) == ("cv_fix", "Upload your CV")
    assert daily_minutes / 2 <= sum_minutes(plan) <= daily_minutes


@pytest.mark.parametrize("daily_minutes", BUDGETS)
def test_user_at_every_limit_gets_a_half_filled_plan_of_free_tasks(client, user, daily_minutes):
    for counter in UsageCounter:
        set_usage(user, counter, 3)
    update_profile(client, dailyMinutes=daily_minutes)

    plan = get_plan(client)

    assert {task["kind"] for task in plan["tasks"]} <= {"drill", "apply"}
    assert daily_minutes / 2 <= sum_minutes(plan) <= daily_minutes


def test_concurrent_first_requests_get_the_same_plan(client):
    first_plan, *other_plans = run_concurrently(lambda: get_plan(client), 5)

    assert other_plans == [first_plan] * 4


def test_plan_is_stable_when_a_role_appears(client):
    plan = get_plan(client)

    create_role()

    assert get_plan(client) == plan


def test_next_day_has_a_new_plan(client, clock):
    clock.set("2027-01-11T23:59:00Z")
    set_done(client, get_plan(client)["tasks"][0])

    clock.advance(minutes=1)

    assert not any(task["done"] for task in get_plan(client)["tasks"])


def test_smaller_budget_keeps_done_tasks(client):
    (test_task,) = list_tasks(client, "test")
    set_done(client, test_task)

    update_profile(client, dailyMinutes=10)

    assert get_plan(client)["tasks"] == [test_task | {"done": True}]


def test_larger_budget_adds_to_the_same_tasks(client):
    update_profile(client, dailyMinutes=10)
    tasks = get_plan(client)["tasks"]

    update_profile(client, dailyMinutes=20)
    *first_tasks, added_task = get_plan(client)["tasks"]

    assert (first_tasks, added_task["kind"]) == (tasks, "test")


@pytest.mark.parametrize("done", [True, False])
def test_checkbox_sets_task(client, done):
    task = set_done(client, get_plan(client)["tasks"][0], not done).json["tasks"][0]

    set_done(client, task, done)

    assert get_plan(client)["tasks"][0]["done"] is done


def test_concurrent_ticks_are_all_counted(client):
    tasks = get_plan(client)["tasks"]
    task_count = len(tasks)

    run_concurrently(lambda: set_done(client, tasks.pop()), task_count)

    assert get_plan(client)["tasksDoneThisWeek"] == task_count


def test_tick_notifies_other_devices(client, user):
    plan = get_plan(client)
    socket = client.sign_in(user).connect_socket()

    set_done(client, plan["tasks"][0])

    assert get_live_events(socket) == [{"type": "plan", "id": plan["id"]}]


def test_task_of_an_earlier_day_cannot_be_ticked(client, clock):
    task = get_plan(client)["tasks"][0]

    clock.advance(days=2)

    assert set_done(client, task).json["code"] == "task_expired"
