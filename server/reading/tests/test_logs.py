from datetime import UTC, datetime, timedelta

import pytest

from tests.support import CHANGED_AT, DATE, generate_id, get_error, get_field_errors


@pytest.fixture
def book_id(owner):
    return owner.create_book(page_count=200)


def get_latest_date():
    return (datetime.now(UTC) + timedelta(hours=14)).date()


def test_the_family_sees_a_log(owner, member, book_id):
    log_id = member.create_log(book_id, pages_to=50)
    assert owner.get_row("reading_logs", log_id) == {
        "id": log_id,
        "member_id": member.member_id,
        "book_id": book_id,
        "date": DATE,
        "seconds": 1200,
        "pages_to": 50,
        "progress_pct": None,
        "source": "manual",
        "read_index": 0,
        "group_id": None,
        "created_at": CHANGED_AT,
    }


def test_s1_a_log_that_is_retried_five_times_counts_once(owner, book_id):
    log_id = owner.create_log(book_id, seconds=20 * 60)
    for _ in range(5):
        assert owner.send_log_create(book_id, id=log_id, seconds=20 * 60).status_code == 204
    assert [log["seconds"] for log in owner.get_rows("reading_logs")] == [20 * 60]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("seconds", 59, "out_of_range"),
        ("seconds", 36_060, "out_of_range"),
        ("seconds", 90, "invalid"),
        ("pages_to", 0, "out_of_range"),
        ("pages_to", 201, "out_of_range"),
        ("progress_pct", 101, "out_of_range"),
        ("read_index", 10_001, "out_of_range"),
        ("source", "paper\ud800", "invalid"),
        ("date", "1899-12-31", "out_of_range"),
        ("date", "2023-02-29", "invalid"),
        ("changed_at", "yesterday", "invalid"),
        ("changed_at", "0001-01-01T00:00:00+14:00", "invalid"),
    ],
    ids=ascii,
)
def test_bad_input_is_refused(owner, book_id, field, value, expected_code):
    response = owner.send_log_create(book_id, **{field: value})
    assert get_field_errors(response) == {field: expected_code}


def test_today_in_the_earliest_time_zone_is_accepted(owner, book_id):
    assert owner.send_log_create(book_id, date=str(get_latest_date())).status_code == 204


def test_a_future_date_is_refused(owner, book_id):
    response = owner.send_log_create(book_id, date=str(get_latest_date() + timedelta(days=1)))
    assert get_field_errors(response) == {"date": "future_date"}


def test_an_automatic_log_need_not_be_whole_minutes(owner, book_id):
    assert owner.send_log_create(book_id, source="reader", seconds=61).status_code == 204


def test_an_edit_of_a_manual_log_must_be_whole_minutes(owner, book_id):
    response = owner.send_log_update(owner.create_log(book_id), seconds=61)
    assert get_field_errors(response) == {"seconds": "invalid"}


def test_an_edit_without_pages_to_is_accepted_after_the_page_count_shrinks(owner, book_id):
    log_id = owner.create_log(book_id, pages_to=150)
    owner.send_book_update(book_id, page_count=100)
    assert owner.send_log_update(log_id, seconds=60).status_code == 204


def test_a_repeated_create_is_accepted_after_the_page_count_shrinks(owner, book_id):
    log_id = owner.create_log(book_id, pages_to=150)
    owner.send_book_update(book_id, page_count=100)
    assert owner.send_log_create(book_id, id=log_id, pages_to=150).status_code == 204


def test_a_repeated_create_does_not_restore_a_deleted_log(owner, book_id):
    log_id = owner.create_log(book_id)
    owner.send_log_delete(log_id)
    assert owner.send_log_create(book_id, id=log_id).status_code == 204
    assert owner.get_rows("reading_logs") == []


def test_a_repeated_create_is_accepted_after_the_book_is_deleted(owner, book_id):
    log_id = owner.create_log(book_id)
    owner.delete_book(book_id)
    assert owner.send_log_create(book_id, id=log_id).status_code == 204


@pytest.mark.parametrize("caller_name", ["member", "outsider"])
def test_a_create_with_the_id_of_another_members_log_changes_nothing(
    request, owner, book_id, caller_name
):
    log_id = owner.create_log(book_id)
    expected_logs = owner.get_rows("reading_logs")
    caller = request.getfixturevalue(caller_name)
    response = caller.send_log_create(caller.create_book(), id=log_id)
    assert get_field_errors(response) == {"id": "invalid"}
    assert owner.get_rows("reading_logs") == expected_logs


def test_a_repeated_delete_succeeds(owner, book_id):
    log_id = owner.create_log(book_id)
    assert [owner.send_log_delete(log_id).status_code for _ in range(2)] == [204, 204]


def test_deleting_an_unknown_log_is_not_found(owner):
    assert get_error(owner.send_log_delete(generate_id())) == (404, "not_found")


def test_a_delete_requires_member_id(owner, book_id):
    response = owner.send("DELETE", f"/logs/{owner.create_log(book_id)}")
    assert get_field_errors(response) == {"member_id": "required"}
