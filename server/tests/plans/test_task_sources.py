import pytest

from gradlane.extensions import db
from gradlane.models.usage import UsageCounter
from tests.applications.factories import build_application, put_applications
from tests.aptitude.support import complete_test, finish_test, start_test
from tests.cv.factories import CV_LINES, build_cv_pdf, upload_cv
from tests.factories import set_usage
from tests.interviews.support import complete_interview
from tests.plans.support import get_plan, list_tasks, set_done, update_profile
from tests.roles.factories import create_role


def list_fixes(client):
    scan = client.get("/cv/scans").json["items"][0]
    return sorted(
        (fix for section in scan["sections"] for fix in section["fixes"]), key=lambda fix: fix["rank"]
    )


def set_fix_done(client, fix_id, done=True):
    client.patch(f"/cv/fixes/{fix_id}", json={"done": done})


def review_profile(client):
    return client.post("/reviews", json={"headline": "Graduate data analyst", "about": "", "experience": ""})


@pytest.mark.parametrize(
    ("kind", "do_work"),
    [
        ("cv_fix", upload_cv),
        ("drill", lambda client: complete_interview(client, kind="drill")),
        ("test", lambda client: complete_test(client, list_tasks(client, "test")[0]["refId"])),
        ("profile", review_profile),
    ],
)
def test_doing_the_work_ticks_only_its_task(client, kind, do_work):
    tasks = get_plan(client)["tasks"]

    do_work(client)

    assert get_plan(client)["tasks"] == [task | {"done": task["kind"] == kind} for task in tasks]


def test_refused_upload_leaves_the_upload_task_open(client):
    client.get("/plan")

    upload_cv(client, b"plain text")

    assert client.get("/plan").json["tasks"][0]["done"] is False


def test_reopening_a_fix_leaves_the_upload_task_done(client):
    get_plan(client)
    upload_cv(client)

    set_fix_done(client, list_fixes(client)[0]["id"], done=False)

    assert get_plan(client)["tasks"][0]["done"] is True


def test_first_task_is_the_top_open_fix(client):
    upload_cv(client)
    top_fix, second_fix, *_ = list_fixes(client)
    set_fix_done(client, top_fix["id"])

    task = get_plan(client)["tasks"][0]

    assert (task["kind"], task["refId"], task["title"]) == ("cv_fix", second_fix["id"], second_fix["text"])


@pytest.mark.parametrize("done", [True, False])
def test_fix_follows_its_task(client, done):
    upload_cv(client)
    task = get_plan(client)["tasks"][0]
    set_fix_done(client, task["refId"], not done)

    set_done(client, task, done)

    assert list_fixes(client)[0]["done"] is done


@pytest.mark.parametrize("done", [True, False])
def test_task_follows_its_fix(client, done):
    upload_cv(client)
    task = get_plan(client)["tasks"][0]
    set_done(client, task, not done)

    set_fix_done(client, task["refId"], done)

    assert get_plan(client)["tasks"][0]["done"] is done


def test_new_scan_replaces_open_fix_task(elite_client):
    upload_cv(elite_client)
    get_plan(elite_client)

    upload_cv(elite_client)

    assert get_plan(elite_client)["tasks"][0]["refId"] == list_fixes(elite_client)[0]["id"]


def test_rescan_is_suggested_when_every_fix_is_done(elite_client):
    upload_cv(elite_client)
    for fix in list_fixes(elite_client):
        set_fix_done(elite_client, fix["id"])

    assert get_plan(elite_client)["tasks"][0]["title"] == "Rescan your CV"


def test_plan_shows_latest_score_change(elite_client):
    first_score = upload_cv(elite_client, build_cv_pdf(CV_LINES[:-2])).json["score"]
    second_score = upload_cv(elite_client).json["score"]

    plan = get_plan(elite_client)

    assert (plan["cvScore"], plan["cvScoreChange"]) == (second_score, second_score - first_score)


def test_drill_task_names_the_topic_of_todays_question(client):
    assert list_tasks(client, "drill")[0]["detail"] == client.get("/interviews/drill").json["label"]


def test_drill_finished_before_the_plan_exists_is_ticked(client):
    complete_interview(client, kind="drill")

    assert get_plan(client)["streak"] == 1


@pytest.mark.parametrize(
    ("correct_counts", "expected_type"),
    [
        ({"critical_thinking": 0, "numerical": 2, "sjt": 5}, "verbal"),
        ({"critical_thinking": 8, "numerical": 2, "verbal": 7, "sjt": 5}, "numerical"),
    ],
    ids=["untried", "weakest"],
)
def test_test_task_names_the_type_that_needs_practice(elite_client, correct_counts, expected_type):
    for test_type, correct_count in correct_counts.items():
        complete_test(elite_client, test_type, correct_count)

    assert list_tasks(elite_client, "test")[0]["refId"] == expected_type


def test_test_task_is_removed_when_the_limit_is_reached_during_the_day(client, user):
    get_plan(client)

    set_usage(user, UsageCounter.TESTS, 3)

    assert list_tasks(client, "test") == []


def test_last_test_of_the_month_stays_while_it_runs(client, user):
    set_usage(user, UsageCounter.TESTS, 2)
    (task,) = list_tasks(client, "test")
    session = start_test(client, task["refId"])
    get_plan(client)

    finish_test(client, session)

    assert list_tasks(client, "test") == [task | {"done": True}]


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 0), (30, 1)])
def test_profile_task_returns_after_30_days(elite_client, clock, day_count, expected_count):
    review_profile(elite_client)

    clock.advance(days=day_count)

    assert len(list_tasks(elite_client, "profile")) == expected_count


def test_apply_task_names_the_best_match(client):
    create_role(title="Staff Nurse", description="Care for patients on a ward.")
    role = create_role(title="Graduate Data Analyst", company="Northbank")

    (task,) = list_tasks(client, "apply")

    assert (task["refId"], task["detail"]) == (str(role.id), "Northbank")


def test_task_of_a_withdrawn_role_is_removed(client):
    role = create_role()
    get_plan(client)

    role.is_withdrawn = True
    db.session.commit()

    assert list_tasks(client, "apply") == []


@pytest.mark.parametrize(("status", "expected_done"), [("saved", False), ("applied", True)])
def test_applying_ticks_the_roles_task(client, status, expected_done):
    role = create_role()
    get_plan(client)

    put_applications(client, build_application(roleId=str(role.id), status=status))

    assert list_tasks(client, "apply")[0]["done"] is expected_done


def test_role_already_applied_for_is_not_suggested(client):
    role = create_role()

    put_applications(
        client,
        build_application(roleId=str(role.id), status="applied"),
        build_application(roleId="not a UUID", status="applied"),
    )

    assert list_tasks(client, "apply") == []


def test_any_application_ticks_the_search_task(client, user):
    set_usage(user, UsageCounter.TESTS, 3)
    update_profile(client, dailyMinutes=60)
    (task,) = list_tasks(client, "apply")

    put_applications(client, build_application(status="applied"))

    assert list_tasks(client, "apply") == [task | {"refId": None, "done": True}]
