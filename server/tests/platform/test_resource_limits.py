import sys
import time

import pytest

from tests.resource_limits import MAX_ADDRESS_SPACE_BYTES, MAX_RESIDENT_BYTES, call_with_limits


def fill_memory(byte_count):
    return len(b"x" * byte_count)


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the memory limit.")
@pytest.mark.parametrize("byte_count", [MAX_RESIDENT_BYTES, MAX_ADDRESS_SPACE_BYTES])
def test_call_over_memory_cap_fails(byte_count):
    with pytest.raises(MemoryError):
        call_with_limits(fill_memory, byte_count)


def test_hung_call_fails(monkeypatch):
    monkeypatch.setattr("tests.resource_limits.TIMEOUT_SECONDS", 0.1)

    with pytest.raises(TimeoutError):
        call_with_limits(time.sleep, 60)
