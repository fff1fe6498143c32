import json
from dataclasses import replace
from datetime import UTC, datetime

import jwt
import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from dev.settings import DevSettings
from dev.store_signing import BUNDLE_ID, ENVIRONMENT, build_transaction, create_signer
from gradlane.clients.app_store import AppStoreVerifier, InvalidReceiptError
from gradlane.dependencies import build_dependencies


def create_verifier(signer):
    return AppStoreVerifier(signer.certificates[-1], BUNDLE_ID, ENVIRONMENT)


def test_valid_receipt_is_decoded():
    signer = create_signer()
    receipt = signer.sign(build_transaction(expiresDate=1_893_456_000_000))

    transaction = create_verifier(signer).verify_receipt(receipt)

    assert transaction.expires_date == datetime(2030, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    "chain_defect",
    [
        {"leaf_oid": None},
        {"intermediate_oid": None},
        {"intermediate_is_ca": False},
        {"leaf_valid_day_count": -1},
    ],
    ids=str,
)
def test_defective_chain_is_refused(chain_defect):
    signer = create_signer(**chain_defect)

    with pytest.raises(InvalidReceiptError):
        create_verifier(signer).verify_receipt(signer.sign(build_transaction()))


@pytest.mark.parametrize("trusted_from_index", [1, 2, 3])
def test_chain_that_does_not_lead_to_configured_root_is_refused(trusted_from_index):
    trusted, forged = create_signer(), create_signer()
    certificates = forged.certificates[:trusted_from_index] + trusted.certificates[trusted_from_index:]
    receipt = replace(forged, certificates=certificates).sign(build_transaction())

    with pytest.raises(InvalidReceiptError):
        create_verifier(trusted).verify_receipt(receipt)


def test_signature_by_another_key_is_refused():
    signer = create_signer()
    receipt = replace(signer, key=create_signer().key).sign(build_transaction())

    with pytest.raises(InvalidReceiptError):
        create_verifier(signer).verify_receipt(receipt)


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", jwt.Key.from_secret("k" * 32))])
def test_algorithm_other_than_es256_is_refused(algorithm, key):
    signer = create_signer()
    x5c = jwt.get_unverified_header(signer.sign({}))["x5c"]
    receipt = jwt.encode(build_transaction(), key, algorithm, headers={"x5c": x5c})

    with pytest.raises(InvalidReceiptError):
        create_verifier(signer).verify_receipt(receipt)


@pytest.mark.parametrize("header", [{}, {"x5c": []}, {"x5c": 7}, {"x5c": ["a", "b", "c"]}], ids=str)
def test_malformed_chain_header_is_refused(header):
    signer = create_signer()
    receipt = jwt.encode(build_transaction(), jwt.Key.load(signer.key, "ES256"), headers=header)

    with pytest.raises(InvalidReceiptError):
        create_verifier(signer).verify_receipt(receipt)


@pytest.mark.parametrize("fields", [{"bundleId": "com.other"}, {"environment": "Sandbox"}], ids=str)
def test_receipt_for_another_app_or_environment_is_refused(fields):
    signer = create_signer()

    with pytest.raises(InvalidReceiptError):
        create_verifier(signer).verify_receipt(signer.sign(build_transaction(**fields)))


def test_notification_for_another_environment_is_refused():
    signer = create_signer()
    notification = signer.sign_notification(build_transaction(), environment="Sandbox")

    with pytest.raises(InvalidReceiptError):
        create_verifier(signer).verify_notification(notification)


def test_production_verifier_refuses_fake_receipt(tmp_path):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(create_signer().certificates[-1].public_bytes(Encoding.DER))
    verifier = build_dependencies(DevSettings(app_store_root_certificate=root_path)).receipt_verifier

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(json.dumps(build_transaction()))
