"""A local HTTP server that stands in for the services that the clients call."""

import threading
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass
class Reply:
    body: bytes = b""
    status: int = 200
    headers: dict = field(default_factory=dict)
    seconds_per_byte: float = 0
    delay_seconds: float = 0
    # The headers and body of each POST that this reply answered.
    requests: list = field(default_factory=list)


class ReplyHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.replies[self.path].requests.append((self.headers, body))
        self.do_GET()

    def do_GET(self):
        reply = self.server.replies.get(self.path, Reply(status=404))
        time.sleep(reply.delay_seconds)
        self.send_response(reply.status)
        for name, value in {"Content-Length": len(reply.body), **reply.headers}.items():
            self.send_header(name, value)
        self.end_headers()
        chunks = [bytes([byte]) for byte in reply.body] if reply.seconds_per_byte else [reply.body]
        with suppress(ConnectionError):
            for chunk in chunks:
                self.wfile.write(chunk)
                time.sleep(reply.seconds_per_byte)

    def log_message(self, *_):
        pass


@contextmanager
def serve_replies(replies):
    """Serve `replies`, a mutable mapping from path to Reply, and yield the base URL."""
    with ThreadingHTTPServer(("127.0.0.1", 0), ReplyHandler) as server:
        server.replies = replies
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()
