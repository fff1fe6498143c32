"""Builds the Celery application whose tasks run inside a Flask application context."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from gradlane.tasks.schedule import PERIODIC_TASKS

BROKER_TIMEOUT_SECONDS = 3


def create_celery_app(app: Flask, broker_url: str | None) -> Celery:
    """With `broker_url=None`, a task runs at once in the process that sends it."""

    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its type stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=broker_url or "memory://",
        broker_transport_options={"socket_connect_timeout": BROKER_TIMEOUT_SECONDS, "max_retries": 0},
        task_always_eager=broker_url is None,
        task_ignore_result=True,
        # A request must not wait for the broker to come back.
        task_publish_retry=False,
        # Tasks are idempotent, so one that a stopped worker did not finish is delivered again.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        imports=sorted({task_path.rpartition(".")[0] for task_path in PERIODIC_TASKS}),
        beat_schedule={
            task_path: {"task": task_path, "schedule": schedule}
            for task_path, schedule in PERIODIC_TASKS.items()
        },
    )
    celery_app.set_default()
    return celery_app
