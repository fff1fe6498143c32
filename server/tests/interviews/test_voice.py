import io
import tempfile
import weakref
from contextvars import Context

import pytest
from flask import request, request_finished

from gradlane.clients.transcription.audio import SAMPLE_RATE, encode_wav
from gradlane.clients.transcription.transcriber import TranscriptionUnavailableError
from gradlane.extensions import db
from gradlane.sockets.transcription import START_RATE_LIMIT
from tests.interviews.support import post_answer, start_interview
from tests.transcription.clips import AUDIO_FORMATS, build_noise, build_silence, encode_audio, load_speech


class FixedTranscriber:
    """`get_last_samples` returns None once nothing else refers to the last audio that it was given."""

    def transcribe_samples(self, samples):
        self.get_last_samples = weakref.ref(samples)
        return "I led the team."


class FailingTranscriber(FixedTranscriber):
    def transcribe_samples(self, samples):
        super().transcribe_samples(samples)
        raise TranscriptionUnavailableError


class ConnectionCountTranscriber:
    def transcribe_samples(self, samples):
        return str(db.engine.pool.checkedout())


def upload_audio(client, session, content):
    return client.post(f"/interviews/{session['id']}/turn", data={"audio": (io.BytesIO(content), "answer")})


def emit_event(socket, event_name, *args):
    return Context().run(socket.emit, f"transcription:{event_name}", *args, callback=True)


@pytest.fixture
def session(client):
    return start_interview(client, mode="voice")


@pytest.fixture
def socket(client):
    socket = client.connect_socket()
    yield socket
    Context().run(socket.disconnect)


@pytest.mark.parametrize(("container_format", "codec"), AUDIO_FORMATS)
def test_upload_returns_transcript_and_leaves_question_open(client, session, container_format, codec):
    response = upload_audio(client, session, encode_audio(load_speech(), container_format, codec))

    assert "last year" in response.json["transcript"]
    assert [turn["answer"] for turn in response.json["turns"]] == [None]


def test_corrected_transcript_keeps_recording_duration(client, session, override_dependencies):
    override_dependencies(transcriber=FixedTranscriber())
    upload_audio(client, session, encode_wav(build_noise(4)))

    turn = post_answer(client, session, answer="I led the whole team.").json["turns"][0]

    assert (turn["answer"], turn["delivery"]["durationSeconds"]) == ("I led the whole team.", 4)


@pytest.mark.parametrize(
    ("content", "status_code", "code"),
    [
        pytest.param(encode_wav(build_silence(2)), 422, "nothing_heard", id="silence"),
        pytest.param(b"not audio", 415, "unsupported_media_type", id="not_audio"),
        pytest.param(encode_wav(build_silence(190)), 413, "payload_too_large", id="too_long"),
    ],
)
def test_unusable_upload_names_cause(client, session, content, status_code, code):
    response = upload_audio(client, session, content)

    assert (response.status_code, response.json["code"]) == (status_code, code)


@pytest.mark.parametrize(
    ("transcriber", "status_code"), [(FixedTranscriber(), 200), (FailingTranscriber(), 503)]
)
def test_upload_is_discarded(
    client, session, override_dependencies, monkeypatch, tmp_path, transcriber, status_code
):
    override_dependencies(transcriber=transcriber)
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    uploads = []

    with request_finished.connected_to(lambda *_, **__: uploads.append(request.files["audio"])):
        response = upload_audio(client, session, encode_wav(build_noise(30)))

    assert response.status_code == status_code
    assert [upload.closed for upload in uploads] == [True]
    assert list(tmp_path.iterdir()) == []


def test_recognition_holds_no_database_connection(client, session, override_dependencies):
    override_dependencies(transcriber=ConnectionCountTranscriber())

    assert upload_audio(client, session, encode_wav(build_noise(1))).json["transcript"] == "0"


def test_streamed_audio_is_acknowledged_with_text_so_far(socket):
    emit_event(socket, "start", SAMPLE_RATE)

    reply = emit_event(socket, "audio", load_speech()[: int(3.8 * SAMPLE_RATE)].tobytes())

    assert "students" in reply["partialText"]


def test_stop_discards_streamed_audio(socket, override_dependencies):
    transcriber = FixedTranscriber()
    override_dependencies(transcriber=transcriber)
    emit_event(socket, "start", SAMPLE_RATE)
    emit_event(socket, "audio", build_noise(1).tobytes())

    emit_event(socket, "stop")

    assert transcriber.get_last_samples() is None


def test_failure_discards_streamed_audio(socket, override_dependencies):
    transcriber = FailingTranscriber()
    override_dependencies(transcriber=transcriber)
    emit_event(socket, "start", SAMPLE_RATE)

    reply = emit_event(socket, "audio", build_noise(1).tobytes())

    assert reply == {"code": "transcription_unavailable"}
    assert transcriber.get_last_samples() is None


def test_stream_past_max_duration_is_refused(socket):
    emit_event(socket, "start", SAMPLE_RATE)

    assert emit_event(socket, "audio", build_silence(190).tobytes()) == {"code": "payload_too_large"}


@pytest.mark.parametrize("pcm", ["text", b"", b"odd"])
def test_stream_rejects_invalid_audio(socket, pcm):
    emit_event(socket, "start", SAMPLE_RATE)

    assert emit_event(socket, "audio", pcm) == {"code": "invalid_request"}


def test_stream_rejects_invalid_sample_rate(socket):
    assert emit_event(socket, "start", 1) == {"code": "invalid_request"}


def test_live_recordings_past_the_hourly_limit_are_refused(socket):
    replies = [emit_event(socket, "start", SAMPLE_RATE) for _ in range(START_RATE_LIMIT.amount + 1)]

    assert [reply.get("code") for reply in replies[-2:]] == [None, "rate_limited"]
