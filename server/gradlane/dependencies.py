"""The parts that an entry point chooses and passes to `create_app`."""

from dataclasses import dataclass

from cryptography import x509
from flask import current_app

from gradlane.analysis.cv.pool import AnalysisPool
from gradlane.analysis.interview.built_in_coach import BuiltInCoach
from gradlane.analysis.interview.types import InterviewCoach
from gradlane.clients.app_store import AppStoreVerifier, ReceiptVerifier
from gradlane.clients.language_model import LanguageModelClient
from gradlane.clients.language_model_coach import LanguageModelCoach
from gradlane.clients.transcription.moonshine import MoonshineTranscriber
from gradlane.clients.transcription.remote import RemoteTranscriber
from gradlane.clients.transcription.transcriber import Transcriber
from gradlane.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    allowed_origin: str
    cv_pool: AnalysisPool
    receipt_verifier: ReceiptVerifier
    interview_coach: InterviewCoach
    # With None, tasks, live events and rate limits stay inside the calling process.
    redis_url: str | None
    transcriber: Transcriber


def build_dependencies(settings: Settings) -> Dependencies:
    return Dependencies(
        allowed_origin=settings.web_origin,
        cv_pool=AnalysisPool(settings.cv_worker_count),
        receipt_verifier=build_receipt_verifier(settings),
        interview_coach=build_interview_coach(settings),
        redis_url=settings.redis_url,
        transcriber=build_transcriber(settings),
    )


def build_receipt_verifier(settings: Settings) -> ReceiptVerifier:
    root_path = settings.app_store_root_certificate
    root_certificate = x509.load_der_x509_certificate(root_path.read_bytes()) if root_path else None
    return AppStoreVerifier(root_certificate, settings.app_store_bundle_id, settings.app_store_environment)


def build_interview_coach(settings: Settings) -> InterviewCoach:
    if settings.llm_base_url is None:
        return BuiltInCoach()
    api_key = settings.llm_api_key.get_secret_value() if settings.llm_api_key else None
    return LanguageModelCoach(
        LanguageModelClient(base_url=settings.llm_base_url, model=settings.llm_model, api_key=api_key)
    )


def build_transcriber(settings: Settings) -> Transcriber:
    if settings.transcription_url is None:
        return MoonshineTranscriber(settings.transcription_worker_count)
    return RemoteTranscriber(settings.transcription_url, settings.transcription_model)


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies
