"""The Socket.IO handlers that `create_app` registers, by event name."""

from collections.abc import Callable

from gradlane.sockets.connection import authenticate_socket
from gradlane.sockets.transcription import start_transcription, stop_transcription, transcribe_audio

SOCKET_HANDLERS: dict[str, Callable[..., object]] = {
    "connect": authenticate_socket,
    "transcription:audio": transcribe_audio,
    "transcription:start": start_transcription,
    "transcription:stop": stop_transcription,
}
