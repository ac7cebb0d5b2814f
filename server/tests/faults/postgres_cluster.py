"""A PostgreSQL cluster that belongs to one test run, so that a test may crash it."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from tests.faults.support import LOOPBACK_HOST, TIMEOUT_SECONDS, find_free_port

# PostgreSQL refuses to run as root. None is the current user.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


def find_executable(name):
    """Debian keeps the server's programs in `pg_config --bindir`, which is not on PATH."""
    directories = os.get_exec_path()
    if shutil.which("pg_config"):
        directories.insert(0, subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    executable = shutil.which(name, path=os.pathsep.join(directories))
    if executable is None:
        raise FileNotFoundError(f"{name} is neither in `pg_config --bindir` nor on PATH")
    return executable


class PostgresCluster:
    def __init__(self, directory):
        self.directory = directory
        self.data_directory = directory / "data"
        self.port = find_free_port()
        self.url = f"postgres://postgres@{LOOPBACK_HOST}:{self.port}/postgres"

    def initialize(self):
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        self._run_program("initdb", "--no-sync", *options)
        with (self.data_directory / "postgresql.conf").open("a") as configuration:
            configuration.write(
                f"listen_addresses = '{LOOPBACK_HOST}'\n"
                f"port = {self.port}\n"
                "unix_socket_directories = ''\n"
            )

    def start(self):
        self._run_program("pg_ctl", "start", f"--timeout={TIMEOUT_SECONDS}")

    def stop_immediately(self):
        """Abort every process without a checkpoint, so that the next start runs crash recovery."""
        self._run_program("pg_ctl", "stop", "--mode=immediate", f"--timeout={TIMEOUT_SECONDS}")

    def is_running(self):
        return (self.data_directory / "postmaster.pid").exists()

    def connect(self):
        return psycopg.connect(self.url, autocommit=True)

    def _run_program(self, name, *args):
        # The server inherits the output of `pg_ctl start`, so a pipe would never close.
        log_path = self.directory / "postgres.log"
        with log_path.open("a") as log:
            result = subprocess.run(
                [find_executable(name), f"--pgdata={self.data_directory}", *args],
                user=SYSTEM_USER,
                cwd=self.directory,
                stdout=log,
                stderr=log,
            )
        if result.returncode != 0:
            raise RuntimeError(f"{name} exited with {result.returncode}:\n{log_path.read_text()}")


@contextmanager
def run_postgres_cluster():
    # `SYSTEM_USER` cannot enter pytest's temporary directories, which are private to their owner.
    with TemporaryDirectory(prefix="hearthleaf-postgres-") as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        cluster = PostgresCluster(Path(directory))
        cluster.initialize()
        try:
            cluster.start()
            yield cluster
        finally:
            if cluster.is_running():
                cluster.stop_immediately()
