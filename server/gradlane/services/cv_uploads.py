"""Turns an uploaded file into a stored scan, or into an error that names the cause."""

from pathlib import PureWindowsPath
from urllib.parse import unquote
from uuid import uuid4

from werkzeug.datastructures import FileStorage

from gradlane.analysis.cv.pool import PoolBusyError, Task
from gradlane.analysis.cv.reading.errors import CvReadError
from gradlane.analysis.cv.reading.limits import MAX_FILE_BYTES
from gradlane.analysis.cv.report import CvReport, build_report
from gradlane.clock import get_now
from gradlane.dependencies import get_dependencies
from gradlane.errors import ApiError, ErrorCode
from gradlane.extensions import db
from gradlane.models import CvScan, User
from gradlane.models.plans import TaskKind
from gradlane.models.usage import UsageCounter
from gradlane.schemas.cv import CvScanResponse
from gradlane.schemas.events import EventType
from gradlane.services.activity import record_activity
from gradlane.services.cv_comparison import compare_with_previous, find_previous_scan
from gradlane.services.cv_read_errors import READ_ERRORS
from gradlane.services.cv_responses import build_scan_response, describe_stored_scan
from gradlane.services.cv_scans import store_scan
from gradlane.services.events import publish_event
from gradlane.services.idempotency import find_created_record, store_idempotency_key
from gradlane.services.records import prevent_account_deletion
from gradlane.services.usage import ensure_within_limit, increment_usage

MAX_FILE_NAME_LENGTH = 255
DEFAULT_FILE_NAME = "CV"
# Used before onboarding; it resolves to the general graduate profile.
DEFAULT_TARGET_ROLE = "Graduate"


def create_scan(
    user: User, file: FileStorage, job_description: str | None, idempotency_key: str | None
) -> CvScanResponse:
    """Store and count a scan in one transaction. A repeated `idempotency_key` returns the first scan."""
    content = file.stream.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, "That file is over 5 MB. Upload a smaller copy.")
    if stored_scan := find_created_record(user, CvScan, idempotency_key):
        return describe_stored_scan(stored_scan)
    ensure_within_limit(user, UsageCounter.CV_SCANS)

    target_role = user.profile.target_role if user.profile else DEFAULT_TARGET_ROLE
    task = get_dependencies().cv_pool.submit_task(build_report, content, target_role, job_description)
    # These run while the worker reads the file, and are rolled back if it fails. Until then their locks
    # delay this user's other uploads, and any work of theirs that ticks the plan.
    prevent_account_deletion(user)
    record_activity(user, TaskKind.CV_FIX)
    increment_usage(user, UsageCounter.CV_SCANS)
    document_id, scan_id, now = uuid4(), uuid4(), get_now()
    previous_scan = find_previous_scan(user)
    store_idempotency_key(user, CvScan, idempotency_key, scan_id)
    publish_event(user.id, EventType.USER, user.id)
    db.session.flush()
    file_name = clean_file_name(file.filename)
    report = wait_for_report(task)

    owner = {"user_id": user.id}
    document = report.document | owner | {"id": document_id, "file_name": file_name, "uploaded_at": now}
    scan = report.scan | owner | {"id": scan_id, "cv_id": document_id, "created_at": now}
    scan |= compare_with_previous(report, previous_scan)
    fixes = [fix | owner | {"id": uuid4(), "scan_id": scan_id, "done": False} for fix in report.fixes]
    store_scan(document, scan, fixes)
    db.session.commit()
    return build_scan_response(scan | {"document": document}, fixes)


def wait_for_report(task: Task[CvReport]) -> CvReport:
    try:
        return get_dependencies().cv_pool.wait_for_result(task)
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
