import os
import sys
import time
from concurrent.futures import ThreadPoolExecutor

import pytest

from gradlane.analysis.cv.pool import MAX_WORKER_MEMORY_BYTES, AnalysisPool
from gradlane.analysis.cv.reading.errors import CvReadError, ReadFailure
from gradlane.analysis.cv.reading.reader import read_cv
from tests.cv.factories import CV_LINES, build_cv_pdf

FAULTS = [
    pytest.param(os._exit, 1, id="crash"),
    pytest.param(time.sleep, 60, id="hang"),
    pytest.param(
        bytearray,
        MAX_WORKER_MEMORY_BYTES,
        id="memory",
        marks=pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the memory limit."),
    ),
]


@pytest.fixture(scope="module")
def pool():
    analysis_pool = AnalysisPool(worker_count=2, task_timeout_seconds=2)
    yield analysis_pool
    analysis_pool.stop()


@pytest.mark.parametrize(("function", "argument"), FAULTS)
def test_worker_fault_fails_only_its_own_task(pool, function, argument):
    faulty_task = pool.submit_task(function, argument)
    concurrent_task = pool.submit_task(read_cv, build_cv_pdf())

    with pytest.raises(CvReadError) as raised:
        pool.wait_for_result(faulty_task)

    later_task = pool.submit_task(read_cv, build_cv_pdf())
    assert raised.value.failure is ReadFailure.TOO_COMPLEX
    assert {pool.wait_for_result(task).name for task in (concurrent_task, later_task)} == {"Maya Lindqvist"}


def test_concurrent_tasks_each_get_their_own_result(pool):
    emails = [f"user{index}@example.com" for index in range(16)]
    contents = [build_cv_pdf([email, *CV_LINES]) for email in emails]

    with ThreadPoolExecutor(8) as executor:
        cvs = executor.map(lambda content: pool.wait_for_result(pool.submit_task(read_cv, content)), contents)

    assert [cv.contact.email for cv in cvs] == emails


def test_read_error_keeps_its_failure_across_processes(pool):
    with pytest.raises(CvReadError) as raised:
        pool.wait_for_result(pool.submit_task(read_cv, b"plain text"))

    assert raised.value.failure is ReadFailure.UNSUPPORTED_TYPE
