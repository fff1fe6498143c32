import io
import threading
from dataclasses import dataclass, field

import numpy as np
import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from gradlane.clients.transcription.audio import decode_audio
from gradlane.clients.transcription.remote import RemoteTranscriber
from gradlane.clients.transcription.transcriber import TranscriptionUnavailableError
from tests.transcription.clips import build_noise, build_silence


@dataclass
class FakeEndpoint:
    url: str = ""
    status: int = 200
    body: str = '{"text": " I led\\n the team. "}'
    requests: list = field(default_factory=list)
    reply_allowed: threading.Event = field(default_factory=threading.Event)

    def handle_request(self, request):
        self.requests.append((request.form.to_dict(), request.files["file"].read()))
        self.reply_allowed.wait()
        return Response(self.body, self.status)


@pytest.fixture
def endpoint():
    endpoint = FakeEndpoint()
    endpoint.reply_allowed.set()
    server = make_server("127.0.0.1", 0, Request.application(endpoint.handle_request))
    endpoint.url = f"http://127.0.0.1:{server.port}/inference"
    threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield endpoint
    endpoint.reply_allowed.set()
    server.shutdown()


def test_reply_text_is_returned_with_normalised_whitespace(endpoint):
    assert RemoteTranscriber(endpoint.url, "base").transcribe_samples(build_noise(1)) == "I led the team."


def test_request_carries_model_and_wav(endpoint):
    samples = build_noise(1)

    RemoteTranscriber(endpoint.url, "base").transcribe_samples(samples)

    [(form, content)] = endpoint.requests
    assert form == {"model": "base", "response_format": "json"}
    assert np.array_equal(decode_audio(io.BytesIO(content)), samples)


def test_silence_is_not_sent(endpoint):
    text = RemoteTranscriber(endpoint.url, "base").transcribe_samples(build_silence(1))

    assert (text, endpoint.requests) == ("", [])


def test_blank_audio_marker_is_removed(endpoint):
    endpoint.body = '{"text": " [BLANK_AUDIO]\\n"}'

    assert RemoteTranscriber(endpoint.url, "base").transcribe_samples(build_noise(1)) == ""


@pytest.mark.parametrize(
    ("status", "body"), [(500, '{"text": "x"}'), (200, '{"error": "no model"}'), (200, '{"text": "I le')]
)
def test_failed_or_invalid_reply_raises(endpoint, status, body):
    endpoint.status, endpoint.body = status, body

    with pytest.raises(TranscriptionUnavailableError):
        RemoteTranscriber(endpoint.url, "base").transcribe_samples(build_noise(1))


def test_slow_reply_raises(endpoint):
    endpoint.reply_allowed.clear()

    with pytest.raises(TranscriptionUnavailableError):
        RemoteTranscriber(endpoint.url, "base", timeout_seconds=0.05).transcribe_samples(build_noise(1))
