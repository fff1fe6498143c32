"""Two production instances that share the test database and the Redis server at REDIS_URL."""

import os
import sys
from contextlib import ExitStack
from functools import partial

import pytest

from benchmarks.production.clients import create_client, is_healthy, record_changed_ids
from benchmarks.production.services import Service, wait_until
from benchmarks.production.stack import ENVIRONMENT, HOST, SERVER_DIRECTORY
from dev.mail_sink import find_free_port
from tests.accounts.support import log_in
from tests.applications.factories import build_application, put_applications

pytestmark = pytest.mark.skipif(not os.environ.get("REDIS_URL"), reason="REDIS_URL is not set")


@pytest.fixture(scope="module")
def urls(migrated_app, tmp_path_factory):
    environment = os.environ | ENVIRONMENT
    environment["DATABASE_URL"] = migrated_app.extensions["settings"].database_url
    environment["REDIS_URL"] = os.environ["REDIS_URL"]
    addresses = [f"{HOST}:{find_free_port()}" for _ in range(2)]
    with ExitStack() as exit_stack:
        for address in addresses:
            options = ["--bind", address, "--workers", "1"]
            command = [sys.executable, "-m", "gunicorn", *options, "gradlane.wsgi:app"]
            service = Service(command, SERVER_DIRECTORY, tmp_path_factory.mktemp("api") / "log", environment)
            service.start()
            exit_stack.callback(service.stop)
        for address in addresses:
            wait_until(partial(is_healthy, f"http://{address}"))
        yield [f"http://{address}" for address in addresses]


@pytest.fixture
def token(urls, user):
    return log_in(create_client(urls[0]), user.email).json()["token"]


def test_token_is_accepted_and_revoked_on_both_instances(urls, token):
    response = create_client(urls[1], token).post("/auth/logout")

    assert (response.status_code, create_client(urls[0], token).get("/me").status_code) == (204, 401)


def test_rate_limit_counts_calls_to_both_instances(urls, user):
    responses = [log_in(create_client(url), user.email, "wrong password") for url in urls * 6]

    assert [response.status_code for response in responses] == [401] * 10 + [429] * 2


def test_live_update_reaches_socket_on_other_instance(urls, token):
    application = build_application()

    with record_changed_ids(urls[1], token) as changed_ids:
        put_applications(create_client(urls[0], token), application)

        assert wait_until(lambda: application["id"] in changed_ids)
