import csv
from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st
from stdnum import ean, isbn

from imports.parsing import parse_file
from imports.records import FileRefusedError, RefusalCause
from imports.tests.support import GOODREADS_HEADER, parse_row, parse_rows, write_csv

seeded = settings(derandomize=True, deadline=None, max_examples=150)
words = st.text("abÉ书,;\"'=", min_size=1, max_size=6)
titles = st.lists(words, min_size=1, max_size=4).map(" ".join)
isbns = st.integers(10**6, 10**9 - 1).map(lambda body: f"978{body:09}")
isbns = isbns.map(lambda digits: digits + ean.calc_check_digit(digits))
COLUMN_NAMES = GOODREADS_HEADER.split(",")


@seeded
@given(
    st.lists(titles, min_size=1, max_size=5),
    st.sampled_from(",;\t"),
    st.sampled_from(["\n", "\r\n", "\r"]),
    st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
)
def test_titles_survive_any_dialect(expected_titles, delimiter, line_end, quoting):
    records = [["Title", "Author"], *([title, "Anon"] for title in expected_titles)]
    text = write_csv(records, delimiter=delimiter, lineterminator=line_end, quoting=quoting)
    assert [row.title for row in parse_rows(text)] == expected_titles


@seeded
@given(isbns, st.integers(2, 12), st.booleans())
def test_a_rounded_isbn_never_becomes_another_isbn(original, decimal_count, is_short_form):
    text = isbn.to_isbn10(original) if is_short_form else original
    rounded = text if text.endswith("X") else f"{int(text):.{decimal_count}E}"
    assert parse_row(f"Title,ISBN\nHeidi,{rounded}").isbn in (original, None)


@seeded
@given(
    st.dates(date(1901, 1, 1), date(2024, 12, 31)),
    st.sampled_from([("day_first", "%d/%m/%Y"), ("month_first", "%m/%d/%Y"), (None, "%Y/%m/%d")]),
)
def test_a_date_survives_its_stated_order(expected, spelling):
    date_order, pattern = spelling
    row = parse_row(f"Title,Date Read\nHeidi,{expected:{pattern}}", date_order=date_order)
    assert row.finish_dates == [expected]


@seeded
@given(st.lists(st.text(max_size=12), min_size=len(COLUMN_NAMES), max_size=len(COLUMN_NAMES)))
def test_any_cells_give_one_storable_or_skipped_row(cells):
    text = write_csv([COLUMN_NAMES, ["1", *cells[1:]]], quoting=csv.QUOTE_ALL)

    parsed_file = parse_file(text.encode(), date_order="day_first")

    assert len(parsed_file.rows) + len(parsed_file.skipped_rows) == 1
    for row in parsed_file.rows:
        assert row.title
        assert "\0" not in "".join([row.title, *row.authors, row.review_text])
        assert row.rating in (None, 1, 2, 3, 4, 5)


def count_rows_or_get_cause(content):
    try:
        parsed_file = parse_file(content)
    except FileRefusedError as refusal:
        return refusal.cause
    return len(parsed_file.rows) + len(parsed_file.skipped_rows)


@seeded
@given(st.binary(max_size=60) | st.text('a1/,;"\r\n\0', max_size=60).map(str.encode))
def test_any_bytes_give_rows_or_a_refusal(content):
    result = count_rows_or_get_cause(b"Title,Date Read\n" + content)
    assert isinstance(result, RefusalCause) or result > 0
