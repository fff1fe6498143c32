"""Runs CV analysis in warm worker processes, because PDFium is not thread-safe and uploads are untrusted."""

import gc
import multiprocessing
import resource
import sys
import time
from collections.abc import Callable
from concurrent.futures import Future, wait
from dataclasses import dataclass
from threading import Lock
from typing import Generic, ParamSpec, TypeVar

from pebble import ProcessExpired, ProcessPool

from gradlane.analysis.cv.analyzer import preload_content
from gradlane.analysis.cv.reading.errors import CvReadError, ReadFailure

# Twenty dense pages take well under a second.
TASK_TIMEOUT_SECONDS = 10.0
# Queueing and analysis together must end before the app's 30-second timeout.
DEADLINE_SECONDS = 25.0
MAX_WORKER_MEMORY_BYTES = 500 * 1000 * 1000

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


class PoolBusyError(Exception):
    """No worker finished the task before the deadline."""


@dataclass(frozen=True)
class Task(Generic[ResultT]):
    future: Future[ResultT]
    # On the monotonic clock. It runs from submission, so it includes the caller's work before it waits.
    deadline: float


def initialize_worker() -> None:
    preload_content()
    # The content lives as long as the worker, so collections need not scan it.
    gc.freeze()
    # macOS rejects an address space limit below the address space that it reserves for every process.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_WORKER_MEMORY_BYTES, MAX_WORKER_MEMORY_BYTES))


class AnalysisPool:
    """Thread-safe. Construction starts nothing, so each gunicorn worker gets its own processes."""

    def __init__(
        self,
        worker_count: int,
        task_timeout_seconds: float = TASK_TIMEOUT_SECONDS,
        deadline_seconds: float = DEADLINE_SECONDS,
    ) -> None:
        self._worker_count = worker_count
        self._task_timeout_seconds = task_timeout_seconds
        self._deadline_seconds = deadline_seconds
        self._lock = Lock()
        self._pool: ProcessPool | None = None

    def _get_active_pool(self) -> ProcessPool:
        with self._lock:
            if self._pool is None or not self._pool.active:
                self.stop()
                # A forked worker would inherit the server's database connections and held locks.
                context = multiprocessing.get_context("spawn")
                self._pool = ProcessPool(self._worker_count, initializer=initialize_worker, context=context)
            return self._pool

    def start(self) -> None:
        """Start the workers now, so that the first upload does not wait for them."""
        self.submit_task(preload_content)

    def submit_task(
        self, function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
    ) -> Task[ResultT]:
        future: Future[ResultT] = self._get_active_pool().schedule(
            function, args, kwargs, self._task_timeout_seconds
        )
        return Task(future, time.monotonic() + self._deadline_seconds)

    def wait_for_result(self, task: Task[ResultT]) -> ResultT:
        """A crash, a timeout or exhausted memory in the worker fails only this task."""
        if not wait([task.future], task.deadline - time.monotonic()).done:
            task.future.cancel()
            raise PoolBusyError(f"no result within deadline_seconds={self._deadline_seconds}")
        try:
            return task.future.result()
        except (TimeoutError, MemoryError, RecursionError, ProcessExpired) as error:
            raise CvReadError(ReadFailure.TOO_COMPLEX, f"the worker raised {type(error).__name__}") from error

    def stop(self) -> None:
        if self._pool is not None:
            self._pool.stop()
            self._pool.join()
            self._pool = None
