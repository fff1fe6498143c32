"""Turns an uploaded file into a stored scan, or into an error that names the cause."""

from concurrent.futures import Future
from dataclasses import asdict
from pathlib import PureWindowsPath
from urllib.parse import unquote
from uuid import UUID

from werkzeug.datastructures import FileStorage

from gradlane.analysis.cv.analyzer import CvAnalysis, analyze_cv
from gradlane.analysis.cv.document import CvSection, FormatRisk
from gradlane.analysis.cv.pool import PoolBusyError
from gradlane.analysis.cv.reading.errors import CvReadError, ReadFailure
from gradlane.analysis.cv.reading.file_type import detect_file_type
from gradlane.analysis.cv.reading.limits import MAX_CHARACTER_COUNT, MAX_FILE_BYTES, MAX_PAGE_COUNT
from gradlane.analysis.cv.scoring.result import CvScore, SectionStatus
from gradlane.dependencies import get_dependencies
from gradlane.errors import ApiError, ErrorCode
from gradlane.models import CvDocument, CvScan, Fix, User
from gradlane.models.base import JsonObject
from gradlane.models.plans import TaskKind
from gradlane.models.usage import UsageCounter
from gradlane.services.activity import record_activity
from gradlane.services.cv_scans import find_latest_scan, set_profile_skills
from gradlane.services.usage import create_counted_record

MAX_FILE_NAME_LENGTH = 255
DEFAULT_FILE_NAME = "CV"
# Used before onboarding; it resolves to the general graduate profile.
DEFAULT_TARGET_ROLE = "Graduate"
MISSING_SECTION = CvSection(heading=None, lines=())

READ_ERRORS = {
    ReadFailure.UNSUPPORTED_TYPE: (
        415,
        ErrorCode.UNSUPPORTED_MEDIA_TYPE,
        "That file isn't a PDF or DOCX. Save your CV in one of those formats and upload it again.",
    ),
    ReadFailure.LEGACY_DOC: (
        415,
        ErrorCode.CV_LEGACY_DOC,
        "That is an old Word (.doc) file. Open it in Word, save it as a DOCX or PDF and upload it again.",
    ),
    ReadFailure.PASSWORD_PROTECTED: (
        422,
        ErrorCode.CV_PASSWORD_PROTECTED,
        "That file is password-protected. Save a copy without the password and upload it again.",
    ),
    ReadFailure.DAMAGED: (
        422,
        ErrorCode.CV_DAMAGED,
        "That file is damaged or incomplete. Save or export your CV again and upload the new copy.",
    ),
    ReadFailure.NO_TEXT: (
        422,
        ErrorCode.CV_NO_TEXT,
        "We couldn't read text from this file; upload a text-based PDF or DOCX",
    ),
    ReadFailure.NOT_A_CV: (
        422,
        ErrorCode.CV_NOT_RECOGNIZED,
        "That doesn't look like a CV. Upload one in English with headings such as Experience and Education.",
    ),
    ReadFailure.TOO_MANY_PAGES: (
        422,
        ErrorCode.CV_TOO_LONG,
        f"That file has more than {MAX_PAGE_COUNT} pages. Upload just your CV; two pages is usual.",
    ),
    ReadFailure.TOO_MUCH_TEXT: (
        422,
        ErrorCode.CV_TOO_LONG,
        f"That file has more than {MAX_CHARACTER_COUNT:,} characters of text. Upload just your CV.",
    ),
    ReadFailure.TOO_COMPLEX: (
        422,
        ErrorCode.CV_TOO_COMPLEX,
        "That file is too large or complex to read once opened. Export it as a plain PDF and try again.",
    ),
}


def create_scan(
    user: User, file: FileStorage, job_description: str | None, idempotency_key: str | None
) -> CvScan:
    content = file.stream.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, "That file is over 5 MB. Upload a smaller copy.")

    def scan_upload() -> CvScan:
        target_role = user.profile.target_role if user.profile else DEFAULT_TARGET_ROLE
        future = get_dependencies().cv_pool.submit_task(analyze_cv, content, target_role, job_description)
        # Loaded while the worker reads the file.
        previous_scan = find_latest_scan(user)
        analysis = wait_for_analysis(future)
        document = CvDocument(
            user_id=user.id,
            file_name=clean_file_name(file.filename),
            mime_type=detect_file_type(content),
            size_bytes=len(content),
            page_count=analysis.cv.page_count,
            text=analysis.cv.text,
        )
        scan = build_scan(document, analysis, target_role)
        compare_scans(scan, previous_scan)
        set_profile_skills(user, scan.skills)
        record_activity(user, TaskKind.CV_FIX)
        return scan

    return create_counted_record(user, UsageCounter.CV_SCANS, CvScan, idempotency_key, scan_upload)


def wait_for_analysis(future: Future[CvAnalysis]) -> CvAnalysis:
    try:
        return get_dependencies().cv_pool.wait_for_result(future)
    except CvReadError as error:
        raise ApiError(*READ_ERRORS[error.failure]) from error
    except PoolBusyError as error:
        message = "We're scanning a lot of CVs right now. Try again in a moment."
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message) from error


def clean_file_name(file_name: str | None) -> str:
    """The name is only displayed and never used as a path, so it keeps its spaces and accents."""
    # React Native percent-encodes the name in a multipart body.
    base_name = PureWindowsPath(unquote(file_name or "")).name
    return "".join(filter(str.isprintable, base_name))[:MAX_FILE_NAME_LENGTH] or DEFAULT_FILE_NAME


def describe_section(name: str, section: CvSection) -> JsonObject:
    return {"name": name, "heading": section.heading, "text": section.text}


def build_fixes(user_id: UUID, score: CvScore) -> list[Fix]:
    section_fixes = [(section.name, fix) for section in score.sections for fix in section.fixes]
    section_fixes.sort(key=lambda pair: (-pair[1].impact, -pair[1].points))
    return [
        Fix(
            user_id=user_id,
            key=fix.key,
            rank=rank,
            section=section_name,
            text=fix.text,
            quote=fix.quote,
            highlight=fix.highlight,
            reason=fix.reason,
            rewrite=fix.rewrite,
            skills=list(fix.skills),
            impact=fix.impact,
        )
        for rank, (section_name, fix) in enumerate(section_fixes, start=1)
    ]


def build_scan(document: CvDocument, analysis: CvAnalysis, target_role: str) -> CvScan:
    cv, score = analysis.cv, analysis.score
    return CvScan(
        user_id=document.user_id,
        document=document,
        score=score.score,
        target_role=target_role,
        role_title=score.role_title,
        is_role_known=score.is_role_known,
        skills=list(score.skills),
        format_risks=[risk.value for risk in FormatRisk if risk in cv.format_risks],
        contact={"name": cv.name, **asdict(cv.contact)},
        sections=[
            describe_section(section.name, cv.sections.get(section.name, MISSING_SECTION))
            | {"status": section.status, "score": section.score}
            for section in score.sections
        ],
        other_sections=[describe_section(name, section) for name, section in cv.other_sections.items()],
        advert_match=asdict(score.advert_match) if score.advert_match else None,
        fixes=build_fixes(document.user_id, score),
    )


def compare_scans(scan: CvScan, previous: CvScan | None) -> None:
    """Record what changed since `previous`. Scores for different roles are not comparable."""
    if previous is None or previous.role_title != scan.role_title:
        scan.score_change, scan.resolved_fixes = None, []
        return
    open_keys = {fix.key for fix in scan.fixes}
    # Deleting a section removes its fixes without resolving them.
    present_sections = {
        section["name"] for section in scan.sections if section["status"] != SectionStatus.MISSING
    }
    scan.score_change = scan.score - previous.score
    scan.resolved_fixes = [
        {"section": fix.section, "text": fix.text}
        for fix in previous.fixes
        if fix.key not in open_keys and fix.section in present_sections
    ]
