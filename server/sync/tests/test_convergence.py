from threading import Event
from unittest.mock import patch

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from books.models import Book
from families.models import Member
from families.writes import begin_family_write, save_row
from reading.models import ReadingLog
from reading.rules import ReadingStatus
from sync.tests.replica import Replica
from tests.concurrency import TIMEOUT_SECONDS, run_in_threads
from tests.support import assert_success, create_user, generate_id

ACTIONS = [
    "create_book",
    "update_book",
    "delete_book",
    "change_status",
    "create_log",
    "delete_log",
]
# One write, a number that selects its row and values, and the pages to pull after it.
STEPS = st.tuples(st.sampled_from(ACTIONS), st.integers(0, 100), st.integers(0, 2))


def select_id(rows, number):
    ids = list(rows.order_by("revision").values_list("id", flat=True))
    return str(ids[number % len(ids)]) if ids else None


def perform_write(user, action, number):
    book_id = select_id(Book.objects.filter(added_by_id=user.member_id), number)
    log_id = select_id(ReadingLog.objects.filter(member_id=user.member_id), number)
    if action == "create_book" or book_id is None:
        user.create_book()
    elif action == "update_book":
        assert_success(user.send_book_update(book_id, page_count=number + 1))
    elif action == "delete_book":
        user.delete_book(book_id)
    elif action == "change_status":
        user.change_status(book_id, ReadingStatus.values[number % 4])
    elif action == "create_log" or log_id is None:
        user.create_log(book_id, progress_pct=min(number * 2, 100))
    else:
        assert_success(user.send_log_delete(log_id))


@pytest.mark.django_db
@seed(20240310)
@settings(max_examples=25, deadline=None, database=None)
@given(steps=st.lists(STEPS, min_size=10, max_size=30), page_row_count=st.integers(1, 4))
def test_a_replica_converges_despite_writes_between_pages(steps, page_row_count):
    user = create_user("Olivia")
    user.create_family("Reed")
    replica = Replica(user)

    with patch("sync.selectors.PAGE_ROW_COUNT", page_row_count):
        for action, number, page_count in steps:
            perform_write(user, action, number)
            for _ in range(page_count):
                replica.pull_page()
        # The first pull completes the interrupted sync, and the second gets what changed since.
        replica.pull_all_pages()
        replica.pull_all_pages()

    assert replica.rows == Replica(user).pull_all_pages()


@pytest.mark.django_db(transaction=True)
def test_a_cursor_does_not_pass_an_uncommitted_write(owner, member):
    replica = Replica(owner)
    slow_book_id = generate_id()
    is_row_saved, is_second_write_done, is_pull_done = Event(), Event(), Event()

    def write_slowly():
        with begin_family_write(caller=Member.objects.get(id=owner.member_id)) as write:
            save_row(write=write, row=Book(id=slow_book_id, title="Slow", added_by=write.caller))
            is_row_saved.set()
            is_pull_done.wait(TIMEOUT_SECONDS)

    def write_second():
        is_row_saved.wait(TIMEOUT_SECONDS)
        member.create_book()
        is_second_write_done.set()

    def pull_during_writes():
        is_row_saved.wait(TIMEOUT_SECONDS)
        # This times out while the family lock works, and the pull precedes both commits.
        is_second_write_done.wait(0.5)
        replica.pull_all_pages()
        is_pull_done.set()

    run_in_threads([write_slowly, write_second, pull_during_writes])
    replica.pull_all_pages()

    assert slow_book_id in replica.list_ids("books")


@pytest.mark.django_db(transaction=True)
def test_a_replica_misses_no_row_of_concurrent_writers(owner, member):
    writers = [owner, member, owner, member]
    books_per_writer = 10
    replica = Replica(owner)
    finished_writers = []

    def create_books(writer):
        try:
            for _ in range(books_per_writer):
                writer.create_book()
        finally:
            finished_writers.append(writer)

    def pull_until_writers_finish():
        while len(finished_writers) < len(writers):
            replica.pull_all_pages()

    write_functions = [lambda writer=writer: create_books(writer) for writer in writers]
    run_in_threads([*write_functions, pull_until_writers_finish])
    replica.pull_all_pages()

    assert len(replica.list_ids("books")) == len(writers) * books_per_writer
