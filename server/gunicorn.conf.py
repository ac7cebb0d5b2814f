"""Gunicorn loads this file from the working directory; command-line options override it."""

import os

wsgi_app = "config.wsgi"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each thread holds one persistent PostgreSQL connection.
worker_class = "gthread"
threads = 4
preload_app = True
# The control socket has one default path per user, on which several instances would collide.
control_socket_disable = True
