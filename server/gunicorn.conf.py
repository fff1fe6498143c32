"""Settings for the API processes: `gunicorn gradlane.wsgi:app`. GUNICORN_CMD_ARGS overrides them."""

import os

from gunicorn.workers.base import Worker

bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gthread"
# Below the default DATABASE_POOL_SIZE, so that no request waits for a connection.
threads = 8
# Longer than the 60 s for which proxies commonly keep an idle upstream connection.
keepalive = 75
# Every instance on a host would claim the same socket path.
control_socket_disable = True


def post_worker_init(worker: Worker) -> None:
    worker.wsgi.extensions["dependencies"].cv_pool.start()
