import json

import pytest

from dev.fake_store import FakeReceiptVerifier
from dev.store_signing import (
    BUNDLE_ID,
    ENVIRONMENT,
    build_transaction,
    create_signer,
    get_store_time,
)
from gradlane.clients.app_store import AppStoreVerifier
from tests.factories import create_user
from tests.support import get_live_events, run_concurrently

SIGNER = create_signer()


@pytest.fixture(autouse=True)
def use_app_store_verifier(override_dependencies):
    override_dependencies(receipt_verifier=AppStoreVerifier(SIGNER.certificates[-1], BUNDLE_ID, ENVIRONMENT))


def verify_purchase(client, transaction):
    return client.post("/billing/verify", json={"receipt": SIGNER.sign(transaction)})


def send_notification(client, transaction):
    body = {"signedPayload": SIGNER.sign_notification(transaction)}
    return client.application.test_client().post("/billing/notifications", json=body)


def build_refund(user):
    return build_transaction(user.id, signedDate=get_store_time(hours=1), revocationDate=get_store_time())


def get_tier(client):
    return client.get("/me").json["tier"]


def test_purchase_sets_tier_and_limits(client, user):
    response = verify_purchase(client, build_transaction(user.id))

    assert response.json["tier"] == "pro"
    assert client.get("/usage").json["limits"]["cvScans"] == 5


def test_concurrent_replays_record_one_purchase(client, user):
    transaction = build_transaction(user.id)

    responses = run_concurrently(lambda: verify_purchase(client, transaction), 5)

    assert [response.json["tier"] for response in responses] == ["pro"] * 5
    assert len(client.get("/me/export").json["records"]["purchases"]) == 1


def test_unverified_email_cannot_buy(anonymous_client):
    user = create_user(email_verified=False)
    client = anonymous_client.sign_in(user)

    response = verify_purchase(client, build_transaction(user.id))

    assert (response.status_code, response.json["code"]) == (403, "email_not_verified")
    assert get_tier(client) == "free"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"productId": "app.gradlane.unknown"}, "invalid_receipt"),
        ({"expiresDate": get_store_time(days=-1)}, "purchase_inactive"),
        ({"revocationDate": get_store_time()}, "purchase_inactive"),
        ({"isUpgraded": True}, "purchase_inactive"),
        ({"appAccountToken": None}, "purchase_of_other_account"),
    ],
)
def test_refused_purchase_leaves_tier_unchanged(client, user, fields, expected_code):
    response = verify_purchase(client, build_transaction(user.id, **fields))

    assert response.json["code"] == expected_code
    assert get_tier(client) == "free"


def test_receipt_of_another_buyer_is_refused(client):
    response = verify_purchase(client, build_transaction(create_user().id))

    assert response.json["code"] == "purchase_of_other_account"


def test_original_transaction_stays_with_first_account(client, user):
    other_user = create_user()
    verify_purchase(client.sign_in(other_user), build_transaction(other_user.id))

    response = verify_purchase(client, build_transaction(user.id, transactionId="1002"))

    assert response.json["code"] == "purchase_of_other_account"


def test_tier_ends_when_purchase_expires(client, user, clock):
    verify_purchase(client, build_transaction(user.id))

    clock.advance(days=31)

    assert get_tier(client) == "free"


def test_highest_active_tier_applies(client, user):
    verify_purchase(client, build_transaction(user.id, productId="app.gradlane.elite.monthly"))

    response = verify_purchase(client, build_transaction(user.id, transactionId="1002"))

    assert response.json["tier"] == "elite"


def test_renewal_notification_extends_tier(client, user, clock):
    verify_purchase(client, build_transaction(user.id))

    send_notification(
        client, build_transaction(user.id, transactionId="1002", expiresDate=get_store_time(days=60))
    )
    clock.advance(days=45)

    assert get_tier(client) == "pro"


def test_refund_notification_ends_tier_and_notifies_devices(client, user):
    verify_purchase(client, build_transaction(user.id))
    socket = client.connect_socket()

    send_notification(client, build_refund(user))

    assert get_tier(client) == "free"
    assert get_live_events(socket) == [{"type": "user", "id": str(user.id)}]


@pytest.mark.parametrize("send_older_version", [send_notification, verify_purchase])
def test_older_version_does_not_override_refund(client, user, send_older_version):
    send_notification(client, build_refund(user))

    send_older_version(client, build_transaction(user.id))

    assert get_tier(client) == "free"


def test_newer_notification_reverses_refund(client, user):
    send_notification(client, build_refund(user))

    send_notification(client, build_transaction(user.id, signedDate=get_store_time(hours=2)))

    assert get_tier(client) == "pro"


def test_notification_about_deleted_account_is_acknowledged(client):
    assert send_notification(client, build_transaction()).status_code == 204


def test_notification_from_another_signer_is_refused(anonymous_client, user):
    body = {"signedPayload": create_signer().sign_notification(build_transaction(user.id))}

    assert anonymous_client.post("/billing/notifications", json=body).json["code"] == "invalid_receipt"


def test_verify_returns_503_without_root_certificate(client, user, override_dependencies):
    override_dependencies(receipt_verifier=AppStoreVerifier(None, BUNDLE_ID, ENVIRONMENT))

    assert verify_purchase(client, build_transaction(user.id)).status_code == 503


def test_development_verifier_accepts_fake_receipt(client, user, override_dependencies):
    override_dependencies(receipt_verifier=FakeReceiptVerifier())

    response = client.post("/billing/verify", json={"receipt": json.dumps(build_transaction(user.id))})

    assert response.json["tier"] == "pro"
