import pytest
from django.db.models import F

from books.models import Book
from families.models import Family
from tests.support import generate_id


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("sync.selectors.PAGE_ROW_COUNT", 3)


def list_table_names(page):
    return [table for table, rows in page["rows"].items() if rows]


def test_a_full_sync_without_history_is_one_page(owner):
    owner.create_book()
    [page] = owner.get_pages()
    assert (page["is_reset"], page["member_id"]) == (True, owner.member_id)


def test_a_full_sync_sends_the_shelf_before_the_history(owner):
    owner.create_log(owner.create_book(), progress_pct=100)
    assert [list_table_names(page) for page in owner.get_pages()] == [
        ["families", "members", "books", "reading_states"],
        ["book_completions", "reading_logs"],
    ]


def test_only_the_first_page_of_a_full_sync_is_a_reset(owner):
    owner.create_log(owner.create_book())
    assert [page["is_reset"] for page in owner.get_pages()] == [True, False]


def test_a_full_sync_has_no_tombstones(owner):
    owner.delete_book(owner.create_book())
    assert owner.get_page()["tombstones"] == []


def test_an_incremental_sync_sends_the_changed_rows_in_one_page(owner):
    book_id = owner.create_book()
    cursor = owner.get_cursor()
    owner.create_log(book_id)
    [page] = owner.get_pages(cursor)
    assert not page["is_reset"]
    assert list_table_names(page) == ["reading_states", "reading_logs"]


def test_rows_of_one_revision_are_paged_without_gaps_or_duplicates(owner, small_pages):
    family = Family.objects.get()
    book_ids = sorted(generate_id() for _ in range(10))
    Book.objects.bulk_create(
        Book(id=book_id, family=family, revision=1, title="Matilda", added_by_id=owner.member_id)
        for book_id in book_ids
    )
    assert [book["id"] for book in owner.get_rows("books")] == book_ids


def test_tombstones_are_paged(owner, small_pages):
    book_id = owner.create_book()
    for _ in range(5):
        owner.create_log(book_id)
    cursor = owner.get_cursor()
    owner.delete_book(book_id)
    assert [len(page["tombstones"]) for page in owner.get_pages(cursor)] == [3, 3, 1]


@pytest.mark.parametrize("cursor", ["garbage", "a:b", "%00", "%ED%A0%80:%FF"])
def test_an_unreadable_cursor_starts_a_full_sync(owner, cursor):
    assert owner.get_page(cursor)["is_reset"]


def test_another_familys_cursor_starts_a_full_sync(owner, outsider):
    assert owner.get_page(outsider.get_cursor())["is_reset"]


def test_a_cursor_ahead_of_the_family_starts_a_full_sync(owner):
    owner.create_book()
    cursor = owner.get_cursor()
    Family.objects.update(current_revision=F("current_revision") - 1)
    assert owner.get_page(cursor)["is_reset"]


def test_a_join_starts_a_full_sync(owner, newcomer):
    cursor = owner.get_cursor()
    newcomer.join_family_of(owner)
    assert owner.get_page(cursor)["is_reset"]


def test_a_removal_starts_a_full_sync(owner, member):
    cursor = owner.get_cursor()
    owner.remove_member(member)
    assert owner.get_page(cursor)["is_reset"]


def test_an_ownership_transfer_starts_a_full_sync(owner, member):
    cursor = member.get_cursor()
    owner.send("PUT", "/family/owner", {"member_id": member.member_id})
    assert member.get_page(cursor)["is_reset"]


def test_an_idle_sync_makes_two_queries(owner, django_assert_num_queries):
    owner.create_log(owner.create_book())
    cursor = owner.get_cursor()
    with django_assert_num_queries(2):
        owner.get_page(cursor)


def test_an_idle_sync_fits_in_one_kilobyte_with_room_for_transport_headers(owner):
    response = owner.send("GET", f"/sync?cursor={owner.get_cursor()}")
    assert len(response.serialize()) <= 768


@pytest.mark.parametrize("book_count", [1, 20])
def test_a_page_makes_one_query_per_table(owner, django_assert_num_queries, book_count):
    cursor = owner.get_cursor()
    for _ in range(book_count):
        owner.create_log(owner.create_book())
    # Authentication, the caller, twelve tables and the tombstones.
    with django_assert_num_queries(16):
        owner.get_page(cursor)
