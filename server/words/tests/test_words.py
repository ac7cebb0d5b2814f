import pytest

from tests.support import (
    CHANGED_AT,
    LATER_CHANGED_AT,
    create_child_profile,
    generate_id,
    get_error,
    get_field_errors,
)
from words.tests.support import (
    PENDING_FIELDS,
    READINGS,
    save_word,
    send_word,
    send_word_delete,
    send_word_review,
    send_word_update,
)


@pytest.fixture
def word_id(member, book_id):
    return save_word(member, book_id)


def test_a_word_keeps_all_its_readings(member, book_id, word_id):
    assert member.get_row("vocab_words", word_id) == {
        "id": f"{member.member_id}:{book_id}:行",
        "member_id": member.member_id,
        "book_id": book_id,
        "book_title": "Matilda",
        "headword": "行",
        "lang": "zh",
        "readings": READINGS,
        "chosen_reading_index": 0,
        "definition": "to walk",
        "is_definition_pending": False,
        "context": "三人行",
        "epub_cfi": None,
        "epub_file_id": None,
        "created_at": CHANGED_AT,
    }


def test_saving_again_updates_the_context_and_keeps_the_date(member, book_id, word_id):
    save_word(member, book_id, context="去银行", changed_at=LATER_CHANGED_AT)
    [word] = member.get_rows("vocab_words")
    assert (word["context"], word["created_at"]) == ("去银行", CHANGED_AT)


def test_a_pending_save_keeps_an_existing_definition(member, book_id, word_id):
    previous_word = member.get_row("vocab_words", word_id)
    save_word(member, book_id, context="去银行", **PENDING_FIELDS)
    assert member.get_row("vocab_words", word_id) == previous_word | {"context": "去银行"}


def test_an_update_fills_in_a_pending_definition(member, book_id):
    word_id = save_word(member, book_id, **PENDING_FIELDS)
    send_word_update(member, book_id, readings=READINGS, definition="row")
    word = member.get_row("vocab_words", word_id)
    assert (word["definition"], word["is_definition_pending"]) == ("row", False)


def test_an_update_does_not_restore_a_deleted_word(member, book_id, word_id):
    send_word_delete(member, book_id)
    assert send_word_update(member, book_id, definition="row").status_code == 204
    assert member.get_rows("vocab_words") == []


def test_a_word_saved_again_after_deletion_has_no_tombstone(member, book_id, word_id):
    cursor = member.get_cursor()
    send_word_delete(member, book_id)
    save_word(member, book_id)
    page = member.get_page(cursor)
    assert (len(page["rows"]["vocab_words"]), page["tombstones"]) == (1, [])


def test_a_word_outlives_its_book_with_the_final_title(owner, member, book_id, word_id):
    owner.send_book_update(book_id, title="The BFG")
    cursor = member.get_cursor()
    owner.delete_book(book_id)
    [word] = member.get_page(cursor)["rows"]["vocab_words"]
    assert (word["book_id"], word["book_title"]) == (book_id, "The BFG")


def test_a_word_is_saved_for_a_deleted_book(owner, member, book_id):
    owner.delete_book(book_id)
    word = member.get_row("vocab_words", save_word(member, book_id))
    assert word["book_title"] == "The device's title"


def test_another_familys_deleted_book_is_not_found(owner, outsider, book_id):
    owner.delete_book(book_id)
    assert get_error(send_word(outsider, book_id)) == (404, "not_found")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("headword", " ", "required"),
        ("headword", "a" * 101, "too_long"),
        ("lang", "fr", "invalid"),
        ("readings", READINGS * 11, "too_many"),
        ("readings", [READINGS[0] | {"tone": 6}], "out_of_range"),
        ("readings", [READINGS[0] | {"definitions": ["a\0"]}], "invalid"),
        ("readings", ["xíng"], "invalid"),
        ("chosen_reading_index", 2, "out_of_range"),
    ],
    ids=lambda value: str(value)[:12],
)
def test_an_invalid_field_is_refused(member, book_id, field, value, expected_code):
    assert get_field_errors(send_word(member, book_id, **{field: value})) == {field: expected_code}


def test_a_retried_review_counts_once(member, word_id):
    review_id = generate_id()
    for _ in range(2):
        assert send_word_review(member, word_id, id=review_id).status_code == 204
    assert [review["id"] for review in member.get_rows("word_reviews")] == [review_id]


def test_deleting_a_word_deletes_its_reviews(member, book_id, word_id):
    send_word_review(member, word_id)
    cursor = member.get_cursor()
    send_word_delete(member, book_id)
    tables = {tombstone["table"] for tombstone in member.get_page(cursor)["tombstones"]}
    assert tables == {"vocab_words", "word_reviews"}


def test_a_review_of_a_deleted_word_is_dropped(member, book_id, word_id):
    send_word_delete(member, book_id)
    assert send_word_review(member, word_id).status_code == 204
    assert member.get_rows("word_reviews") == []


def test_not_even_the_owner_sees_another_members_words(owner, member, word_id):
    send_word_review(member, word_id)
    assert owner.get_rows("vocab_words") == owner.get_rows("word_reviews") == []


def test_not_even_the_owner_sees_the_tombstones_of_another_members_words(
    owner, member, book_id, word_id
):
    send_word_review(member, word_id)
    cursor = owner.get_cursor()
    send_word_delete(member, book_id)
    assert owner.get_page(cursor)["tombstones"] == []


def test_a_review_does_not_reveal_another_members_word(owner, member, book_id, word_id):
    saved_status = send_word_review(owner, word_id).status_code
    send_word_delete(member, book_id)
    assert saved_status == send_word_review(owner, word_id).status_code == 404


def test_only_a_guardian_sees_a_child_profiles_words(owner, member, book_id):
    save_word(owner, book_id, member_id=create_child_profile(owner))
    assert [len(user.get_rows("vocab_words")) for user in (owner, member)] == [1, 0]


def test_only_a_guardian_sees_a_child_profiles_tombstones(owner, member, book_id):
    child_id = create_child_profile(owner)
    save_word(owner, book_id, member_id=child_id)
    cursor = owner.get_cursor()
    send_word_delete(owner, book_id, member_id=child_id)
    assert [len(user.get_page(cursor)["tombstones"]) for user in (owner, member)] == [1, 0]
