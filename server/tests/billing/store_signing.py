"""Generates a certificate chain shaped like Apple's and signs store data with it."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from gradlane.clock import get_now

BUNDLE_ID = "app.gradlane"
ENVIRONMENT = "Production"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificates: list[x509.Certificate]

    def sign(self, payload):
        x5c = [b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.certificates]
        return jwt.encode(payload, jwt.Key.load(self.key, "ES256"), headers={"x5c": x5c})

    def sign_notification(self, transaction, **data_fields):
        data = {
            "bundleId": BUNDLE_ID,
            "environment": ENVIRONMENT,
            "signedTransactionInfo": self.sign(transaction),
        }
        return self.sign({"signedDate": transaction["signedDate"], "data": data | data_fields})


def issue_certificate(common_name, issuer, *, oid=None, is_ca=True, valid_day_count=365):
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
    leaf_oid="1.2.840.113635.100.6.11.1",
    intermediate_oid="1.2.840.113635.100.6.2.1",
    intermediate_is_ca=True,
    leaf_valid_day_count=365,
):
    root = issue_certificate("Root", None)
    intermediate = issue_certificate("Intermediate", root, oid=intermediate_oid, is_ca=intermediate_is_ca)
    return issue_certificate(
        "Leaf", intermediate, oid=leaf_oid, is_ca=False, valid_day_count=leaf_valid_day_count
    )


def get_store_time(**offset):
    return int((get_now() + timedelta(**offset)).timestamp() * 1000)


def build_transaction(user_id=None, **fields):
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
