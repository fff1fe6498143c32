from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from gradlane.analysis.cv.reading.limits import MAX_FILE_BYTES
from gradlane.authentication import get_current_user
from gradlane.models import CvScan
from gradlane.routes.limits import limit_body_size
from gradlane.schemas.base import IdempotencyHeaders, PageQuery
from gradlane.schemas.cv import (
    CvFixRequest,
    CvFixResponse,
    CvScanPageResponse,
    CvScanResponse,
    CvUploadRequest,
)
from gradlane.services import cv_scans, cv_uploads
from gradlane.services.cv_responses import describe_stored_scan
from gradlane.services.records import get_owned_record

# Room for the job description and the multipart framing.
MAX_FORM_OVERHEAD_BYTES = 256 * 1024

blueprint = APIBlueprint("cv", __name__)


@blueprint.post("/cv")
@limit_body_size(MAX_FILE_BYTES + MAX_FORM_OVERHEAD_BYTES)
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(CvUploadRequest, location="form_and_files", arg_name="body")
@blueprint.output(CvScanResponse, status_code=201)
def upload_cv(body: CvUploadRequest, headers: IdempotencyHeaders) -> CvScanResponse:
    """Read and score a CV. A file that cannot be read costs no usage and stores nothing."""
    return cv_uploads.create_scan(
        get_current_user(), body.file, body.job_description, headers.idempotency_key
    )


@blueprint.get("/cv/scans")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(CvScanPageResponse)
def list_scans(query: PageQuery) -> CvScanPageResponse:
    """List the user's scans, newest first."""
    page = cv_scans.list_scans(get_current_user(), query)
    return CvScanPageResponse(items=list(map(describe_stored_scan, page.items)), next_cursor=page.next_cursor)


@blueprint.get("/cv/scans/<uuid:scan_id>")
@blueprint.output(CvScanResponse)
def get_scan(scan_id: UUID) -> CvScanResponse:
    """Get one scan."""
    return describe_stored_scan(get_owned_record(CvScan, scan_id, get_current_user()))


@blueprint.delete("/cv/scans/<uuid:scan_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_scan(scan_id: UUID) -> str:
    """Delete a scan and its CV's text. The month's usage is not refunded."""
    cv_scans.delete_scan(get_current_user(), scan_id)
    return ""


@blueprint.patch("/cv/fixes/<uuid:fix_id>")
@blueprint.input(CvFixRequest, arg_name="body")
@blueprint.output(CvFixResponse)
def update_fix(fix_id: UUID, body: CvFixRequest) -> CvFixResponse:
    """Mark a fix as done or not done."""
    return CvFixResponse.model_validate(cv_scans.update_fix(get_current_user(), fix_id, body.done))
