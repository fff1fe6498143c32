"""Generates a certificate chain shaped like Apple's and signs store data with it."""

from base64 import b64encode
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
    load_pem_private_key,
)

from gradlane.clock import get_now

BUNDLE_ID = "app.gradlane"
ENVIRONMENT = "Production"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    # The key's own certificate first, and the root last.
    certificates: list[x509.Certificate]

    def sign(self, payload: Mapping[str, object]) -> str:
        x5c = [b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.certificates]
        return jwt.encode(dict(payload), jwt.Key.load(self.key, "ES256"), headers={"x5c": x5c})

    def sign_notification(self, transaction: Mapping[str, object], **data_fields: object) -> str:
        data = {
            "bundleId": BUNDLE_ID,
            "environment": ENVIRONMENT,
            "signedTransactionInfo": self.sign(transaction),
        }
        return self.sign({"signedDate": transaction["signedDate"], "data": data | data_fields})


def save_signer(signer: Signer, path: Path) -> None:
    key = signer.key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(key + b"".join(item.public_bytes(Encoding.PEM) for item in signer.certificates))


def load_signer(path: Path) -> Signer:
    key = load_pem_private_key(path.read_bytes(), password=None)
    assert isinstance(key, ec.EllipticCurvePrivateKey)
    return Signer(key, x509.load_pem_x509_certificates(path.read_bytes()))


def issue_certificate(
    common_name: str,
    issuer: Signer | None,
    *,
    oid: str | None = None,
    is_ca: bool = True,
    valid_day_count: int = 365,
) -> Signer:
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificates[0].subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_now() - timedelta(days=365))
        .not_valid_after(get_now() + timedelta(days=valid_day_count))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(extension, critical=False)
    certificate = builder.sign(issuer.key if issuer else key, hashes.SHA256())
    return Signer(key, [certificate, *(issuer.certificates if issuer else [])])


def create_signer(
    *,
    leaf_oid: str | None = "1.2.840.113635.100.6.11.1",
    intermediate_oid: str | None = "1.2.840.113635.100.6.2.1",
    intermediate_is_ca: bool = True,
    leaf_valid_day_count: int = 365,
) -> Signer:
    root = issue_certificate("Root", None)
    intermediate = issue_certificate("Intermediate", root, oid=intermediate_oid, is_ca=intermediate_is_ca)
    return issue_certificate(
        "Leaf", intermediate, oid=leaf_oid, is_ca=False, valid_day_count=leaf_valid_day_count
    )


def get_store_time(**offset: float) -> int:
    return int((get_now() + timedelta(**offset)).timestamp() * 1000)


def build_transaction(user_id: UUID | str | None = None, **fields: object) -> dict[str, object]:
    return {
        "transactionId": "1001",
        "originalTransactionId": "1001",
        "bundleId": BUNDLE_ID,
        "environment": ENVIRONMENT,
        "productId": "app.gradlane.pro.monthly",
        "appAccountToken": str(user_id or uuid4()),
        "signedDate": get_store_time(),
        "expiresDate": get_store_time(days=30),
    } | fields
