from datetime import datetime
from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from gradlane.models.accounts import VisaRoute
from gradlane.models.billing import Tier
from gradlane.schemas.base import RequestSchema, ResponseSchema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_SKILL_COUNT = 50

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Europe/London")
    return name


def validate_local_part(email: str) -> str:
    """Flask-Mail has no SMTPUTF8, so no link could reach such an address."""
    if not email.rpartition("@")[0].isascii():
        raise ValueError("must have only ASCII characters before the @ sign")
    return email


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]
Skill = Annotated[str, StringConstraints(min_length=1, max_length=60)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class SignupRequest(RequestSchema):
    email: Annotated[Email, AfterValidator(validate_local_part)]
    password: NewPassword


class LoginRequest(RequestSchema):
    email: Email
    password: Password


class VerifyEmailRequest(RequestSchema):
    token: str


class ForgotPasswordRequest(RequestSchema):
    email: Email


class ResetPasswordRequest(RequestSchema):
    token: str
    password: NewPassword


class ChangePasswordRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class ProfileRequest(RequestSchema):
    target_role: str = Field(min_length=2, max_length=80)
    visa_route: VisaRoute
    daily_minutes: Literal[10, 20, 30, 60]
    time_zone: TimeZoneName | None = Field(default=None, description="Unchanged when omitted.")
    skills: list[Skill] | None = Field(
        default=None, max_length=MAX_SKILL_COUNT, description="Unchanged when omitted."
    )


class ProfileResponse(ResponseSchema):
    user_id: UUID
    target_role: str
    visa_route: VisaRoute
    daily_minutes: Literal[10, 20, 30, 60]
    time_zone: str
    skills: list[str]


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    email_verified: bool
    tier: Tier
    created_at: datetime
    profile: ProfileResponse | None = Field(description="Null until onboarding is complete.")


class LoginResponse(ResponseSchema):
    token: str
    user: UserResponse


class ExportResponse(ResponseSchema):
    exported_at: datetime
    user: UserResponse
    records: dict[str, list[dict[str, object]]] = Field(description="The user's rows, by table.")
