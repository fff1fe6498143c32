"""Settings for the Socket.IO process: `gunicorn -c gunicorn.sockets.conf.py gradlane.wsgi:app`.

Each open WebSocket holds a thread, so sockets must not share a process with the API.
"""

import os

bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('SOCKET_PORT', '8001')}"
workers = 1
worker_class = "gthread"
threads = 1000
worker_connections = 2 * threads
# Sockets never finish by themselves, and clients reconnect after a restart.
graceful_timeout = 5
# Every instance on a host would claim the same socket path.
control_socket_disable = True
