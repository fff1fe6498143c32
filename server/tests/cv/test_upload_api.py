from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from reportlab.lib.pdfencrypt import StandardEncryption
from sqlalchemy import func, select

from gradlane.analysis.cv.pool import AnalysisPool
from gradlane.analysis.cv.reading.file_type import OLE_SIGNATURE, WORD_97_STREAM_NAME
from gradlane.analysis.cv.reading.limits import MAX_FILE_BYTES, MAX_PAGE_COUNT
from gradlane.extensions import db
from gradlane.models import CvDocument
from gradlane.services import cv_uploads
from tests.cv.factories import (
    CONTACT,
    CV_LINES,
    EDUCATION,
    EXPERIENCE,
    SKILLS,
    SUMMARY,
    build_cv_pdf,
    upload_cv,
)
from tests.cv.pdf_builder import Picture, build_column, build_pdf
from tests.factories import create_user
from tests.support import run_concurrently

REFUSALS = {
    "scan": (build_pdf([Picture(595, 842)]), 422, "cv_no_text"),
    "password": (build_cv_pdf(encrypt=StandardEncryption("secret")), 422, "cv_password_protected"),
    "truncated": (build_cv_pdf()[:400], 422, "cv_damaged"),
    "empty": (b"", 422, "cv_damaged"),
    "word_97": (OLE_SIGNATURE + WORD_97_STREAM_NAME, 415, "cv_legacy_doc"),
    "plain_text": (b"Maya Lindqvist", 415, "unsupported_media_type"),
    "recipe": (
        build_cv_pdf(["# Method", "Whisk the eggs, then fold in the flour."] * 3),
        422,
        "cv_not_recognized",
    ),
    "too_many_pages": (build_pdf(*[build_column(CV_LINES)] * (MAX_PAGE_COUNT + 1)), 422, "cv_too_long"),
    "one_byte_too_large": (build_cv_pdf().ljust(MAX_FILE_BYTES + 1), 413, "payload_too_large"),
    "far_too_large": (build_cv_pdf().ljust(7_000_000), 413, "payload_too_large"),
}


def count_documents():
    return db.session.scalar(select(func.count()).select_from(CvDocument))


def get_scan_usage(client):
    return client.get("/usage").json["cvScans"]


def test_upload_returns_five_sections_with_their_text(client):
    scan = upload_cv(client).json

    texts = {section["name"]: section["text"] for section in scan["sections"]}
    assert list(texts) == ["contact", "summary", "experience", "education", "skills"]
    assert texts["skills"] == "Python, SQL, Tableau"


def test_upload_returns_contact_details(client):
    contact = upload_cv(client).json["contact"]

    assert (contact["email"], contact["phone"]) == ("maya@example.com", "07700 900123")


def test_fixes_are_ranked_by_impact_across_sections(client):
    scan = upload_cv(client).json

    fixes = sorted(
        (fix for section in scan["sections"] for fix in section["fixes"]), key=lambda fix: fix["rank"]
    )
    impacts = [fix["impact"] for fix in fixes]
    assert len(set(impacts)) > 1
    assert impacts == sorted(impacts, reverse=True)


def test_missing_section_scores_zero(client):
    scan = upload_cv(client, build_cv_pdf(CONTACT + SUMMARY + EXPERIENCE + EDUCATION)).json

    skills = scan["sections"][-1]
    assert (skills["status"], skills["score"], skills["text"]) == ("missing", 0, "")


def test_format_risk_comes_with_advice(client):
    scan = upload_cv(client, build_pdf([*build_column(CV_LINES), Picture(90, 110)])).json

    (risk,) = scan["formatRisks"]
    assert risk["code"] == "photo"
    assert "UK employers" in risk["advice"]


def test_upload_fills_profile_skills(client, user):
    upload_cv(client)

    assert {"Python", "SQL", "Tableau"} <= set(user.profile.skills)


def test_job_description_adds_a_match_and_keeps_the_score(elite_client):
    plain_scan = upload_cv(elite_client).json

    scan = upload_cv(elite_client, jobDescription="You will use SQL and Power BI every day.").json

    assert plain_scan["advertMatch"] is None
    assert (scan["advertMatch"]["matchedSkills"], scan["advertMatch"]["missingSkills"]) == (
        ["SQL"],
        ["Power BI"],
    )
    assert scan["score"] == plain_scan["score"]


def test_upload_before_onboarding_is_scored_on_general_skills(anonymous_client):
    client = anonymous_client.sign_in(create_user(onboarded=False))

    assert upload_cv(client).json["isRoleKnown"] is False


def test_type_comes_from_content_not_from_file_name(client):
    document = upload_cv(client, file_name="../Maya's CV é.docx").json["document"]

    assert (document["fileName"], document["mimeType"]) == ("Maya's CV é.docx", "application/pdf")


def test_percent_encoded_file_name_is_decoded(client):
    document = upload_cv(client, file_name="Zo%C3%AB%20CV.pdf").json["document"]

    assert document["fileName"] == "Zoë CV.pdf"


def test_file_of_exactly_the_maximum_size_is_accepted(client):
    assert upload_cv(client, build_cv_pdf().ljust(MAX_FILE_BYTES)).status_code == 201


def test_request_without_a_file_is_invalid(client):
    response = client.post("/cv", data={"file": "text"}, content_type="multipart/form-data")

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


@pytest.mark.parametrize(("content", "status_code", "code"), REFUSALS.values(), ids=REFUSALS)
def test_refused_file_names_the_cause_and_costs_nothing(client, content, status_code, code):
    response = upload_cv(client, content)

    assert (response.status_code, response.json["code"]) == (status_code, code)
    assert (get_scan_usage(client), count_documents()) == (0, 0)


def test_image_only_pdf_asks_for_a_text_based_file(client):
    response = upload_cv(client, build_pdf([Picture(595, 842)]))

    assert response.json["message"] == "We couldn't read text from this file; upload a text-based PDF or DOCX"


def test_busy_pool_returns_503_and_costs_nothing(client, override_dependencies, request):
    pool = AnalysisPool(worker_count=1, deadline_seconds=0)
    request.addfinalizer(pool.stop)
    override_dependencies(cv_pool=pool)

    response = upload_cv(client)

    assert (response.status_code, get_scan_usage(client)) == (503, 0)


def test_second_upload_by_a_free_user_returns_402(client):
    upload_cv(client)

    response = upload_cv(client)

    assert (response.status_code, response.json["code"], count_documents()) == (402, "limit_reached", 1)


def test_twenty_simultaneous_uploads_by_a_free_user_make_one_scan(client):
    content = build_cv_pdf()

    responses = run_concurrently(lambda: upload_cv(client.with_token(client.token), content), 20)

    assert sorted(response.status_code for response in responses) == [201] + [402] * 19
    assert (get_scan_usage(client), count_documents()) == (1, 1)


def test_account_deletion_waits_for_an_upload_in_progress(elite_client, monkeypatch):
    upload_cv(elite_client)
    wait_for_report = cv_uploads.wait_for_report
    deletions = []

    def start_deletion_and_wait(task):
        deletions.append(executor.submit(elite_client.with_token(elite_client.token).delete, "/me"))
        # Lets the deletion reach its lock.
        wait(deletions, timeout=0.3)
        return wait_for_report(task)

    monkeypatch.setattr(cv_uploads, "wait_for_report", start_deletion_and_wait)

    with ThreadPoolExecutor() as executor:
        response = upload_cv(elite_client)

    assert (response.status_code, deletions[0].result().status_code, count_documents()) == (201, 200, 0)


def test_retry_with_the_same_key_returns_the_same_scan_at_no_cost(client):
    headers = {"Idempotency-Key": "first-upload"}
    first_response = upload_cv(client, headers=headers)

    retry_response = upload_cv(client, headers=headers)

    assert retry_response.json == first_response.json
    assert get_scan_usage(client) == 1


def test_key_of_a_refused_upload_can_be_used_again(client):
    headers = {"Idempotency-Key": "first-upload"}
    upload_cv(client, b"plain text", headers=headers)

    assert upload_cv(client, headers=headers).status_code == 201


def test_sql_and_json_syntax_in_a_cv_is_stored_as_text(client):
    line = r"""Quoted "text", a \u0000 escape, '); DROP TABLE cv_scans; -- and {a,b} :name %s"""

    scan = upload_cv(client, build_cv_pdf([*CV_LINES, line])).json

    assert line in client.get(f"/cv/scans/{scan['id']}").json["sections"][-1]["text"]


def test_rescan_reports_the_score_change_and_resolved_fixes(elite_client):
    first_scan = upload_cv(elite_client, build_cv_pdf(CONTACT + EXPERIENCE + EDUCATION + SKILLS)).json

    scan = upload_cv(elite_client).json

    assert first_scan["scoreChange"] is None
    assert scan["scoreChange"] == scan["score"] - first_scan["score"] > 0
    assert {"section": "summary", "text": first_scan["sections"][1]["fixes"][0]["text"]} in scan[
        "resolvedFixes"
    ]


def test_deleting_a_section_does_not_resolve_its_fixes(elite_client):
    upload_cv(elite_client)

    scan = upload_cv(elite_client, build_cv_pdf(CONTACT + SUMMARY + EDUCATION + SKILLS)).json

    assert "experience" not in {fix["section"] for fix in scan["resolvedFixes"]}


def test_scans_for_different_roles_are_not_compared(elite_client):
    upload_cv(elite_client)
    elite_client.put("/profile", json={"targetRole": "Nurse", "visaRoute": "none", "dailyMinutes": 20})

    scan = upload_cv(elite_client).json

    assert (scan["scoreChange"], scan["resolvedFixes"]) == (None, [])
