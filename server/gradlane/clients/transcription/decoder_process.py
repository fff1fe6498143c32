"""Decodes an upload in a process of its own.

FFmpeg allocates what a container's header declares, so a file of 17 kB can take 2 GB before its first frame.
"""

import io
import multiprocessing
import resource
import sys
from pathlib import Path

from pebble import ProcessExpired, ProcessPool

from gradlane.clients.transcription.audio import Samples, UnreadableAudioError, decode_audio

# Three minutes of any supported format take about a second and 60 MB.
DECODING_TIMEOUT_SECONDS = 15
MAX_DECODING_MEMORY_BYTES = 300 * 1000 * 1000


def decode_upload(content: bytes) -> Samples:
    # Forking a threaded server is unsafe.
    with ProcessPool(1, context=multiprocessing.get_context("spawn")) as pool:
        future = pool.schedule(_decode_with_memory_limit, [content], timeout=DECODING_TIMEOUT_SECONDS)
        try:
            samples: Samples = future.result()
        except (TimeoutError, MemoryError, ProcessExpired) as error:
            raise UnreadableAudioError(f"the decoder process raised {type(error).__name__}") from error
    return samples


def _decode_with_memory_limit(content: bytes) -> Samples:
    # macOS does not support the limit.
    if sys.platform == "linux":
        # NumPy reserves address space for each core, so the limit is relative to the current size.
        page_count = int(Path("/proc/self/statm").read_text().split()[0])
        limit = page_count * resource.getpagesize() + MAX_DECODING_MEMORY_BYTES
        resource.setrlimit(resource.RLIMIT_AS, (limit, limit))
    return decode_audio(io.BytesIO(content))
