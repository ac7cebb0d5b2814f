import codecs
import csv
import io
import json
from zipfile import ZipFile

import pytest

from files.tests.support import upload_file
from reviews.tests.support import create_review
from sync.models import TableName
from tests.entries import create_entries
from tests.support import LATER_CHANGED_AT, assert_success
from words.tests.support import save_word


def download_archive(client):
    response = assert_success(client.send("GET", "/export", HTTP_ACCEPT="application/zip"))
    with ZipFile(io.BytesIO(response.getvalue())) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def read_json(client, path):
    return json.loads(download_archive(client)[f"{path}.json"])


def read_csv(client, path):
    text = download_archive(client)[f"{path}.csv"].decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def read_all_text(client):
    return b"".join(download_archive(client).values()).decode()


def test_every_synced_table_is_there_as_json_and_csv(owner):
    names = ["family", *(name for name in TableName.values if name != "families")]
    paths = ["account", *(f"family/{name}" for name in names)]
    assert download_archive(owner).keys() == {
        f"{path}.{extension}" for path in paths for extension in ("json", "csv")
    }


def test_an_entry_names_its_member_and_book(owner, member, book_id):
    create_review(member, book_id, text='好看, "very"\nmuch')
    [row] = read_csv(owner, "family/reviews")
    assert (row["member_name"], row["book_title"], row["rating"]) == ("Mateo", "Matilda", "4")
    assert row["text"] == '好看, "very"\nmuch'


def test_a_csv_file_starts_with_a_byte_order_mark(owner):
    assert download_archive(owner)["family/books.csv"].startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize("title", ["=1+1", "+1", "-1", "@SUM(A1)", "\uff1d1+1"])
def test_a_formula_stays_text_in_csv_and_unchanged_in_json(owner, title):
    owner.create_book(title=title, authors=[title, "Ada"])
    [row] = read_csv(owner, "family/books")
    assert (row["title"], row["authors"]) == (f"'{title}", f"'{title}; Ada")
    assert read_json(owner, "family/books")[0]["title"] == title


def test_automatic_logs_merge_per_date_and_source(owner, book_id):
    for seconds in (20, 20, 20, 90):
        owner.create_log(book_id, source="reader", seconds=seconds)
    owner.create_log(book_id, source="audio", seconds=89)
    owner.create_log(book_id, source="reader", seconds=60, date="2024-03-11")

    rows = read_json(owner, "family/reading_logs")

    assert sorted((row["date"], row["source"], row["minutes"]) for row in rows) == [
        ("2024-03-10", "audio", 1),
        ("2024-03-10", "reader", 3),
        ("2024-03-11", "reader", 1),
    ]


def test_a_merged_log_has_the_latest_progress(owner, book_id):
    owner.create_log(book_id, source="reader", progress_pct=5, changed_at=LATER_CHANGED_AT)
    owner.create_log(book_id, source="reader", progress_pct=40)
    assert [row["progress_pct"] for row in read_json(owner, "family/reading_logs")] == [5]


def test_manual_logs_stay_separate(owner, book_id):
    owner.create_log(book_id)
    owner.create_log(book_id)
    assert [row["minutes"] for row in read_json(owner, "family/reading_logs")] == [20, 20]


def test_words_are_the_members_own_and_their_childrens(owner, member, child_id, book_id):
    save_word(owner, book_id, headword="own")
    save_word(owner, book_id, headword="child", member_id=child_id)
    save_word(member, book_id, headword="adult")
    assert {row["headword"] for row in read_json(owner, "family/vocab_words")} == {"own", "child"}
    assert {row["headword"] for row in read_json(member, "family/vocab_words")} == {"adult"}


def test_it_holds_no_secret_and_no_other_address(owner, member, book_id):
    upload_file(owner, book_id)
    share_id = create_entries(owner, book_id)
    secrets = [share_id, owner.get_invite_code(), member.send("GET", "/account").json()["email"]]
    text = read_all_text(owner)
    assert [secret for secret in secrets if secret in text] == []


def test_the_family_does_not_get_a_removed_members_entries(owner, member, book_id):
    create_entries(member, book_id)
    owner.remove_member(member)
    assert member.member_id not in read_all_text(owner)


@pytest.mark.parametrize("has_new_family", [False, True])
def test_a_removed_member_gets_their_own_entries_and_nothing_else(owner, member, has_new_family):
    book_id = owner.create_book(title="Heidi", authors=["Johanna Spyri"])
    owner.create_book(title="Unread")
    create_entries(owner, book_id)
    create_entries(member, book_id)
    owner.remove_member(member)
    if has_new_family:
        member.create_family("Lark")

    tables = [
        json.loads(content)
        for path, content in download_archive(member).items()
        if path.startswith("former_families/") and path.endswith(".json")
    ]
    text = read_all_text(member)

    assert [[row["member_name"] for row in rows] for rows in tables] == [["Mateo"]] * 7
    assert "Heidi" in text
    private_values = ["Reed", "Olivia", "Unread", "Spyri", owner.member_id]
    assert [value for value in private_values if value in text] == []
