from sqlalchemy import select

from gradlane.extensions import db
from gradlane.models import CvDocument, Fix, Profile
from tests.cv.factories import CV_LINES, build_cv_pdf, upload_cv
from tests.support import record_queries


def get_first_fix(scan):
    return next(fix for section in scan["sections"] for fix in section["fixes"])


def test_list_returns_whole_scans_newest_first(elite_client):
    scans = [upload_cv(elite_client).json for _ in range(2)]

    assert elite_client.get("/cv/scans").json == {"items": scans[::-1], "nextCursor": None}


def test_list_is_paginated(elite_client):
    scans = [upload_cv(elite_client).json for _ in range(2)]
    cursor = elite_client.get("/cv/scans?limit=1").json["nextCursor"]

    page = elite_client.get("/cv/scans", query_string={"cursor": cursor}).json

    assert page["items"] == scans[:1]


def test_list_query_count_does_not_grow_with_scans(elite_client):
    for _ in range(3):
        upload_cv(elite_client)

    with record_queries() as one_scan_queries:
        elite_client.get("/cv/scans?limit=1")
    with record_queries() as three_scan_queries:
        elite_client.get("/cv/scans")

    assert len(three_scan_queries) == len(one_scan_queries)


def test_get_returns_the_uploaded_scan(client):
    scan = upload_cv(client).json

    assert client.get(f"/cv/scans/{scan['id']}").json == scan


def test_fix_stays_done(client):
    scan = upload_cv(client).json

    client.patch(f"/cv/fixes/{get_first_fix(scan)['id']}", json={"done": True})

    assert get_first_fix(client.get(f"/cv/scans/{scan['id']}").json)["done"] is True


def test_done_fix_can_be_reopened(client):
    url = f"/cv/fixes/{get_first_fix(upload_cv(client).json)['id']}"
    client.patch(url, json={"done": True})

    assert client.patch(url, json={"done": False}).json["done"] is False


def test_delete_removes_the_text_and_fixes(client):
    scan = upload_cv(client).json

    response = client.delete(f"/cv/scans/{scan['id']}")

    assert response.status_code == 204
    assert (db.session.scalar(select(CvDocument)), db.session.scalar(select(Fix))) == (None, None)


def test_delete_does_not_refund_usage(client):
    client.delete(f"/cv/scans/{upload_cv(client).json['id']}")

    assert upload_cv(client).status_code == 402


def test_deleting_the_latest_scan_restores_the_previous_skills(elite_client):
    first_scan = upload_cv(elite_client).json
    latest_scan = upload_cv(elite_client, build_cv_pdf([*CV_LINES, "Docker"])).json

    elite_client.delete(f"/cv/scans/{latest_scan['id']}")

    assert db.session.scalar(select(Profile.skills)) == first_scan["skills"] != latest_scan["skills"]


def test_another_users_scan_and_fix_are_not_found(client, elite_client):
    scan = upload_cv(elite_client).json

    responses = [
        client.get(f"/cv/scans/{scan['id']}"),
        client.delete(f"/cv/scans/{scan['id']}"),
        client.patch(f"/cv/fixes/{get_first_fix(scan)['id']}", json={"done": True}),
    ]

    assert [response.status_code for response in responses] == [404] * 3
    assert client.get("/cv/scans").json["items"] == []
