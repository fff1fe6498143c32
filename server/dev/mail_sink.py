"""An SMTP server that prints each e-mail's link and keeps the e-mail for browser tests."""

import re
import socket
from collections import deque
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, Response, jsonify, request

LOOPBACK_HOST = "127.0.0.1"
MAX_KEPT_EMAIL_COUNT = 1000
LINK_PATTERN = re.compile(r"https?://\S+")


@dataclass(frozen=True)
class ReceivedEmail:
    to: str
    subject: str
    link: str
    text: str
    html: str


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


class MailSink:
    def __init__(self) -> None:
        self.emails: deque[ReceivedEmail] = deque(maxlen=MAX_KEPT_EMAIL_COUNT)
        self.port = find_free_port()
        self.controller = Controller(self, LOOPBACK_HOST, self.port, server_hostname="localhost")

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        bodies = {
            part.get_content_subtype(): part.get_content()
            for part in message.walk()
            if not part.is_multipart()
        }
        email = ReceivedEmail(
            to=envelope.rcpt_tos[0],
            subject=str(message["Subject"]),
            link=LINK_PATTERN.findall(bodies["plain"])[0],
            text=bodies["plain"],
            html=bodies["html"],
        )
        self.emails.appendleft(email)
        print(f"E-mail to {email.to}: {email.subject}\n  {email.link}", flush=True)
        return "250 OK"

    def create_inbox_app(self) -> Flask:
        inbox_app = Flask(__name__)

        @inbox_app.get("/emails")
        def list_emails() -> Response:
            """List the received e-mails, newest first, optionally only those to `?to=ADDRESS`."""
            recipient = request.args.get("to")
            return jsonify(items=[email for email in self.emails.copy() if recipient in (None, email.to)])

        return inbox_app
