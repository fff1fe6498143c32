from datetime import datetime

from pydantic import Field

from gradlane.analysis.aptitude.questions import AptitudeType
from gradlane.models.applications import ApplicationStatus
from gradlane.schemas.base import ResponseSchema


class ProgressPointResponse(ResponseSchema):
    at: datetime
    value: int


class TestProgressResponse(ResponseSchema):
    type: AptitudeType
    accuracies: list[ProgressPointResponse] = Field(description="The percentage correct in each test.")


class StageCountResponse(ResponseSchema):
    status: ApplicationStatus
    count: int


class ProgressResponse(ResponseSchema):
    """Each series holds its most recent points, oldest first."""

    cv_scores: list[ProgressPointResponse]
    tests: list[TestProgressResponse] = Field(description="One entry for every test type.")
    interview_ratings: list[ProgressPointResponse] = Field(description="Mock interviews and drills, 1 to 5.")
    applications: list[StageCountResponse] = Field(description="One entry for every status.")
