import pytest

from imports.tests.support import MATILDA_ISBN, import_file, write_csv


def import_rows(client, *rows):
    summary = import_file(client, write_csv([["Title", "Author", "ISBN"], *rows]))
    return summary["added_book_count"], summary["matched_book_count"], summary["skipped_count"]


@pytest.mark.parametrize(
    "row",
    [
        ["Another title", "Someone", MATILDA_ISBN],
        ["THE HOBBIT!", "J.R.R. Tolkien"],
        ["Hobbit", "Tolkien, JRR"],
        ["The Hobbit (Middle-earth, #0)", "J. R. R. Tolkien"],
        ["The Hobbit", ""],
    ],
)
def test_a_row_matches_a_book_on_the_shelf(owner, member, row):
    owner.create_book(title="The Hobbit", authors=["J. R. R. Tolkien"], isbn=MATILDA_ISBN)
    assert import_rows(member, row) == (0, 1, 0)


def test_the_same_title_by_another_author_is_another_book(owner):
    owner.create_book(title="Poems", authors=["Emily Dickinson"])
    assert import_rows(owner, ["Poems", "Li Bai"]) == (1, 0, 0)


def test_the_volumes_of_a_series_are_separate_books(owner):
    owner.create_book(title="Saga", authors=["Kit Hays"])
    rows = [["Saga (Saga, #2)", "Kit Hays"], ["Saga (Saga, #3)", "Kit Hays"], ["Saga", "Kit Hays"]]

    assert import_rows(owner, *rows) == (2, 1, 0)
    assert import_rows(owner, *rows) == (0, 3, 0)


def test_a_book_listed_twice_is_added_once(owner):
    summary = import_file(owner, "Title,Author\nHeidi,Johanna Spyri\nheidi,Johanna Spyri")

    assert summary["added_book_count"] == 1
    assert summary["skipped_rows"] == [
        {"row_number": 3, "title": "heidi", "reason": "duplicate_row"}
    ]


def test_another_familys_book_is_no_match(owner, outsider):
    outsider.create_book(title="Matilda", isbn=MATILDA_ISBN)
    assert import_rows(owner, ["Matilda", "", MATILDA_ISBN]) == (1, 0, 0)
