import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from children.tests.support import pair_device
from imports.records import MAX_FILE_BYTES
from imports.services import MAX_NOTICE_COUNT
from imports.tests.support import (
    build_goodreads_export,
    build_storygraph_export,
    import_file,
    send_import,
)
from reviews.tests.support import create_review, send_review_delete
from sync.models import Tombstone
from sync.tests.replica import Replica
from tests.support import create_child_profile, get_error

REVIEWED_EXPORT = build_goodreads_export({"My Rating": "4", "My Review": "Clever"})


def get_only_row(client, table):
    [row] = client.get_rows(table)
    return row


def list_completions(client):
    return sorted((row["read_index"], row["date"]) for row in client.get_rows("book_completions"))


def build_numbered_export(count):
    return build_goodreads_export(
        *({"Title": f"Volume {index}", "My Rating": "3"} for index in range(count))
    )


def test_i1_one_invalid_row_is_explained_and_a_repeat_adds_nothing(owner):
    export = build_numbered_export(400).replace("Volume 0,", ",")

    first = import_file(owner, export)
    rows_before = dict(Replica(owner).pull_all_pages())
    second = import_file(owner, export)

    assert first["added_book_count"] == len(owner.get_rows("books")) == 399
    assert first["skipped_rows"] == [{"row_number": 2, "title": "", "reason": "missing_title"}]
    assert (second["added_book_count"], second["matched_book_count"]) == (0, 399)
    assert second["warnings"] == []
    assert Replica(owner).pull_all_pages() == rows_before


def test_i2_rows_without_an_isbn_keep_their_own_titles_and_authors(owner):
    import_file(owner, build_goodreads_export({}, {"Title": "草房子", "Author": "曹文轩"}))

    books = sorted((row["title"], row["authors"], row["isbn"]) for row in owner.get_rows("books"))
    assert books == [("Matilda", ["Roald Dahl"], None), ("草房子", ["曹文轩"], None)]


def test_a_dry_run_reports_the_same_summary_and_saves_nothing(owner):
    preview = import_file(owner, REVIEWED_EXPORT, dry_run="true")

    assert owner.get_rows("books") == []
    assert preview == import_file(owner, REVIEWED_EXPORT)


def test_a_finished_book_has_a_state_and_a_completion_but_no_log(owner):
    import_file(owner, REVIEWED_EXPORT)

    state = get_only_row(owner, "reading_states")
    assert (state["status"], state["progress_pct"]) == ("finished", 100)
    assert state["finished_at"].startswith("2024-03-10")
    assert list_completions(owner) == [(0, "2024-03-10")]
    assert owner.get_rows("reading_logs") == []


def test_a_review_is_visible_to_the_family_only(owner, member):
    import_file(owner, REVIEWED_EXPORT)

    review = get_only_row(member, "reviews")
    assert (review["rating"], review["text"], review["share_id"]) == (4, "Clever", None)


def test_an_incremental_sync_delivers_the_imported_rows(owner, member):
    replica = Replica(member)
    replica.pull_all_pages()

    import_file(owner, REVIEWED_EXPORT)

    assert replica.pull_all_pages() == Replica(member).pull_all_pages()
    assert len(replica.list_ids("book_completions")) == 1


def test_an_undated_book_stays_out_of_the_chart_when_it_is_read_again(owner):
    summary = import_file(owner, build_goodreads_export({"Date Read": ""}))
    owner.change_status(get_only_row(owner, "books")["id"], "reading", read_index=1)

    assert summary["undated_count"] == 1
    assert list_completions(owner) == [(0, None)]


@pytest.mark.parametrize(("status", "read_index"), [("read", 1), ("currently-reading", 2)])
def test_each_finished_reading_has_its_own_index(owner, status, read_index):
    dates = {"Last Date Read": "2024/01/10", "Dates Read": "2023/02/24-2023/02/26, 2024/01/10"}
    import_file(owner, build_storygraph_export({"Read Status": status} | dates))

    assert get_only_row(owner, "reading_states")["read_index"] == read_index
    assert list_completions(owner) == [(0, "2023-02-26"), (1, "2024-01-10")]


def test_an_existing_status_progress_and_review_are_kept(owner, book_id):
    owner.create_log(book_id, progress_pct=40)
    create_review(owner, book_id, rating=2)
    rows_before = dict(Replica(owner).pull_all_pages())

    summary = import_file(owner, REVIEWED_EXPORT)

    assert Replica(owner).pull_all_pages() == rows_before
    assert [warning["reason"] for warning in summary["warnings"]] == ["status_kept", "review_kept"]


def test_a_status_change_queued_before_the_import_replaces_the_imported_status(owner, book_id):
    import_file(owner, build_goodreads_export({"Date Read": "2024/06/01"}))

    owner.change_status(book_id, "paused")

    assert owner.get_state(book_id)["status"] == "paused"
    assert list_completions(owner) == []


def test_another_members_rows_are_unchanged(owner, member, book_id):
    owner.change_status(book_id, "reading")
    create_review(owner, book_id, rating=2)
    rows_before = dict(Replica(owner).pull_all_pages())

    import_file(member, REVIEWED_EXPORT)

    assert member.get_state(book_id)["status"] == "finished"
    assert rows_before.items() <= Replica(owner).pull_all_pages().items()


def test_importing_a_deleted_review_removes_its_tombstone(owner, book_id):
    create_review(owner, book_id)
    send_review_delete(owner, book_id)

    import_file(owner, REVIEWED_EXPORT)

    assert get_only_row(owner, "reviews")["text"] == "Clever"
    assert not Tombstone.objects.exists()


def test_a_guardian_imports_for_a_child_profile(owner):
    child_id = create_child_profile(owner)
    import_file(owner, REVIEWED_EXPORT, member_id=child_id)
    assert get_only_row(owner, "reading_states")["member_id"] == child_id


def test_a_childs_device_may_not_import(owner):
    child_id = create_child_profile(owner)
    response = send_import(pair_device(owner, child_id), REVIEWED_EXPORT, member_id=child_id)
    assert get_error(response) == (403, "forbidden")


def test_the_member_can_settle_ambiguous_dates(owner):
    export = build_goodreads_export({"Date Read": "03/04/2024"})

    reply = send_import(owner, export).json()
    import_file(owner, export, date_order="month_first")

    refusal = {"cause": "ambiguous_dates", "row_number": 2, "value": "03/04/2024"}
    assert reply == {"refusal": refusal, "summary": None}
    assert list_completions(owner) == [(0, "2024-03-04")]


def test_an_oversized_body_is_refused(owner):
    reply = send_import(owner, b"a" * (MAX_FILE_BYTES + 1)).json()
    assert reply["refusal"]["cause"] == "too_large"


def test_the_list_of_skipped_rows_is_bounded(owner):
    summary = import_file(owner, "Title,Author\n" + ",Anon\n" * (MAX_NOTICE_COUNT + 1))

    assert summary["skipped_count"] == MAX_NOTICE_COUNT + 1
    assert len(summary["skipped_rows"]) == MAX_NOTICE_COUNT


def test_the_query_count_does_not_depend_on_the_row_count(owner, outsider):
    with CaptureQueriesContext(connection) as small_queries:
        import_file(owner, build_numbered_export(2))
    small_query_count = len(small_queries)
    with CaptureQueriesContext(connection) as large_queries:
        import_file(outsider, build_numbered_export(1_500))

    assert len(large_queries) == small_query_count > 0
