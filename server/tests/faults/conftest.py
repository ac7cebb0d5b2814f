"""These tests run gunicorn on a private PostgreSQL cluster, and never use `DATABASE_URL`."""

import secrets

import pytest

from books.models import Book
from files.models import AudioTrack, FileUpload
from reading.models import ReadingLog
from tests.faults.commit_locks import create_commit_triggers
from tests.faults.gunicorn_server import migrate_database, run_gunicorn_server
from tests.faults.postgres_cluster import run_postgres_cluster
from tests.faults.retrying_client import RetryingClient
from tests.faults.support import LOOPBACK_HOST


@pytest.fixture(scope="package")
def cluster():
    with run_postgres_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="package")
def server_environment(cluster, tmp_path_factory):
    """The environment variables that all servers share. Their database is migrated."""
    environment = {
        "DATABASE_URL": cluster.url,
        "MEDIA_ROOT": str(tmp_path_factory.mktemp("media")),
        "PUBLIC_URL": f"http://{LOOPBACK_HOST}",
        "SECRET_KEY": secrets.token_urlsafe(50),
    }
    migrate_database(environment)
    create_commit_triggers(cluster, [AudioTrack, Book, FileUpload, ReadingLog])
    return environment


@pytest.fixture(scope="package")
def server(server_environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("server") / "gunicorn.log"
    with run_gunicorn_server(server_environment, log_path) as server:
        yield server


@pytest.fixture(scope="package")
def second_server(server_environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("second_server") / "gunicorn.log"
    with run_gunicorn_server(server_environment, log_path) as server:
        yield server


@pytest.fixture
def owner(server):
    """The owner of a new family, as a client of `server`."""
    client = RetryingClient(server)
    client.sign_up()
    client.create_family("Reed")
    return client
