from apiflask import APIBlueprint, EmptySchema

from gradlane.authentication import get_current_user
from gradlane.schemas.accounts import UserResponse
from gradlane.schemas.billing import StoreNotificationRequest, VerifyPurchaseRequest
from gradlane.services import billing

blueprint = APIBlueprint("billing", __name__, url_prefix="/billing")


@blueprint.post("/verify")
@blueprint.input(VerifyPurchaseRequest, arg_name="body")
@blueprint.output(UserResponse)
def verify_purchase(body: VerifyPurchaseRequest) -> UserResponse:
    """Verify a purchase whose `appAccountToken` is the user's id, and return the user with the new tier."""
    user = get_current_user()
    billing.verify_purchase(user, body.receipt)
    return UserResponse.model_validate(user)


@blueprint.post("/notifications")
@blueprint.input(StoreNotificationRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def receive_notification(body: StoreNotificationRequest) -> str:
    """Receive an App Store Server Notification (version 2). Its signature authenticates it."""
    billing.apply_notification(body.signed_payload)
    return ""
