"""The parts that an entry point chooses and passes to `create_app`."""

from dataclasses import dataclass

from cryptography import x509
from flask import current_app

from gradlane.analysis.cv.pool import AnalysisPool
from gradlane.clients.app_store import AppStoreVerifier, ReceiptVerifier
from gradlane.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    allowed_origin: str
    cv_pool: AnalysisPool
    receipt_verifier: ReceiptVerifier
    # With None, tasks, live events and rate limits stay inside the calling process.
    redis_url: str | None


def build_dependencies(settings: Settings) -> Dependencies:
    return Dependencies(
        allowed_origin=settings.web_origin,
        cv_pool=AnalysisPool(settings.cv_worker_count),
        receipt_verifier=build_receipt_verifier(settings),
        redis_url=settings.redis_url,
    )


def build_receipt_verifier(settings: Settings) -> ReceiptVerifier:
    root_path = settings.app_store_root_certificate
    root_certificate = x509.load_der_x509_certificate(root_path.read_bytes()) if root_path else None
    return AppStoreVerifier(root_certificate, settings.app_store_bundle_id, settings.app_store_environment)


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies
