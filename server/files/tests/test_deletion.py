"""Stored content is deleted after commit, so these tests use real transactions."""

import os
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.management import call_command
from django.utils import timezone

from core.models import RateLimitCounter
from files.models import FileUpload
from files.storage import save_content
from files.tests.samples import build_epub, build_mp3
from files.tests.support import Upload, list_stored_files, upload_file, upload_image

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def stored_files(owner, book_id):
    """One file of each kind on the book, and an unfinished upload."""
    upload_file(owner, book_id, build_epub(), kind="epub")
    upload_file(owner, book_id)
    upload_image(owner, f"/books/{book_id}/cover")
    Upload(owner, book_id, build_mp3()).send_chunk(0, 1_000)
    return set(list_stored_files())


def backdate_stored_files():
    for path in list_stored_files():
        os.utime(path, (0, 0))


def test_a_new_epub_replaces_the_previous_one(owner, book_id):
    previous_id = upload_file(owner, book_id, build_epub(), kind="epub")
    cursor = owner.get_cursor()
    upload_file(owner, book_id, build_epub(), kind="epub")
    assert owner.get_page(cursor)["tombstones"] == [{"table": "epub_files", "id": previous_id}]
    assert len(list_stored_files()) == 1


def test_a_new_cover_replaces_the_previous_one(owner, book_id):
    previous_id = upload_image(owner, f"/books/{book_id}/cover")
    upload_image(owner, f"/books/{book_id}/cover")
    assert owner.send("GET", f"/images/{previous_id}").status_code == 404
    assert len(list_stored_files()) == 2


def test_deleting_a_book_deletes_its_files(owner, book_id, stored_files):
    cursor = owner.get_cursor()
    owner.delete_book(book_id)
    tables = {tombstone["table"] for tombstone in owner.get_page(cursor)["tombstones"]}
    assert (tables, list_stored_files()) == ({"books", "epub_files", "audio_tracks"}, [])


def test_a_rolled_back_deletion_keeps_the_files(owner, book_id, stored_files):
    with patch("books.services.delete_rows", side_effect=RuntimeError), pytest.raises(RuntimeError):
        owner.delete_book(book_id)
    assert set(list_stored_files()) == stored_files


def test_deleting_a_family_deletes_only_its_files(owner, outsider, stored_files):
    upload_file(outsider, outsider.create_book())
    other_files = set(list_stored_files()) - stored_files
    upload_image(owner, f"/members/{owner.member_id}/avatar")
    owner.send("DELETE", "/family")
    assert set(list_stored_files()) == other_files


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_clean_up_expires_an_upload_after_seven_days(owner, book_id, age_days, expected_count):
    Upload(owner, book_id, build_mp3()).send_chunk(0, 1_000)
    FileUpload.objects.update(updated_at=timezone.now() - timedelta(days=age_days))
    call_command("clean_up")
    assert FileUpload.objects.count() == len(list_stored_files()) == expected_count


def test_clean_up_deletes_only_files_without_a_row(stored_files):
    save_content(b"orphan")
    backdate_stored_files()
    call_command("clean_up")
    assert set(list_stored_files()) == stored_files


def test_clean_up_keeps_a_recent_file_whose_row_may_not_have_committed():
    save_content(b"new")
    call_command("clean_up")
    assert len(list_stored_files()) == 1


def test_clean_up_deletes_expired_rate_limit_counters():
    RateLimitCounter.objects.create(key="expired", expires_at=timezone.now())
    RateLimitCounter.objects.create(key="current", expires_at=timezone.now() + timedelta(hours=1))
    call_command("clean_up")
    assert [counter.key for counter in RateLimitCounter.objects.all()] == ["current"]
