"""Gunicorn loads this file from the working directory; command-line options override it."""

import os
import socket
from typing import Any

from core.log_format import RedactingFormatter

STALLED_CONNECTION_TIMEOUT_SECONDS = 120

wsgi_app = "config.wsgi"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# A threaded worker's heartbeat does not wait for its requests, so a slow download cannot
# trigger the worker timeout.
worker_class = "gthread"
# A download occupies one thread. Threads start on demand, and each holds one persistent
# PostgreSQL connection.
threads = int(os.environ.get("WEB_THREADS", "24"))
preload_app = True
# The control socket has one default path per user, on which several instances would collide.
control_socket_disable = True


def on_starting(server: Any) -> None:
    """Gunicorn's error log quotes the URL of a request that it cannot parse or finish."""
    for handler in server.log.error_log.handlers:
        handler.setFormatter(RedactingFormatter())


def when_ready(server: Any) -> None:
    """Free the thread of a client that has vanished or stopped reading, as a paused player does.

    Accepted connections inherit these options, which only Linux has in full.
    """
    if not hasattr(socket, "TCP_USER_TIMEOUT"):
        return
    timeout_seconds = STALLED_CONNECTION_TIMEOUT_SECONDS
    for listener in server.LISTENERS:
        if listener.family != socket.AF_UNIX:
            listener.setsockopt(socket.SOL_SOCKET, socket.SO_KEEPALIVE, 1)
            listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_KEEPIDLE, timeout_seconds)
            listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_USER_TIMEOUT, timeout_seconds * 1000)
