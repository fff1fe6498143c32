from pydantic import BaseModel, Field

from gradlane.errors import ErrorCode
from gradlane.models.usage import UsageCounter


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    counter: UsageCounter | None = Field(default=None, description="Present with `limit_reached`.")
