import socket
import time

LOOPBACK_HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05
# Ends a test that would otherwise hang. No assertion depends on a duration.
TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
