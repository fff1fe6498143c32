"""Configuration, read once from the environment. A field's variable is its name in upper case."""

from typing import Annotated, Literal

from flask import current_app
from pydantic import AfterValidator, Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

# RFC 7518 requires an HS256 key of at least 256 bits.
MIN_SECRET_KEY_LENGTH = 32

Origin = Annotated[str, Field(pattern=r"^https?://[^/]+/?$"), AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str

    web_origin: Origin
    trusted_proxy_count: int = Field(default=0, ge=0)
    ratelimit_enabled: bool = True

    app_store_root_certificate: FilePath | None = None
    app_store_bundle_id: str = "app.gradlane"
    app_store_environment: Literal["Production", "Sandbox"] = "Production"

    cv_worker_count: int = Field(default=2, ge=1)

    llm_base_url: str | None = None
    llm_model: str = "default"
    llm_api_key: SecretStr | None = None

    transcription_url: str | None = None
    transcription_model: str = "whisper-1"
    # Each worker of the embedded engine takes one core while it runs, and about 250 MB.
    transcription_worker_count: int = Field(default=2, ge=1)

    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    # A JSON list of the URLs or paths that are imported on a schedule.
    role_feeds: list[str] = []

    sponsor_publication_url: str = (
        "https://www.gov.uk/api/content/government/publications/register-of-licensed-sponsors-workers"
    )


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
