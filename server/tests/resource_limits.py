"""Runs a function on an untrusted input in a child process, under a time and memory cap."""

import multiprocessing
import resource
import sys

from pebble import concurrent

# Stops a hang. It is far above the time that any input needs, so that a busy machine does not reach it.
TIMEOUT_SECONDS = 30
MAX_RESIDENT_BYTES = 1024**3
# Higher than MAX_RESIDENT_BYTES, because C libraries report a failed allocation as a damaged file.
MAX_ADDRESS_SPACE_BYTES = 4 * 1024**3

context = multiprocessing.get_context("forkserver")
context.set_forkserver_preload(["gradlane.app"])


def call_with_limits(function, *args):
    """Return or raise as `function` does, unless it causes `TimeoutError`, `MemoryError` or a crash."""
    # A daemon process could not start the audio decoder's.
    start_call = concurrent.process(timeout=TIMEOUT_SECONDS, daemon=False, context=context)(call_in_child)
    return start_call(function, args).result()


def collect_results(function, inputs, error_types):
    """Return the result of `function` for each input, or the exception where it is one of `error_types`."""
    results = []
    for item in inputs:
        try:
            results.append(function(item))
        except error_types as error:
            results.append(error)
    return results


def call_in_child(function, args):
    # macOS does not support the limit, and measures ru_maxrss in another unit.
    if sys.platform != "linux":
        return function(*args)
    resource.setrlimit(resource.RLIMIT_AS, (MAX_ADDRESS_SPACE_BYTES, MAX_ADDRESS_SPACE_BYTES))
    try:
        return function(*args)
    finally:
        usages = map(resource.getrusage, [resource.RUSAGE_SELF, resource.RUSAGE_CHILDREN])
        peak_bytes = max(usage.ru_maxrss for usage in usages) * 1024
        if peak_bytes > MAX_RESIDENT_BYTES:
            raise MemoryError(f"peak_bytes={peak_bytes} exceeds MAX_RESIDENT_BYTES={MAX_RESIDENT_BYTES}")
