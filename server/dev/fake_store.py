"""Accepts the receipts of the app's fake Billing: a transaction's JSON with no signature."""

from pydantic import ValidationError

from gradlane.clients.app_store import InvalidReceiptError, StoreTransaction


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> StoreTransaction:
        try:
            return StoreTransaction.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("receipt is not the JSON of a StoreTransaction") from error

    def verify_notification(self, signed_payload: str) -> StoreTransaction:
        return self.verify_receipt(signed_payload)
