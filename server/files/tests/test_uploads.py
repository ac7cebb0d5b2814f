import hashlib
from functools import partial
from unittest.mock import ANY, patch

import pytest
from django.db import connection

from files.models import MEGABYTE
from files.tests.samples import build_epub, build_id3_tag, build_mp3, build_mp4
from files.tests.support import Upload, list_stored_files, send_file_delete, upload_file
from tests.concurrency import run_in_threads
from tests.support import get_error, get_field_errors

MP3 = build_mp3()
COMPLETE = {"received_bytes": len(MP3), "is_complete": True}


@pytest.fixture
def upload(owner, book_id):
    return Upload(owner, book_id, MP3)


def describe_progress(received_bytes):
    return {"received_bytes": received_bytes, "is_complete": False}


def test_a_track_reaches_the_family(owner, member, book_id):
    track_id = upload_file(owner, book_id, MP3)
    assert member.get_row("audio_tracks", track_id) == {
        "id": track_id,
        "book_id": book_id,
        "title": "Chapter 1",
        "file_name": "Chapter 1.mp3",
        "kind": "audio",
        "format": "mp3",
        "duration_seconds": 3,
        "order": None,
        "size_bytes": len(MP3),
        "sha256": hashlib.sha256(MP3).hexdigest(),
        "added_by_id": owner.member_id,
        "created_at": ANY,
    }


def test_the_content_decides_the_format(owner, book_id):
    track = owner.get_row(
        "audio_tracks", upload_file(owner, book_id, build_mp4(), file_name="a.mp3")
    )
    assert (track["format"], track["duration_seconds"]) == ("m4a", 2.5)


@pytest.mark.parametrize(("title", "expected_title"), [("", "第一章"), ("Bedtime", "Bedtime")])
def test_the_title_tag_is_the_default_title(owner, book_id, title, expected_title):
    track_id = upload_file(owner, book_id, build_id3_tag("第一章") + MP3, title=title)
    assert owner.get_row("audio_tracks", track_id)["title"] == expected_title


def test_f2_an_upload_resumes_from_the_received_count(owner, upload):
    upload.send_chunk(0, 19_200)
    assert upload.get_progress() == describe_progress(19_200)
    assert upload.send_chunk(19_200).json() == COMPLETE
    assert owner.send("GET", f"/files/{upload.id}").getvalue() == MP3


@pytest.mark.parametrize("offset", [0, 999, 1_001])
def test_a_chunk_at_another_offset_stores_nothing(upload, offset):
    upload.send_chunk(0, 1_000)
    assert upload.send_chunk(offset, 2_000).json() == describe_progress(1_000)


def test_asking_about_a_new_upload_stores_nothing(upload):
    assert upload.get_progress() == describe_progress(0)
    assert list_stored_files() == []


def test_repeating_a_completed_upload_adds_nothing(owner, upload):
    upload.send_chunk()
    assert upload.send_chunk().json() == COMPLETE
    assert len(owner.get_rows("audio_tracks")) == len(list_stored_files()) == 1


def test_repeating_an_upload_does_not_restore_a_deleted_file(owner, upload):
    upload.send_chunk()
    send_file_delete(owner, upload.id)
    assert upload.send_chunk().json() == COMPLETE
    assert owner.get_rows("audio_tracks") == []


def test_the_bytes_of_an_interrupted_write_are_overwritten(upload):
    upload.send_chunk(0, 1_000)
    [path] = list_stored_files()
    path.write_bytes(path.read_bytes() + b"part of a chunk")
    assert upload.send_chunk(1_000).json() == COMPLETE


def test_the_next_request_finishes_an_interrupted_verification(upload):
    with patch("files.uploads.complete_upload", side_effect=SystemExit), pytest.raises(SystemExit):
        upload.send_chunk()
    assert upload.get_progress() == COMPLETE


def test_a_body_shorter_than_its_content_length_is_malformed(owner, upload):
    with patch("files.request_bodies.shutil.copyfileobj"):
        assert get_error(upload.send_chunk()) == (400, "malformed_request")


def test_a_chunk_beyond_the_declared_size_is_refused(owner, book_id):
    response = Upload(owner, book_id, MP3, size_bytes=100).send_chunk()
    assert get_field_errors(response) == {"offset": "out_of_range"}


def test_a_chunk_over_eight_megabytes_is_refused(owner, book_id):
    response = Upload(owner, book_id, bytes(8 * MEGABYTE + 1)).send_chunk()
    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize("end", [1_000, None])
def test_another_familys_upload_id_is_invalid(upload, outsider, end):
    upload.send_chunk(0, end)
    response = Upload(outsider, outsider.create_book(), MP3, upload_id=upload.id).send_chunk()
    assert get_field_errors(response) == {"upload_id": "invalid"}


def test_a_member_may_attach_a_narration_to_any_book(member, book_id):
    track_id = upload_file(member, book_id, kind="narration")
    assert member.get_row("audio_tracks", track_id)["kind"] == "narration"


@pytest.mark.parametrize("kind", ["audio", "epub"])
def test_a_member_may_attach_nothing_else_to_another_members_book(member, book_id, kind):
    assert get_error(Upload(member, book_id, MP3, kind=kind).send_chunk()) == (403, "forbidden")


def test_unfinished_uploads_count_towards_the_quota(settings, owner, book_id, upload):
    settings.FAMILY_QUOTA_BYTES = 2 * len(MP3) - 1
    upload.send_chunk(0, 1_000)
    assert get_error(Upload(owner, book_id, MP3).send_chunk(0, 0)) == (413, "quota_exceeded")


def test_the_replaced_epub_does_not_count_towards_the_quota(settings, owner, book_id):
    settings.FAMILY_QUOTA_BYTES = len(build_epub())
    upload_file(owner, book_id, build_epub(), kind="epub")
    assert Upload(owner, book_id, build_epub(), kind="epub").send_chunk().json()["is_complete"]


@pytest.mark.django_db(transaction=True)
def test_cancelling_deletes_the_received_bytes(owner, upload):
    upload.send_chunk(0, 1_000)
    owner.send("DELETE", f"/uploads/{upload.id}")
    assert (upload.get_progress(), list_stored_files()) == (describe_progress(0), [])


@pytest.mark.django_db(transaction=True)
def test_the_content_is_hashed_outside_any_transaction(upload):
    transaction_flags = []

    def hash_content(content, algorithm):
        transaction_flags.append(connection.in_atomic_block)
        return hashlib.new(algorithm, content.read())

    with patch("hashlib.file_digest", hash_content):
        upload.send_chunk()
    assert transaction_flags == [False]


@pytest.mark.django_db(transaction=True)
def test_parallel_repeats_of_an_upload_create_one_track(owner, upload):
    responses = run_in_threads([upload.send_chunk] * 4)
    assert [response.json() for response in responses] == [COMPLETE] * 4
    assert len(owner.get_rows("audio_tracks")) == len(list_stored_files()) == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_uploads_stay_within_the_quota(settings, owner, book_id):
    settings.FAMILY_QUOTA_BYTES = 2 * len(MP3)
    uploads = [Upload(owner, book_id, MP3) for _ in range(4)]
    responses = run_in_threads([partial(upload.send_chunk, 0, 1_000) for upload in uploads])
    assert sorted(response.status_code for response in responses) == [200, 200, 413, 413]
