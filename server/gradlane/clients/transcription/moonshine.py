"""The embedded engine: Moonshine's tiny English model, in worker processes."""

import multiprocessing
import os
import time
from concurrent.futures import Future, ThreadPoolExecutor
from functools import cache

import moonshine_voice
from moonshine_voice.transcriber import Transcriber as MoonshineModel
from pebble import ProcessExpired, ProcessPool

from gradlane.clients.transcription.audio import SAMPLE_RATE, Samples
from gradlane.clients.transcription.segmentation import is_silent, split_at_pauses
from gradlane.clients.transcription.transcriber import (
    TRANSCRIPTION_TIMEOUT_SECONDS,
    TranscriptionUnavailableError,
    join_texts,
)

INT16_FULL_SCALE = 32_768
# The voice detector reports clicks, and its own state from the previous segment, as very short lines,
# for which the model invents a word.
MIN_LINE_SECONDS = 0.5
# On a busy machine a worker gets a third of the CPU share of a request.
WORKER_NICENESS = 5
MODEL_OPTIONS = {
    "return_audio_data": "false",
    # Segments are already split at pauses; the default of 15 s would split them again inside words.
    "vad_max_segment_duration": "30",
    # The default of 6.5 truncates speech above about 220 words a minute.
    "max_tokens_per_second": "8",
}


@cache
def load_model() -> MoonshineModel:
    # ONNX Runtime's thread pool takes 3.5 times the CPU time on this model and is no faster.
    os.environ["MOONSHINE_ORT_SINGLE_THREAD"] = "1"
    model_path = moonshine_voice.get_model_path("tiny-en")
    return MoonshineModel(model_path, moonshine_voice.ModelArch.TINY, options=MODEL_OPTIONS)


def recognize_segment(samples: Samples) -> str:
    """Run in a worker process."""
    transcript = load_model().transcribe_without_streaming((samples / INT16_FULL_SCALE).tolist(), SAMPLE_RATE)
    return join_texts(line.text for line in transcript.lines if line.duration >= MIN_LINE_SECONDS)


class MoonshineTranscriber:
    """Uses at most worker_count cores, and holds no lock that other requests need."""

    def __init__(self, worker_count: int) -> None:
        self._worker_count = worker_count
        # Workers start on first use. Forking a threaded server is unsafe.
        self._pool = ProcessPool(
            worker_count,
            context=multiprocessing.get_context("spawn"),
            initializer=os.nice,
            initargs=[WORKER_NICENESS],
        )

    def transcribe_samples(self, samples: Samples) -> str:
        deadline = time.monotonic() + TRANSCRIPTION_TIMEOUT_SECONDS
        segments = [segment for segment in split_at_pauses(samples) if not is_silent(segment)]
        # At most worker_count segments are queued at once, so other users' segments run between them.
        with ThreadPoolExecutor(self._worker_count) as executor:
            return join_texts(executor.map(lambda segment: self._run_in_worker(segment, deadline), segments))

    def _run_in_worker(self, segment: Samples, deadline: float) -> str:
        future: Future[str] = self._pool.schedule(
            recognize_segment, [segment], timeout=TRANSCRIPTION_TIMEOUT_SECONDS
        )
        try:
            return future.result(timeout=deadline - time.monotonic())
        except (TimeoutError, ProcessExpired, moonshine_voice.MoonshineError) as error:
            future.cancel()
            raise TranscriptionUnavailableError(f"Moonshine failed with {type(error).__name__}") from error
