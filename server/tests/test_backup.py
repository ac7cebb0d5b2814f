"""Follows the backup and restore steps of `docs/deploy.md` on the test database."""

import os
import shutil
import subprocess

import pytest
from django.apps import apps
from django.conf import settings
from django.core.management import call_command
from django.db import connection

from files.tests.samples import build_mp3
from files.tests.support import list_stored_files, upload_file, upload_image
from sync.tests.replica import Replica
from tests.entries import create_entries

pytestmark = pytest.mark.django_db(transaction=True)


def run_postgres_command(*args):
    database = connection.settings_dict
    environment = {f"PG{key}": str(database[key]) for key in ("HOST", "PORT", "USER", "PASSWORD")}
    subprocess.run(args, env=os.environ | environment, check=True)


def create_backup(directory):
    name = connection.settings_dict["NAME"]
    run_postgres_command("pg_dump", "--format=custom", f"--file={directory}/database.dump", name)
    shutil.copytree(settings.MEDIA_ROOT, directory / "media_backup")


def restore_backup(directory):
    name = connection.settings_dict["NAME"]
    connection.close()
    run_postgres_command("dropdb", name)
    run_postgres_command("createdb", name)
    run_postgres_command(
        "pg_restore", "--no-owner", f"--dbname={name}", directory / "database.dump"
    )
    shutil.rmtree(settings.MEDIA_ROOT)
    shutil.copytree(directory / "media_backup", settings.MEDIA_ROOT)


def read_all_data():
    rows = {model: list(model.objects.order_by("pk").values()) for model in apps.get_models()}
    return rows, {path: path.read_bytes() for path in list_stored_files()}


def test_a_restore_brings_back_every_row_and_file(owner, child_device, book_id, tmp_path):
    create_entries(owner, book_id)
    upload_image(owner, f"/books/{book_id}/cover")
    track_id = upload_file(owner, book_id)
    expected_data = read_all_data()
    create_backup(tmp_path)
    owner.delete_book(book_id)

    restore_backup(tmp_path)

    assert read_all_data() == expected_data
    assert child_device.send("GET", f"/files/{track_id}").getvalue() == build_mp3()


def test_a_device_with_a_newer_cursor_resyncs(owner, member, book_id, tmp_path):
    upload_file(owner, book_id)
    create_backup(tmp_path)
    lost_book_id = owner.create_book()
    replica = Replica(member)
    assert ("books", lost_book_id) in replica.pull_all_pages()

    restore_backup(tmp_path)
    call_command("replace_sync_epochs")
    # This write reuses the revision of the lost book, which the device's cursor has passed.
    new_book_id = owner.create_book()

    replica.pull_all_pages()
    assert set(replica.list_ids("books")) == {book_id, new_book_id}
