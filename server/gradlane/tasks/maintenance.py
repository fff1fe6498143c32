from celery import shared_task

from gradlane.extensions import db
from gradlane.services.auth_sessions import delete_expired_auth_sessions
from gradlane.services.idempotency import delete_expired_idempotency_keys
from gradlane.services.link_tokens import delete_expired_link_tokens


@shared_task
def delete_expired_records() -> None:
    delete_expired_auth_sessions()
    delete_expired_idempotency_keys()
    delete_expired_link_tokens()
    db.session.commit()
