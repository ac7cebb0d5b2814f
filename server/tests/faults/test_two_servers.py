"""Two gunicorn servers share one database and serve one family at the same time."""

from concurrent.futures import ThreadPoolExecutor

from books.models import Book
from reading.models import ReadingLog
from sync.tests.replica import Replica
from tests.faults.commit_locks import block_commits, wait_until_blocked

WRITERS_PER_SERVER = 3
LOGS_PER_WRITER = 15


def create_logs_and_pull(client, book_id, replica):
    """Pull after each write, so that the cursor advances while other writes are in progress."""
    log_ids = []
    for _ in range(LOGS_PER_WRITER):
        log_ids.append(client.create_log(book_id))
        replica.pull_all_pages()
    return log_ids


def test_a_pull_between_two_overlapping_writes_skips_neither(
    cluster, second_server, owner, book_id
):
    second_client = owner.copy_to_server(second_server)
    replica = Replica(owner)

    with ThreadPoolExecutor(2) as executor, block_commits(cluster, Book):
        with block_commits(cluster, ReadingLog):
            log_write = executor.submit(owner.create_log, book_id)
            wait_until_blocked(cluster, transaction_count=1)
            book_write = executor.submit(second_client.create_book)
            wait_until_blocked(cluster, transaction_count=2)
            replica.pull_all_pages()
            assert replica.list_ids("reading_logs") == []
        log_id = log_write.result()
        replica.pull_all_pages()
        assert replica.list_ids("books") == [book_id]
    new_book_id = book_write.result()
    replica.pull_all_pages()

    assert replica.list_ids("reading_logs") == [log_id]
    assert replica.list_ids("books") == [book_id, new_book_id]


def test_cursors_that_follow_concurrent_writes_skip_no_row(cluster, second_server, owner, book_id):
    second_client = owner.copy_to_server(second_server)
    # Each device writes to one server and pulls from the other.
    devices = [
        (write_client, Replica(pull_client))
        for write_client, pull_client in [(owner, second_client), (second_client, owner)]
        for _ in range(WRITERS_PER_SERVER)
    ]

    with ThreadPoolExecutor(len(devices)) as executor, block_commits(cluster, ReadingLog):
        writers = [
            executor.submit(create_logs_and_pull, client, book_id, replica)
            for client, replica in devices
        ]
        # No write commits until every writer, on both servers, has a transaction open.
        wait_until_blocked(cluster, transaction_count=len(devices))
    acknowledged_ids = [log_id for writer in writers for log_id in writer.result()]

    assert owner.failures + second_client.failures == []
    for _, replica in devices:
        replica.pull_all_pages()
        assert sorted(replica.list_ids("reading_logs")) == sorted(acknowledged_ids)
