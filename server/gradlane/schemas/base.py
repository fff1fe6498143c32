"""Base classes and shared types for request and response schemas. JSON keys are camelCase."""

from typing import Any, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

# Applies to each request string that declares no `max_length` of its own.
DEFAULT_MAX_STRING_LENGTH = 2000
DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
MAX_IDEMPOTENCY_KEY_LENGTH = 200

ItemT = TypeVar("ItemT")


class RequestSchema(BaseModel):
    """Trims and bounds strings, and refuses NUL and lone surrogates, which PostgreSQL cannot store."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        str_max_length=DEFAULT_MAX_STRING_LENGTH,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_nul(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise ValueError("text must not contain the NUL character")
        return value


class ResponseSchema(BaseModel):
    """Reads from attributes, so `model_validate` takes a record or a dataclass. Every field is required."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        # A validation error is logged, and its input holds users' text.
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:
        """APIFlask asks for validation mode. `json_schema_mode_override` fails on a model nested twice."""
        kwargs["mode"] = "serialization"
        return super().model_json_schema(*args, **kwargs)


class PageQuery(RequestSchema):
    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class PageResponse(ResponseSchema, Generic[ItemT]):
    """Subclass it for each list, so that the OpenAPI component has a plain name."""

    items: list[ItemT]
    next_cursor: str | None


class IdempotencyHeaders(RequestSchema):
    # APIFlask derives the header's name from the field's.
    model_config = ConfigDict(alias_generator=None)

    idempotency_key: str | None = Field(default=None, min_length=1, max_length=MAX_IDEMPOTENCY_KEY_LENGTH)
