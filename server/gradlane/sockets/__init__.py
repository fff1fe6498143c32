"""The Socket.IO handlers that `create_app` registers, by event name."""

from collections.abc import Callable

from gradlane.sockets.connection import authenticate_socket

SOCKET_HANDLERS: dict[str, Callable[..., object]] = {
    "connect": authenticate_socket,
}
