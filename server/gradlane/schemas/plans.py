import datetime
from uuid import UUID

from pydantic import Field, StrictBool

from gradlane.models.plans import TaskKind
from gradlane.schemas.base import RequestSchema, ResponseSchema


class PlanTaskRequest(RequestSchema):
    done: StrictBool


class PlanTaskResponse(ResponseSchema):
    id: UUID
    plan_id: UUID
    kind: TaskKind
    ref_id: str | None = Field(description="A fix id, a test type or a role id, depending on `kind`.")
    title: str
    detail: str
    minutes: int
    done: bool


class WeekDayResponse(ResponseSchema):
    date: datetime.date
    done_count: int


class PlanResponse(ResponseSchema):
    id: UUID
    user_id: UUID
    date: datetime.date = Field(description="The user's local date.")
    daily_minutes: int
    tasks: list[PlanTaskResponse]
    streak: int
    tasks_done_this_week: int
    week: list[WeekDayResponse] = Field(description="Monday to Sunday.")
    cv_score: int | None = Field(description="Null before the first scan.")
    cv_score_change: int | None = Field(description="Null without a previous scan for the same role.")
