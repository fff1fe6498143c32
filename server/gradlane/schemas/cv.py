from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from gradlane.analysis.cv.document import FormatRisk, OtherSectionName, SectionName
from gradlane.analysis.cv.scoring.result import SectionStatus
from gradlane.schemas.base import PageResponse, RequestSchema, ResponseSchema

MAX_JOB_DESCRIPTION_LENGTH = 20_000


class CvUploadRequest(RequestSchema):
    file: UploadFile = Field(description="A PDF or DOCX of at most 5 MB.")
    job_description: str | None = Field(default=None, max_length=MAX_JOB_DESCRIPTION_LENGTH)


class CvFixRequest(RequestSchema):
    done: bool


class CvFixResponse(ResponseSchema):
    id: UUID
    scan_id: UUID
    rank: int = Field(description="The position among all of the scan's fixes, from 1.")
    section: SectionName
    text: str = Field(description="The title.")
    quote: str | None = Field(description="The user's own line.")
    highlight: str | None = Field(description="A substring of `quote`.")
    reason: str
    rewrite: str = Field(description="Square brackets mark facts that only the user knows.")
    skills: list[str]
    impact: int = Field(ge=1, le=10)
    done: bool


class CvSectionResponse(ResponseSchema):
    name: SectionName
    status: SectionStatus
    score: int
    heading: str | None = Field(description="As written in the CV.")
    text: str
    fixes: list[CvFixResponse]


class CvOtherSectionResponse(ResponseSchema):
    name: OtherSectionName
    heading: str | None
    text: str


class CvContactResponse(ResponseSchema):
    name: str | None
    email: str | None
    phone: str | None
    links: list[str]


class CvDocumentResponse(ResponseSchema):
    id: UUID
    file_name: str
    mime_type: str
    size_bytes: int
    page_count: int = Field(description="An estimate for a DOCX.")
    uploaded_at: datetime


class CvFormatRiskResponse(ResponseSchema):
    code: FormatRisk
    title: str
    advice: str


class CvResolvedFixResponse(ResponseSchema):
    section: SectionName
    text: str


class CvAdvertMatchResponse(ResponseSchema):
    match_pct: int | None = Field(description="Null when the advert names no known skill.")
    matched_skills: list[str]
    missing_skills: list[str]


class CvScanResponse(ResponseSchema):
    id: UUID
    cv_id: UUID
    score: int = Field(ge=0, le=100)
    score_change: int | None = Field(description="Against the previous scan, if it was for the same role.")
    target_role: str = Field(description="As the user wrote it at the time of the scan.")
    role_title: str = Field(description="The role profile that the CV was scored against.")
    is_role_known: bool = Field(description="False when the CV was scored on general graduate skills.")
    sections: list[CvSectionResponse]
    other_sections: list[CvOtherSectionResponse]
    contact: CvContactResponse
    skills: list[str]
    format_risks: list[CvFormatRiskResponse]
    resolved_fixes: list[CvResolvedFixResponse]
    advert_match: CvAdvertMatchResponse | None
    document: CvDocumentResponse
    created_at: datetime


class CvScanPageResponse(PageResponse[CvScanResponse]): ...
