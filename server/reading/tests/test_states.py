from datetime import UTC, datetime

from tests.support import get_field_errors


def test_a_status_change_leaves_other_members_unchanged(owner, member):
    book_id = owner.create_book()
    member.change_status(book_id, "paused")
    owner.change_status(book_id, "finished")
    assert member.get_state(book_id)["status"] == "paused"


def test_an_unknown_status_is_refused(owner):
    response = owner.send_status_change(owner.create_book(), "abandoned")
    assert get_field_errors(response) == {"status": "invalid"}


def test_a_future_changed_at_is_clamped_to_the_server_clock(owner):
    book_id = owner.create_book()
    owner.change_status(book_id, "reading", changed_at="2999-01-01T00:00:00Z")
    status_updated_at = datetime.fromisoformat(owner.get_state(book_id)["status_updated_at"])
    assert status_updated_at <= datetime.now(UTC)


def test_a_new_page_count_updates_every_members_progress(owner, member):
    book_id = owner.create_book()
    owner.create_log(book_id, pages_to=50)
    member.create_log(book_id, pages_to=100)
    owner.send_book_update(book_id, page_count=200)
    assert [user.get_state(book_id)["progress_pct"] for user in (owner, member)] == [25, 50]


def test_a_repeated_status_change_syncs_no_row(owner):
    book_id = owner.create_book()
    owner.change_status(book_id, "finished")
    cursor = owner.get_cursor()
    owner.change_status(book_id, "finished")
    assert not any(owner.get_page(cursor)["rows"].values())


def test_finishing_again_replaces_the_completions_tombstone_with_the_row(owner):
    book_id = owner.create_book()
    cursor = owner.get_cursor()
    for status in ("finished", "reading", "finished"):
        owner.change_status(book_id, status)
    page = owner.get_page(cursor)
    assert (len(page["rows"]["book_completions"]), page["tombstones"]) == (1, [])
