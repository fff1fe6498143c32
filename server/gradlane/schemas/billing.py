from pydantic import Field

from gradlane.schemas.base import RequestSchema

# A signed transaction with its three certificates is about 5,000 characters; a notification holds three.
MAX_SIGNED_DATA_LENGTH = 64_000


class VerifyPurchaseRequest(RequestSchema):
    receipt: str = Field(max_length=MAX_SIGNED_DATA_LENGTH, description="The signed StoreKit transaction.")


class StoreNotificationRequest(RequestSchema):
    signed_payload: str = Field(max_length=MAX_SIGNED_DATA_LENGTH)
