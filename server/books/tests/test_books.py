from unittest.mock import ANY

import pytest

from tests.support import get_field_errors


def test_a_book_needs_only_a_title_and_the_family_sees_it(owner, member):
    book_id = member.create_book(title=" Matilda ")
    assert owner.get_row("books", book_id) == {
        "id": book_id,
        "title": "Matilda",
        "authors": [],
        "isbn": None,
        "description": "",
        "page_count": None,
        "has_paper_copy": False,
        "is_archived": False,
        "cover_id": None,
        "added_by_id": member.member_id,
        "created_at": ANY,
    }


@pytest.mark.parametrize("isbn", ["9780804429573", "978-0-8044-2957-3", "0 8044 2957 x"])
def test_an_isbn_is_stored_as_13_digits(owner, isbn):
    assert owner.get_row("books", owner.create_book(isbn=isbn))["isbn"] == "9780804429573"


def test_the_title_limit_counts_code_points(owner):
    assert owner.send_book_create(title="📚" * 300).status_code == 204


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("id", "not-a-uuid", "invalid"),
        ("member_id", None, "required"),
        ("title", " ", "required"),
        ("title", "a" * 301, "too_long"),
        ("title", 1984, "invalid"),
        ("title", "a\x00b", "invalid"),
        ("title", "a\ud83d", "invalid"),
        ("authors", ["a"] * 11, "too_many"),
        ("authors", ["a" * 121], "too_long"),
        ("authors", ["a\x00"], "invalid"),
        ("isbn", "9780804429574", "invalid"),
        ("isbn", "80442957X", "invalid"),
        ("isbn", "4006381333931", "invalid"),
        ("isbn", "978080442957\ud83d3", "invalid"),
        ("description", "a" * 4001, "too_long"),
        ("page_count", 0, "out_of_range"),
        ("page_count", 20_001, "out_of_range"),
        ("page_count", 1.5, "invalid"),
        ("has_paper_copy", [], "invalid"),
    ],
    ids=lambda value: ascii(value)[:20],
)
def test_bad_input_is_refused(owner, field, value, expected_code):
    assert get_field_errors(owner.send_book_create(**{field: value})) == {field: expected_code}


def test_all_bad_fields_are_reported_together(owner):
    response = owner.send_book_create(title="", page_count=0)
    assert get_field_errors(response) == {"title": "required", "page_count": "out_of_range"}


def test_a_repeated_create_keeps_a_later_edit(owner):
    book_id = owner.create_book(title="Draft")
    owner.send_book_update(book_id, title="Final")
    assert owner.send_book_create(id=book_id, title="Draft").status_code == 204
    assert owner.get_row("books", book_id)["title"] == "Final"


def test_a_repeated_create_does_not_restore_a_deleted_book(owner):
    book_id = owner.create_book()
    owner.delete_book(book_id)
    assert owner.send_book_create(id=book_id).status_code == 204
    assert owner.get_rows("books") == []


@pytest.mark.parametrize("caller_name", ["member", "outsider"])
def test_a_create_with_the_id_of_another_members_book_changes_nothing(request, owner, caller_name):
    book_id = owner.create_book()
    expected_books = owner.get_rows("books")
    response = request.getfixturevalue(caller_name).send_book_create(id=book_id, title="Other")
    assert get_field_errors(response) == {"id": "invalid"}
    assert owner.get_rows("books") == expected_books


def test_s2_edits_of_different_fields_both_survive(owner, member):
    book_id = member.create_book(title="Matlida")
    owner.send_book_update(book_id, page_count=240)
    member.send_book_update(book_id, title="Matilda")
    book = owner.get_row("books", book_id)
    assert (book["title"], book["page_count"]) == ("Matilda", 240)


def test_an_update_clears_a_field_with_null(owner):
    book_id = owner.create_book(page_count=240)
    owner.send_book_update(book_id, page_count=None)
    assert owner.get_row("books", book_id)["page_count"] is None


def test_archiving_keeps_the_logs(owner):
    book_id = owner.create_book()
    owner.create_log(book_id)
    owner.send_book_update(book_id, is_archived=True)
    assert owner.get_row("books", book_id)["is_archived"]
    assert len(owner.get_rows("reading_logs")) == 1


def test_deleting_a_book_writes_tombstones_for_its_child_rows(owner, member):
    book_id = member.create_book()
    log_id = owner.create_log(book_id, progress_pct=100)
    cursor = owner.get_cursor()
    member.delete_book(book_id)
    assert {row["table"]: row["id"] for row in owner.get_page(cursor)["tombstones"]} == {
        "books": book_id,
        "reading_states": f"{owner.member_id}:{book_id}",
        "book_completions": f"{owner.member_id}:{book_id}:0",
        "reading_logs": log_id,
    }


def test_a_book_with_a_former_members_history_can_be_deleted(owner, member):
    book_id = member.create_book()
    member.create_log(book_id)
    owner.remove_member(member)
    owner.delete_book(book_id)
    assert owner.get_rows("books") == []
