"""Requests and responses for target role suggestions."""

from pydantic import Field

from gradlane.schemas.base import PageResponse, RequestSchema, ResponseSchema

MAX_QUERY_LENGTH = 200


class RoleSuggestionQuery(RequestSchema):
    q: str = Field(default="", max_length=MAX_QUERY_LENGTH)


class RoleSuggestionResponse(ResponseSchema):
    title: str


class RoleSuggestionPageResponse(PageResponse[RoleSuggestionResponse]):
    pass
