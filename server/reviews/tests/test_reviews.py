import pytest

from reviews.tests.support import (
    create_excerpt,
    create_review,
    send_excerpt_create,
    send_excerpt_delete,
    send_excerpt_update,
    send_review,
    send_review_delete,
)
from tests.support import CHANGED_AT, LATER_CHANGED_AT, generate_id, get_field_errors

TYPED_TEXT = "<b>Two  spaces</b> 📚\n\n  مرحبا &amp;"


def test_a_review_reaches_the_family_as_typed(owner, member, book_id):
    review_id = create_review(member, book_id, text=TYPED_TEXT)
    assert owner.get_row("reviews", review_id) == {
        "id": f"{member.member_id}:{book_id}",
        "member_id": member.member_id,
        "book_id": book_id,
        "rating": 4,
        "text": TYPED_TEXT,
        "share_id": None,
        "created_at": CHANGED_AT,
        "updated_at": CHANGED_AT,
    }


def test_a_second_review_of_a_book_replaces_the_first(owner, book_id):
    create_review(owner, book_id)
    create_review(owner, book_id, text="", changed_at=LATER_CHANGED_AT)
    [review] = owner.get_rows("reviews")
    assert (review["text"], review["created_at"]) == ("", CHANGED_AT)


def test_an_earlier_review_that_arrives_later_is_ignored(owner, book_id):
    review_id = create_review(owner, book_id, rating=5, changed_at=LATER_CHANGED_AT)
    create_review(owner, book_id, rating=1)
    assert owner.get_row("reviews", review_id)["rating"] == 5


def test_a_review_written_again_has_no_tombstone(owner, book_id):
    cursor = owner.get_cursor()
    create_review(owner, book_id)
    send_review_delete(owner, book_id)
    create_review(owner, book_id)
    page = owner.get_page(cursor)
    assert (len(page["rows"]["reviews"]), page["tombstones"]) == (1, [])


@pytest.mark.parametrize(
    ("send", "field", "value", "expected_code"),
    [
        (send_review, "rating", 0, "out_of_range"),
        (send_review, "rating", 6, "out_of_range"),
        (send_review, "text", "a" * 5_001, "too_long"),
        (send_excerpt_create, "text", " \n", "required"),
        (send_excerpt_create, "text", "a" * 2_001, "too_long"),
        (send_excerpt_create, "location", "a" * 301, "too_long"),
    ],
    ids=lambda value: str(value)[:12],
)
def test_a_value_beyond_its_limit_is_refused(owner, book_id, send, field, value, expected_code):
    assert get_field_errors(send(owner, book_id, **{field: value})) == {field: expected_code}


def test_the_text_limit_counts_code_points(owner, book_id):
    assert send_review(owner, book_id, text="📚" * 5_000).status_code == 204


def test_an_excerpt_reaches_the_family_with_its_location(owner, member, book_id):
    fields = {
        "text": TYPED_TEXT,
        "location": "Chapter 2",
        "epub_cfi": "epubcfi(/6/4!/4/2,/1:0,/1:9)",
        "epub_file_id": generate_id(),
    }
    excerpt = owner.get_row("excerpts", create_excerpt(member, book_id, **fields))
    assert fields.items() <= excerpt.items()


def test_an_excerpt_update_changes_only_the_sent_fields(owner, book_id):
    excerpt_id = create_excerpt(owner, book_id, location="p. 4")
    send_excerpt_update(owner, excerpt_id, text="Edited")
    excerpt = owner.get_row("excerpts", excerpt_id)
    assert (excerpt["text"], excerpt["location"]) == ("Edited", "p. 4")


def test_s3_a_repeated_create_does_not_restore_a_deleted_excerpt(owner, book_id):
    excerpt_id = create_excerpt(owner, book_id)
    send_excerpt_delete(owner, excerpt_id)
    assert send_excerpt_create(owner, book_id, id=excerpt_id).status_code == 204
    assert owner.get_rows("excerpts") == []


def test_deleting_a_book_deletes_its_reviews_and_excerpts(owner, member, book_id):
    item_ids = {create_review(member, book_id), create_excerpt(member, book_id)}
    cursor = owner.get_cursor()
    owner.delete_book(book_id)
    assert {row["id"] for row in owner.get_page(cursor)["tombstones"]} == item_ids | {book_id}


def test_a_former_members_items_are_hidden(owner, member, book_id):
    create_review(member, book_id)
    create_excerpt(member, book_id)
    owner.remove_member(member)
    assert owner.get_rows("reviews") == owner.get_rows("excerpts") == []
