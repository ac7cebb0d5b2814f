from datetime import date

import pytest

from imports.parsing import parse_file
from imports.tests.support import (
    GOODREADS_HEADER,
    MATILDA_ISBN,
    build_goodreads_export,
    build_storygraph_export,
    parse_row,
)

OLD_GOODREADS_HEADER = GOODREADS_HEADER.replace(
    "Read Count,Owned Copies",
    "Read Count,Recommended For,Recommended By,Owned Copies,Original Purchase Date,"
    "Original Purchase Location,Condition,Condition Description,BCID",
)


def parse_goodreads_row(cells):
    return parse_row(build_goodreads_export(cells))


def parse_storygraph_row(cells):
    return parse_row(build_storygraph_export(cells))


@pytest.mark.parametrize(
    "header",
    [GOODREADS_HEADER, GOODREADS_HEADER.replace("Average Rating,", ""), OLD_GOODREADS_HEADER],
)
def test_each_goodreads_header_is_read(header):
    cells = {"ISBN13": f'="{MATILDA_ISBN}"', "My Rating": "4", "Number of Pages": "240"}

    row = parse_row(build_goodreads_export(cells | {"Average Rating": "2.1"}, header=header))

    assert (row.title, row.authors, row.isbn) == ("Matilda", ["Roald Dahl"], MATILDA_ISBN)
    assert (row.status, row.finish_dates) == ("finished", [date(2024, 3, 10)])
    assert (row.rating, row.page_count, row.warnings) == (4, 240, [])


def test_each_export_is_recognized():
    assert parse_file(build_goodreads_export({}).encode()).file_format == "goodreads"
    assert parse_file(build_storygraph_export({}).encode()).file_format == "storygraph"


def test_an_empty_isbn_formula_is_no_isbn():
    row = parse_goodreads_row({})
    assert (row.isbn, row.warnings) == (None, [])


def test_additional_authors_follow_the_author():
    row = parse_goodreads_row({"Additional Authors": "Quentin Blake, Sam Teller, Jr."})
    assert row.authors == ["Roald Dahl", "Quentin Blake", "Sam Teller, Jr."]


@pytest.mark.parametrize(
    ("text", "rating"), [("", None), ("0", None), ("0.25", 1), ("3.25", 3), ("4.5", 5), ("2,5", 3)]
)
def test_a_rating_is_rounded_to_whole_stars(text, rating):
    assert parse_storygraph_row({"Star Rating": text}).rating == rating


@pytest.mark.parametrize("text", ["7", "-1", "NaN", "good"])
def test_an_invalid_rating_is_dropped_with_a_warning(text):
    row = parse_goodreads_row({"My Rating": text})
    assert (row.rating, row.warnings) == (None, ["invalid_rating"])


def test_html_in_a_review_becomes_text():
    review = 'So <b>good</b> &amp; kind.<br/><br/>I <3 <a href="x">it</a>'
    row = parse_goodreads_row({"My Rating": "5", "My Review": review})
    assert row.review_text == "So good & kind.\n\nI <3 it"


def test_a_review_without_a_rating_is_dropped_with_a_warning():
    row = parse_goodreads_row({"My Review": "Lovely"})
    assert (row.review_text, row.warnings) == ("", ["review_without_rating"])


def test_a_long_review_is_truncated_with_a_warning():
    row = parse_goodreads_row({"My Rating": "5", "My Review": "好" * 5_001})
    assert (row.review_text, row.warnings) == ("好" * 5_000, ["review_truncated"])


def test_a_custom_shelf_is_reported():
    row = parse_goodreads_row({"Exclusive Shelf": "lent-out"})
    assert (row.status, row.finish_dates, row.warnings) == ("want", [], ["unknown_status"])


@pytest.mark.parametrize(
    ("owned", "binding", "expected"),
    [("1", "Paperback", True), ("0", "Paperback", False), ("1", "Kindle Edition", False)],
)
def test_only_an_owned_printed_book_is_a_paper_copy(owned, binding, expected):
    row = parse_goodreads_row({"Owned Copies": owned, "Binding": binding})
    assert row.has_paper_copy == expected


def test_each_date_range_is_one_finished_reading():
    row = parse_storygraph_row(
        {
            "Last Date Read": "2024/01/10",
            "Dates Read": "2023/02/24-2023/02/26, 2024/01/02-2024/01/10",
        }
    )
    assert row.finish_dates == [date(2023, 2, 26), date(2024, 1, 10)]


@pytest.mark.parametrize("dates_read", ["2024/01/02-", "2024/01/02"])
def test_the_start_of_the_current_reading_is_no_finish_date(dates_read):
    row = parse_storygraph_row({"Read Status": "currently-reading", "Dates Read": dates_read})
    assert (row.status, row.finish_dates) == ("reading", [])


def test_did_not_finish_is_paused_without_a_finish_date():
    row = parse_storygraph_row({"Read Status": "did-not-finish", "Last Date Read": "2024/01/10"})
    assert (row.status, row.finish_dates) == ("paused", [])


def test_a_storygraph_identifier_need_not_be_an_isbn():
    row = parse_storygraph_row({"ISBN/UID": "B00INIYGKW"})
    assert (row.isbn, row.warnings) == (None, [])
