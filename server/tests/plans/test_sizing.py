import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gradlane.models.plans import PlanTask, TaskKind
from gradlane.services.plans.sizing import get_priority, get_task_key, select_tasks, sum_minutes

seeded = settings(derandomize=True, deadline=None)
budgets = st.sampled_from([10, 20, 30, 60])


def build_task(kind, minutes=5, ref_id=None):
    return PlanTask(kind=kind, minutes=minutes, ref_id=ref_id, done=False)


candidate_lists = st.lists(
    st.builds(build_task, st.sampled_from(TaskKind), st.sampled_from([5, 10, 15]), st.sampled_from("abc")),
    unique_by=get_task_key,
)


def select_sized_tasks(candidates, daily_minutes, kept_tasks=()):
    return select_tasks(kept_tasks, candidates, daily_minutes, "Nurse")


@seeded
@given(candidate_lists, budgets)
def test_plan_fills_between_half_and_all_of_budget(candidates, daily_minutes):
    assert daily_minutes / 2 <= sum_minutes(select_sized_tasks(candidates, daily_minutes)) <= daily_minutes


@seeded
@given(candidate_lists, budgets)
def test_tasks_are_in_priority_order(candidates, daily_minutes):
    priorities = [get_priority(task) for task in select_sized_tasks(candidates, daily_minutes)]

    assert priorities == sorted(priorities)


@seeded
@given(candidate_lists, budgets)
def test_kind_is_omitted_only_when_it_does_not_fit_after_higher_priorities(candidates, daily_minutes):
    tasks = select_sized_tasks(candidates, daily_minutes)
    best_candidates = {task.kind: task for task in reversed(candidates)}.values()

    minutes_with_omitted_task = [
        omitted.minutes + sum_minutes([task for task in tasks if get_priority(task) < get_priority(omitted)])
        for omitted in best_candidates
        if omitted not in tasks
    ]

    assert all(minutes > daily_minutes for minutes in minutes_with_omitted_task)


@seeded
@given(candidate_lists, budgets, budgets, st.data())
def test_resize_keeps_done_tasks_and_adds_only_what_fits(candidates, old_minutes, new_minutes, data):
    done_tasks = data.draw(
        st.lists(st.sampled_from(select_sized_tasks(candidates, old_minutes)), unique=True)
    )

    tasks = select_sized_tasks(candidates, new_minutes, done_tasks)

    assert set(done_tasks) <= set(tasks)
    assert len(set(tasks)) == len(tasks)
    assert new_minutes / 2 <= sum_minutes(tasks) <= max(new_minutes, sum_minutes(done_tasks))


@pytest.mark.parametrize(
    ("daily_minutes", "expected_kinds"),
    [
        (10, ["cv_fix", "drill"]),
        (20, ["cv_fix", "drill", "test"]),
        (60, ["cv_fix", "cv_fix", "drill", "test", "profile"]),
    ],
)
def test_second_fix_is_taken_only_after_every_other_kind(daily_minutes, expected_kinds):
    candidates = [
        build_task(TaskKind.PROFILE, 10),
        build_task(TaskKind.CV_FIX, ref_id="top"),
        build_task(TaskKind.CV_FIX, ref_id="second"),
        build_task(TaskKind.TEST, 10),
        build_task(TaskKind.DRILL),
    ]

    tasks = select_sized_tasks(candidates, daily_minutes)

    assert [task.kind for task in tasks] == expected_kinds
    assert tasks[0].ref_id == "top"
