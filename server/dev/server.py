"""Serves the development application from one gunicorn worker.

Werkzeug's own server closes the connection after each response, which gunicorn does not.
"""

from collections.abc import Callable, Iterable
from threading import Thread
from types import FrameType

from gunicorn.app.base import BaseApplication
from gunicorn.workers.gthread import ThreadWorker
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from dev.app import create_app
from dev.mail_sink import MailSink
from dev.seeds import SEED_FUNCTIONS
from dev.seeds.accounts import load_dev_accounts
from dev.settings import DevSettings, find_lan_host
from gradlane.dependencies import get_dependencies
from gradlane.extensions import socketio

# Each open WebSocket holds a thread.
THREAD_COUNT = 100
KEEP_ALIVE_SECONDS = 75


class DevWorker(ThreadWorker):
    """Closes open WebSockets on shutdown; their threads would keep the worker alive until it is killed."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        engine_server = socketio.server.eio  # type: ignore[attr-defined]  # The stubs omit `server`.
        Thread(target=engine_server.disconnect, daemon=True).start()
        super().handle_exit(sig, frame)

    handle_quit = handle_exit


class DevServer(BaseApplication):
    def __init__(self, settings: DevSettings) -> None:
        self.settings = settings
        super().__init__()

    def load_config(self) -> None:
        options = {
            "bind": f"{self.settings.host}:{self.settings.port}",
            "workers": 1,
            "worker_class": DevWorker,
            "threads": THREAD_COUNT,
            "keepalive": KEEP_ALIVE_SECONDS,
            # Migrating and seeding happen while the worker starts, and may take a while.
            "timeout": 0,
            "graceful_timeout": 5,
            "loglevel": "warning",
            "control_socket_disable": True,
        }
        for name, value in options.items():
            self.cfg.set(name, value)

    def load(self) -> Callable[..., Iterable[bytes]]:
        mail_sink = MailSink()
        mail_sink.controller.start()
        app = create_app(self.settings.model_copy(update={"smtp_port": mail_sink.port}))
        with app.app_context():
            for seed in SEED_FUNCTIONS:
                seed()
            get_dependencies().cv_pool.start()
        self.print_summary()
        return DispatcherMiddleware(app, {"/dev": mail_sink.create_inbox_app()})

    def print_summary(self) -> None:
        port = self.settings.port
        lines = [
            f"API: http://localhost:{port} (from a phone: http://{find_lan_host()}:{port})",
            f"Links in e-mails open {self.settings.web_origin}",
            "Test logins:",
            *(f"  {account.tier:<8} {account.email}  {account.password}" for account in load_dev_accounts()),
        ]
        print("\n".join(lines), flush=True)
