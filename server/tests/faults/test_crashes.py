"""Crashes the worker or the database while a request is inside COMMIT.

If the worker is killed, PostgreSQL finishes the commit and only the reply is lost, so the retry
must not repeat the write. If the database crashes, the commit is lost, so the retry must redo it.
"""

import hashlib
import random
from concurrent.futures import ThreadPoolExecutor

import pytest

from files.models import AudioTrack, FileUpload
from files.tests.samples import build_mp3
from files.tests.support import Upload
from reading.models import ReadingLog
from tests.faults.commit_locks import block_commits, wait_until_blocked
from tests.support import assert_success

WRITER_COUNT = 4
LOGS_PER_WRITER = 5
CHUNK_BYTES = 256 * 1024
CHUNK_COUNT = 4


@pytest.fixture(params=["worker", "database"])
def inject_crash(request, server, cluster):
    """A function that crashes one component, and returns once it is running again."""

    def restart_database():
        cluster.stop_immediately()
        cluster.start()

    return {"worker": server.kill_worker, "database": restart_database}[request.param]


def create_logs(client, book_id):
    return [client.create_log(book_id) for _ in range(LOGS_PER_WRITER)]


def build_track():
    """Every chunk is different, so that a repeated or misplaced one changes the checksum."""
    frames = build_mp3()
    return frames + random.Random(1).randbytes(CHUNK_COUNT * CHUNK_BYTES - len(frames))


def send_chunks(upload, offset):
    """Send each chunk at the offset that the server reports, as the app does."""
    for _ in range(CHUNK_COUNT):
        progress = assert_success(upload.send_chunk(offset, offset + CHUNK_BYTES)).json()
        if progress["is_complete"]:
            return
        offset = progress["received_bytes"]
    pytest.fail(f"The upload is incomplete after {CHUNK_COUNT} requests, at offset {offset}")


def test_every_acknowledged_write_is_stored_once(cluster, owner, book_id, inject_crash):
    acknowledged_ids = create_logs(owner, book_id)
    assert owner.failures == []

    with ThreadPoolExecutor(WRITER_COUNT) as executor, block_commits(cluster, ReadingLog):
        writers = [executor.submit(create_logs, owner, book_id) for _ in range(WRITER_COUNT)]
        # One write is inside COMMIT, and the others wait for the family's lock.
        wait_until_blocked(cluster, transaction_count=WRITER_COUNT)
        inject_crash()
    for writer in writers:
        acknowledged_ids += writer.result()

    assert len(owner.failures) >= WRITER_COUNT
    assert sorted(log["id"] for log in owner.get_rows("reading_logs")) == sorted(acknowledged_ids)


@pytest.mark.parametrize(
    "interrupted_model",
    [pytest.param(FileUpload, id="second_chunk"), pytest.param(AudioTrack, id="completion")],
)
def test_an_interrupted_upload_is_stored_once_and_intact(
    cluster, owner, book_id, inject_crash, interrupted_model
):
    upload = Upload(owner, book_id, build_track())
    assert_success(upload.send_chunk(0, CHUNK_BYTES))
    assert owner.failures == []

    with ThreadPoolExecutor(1) as executor, block_commits(cluster, interrupted_model):
        uploader = executor.submit(send_chunks, upload, offset=CHUNK_BYTES)
        wait_until_blocked(cluster, transaction_count=1)
        inject_crash()
    uploader.result()

    assert len(owner.failures) >= 1
    assert [track["id"] for track in owner.get_rows("audio_tracks")] == [upload.id]
    content = assert_success(owner.send("GET", f"/files/{upload.id}")).content
    assert hashlib.sha256(content).hexdigest() == upload.query["sha256"]
