from tests.applications.factories import build_application, format_time, put_applications
from tests.aptitude.support import complete_test, start_test
from tests.cv.factories import upload_cv
from tests.interviews.support import complete_interview, start_interview


def get_progress(client):
    return client.get("/progress").json


def list_values(points):
    return [point["value"] for point in points]


def test_accuracies_are_grouped_by_type_oldest_first(elite_client):
    complete_test(elite_client, "verbal", correct_count=7)
    complete_test(elite_client, "verbal", correct_count=4)
    start_test(elite_client, "numerical")

    accuracies = {
        entry["type"]: list_values(entry["accuracies"]) for entry in get_progress(elite_client)["tests"]
    }

    assert accuracies == {"critical_thinking": [], "numerical": [], "verbal": [70, 40], "sjt": []}


def test_series_keeps_its_most_recent_points(elite_client, monkeypatch):
    monkeypatch.setattr("gradlane.services.progress.MAX_POINT_COUNT", 2)
    for correct_count in (1, 2, 3):
        complete_test(elite_client, "critical_thinking", correct_count)

    assert list_values(get_progress(elite_client)["tests"][0]["accuracies"]) == [20, 30]


def test_cv_scores_are_only_the_users_own(client, elite_client):
    upload_cv(elite_client)
    score = upload_cv(client).json["score"]

    assert list_values(get_progress(client)["cvScores"]) == [score]


def test_only_completed_interviews_have_ratings(client):
    rating = complete_interview(client, kind="drill")["rating"]
    start_interview(client)

    assert list_values(get_progress(client)["interviewRatings"]) == [rating]


def test_applications_are_counted_by_stage_without_deleted_ones(client):
    deleted_application = build_application(status="applied", deletedAt=format_time())
    put_applications(client, build_application(), build_application(), deleted_application)

    counts = {entry["status"]: entry["count"] for entry in get_progress(client)["applications"]}

    assert counts == {"saved": 2, "applied": 0, "interviewing": 0, "offer": 0, "rejected": 0, "withdrawn": 0}
