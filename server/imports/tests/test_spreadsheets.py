import csv
import io
from dataclasses import replace
from datetime import date

import pytest

from imports.parsing import parse_file
from imports.records import MAX_FILE_BYTES, MAX_ROW_COUNT, FileRefusedError
from imports.tests.support import (
    MATILDA_ISBN,
    build_goodreads_export,
    parse_row,
    parse_rows,
    write_csv,
)

EXPORT = build_goodreads_export(
    {"ISBN13": f'="{MATILDA_ISBN}"', "My Rating": "5", "My Review": "One; two,\nthree"},
    {"Title": "城南旧事", "Author": "林海音", "Exclusive Shelf": "to-read", "Date Read": ""},
)
RECORDS = list(csv.reader(io.StringIO(EXPORT)))
SAVED_FORMS = {
    "semicolons": write_csv(RECORDS, delimiter=";"),
    "tabs": write_csv(RECORDS, delimiter="\t"),
    "byte order mark": f"\ufeff{EXPORT}",
    "crlf": EXPORT.replace("\n", "\r\n"),
    "cr": EXPORT.replace("\n", "\r"),
    "header case": write_csv([[name.upper() for name in RECORDS[0]], *RECORDS[1:]]),
    "empty rows": write_csv([*RECORDS[:2], [], ["", "", ""], [" "], *RECORDS[2:], []]),
    "title row": write_csv([["Title", "My books, 2024"], [], *RECORDS]),
    "separator line": f"sep=;\n{write_csv(RECORDS, delimiter=';')}",
    "totals row": write_csv([*RECORDS, ["", "Total"]]),
    "column order": write_csv([record[::-1] for record in RECORDS]),
}


def list_books(text):
    return [replace(row, row_number=0) for row in parse_rows(text)]


def get_refusal(content):
    with pytest.raises(FileRefusedError) as error:
        parse_file(content)
    return error.value


def build_dated_file(*dates):
    return write_csv([["Title", "Date Read"], *(["Heidi", text] for text in dates)])


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_a_saved_form_gives_the_books_of_the_original(form):
    assert list_books(SAVED_FORMS[form]) == list_books(EXPORT)


def test_a_single_column_keeps_the_commas_in_its_titles():
    assert parse_row("Title\nSalt, Smoke; Sugar").title == "Salt, Smoke; Sugar"


def test_chinese_column_names_are_read():
    row = parse_row("书名,作者\n三毛流浪记,张乐平、冯亦代")
    assert (row.title, row.authors) == ("三毛流浪记", ["张乐平", "冯亦代"])


def test_a_surname_first_is_one_author():
    assert parse_row('Title,Author\nMatilda,"Dahl, Roald"').authors == ["Dahl, Roald"]


@pytest.mark.parametrize(
    ("line", "reason"),
    [
        (",Roald Dahl", "missing_title"),
        ("x" * 301, "title_too_long"),
        ("Salt, Smoke,Kit Hays", "too_many_cells"),
        ("Total,", "not_a_book"),
    ],
)
def test_a_skipped_row_has_its_reason_and_spreadsheet_row_number(line, reason):
    [notice] = parse_file(f"My books\nTitle,Author\n\n{line}".encode()).skipped_rows
    assert (notice.row_number, notice.reason) == (4, reason)


@pytest.mark.parametrize(
    "text", ["0-14-241037-3", "142410373", "9780142410370.0", "9.780142410370E+12", "'0142410373"]
)
def test_an_isbn_that_lost_no_information_is_restored(text):
    assert parse_row(f"Title,ISBN\nMatilda,{text}").isbn == MATILDA_ISBN


@pytest.mark.parametrize(
    ("text", "warning"),
    [
        ("9.78E+12", "rounded_isbn"),
        ("9,78014E+12", "rounded_isbn"),
        # Its checksum happens to hold.
        ("9780040000000", "rounded_isbn"),
        ("9780142410371", "invalid_isbn"),
        ("19", "invalid_isbn"),
    ],
)
def test_an_unusable_isbn_is_dropped_with_a_warning(text, warning):
    row = parse_row(f"Title;ISBN\nMatilda;{text}")
    assert (row.isbn, row.warnings) == (None, [warning])


def test_the_isbn_10_replaces_a_rounded_isbn_13():
    row = parse_row(build_goodreads_export({"ISBN": "142410373", "ISBN13": "9.78014E+12"}))
    assert (row.isbn, row.warnings) == (MATILDA_ISBN, [])


@pytest.mark.parametrize(
    "text",
    [
        "2024-03-25",
        "2024/3/25",
        "2024-03-25 00:00:00",
        "2024年3月25日",
        "25.03.2024",
        "3/25/24",
        "25-Mar-24",
        "25 March 2024",
        "Mar 25, 2024",
    ],
)
def test_a_date_is_read_in_each_spelling(text):
    assert parse_row(build_dated_file(text)).finish_dates == [date(2024, 3, 25)]


@pytest.mark.parametrize("text", ["2024/02/30", "2999/01/01", "last summer"])
def test_an_unusable_date_is_dropped_with_a_warning(text):
    row = parse_row(build_dated_file(text))
    assert (row.finish_dates, row.warnings) == ([], ["invalid_date"])


@pytest.mark.parametrize(
    ("other_date", "expected"), [("25/03/2024", date(2024, 4, 3)), ("03/25/2024", date(2024, 3, 4))]
)
def test_another_row_settles_the_date_order(other_date, expected):
    assert parse_rows(build_dated_file("03/04/2024", other_date))[0].finish_dates == [expected]


@pytest.mark.parametrize("other_dates", [[], ["25/03/2024", "03/25/2024"]])
def test_an_ambiguous_date_is_refused_with_its_row_and_value(other_dates):
    refusal = get_refusal(build_dated_file("05/05/2024", "03/04/2024", *other_dates).encode())
    assert (refusal.cause, refusal.row_number) == ("ambiguous_dates", 3)
    assert refusal.value == "03/04/2024"


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        ("Title\nÉmile".encode("cp1252"), "not_utf8"),
        ("书名\n草房子".encode("gbk"), "not_utf8"),
        ("Title\nHeidi".encode("utf-16"), "not_utf8"),
        (b"PK\x03\x04\x14\x00", "not_csv"),
        (b"", "no_rows"),
        (b"Title,Author\n", "no_rows"),
        (b"Matilda,Roald Dahl\n", "no_title_column"),
    ],
)
def test_an_unreadable_file_is_refused_with_its_cause(content, cause):
    assert get_refusal(content).cause == cause


def test_an_unclosed_quotation_mark_is_refused_with_its_row():
    refusal = get_refusal(b'Title\nHeidi\n"Matilda\nMomo\n')
    assert (refusal.cause, refusal.row_number) == ("malformed_csv", 3)


def test_a_file_over_the_size_limit_is_refused():
    assert get_refusal(b"a" * (MAX_FILE_BYTES + 1)).cause == "too_large"


def test_the_row_limit_is_inclusive():
    text = "Title\n" + "Heidi\n" * MAX_ROW_COUNT
    assert len(parse_rows(text)) == MAX_ROW_COUNT
    assert get_refusal(f"{text}Momo".encode()).cause == "too_many_rows"
