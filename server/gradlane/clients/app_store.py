"""Verifies the transactions and server notifications that the App Store signs. Makes no network call."""

from base64 import b64decode
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol, TypeVar
from uuid import UUID

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# Apple marks the certificates that may sign store data with these extensions.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    InvalidSignature,
    KeyError,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    jwt.PyJWTError,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class InvalidReceiptError(Exception):
    pass


class StoreNotConfiguredError(Exception):
    pass


class StoreModel(BaseModel):
    """The store sends times as Unix milliseconds, which Pydantic recognises by their magnitude."""

    model_config = ConfigDict(alias_generator=to_camel, frozen=True, hide_input_in_errors=True)


class SignedData(StoreModel):
    signed_date: AwareDatetime


class AppIdentity(StoreModel):
    bundle_id: str
    environment: str


class StoreTransaction(SignedData):
    transaction_id: str
    original_transaction_id: str
    product_id: str
    expires_date: AwareDatetime
    app_account_token: UUID | None = None
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False


class AppTransaction(StoreTransaction, AppIdentity):
    pass


class NotificationData(AppIdentity):
    signed_transaction_info: str | None = None


class Notification(SignedData):
    data: NotificationData | None = None


SignedDataT = TypeVar("SignedDataT", bound=SignedData)


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> StoreTransaction: ...

    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        """Return the transaction that the notification is about, if it has one."""


@dataclass(frozen=True)
class AppStoreVerifier:
    root_certificate: x509.Certificate | None
    bundle_id: str
    environment: str

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        transaction = self.decode_signed_data(receipt, AppTransaction)
        self.check_identity(transaction)
        return transaction

    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        data = self.decode_signed_data(signed_payload, Notification).data
        if data is None:
            return None
        self.check_identity(data)
        return self.verify_receipt(data.signed_transaction_info) if data.signed_transaction_info else None

    def check_identity(self, identity: AppIdentity) -> None:
        if (identity.bundle_id, identity.environment) != (self.bundle_id, self.environment):
            raise InvalidReceiptError(
                f"Unexpected bundle_id={identity.bundle_id!r} or environment={identity.environment!r}"
            )

    def decode_signed_data(self, signed_data: str, model: type[SignedDataT]) -> SignedDataT:
        if self.root_certificate is None:
            raise StoreNotConfiguredError
        try:
            # The third certificate is the sender's claim about the root; only the configured one counts.
            leaf, intermediate, _ = [
                x509.load_der_x509_certificate(b64decode(certificate))
                for certificate in jwt.get_unverified_header(signed_data)["x5c"]
            ]
            payload = model.model_validate(jwt.decode(signed_data, load_signing_key(leaf)))
            verify_chain(leaf, intermediate, self.root_certificate, payload.signed_date)
        except VERIFICATION_ERRORS as error:
            raise InvalidReceiptError(f"Verification failed with {type(error).__name__}") from error
        return payload


def load_signing_key(certificate: x509.Certificate) -> jwt.Key:
    """Return the certificate's key, bound to ES256 so that no other algorithm verifies."""
    public_key = certificate.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("The leaf certificate has no elliptic-curve key")
    return jwt.Key.load(public_key, "ES256")


def verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate, signed_at: datetime
) -> None:
    leaf.verify_directly_issued_by(intermediate)
    intermediate.verify_directly_issued_by(root)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidReceiptError("The intermediate certificate is not a certificate authority")
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidReceiptError(f"A certificate was not valid at signed_at={signed_at.isoformat()}")
