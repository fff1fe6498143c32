from typing import Literal

from gradlane.schemas.base import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"
