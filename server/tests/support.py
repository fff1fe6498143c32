"""Test doubles and helpers that the suites share."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from contextvars import Context
from datetime import UTC, datetime, timedelta
from threading import Barrier

from flask import has_app_context
from flask.testing import FlaskClient
from sqlalchemy import event

from gradlane.extensions import db, socketio
from gradlane.services.auth_sessions import start_auth_session


class ApiClient(FlaskClient):
    token = None

    def open(self, *args, **kwargs):
        # In an empty context the request gets its own database session, as it does in production.
        response = Context().run(super().open, *args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response

    def with_token(self, token):
        client = self.application.test_client()
        client.token = token
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    def sign_in(self, user):
        """Return a new client with a new sign-in of `user`."""
        token = start_auth_session(user)
        db.session.commit()
        return self.with_token(token)

    def connect_socket(self):
        return Context().run(socketio.test_client, self.application, auth={"token": self.token})


class FrozenClock:
    def __init__(self):
        self.current_time = datetime.now(UTC)

    def now(self, time_zone):
        return self.current_time.astimezone(time_zone)

    def set(self, iso_time):
        self.current_time = datetime.fromisoformat(iso_time)

    def advance(self, **duration):
        self.current_time += timedelta(**duration)


def get_live_events(socket):
    return [message["args"][0] for message in socket.get_received() if message["name"] == "changed"]


def run_concurrently(call, call_count):
    """Start `call` in `call_count` threads at the same moment and return the results."""
    barrier = Barrier(call_count)

    def wait_and_call(_index):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(wait_and_call, range(call_count)))


@contextmanager
def record_queries():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_args):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
