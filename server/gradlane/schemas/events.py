from enum import StrEnum, auto
from uuid import UUID

from gradlane.schemas.base import ResponseSchema


class EventType(StrEnum):
    APPLICATION = auto()
    PLAN = auto()
    USER = auto()


class LiveEvent(ResponseSchema):
    """The payload of the Socket.IO `changed` event: which record to fetch again."""

    type: EventType
    id: UUID
