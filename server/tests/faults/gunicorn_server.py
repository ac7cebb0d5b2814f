"""The production server as a subprocess, with one worker that handles every request."""

import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.faults.support import LOOPBACK_HOST, TIMEOUT_SECONDS, find_free_port, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def migrate_database(environment):
    command = [sys.executable, "manage.py", "migrate", "--no-input"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)


class GunicornServer:
    def __init__(self, process, port, log_path):
        self.process = process
        self.port = port
        self.log_path = log_path

    def list_worker_pids(self):
        """Return the process id of every worker that has started, oldest first."""
        log = self.log_path.read_text()
        if self.process.poll() is not None:
            raise RuntimeError(f"gunicorn exited with {self.process.returncode}:\n{log}")
        return [int(pid) for pid in re.findall(r"Booting worker with pid: (\d+)", log)]

    def kill_worker(self):
        """Send SIGKILL to the worker, and return once gunicorn has replaced it."""
        worker_pid = self.list_worker_pids()[-1]
        os.kill(worker_pid, signal.SIGKILL)
        wait_until(lambda: self.list_worker_pids()[-1] != worker_pid, "a replacement worker")


@contextmanager
def run_gunicorn_server(environment, log_path):
    port = find_free_port()
    command = [sys.executable, "-m", "gunicorn", f"--bind={LOOPBACK_HOST}:{port}", "--workers=1"]
    with log_path.open("w") as log:
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=environment, stdout=log, stderr=log
        )
    try:
        server = GunicornServer(process, port, log_path)
        wait_until(server.list_worker_pids, "the first worker")
        yield server
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)
